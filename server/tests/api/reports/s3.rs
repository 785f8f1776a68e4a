//! The S3 store, against a mock on loopback. Its settings come from the process's environment.

use std::time::Duration;

use serde_json::json;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use crate::support::{
    Client, ServerProcess, TestApp, TestResponse, build_s3_variables, get_file_path,
};

struct S3Fixture {
    app: TestApp,
    s3: MockServer,
    hr: Client,
    _server: ServerProcess,
}

impl S3Fixture {
    /// The mock answers the first upload with `first_response`, and accepts the later ones.
    async fn start(first_response: ResponseTemplate) -> Self {
        let app = TestApp::start_at_system_time().await;
        let s3 = MockServer::builder().start().await;
        Mock::given(method("PUT"))
            .respond_with(first_response)
            .up_to_n_times(1)
            .mount(&s3)
            .await;
        Mock::given(method("PUT"))
            .respond_with(build_success())
            .mount(&s3)
            .await;
        let server = app.start_process(&build_s3_variables(&s3.uri())).await;
        let hr = app
            .create_organization()
            .await
            .hr
            .with_base_url(&server.base_url);
        Self {
            app,
            s3,
            hr,
            _server: server,
        }
    }

    async fn create_report(&self) -> TestResponse {
        self.hr
            .post(
                "/reports",
                self.app.build_report_request("challenge", "csv"),
            )
            .await
    }

    async fn count_requests(&self) -> usize {
        self.s3.received_requests().await.unwrap().len()
    }
}

fn build_success() -> ResponseTemplate {
    ResponseTemplate::new(200)
        .insert_header("etag", "1")
        .insert_header("last-modified", "Wed, 10 Mar 2027 12:00:00 GMT")
}

#[tokio::test]
async fn an_upload_uses_the_configured_bucket_and_prefix() {
    let fixture = S3Fixture::start(build_success()).await;

    fixture.create_report().await.expect_status(201);

    let requests = fixture.s3.received_requests().await.unwrap();
    assert!(requests[0].url.path().starts_with("/bucket/prefix/"));
}

#[tokio::test]
async fn an_upload_that_fails_with_a_server_error_is_retried() {
    let fixture = S3Fixture::start(ResponseTemplate::new(503)).await;

    fixture.create_report().await.expect_status(201);

    assert_eq!(fixture.count_requests().await, 2);
}

#[tokio::test]
async fn an_upload_that_times_out_is_retried() {
    let fixture = S3Fixture::start(build_success().set_delay(Duration::from_mins(1))).await;

    fixture.create_report().await.expect_status(201);

    assert_eq!(fixture.count_requests().await, 2);
}

#[tokio::test]
async fn a_refused_upload_fails_and_lists_no_report() {
    let fixture = S3Fixture::start(ResponseTemplate::new(403)).await;

    fixture
        .create_report()
        .await
        .expect_problem(503, "unavailable");

    assert_eq!(fixture.hr.get_json("/reports").await["items"], json!([]));
}

#[tokio::test]
async fn a_download_that_fails_with_a_server_error_is_retried() {
    let fixture = S3Fixture::start(build_success()).await;
    let report = fixture.create_report().await.expect_status(201);
    let failure = ResponseTemplate::new(500);
    let success = build_success().set_body_string("Team,Steps");
    Mock::given(method("GET"))
        .respond_with(failure)
        .up_to_n_times(1)
        .mount(&fixture.s3)
        .await;
    Mock::given(method("GET"))
        .respond_with(success)
        .mount(&fixture.s3)
        .await;

    let response = fixture.hr.get(get_file_path(&report)).await;

    assert_eq!(response.get_text(), "Team,Steps");
}
