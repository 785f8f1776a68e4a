use serde_json::{Value, json};

use crate::support::TestApp;

#[tokio::test]
async fn account_without_an_organization_has_no_member() {
    let app = TestApp::start().await;
    let account = app.create_account().await;

    let expected = json!({
        "accountId": account.id,
        "email": account.email,
        "hasPassword": false,
        "member": null,
        "organization": null,
    });
    assert_eq!(account.get_json("/me").await, expected);
}

#[tokio::test]
async fn every_setting_is_stored_and_survives_an_empty_update() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    let settings = json!({
        "alias": "歩く猫",
        "avatar": "cat",
        "timeZone": "Asia/Tokyo",
        "isHidden": true,
        "hasConsented": true,
        "pushToken": "installation-1",
        "startReminderEnabled": false,
        "endReminderEnabled": false,
        "startEmailEnabled": false,
    });
    member.update_profile(settings.clone()).await;

    let me = member.update_profile(json!({})).await;

    for (name, value) in settings.as_object().unwrap() {
        assert_eq!(&me["member"][name], value, "{name}");
    }
}

#[tokio::test]
async fn null_clears_the_push_token() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;
    member
        .update_profile(json!({ "pushToken": "installation-1" }))
        .await;

    let me = member.update_profile(json!({ "pushToken": null })).await;

    assert_eq!(me["member"]["pushToken"], Value::Null);
}

#[tokio::test]
async fn alias_that_looks_like_a_colleagues_is_refused() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    organization
        .hr
        .update_profile(json!({ "alias": "Zoë" }))
        .await;
    let member = app.create_employee(&organization).await;

    let response = member
        .patch("/me", json!({ "alias": " ZOE\u{308}\u{200D} " }))
        .await;

    assert_eq!(
        response.expect_field_error("alias"),
        "A colleague already has that alias. Choose another."
    );
}

#[tokio::test]
async fn alias_can_repeat_in_another_organization() {
    let app = TestApp::start().await;
    let first = app.create_organization().await.hr;
    let second = app.create_organization().await.hr;

    let me = second.update_profile(json!({ "alias": first.alias })).await;

    assert_eq!(me["member"]["alias"], first.alias);
}

#[tokio::test]
async fn invalid_update_saves_nothing() {
    let app = TestApp::start().await;
    let member = app.create_organization().await.hr;

    let response = member
        .patch(
            "/me",
            json!({ "alias": "me@staff.example", "avatar": "owl" }),
        )
        .await;

    response.expect_field_error("alias");
    assert_eq!(member.get_json("/me").await["member"]["avatar"], "fox");
}

#[tokio::test]
async fn member_cannot_change_their_own_role_or_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let member = app.create_employee(&organization).await;

    let me = member
        .update_profile(json!({ "role": "hr", "teamId": team_id }))
        .await;

    assert_eq!(me["member"]["role"], "employee");
    assert_eq!(me["member"]["teamName"], "General");
}
