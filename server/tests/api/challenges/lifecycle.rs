use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;

use crate::support::TestApp;

#[tokio::test]
async fn a_new_challenge_is_a_draft_with_the_metric_of_its_kind() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let body = app.build_challenge(json!({ "kind": "cycling", "goal": 150.5 }));
    let challenge = hr.post("/challenges", body).await.expect_status(201);

    assert_eq!(challenge["state"], "draft");
    assert_eq!(challenge["metric"], "km");
    assert_eq!(challenge["goal"], 150.5);
}

#[tokio::test]
async fn a_challenge_can_be_published_as_it_is_created() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let body = app.build_challenge(json!({ "publish": true }));
    let challenge = hr.post("/challenges", body).await.expect_status(201);

    assert_eq!(challenge["state"], "active");
}

#[tokio::test]
async fn the_state_follows_the_organizations_time_zone() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    hr.patch(
        "/organizations/current",
        json!({ "timeZone": "Asia/Tokyo" }),
    )
    .await
    .expect_status(200);
    let dates = json!({ "startDate": "2027-03-12", "endDate": "2027-03-13" });
    let id = app.publish_challenge(&hr, dates).await;

    for (time, expected_state) in [
        ("2027-03-11T23:59:59+09:00", "scheduled"),
        ("2027-03-12T00:00:00+09:00", "active"),
        ("2027-03-13T23:59:59+09:00", "active"),
        ("2027-03-14T00:00:00+09:00", "ended"),
    ] {
        app.clock.set(time);
        assert_eq!(
            hr.get_challenge(id).await["state"],
            expected_state,
            "at {time}"
        );
    }
}

#[tokio::test]
async fn standings_are_final_72_hours_after_the_end() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .publish_challenge(&hr, json!({ "endDate": "2027-03-10" }))
        .await;

    app.clock.set("2027-03-13T23:59:59Z");
    assert_eq!(hr.get_challenge(id).await["isFinal"], false);
    app.clock.set("2027-03-14T00:00:00Z");
    assert_eq!(hr.get_challenge(id).await["isFinal"], true);
}

#[tokio::test]
async fn publishing_twice_succeeds() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app.publish_challenge(&hr, json!({})).await;

    let response = hr.post_empty(&format!("/challenges/{id}/publish")).await;

    assert_eq!(response.expect_status(200)["state"], "active");
}

#[tokio::test]
async fn a_draft_whose_end_has_passed_cannot_be_published() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .create_draft(&hr, json!({ "endDate": app.get_date(0) }))
        .await;
    app.clock.advance(TimeDelta::days(1));

    let response = hr.post_empty(&format!("/challenges/{id}/publish")).await;

    assert_eq!(
        response.expect_field_error("endDate"),
        "The end date can't be in the past."
    );
}

#[tokio::test]
async fn an_expired_plan_blocks_creating_and_publishing() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .create_draft(&hr, json!({ "endDate": app.get_date(30) }))
        .await;
    app.clock.advance(TimeDelta::days(14));

    let creation = hr.post("/challenges", app.build_challenge(json!({}))).await;
    let publication = hr.post_empty(&format!("/challenges/{id}/publish")).await;

    creation.expect_problem(403, "planExpired");
    publication.expect_problem(403, "planExpired");
}

#[tokio::test]
async fn a_challenge_that_ends_after_the_plan_is_flagged() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    for (day_offset, expected) in [(13, false), (14, true)] {
        let id = app
            .publish_challenge(&hr, json!({ "endDate": app.get_date(day_offset) }))
            .await;
        assert_eq!(hr.get_challenge(id).await["outlastsPlan"], expected);
    }
}

#[tokio::test]
async fn a_leader_cannot_create_an_organization_wide_challenge() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let leader = app.create_member(organization.team_id, Role::Leader).await;

    let response = leader
        .post("/challenges", app.build_challenge(json!({})))
        .await;

    response.expect_problem(403, "scopeNotAllowed");
}

#[tokio::test]
async fn a_draft_can_be_deleted() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let path = format!("/challenges/{}", app.create_draft(&hr, json!({})).await);

    hr.delete(&path).await.expect_status(204);

    hr.get(&path).await.expect_status(404);
}

#[tokio::test]
async fn a_published_challenge_cannot_be_deleted() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .publish_challenge(&hr, json!({ "startDate": app.get_date(1) }))
        .await;

    let response = hr.delete(&format!("/challenges/{id}")).await;

    response.expect_problem(409, "challengePublished");
}

#[tokio::test]
async fn deleting_an_account_keeps_only_its_published_challenges() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let author = app.create_member(organization.team_id, Role::Hr).await;
    let published_id = app.publish_challenge(&author, json!({})).await;
    app.create_draft(&author, json!({})).await;

    author.delete("/me").await.expect_status(204);

    let ids: Vec<uuid::Uuid> = sqlx::query_scalar("SELECT id FROM challenges")
        .fetch_all(&app.pool)
        .await
        .unwrap();
    assert_eq!(ids, [published_id]);
}
