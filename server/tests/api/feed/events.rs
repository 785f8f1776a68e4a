use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;

use super::FeedFixture;
use crate::support::pluck_values;

#[tokio::test]
async fn meeting_the_goal_adds_an_event_without_a_value() {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.support, 299).await;

    feed.log_entry(&feed.sales, 321).await;

    let items = feed.list_items(&feed.support, "goalMet").await;
    let expected_content = json!({
        "type": "goalMet",
        "memberId": feed.sales.id,
        "alias": feed.sales.alias,
        "avatar": "fox",
        "teamName": "Sales",
    });
    assert_eq!(pluck_values(&items, "/content"), json!([expected_content]));
}

#[tokio::test]
async fn a_correction_removes_every_event_that_the_entry_earned() {
    let feed = FeedFixture::start(json!({ "kind": "steps", "goal": 50_000 })).await;
    feed.log_entry(&feed.support, 10_000).await;
    feed.app.clock.advance(TimeDelta::days(1));
    feed.log_entry(&feed.sales, 90_000).await;
    assert_eq!(
        feed.list_field(&feed.sales, "leadChange", "teamName").await,
        json!(["Sales", "Support"])
    );

    feed.log_entry(&feed.sales, 9_000).await;

    assert_eq!(feed.list_items(&feed.sales, "goalMet").await, json!([]));
    assert_eq!(
        feed.list_field(&feed.sales, "leadChange", "teamName").await,
        json!(["Support"])
    );
}

#[tokio::test]
async fn goal_events_follow_an_edit_of_the_goal() {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.sales, 200).await;
    let path = format!("/challenges/{}", feed.id);

    feed.organization
        .hr
        .patch(&path, json!({ "goal": 200 }))
        .await
        .expect_status(200);

    assert_eq!(
        feed.list_field(&feed.support, "goalMet", "alias").await,
        json!([feed.sales.alias])
    );
}

#[tokio::test]
async fn a_hidden_members_event_is_shown_to_that_member_alone() {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.sales, 300).await;

    feed.sales.update_profile(json!({ "isHidden": true })).await;

    assert_eq!(
        feed.list_items(&feed.organization.hr, "goalMet").await,
        json!([])
    );
    assert_eq!(
        feed.list_field(&feed.sales, "goalMet", "alias").await,
        json!([feed.sales.alias])
    );
}

#[tokio::test]
async fn an_excluded_participation_earns_no_event() {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.sales, 300).await;
    let goal_events = feed.list_items(&feed.support, "goalMet").await;
    let path = format!(
        "/participations/{}/exclusion",
        goal_events[0]["id"].as_str().unwrap()
    );

    feed.organization
        .hr
        .put(&path, json!({ "reason": "Not plausible" }))
        .await
        .expect_status(204);

    let page = feed
        .support
        .get_json(&format!("/challenges/{}/feed", feed.id))
        .await;
    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn milestones_follow_the_shared_total() {
    let feed = FeedFixture::start(json!({ "goalType": "shared", "goal": 1000 })).await;
    feed.log_entry(&feed.sales, 400).await;
    feed.log_entry(&feed.support, 350).await;
    assert_eq!(
        feed.list_field(&feed.sales, "milestone", "percent").await,
        json!([75, 50, 25])
    );

    feed.log_entry(&feed.support, 35).await;

    assert_eq!(
        feed.list_field(&feed.sales, "milestone", "percent").await,
        json!([25])
    );
}

#[tokio::test]
async fn the_average_decides_the_lead_under_team_average_scoring() {
    let feed = FeedFixture::start(json!({ "scoring": "teamAverage" })).await;
    let teammate = feed
        .app
        .create_member(feed.sales.team_id, Role::Employee)
        .await;
    teammate.join_challenge(feed.id).await;

    feed.log_entry(&feed.sales, 100).await;
    feed.log_entry(&feed.support, 60).await;

    assert_eq!(
        feed.list_field(&teammate, "leadChange", "teamName").await,
        json!(["Support"])
    );
}

#[tokio::test]
async fn pages_hold_every_item_once_latest_first() {
    let feed = FeedFixture::start(json!({})).await;
    feed.log_entry(&feed.sales, 300).await;
    feed.app.clock.advance(TimeDelta::days(1));
    let announcements_path = format!("/challenges/{}/announcements", feed.id);
    feed.organization
        .hr
        .post(&announcements_path, json!({ "text": "Go!" }))
        .await
        .expect_status(201);
    feed.log_entry(&feed.support, 400).await;

    let path = format!("/challenges/{}/feed?limit=2", feed.id);
    let pages = feed.sales.collect_pages(&path, "/content/type").await;

    assert_eq!(
        pages,
        json!([
            ["leadChange", "goalMet"],
            ["announcement", "leadChange"],
            ["goalMet"]
        ])
    );
}

#[tokio::test]
async fn a_challenge_with_many_teams_has_lead_changes() {
    let feed = FeedFixture::start(json!({})).await;
    feed.app.insert_single_member_teams(feed.id, 150).await;

    feed.log_entry(&feed.support, 10).await;

    assert_eq!(
        feed.list_field(&feed.sales, "leadChange", "teamName").await,
        json!(["Support"])
    );
}
