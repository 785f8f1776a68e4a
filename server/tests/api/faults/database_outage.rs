use uuid::Uuid;

use super::{Proxy, ProxyMode, request_sign_in_mail, start_challenge, wait_for_mails};
use crate::support::{Client, EventStream, ServerProcess, TestApp, wait_until};

/// A server process that reaches the database through a proxy, and a participant who calls it.
struct OutageFixture {
    app: TestApp,
    proxy: Proxy,
    server: ServerProcess,
    member: Client,
    challenge_id: Uuid,
}

impl OutageFixture {
    async fn start() -> Self {
        let app = TestApp::start_at_system_time().await;
        let member = app.create_organization().await.hr;
        let challenge_id = start_challenge(&app, &member, std::slice::from_ref(&member)).await;

        let mut database_url = app.database.get_url();
        let upstream = format!(
            "{}:{}",
            database_url.host_str().unwrap(),
            database_url.port().unwrap_or(5432)
        );
        let proxy = Proxy::start(upstream, ProxyMode::Forward).await;
        database_url.set_host(Some("127.0.0.1")).unwrap();
        database_url.set_port(Some(proxy.address.port())).unwrap();
        let server = app
            .start_process(&[("DATABASE_URL", database_url.as_str())])
            .await;
        let member = member.with_base_url(&server.base_url);
        Self {
            app,
            proxy,
            server,
            member,
            challenge_id,
        }
    }

    /// Cuts the connection until the server logs `message`, then waits for its recovery.
    async fn cut_until_logged(&self, message: &str) {
        self.proxy.set_mode(ProxyMode::Close);
        self.server.wait_for_log(message).await;
        self.proxy.set_mode(ProxyMode::Forward);
        wait_until("the server recovers", async || {
            self.member.get("/health").await.status == 200
        })
        .await;
    }
}

#[tokio::test]
async fn requests_get_503_with_retry_after_during_an_outage() {
    let fixture = OutageFixture::start().await;

    fixture.proxy.set_mode(ProxyMode::Close);

    for path in ["/health", "/me", "/home"] {
        let response = fixture.member.get(path).await;
        response.expect_problem(503, "unavailable");
        assert_eq!(response.headers["retry-after"], "5");
    }
}

#[tokio::test]
async fn writes_and_open_streams_work_again_after_an_outage() {
    let fixture = OutageFixture::start().await;
    let mut stream = EventStream::open(&fixture.member).await;

    fixture
        .cut_until_logged("event listener disconnected")
        .await;

    stream.wait_for_event("resync").await;
    fixture
        .app
        .log_entry(&fixture.member, fixture.challenge_id, 10)
        .await;
    stream.wait_for_event("standings").await;
}

#[tokio::test]
async fn jobs_run_again_after_an_outage() {
    let fixture = OutageFixture::start().await;

    fixture.cut_until_logged("job worker exited").await;

    request_sign_in_mail(&fixture.member, "member@staff.example").await;
    assert_eq!(
        wait_for_mails(&fixture.app, 1).await[0].to,
        "member@staff.example"
    );
}
