use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;

use super::request_sign_in_mail;
use crate::{
    scoring::assert_totals_are_exact,
    support::{TestApp, TestResponse},
};

async fn request_web_deletion(app: &TestApp, email: &str) -> TestResponse {
    app.build_anonymous_client()
        .post_form("/delete-account", &[("email", email)])
        .await
}

async fn request_confirmation_path(app: &TestApp, email: &str) -> String {
    request_web_deletion(app, email).await.expect_status(200);
    app.take_only_mail().await.get_link_path().to_owned()
}

#[tokio::test]
async fn no_table_holds_the_data_of_a_deleted_member() {
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;
    let member = &scenario.employee;
    request_sign_in_mail(&app, &member.account.email).await;

    member.delete("/me").await.expect_status(204);

    for text in [
        &member.id.to_string(),
        &member.account.id.to_string(),
        &member.account.email,
        &member.alias,
    ] {
        assert_eq!(
            app.find_tables_containing(text).await,
            [] as [&str; 0],
            "{text} remains"
        );
    }
}

#[tokio::test]
async fn deletion_removes_the_members_share_of_every_total() {
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;

    scenario.employee.delete("/me").await.expect_status(204);

    assert_totals_are_exact(&app).await;
}

#[tokio::test]
async fn challenge_stays_active_after_its_authors_account_is_deleted() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let author = app.create_member(organization.team_id, Role::Hr).await;
    let challenge_id = app.publish_challenge(&author, json!({})).await;

    author.delete("/me").await.expect_status(204);

    assert_eq!(
        organization.hr.get_challenge(challenge_id).await["state"],
        "active"
    );
}

#[tokio::test]
async fn last_hr_admin_cannot_delete_their_account() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;

    organization
        .hr
        .delete("/me")
        .await
        .expect_problem(409, "lastHrAdmin");

    organization.hr.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn web_link_deletes_on_post_and_not_on_get() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let path = request_confirmation_path(&app, &account.email).await;

    app.build_anonymous_client()
        .get(&path)
        .await
        .expect_status(200);
    account.get("/me").await.expect_status(200);

    app.build_anonymous_client()
        .post_empty(&path)
        .await
        .expect_status(200);
    account.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn expired_web_link_deletes_nothing() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let path = request_confirmation_path(&app, &account.email).await;
    app.clock.advance(TimeDelta::minutes(10));

    app.build_anonymous_client()
        .post_empty(&path)
        .await
        .expect_status(410);

    account.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn web_page_does_not_reveal_whether_an_account_exists() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let known_page = request_web_deletion(&app, &account.email).await;
    let unknown_page = request_web_deletion(&app, "unknown@staff.example").await;

    assert_eq!((known_page.status, unknown_page.status), (200, 200));
    assert_eq!(known_page.get_text(), unknown_page.get_text());
}

#[tokio::test]
async fn web_request_writes_as_many_rows_for_an_unknown_address_as_for_an_account() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    for email in [&account.email, "unknown@staff.example"] {
        request_web_deletion(&app, email).await.expect_status(200);
    }

    for table in ["auth.email_secrets", "apalis.jobs"] {
        assert_eq!(app.count_table_rows(table).await, 2, "{table}");
    }
}

#[tokio::test]
async fn web_request_sends_no_mail_to_an_unknown_address() {
    let app = TestApp::start().await;

    request_web_deletion(&app, "unknown@staff.example")
        .await
        .expect_status(200);

    assert!(app.take_mails().await.is_empty());
}

#[tokio::test]
async fn web_link_expires_when_the_account_changes_its_address() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let path = request_confirmation_path(&app, &account.email).await;
    account
        .post("/me/email", json!({ "email": "changed@staff.example" }))
        .await
        .expect_status(202);
    let code_mail = app.take_only_mail().await;

    account
        .post("/me/email/verify", json!({ "code": code_mail.get_code() }))
        .await
        .expect_status(204);

    app.build_anonymous_client()
        .post_empty(&path)
        .await
        .expect_status(410);
}

#[tokio::test]
async fn web_form_shows_a_malformed_address_as_text() {
    let app = TestApp::start().await;

    let response = request_web_deletion(&app, r#""><b>name"#).await;

    response.expect_status(422);
    assert!(
        response
            .get_text()
            .contains(r#"value="&#34;&#62;&#60;b&#62;name""#)
    );
}
