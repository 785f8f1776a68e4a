use serde_json::{Value, json};

use crate::support::{Client, TestApp};

async fn sync_health_store(member: &Client) {
    member
        .post("/sync", json!({ "source": "healthStore", "items": [] }))
        .await
        .expect_status(200);
}

async fn set_health_store_status(member: &Client, status: &str) -> Value {
    let response = member
        .put("/connections/healthStore", json!({ "status": status }))
        .await;
    response.expect_status(200)["healthStore"].take()
}

#[tokio::test]
async fn sync_connects_only_its_provider_and_records_the_time() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;

    sync_health_store(&member).await;

    let connections = member.get_json("/connections").await;
    assert_eq!(
        connections["healthStore"],
        json!({ "status": "connected", "lastSyncAt": app.now() })
    );
    assert_eq!(
        connections["strava"],
        json!({ "status": "disconnected", "lastSyncAt": null })
    );
}

#[tokio::test]
async fn denied_permission_keeps_the_last_sync() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    sync_health_store(&member).await;

    let connection = set_health_store_status(&member, "denied").await;

    assert_eq!(
        connection,
        json!({ "status": "denied", "lastSyncAt": app.now() })
    );
}

#[tokio::test]
async fn disconnecting_clears_the_last_sync() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    sync_health_store(&member).await;

    let connection = set_health_store_status(&member, "disconnected").await;

    assert_eq!(
        connection,
        json!({ "status": "disconnected", "lastSyncAt": null })
    );
}
