use serde_json::json;

use crate::support::{TestApp, pluck_values};

#[tokio::test]
async fn export_holds_the_callers_entries_and_no_one_elses() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;
    let challenge_id = app.publish_challenge(&organization.hr, json!({})).await;
    for (participant, value) in [(&organization.hr, 40), (&member, 25)] {
        participant.join_challenge(challenge_id).await;
        app.log_entry(participant, challenge_id, value).await;
    }

    let export = member.get_json("/me/export").await;

    let membership = &export["memberships"][0];
    assert_eq!(membership["alias"], member.alias);
    let entries = &membership["participations"][0]["entries"];
    assert_eq!(pluck_values(entries, "/date"), json!([app.get_date(0)]));
    assert_eq!(pluck_values(entries, "/value"), json!([25]));
}

#[tokio::test]
async fn export_holds_the_whole_inbox() {
    let app = TestApp::start().await;
    let employee = app.create_scenario().await.employee;

    let export = employee.get_json("/me/export").await;

    let exported = export["memberships"][0]["notifications"]
        .as_array()
        .unwrap();
    let inbox = employee.get_json("/notifications").await;
    assert_eq!(exported.len(), inbox["items"].as_array().unwrap().len());
    assert!(exported.iter().any(|item| item["kind"] == "prize_won"));
}

#[tokio::test]
async fn export_holds_what_the_member_created_and_reported() {
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;

    for (member, field, expected_count) in [
        (&scenario.employee, "contentReports", 1),
        (&scenario.organization.hr, "createdChallenges", 4),
        (&scenario.organization.hr, "createdReports", 1),
    ] {
        let export = member.get_json("/me/export").await;
        let items = export["memberships"][0][field].as_array().unwrap();
        assert_eq!(items.len(), expected_count, "{field}");
    }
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
