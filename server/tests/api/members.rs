use serde_json::{Value, json};
use tallywell_server::auth::Role;

use crate::support::{Client, TestApp, TestMember, TestOrganization, TestResponse, pluck_values};

async fn update_member(hr: &Client, member: &TestMember, changes: Value) -> TestResponse {
    hr.patch(&format!("/members/{}", member.id), changes).await
}

/// Creates an organization whose members are "Admin" and `aliases`.
async fn create_organization_with_aliases(app: &TestApp, aliases: &[&str]) -> TestOrganization {
    let organization = app.create_organization().await;
    organization
        .hr
        .update_profile(json!({ "alias": "Admin" }))
        .await;
    for alias in aliases {
        app.create_member_with_alias(organization.team_id, Role::Employee, alias)
            .await;
    }
    organization
}

async fn list_aliases(organization: &TestOrganization, query: &str) -> Value {
    pluck_values(
        &organization.hr.get_json(&format!("/members?{query}")).await["items"],
        "/alias",
    )
}

#[tokio::test]
async fn members_are_paged_by_alias_ignoring_case() {
    let app = TestApp::start().await;
    let organization =
        create_organization_with_aliases(&app, &["Dove", "bear", "Crow", "eel"]).await;

    let pages = organization
        .hr
        .collect_pages("/members?limit=2", "/alias")
        .await;

    assert_eq!(pages, json!([["Admin", "bear"], ["Crow", "Dove"], ["eel"]]));
}

#[tokio::test]
async fn search_matches_part_of_an_alias_ignoring_case() {
    let app = TestApp::start().await;
    let organization = create_organization_with_aliases(&app, &["BlueFox", "FoxTrot", "Owl"]).await;

    assert_eq!(
        list_aliases(&organization, "search=+fOX").await,
        json!(["BlueFox", "FoxTrot"])
    );
}

#[tokio::test]
async fn search_has_no_wildcards() {
    let app = TestApp::start().await;
    let organization =
        create_organization_with_aliases(&app, &["100% Fox", "Red_Fox", r"Fox\Owl", "Owl"]).await;

    for (search, expected) in [("%25", "100% Fox"), ("_", "Red_Fox"), ("%5C", r"Fox\Owl")] {
        assert_eq!(
            list_aliases(&organization, &format!("search={search}")).await,
            json!([expected])
        );
    }
}

#[tokio::test]
async fn matches_of_a_search_are_paged_by_alias() {
    let app = TestApp::start().await;
    let organization =
        create_organization_with_aliases(&app, &["RedFox", "Owl", "foxTrot", "BlueFox"]).await;

    let pages = organization
        .hr
        .collect_pages("/members?search=fox&limit=2", "/alias")
        .await;

    assert_eq!(pages, json!([["BlueFox", "foxTrot"], ["RedFox"]]));
}

#[tokio::test]
async fn total_count_covers_every_page_of_the_search() {
    let app = TestApp::start().await;
    let organization = create_organization_with_aliases(&app, &["BlueFox", "FoxTrot", "Owl"]).await;

    assert_eq!(
        organization
            .hr
            .get_json("/members?search=fox&limit=1")
            .await["totalCount"],
        2
    );
}

#[tokio::test]
async fn team_and_role_filters_combine() {
    let app = TestApp::start().await;
    let organization = create_organization_with_aliases(&app, &[]).await;
    let team_id = app.create_team(organization.id, "Sales").await;
    app.create_member_with_alias(team_id, Role::Leader, "SalesLeader")
        .await;
    app.create_member(team_id, Role::Employee).await;
    app.create_member(organization.team_id, Role::Leader).await;

    let aliases = list_aliases(&organization, &format!("teamId={team_id}&role=leader")).await;

    assert_eq!(aliases, json!(["SalesLeader"]));
}

#[tokio::test]
async fn update_changes_role_and_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let member = app.create_employee(&organization).await;

    let changes = json!({ "role": "leader", "teamId": team_id });
    let updated = update_member(&organization.hr, &member, changes)
        .await
        .expect_status(200);

    assert_eq!(updated["role"], "leader");
    assert_eq!(updated["teamName"], "Sales");
}

#[tokio::test]
async fn move_to_another_organizations_team_is_not_found() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let other_team_id = app.create_organization().await.team_id;

    update_member(&hr, &hr, json!({ "teamId": other_team_id }))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn demotion_acts_at_once() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let second_hr = app.create_member(organization.team_id, Role::Hr).await;

    update_member(&organization.hr, &second_hr, json!({ "role": "employee" }))
        .await
        .expect_status(200);

    second_hr.get("/members").await.expect_status(403);
}

#[tokio::test]
async fn last_hr_admin_cannot_demote_themselves() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    update_member(&hr, &hr, json!({ "role": "leader" }))
        .await
        .expect_problem(409, "lastHrAdmin");
}

#[tokio::test]
async fn hr_admin_can_demote_themselves_after_promoting_a_successor() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let hr = &organization.hr;
    let successor = app.create_employee(&organization).await;
    update_member(hr, &successor, json!({ "role": "hr" }))
        .await
        .expect_status(200);

    update_member(hr, hr, json!({ "role": "employee" }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn two_hr_admins_who_demote_each_other_leave_one() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let first = &organization.hr;
    let second = &app.create_member(organization.team_id, Role::Hr).await;

    let responses = tokio::join!(
        update_member(first, second, json!({ "role": "employee" })),
        update_member(second, first, json!({ "role": "employee" })),
    );

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 403]);
}
