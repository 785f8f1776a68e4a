use crate::support::TestApp;

#[tokio::test]
async fn health_succeeds_while_the_database_answers() {
    let app = TestApp::start().await;

    let health = app
        .build_anonymous_client()
        .get("/health")
        .await
        .expect_status(200);

    assert_eq!(health["version"], env!("CARGO_PKG_VERSION"));
}
