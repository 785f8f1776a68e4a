use serde_json::json;

use crate::support::TestApp;

const APPLE_PATH: &str = "/.well-known/apple-app-site-association";
const ANDROID_PATH: &str = "/.well-known/assetlinks.json";

#[tokio::test]
async fn apple_association_names_the_app_and_its_link_paths() {
    let app = TestApp::start_with(&[("APPLE_TEAM_ID", "ABCDE12345")]).await;

    let association = app
        .build_anonymous_client()
        .get(APPLE_PATH)
        .await
        .expect_status(200);

    assert_eq!(
        association["applinks"]["details"],
        json!([{
            "appIDs": ["ABCDE12345.app.tallywell"],
            "components": [{ "/": "/sign-in/*" }, { "/": "/invite/*" }, { "/": "/challenge/*" }],
        }]),
    );
}

#[tokio::test]
async fn android_asset_links_list_every_fingerprint() {
    let app = TestApp::start_with(&[("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:01, BB:02")]).await;

    let statements = app
        .build_anonymous_client()
        .get(ANDROID_PATH)
        .await
        .expect_status(200);

    assert_eq!(
        statements[0]["target"]["sha256_cert_fingerprints"],
        json!(["AA:01", "BB:02"])
    );
}

#[tokio::test]
async fn app_link_files_are_absent_until_configured() {
    let app = TestApp::start().await;

    for path in [APPLE_PATH, ANDROID_PATH] {
        app.build_anonymous_client()
            .get(path)
            .await
            .expect_status(404);
    }
}

#[tokio::test]
async fn privacy_notice_names_the_operator() {
    let app = TestApp::start().await;

    let page = app
        .build_anonymous_client()
        .get("/privacy")
        .await
        .get_text();

    assert!(page.contains("mailto:operator@tallywell.test"));
}

#[tokio::test]
async fn home_page_links_to_the_configured_stores() {
    let app = TestApp::start_with(&[("APP_STORE_URL", "https://store.example/tallywell")]).await;

    let page = app.build_anonymous_client().get("/").await.get_text();

    assert!(page.contains(r#"href="https://store.example/tallywell">Download on the App Store"#));
    assert!(!page.contains("Google Play"));
}
