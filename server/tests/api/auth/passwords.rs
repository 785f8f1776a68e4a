use chrono::TimeDelta;
use serde_json::json;

use super::{EMAIL, PASSWORD, build_client, sign_in_by_email};
use crate::support::{Client, TestApp, TestResponse};

const NEW_PASSWORD: &str = "cedar whistle harbor";

async fn sign_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.build_anonymous_client()
        .post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
}

/// Signs in by e-mail, sets `password`, and returns that session.
async fn set_password_by_email(app: &TestApp, password: &str) -> Client {
    let client = build_client(app, &sign_in_by_email(app, EMAIL).await);
    client
        .put("/me/password", json!({ "password": password }))
        .await
        .expect_status(204);
    client
}

/// Returns a session that started with [`PASSWORD`].
async fn start_password_session(app: &TestApp) -> Client {
    set_password_by_email(app, PASSWORD).await;
    build_client(app, &sign_in(app, EMAIL, PASSWORD).await.expect_status(200))
}

#[tokio::test]
async fn password_signs_in() {
    let app = TestApp::start().await;

    let client = start_password_session(&app).await;

    assert_eq!(client.get_json("/me").await["hasPassword"], true);
}

#[tokio::test]
async fn refusal_does_not_reveal_whether_an_account_exists() {
    let app = TestApp::start().await;
    set_password_by_email(&app, PASSWORD).await;
    let passwordless_account = app.create_account().await;

    let wrong_password = sign_in(&app, EMAIL, NEW_PASSWORD)
        .await
        .expect_problem(401, "invalidCredentials");

    for email in ["unknown@staff.example", &passwordless_account.email] {
        assert_eq!(
            sign_in(&app, email, PASSWORD).await.expect_status(401),
            wrong_password
        );
    }
}

#[tokio::test]
async fn password_is_not_trimmed() {
    let app = TestApp::start().await;
    let padded_password = format!(" {PASSWORD} ");
    set_password_by_email(&app, &padded_password).await;

    sign_in(&app, EMAIL, PASSWORD).await.expect_status(401);
    sign_in(&app, EMAIL, &padded_password)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn length_outside_the_range_is_refused_with_the_range() {
    let app = TestApp::start().await;
    let client = build_client(&app, &sign_in_by_email(&app, EMAIL).await);

    for password in ["ñ7#kQ2ü".to_owned(), "x".repeat(129)] {
        let response = client
            .put("/me/password", json!({ "password": password }))
            .await;
        assert!(response.expect_field_error("password").contains("8 to 128"));
    }
}

#[tokio::test]
async fn common_password_is_refused() {
    let app = TestApp::start().await;
    let client = build_client(&app, &sign_in_by_email(&app, EMAIL).await);

    for password in [
        "password",
        "12345678",
        "Password1",
        "qwertyuiop",
        "iloveyou",
        "tallywell1",
    ] {
        let response = client
            .put("/me/password", json!({ "password": password }))
            .await;
        assert!(
            response
                .expect_field_error("password")
                .contains("too common")
        );
    }
}

#[tokio::test]
async fn signing_in_by_email_permits_a_reset() {
    let app = TestApp::start().await;
    set_password_by_email(&app, PASSWORD).await;

    set_password_by_email(&app, NEW_PASSWORD).await;

    sign_in(&app, EMAIL, PASSWORD).await.expect_status(401);
    sign_in(&app, EMAIL, NEW_PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn email_verification_stops_permitting_a_reset_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let tokens = sign_in_by_email(&app, EMAIL).await;
    app.clock.advance(TimeDelta::minutes(15));
    let tokens = app
        .build_anonymous_client()
        .post("/auth/refresh", tokens)
        .await
        .expect_status(200);

    let response = build_client(&app, &tokens)
        .put("/me/password", json!({ "password": PASSWORD }))
        .await;

    response.expect_problem(403, "verificationRequired");
}

#[tokio::test]
async fn change_requires_the_current_password() {
    let app = TestApp::start().await;
    let client = start_password_session(&app).await;
    let build_body =
        |current_password| json!({ "password": NEW_PASSWORD, "currentPassword": current_password });

    for current_password in [None, Some("a wrong guess")] {
        client
            .put("/me/password", build_body(current_password))
            .await
            .expect_field_error("currentPassword");
    }
    client
        .put("/me/password", build_body(Some(PASSWORD)))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn setting_a_password_revokes_only_the_other_sessions() {
    let app = TestApp::start().await;
    let other_session = build_client(&app, &sign_in_by_email(&app, EMAIL).await);

    let current_session = set_password_by_email(&app, PASSWORD).await;

    other_session.get("/me").await.expect_status(401);
    current_session.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn ten_failures_block_password_sign_in_for_fifteen_minutes() {
    let app = TestApp::start().await;
    set_password_by_email(&app, PASSWORD).await;

    for _ in 0..10 {
        sign_in(&app, EMAIL, NEW_PASSWORD).await.expect_status(401);
    }

    sign_in(&app, EMAIL, PASSWORD)
        .await
        .expect_problem(429, "rateLimited");
    app.clock.advance(TimeDelta::minutes(15));
    sign_in(&app, EMAIL, PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn successful_sign_ins_do_not_count_toward_the_limit() {
    let app = TestApp::start().await;
    set_password_by_email(&app, PASSWORD).await;

    for _ in 0..11 {
        sign_in(&app, EMAIL, PASSWORD).await.expect_status(200);
    }
}
