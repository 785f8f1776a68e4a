use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn export_holds_the_callers_entries_and_no_one_elses() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app
        .create_member(organization.team_id, tallywell_server::auth::Role::Employee)
        .await;
    let challenge_id = app.publish_challenge(&organization.hr, json!({})).await;
    for (participant, value) in [(&member, 25), (&organization.hr, 40)] {
        participant.join_challenge(challenge_id).await;
        app.log_entry(participant, challenge_id, value).await;
    }

    let export = member.get("/me/export").await.expect_status(200);

    let membership = &export["memberships"][0];
    assert_eq!(membership["alias"], member.alias);
    assert_eq!(
        membership["participations"][0]["entries"],
        json!([{ "date": app.get_date(0), "value": 25, "source": "manual" }]),
    );
}

#[tokio::test]
async fn account_without_an_organization_exports_no_membership() {
    let app = TestApp::start().await;

    let export = app
        .create_account()
        .await
        .get("/me/export")
        .await
        .expect_status(200);

    assert_eq!(export["memberships"], json!([]));
}
