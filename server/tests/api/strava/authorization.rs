use std::collections::HashMap;

use serde_json::json;
use tallywell_server::auth::Role;
use wiremock::ResponseTemplate;

use super::{ACCESS_TOKEN, StravaFixture, build_fault, build_token_response};
use crate::support::{TestApp, TestResponse};

async fn refresh_tokens(fixture: &StravaFixture, response: ResponseTemplate) -> TestResponse {
    fixture.mock_response("/oauth/token", response).await;
    fixture
        .member
        .post(
            "/strava/refresh",
            json!({ "refreshToken": "previous-token" }),
        )
        .await
}

#[tokio::test]
async fn strava_is_not_offered_unless_it_is_configured() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;

    assert_eq!(
        member.get_json("/connections").await["isStravaAvailable"],
        false
    );
    member
        .post_empty("/strava/authorize")
        .await
        .expect_problem(409, "stravaNotConfigured");
}

#[tokio::test]
async fn authorization_url_requests_activities_and_returns_to_the_app() {
    let fixture = StravaFixture::start().await;

    let url = fixture.start_authorization().await;

    let query: HashMap<_, _> = url.query_pairs().collect();
    assert_eq!(url.path(), "/oauth/mobile/authorize");
    assert_eq!(query["client_id"], "1234");
    assert_eq!(query["response_type"], "code");
    assert_eq!(query["scope"], "activity:read_all");
    assert_eq!(query["redirect_uri"], "tallywell://tallywell.test/strava");
}

#[tokio::test]
async fn code_is_exchanged_for_tokens() {
    let fixture = StravaFixture::start().await;

    let tokens = fixture.connect_athlete().await;

    assert_eq!(
        fixture.get_last_request().await.body,
        b"client_id=1234&client_secret=client-secret&grant_type=authorization_code&code=authorization-code",
    );
    assert_eq!(
        tokens,
        json!({ "accessToken": ACCESS_TOKEN, "refreshToken": "strava-refresh-token", "expiresAt": "2027-03-10T18:00:00Z" }),
    );
    assert_eq!(fixture.get_status().await, "connected");
}

#[tokio::test]
async fn server_stores_no_token_or_profile_field() {
    let fixture = StravaFixture::start().await;

    fixture.connect_athlete().await;

    for text in [ACCESS_TOKEN, "strava-refresh-token", "Athlete-Surname"] {
        assert_eq!(
            fixture.app.find_tables_containing(text).await,
            [] as [&str; 0]
        );
    }
}

#[tokio::test]
async fn state_of_another_member_is_refused() {
    let fixture = StravaFixture::start().await;
    let other_member = fixture
        .app
        .create_member(fixture.member.team_id, Role::Employee)
        .await;
    let redirect = fixture.grant_scope("activity:read").await;

    other_member
        .post("/strava/token", redirect)
        .await
        .expect_problem(409, "stravaAuthorizationExpired");
}

#[tokio::test]
async fn state_works_once() {
    let fixture = StravaFixture::start().await;
    let redirect = fixture.grant_scope("activity:read").await;
    fixture
        .member
        .post("/strava/token", redirect.clone())
        .await
        .expect_status(200);

    fixture
        .member
        .post("/strava/token", redirect)
        .await
        .expect_problem(409, "stravaAuthorizationExpired");
}

#[tokio::test]
async fn missing_scope_sets_the_connection_to_error() {
    let fixture = StravaFixture::start().await;
    let redirect = fixture.grant_scope("read").await;

    fixture
        .member
        .post("/strava/token", redirect)
        .await
        .expect_problem(409, "stravaScopeMissing");

    assert_eq!(fixture.get_status().await, "error");
}

#[tokio::test]
async fn refresh_returns_the_new_tokens() {
    let fixture = StravaFixture::start().await;

    let tokens = refresh_tokens(&fixture, build_token_response())
        .await
        .expect_status(200);

    assert!(
        fixture
            .get_last_request()
            .await
            .body
            .ends_with(b"grant_type=refresh_token&refresh_token=previous-token")
    );
    assert_eq!(tokens["refreshToken"], "strava-refresh-token");
}

#[tokio::test]
async fn refused_refresh_token_sets_the_connection_to_error() {
    let fixture = StravaFixture::start().await;
    fixture.connect_athlete().await;

    let response = refresh_tokens(
        &fixture,
        build_fault(400, "RefreshToken", "refresh_token", "invalid"),
    )
    .await;

    response.expect_problem(409, "stravaRefreshTokenRefused");
    assert_eq!(fixture.get_status().await, "error");
}

#[tokio::test]
async fn outage_rate_limit_and_misconfiguration_leave_the_connection_as_it_is() {
    let fixture = StravaFixture::start().await;
    fixture.connect_athlete().await;
    let cases = [
        (ResponseTemplate::new(502), 503, "stravaUnavailable"),
        (
            build_fault(400, "Application", "client_id", "invalid"),
            503,
            "stravaUnavailable",
        ),
        (
            build_fault(401, "Application", "", "invalid"),
            503,
            "stravaUnavailable",
        ),
        (
            build_fault(403, "Application", "Status", "Inactive"),
            503,
            "stravaUnavailable",
        ),
        (ResponseTemplate::new(429), 429, "stravaRateLimited"),
    ];

    for (response, expected_status, expected_code) in cases {
        refresh_tokens(&fixture, response)
            .await
            .expect_problem(expected_status, expected_code);
        assert_eq!(fixture.get_status().await, "connected");
    }
}
