use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{TestApp, TestOrganization, TestResponse, pluck_values};

async fn delete_team(
    organization: &TestOrganization,
    team_id: Uuid,
    target_id: Uuid,
) -> TestResponse {
    organization
        .hr
        .delete(&format!("/teams/{team_id}?moveToTeamId={target_id}"))
        .await
}

#[tokio::test]
async fn teams_are_listed_by_name_with_their_sizes() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    organization
        .hr
        .post("/teams", json!({ "name": "finance" }))
        .await
        .expect_status(201);

    let teams = app
        .create_employee(&organization)
        .await
        .get_json("/teams")
        .await;

    assert_eq!(
        pluck_values(&teams["items"], "/name"),
        json!(["finance", "General"])
    );
    assert_eq!(pluck_values(&teams["items"], "/memberCount"), json!([0, 2]));
}

#[tokio::test]
async fn name_that_looks_like_another_is_refused() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = hr
        .post("/teams", json!({ "name": " GEN\u{200B}ERAL " }))
        .await;

    assert_eq!(
        response.expect_field_error("name"),
        "A team with that name already exists."
    );
}

#[tokio::test]
async fn name_error_names_the_range() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = hr.post("/teams", json!({ "name": "x".repeat(41) })).await;

    assert_eq!(
        response.expect_field_error("name"),
        "Team name must have 1 to 40 characters."
    );
}

#[tokio::test]
async fn team_past_the_limit_is_refused() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    sqlx::query(
        "INSERT INTO teams (organization_id, name, name_key, created_at)
        SELECT $1, number, number, now() FROM generate_series(2, 10000) AS number",
    )
    .bind(organization.id)
    .execute(&app.pool)
    .await
    .unwrap();

    let response = organization
        .hr
        .post("/teams", json!({ "name": "Sales" }))
        .await;

    response.expect_problem(409, "teamLimitReached");
}

#[tokio::test]
async fn a_rename_that_changes_only_the_case_is_accepted() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let path = format!("/teams/{}", organization.team_id);

    let team = organization
        .hr
        .patch(&path, json!({ "name": "GENERAL" }))
        .await
        .expect_status(200);

    assert_eq!(team["name"], "GENERAL");
}

#[tokio::test]
async fn renaming_to_another_teams_name_is_refused() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;

    let response = organization
        .hr
        .patch(&format!("/teams/{team_id}"), json!({ "name": "general" }))
        .await;

    response.expect_field_error("name");
}

#[tokio::test]
async fn deleting_a_team_with_members_needs_another_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = organization.team_id;

    let without_target = organization.hr.delete(&format!("/teams/{team_id}")).await;
    let with_itself = delete_team(&organization, team_id, team_id).await;

    without_target.expect_field_error("moveToTeamId");
    with_itself.expect_field_error("moveToTeamId");
    assert_eq!(
        organization.hr.get_json("/teams").await["items"][0]["name"],
        "General"
    );
}

#[tokio::test]
async fn members_cannot_move_to_another_organizations_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let other_team_id = app.create_organization().await.team_id;

    delete_team(&organization, organization.team_id, other_team_id)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn deleting_a_team_moves_its_members() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let member = app.create_member(team_id, Role::Employee).await;

    delete_team(&organization, team_id, organization.team_id)
        .await
        .expect_status(204);

    assert_eq!(
        member.get_json("/me").await["member"]["teamName"],
        "General"
    );
}

#[tokio::test]
async fn deleting_a_team_redirects_its_invites() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let body =
        json!({ "expiresAt": app.now() + TimeDelta::days(1), "maxUses": 5, "teamId": team_id });
    organization
        .hr
        .post("/invites", body)
        .await
        .expect_status(201);

    delete_team(&organization, team_id, organization.team_id)
        .await
        .expect_status(204);

    assert_eq!(
        organization.hr.get_json("/invites").await["items"][0]["teamName"],
        "General"
    );
}

#[tokio::test]
async fn deleted_teams_name_can_be_used_again() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;

    organization
        .hr
        .delete(&format!("/teams/{team_id}"))
        .await
        .expect_status(204);

    organization
        .hr
        .post("/teams", json!({ "name": "Sales" }))
        .await
        .expect_status(201);
}
