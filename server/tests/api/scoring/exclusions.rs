use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::{TestMember, pluck_values};

/// The fixture's member has 10 towards a shared goal, and an excluded teammate has 900.
async fn start_with_exclusion() -> (Fixture, TestMember) {
    let fixture = Fixture::start(json!({ "goalType": "shared", "scoring": "teamAverage" })).await;
    let excluded = fixture
        .add_participant(fixture.organization.team_id, "RedOtter", 900)
        .await;
    fixture.log_entry(0, 10).await;
    fixture.exclude_member(&excluded).await;
    (fixture, excluded)
}

#[tokio::test]
async fn an_excluded_participation_counts_in_no_standings() {
    let (fixture, _) = start_with_exclusion().await;

    let leaderboard = fixture.get_leaderboard().await;

    assert_eq!(
        pluck_values(&leaderboard["individuals"]["items"], "/total"),
        json!([10.0])
    );
    assert_eq!(leaderboard["teams"]["items"][0]["score"], 10.0);
    assert_eq!(leaderboard["sharedTotal"], 10.0);
}

#[tokio::test]
async fn the_excluded_member_sees_the_reason_and_their_total() {
    let (fixture, excluded) = start_with_exclusion().await;

    let participation = fixture.get_participation(&excluded).await;

    assert_eq!(participation["exclusionReason"], "Implausible values");
    assert_eq!(participation["total"], 900.0);
    assert_eq!(participation["rank"], Value::Null);
}

#[tokio::test]
async fn leaving_and_rejoining_keeps_the_exclusion() {
    let (fixture, excluded) = start_with_exclusion().await;

    fixture.leave_challenge(&excluded).await;
    excluded.join_challenge(fixture.challenge_id).await;

    assert_eq!(fixture.get_leaderboard().await["sharedTotal"], 10.0);
}

#[tokio::test]
async fn exclusions_are_listed_for_hr() {
    let (fixture, _) = start_with_exclusion().await;

    let page = fixture
        .member
        .get_json(&fixture.get_path("exclusions"))
        .await;

    assert_eq!(pluck_values(&page["items"], "/alias"), json!(["RedOtter"]));
}

#[tokio::test]
async fn undoing_an_exclusion_restores_the_standings() {
    let (fixture, excluded) = start_with_exclusion().await;

    fixture
        .member
        .delete(&fixture.get_exclusion_path(&excluded).await)
        .await
        .expect_status(204);

    assert_eq!(fixture.get_leaderboard().await["sharedTotal"], 910.0);
}

#[tokio::test]
async fn an_exclusion_needs_a_reason() {
    let fixture = Fixture::start(json!({})).await;
    let path = fixture.get_exclusion_path(&fixture.member).await;

    fixture
        .member
        .put(&path, json!({ "reason": " " }))
        .await
        .expect_field_error("reason");
}

#[tokio::test]
async fn final_standings_keep_their_exclusions() {
    let (fixture, excluded) = start_with_exclusion().await;
    fixture.advance_days(10);

    let response = fixture
        .member
        .delete(&fixture.get_exclusion_path(&excluded).await)
        .await;

    response.expect_problem(409, "standingsFinal");
}

/// The fixture's member has 10, and a hidden teammate has 900.
async fn start_with_hidden_member() -> (Fixture, TestMember) {
    let fixture = Fixture::start(json!({})).await;
    let hidden = fixture
        .add_participant(fixture.organization.team_id, "RedOtter", 900)
        .await;
    hidden.update_profile(json!({ "isHidden": true })).await;
    fixture.log_entry(0, 10).await;
    (fixture, hidden)
}

#[tokio::test]
async fn hr_sees_a_hidden_members_total_without_their_alias() {
    let (fixture, hidden) = start_with_hidden_member().await;

    let list = fixture
        .member
        .get_json(&fixture.get_path("hidden-totals"))
        .await;

    let participation = fixture.get_participation(&hidden).await;
    assert_eq!(
        list["items"],
        json!([{ "participationId": participation["id"], "total": 900.0 }])
    );
}

#[tokio::test]
async fn excluding_a_hidden_member_does_not_name_them() {
    let (fixture, hidden) = start_with_hidden_member().await;

    fixture.exclude_member(&hidden).await;

    let page = fixture
        .member
        .get_json(&fixture.get_path("exclusions"))
        .await;
    assert_eq!(pluck_values(&page["items"], "/alias"), json!([null]));
    assert_eq!(pluck_values(&page["items"], "/avatar"), json!([null]));
}
