use serde_json::{Value, json};

use super::fixture::{Fixture, build_item, build_run};
use crate::support::pluck_values;

async fn sync_today(
    fixture: &Fixture,
    external_id: &str,
    kind: &str,
    value: impl Into<Value>,
) -> Value {
    fixture
        .sync_items(json!([build_item(
            external_id,
            kind,
            fixture.app.get_date(0),
            value
        )]))
        .await
}

#[tokio::test]
async fn a_total_replaces_its_earlier_value() {
    let fixture = Fixture::start_with_kind("steps").await;

    sync_today(&fixture, "phone", "steps", 3_000).await;
    sync_today(&fixture, "phone", "steps", 7_000).await;

    assert_eq!(fixture.get_total().await, 7_000.0);
}

#[tokio::test]
async fn a_total_of_zero_does_not_replace_its_earlier_value() {
    let fixture = Fixture::start_with_kind("steps").await;

    sync_today(&fixture, "phone", "steps", 7_000).await;
    sync_today(&fixture, "phone", "steps", 0).await;

    assert_eq!(fixture.get_total().await, 7_000.0);
}

#[tokio::test]
async fn a_total_can_be_corrected_downwards() {
    let fixture = Fixture::start_with_kind("steps").await;

    sync_today(&fixture, "phone", "steps", 7_000).await;
    sync_today(&fixture, "phone", "steps", 6_500).await;

    assert_eq!(fixture.get_total().await, 6_500.0);
}

#[tokio::test]
async fn the_largest_of_several_installations_counts() {
    let fixture = Fixture::start_with_kind("steps").await;

    sync_today(&fixture, "old-phone", "steps", 12_000).await;
    sync_today(&fixture, "new-phone", "steps", 300).await;

    assert_eq!(fixture.get_total().await, 12_000.0);
}

#[tokio::test]
async fn synced_and_manual_steps_count_the_larger() {
    let fixture = Fixture::start_with_kind("steps").await;

    sync_today(&fixture, "phone", "steps", 8_000).await;
    fixture.log_entry(0, 5_000).await;

    assert_eq!(fixture.get_total().await, 8_000.0);
}

#[tokio::test]
async fn a_repeated_sync_changes_nothing() {
    let fixture = Fixture::start_with_kind("running").await;
    let items = json!([build_run("run", fixture.app.get_date(0), 7, 5.2)]);
    fixture.sync_items(items.clone()).await;

    let outcome = fixture.sync_items(items).await;

    assert_eq!(
        (&outcome["storedCount"], &outcome["unchangedCount"]),
        (&json!(0), &json!(1))
    );
    assert_eq!(fixture.get_total().await, 5.2);
}

#[tokio::test]
async fn one_run_from_two_apps_counts_once() {
    let fixture = Fixture::start_with_kind("running").await;
    let today = fixture.app.get_date(0);

    fixture
        .sync_items(json!([
            build_run("watch", today, 7, 20.0),
            build_run("phone", today, 7, 19.8)
        ]))
        .await;

    assert_eq!(fixture.get_total().await, 20.0);
}

/// Syncs a run of 19.8 km dated yesterday, and then a record of 20 km of it dated today.
async fn start_with_run_on_two_dates() -> Fixture {
    let fixture = Fixture::start_with_kind("running").await;
    fixture.advance_days(1);
    let yesterday = fixture.app.get_date(-1);
    fixture
        .sync_items(json!([build_run("phone", yesterday, 23, 19.8)]))
        .await;
    let mut longer_run = build_run("watch", yesterday, 23, 20.0);
    longer_run["date"] = json!(fixture.app.get_date(0));
    fixture.sync_items(json!([longer_run])).await;
    fixture
}

#[tokio::test]
async fn a_manual_entry_adds_to_a_date_whose_run_counts_on_another_date() {
    let fixture = start_with_run_on_two_dates().await;

    fixture.log_entry(-1, 3).await;

    let days = fixture.member.get_json(&fixture.get_path("days")).await;
    assert_eq!(
        pluck_values(&days["items"], "/countedValue"),
        json!([3.0, 20.0])
    );
    assert_eq!(fixture.get_total().await, 23.0);
}

#[tokio::test]
async fn deleting_the_longer_record_restores_the_one_on_another_date() {
    let fixture = start_with_run_on_two_dates().await;

    let body = json!({ "source": "healthStore", "deletedExternalIds": ["watch"] });
    fixture.member.post("/sync", body).await.expect_status(200);

    assert_eq!(fixture.get_total().await, 19.8);
}

#[tokio::test]
async fn a_workout_uploaded_days_late_counts() {
    let fixture = Fixture::start_with_kind("running").await;
    fixture.advance_days(3);
    fixture
        .sync_items(json!([build_run("later", fixture.app.get_date(0), 7, 3.0)]))
        .await;

    fixture
        .sync_items(json!([build_run(
            "earlier",
            fixture.app.get_date(-3),
            7,
            5.0
        )]))
        .await;

    assert_eq!(fixture.get_total().await, 8.0);
}

