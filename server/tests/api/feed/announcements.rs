use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::Role;

use super::FeedFixture;
use crate::support::{Client, EventStream, TestResponse, get_id};

impl FeedFixture {
    async fn post_announcement(&self, author: &Client, body: Value) -> TestResponse {
        author
            .post(&format!("/challenges/{}/announcements", self.id), body)
            .await
    }

    async fn list_texts(&self, viewer: &Client) -> Value {
        self.list_field(viewer, "announcement", "text").await
    }
}

#[tokio::test]
async fn an_hr_announcement_reaches_everyone_without_its_authors_alias() {
    let feed = FeedFixture::start(json!({})).await;

    feed.post_announcement(&feed.organization.hr, json!({ "text": " Go! " }))
        .await
        .expect_status(201);

    let items = feed.list_items(&feed.support, "announcement").await;
    let expected_content = json!({
        "type": "announcement",
        "text": "Go!",
        "authorRole": "hr",
        "teamName": null,
        "scheduledAt": null,
        "canDelete": false,
    });
    assert_eq!(items[0]["content"], expected_content);
}

#[tokio::test]
async fn a_leaders_announcement_reaches_only_their_team() {
    let feed = FeedFixture::start(json!({})).await;
    let leader = feed
        .app
        .create_member(feed.sales.team_id, Role::Leader)
        .await;

    feed.post_announcement(&leader, json!({ "text": "Go, Sales!" }))
        .await
        .expect_status(201);

    assert_eq!(feed.list_texts(&feed.sales).await, json!(["Go, Sales!"]));
    assert_eq!(feed.list_texts(&feed.support).await, json!([]));
}

#[tokio::test]
async fn a_scheduled_announcement_appears_at_its_time() {
    let feed = FeedFixture::start(json!({})).await;
    let body = json!({ "text": "Halfway", "publishAt": feed.app.now() + TimeDelta::hours(2) });
    feed.post_announcement(&feed.organization.hr, body)
        .await
        .expect_status(201);
    assert_eq!(
        feed.list_texts(&feed.organization.hr).await,
        json!(["Halfway"])
    );
    assert_eq!(feed.list_texts(&feed.sales).await, json!([]));

    feed.app.clock.advance(TimeDelta::hours(2));

    assert_eq!(feed.list_texts(&feed.sales).await, json!(["Halfway"]));
}

#[tokio::test]
async fn a_scheduled_announcement_refreshes_open_feeds_when_it_is_due() {
    let feed = FeedFixture::start(json!({})).await;
    let mut stream = EventStream::open(&feed.sales).await;
    let body = json!({ "text": "Halfway", "publishAt": feed.app.now() + TimeDelta::minutes(1) });
    feed.post_announcement(&feed.organization.hr, body)
        .await
        .expect_status(201);
    stream.wait_for_event("feed").await;

    feed.app.clock.advance(TimeDelta::minutes(1));
    feed.app.run_due_jobs().await;

    assert_eq!(
        stream.wait_for_event("feed").await["challengeId"],
        json!(feed.id)
    );
}

#[tokio::test]
async fn blank_text_is_refused() {
    let feed = FeedFixture::start(json!({})).await;

    let response = feed
        .post_announcement(&feed.organization.hr, json!({ "text": " " }))
        .await;

    assert_eq!(
        response.expect_field_error("text"),
        "Announcement must have 1 to 500 characters."
    );
}

#[tokio::test]
async fn a_past_time_is_refused() {
    let feed = FeedFixture::start(json!({})).await;

    let body = json!({ "text": "Go!", "publishAt": feed.app.now() - TimeDelta::hours(1) });
    let response = feed.post_announcement(&feed.organization.hr, body).await;

    assert_eq!(
        response.expect_field_error("publishAt"),
        "Choose a time in the next 400 days."
    );
}

#[tokio::test]
async fn only_the_author_or_an_hr_admin_can_delete_an_announcement() {
    let feed = FeedFixture::start(json!({})).await;
    let author = feed
        .app
        .create_member(feed.sales.team_id, Role::Leader)
        .await;
    let other_leader = feed
        .app
        .create_member(feed.sales.team_id, Role::Leader)
        .await;

    for (deleter, expected_status) in [
        (&author, 204),
        (&feed.organization.hr, 204),
        (&other_leader, 404),
    ] {
        let item = feed
            .post_announcement(&author, json!({ "text": "Go!" }))
            .await
            .expect_status(201);
        let path = format!("/announcements/{}", get_id(&item));
        deleter.delete(&path).await.expect_status(expected_status);
    }

    assert_eq!(feed.list_texts(&feed.sales).await, json!(["Go!"]));
}
