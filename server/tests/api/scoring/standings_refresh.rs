//! Standings that the server has already loaded follow each kind of change.

use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::{TestMember, pluck_values};

async fn list_totals(fixture: &Fixture) -> Value {
    pluck_values(
        &fixture.get_leaderboard().await["individuals"]["items"],
        "/total",
    )
}

/// A teammate has 30, and the standings are loaded.
async fn start_with_loaded_standings() -> (Fixture, TestMember) {
    let fixture = Fixture::start(json!({})).await;
    let teammate = fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 30)
        .await;
    assert_eq!(list_totals(&fixture).await, json!([30.0, 0.0]));
    (fixture, teammate)
}

#[tokio::test]
async fn another_members_correction_is_shown() {
    let (fixture, teammate) = start_with_loaded_standings().await;

    fixture
        .app
        .log_entry(&teammate, fixture.challenge_id, 20)
        .await;

    assert_eq!(list_totals(&fixture).await, json!([20.0, 0.0]));
}

#[tokio::test]
async fn a_write_that_commits_after_a_load_is_shown() {
    let (fixture, teammate) = start_with_loaded_standings().await;
    let mut transaction = fixture.app.pool.begin().await.unwrap();
    let update = sqlx::query("UPDATE participations SET total = 45 WHERE member_id = $1");
    update
        .bind(teammate.id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    fixture.log_entry(0, 10).await;
    assert_eq!(list_totals(&fixture).await, json!([30.0, 10.0]));

    transaction.commit().await.unwrap();

    assert_eq!(list_totals(&fixture).await, json!([45.0, 10.0]));
}

#[tokio::test]
async fn hiding_and_unhiding_are_shown() {
    let (fixture, teammate) = start_with_loaded_standings().await;

    for (is_hidden, expected_totals) in [(true, json!([0.0])), (false, json!([30.0, 0.0]))] {
        teammate
            .update_profile(json!({ "isHidden": is_hidden }))
            .await;
        assert_eq!(list_totals(&fixture).await, expected_totals);
    }
}

#[tokio::test]
async fn a_deletion_is_shown_when_a_join_restores_the_count() {
    let (fixture, teammate) = start_with_loaded_standings().await;

    teammate.delete("/me").await.expect_status(204);
    fixture
        .add_participant(fixture.organization.team_id, "RedOtter", 5)
        .await;

    assert_eq!(
        fixture.get_leaderboard().await["teams"]["items"][0]["score"],
        5.0
    );
}

#[tokio::test]
async fn a_change_of_scoring_is_shown() {
    let fixture = Fixture::start(json!({ "startDate": "2027-03-11" })).await;
    let teammate = fixture.app.create_employee(&fixture.organization).await;
    teammate.join_challenge(fixture.challenge_id).await;
    assert_eq!(list_totals(&fixture).await, json!([0.0, 0.0]));
    let path = format!("/challenges/{}", fixture.challenge_id);
    fixture
        .member
        .patch(&path, json!({ "scoring": "teamAverage" }))
        .await
        .expect_status(200);
    fixture.advance_days(1);

    fixture.log_entry(0, 30).await;

    assert_eq!(
        fixture.get_leaderboard().await["teams"]["items"][0]["score"],
        15.0
    );
}
