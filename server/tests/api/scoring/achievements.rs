use serde_json::{Value, json};

use super::fixture::Fixture;

async fn list_earned_badges(fixture: &Fixture) -> Value {
    let achievements = fixture.member.get_json("/me/achievements").await;
    let badges = achievements["badges"].as_array().unwrap();
    badges
        .iter()
        .filter(|badge| badge["isEarned"] == true)
        .map(|badge| badge["kind"].clone())
        .collect()
}

#[tokio::test]
async fn a_correction_withdraws_the_badge_that_the_entry_earned() {
    let fixture = Fixture::start(json!({ "kind": "steps", "goal": 50_000 })).await;
    fixture.log_entry(0, 90_000).await;
    assert_eq!(
        list_earned_badges(&fixture).await,
        json!(["firstActivity", "goalMet"])
    );

    fixture.log_entry(0, 9_000).await;

    assert_eq!(list_earned_badges(&fixture).await, json!(["firstActivity"]));
}

#[tokio::test]
async fn the_week_badge_persists_after_its_streak_ends() {
    let fixture = Fixture::start(json!({})).await;
    for _ in 0..7 {
        fixture.log_entry(0, 10).await;
        fixture.advance_days(1);
    }

    fixture.advance_days(5);

    assert_eq!(
        list_earned_badges(&fixture).await,
        json!(["firstActivity", "weekStreak"])
    );
}

#[tokio::test]
async fn a_shared_goal_is_met_for_a_member_who_added_to_it() {
    let fixture = Fixture::start(json!({ "goalType": "shared", "goal": 300 })).await;
    fixture.log_entry(0, 10).await;

    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 290)
        .await;

    assert_eq!(
        list_earned_badges(&fixture).await,
        json!(["firstActivity", "goalMet"])
    );
}

#[tokio::test]
async fn an_excluded_participation_meets_no_goal() {
    let fixture = Fixture::start(json!({ "goal": 300 })).await;
    fixture.log_entry(0, 900).await;

    fixture.exclude_member(&fixture.member).await;

    assert_eq!(list_earned_badges(&fixture).await, json!(["firstActivity"]));
}
