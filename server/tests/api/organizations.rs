use serde_json::{Value, json};
use tallywell_server::time_zone::TimeZone;

use crate::support::{Client, TestApp, TestResponse, get_id};

const OVERVIEW_PATH: &str = "/organizations/current/overview";

async fn create_organization(client: &Client, name: &str) -> TestResponse {
    client
        .post(
            "/organizations",
            json!({ "name": name, "timeZone": "Europe/London" }),
        )
        .await
}

async fn update_organization(client: &Client, changes: Value) -> TestResponse {
    client.patch("/organizations/current", changes).await
}

#[tokio::test]
async fn new_organization_has_its_trimmed_name_and_time_zone() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let organization = create_organization(&account, " Acme Ops ")
        .await
        .expect_status(201);

    assert_eq!(organization["name"], "Acme Ops");
    assert_eq!(organization["timeZone"], "Europe/London");
}

#[tokio::test]
async fn new_organization_has_a_fourteen_day_trial() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let organization = create_organization(&account, "Acme Ops")
        .await
        .expect_status(201);

    assert_eq!(organization["planStatus"], "trial");
    assert_eq!(organization["trialEndsAt"], "2027-03-24T12:00:00Z");
}

#[tokio::test]
async fn creator_is_the_hr_admin_in_the_team_general() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    create_organization(&account, "Acme Ops")
        .await
        .expect_status(201);

    let member = &account.get_json("/me").await["member"];
    assert_eq!(member["role"], "hr");
    assert_eq!(member["teamName"], "General");
}

#[tokio::test]
async fn concurrent_creations_by_one_account_make_one_organization() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let (first, second) = tokio::join!(
        create_organization(&account, "First"),
        create_organization(&account, "Second")
    );

    let refused = if first.status == 201 { second } else { first };
    refused.expect_problem(409, "alreadyMember");
    assert_eq!(app.count_table_rows("organizations").await, 1);
}

#[tokio::test]
async fn creation_reports_every_invalid_field() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let response = account
        .post(
            "/organizations",
            json!({ "name": "\u{200B} ", "timeZone": "Mars/Olympus" }),
        )
        .await;

    assert_eq!(
        response.expect_field_error("name"),
        "Organization name must have 2 to 60 characters."
    );
    response.expect_field_error("timeZone");
}

#[tokio::test]
async fn creation_is_refused_outside_the_operators_domains() {
    let app = TestApp::start_with(&[("ORGANIZATION_CREATOR_DOMAINS", "other.example")]).await;
    let account = app.create_account().await;

    create_organization(&account, "Acme Ops")
        .await
        .expect_problem(403, "creationRestricted");
}

#[tokio::test]
async fn creation_is_allowed_within_the_operators_domains() {
    let app = TestApp::start_with(&[(
        "ORGANIZATION_CREATOR_DOMAINS",
        "other.example,Staff.Example",
    )])
    .await;
    let account = app.create_account().await;

    create_organization(&account, "Acme Ops")
        .await
        .expect_status(201);
}

#[tokio::test]
async fn update_keeps_omitted_fields() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    update_organization(&hr, json!({ "headcount": 250, "timeZone": "Asia/Tokyo" }))
        .await
        .expect_status(200);

    let organization = update_organization(&hr, json!({ "name": "Acme Group" }))
        .await
        .expect_status(200);

    assert_eq!(organization["name"], "Acme Group");
    assert_eq!(organization["headcount"], 250);
    assert_eq!(organization["timeZone"], "Asia/Tokyo");
}

#[tokio::test]
async fn null_clears_the_headcount() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    update_organization(&hr, json!({ "headcount": 250 }))
        .await
        .expect_status(200);

    let organization = update_organization(&hr, json!({ "headcount": null }))
        .await
        .expect_status(200);

    assert_eq!(organization["headcount"], Value::Null);
}

#[tokio::test]
async fn headcount_error_names_the_range() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = update_organization(&hr, json!({ "headcount": 0 })).await;

    assert_eq!(
        response.expect_field_error("headcount"),
        "Headcount must be between 1 and 1,000,000."
    );
}

#[tokio::test]
async fn update_cannot_change_the_plan() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let changes = json!({ "planStatus": "active", "subscriptionEndsAt": "2030-01-01T00:00:00Z" });

    let organization = update_organization(&hr, changes).await.expect_status(200);

    assert_eq!(organization["planStatus"], "trial");
}

#[tokio::test]
async fn every_listed_time_zone_is_accepted() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let list = hr.get_json("/time-zones").await;

    let names = list["items"].as_array().unwrap();
    assert!(names.contains(&json!("Europe/London")));
    for name in names {
        let time_zone = TimeZone::parse(name.as_str().unwrap());
        assert!(time_zone.is_ok(), "{name}");
    }
}

