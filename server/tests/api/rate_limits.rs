//! The per-member rate limits of challenges, announcements, cheers and reports.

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

    let request = ("/reports", app.build_report_request());

    assert_limit(&app, &hr, request, 120, TimeDelta::hours(1)).await;
}
