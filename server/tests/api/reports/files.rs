use std::fs;

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, get_file_path, pluck_values};

async fn create_report(app: &TestApp, hr: &Client) -> Value {
    hr.post("/reports", app.build_report_request("team", "csv"))
        .await
        .expect_status(201)
}

async fn list_report_ids(hr: &Client) -> Value {
    pluck_values(&hr.get_json("/reports").await["items"], "/id")
}

fn count_files(app: &TestApp) -> usize {
    fs::read_dir(app.report_directory.path()).unwrap().count()
}

#[tokio::test]
async fn a_download_names_its_type_and_file() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = hr
        .generate_report_file(app.build_report_request("week", "csv"))
        .await;

    assert_eq!(response.headers["content-type"], "text/csv; charset=utf-8");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"tallywell-by-week-2027-03-04-to-2027-03-10.csv\""
    );
}

#[tokio::test]
async fn the_history_lists_reports_newest_first() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let first = create_report(&app, &hr).await;
    app.clock.advance(TimeDelta::minutes(1));
    let second = create_report(&app, &hr).await;

    assert_eq!(
        list_report_ids(&hr).await,
        json!([second["id"], first["id"]])
    );
}

#[tokio::test]
async fn another_organization_cannot_download_a_report() {
    let app = TestApp::start().await;
    let report = create_report(&app, &app.create_organization().await.hr).await;

    let other_hr = app.create_organization().await.hr;

    other_hr
        .get(get_file_path(&report))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_report_expires_after_seven_days() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let report = create_report(&app, &hr).await;

    app.clock.advance(TimeDelta::days(7));

    hr.get(get_file_path(&report)).await.expect_status(404);
    assert_eq!(list_report_ids(&hr).await, json!([]));
}

#[tokio::test]
async fn the_cleanup_job_deletes_only_expired_files() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    create_report(&app, &hr).await;
    app.clock.advance(TimeDelta::days(1));
    let current_report = create_report(&app, &hr).await;
    app.clock.advance(TimeDelta::days(6));

    app.run_due_jobs().await;

    assert_eq!(count_files(&app), 1);
    hr.get(get_file_path(&current_report))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn the_files_of_a_deleted_organization_are_deleted() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    create_report(&app, &hr).await;

    hr.delete("/organizations/current").await.expect_status(204);
    app.run_queued_jobs().await;
    app.run_due_jobs().await;

    assert_eq!(count_files(&app), 0);
}

#[tokio::test]
async fn a_report_that_cannot_be_stored_is_not_listed_and_can_be_retried() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let directory = app.report_directory.path();
    fs::remove_dir(directory).unwrap();
    fs::write(directory, "a file in place of the directory").unwrap();

    let response = hr
        .post("/reports", app.build_report_request("team", "csv"))
        .await;
    response.expect_problem(503, "unavailable");

    fs::remove_file(directory).unwrap();
    fs::create_dir(directory).unwrap();
    let report = create_report(&app, &hr).await;
    assert_eq!(list_report_ids(&hr).await, json!([report["id"]]));
    assert_eq!(count_files(&app), 1);
}

#[tokio::test]
async fn an_invalid_request_names_its_field_and_stores_nothing() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    for (field, value, error_field) in [
        ("metrics", json!([]), "metrics"),
        ("metrics", json!(["salaries"]), "metrics.0"),
        ("from", json!(app.get_date(1)), "to"),
        ("from", json!(app.get_date(-366)), "to"),
        ("groupBy", json!("member"), "groupBy"),
    ] {
        let mut request = app.build_report_request("team", "csv");
        request[field] = value;
        hr.post("/reports", request)
            .await
            .expect_field_error(error_field);
    }

    assert_eq!(count_files(&app), 0);
}
