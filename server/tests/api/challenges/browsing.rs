use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::Role;

use crate::support::{Client, TestApp, pluck_values};

async fn list_ids(client: &Client, query: &str) -> Value {
    let page = client.get_json(&format!("/challenges?{query}")).await;
    pluck_values(&page["items"], "/id")
}

#[tokio::test]
async fn a_draft_is_visible_to_its_author_alone() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let leader = app.create_member(organization.team_id, Role::Leader).await;

    let id = app.create_draft(&leader, json!({ "scope": "team" })).await;

    assert_eq!(list_ids(&leader, "status=draft").await, json!([id]));
    assert_eq!(list_ids(&organization.hr, "status=draft").await, json!([]));
    organization
        .hr
        .get(&format!("/challenges/{id}"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_team_challenge_is_visible_to_its_team_alone() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let sales_id = app.create_team(organization.id, "Sales").await;
    let leader = app.create_member(sales_id, Role::Leader).await;
    let teammate = app.create_member(sales_id, Role::Employee).await;

    let id = app
        .publish_challenge(&leader, json!({ "scope": "team" }))
        .await;

    assert_eq!(list_ids(&teammate, "").await, json!([id]));
    assert_eq!(list_ids(&organization.hr, "").await, json!([]));
    organization
        .hr
        .get(&format!("/challenges/{id}"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_participant_who_moves_keeps_access_to_a_team_challenge() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;
    let id = app
        .publish_challenge(&organization.hr, json!({ "scope": "team" }))
        .await;
    member.join_challenge(id).await;

    let sales_id = app.create_team(organization.id, "Sales").await;
    organization.hr.move_member(member.id, sales_id).await;

    assert_eq!(list_ids(&member, "").await, json!([id]));
}

#[tokio::test]
async fn the_status_separates_open_ended_and_draft_challenges() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let ended_id = app
        .publish_challenge(&hr, json!({ "endDate": app.get_date(0) }))
        .await;
    let active_id = app
        .publish_challenge(&hr, json!({ "endDate": app.get_date(1) }))
        .await;
    let scheduled_id = app
        .publish_challenge(&hr, json!({ "startDate": app.get_date(5) }))
        .await;
    let draft_id = app.create_draft(&hr, json!({})).await;

    app.clock.advance(TimeDelta::days(1));

    assert_eq!(list_ids(&hr, "").await, json!([active_id, scheduled_id]));
    assert_eq!(list_ids(&hr, "status=ended").await, json!([ended_id]));
    assert_eq!(list_ids(&hr, "status=draft").await, json!([draft_id]));
}

#[tokio::test]
async fn the_list_can_be_filtered_by_kind() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    app.publish_challenge(&hr, json!({})).await;
    let steps_id = app.publish_challenge(&hr, json!({ "kind": "steps" })).await;

    assert_eq!(list_ids(&hr, "kind=steps").await, json!([steps_id]));
}

#[tokio::test]
async fn the_list_can_be_limited_to_joined_challenges() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    app.publish_challenge(&hr, json!({})).await;
    let joined_id = app.publish_challenge(&hr, json!({})).await;
    hr.join_challenge(joined_id).await;

    assert_eq!(list_ids(&hr, "joined=true").await, json!([joined_id]));
}

#[tokio::test]
async fn ended_challenges_are_paged_latest_first() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let mut ids = Vec::new();
    for day_offset in 0..3 {
        ids.push(
            app.publish_challenge(&hr, json!({ "endDate": app.get_date(day_offset) }))
                .await,
        );
    }
    app.clock.advance(TimeDelta::days(3));

    let first_page = hr.get_json("/challenges?status=ended&limit=2").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(
        pluck_values(&first_page["items"], "/id"),
        json!([ids[2], ids[1]])
    );
    assert_eq!(
        list_ids(&hr, &format!("status=ended&cursor={cursor}")).await,
        json!([ids[0]])
    );
}

#[tokio::test]
async fn a_cursor_with_a_date_that_the_database_cannot_hold_is_refused() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let cursor = BASE64_URL_SAFE_NO_PAD.encode(json!(["-9999-01-01", hr.id]).to_string());

    let response = hr.get(&format!("/challenges?cursor={cursor}")).await;

    response.expect_field_error("cursor");
}