#[tokio::test]
async fn deletion_keeps_the_accounts_of_members() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;

    organization
        .hr
        .delete("/organizations/current")
        .await
        .expect_status(204);

    let me = member.get_json("/me").await;
    assert_eq!(me["email"], member.account.email);
    assert_eq!(me["organization"], Value::Null);
}

#[tokio::test]
async fn deletion_ends_access_before_the_purge() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;

    organization
        .hr
        .delete("/organizations/current")
        .await
        .expect_status(204);

    member
        .get("/home")
        .await
        .expect_problem(403, "membershipRequired");
}

#[tokio::test]
async fn last_hr_admin_can_delete_their_account_before_the_purge() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    hr.delete("/organizations/current").await.expect_status(204);

    hr.delete("/me").await.expect_status(204);
}

#[tokio::test]
async fn deletion_disables_invites_at_once() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;

    organization
        .hr
        .delete("/organizations/current")
        .await
        .expect_status(204);

    organization
        .hr
        .look_up_invite(&invite["code"])
        .await
        .expect_problem(404, "inviteNotFound");
}

#[tokio::test]
async fn purge_keeps_an_organization_created_after_the_deletion() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    hr.delete("/organizations/current").await.expect_status(204);
    create_organization(&hr, "Second").await.expect_status(201);

    app.run_queued_jobs().await;

    assert_eq!(hr.get_json("/me").await["organization"]["name"], "Second");
}

#[tokio::test]
async fn deletion_leaves_no_row_of_the_organization() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let hr = &organization.hr;
    let member = app.create_employee(&organization).await;
    let challenge_id = app.publish_challenge(hr, json!({})).await;
    member.join_challenge(challenge_id).await;
    app.log_entry(&member, challenge_id, 20).await;
    app.create_draft(hr, json!({})).await;
    app.create_invite(&organization, 5).await;
    hr.post("/invitations", json!({ "text": "new@staff.example,Sales" }))
        .await
        .expect_status(202);
    member
        .post(
            "/content-reports",
            json!({ "kind": "alias", "targetId": hr.id }),
        )
        .await
        .expect_status(204);
    hr.remove_member(member.id).await;

    hr.delete("/organizations/current").await.expect_status(204);
    app.run_queued_jobs().await;

    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT table_name::text FROM information_schema.columns
        WHERE table_schema = 'public' AND column_name = 'organization_id'",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();
    assert!(table_names.contains(&"activity_entries".to_owned()));
    for table_name in table_names {
        assert_eq!(app.count_table_rows(&table_name).await, 0, "{table_name}");
    }
}

#[tokio::test]
async fn overview_counts_only_what_is_current() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let hr = &organization.hr;
    app.create_employee(&organization).await;
    let removed_member = app.create_employee(&organization).await;
    hr.remove_member(removed_member.id).await;
    app.create_invite(&organization, 5).await;
    let revoked_invite = app.create_invite(&organization, 5).await;
    hr.delete(&format!("/invites/{}", get_id(&revoked_invite)))
        .await
        .expect_status(204);

    let overview = hr.get_json(OVERVIEW_PATH).await;

    assert_eq!(overview["memberCount"], 2);
    assert_eq!(overview["teamCount"], 1);
    assert_eq!(overview["activeInviteCount"], 1);
    assert_eq!(overview["blockCount"], 1);
}

#[tokio::test]
async fn checklist_marks_the_steps_that_are_done() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.create_invite(&organization, 5).await;
    app.create_draft(&organization.hr, json!({})).await;

    let overview = organization.hr.get_json(OVERVIEW_PATH).await;

    let expected = json!({ "hasTeams": false, "hasInvitations": true, "hasChallenge": false });
    assert_eq!(overview["launchChecklist"], expected);
}

#[tokio::test]
async fn complete_checklist_is_hidden() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.create_team(organization.id, "Sales").await;
    app.create_invite(&organization, 5).await;
    app.publish_challenge(&organization.hr, json!({})).await;

    assert_eq!(
        organization.hr.get_json(OVERVIEW_PATH).await["launchChecklist"],
        Value::Null
    );
}

#[tokio::test]
async fn dismissed_checklist_is_hidden() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    update_organization(&hr, json!({ "isChecklistDismissed": true }))
        .await
        .expect_status(200);

    assert_eq!(
        hr.get_json(OVERVIEW_PATH).await["launchChecklist"],
        Value::Null
    );
}
