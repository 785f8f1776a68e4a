use futures_util::future::join_all;
use serde_json::json;

use super::ResultsFixture;
use crate::support::TestResponse;

/// Three winners by rank, two others who met the goal, and one who did not.
const VALUES: [i64; 6] = [900, 800, 700, 400, 300, 299];

async fn draw_winners(fixture: &ResultsFixture, winner_count: i64) -> TestResponse {
    let path = format!("/challenges/{}/draws", fixture.id);
    fixture
        .hr
        .post(&path, json!({ "winnerCount": winner_count }))
        .await
}

#[tokio::test]
async fn a_draw_selects_participants_who_met_the_goal_and_have_no_prize() {
    let fixture = ResultsFixture::start_final(json!({}), &VALUES).await;

    let results = draw_winners(&fixture, 2).await.expect_status(200);

    assert_eq!(results["drawnWinnerCount"], 2);
    assert!(fixture.find_claim_code(3).await.is_some());
    assert!(fixture.find_claim_code(4).await.is_some());
    assert_eq!(fixture.find_claim_code(5).await, None);
}

#[tokio::test]
async fn a_count_outside_the_number_of_candidates_is_refused() {
    let fixture = ResultsFixture::start_final(json!({}), &VALUES).await;

    for winner_count in [0, 3] {
        let message = draw_winners(&fixture, winner_count)
            .await
            .expect_field_error("winnerCount");
        assert_eq!(message, "Choose a number of winners from 1 to 2.");
    }
}

#[tokio::test]
async fn concurrent_draws_never_pick_a_member_twice() {
    let fixture = ResultsFixture::start_final(json!({}), &VALUES).await;

    let responses = join_all((0..4).map(|_| draw_winners(&fixture, 1))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 200, 409, 409]);
}

#[tokio::test]
async fn a_removed_member_is_not_a_candidate() {
    let fixture = ResultsFixture::start_final(json!({}), &VALUES).await;

    fixture.hr.remove_member(fixture.members[3].id).await;

    assert_eq!(
        fixture.get_results(&fixture.hr).await["drawCandidateCount"],
        1
    );
}

#[tokio::test]
async fn there_is_no_draw_before_the_standings_are_final() {
    let fixture = ResultsFixture::start(json!({}), &[300]).await;

    draw_winners(&fixture, 1)
        .await
        .expect_problem(409, "standingsNotFinal");
}
