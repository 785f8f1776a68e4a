use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::pluck_values;

async fn get_home(fixture: &Fixture) -> Value {
    fixture.member.get_json("/home").await
}

#[tokio::test]
async fn a_card_shows_the_total_todays_value_and_ranks() {
    let fixture = Fixture::start(json!({})).await;
    fixture.log_entry(0, 40).await;
    fixture.advance_days(1);
    fixture.log_entry(0, 25).await;
    fixture
        .add_participant(fixture.add_team("Sales").await, "CalmOwl", 100)
        .await;

    let card = &get_home(&fixture).await["challenges"][0];

    let figures = json!([
        card["total"],
        card["todayValue"],
        card["rank"],
        card["teamRank"]
    ]);
    assert_eq!(figures, json!([65.0, 25.0, 2, 2]));
}

#[tokio::test]
async fn cards_list_active_then_scheduled_then_ended_challenges() {
    let fixture = Fixture::start(json!({ "endDate": "2027-03-10" })).await;
    fixture
        .add_challenge(json!({ "startDate": "2027-03-14" }))
        .await;
    fixture
        .add_challenge(json!({ "endDate": "2027-03-20" }))
        .await;
    fixture.advance_days(1);

    let states = pluck_values(&get_home(&fixture).await["challenges"], "/state");

    assert_eq!(states, json!(["active", "scheduled", "ended"]));
}

#[tokio::test]
async fn a_left_challenge_has_no_card() {
    let fixture = Fixture::start(json!({})).await;

    fixture.leave_challenge(&fixture.member).await;

    assert_eq!(get_home(&fixture).await["challenges"], json!([]));
}

#[tokio::test]
async fn a_challenge_that_ended_over_a_week_ago_has_no_card() {
    let fixture = Fixture::start(json!({ "endDate": "2027-03-10" })).await;

    fixture.advance_days(8);

    assert_eq!(get_home(&fixture).await["challenges"], json!([]));
}

#[tokio::test]
async fn rings_fill_by_one_days_share_of_the_goal() {
    let fixture = Fixture::start(json!({ "goal": 280 })).await;
    fixture.advance_days(1);

    fixture.log_entry(-1, 90).await;
    fixture.log_entry(0, 10).await;

    let progress = pluck_values(&get_home(&fixture).await["week"], "/progress");
    assert_eq!(progress, json!([0.0, 0.0, 1.0, 0.25, 0.0, 0.0, 0.0]));
}

#[tokio::test]
async fn a_ring_divides_a_shared_goal_among_its_participants() {
    let fixture = Fixture::start(json!({ "goalType": "shared", "goal": 280 })).await;
    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 0)
        .await;

    fixture.log_entry(0, 10).await;

    assert_eq!(get_home(&fixture).await["week"][2]["progress"], 0.5);
}

#[tokio::test]
async fn the_streak_spans_challenges() {
    let fixture = Fixture::start(json!({})).await;
    let other_id = fixture.add_challenge(json!({ "kind": "meditation" })).await;
    fixture.log_entry(0, 10).await;
    fixture.advance_days(1);

    fixture.app.log_entry(&fixture.member, other_id, 10).await;

    assert_eq!(get_home(&fixture).await["streakDays"], 2);
}

#[tokio::test]
async fn removing_an_entry_shortens_the_streak() {
    let fixture = Fixture::start(json!({})).await;
    fixture.advance_days(2);
    for day_offset in -2..=0 {
        fixture.log_entry(day_offset, 10).await;
    }

    fixture.log_entry(-1, 0).await;

    assert_eq!(get_home(&fixture).await["streakDays"], 1);
}
