use serde_json::json;
use wiremock::ResponseTemplate;

use super::{ACCESS_TOKEN, StravaFixture};

/// Strava refuses a sync at 12:05 with the read `usage` of 100 and 1,000 allowed, then recovers.
async fn start_after_refusal(usage: &str) -> StravaFixture {
    let fixture = StravaFixture::start().await;
    fixture.app.clock.set("2027-03-10T12:05:00Z");
    let refusal = ResponseTemplate::new(429)
        .insert_header("X-ReadRateLimit-Limit", "100,1000")
        .insert_header("X-ReadRateLimit-Usage", usage);
    fixture.mock_pages([refusal]).await;
    fixture
        .request_sync()
        .await
        .expect_problem(429, "stravaRateLimited");
    fixture.mock_pages([]).await;
    fixture
}

async fn get_sync_status_at(fixture: &StravaFixture, instant: &str) -> u16 {
    fixture.app.clock.set(instant);
    fixture.request_sync().await.status
}

#[tokio::test]
async fn another_members_sync_does_not_call_strava_after_a_refusal() {
    let fixture = start_after_refusal("101,500").await;
    let other_member = fixture.app.create_organization().await.hr;

    for (path, body) in [
        (
            "/sync",
            json!({ "source": "strava", "accessToken": ACCESS_TOKEN }),
        ),
        (
            "/strava/refresh",
            json!({ "refreshToken": "strava-refresh-token" }),
        ),
    ] {
        other_member
            .post(path, body)
            .await
            .expect_problem(429, "stravaRateLimited");
    }

    assert!(fixture.strava.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn syncs_resume_on_the_next_quarter_of_an_hour() {
    let fixture = start_after_refusal("101,500").await;

    assert_eq!(
        get_sync_status_at(&fixture, "2027-03-10T12:14:59Z").await,
        429
    );
    assert_eq!(
        get_sync_status_at(&fixture, "2027-03-10T12:15:00Z").await,
        200
    );
}

#[tokio::test]
async fn syncs_resume_at_midnight_utc_when_the_daily_quota_is_exhausted() {
    let fixture = start_after_refusal("20,1001").await;

    assert_eq!(
        get_sync_status_at(&fixture, "2027-03-10T23:59:59Z").await,
        429
    );
    assert_eq!(
        get_sync_status_at(&fixture, "2027-03-11T00:00:00Z").await,
        200
    );
}
