use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::TokenKeys;

use super::{EMAIL, build_client, request_sign_in_mail, sign_in_by_email};
use crate::support::{TestApp, TestResponse};

async fn refresh_session(app: &TestApp, tokens: &Value) -> TestResponse {
    app.build_anonymous_client()
        .post(
            "/auth/refresh",
            json!({ "refreshToken": tokens["refreshToken"] }),
        )
        .await
}

#[tokio::test]
async fn access_token_lasts_fifteen_minutes() {
    let app = TestApp::start().await;
    let client = build_client(&app, &sign_in_by_email(&app, EMAIL).await);

    app.clock.advance(TimeDelta::seconds(899));
    client.get("/me").await.expect_status(200);
    app.clock.advance(TimeDelta::seconds(1));
    client.get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn access_token_signed_with_another_key_is_refused() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let session_id = sqlx::query_scalar("SELECT id FROM auth.sessions")
        .fetch_one(&app.pool)
        .await
        .unwrap();

    let token = TokenKeys::new("another key")
        .unwrap()
        .issue_access_token(account.id, session_id, app.now())
        .unwrap();

    app.build_anonymous_client()
        .with_access_token(&token)
        .get("/me")
        .await
        .expect_status(401);
}

#[tokio::test]
async fn refresh_rotates_the_token() {
    let app = TestApp::start().await;
    let tokens = sign_in_by_email(&app, EMAIL).await;
    app.clock.advance(TimeDelta::hours(1));

    let successor = refresh_session(&app, &tokens).await.expect_status(200);

    assert_ne!(successor["refreshToken"], tokens["refreshToken"]);
    build_client(&app, &successor)
        .get("/me")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn refresh_can_be_repeated_after_a_lost_response() {
    let app = TestApp::start().await;
    let tokens = sign_in_by_email(&app, EMAIL).await;
    refresh_session(&app, &tokens).await.expect_status(200);

    let successor = refresh_session(&app, &tokens).await.expect_status(200);

    refresh_session(&app, &successor).await.expect_status(200);
}

#[tokio::test]
async fn concurrent_refreshes_both_yield_usable_tokens() {
    let app = TestApp::start().await;
    let tokens = sign_in_by_email(&app, EMAIL).await;

    let (first, second) = tokio::join!(
        refresh_session(&app, &tokens),
        refresh_session(&app, &tokens)
    );

    refresh_session(&app, &first.expect_status(200))
        .await
        .expect_status(200);
    refresh_session(&app, &second.expect_status(200))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn replay_after_a_successor_was_used_revokes_the_session() {
    let app = TestApp::start().await;
    let first = sign_in_by_email(&app, EMAIL).await;
    let second = refresh_session(&app, &first).await.expect_status(200);
    let third = refresh_session(&app, &second).await.expect_status(200);

    refresh_session(&app, &first).await.expect_status(401);

    refresh_session(&app, &third).await.expect_status(401);
    build_client(&app, &third)
        .get("/me")
        .await
        .expect_status(401);
}

#[tokio::test]
async fn session_ends_after_ninety_days_without_a_refresh() {
    let app = TestApp::start().await;
    let tokens = sign_in_by_email(&app, EMAIL).await;
    app.clock.advance(TimeDelta::days(89));
    let tokens = refresh_session(&app, &tokens).await.expect_status(200);
    app.clock.advance(TimeDelta::days(89));
    let tokens = refresh_session(&app, &tokens).await.expect_status(200);

    app.clock.advance(TimeDelta::days(90));

    refresh_session(&app, &tokens).await.expect_status(401);
}

#[tokio::test]
async fn sign_out_ends_only_that_session_at_once() {
    let app = TestApp::start().await;
    let other_tokens = sign_in_by_email(&app, EMAIL).await;
    let tokens = sign_in_by_email(&app, EMAIL).await;

    app.build_anonymous_client()
        .post("/auth/logout", tokens.clone())
        .await
        .expect_status(204);

    build_client(&app, &tokens)
        .get("/me")
        .await
        .expect_status(401);
    refresh_session(&app, &tokens).await.expect_status(401);
    build_client(&app, &other_tokens)
        .get("/me")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn database_holds_no_refresh_token() {
    let app = TestApp::start().await;

    let tokens = sign_in_by_email(&app, EMAIL).await;

    let tables = app
        .find_tables_containing(tokens["refreshToken"].as_str().unwrap())
        .await;
    assert_eq!(tables, [] as [&str; 0]);
}

#[tokio::test]
async fn cleanup_deletes_expired_sessions_secrets_and_rate_limit_windows() {
    let app = TestApp::start().await;
    sign_in_by_email(&app, EMAIL).await;
    request_sign_in_mail(&app, EMAIL).await;
    app.clock.advance(TimeDelta::days(90));

    app.run_due_jobs().await;

    for table in [
        "auth.sessions",
        "auth.refresh_tokens",
        "auth.email_secrets",
        "rate_limit_windows",
    ] {
        assert_eq!(app.count_table_rows(table).await, 0, "{table} has rows");
    }
}
