//! The rate limits of signed-in requests.

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, get_id};

/// Asserts that `member` can post `body` to `path` exactly `max_count` times in `window`.
async fn assert_limit(
    app: &TestApp,
    member: &Client,
    (path, body): (&str, Value),
    max_count: usize,
    window: TimeDelta,
) {
    let post_request = async || member.post(path, body.clone()).await;
    for index in 0..max_count {
        let response = post_request().await;
        assert!(
            response.status < 300,
            "request {index}: {}",
            response.get_text()
        );
    }

    let refusal = post_request().await;
    refusal.expect_problem(429, "rateLimited");
    assert_eq!(
        refusal.headers["retry-after"],
        window.num_seconds().to_string()
    );

    app.clock.advance(window);
    assert!(
        post_request().await.status < 300,
        "the limit outlasts its window"
    );
}

#[tokio::test]
async fn a_member_creates_at_most_200_challenges_a_day() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let request = ("/challenges", app.build_challenge(json!({})));

    assert_limit(&app, &hr, request, 200, TimeDelta::days(1)).await;
}

#[tokio::test]
async fn a_member_posts_at_most_60_announcements_an_hour() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let challenge_id = app.publish_challenge(&hr, json!({})).await;

    let path = format!("/challenges/{challenge_id}/announcements");

    assert_limit(
        &app,
        &hr,
        (&path, json!({ "text": "Go!" })),
        60,
        TimeDelta::hours(1),
    )
    .await;
}

#[tokio::test]
async fn a_member_sends_at_most_60_cheers_an_hour() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let challenge_path = format!(
        "/challenges/{}",
        app.publish_challenge(&hr, json!({})).await
    );
    let announcement = hr
        .post(
            &format!("{challenge_path}/announcements"),
            json!({ "text": "Go!" }),
        )
        .await
        .expect_status(201);

    let path = format!("{challenge_path}/feed/{}/cheers", get_id(&announcement));

    assert_limit(
        &app,
        &hr,
        (&path, json!({ "reaction": "clap" })),
        60,
        TimeDelta::hours(1),
    )
    .await;
}

#[tokio::test]
async fn a_member_builds_at_most_120_reports_an_hour() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let request = ("/reports", app.build_report_request("challenge", "csv"));

    assert_limit(&app, &hr, request, 120, TimeDelta::hours(1)).await;
}

#[tokio::test]
async fn an_account_creates_at_most_5_organizations_a_day() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let body = json!({ "name": "Acme Ops", "timeZone": "UTC" });
    for _ in 0..5 {
        account
            .post("/organizations", body.clone())
            .await
            .expect_status(201);
        account
            .delete("/organizations/current")
            .await
            .expect_status(204);
    }

    let response = account.post("/organizations", body).await;

    response.expect_problem(429, "rateLimited");
}

#[tokio::test]
async fn an_organization_removes_at_most_2000_addresses_a_day() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let remove_address = async || {
        hr.post(
            "/members/removals",
            json!({ "email": "former@staff.example" }),
        )
        .await
    };
    remove_address().await.expect_status(202);
    // Skips to the last allowed request.
    sqlx::query("UPDATE rate_limit_windows SET used_count = 1999")
        .execute(&app.pool)
        .await
        .unwrap();
    remove_address().await.expect_status(202);

    let response = remove_address().await;

    response.expect_problem(429, "rateLimited");
    assert_eq!(response.headers["retry-after"], "86400");
}