#[tokio::test]
async fn a_workout_moved_to_another_date_counts_once() {
    let fixture = Fixture::start_with_kind("running").await;
    fixture.advance_days(1);
    fixture
        .sync_items(json!([build_run("run", fixture.app.get_date(0), 7, 5.0)]))
        .await;

    fixture
        .sync_items(json!([build_run("run", fixture.app.get_date(-1), 7, 6.0)]))
        .await;

    assert_eq!(fixture.get_total().await, 6.0);
}

#[tokio::test]
async fn a_workout_changed_to_another_kind_stops_counting() {
    let fixture = Fixture::start_with_kind("running").await;
    sync_today(&fixture, "workout", "running", 5).await;

    sync_today(&fixture, "workout", "cycling", 5).await;

    assert_eq!(fixture.get_total().await, 0.0);
}

#[tokio::test]
async fn a_deleted_external_id_stops_counting() {
    let fixture = Fixture::start_with_kind("running").await;
    sync_today(&fixture, "run", "running", 5).await;

    let body = json!({ "source": "healthStore", "deletedExternalIds": ["run", "unknown"] });
    let outcome = fixture.member.post("/sync", body).await.expect_status(200);

    assert_eq!(outcome["deletedCount"], 1);
    assert_eq!(fixture.get_total().await, 0.0);
}

#[tokio::test]
async fn an_item_counts_in_every_challenge_of_its_kind() {
    let fixture = Fixture::start_with_kind("steps").await;
    let other_id = fixture.add_challenge(json!({ "kind": "steps" })).await;

    sync_today(&fixture, "phone", "steps", 4_000).await;

    assert_eq!(fixture.get_total().await, 4_000.0);
    assert_eq!(
        fixture.member.get_challenge(other_id).await["participation"]["total"],
        4_000.0
    );
}

#[tokio::test]
async fn skipped_items_are_reported_and_the_rest_are_stored() {
    let fixture = Fixture::start_with_kind("steps").await;
    let today = fixture.app.get_date(0);

    let outcome = fixture
        .sync_items(json!([
            build_item("unknown-kind", "swimming", today, 1),
            build_item("huge", "steps", today, 1e20),
            build_item("future", "steps", fixture.app.get_date(1), 1),
            "not an object",
            build_item("valid", "steps", today, 4_000),
            build_item("not-joined", "sleep", today, 8),
        ]))
        .await;

    let expected_reasons = json!(["invalid", "invalid", "futureDate", "invalid", "noChallenge"]);
    assert_eq!(
        pluck_values(&outcome["skipped"], "/reason"),
        expected_reasons
    );
    assert_eq!(fixture.get_total().await, 4_000.0);
}

#[tokio::test]
async fn a_date_holds_a_limited_number_of_entries() {
    let fixture = Fixture::start_with_kind("running").await;
    let today = fixture.app.get_date(0);
    let items = (0..51).map(|index| build_item(&index.to_string(), "running", today, 1));

    let outcome = fixture.sync_items(items.collect()).await;

    assert_eq!(
        pluck_values(&outcome["skipped"], "/reason"),
        json!(["tooManyEntries"])
    );
}

#[tokio::test]
async fn an_oversized_batch_is_refused() {
    let fixture = Fixture::start_with_kind("steps").await;
    let items = vec![build_item("phone", "steps", fixture.app.get_date(0), 1); 1_001];

    let response = fixture
        .member
        .post("/sync", json!({ "source": "healthStore", "items": items }))
        .await;

    assert_eq!(
        response.expect_field_error("items"),
        "One sync holds at most 1000 items."
    );
}

#[tokio::test]
async fn a_sync_leaves_final_standings_unchanged() {
    let fixture = Fixture::start_with_kind("steps").await;
    let date = fixture.app.get_date(0);
    sync_today(&fixture, "phone", "steps", 4_000).await;
    fixture.advance_days(10);

    let items = [build_item("watch", "steps", date, 9_000)];
    let body = json!({ "source": "healthStore", "items": items, "deletedExternalIds": ["phone"] });
    fixture.member.post("/sync", body).await.expect_status(200);

    assert_eq!(fixture.get_total().await, 4_000.0);
}

#[tokio::test]
async fn windows_cover_the_joined_dates_of_synced_kinds() {
    let fixture = Fixture::start(json!({ "kind": "steps", "startDate": "2027-03-01" })).await;
    fixture.add_challenge(json!({ "kind": "reading" })).await;

    let windows = fixture.member.get_json("/sync/windows").await;

    let expected = json!([
        { "challengeId": fixture.challenge_id, "kind": "steps", "from": "2027-03-10", "to": "2027-03-16" },
    ]);
    assert_eq!(windows["items"], expected);
}
