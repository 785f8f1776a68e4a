use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;
use tallywell_server::event_stream::{Audience, Event};
use uuid::Uuid;

use crate::support::{EventStream, TestApp, wait_until};

#[tokio::test]
async fn entry_on_one_server_reaches_a_stream_on_another() {
    let app = TestApp::start().await;
    let second_server = app.start_second_server().await;
    let organization = app.create_organization().await;
    let colleague = app.create_employee(&organization).await;
    let challenge_id = app.publish_challenge(&organization.hr, json!({})).await;
    organization.hr.join_challenge(challenge_id).await;
    let mut stream = EventStream::open(&colleague.with_base_url(&second_server.base_url)).await;

    app.log_entry(&organization.hr, challenge_id, 20).await;

    let event = stream.wait_for_event("standings").await;
    assert_eq!(
        event,
        json!({ "type": "standings", "challengeId": challenge_id })
    );
}

#[tokio::test]
async fn stream_receives_only_its_own_events_and_each_once() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let mut stream = EventStream::open(&organization.hr).await;
    let events = &app.state.events;

    events.publish(Audience::Organization(Uuid::new_v4()), Event::Organization);
    events.publish(Audience::Member(Uuid::new_v4()), Event::Reminders);
    for event in [Event::Inbox, Event::Inbox, Event::Membership] {
        events.publish(Audience::Member(organization.hr.id), event);
    }

    assert_eq!(
        stream.read_remaining_event_types().await,
        ["inbox", "membership"]
    );
}

#[tokio::test]
async fn stream_ends_when_its_access_token_expires() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    let request = member.build_request(Method::GET, "/events");
    app.clock
        .advance(TimeDelta::minutes(15) - TimeDelta::milliseconds(100));

    let response = request.send().await.unwrap();

    assert_eq!(response.status(), 200);
    assert!(response.text().await.is_ok());
}

#[tokio::test]
async fn stream_ends_when_its_account_is_deleted() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;
    let mut stream = EventStream::open(&member).await;

    member.delete("/me").await.expect_status(204);

    assert_eq!(stream.read_remaining_event_types().await, ["membership"]);
}

#[tokio::test]
async fn sixth_stream_of_a_member_is_refused() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    let _streams = futures_util::future::join_all((0..5).map(|_| EventStream::open(&member))).await;

    member
        .get("/events")
        .await
        .expect_problem(429, "rateLimited");
}

#[tokio::test]
async fn full_server_refuses_streams_until_one_closes() {
    let app = TestApp::start_with(&[("MAX_EVENT_STREAMS", "1")]).await;
    let member = app.create_organization().await.hr;
    let stream = EventStream::open(&member).await;

    member
        .get("/events")
        .await
        .expect_problem(503, "unavailable");

    drop(stream);
    wait_until("a stream is accepted", async || {
        member
            .build_request(Method::GET, "/events")
            .send()
            .await
            .unwrap()
            .status()
            == 200
    })
    .await;
}
