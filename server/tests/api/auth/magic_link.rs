use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{
    EMAIL, build_client, build_wrong_code, request_sign_in_mail, sign_in_by_email, verify_code,
};
use crate::support::{CapturedMail, TestApp, TestResponse};

async fn verify_link(app: &TestApp, mail: &CapturedMail) -> TestResponse {
    let token = mail.get_link_path().strip_prefix("/sign-in/").unwrap();
    app.build_anonymous_client()
        .post("/auth/magic/verify", json!({ "token": token }))
        .await
}

async fn submit_wrong_codes(app: &TestApp, mail: &CapturedMail, failure_count: usize) {
    for _ in 0..failure_count {
        verify_code(app, EMAIL, build_wrong_code(mail))
            .await
            .expect_problem(401, "invalidSecret");
    }
}

#[tokio::test]
async fn verifying_an_unknown_address_creates_an_account_without_a_password() {
    let app = TestApp::start().await;

    let tokens = sign_in_by_email(&app, EMAIL).await;

    assert_eq!(tokens["hasPassword"], false);
    let me = build_client(&app, &tokens)
        .get("/me")
        .await
        .expect_status(200);
    assert_eq!(me["email"], EMAIL);
}

#[tokio::test]
async fn address_is_trimmed_and_case_insensitive() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let tokens = sign_in_by_email(&app, &format!(" {} ", account.email.to_uppercase())).await;

    let me = build_client(&app, &tokens)
        .get("/me")
        .await
        .expect_status(200);
    assert_eq!(me["accountId"], json!(account.id));
}

#[tokio::test]
async fn malformed_address_is_refused_and_gets_no_mail() {
    let app = TestApp::start().await;

    for email in [
        "",
        "member",
        "member@localhost",
        "a b@staff.example",
        "a@staff.example\r\nBcc: b@staff.example",
    ] {
        app.build_anonymous_client()
            .post("/auth/magic", json!({ "email": email }))
            .await
            .expect_field_error("email");
    }

    assert!(app.take_mails().await.is_empty());
}

#[tokio::test]
async fn html_part_holds_the_same_link_and_code_as_the_text() {
    let app = TestApp::start().await;

    let mail = request_sign_in_mail(&app, EMAIL).await;

    assert!(mail.html.contains(mail.get_link_path()));
    assert!(mail.html.contains(mail.get_code()));
}

#[tokio::test]
async fn opening_the_link_consumes_nothing() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    for method in [Method::HEAD, Method::GET] {
        TestResponse::receive(
            app.build_anonymous_client()
                .build_request(method, mail.get_link_path()),
        )
        .await
        .expect_status(200);
    }

    verify_link(&app, &mail).await.expect_status(200);
}

#[tokio::test]
async fn link_page_has_a_button_that_opens_the_app() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    let page = app
        .build_anonymous_client()
        .get(mail.get_link_path())
        .await
        .get_text();

    assert!(page.contains(&format!(
        r#"href="tallywell:/{}">Open the app"#,
        mail.get_link_path()
    )));
}

#[tokio::test]
async fn using_the_code_also_consumes_the_link() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    verify_code(&app, EMAIL, mail.get_code())
        .await
        .expect_status(200);

    verify_link(&app, &mail)
        .await
        .expect_problem(401, "invalidSecret");
}

#[tokio::test]
async fn concurrent_uses_of_a_link_start_one_session() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    let responses = join_all((0..5).map(|_| verify_link(&app, &mail))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn link_and_code_expire_after_ten_minutes() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    app.clock.advance(TimeDelta::minutes(10));

    verify_link(&app, &mail)
        .await
        .expect_problem(401, "invalidSecret");
    verify_code(&app, EMAIL, mail.get_code())
        .await
        .expect_problem(401, "invalidSecret");
}

#[tokio::test]
async fn earlier_code_works_after_a_resend() {
    let app = TestApp::start().await;
    let first_mail = request_sign_in_mail(&app, EMAIL).await;
    request_sign_in_mail(&app, EMAIL).await;

    verify_code(&app, EMAIL, first_mail.get_code())
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_does_not_work_for_another_address() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    verify_code(&app, "other@staff.example", mail.get_code())
        .await
        .expect_problem(401, "invalidSecret");
}

#[tokio::test]
async fn five_failures_disable_the_code_but_not_the_link() {
    let app = TestApp::start().await;
    let mail = request_sign_in_mail(&app, EMAIL).await;

    submit_wrong_codes(&app, &mail, 5).await;

    verify_code(&app, EMAIL, mail.get_code())
        .await
        .expect_problem(401, "invalidSecret");
    verify_link(&app, &mail).await.expect_status(200);
}

#[tokio::test]
async fn fifteen_failures_in_a_day_disable_new_codes_but_not_links() {
    let app = TestApp::start().await;
    submit_wrong_codes(&app, &request_sign_in_mail(&app, EMAIL).await, 15).await;

    let mail = request_sign_in_mail(&app, EMAIL).await;

    verify_code(&app, EMAIL, mail.get_code())
        .await
        .expect_problem(429, "rateLimited");
    verify_link(&app, &mail).await.expect_status(200);
}

#[tokio::test]
async fn sixth_mail_to_an_address_is_refused_until_the_next_window() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        request_sign_in_mail(&app, EMAIL).await;
    }
    app.clock.advance(TimeDelta::minutes(4));

    let response = app
        .build_anonymous_client()
        .post("/auth/magic", json!({ "email": EMAIL }))
        .await;

    response.expect_problem(429, "rateLimited");
    assert_eq!(response.headers["retry-after"], "360");
    app.clock.advance(TimeDelta::minutes(6));
    request_sign_in_mail(&app, EMAIL).await;
}

#[tokio::test]
async fn five_hundred_colleagues_can_sign_up_from_one_ip_address() {
    let app = TestApp::start().await;

    for index in 0..500 {
        let body = json!({ "email": format!("colleague{index}@staff.example") });
        app.build_anonymous_client()
            .post("/auth/magic", body)
            .await
            .expect_status(202);
    }
}
