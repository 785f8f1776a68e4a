use serde_json::{Value, json};
use tallywell_server::auth::Role;

use crate::support::{TestApp, TestOrganization, TestResponse};

/// Returns a shared goal of seven days, to which one member can add at most 70 minutes.
fn build_shared_goal(goal: i64) -> Value {
    json!({ "goalType": "shared", "goal": goal, "dailyCap": 10 })
}

async fn start_with_two_members() -> (TestApp, TestOrganization) {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.create_employee(&organization).await;
    (app, organization)
}

async fn create_challenge(
    app: &TestApp,
    organization: &TestOrganization,
    overrides: Value,
) -> TestResponse {
    organization
        .hr
        .post("/challenges", app.build_challenge(overrides))
        .await
}

async fn set_headcount(organization: &TestOrganization, headcount: Option<i32>) {
    organization
        .hr
        .patch("/organizations/current", json!({ "headcount": headcount }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_goal_beyond_all_members_is_refused() {
    let (app, organization) = start_with_two_members().await;

    let response = create_challenge(&app, &organization, build_shared_goal(141)).await;

    let message = response.expect_field_error("goal");
    assert!(message.contains("at most 140 minutes"), "{message}");
}

#[tokio::test]
async fn a_goal_within_reach_of_the_headcount_is_accepted() {
    let (app, organization) = start_with_two_members().await;
    set_headcount(&organization, Some(10)).await;

    let response = create_challenge(&app, &organization, build_shared_goal(700)).await;

    response.expect_status(201);
}

#[tokio::test]
async fn a_team_challenge_counts_only_its_team() {
    let (app, organization) = start_with_two_members().await;
    let other_team_id = app.create_team(organization.id, "Sales").await;
    app.create_member(other_team_id, Role::Employee).await;
    let mut overrides = build_shared_goal(141);
    overrides["scope"] = json!("team");

    let response = create_challenge(&app, &organization, overrides).await;

    response.expect_field_error("goal");
}

#[tokio::test]
async fn the_only_member_can_publish_any_goal() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let id = app
        .publish_challenge(&hr, build_shared_goal(1_000_000))
        .await;

    assert_eq!(hr.get_challenge(id).await["state"], "active");
}

#[tokio::test]
async fn an_edit_cannot_raise_the_goal_out_of_reach() {
    let (app, organization) = start_with_two_members().await;
    let id = app
        .publish_challenge(&organization.hr, build_shared_goal(140))
        .await;

    let response = organization
        .hr
        .patch(&format!("/challenges/{id}"), json!({ "goal": 141 }))
        .await;

    response.expect_field_error("goal");
}

#[tokio::test]
async fn the_title_can_change_while_the_goal_is_out_of_reach() {
    let (app, organization) = start_with_two_members().await;
    set_headcount(&organization, Some(10)).await;
    let id = app
        .publish_challenge(&organization.hr, build_shared_goal(700))
        .await;
    set_headcount(&organization, None).await;

    let response = organization
        .hr
        .patch(&format!("/challenges/{id}"), json!({ "title": "Read on" }))
        .await;

    response.expect_status(200);
}

#[tokio::test]
async fn dates_before_publication_add_nothing_to_the_reachable_total() {
    let (app, organization) = start_with_two_members().await;
    let mut overrides = build_shared_goal(141);
    overrides["startDate"] = json!(app.get_date(-7));

    let response = create_challenge(&app, &organization, overrides).await;

    response.expect_field_error("goal");
}
