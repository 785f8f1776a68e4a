//! What an operator works with: settings, subcommands, the scheduler and metrics.

use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::{auth::Role, jobs};
use tokio::process::Command;

use crate::support::{Client, TestApp, TestDatabase, expect_success};

/// Returns the error message.
async fn expect_failure(command: &mut Command) -> String {
    let output = command.output().await.unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn invalid_setting_stops_the_start_with_its_name_and_without_its_value() {
    let app = TestApp::start().await;
    let settings = [
        ("DATABASE_URL", "not-a-database-url"),
        ("DATABASE_POOL_SIZE", "1"),
        ("JWT_SECRET", "short-secret"),
        ("LISTEN_ADDRESS", "port-eighty"),
        ("MAIL_FROM", "no-at-sign"),
        ("MIN_APP_VERSION", "newest"),
        ("PUBLIC_URL", "http://tallywell.test"),
        ("REPORT_STORE_URL", "ftp://tallywell.test"),
        ("SMTP_URL", "smtp://user:smtp-password@tallywell.test"),
    ];

    for (name, value) in settings {
        let message = expect_failure(app.build_command(&["serve"]).env(name, value)).await;

        assert!(
            message.contains(name) && !message.contains(value),
            "{name}: {message}"
        );
    }
}

#[tokio::test]
async fn jwt_secret_has_no_default() {
    let app = TestApp::start().await;

    let message = expect_failure(app.build_command(&["serve"]).env_remove("JWT_SECRET")).await;

    assert_eq!(message, "error: JWT_SECRET is required\n");
}

#[tokio::test]
async fn concurrent_migrations_of_an_empty_database_both_succeed() {
    let app = TestApp::start().await;
    let database = TestDatabase::create_empty().await;
    let migrate = async || {
        expect_success(
            app.build_command(&["migrate"])
                .env("DATABASE_URL", database.get_url().as_str()),
        )
        .await;
    };

    tokio::join!(migrate(), migrate());
}

#[tokio::test]
async fn send_test_email_delivers_without_the_queue() {
    let app = TestApp::start().await;

    expect_success(&mut app.build_command(&["send-test-email", "it@staff.example"])).await;

    assert_eq!(app.smtp.take_mails()[0].to, "it@staff.example");
}

#[tokio::test]
async fn grant_hr_role_promotes_the_member_with_that_address() {
    let app = TestApp::start().await;
    let member = app
        .create_member(app.create_organization().await.team_id, Role::Employee)
        .await;

    expect_success(&mut app.build_command(&["grant-hr-role", &member.account.email])).await;

    assert_eq!(member.get_json("/me").await["member"]["role"], "hr");
}

#[tokio::test]
async fn extend_subscription_activates_the_plan() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;

    expect_success(&mut app.build_command(&[
        "extend-subscription",
        &organization.id.to_string(),
        "2099-12-31",
    ]))
    .await;

    let me = organization.hr.get_json("/me").await;
    assert_eq!(me["organization"]["planStatus"], "active");
}

#[tokio::test]
async fn recompute_totals_restores_a_corrupted_total() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    let challenge_id = app.publish_challenge(&member, json!({})).await;
    member.join_challenge(challenge_id).await;
    app.log_entry(&member, challenge_id, 20).await;
    sqlx::query("UPDATE participations SET total = 0")
        .execute(&app.pool)
        .await
        .unwrap();

    expect_success(&mut app.build_command(&["recompute-totals"])).await;

    assert_eq!(
        member.get_challenge(challenge_id).await["participation"]["total"],
        20.0
    );
}

#[tokio::test]
async fn two_servers_enqueue_each_periodic_job_once_per_interval() {
    let app = TestApp::start().await;
    let second_server = app.start_second_server().await;
    let periodic_count = i64::try_from(jobs::Job::PERIODIC.len()).unwrap();

    for round in 1..=2 {
        tokio::try_join!(
            jobs::enqueue_due_jobs(&app.state),
            jobs::enqueue_due_jobs(&second_server.state)
        )
        .unwrap();

        assert_eq!(
            app.count_table_rows("apalis.jobs").await,
            round * periodic_count
        );
        app.clock.advance(TimeDelta::days(1));
    }
}

#[tokio::test]
async fn metrics_count_requests_by_route() {
    let app = TestApp::start().await;
    let server = app
        .start_process(&[("METRICS_ADDRESS", "127.0.0.1:0")])
        .await;
    let metrics_address = server.wait_for_log("serving metrics").await["address"].take();
    let metrics_client = Client::new(&format!("http://{}", metrics_address.as_str().unwrap()));

    server
        .build_anonymous_client()
        .get("/sign-in/a-token")
        .await
        .expect_status(200);

    let metrics = metrics_client.get("/metrics").await.get_text();
    let expected_line = r#"http_request_duration_seconds_count{method="GET",route="/sign-in/{token}",status="200"} 1"#;
    assert!(metrics.contains(expected_line), "{metrics}");
}

#[tokio::test]
async fn metrics_are_not_served_on_the_api_address() {
    let app = TestApp::start().await;
    let server = app
        .start_process(&[("METRICS_ADDRESS", "127.0.0.1:0")])
        .await;

    let response = server.build_anonymous_client().get("/metrics").await;

    response.expect_status(404);
}
