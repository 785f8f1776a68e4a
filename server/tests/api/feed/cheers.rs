use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::FeedFixture;
use crate::support::{Client, TestResponse, get_id, pluck_values};

/// Returns a feed in which the member of Sales has met the goal, with that event's id.
async fn start_with_goal_event() -> (FeedFixture, Uuid) {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.sales, 300).await;
    let item_id = get_id(&feed.list_items(&feed.sales, "goalMet").await[0]);
    (feed, item_id)
}

async fn cheer_item(
    feed: &FeedFixture,
    sender: &Client,
    item_id: Uuid,
    reaction: &str,
) -> TestResponse {
    let path = format!("/challenges/{}/feed/{item_id}/cheers", feed.id);
    sender.post(&path, json!({ "reaction": reaction })).await
}

async fn cheer_member(sender: &Client, member_id: Uuid) -> TestResponse {
    sender
        .post(
            &format!("/members/{member_id}/cheers"),
            json!({ "reaction": "heart" }),
        )
        .await
}

async fn list_received_reactions(member: &Client) -> Value {
    let inbox = member.get_json("/notifications").await;
    pluck_values(&inbox["items"], "/cheer/reaction")
}

#[tokio::test]
async fn a_cheer_for_a_goal_event_reaches_that_members_inbox() {
    let (feed, item_id) = start_with_goal_event().await;

    cheer_item(&feed, &feed.support, item_id, "clap")
        .await
        .expect_status(200);

    assert_eq!(list_received_reactions(&feed.sales).await, json!(["clap"]));
}

#[tokio::test]
async fn a_second_reaction_replaces_the_first_without_another_notification() {
    let (feed, item_id) = start_with_goal_event().await;
    cheer_item(&feed, &feed.support, item_id, "clap")
        .await
        .expect_status(200);

    let summary = cheer_item(&feed, &feed.support, item_id, "fire")
        .await
        .expect_status(200);

    assert_eq!(
        summary,
        json!({ "counts": [{ "reaction": "fire", "count": 1 }], "ownReaction": "fire" })
    );
    assert_eq!(list_received_reactions(&feed.sales).await, json!(["clap"]));
}

#[tokio::test]
async fn a_derived_event_keeps_its_cheers_between_requests() {
    let (feed, _) = start_with_goal_event().await;
    let item_id = get_id(&feed.list_items(&feed.sales, "leadChange").await[0]);

    cheer_item(&feed, &feed.sales, item_id, "party")
        .await
        .expect_status(200);
    cheer_item(&feed, &feed.support, item_id, "party")
        .await
        .expect_status(200);

    let items = feed.list_items(&feed.organization.hr, "leadChange").await;
    let expected = json!({ "counts": [{ "reaction": "party", "count": 2 }], "ownReaction": null });
    assert_eq!(items[0]["cheers"], expected);
}

#[tokio::test]
async fn an_event_that_the_sender_cannot_see_cannot_be_cheered() {
    let (feed, item_id) = start_with_goal_event().await;
    feed.sales.update_profile(json!({ "isHidden": true })).await;

    cheer_item(&feed, &feed.support, item_id, "clap")
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_correction_removes_the_cheers_for_the_goal() {
    let (feed, item_id) = start_with_goal_event().await;
    cheer_item(&feed, &feed.support, item_id, "clap")
        .await
        .expect_status(200);
    let get_cheer_count =
        async || feed.sales.get_json("/me/achievements").await["cheerCount"].clone();
    assert_eq!(get_cheer_count().await, 1);

    feed.log_entry(&feed.sales, 30).await;

    assert_eq!(get_cheer_count().await, 0);
}

#[tokio::test]
async fn members_cannot_cheer_themselves() {
    let (feed, item_id) = start_with_goal_event().await;

    cheer_item(&feed, &feed.sales, item_id, "clap")
        .await
        .expect_problem(409, "ownCheer");
    cheer_member(&feed.sales, feed.sales.id)
        .await
        .expect_problem(409, "ownCheer");
}

#[tokio::test]
async fn free_text_is_not_a_reaction() {
    let (feed, item_id) = start_with_goal_event().await;

    cheer_item(&feed, &feed.support, item_id, "well done")
        .await
        .expect_field_error("reaction");
}

#[tokio::test]
async fn a_teammate_gets_at_most_three_cheers_a_day_from_one_sender() {
    let feed = FeedFixture::start(json!({})).await;
    let teammate = feed
        .app
        .create_member(feed.sales.team_id, Role::Employee)
        .await;

    for expected_status in [204, 204, 204, 429] {
        cheer_member(&feed.sales, teammate.id)
            .await
            .expect_status(expected_status);
    }

    assert_eq!(
        list_received_reactions(&teammate).await,
        json!(["heart", "heart", "heart"])
    );
}

#[tokio::test]
async fn a_member_of_another_team_cannot_be_cheered_directly() {
    let feed = FeedFixture::start(json!({})).await;

    cheer_member(&feed.sales, feed.support.id)
        .await
        .expect_problem(409, "notTeammate");
}
