use serde_json::{Value, json};

use super::fixture::{Fixture, build_item, build_run};
use crate::support::pluck_values;

async fn get_days(fixture: &Fixture) -> Value {
    fixture.member.get_json(&fixture.get_path("days")).await
}

#[tokio::test]
async fn a_day_shows_which_of_its_values_counted() {
    let fixture = Fixture::start_with_kind("steps").await;
    fixture
        .sync_items(json!([build_item(
            "phone",
            "steps",
            fixture.app.get_date(0),
            6_840
        )]))
        .await;
    fixture.log_entry(0, 5_000).await;

    let day = &get_days(&fixture).await["items"][0];

    let values = json!([day["countedValue"], day["syncedValue"], day["manualValue"]]);
    assert_eq!(values, json!([6_840.0, 6_840.0, 5_000.0]));
    assert_eq!(
        pluck_values(&day["entries"], "/status"),
        json!(["counted", "smaller"])
    );
}

#[tokio::test]
async fn a_day_marks_a_duplicate_workout() {
    let fixture = Fixture::start_with_kind("running").await;
    let today = fixture.app.get_date(0);
    fixture
        .sync_items(json!([
            build_run("watch", today, 7, 5.0),
            build_run("phone", today, 7, 4.9)
        ]))
        .await;

    let day = &get_days(&fixture).await["items"][0];

    assert_eq!(
        pluck_values(&day["entries"], "/status"),
        json!(["counted", "duplicate"])
    );
}

#[tokio::test]
async fn a_day_shows_that_it_was_capped() {
    let fixture = Fixture::start(json!({ "dailyCap": 60 })).await;
    fixture.log_entry(0, 90).await;

    let day = &get_days(&fixture).await["items"][0];

    assert_eq!(
        json!([day["countedValue"], day["isCapped"]]),
        json!([60.0, true])
    );
}

#[tokio::test]
async fn days_omit_removed_entries() {
    let fixture = Fixture::start(json!({})).await;
    fixture.log_entry(0, 20).await;

    fixture.log_entry(0, 0).await;

    assert_eq!(get_days(&fixture).await["items"], json!([]));
}

#[tokio::test]
async fn days_omit_the_entries_of_other_members() {
    let fixture = Fixture::start(json!({})).await;

    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 30)
        .await;

    assert_eq!(get_days(&fixture).await["items"], json!([]));
}

#[tokio::test]
async fn loggable_spans_run_from_joining_to_today() {
    let fixture = Fixture::start(json!({ "startDate": "2027-03-01" })).await;
    fixture.advance_days(2);

    let expected = json!([{ "from": "2027-03-10", "to": "2027-03-12" }]);
    assert_eq!(get_days(&fixture).await["loggableSpans"], expected);
}

#[tokio::test]
async fn no_date_is_loggable_once_standings_are_final() {
    let fixture = Fixture::start(json!({})).await;
    fixture.advance_days(10);

    assert_eq!(get_days(&fixture).await["loggableSpans"], json!([]));
}
