//! Lead changes in a challenge with one team.

use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::Role;

use super::FeedFixture;
use crate::support::{TestMember, get_id, pluck_values};

/// Returns a feed with only the team Sales, in which `sales` led on the first day and the returned
/// teammate overtook them on the second.
async fn start_with_lead_change(overrides: Value) -> (FeedFixture, TestMember) {
    let feed = FeedFixture::start(overrides).await;
    feed.support
        .post_empty(&format!("/challenges/{}/leave", feed.id))
        .await
        .expect_status(200);
    let teammate = feed
        .app
        .create_member(feed.sales.team_id, Role::Employee)
        .await;
    teammate.join_challenge(feed.id).await;
    feed.log_entry(&feed.sales, 50).await;
    feed.log_entry(&teammate, 30).await;
    feed.app.clock.advance(TimeDelta::days(1));
    feed.log_entry(&teammate, 30).await;
    (feed, teammate)
}

async fn list_leader_aliases(feed: &FeedFixture) -> Value {
    feed.list_field(&feed.organization.hr, "memberLeadChange", "alias")
        .await
}

#[tokio::test]
async fn each_new_leader_has_an_event_without_a_value() {
    let (feed, teammate) = start_with_lead_change(json!({})).await;

    let items = feed.list_items(&feed.sales, "memberLeadChange").await;

    let expected = [&teammate, &feed.sales].map(|member| {
        json!({ "type": "memberLeadChange", "memberId": member.id, "alias": member.alias, "avatar": "fox" })
    });
    assert_eq!(pluck_values(&items, "/content"), json!(expected));
}

#[tokio::test]
async fn a_hidden_member_has_no_lead_change_event() {
    let (feed, teammate) = start_with_lead_change(json!({})).await;
    let third_member = feed
        .app
        .create_member(feed.sales.team_id, Role::Employee)
        .await;
    third_member.join_challenge(feed.id).await;

    feed.sales.update_profile(json!({ "isHidden": true })).await;

    assert_eq!(list_leader_aliases(&feed).await, json!([teammate.alias]));
}

#[tokio::test]
async fn a_correction_removes_the_lead_change() {
    let (feed, teammate) = start_with_lead_change(json!({})).await;

    feed.log_entry(&teammate, 3).await;

    assert_eq!(list_leader_aliases(&feed).await, json!([feed.sales.alias]));
}

#[tokio::test]
async fn days_on_target_decide_the_lead_under_a_daily_goal() {
    let overrides = json!({ "goalType": "daily", "goal": 5, "dailyTarget": 30 });

    let (feed, teammate) = start_with_lead_change(overrides).await;

    assert_eq!(list_leader_aliases(&feed).await, json!([teammate.alias]));
}

#[tokio::test]
async fn a_cheer_for_a_lead_reaches_the_leaders_inbox() {
    let (feed, teammate) = start_with_lead_change(json!({})).await;
    let item_id = get_id(&feed.list_items(&feed.sales, "memberLeadChange").await[0]);

    let path = format!("/challenges/{}/feed/{item_id}/cheers", feed.id);
    feed.sales
        .post(&path, json!({ "reaction": "fire" }))
        .await
        .expect_status(200);

    let inbox = teammate.get_json("/notifications").await;
    assert_eq!(
        pluck_values(&inbox["items"], "/cheer/reaction"),
        json!(["fire"])
    );
}
