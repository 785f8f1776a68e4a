use serde_json::{Value, json};

use super::{build_wrong_code, verify_code};
use crate::support::{CapturedMail, Client, TestApp, TestResponse};

const NEW_EMAIL: &str = "renamed@staff.example";

async fn request_change(app: &TestApp, client: &Client, email: &str) -> CapturedMail {
    client
        .post("/me/email", json!({ "email": email }))
        .await
        .expect_status(202);
    app.take_only_mail().await
}

async fn verify_change(client: &Client, code: &str) -> TestResponse {
    client
        .post("/me/email/verify", json!({ "code": code }))
        .await
}

async fn get_email(client: &Client) -> Value {
    client.get_json("/me").await["email"].take()
}

#[tokio::test]
async fn address_changes_once_the_new_one_is_verified() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let mail = request_change(&app, &account, NEW_EMAIL).await;
    assert_eq!(mail.to, NEW_EMAIL);
    assert_eq!(get_email(&account).await, account.email);

    verify_change(&account, mail.get_code())
        .await
        .expect_status(204);
    assert_eq!(get_email(&account).await, NEW_EMAIL);
}

#[tokio::test]
async fn previous_address_is_notified() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let mail = request_change(&app, &account, NEW_EMAIL).await;

    verify_change(&account, mail.get_code())
        .await
        .expect_status(204);

    assert_eq!(app.take_only_mail().await.to, account.email);
}

#[tokio::test]
async fn wrong_code_changes_nothing() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let mail = request_change(&app, &account, NEW_EMAIL).await;

    verify_change(&account, build_wrong_code(&mail))
        .await
        .expect_field_error("code");

    assert_eq!(get_email(&account).await, account.email);
}

#[tokio::test]
async fn code_works_only_for_the_account_that_requested_it() {
    let app = TestApp::start().await;
    let mail = request_change(&app, &app.create_account().await.client, NEW_EMAIL).await;

    verify_change(&app.create_account().await.client, mail.get_code())
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn code_does_not_sign_in() {
    let app = TestApp::start().await;
    let mail = request_change(&app, &app.create_account().await.client, NEW_EMAIL).await;

    verify_code(&app, NEW_EMAIL, mail.get_code())
        .await
        .expect_status(401);
}

#[tokio::test]
async fn taken_address_is_refused_only_after_verification() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let other_account = app.create_account().await;

    let mail = request_change(&app, &account, &other_account.email).await;

    verify_change(&account, mail.get_code())
        .await
        .expect_problem(409, "emailTaken");
}
