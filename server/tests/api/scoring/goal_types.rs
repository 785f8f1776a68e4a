use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::pluck_values;

#[tokio::test]
async fn a_daily_goal_scores_any_value_from_the_target_up_as_one_day() {
    let rules = json!({ "kind": "steps", "goalType": "daily", "dailyTarget": 8_000, "goal": 5 });
    let fixture = Fixture::start(rules).await;
    fixture
        .add_participant(fixture.organization.team_id, "Marathoner", 50_000)
        .await;
    fixture
        .add_participant(fixture.organization.team_id, "AlmostThere", 7_999)
        .await;

    fixture.log_entry(0, 8_000).await;

    let individuals = &fixture.get_leaderboard().await["individuals"]["items"];
    assert_eq!(pluck_values(individuals, "/total"), json!([1.0, 1.0, 0.0]));
}

#[tokio::test]
async fn a_shared_goal_adds_up_everyones_totals() {
    let fixture = Fixture::start(json!({ "goalType": "shared" })).await;
    fixture
        .add_participant(fixture.add_team("Sales").await, "CalmOwl", 30)
        .await;

    fixture.log_entry(0, 400).await;

    assert_eq!(fixture.get_leaderboard().await["sharedTotal"], 430.0);
}

#[tokio::test]
async fn the_daily_cap_applies_to_each_date() {
    let fixture = Fixture::start(json!({ "dailyCap": 60 })).await;
    fixture.advance_days(1);

    fixture.log_entry(-1, 90).await;
    fixture.log_entry(0, 45).await;

    assert_eq!(fixture.get_total().await, 105.0);
}

#[tokio::test]
async fn a_correction_below_the_goal_withdraws_it() {
    let fixture = Fixture::start(json!({ "kind": "steps", "goal": 50_000 })).await;
    fixture.log_entry(0, 90_000).await;
    assert_eq!(
        fixture.get_participation(&fixture.member).await["goalMetAt"],
        json!(fixture.app.now())
    );

    fixture.log_entry(0, 9_000).await;

    assert_eq!(
        fixture.get_participation(&fixture.member).await["goalMetAt"],
        Value::Null
    );
}

#[tokio::test]
async fn lowering_the_goal_marks_it_as_met() {
    let fixture = Fixture::start(json!({ "goal": 300 })).await;
    fixture.log_entry(0, 200).await;

    let path = format!("/challenges/{}", fixture.challenge_id);
    let challenge = fixture
        .member
        .patch(&path, json!({ "goal": 200 }))
        .await
        .expect_status(200);

    assert_eq!(
        challenge["participation"]["goalMetAt"],
        json!(fixture.app.now())
    );
}
