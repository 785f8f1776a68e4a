use futures_util::future::join_all;
use serde_json::json;
use tallywell_server::auth::Role;

use super::fixture::Fixture;

#[tokio::test]
async fn concurrent_joins_create_one_participation() {
    let fixture = Fixture::start(json!({})).await;
    let member = fixture.app.create_employee(&fixture.organization).await;

    join_all((0..5).map(|_| member.join_challenge(fixture.challenge_id))).await;

    assert_eq!(
        member.get_challenge(fixture.challenge_id).await["participantCount"],
        2
    );
}

#[tokio::test]
async fn an_expired_plan_blocks_joining() {
    let fixture = Fixture::start(json!({ "endDate": "2027-04-30" })).await;
    let member = fixture.app.create_employee(&fixture.organization).await;
    fixture.advance_days(15);

    let problem = member
        .post_empty(&fixture.get_path("join"))
        .await
        .expect_problem(403, "planExpired");

    assert_eq!(problem["detail"], "Ask your HR admin to renew");
}

#[tokio::test]
async fn an_ended_challenge_cannot_be_joined_or_left() {
    let fixture = Fixture::start(json!({})).await;
    fixture.advance_days(7);

    for action in ["join", "leave"] {
        let response = fixture.member.post_empty(&fixture.get_path(action)).await;
        response.expect_problem(409, "challengeNotOpen");
    }
}

#[tokio::test]
async fn another_teams_challenge_cannot_be_joined() {
    let fixture = Fixture::start(json!({ "scope": "team" })).await;
    let outsider = fixture
        .app
        .create_member(fixture.add_team("Sales").await, Role::Employee)
        .await;

    outsider
        .post_empty(&fixture.get_path("join"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn leaving_keeps_past_entries() {
    let fixture = Fixture::start(json!({})).await;
    fixture.log_entry(0, 20).await;

    let challenge = fixture.leave_challenge(&fixture.member).await;

    assert_eq!(challenge["participation"]["isJoined"], false);
    assert_eq!(challenge["participation"]["total"], 20.0);
}

#[tokio::test]
async fn the_date_of_leaving_still_accepts_an_entry() {
    let fixture = Fixture::start(json!({})).await;
    fixture.leave_challenge(&fixture.member).await;

    fixture.log_entry(0, 20).await;

    assert_eq!(fixture.get_total().await, 20.0);
}

#[tokio::test]
async fn rejoining_resumes_the_participation_without_the_dates_in_between() {
    let fixture = Fixture::start(json!({})).await;
    let challenge_after_leaving = fixture.leave_challenge(&fixture.member).await;
    fixture.advance_days(3);

    fixture.member.join_challenge(fixture.challenge_id).await;

    let participation = fixture.get_participation(&fixture.member).await;
    assert_eq!(
        participation["id"],
        challenge_after_leaving["participation"]["id"]
    );
    let expected_spans = json!([
        { "from": "2027-03-10", "to": "2027-03-10" },
        { "from": "2027-03-13", "to": null },
    ]);
    assert_eq!(participation["joinedSpans"], expected_spans);
}

#[tokio::test]
async fn an_entry_dated_after_leaving_stops_counting() {
    let fixture = Fixture::start(json!({})).await;
    fixture
        .member
        .update_profile(json!({ "timeZone": "Pacific/Auckland" }))
        .await;
    fixture.log_entry(1, 20).await;
    fixture
        .member
        .update_profile(json!({ "timeZone": "Europe/London" }))
        .await;

    let challenge = fixture.leave_challenge(&fixture.member).await;

    assert_eq!(challenge["participation"]["total"], 0.0);
}
