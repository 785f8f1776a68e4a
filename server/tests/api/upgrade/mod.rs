//! A database of the first release, under every later migration.
//!
//! That release wrote the rows in `released_data.sql`, and gave the responses and reports in
//! `released_recording.json`. Neither file is ever regenerated.

use serde::Deserialize;
use serde_json::Value;
use sqlx::{Connection, PgConnection};
use tallywell_server::database;
use uuid::Uuid;

use crate::scoring::assert_totals_are_exact;
use crate::support::{TestApp, TestDatabase};

const LAST_RELEASED_MIGRATION: i64 = 61;

#[derive(Deserialize)]
struct Recording {
    time: String,
    responses: Vec<RecordedResponse>,
    reports: Vec<RecordedReport>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RecordedResponse {
    member_id: Uuid,
    path: String,
    body: Value,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RecordedReport {
    member_id: Uuid,
    request: Value,
    lines: Vec<String>,
}

fn read_recording() -> Recording {
    serde_json::from_str(include_str!("released_recording.json")).unwrap()
}

/// Starts a server on the released schema and data, at the time of the recording.
async fn start_before_upgrade() -> TestApp {
    let database = TestDatabase::create_empty().await;
    let mut connection = PgConnection::connect(database.get_url().as_str())
        .await
        .unwrap();
    database::MIGRATOR
        .run_to(LAST_RELEASED_MIGRATION, &mut connection)
        .await
        .unwrap();
    sqlx::raw_sql(include_str!("released_data.sql"))
        .execute(&mut connection)
        .await
        .unwrap();
    let app = TestApp::start_on(database, &[]).await;
    app.clock.set(&read_recording().time);
    app
}

async fn start_after_upgrade() -> TestApp {
    let app = start_before_upgrade().await;
    database::migrate(&app.pool).await.unwrap();
    app
}

/// Removes the fields that `recorded` lacks from `actual`, since a response may gain fields.
fn remove_new_fields(actual: &mut Value, recorded: &Value) {
    match (actual, recorded) {
        (Value::Object(fields), Value::Object(recorded_fields)) => {
            fields.retain(|name, _| recorded_fields.contains_key(name));
            for (name, value) in fields {
                remove_new_fields(value, &recorded_fields[name]);
            }
        }
        (Value::Array(items), Value::Array(recorded_items)) => {
            for (item, recorded_item) in items.iter_mut().zip(recorded_items) {
                remove_new_fields(item, recorded_item);
            }
        }
        _ => {}
    }
}

#[tokio::test]
async fn upgrading_keeps_every_row() {
    let app = start_before_upgrade().await;
    let released_rows = app.dump_rows().await;

    database::migrate(&app.pool).await.unwrap();

    let rows = app.dump_rows().await;
    for released_row in released_rows {
        // A new column extends a row's text, before its closing parenthesis.
        let prefix = released_row.strip_suffix(')').unwrap();
        assert!(
            rows.iter().any(|row| row.starts_with(prefix)),
            "missing row: {released_row}"
        );
    }
}

#[tokio::test]
async fn standings_analytics_and_search_equal_those_of_the_release() {
    let app = start_after_upgrade().await;

    for recorded in read_recording().responses {
        let client = app.build_member_client(recorded.member_id).await;
        let mut body = client.get_json(&recorded.path).await;

        remove_new_fields(&mut body, &recorded.body);
        assert_eq!(body, recorded.body, "{}", recorded.path);
    }
}

#[tokio::test]
async fn reports_equal_those_of_the_release() {
    let app = start_after_upgrade().await;

    for recorded in read_recording().reports {
        let client = app.build_member_client(recorded.member_id).await;
        let file = client.generate_report_file(recorded.request).await;

        let text = file.get_text();
        let lines: Vec<_> = text.trim_start_matches('\u{feff}').lines().collect();
        assert_eq!(lines, recorded.lines);
    }
}

#[tokio::test]
async fn upgraded_totals_equal_a_recomputation() {
    let app = start_after_upgrade().await;

    assert_totals_are_exact(&app).await;
}
