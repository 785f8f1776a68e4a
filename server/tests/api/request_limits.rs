use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

async fn post_raw_body(body: impl Into<reqwest::Body>, content_type: &str) -> TestResponse {
    let app = TestApp::start().await;
    let request = app
        .build_anonymous_client()
        .build_request(Method::POST, "/auth/magic");
    TestResponse::receive(request.header("content-type", content_type).body(body)).await
}

async fn get_health_as_app(app: &TestApp, app_version: &str) -> TestResponse {
    let request = app
        .build_anonymous_client()
        .build_request(Method::GET, "/health");
    TestResponse::receive(request.header("app-version", app_version)).await
}

#[tokio::test]
async fn unknown_path_is_a_problem_document() {
    let app = TestApp::start().await;

    let response = app.build_anonymous_client().get("/unknown").await;

    response.expect_problem(404, "notFound");
    assert_eq!(response.headers["content-type"], "application/problem+json");
}

#[tokio::test]
async fn error_response_has_a_request_id() {
    let app = TestApp::start().await;

    let response = app.build_anonymous_client().get("/unknown").await;

    assert!(response.headers.contains_key("x-request-id"));
}

#[tokio::test]
async fn unsupported_method_is_a_problem_document() {
    let app = TestApp::start().await;

    app.build_anonymous_client()
        .delete("/health")
        .await
        .expect_problem(405, "methodNotAllowed");
}

#[tokio::test]
async fn malformed_json_is_refused() {
    post_raw_body("{", "application/json")
        .await
        .expect_problem(400, "malformedBody");
}

#[tokio::test]
async fn other_content_type_is_refused() {
    post_raw_body("{}", "text/plain")
        .await
        .expect_problem(415, "unsupportedMediaType");
}

#[tokio::test]
async fn body_over_one_mebibyte_is_refused() {
    post_raw_body(" ".repeat(1024 * 1024 + 1), "application/json")
        .await
        .expect_problem(413, "bodyTooLarge");
}

#[tokio::test]
async fn deep_nesting_is_refused_even_in_an_unknown_field() {
    let nested = "[".repeat(10_000) + &"]".repeat(10_000);
    let body = format!(r#"{{"email": "member@staff.example", "unknown": {nested}}}"#);

    post_raw_body(body, "application/json")
        .await
        .expect_problem(400, "malformedBody");
}

#[tokio::test]
async fn missing_field_is_reported_under_its_name() {
    let message = post_raw_body("{}", "application/json")
        .await
        .expect_field_error("email");

    assert_eq!(message, "This field is required.");
}

#[tokio::test]
async fn nul_character_is_refused_wherever_it_appears() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let challenge = app.build_challenge(json!({ "questions": [{ "text": "a\0b" }] }));

    hr.post("/challenges", challenge)
        .await
        .expect_field_error("questions.0.text");
    hr.get("/members?search=a%00b")
        .await
        .expect_field_error("search");
    hr.get("/invite/a%00b").await.expect_status(404);
}

#[tokio::test]
async fn huge_number_is_refused_under_its_field() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    for goal in [1e20, 1e300] {
        hr.post("/challenges", app.build_challenge(json!({ "goal": goal })))
            .await
            .expect_field_error("goal");
    }
}

#[tokio::test]
async fn malformed_id_is_not_found() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    hr.get("/challenges/not-a-uuid")
        .await
        .expect_problem(404, "notFound");
}

#[tokio::test]
async fn malformed_paging_parameter_is_refused() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    hr.get("/members?cursor=garbled")
        .await
        .expect_field_error("cursor");
    hr.get("/members?limit=201")
        .await
        .expect_field_error("limit");
}

#[tokio::test]
async fn app_below_the_minimum_version_is_told_to_update() {
    let app = TestApp::start_with(&[("MIN_APP_VERSION", "1.10.0")]).await;

    get_health_as_app(&app, "1.9.0")
        .await
        .expect_problem(426, "updateRequired");
    get_health_as_app(&app, "1.10.0").await.expect_status(200);
}

#[tokio::test]
async fn client_limit_follows_the_address_that_the_trusted_proxy_reports() {
    let app = TestApp::start_with(&[("TRUSTED_PROXY_COUNT", "1")]).await;
    let request_mail = async |forwarded_for: &str| {
        let request = app
            .build_anonymous_client()
            .build_request(Method::POST, "/auth/magic");
        let body = json!({ "email": "member@staff.example" });
        TestResponse::receive(request.header("x-forwarded-for", forwarded_for).json(&body)).await
    };
    request_mail("192.0.2.1").await.expect_status(202);
    sqlx::query(
        "UPDATE rate_limit_windows SET used_count = 2000 WHERE limit_name = 'secretMailsPerClient'",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    request_mail("192.0.2.2, 192.0.2.1")
        .await
        .expect_status(429);
    request_mail("192.0.2.2").await.expect_status(202);
}
