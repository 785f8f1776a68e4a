use reqwest::Method;
use serde_json::{Value, json};
use tallywell_server::{auth::Role, strava::RevocationGuard};
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::{ATHLETE_ID, StravaFixture, WEBHOOK_SECRET, build_run};
use crate::support::{TestResponse, wait_until};

/// Connects a member who has 5 km from Strava and 2 km entered by hand.
async fn start_with_entries() -> (StravaFixture, Uuid) {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture.connect_athlete().await;
    fixture.sync_activities(&[build_run(1, 5_000)]).await;
    fixture
        .app
        .log_entry(&fixture.member, challenge_id, 2)
        .await;
    (fixture, challenge_id)
}

async fn disconnect_strava(fixture: &StravaFixture, revoke_status: u16) -> TestResponse {
    fixture
        .mock_response("/oauth/revoke", ResponseTemplate::new(revoke_status))
        .await;
    fixture
        .member
        .post(
            "/strava/disconnect",
            json!({ "refreshToken": "strava-refresh-token" }),
        )
        .await
}

async fn send_event(
    fixture: &StravaFixture,
    secret: &str,
    object_type: &str,
    updates: Value,
) -> TestResponse {
    let event = json!({
        "object_type": object_type,
        "object_id": ATHLETE_ID,
        "aspect_type": "update",
        "updates": updates,
        "owner_id": ATHLETE_ID,
        "subscription_id": 1,
        "event_time": 1_804_680_000,
    });
    let response = fixture
        .app
        .build_anonymous_client()
        .post(&format!("/strava/webhook/{secret}"), event)
        .await;
    fixture.app.run_queued_jobs().await;
    response
}

#[tokio::test]
async fn disconnecting_revokes_the_grant() {
    let fixture = StravaFixture::start().await;

    disconnect_strava(&fixture, 200).await.expect_status(204);

    let request = fixture.get_last_request().await;
    assert_eq!(
        request.headers["authorization"],
        "Basic MTIzNDpjbGllbnQtc2VjcmV0"
    );
    assert_eq!(
        request.body,
        b"token=strava-refresh-token&token_type_hint=refresh_token"
    );
}

#[tokio::test]
async fn member_who_has_left_the_organization_can_revoke_the_grant() {
    let mut fixture = StravaFixture::start().await;
    fixture.member = fixture
        .app
        .create_member(fixture.member.team_id, Role::Employee)
        .await;
    fixture
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    disconnect_strava(&fixture, 200).await.expect_status(204);

    assert_eq!(fixture.get_last_request().await.url.path(), "/oauth/revoke");
}

#[tokio::test]
async fn disconnecting_erases_only_strava_entries() {
    let (fixture, challenge_id) = start_with_entries().await;

    disconnect_strava(&fixture, 200).await.expect_status(204);

    assert_eq!(fixture.get_total(challenge_id).await, 2.0);
    assert_eq!(fixture.get_status().await, "disconnected");
}

#[tokio::test]
async fn failed_revocation_changes_nothing() {
    let (fixture, challenge_id) = start_with_entries().await;

    disconnect_strava(&fixture, 503)
        .await
        .expect_problem(503, "stravaUnavailable");

    assert_eq!(fixture.get_total(challenge_id).await, 7.0);
    assert_eq!(fixture.get_status().await, "connected");
}

#[tokio::test]
async fn webhook_echoes_the_subscription_challenge() {
    let fixture = StravaFixture::start().await;
    let path = format!(
        "/strava/webhook/{WEBHOOK_SECRET}?hub.mode=subscribe&hub.verify_token={WEBHOOK_SECRET}&hub.challenge=15f7d1"
    );

    let confirmation = fixture
        .app
        .build_anonymous_client()
        .get(&path)
        .await
        .expect_status(200);

    assert_eq!(confirmation, json!({ "hub.challenge": "15f7d1" }));
}

#[tokio::test]
async fn deauthorization_erases_strava_entries_and_sets_the_connection_to_error() {
    let (fixture, challenge_id) = start_with_entries().await;

    send_event(
        &fixture,
        WEBHOOK_SECRET,
        "athlete",
        json!({ "authorized": "false" }),
    )
    .await
    .expect_status(200);

    assert_eq!(fixture.get_total(challenge_id).await, 2.0);
    assert_eq!(fixture.get_status().await, "error");
}

#[tokio::test]
async fn activity_event_is_acknowledged_and_ignored() {
    let (fixture, challenge_id) = start_with_entries().await;

    send_event(
        &fixture,
        WEBHOOK_SECRET,
        "activity",
        json!({ "title": "Renamed" }),
    )
    .await
    .expect_status(200);

    assert_eq!(fixture.get_total(challenge_id).await, 7.0);
}

#[tokio::test]
async fn event_without_the_secret_is_refused() {
    let (fixture, challenge_id) = start_with_entries().await;

    send_event(
        &fixture,
        "another-secret",
        "athlete",
        json!({ "authorized": "false" }),
    )
    .await
    .expect_status(404);

    assert_eq!(fixture.get_total(challenge_id).await, 7.0);
}

#[tokio::test]
async fn listing_fetched_before_a_deauthorization_cannot_be_stored_after_it() {
    let (fixture, _) = start_with_entries().await;
    let guard = RevocationGuard::start(&fixture.app.state, fixture.member.id)
        .await
        .unwrap();

    send_event(
        &fixture,
        WEBHOOK_SECRET,
        "athlete",
        json!({ "authorized": "false" }),
    )
    .await
    .expect_status(200);

    let mut connection = fixture.app.pool.acquire().await.unwrap();
    let error = guard.ensure_not_revoked(&mut connection).await.unwrap_err();
    assert_eq!(error.get_status_and_code().1, "stravaRefreshTokenRefused");
}

#[tokio::test]
async fn deleting_the_account_revokes_the_grant() {
    let fixture = StravaFixture::start().await;
    let member = fixture
        .app
        .create_member(fixture.member.team_id, Role::Employee)
        .await;
    fixture
        .mock_response("/oauth/revoke", ResponseTemplate::new(200))
        .await;
    let request = member
        .build_request(Method::DELETE, "/me")
        .json(&json!({ "stravaRefreshToken": "last-token" }));

    TestResponse::receive(request).await.expect_status(204);

    wait_until("Strava receives a request", async || {
        !fixture.strava.received_requests().await.unwrap().is_empty()
    })
    .await;
    assert!(
        fixture
            .get_last_request()
            .await
            .body
            .starts_with(b"token=last-token&")
    );
}
