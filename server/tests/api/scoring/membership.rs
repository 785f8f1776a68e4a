//! What a team move, a team deletion, a removal and an account deletion do to the standings.

use serde_json::{Value, json};

use super::assert_totals_are_exact;
use super::fixture::Fixture;
use crate::support::{TestMember, pluck_values};

/// `CalmOwl` in Sales has 30, and the fixture's member in General has 0.
async fn start_with_sales_member() -> (Fixture, TestMember) {
    let fixture = Fixture::start(json!({})).await;
    let member = fixture
        .add_participant(fixture.add_team("Sales").await, "CalmOwl", 30)
        .await;
    (fixture, member)
}

async fn list_team_scores(fixture: &Fixture) -> Value {
    let teams = fixture.get_leaderboard().await["teams"]["items"].take();
    teams
        .as_array()
        .unwrap()
        .iter()
        .map(|team| json!([team["name"], team["score"]]))
        .collect()
}

#[tokio::test]
async fn a_move_keeps_the_team_of_an_active_challenge() {
    let (fixture, member) = start_with_sales_member().await;

    fixture
        .move_member(&member, fixture.organization.team_id)
        .await;

    assert_eq!(
        list_team_scores(&fixture).await,
        json!([["Sales", 30.0], ["General", 0.0]])
    );
    assert_totals_are_exact(&fixture.app).await;
}

#[tokio::test]
async fn a_move_changes_the_team_of_a_scheduled_challenge() {
    let fixture = Fixture::start(json!({ "startDate": "2027-03-12" })).await;

    fixture
        .move_member(&fixture.member, fixture.add_team("Sales").await)
        .await;

    assert_eq!(list_team_scores(&fixture).await, json!([["Sales", 0.0]]));
}

#[tokio::test]
async fn a_deleted_team_keeps_its_name_in_the_standings() {
    let (fixture, member) = start_with_sales_member().await;

    let path = format!(
        "/teams/{}?moveToTeamId={}",
        member.team_id, fixture.organization.team_id
    );
    fixture.member.delete(&path).await.expect_status(204);

    assert_eq!(
        list_team_scores(&fixture).await,
        json!([["Sales", 30.0], ["General", 0.0]])
    );
    assert_totals_are_exact(&fixture.app).await;
}

#[tokio::test]
async fn a_removed_members_total_stays_under_former_member() {
    let (fixture, member) = start_with_sales_member().await;

    fixture.member.remove_member(member.id).await;

    assert_eq!(
        fixture.get_leaderboard().await["individuals"]["items"][0]["alias"],
        "Former member"
    );
    assert_eq!(
        list_team_scores(&fixture).await,
        json!([["Sales", 30.0], ["General", 0.0]])
    );
    assert_totals_are_exact(&fixture.app).await;
}

#[tokio::test]
async fn a_deleted_account_leaves_no_share_in_any_total() {
    let (fixture, member) = start_with_sales_member().await;

    member.delete("/me").await.expect_status(204);

    assert_eq!(list_team_scores(&fixture).await, json!([["General", 0.0]]));
    let analytics = fixture
        .get_analytics(&format!("&challengeId={}", fixture.challenge_id))
        .await;
    assert_eq!(pluck_values(&analytics["trend"], "/value"), json!([0.0]));
    assert_totals_are_exact(&fixture.app).await;
}
