use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::{StravaFixture, build_activity, build_fault, build_json_response, build_run};
use crate::support::{WAIT_TIMEOUT, wait_until};

#[tokio::test]
async fn activity_with_only_type_distance_and_start_date_counts_once() {
    let fixture = StravaFixture::start().await;
    fixture.app.clock.set("2024-05-06T12:00:00Z");
    let challenge_id = fixture.join_challenge("running").await;
    let activities =
        [json!({ "type": "Run", "distance": 5200, "start_date": "2024-05-06T07:00:00Z", "id": 1 })];

    fixture.sync_activities(&activities).await;
    fixture.sync_activities(&activities).await;

    assert_eq!(fixture.get_total(challenge_id).await, 5.2);
    assert_eq!(fixture.app.count_table_rows("activity_entries").await, 1);
}

#[tokio::test]
async fn sport_type_decides_the_kind() {
    let fixture = StravaFixture::start().await;
    let running_id = fixture.join_challenge("running").await;
    let cycling_id = fixture.join_challenge("cycling").await;

    fixture
        .sync_activities(&[
            build_activity(1, "TrailRun", 1_000, "2027-03-09T01:00:00Z"),
            build_activity(2, "Wheelchair", 2_000, "2027-03-09T03:00:00Z"),
            build_activity(3, "GravelRide", 4_000, "2027-03-09T05:00:00Z"),
            build_activity(4, "Handcycle", 8_000, "2027-03-09T07:00:00Z"),
            build_activity(5, "EBikeRide", 16_000, "2027-03-09T09:00:00Z"),
            build_activity(6, "FutureSport", 32_000, "2027-03-09T11:00:00Z"),
        ])
        .await;

    assert_eq!(fixture.get_total(running_id).await, 3.0);
    assert_eq!(fixture.get_total(cycling_id).await, 12.0);
}

#[tokio::test]
async fn evening_run_in_denver_counts_on_its_local_date() {
    let fixture = StravaFixture::start().await;
    fixture.join_challenge("running").await;
    let mut run = build_activity(1, "Run", 5_000, "2027-03-10T02:30:00Z");
    run["start_date_local"] = json!("2027-03-09T19:30:00Z");

    fixture.sync_activities(&[run]).await;

    let export = fixture.member.get_json("/me/export").await;
    assert_eq!(
        export["memberships"][0]["participations"][0]["entries"][0]["date"],
        "2027-03-09"
    );
}

#[tokio::test]
async fn listing_continues_past_a_short_page() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture
        .mock_pages([1, 2, 3].map(|id| build_json_response(&json!([build_run(id, 1_000)]))))
        .await;

    fixture.request_sync().await.expect_status(200);

    assert_eq!(fixture.get_total(challenge_id).await, 3.0);
}

#[tokio::test]
async fn each_sync_lists_the_whole_challenge_to_catch_late_uploads() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture.sync_activities(&[]).await;

    fixture
        .sync_activities(&[build_activity(1, "Run", 5_000, "2027-03-07T07:00:00Z")])
        .await;

    // 2027-03-06 and 2027-03-12 at midnight: the dates so far, and a day on each side.
    let request = fixture.get_last_request().await;
    assert!(
        request
            .url
            .query()
            .unwrap()
            .starts_with("after=1804291200&before=1804809600")
    );
    assert_eq!(fixture.get_total(challenge_id).await, 5.0);
}

#[tokio::test]
async fn total_follows_an_edited_run() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture.sync_activities(&[build_run(1, 5_000)]).await;

    fixture.sync_activities(&[build_run(1, 4_250)]).await;

    assert_eq!(fixture.get_total(challenge_id).await, 4.25);
}

#[tokio::test]
async fn run_changed_to_a_hike_stops_counting() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture.sync_activities(&[build_run(1, 5_000)]).await;
    let mut hike = build_run(1, 5_000);
    hike["sport_type"] = json!("Hike");

    fixture.sync_activities(&[hike]).await;

    assert_eq!(fixture.get_total(challenge_id).await, 0.0);
}

