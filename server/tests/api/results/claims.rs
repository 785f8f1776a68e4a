use serde_json::json;

use super::ResultsFixture;

async fn start_with_winner() -> (ResultsFixture, String) {
    let fixture = ResultsFixture::start_final(json!({ "prize": "A book" }), &[500, 400]).await;
    let code = fixture.find_claim_code(0).await.unwrap();
    (fixture, code)
}

#[tokio::test]
async fn a_claim_code_is_shown_to_its_winner_alone() {
    let (fixture, code) = start_with_winner().await;

    for viewer in [&fixture.hr, &fixture.members[1]] {
        assert!(
            !fixture
                .get_results(viewer)
                .await
                .to_string()
                .contains(&code)
        );
    }
}

#[tokio::test]
async fn verifying_a_code_as_typed_names_the_prize_and_the_alias() {
    let (fixture, code) = start_with_winner().await;
    let typed_code = format!(" {}-{} ", &code[..4], &code[4..]).to_lowercase();

    let claim = fixture
        .hr
        .post("/prizes/verify", json!({ "code": typed_code }))
        .await
        .expect_status(200);

    assert_eq!(claim["alias"], fixture.members[0].alias);
    assert_eq!(claim["prize"], "A book");
    assert_eq!(claim["redeemedAt"], json!(null));
}

#[tokio::test]
async fn a_prize_is_redeemed_once() {
    let (fixture, code) = start_with_winner().await;
    let body = json!({ "code": code });

    fixture
        .hr
        .post("/prizes/redeem", body.clone())
        .await
        .expect_status(200);

    fixture
        .hr
        .post("/prizes/redeem", body)
        .await
        .expect_problem(409, "prizeAlreadyRedeemed");
    let results = fixture.get_results(&fixture.members[0]).await;
    assert_eq!(results["ownPrize"]["redeemedAt"], json!(fixture.app.now()));
}

#[tokio::test]
async fn a_code_is_unknown_in_another_organization() {
    let (fixture, code) = start_with_winner().await;
    let other_hr = fixture.app.create_organization().await.hr;

    for path in ["/prizes/verify", "/prizes/redeem"] {
        other_hr
            .post(path, json!({ "code": code }))
            .await
            .expect_problem(404, "claimCodeNotFound");
    }
}

#[tokio::test]
async fn unknown_codes_are_rate_limited() {
    let (fixture, _) = start_with_winner().await;
    let body = json!({ "code": "OOOOOOOO" });
    for _ in 0..30 {
        fixture
            .hr
            .post("/prizes/verify", body.clone())
            .await
            .expect_status(404);
    }

    fixture
        .hr
        .post("/prizes/verify", body)
        .await
        .expect_status(429);
}
