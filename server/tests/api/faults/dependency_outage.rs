use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use super::{Proxy, ProxyMode, request_sign_in_mail, start_smtp_proxy, wait_for_mails};
use crate::support::{TestApp, build_s3_variables};

#[tokio::test]
async fn mail_is_retried_until_the_smtp_server_recovers() {
    let app = TestApp::start_at_system_time().await;
    let (smtp_proxy, smtp_url) = start_smtp_proxy(&app, ProxyMode::Close).await;
    let server = app.start_process(&[("SMTP_URL", &smtp_url)]).await;
    request_sign_in_mail(&server.build_anonymous_client(), "member@staff.example").await;
    server.wait_for_log("job failed").await;

    smtp_proxy.set_mode(ProxyMode::Forward);

    assert_eq!(wait_for_mails(&app, 1).await[0].to, "member@staff.example");
}

#[tokio::test]
async fn routes_answer_while_the_smtp_server_is_stalled() {
    const MAIL_COUNT: usize = 12;
    let app = TestApp::start_at_system_time().await;
    let member = app.create_organization().await.hr;
    let (smtp_proxy, smtp_url) = start_smtp_proxy(&app, ProxyMode::Stall).await;
    let server = app.start_process(&[("SMTP_URL", &smtp_url)]).await;
    for index in 0..MAIL_COUNT {
        request_sign_in_mail(
            &server.build_anonymous_client(),
            &format!("member{index}@staff.example"),
        )
        .await;
    }
    smtp_proxy.wait_for_connection().await;

    member
        .with_base_url(&server.base_url)
        .get("/home")
        .await
        .expect_status(200);

    smtp_proxy.set_mode(ProxyMode::Forward);
    assert_eq!(wait_for_mails(&app, MAIL_COUNT).await.len(), MAIL_COUNT);
}

#[tokio::test]
async fn routes_answer_while_the_s3_store_is_stalled() {
    let app = TestApp::start_at_system_time().await;
    let s3 = MockServer::builder().start().await;
    Mock::given(method("PUT"))
        .respond_with(ResponseTemplate::new(200).insert_header("etag", "1"))
        .mount(&s3)
        .await;
    let s3_proxy = Proxy::start(s3.address().to_string(), ProxyMode::Stall).await;
    let endpoint = format!("http://{}", s3_proxy.address);
    let mut variables = build_s3_variables(&endpoint);
    variables.push(("DATABASE_POOL_SIZE", "2"));
    let server = app.start_process(&variables).await;
    let hr = app
        .create_organization()
        .await
        .hr
        .with_base_url(&server.base_url);

    let other_request = async {
        s3_proxy.wait_for_connection().await;
        hr.get("/home").await.expect_status(200);
        s3_proxy.set_mode(ProxyMode::Forward);
    };
    let (report_response, ()) = tokio::join!(
        hr.post("/reports", app.build_report_request("challenge", "csv")),
        other_request
    );

    report_response.expect_status(201);
}
