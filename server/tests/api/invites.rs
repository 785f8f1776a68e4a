use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{PUBLIC_URL, TestApp, TestOrganization, get_id, pluck_values};

/// Asserts that `code` admits nobody and that the organization lists its invite as `status`.
async fn assert_code_is_unusable(
    app: &TestApp,
    organization: &TestOrganization,
    code: &Value,
    status: &str,
) {
    let account = app.create_account().await;
    let lookup = account.look_up_invite(code).await;
    let join = account
        .join_organization(code, "LateFox", organization.team_id)
        .await;
    for response in [lookup, join] {
        assert_eq!(
            response.expect_problem(404, "inviteNotFound")["detail"],
            "Code not found or expired"
        );
    }
    assert_eq!(account.get_json("/me").await["member"], Value::Null);
    assert_eq!(get_newest_invite(organization).await["status"], status);
}

async fn get_newest_invite(organization: &TestOrganization) -> Value {
    organization.hr.get_json("/invites").await["items"][0].take()
}

#[tokio::test]
async fn joining_adds_an_employee_and_counts_one_use() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let invite = app.create_invite(&organization, 5).await;
    let account = app.create_account().await;

    account
        .join_organization(&invite["code"], "BlueFox", team_id)
        .await
        .expect_status(201);

    let member = &organization.hr.get_json("/members?search=BlueFox").await["items"][0];
    assert_eq!(member["role"], "employee");
    assert_eq!(member["teamName"], "Sales");
    assert_eq!(get_newest_invite(&organization).await["uses"], 1);
}

#[tokio::test]
async fn lookup_returns_the_organization_its_teams_and_the_preselected_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let body =
        json!({ "expiresAt": app.now() + TimeDelta::days(1), "maxUses": 5, "teamId": team_id });
    let invite = organization
        .hr
        .post("/invites", body)
        .await
        .expect_status(201);

    let lookup = app
        .create_account()
        .await
        .look_up_invite(&invite["code"])
        .await
        .expect_status(200);

    assert_eq!(lookup["organizationName"], "Acme Ops");
    assert_eq!(
        pluck_values(&lookup["teams"], "/name"),
        json!(["General", "Sales"])
    );
    assert_eq!(lookup["teamId"], json!(team_id));
}

#[tokio::test]
async fn lookup_consumes_no_use_and_suggests_a_valid_alias() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 1).await;
    let account = app.create_account().await;

    let lookup = account
        .look_up_invite(&invite["code"])
        .await
        .expect_status(200);

    let alias = lookup["suggestedAlias"].as_str().unwrap();
    account
        .join_organization(&invite["code"], alias, organization.team_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn code_is_read_ignoring_case_spaces_and_hyphens() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;
    let (start, end) = invite["code"].as_str().unwrap().split_at(4);
    let typed_code = json!(format!(" {}-{end} ", start.to_lowercase()));

    app.create_account()
        .await
        .look_up_invite(&typed_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn unknown_code_is_not_found() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.create_invite(&organization, 5).await;

    assert_code_is_unusable(&app, &organization, &json!("00000000"), "active").await;
}

#[tokio::test]
async fn expired_code_is_not_found() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;

    app.clock.advance(TimeDelta::days(7));

    assert_code_is_unusable(&app, &organization, &invite["code"], "expired").await;
}

#[tokio::test]
async fn revoked_code_is_not_found() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;

    organization
        .hr
        .delete(&format!("/invites/{}", get_id(&invite)))
        .await
        .expect_status(204);

    assert_code_is_unusable(&app, &organization, &invite["code"], "revoked").await;
}

#[tokio::test]
async fn used_up_code_is_not_found() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 1).await;

    let account = app.create_account().await;
    account
        .join_organization(&invite["code"], "BlueFox", organization.team_id)
        .await
        .expect_status(201);

    assert_code_is_unusable(&app, &organization, &invite["code"], "usedUp").await;
}

#[tokio::test]
async fn twenty_concurrent_joins_on_five_uses_admit_five() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;
    let accounts = join_all((0..20).map(|_| app.create_account())).await;

    let responses = join_all(accounts.iter().enumerate().map(async |(index, account)| {
        account
            .join_organization(
                &invite["code"],
                &format!("Otter{index}"),
                organization.team_id,
            )
            .await
    }))
    .await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(201), count_status(404)), (5, 15));
    assert_eq!(
        organization.hr.get_json("/members?role=employee").await["totalCount"],
        5
    );
    assert_eq!(get_newest_invite(&organization).await["uses"], 5);
}

#[tokio::test]
async fn taken_alias_is_refused_and_consumes_no_use() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;
    let account = app.create_account().await;
    let alias = organization.hr.alias.to_uppercase();

    let response = account
        .join_organization(&invite["code"], &alias, organization.team_id)
        .await;

    response.expect_field_error("alias");
    assert_eq!(get_newest_invite(&organization).await["uses"], 0);
}

#[tokio::test]
async fn joining_another_organizations_team_is_not_found() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let other_team_id = app.create_organization().await.team_id;
    let invite = app.create_invite(&organization, 5).await;

    let response = app
        .create_account()
        .await
        .join_organization(&invite["code"], "BlueFox", other_team_id)
        .await;

    response.expect_problem(404, "notFound");
}

#[tokio::test]
async fn member_cannot_join_a_second_organization() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;
    let outsider = app.create_organization().await.hr;

    let response = outsider
        .join_organization(&invite["code"], "BlueFox", organization.team_id)
        .await;

    response.expect_problem(409, "alreadyMember");
}

#[tokio::test]
async fn code_attempts_are_rate_limited() {
    let app = TestApp::start().await;
    let account = app.create_account().await;
    let code = json!("00000000");
    for _ in 0..30 {
        account.look_up_invite(&code).await.expect_status(404);
    }

    account
        .look_up_invite(&code)
        .await
        .expect_problem(429, "rateLimited");
}

#[tokio::test]
async fn creation_reports_every_invalid_field() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = hr
        .post("/invites", json!({ "expiresAt": app.now(), "maxUses": 0 }))
        .await;

    response.expect_field_error("expiresAt");
    assert_eq!(
        response.expect_field_error("maxUses"),
        "The number of uses must be between 1 and 100,000."
    );
}

#[tokio::test]
async fn invites_are_paged_newest_first() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    for max_uses in 1..=3 {
        app.clock.advance(TimeDelta::seconds(1));
        app.create_invite(&organization, max_uses).await;
    }

    let pages = organization
        .hr
        .collect_pages("/invites?limit=2", "/maxUses")
        .await;

    assert_eq!(pages, json!([[3, 2], [1]]));
}

#[tokio::test]
async fn link_opens_a_page_with_the_code_and_the_stores() {
    let app = TestApp::start_with(&[("APP_STORE_URL", "https://store.example/tallywell")]).await;
    let organization = app.create_organization().await;
    let invite = app.create_invite(&organization, 5).await;
    let path = invite["url"]
        .as_str()
        .unwrap()
        .strip_prefix(PUBLIC_URL)
        .unwrap();

    let page = app.build_anonymous_client().get(path).await.get_text();

    assert!(page.contains(&format!(
        "tallywell://invite/{}",
        invite["code"].as_str().unwrap()
    )));
    assert!(page.contains("https://store.example/tallywell"));
}

#[tokio::test]
async fn link_with_a_malformed_code_is_not_found() {
    let app = TestApp::start().await;

    app.build_anonymous_client()
        .get("/invite/%3Cscript%3E")
        .await
        .expect_status(404);
}