#[tokio::test]
async fn deleted_run_stops_counting() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture.sync_activities(&[build_run(1, 5_000)]).await;

    fixture.sync_activities(&[]).await;

    assert_eq!(fixture.get_total(challenge_id).await, 0.0);
}

#[tokio::test]
async fn listing_that_fails_midway_removes_nothing() {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("running").await;
    fixture
        .sync_activities(&[build_run(1, 5_000), build_run(2, 5_000)])
        .await;
    let failures = [
        ResponseTemplate::new(500),
        ResponseTemplate::new(200).set_body_string("<html>"),
    ];

    for failure in failures {
        fixture
            .mock_pages([build_json_response(&json!([build_run(1, 5_000)])), failure])
            .await;
        fixture
            .request_sync()
            .await
            .expect_problem(503, "stravaUnavailable");
    }

    assert_eq!(fixture.get_total(challenge_id).await, 10.0);
}

/// Syncs one ride of 20 km from both sources, and returns the total. Strava dates it 9 March.
async fn sync_ride_from_both_sources(health_store_date: &str) -> Value {
    let fixture = StravaFixture::start().await;
    let challenge_id = fixture.join_challenge("cycling").await;
    let workout = json!({
        "externalId": "workout-1",
        "kind": "cycling",
        "date": health_store_date,
        "value": 20,
        "startedAt": "2027-03-09T07:01:00Z",
        "endedAt": "2027-03-09T08:01:00Z",
    });
    let request = json!({ "source": "healthStore", "items": [workout] });
    fixture
        .member
        .post("/sync", request)
        .await
        .expect_status(200);
    fixture
        .sync_activities(&[build_activity(1, "Ride", 20_000, "2027-03-09T07:00:00Z")])
        .await;
    fixture.get_total(challenge_id).await
}

#[tokio::test]
async fn ride_from_strava_and_the_health_store_counts_once() {
    assert_eq!(sync_ride_from_both_sources("2027-03-09").await, 20.0);
}

#[tokio::test]
async fn ride_that_the_sources_put_on_different_dates_counts_once() {
    assert_eq!(sync_ride_from_both_sources("2027-03-08").await, 20.0);
}

#[tokio::test]
async fn expired_access_token_is_not_reported_as_401_and_keeps_the_connection() {
    let fixture = StravaFixture::start().await;
    fixture.connect_athlete().await;
    fixture
        .mock_pages([build_fault(401, "Athlete", "access_token", "invalid")])
        .await;

    fixture
        .request_sync()
        .await
        .expect_problem(409, "stravaAccessTokenRefused");

    assert_eq!(fixture.get_status().await, "connected");
}

#[tokio::test]
async fn withdrawn_scope_sets_the_connection_to_error() {
    let fixture = StravaFixture::start().await;
    fixture
        .mock_pages([build_fault(
            401,
            "AccessToken",
            "activity:read_permission",
            "missing",
        )])
        .await;

    fixture
        .request_sync()
        .await
        .expect_problem(409, "stravaScopeMissing");

    assert_eq!(fixture.get_status().await, "error");
}

#[tokio::test]
async fn other_routes_answer_while_more_syncs_than_database_connections_wait_for_strava() {
    const SYNC_COUNT: usize = 12;
    let fixture = StravaFixture::start().await;
    fixture
        .mock_pages([ResponseTemplate::new(200).set_delay(WAIT_TIMEOUT)])
        .await;
    let syncs = futures_util::future::join_all((0..SYNC_COUNT).map(|_| fixture.request_sync()));

    let other_request = async {
        wait_until("every sync has reached Strava", async || {
            fixture.strava.received_requests().await.unwrap().len() == SYNC_COUNT
        })
        .await;
        fixture.member.get("/home").await
    };

    tokio::select! {
        response = other_request => { response.expect_status(200); }
        _ = syncs => panic!("the syncs finished before the other request"),
    }
}
