use chrono::TimeDelta;
use serde_json::Value;
use tallywell_server::auth::Role;
use tallywell_server::billing::extend_subscription;
use uuid::Uuid;

use crate::support::{TestApp, TestOrganization};

async fn get_plan(organization: &TestOrganization) -> Value {
    organization.hr.get_json("/me").await["organization"].take()
}

async fn extend_subscription_through(
    app: &TestApp,
    organization_id: Uuid,
    last_date: &str,
) -> anyhow::Result<()> {
    extend_subscription(&app.pool, organization_id, last_date.parse()?, app.now()).await?;
    Ok(())
}

/// Runs the jobs twice at `timestamp` and returns the subjects of the mail that they sent.
async fn collect_subjects_at(app: &TestApp, timestamp: &str) -> Vec<String> {
    app.clock.set(timestamp);
    app.run_due_jobs().await;
    app.run_due_jobs().await;
    app.take_mails()
        .await
        .into_iter()
        .map(|mail| mail.subject)
        .collect()
}

#[tokio::test]
async fn trial_expires_after_fourteen_days() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;

    app.clock.advance(TimeDelta::days(14));

    assert_eq!(get_plan(&organization).await["planStatus"], "expired");
}

#[tokio::test]
async fn subscription_request_leaves_the_plan_unchanged() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let plan = hr
        .post_empty("/subscription-requests")
        .await
        .expect_status(202);

    assert_eq!(plan["planStatus"], "trial");
    assert_eq!(plan["subscriptionRequestedAt"], "2027-03-10T12:00:00Z");
}

#[tokio::test]
async fn repeated_requests_send_the_operator_one_mail() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let hr = &organization.hr;

    for _ in 0..2 {
        hr.post_empty("/subscription-requests")
            .await
            .expect_status(202);
    }

    let mail = app.take_only_mail().await;
    assert_eq!(mail.to, "operator@tallywell.test");
    assert!(
        mail.text
            .contains(&format!("extend-subscription {}", organization.id))
    );
    assert!(mail.text.contains(&hr.account.email));
}

#[tokio::test]
async fn extension_activates_an_expired_plan_through_the_last_date() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.clock.advance(TimeDelta::days(20));
    organization
        .hr
        .post_empty("/subscription-requests")
        .await
        .expect_status(202);

    extend_subscription_through(&app, organization.id, "2027-12-31")
        .await
        .unwrap();

    let plan = get_plan(&organization).await;
    assert_eq!(plan["planStatus"], "active");
    assert_eq!(plan["planEndsAt"], "2028-01-01T00:00:00Z");
    assert_eq!(plan["subscriptionRequestedAt"], Value::Null);
}

#[tokio::test]
async fn extension_to_a_past_date_is_refused() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;

    let error = extend_subscription_through(&app, organization.id, "2027-03-09")
        .await
        .unwrap_err();

    assert_eq!(error.to_string(), "LAST_DATE 2027-03-09 is in the past");
}

#[tokio::test]
async fn extension_of_an_unknown_organization_names_the_id() {
    let app = TestApp::start().await;
    let organization_id = Uuid::new_v4();

    let error = extend_subscription_through(&app, organization_id, "2027-12-31")
        .await
        .unwrap_err();

    assert!(error.to_string().contains(&organization_id.to_string()));
}

#[tokio::test]
async fn notices_are_sent_once_seven_days_and_one_day_before_the_trial_ends() {
    let app = TestApp::start().await;
    app.create_organization().await;
    let notice = ["Your Tallywell trial ends on 24 March 2027"];

    assert!(
        collect_subjects_at(&app, "2027-03-17T11:59:00Z")
            .await
            .is_empty()
    );
    assert_eq!(
        collect_subjects_at(&app, "2027-03-17T12:00:00Z").await,
        notice
    );
    assert!(
        collect_subjects_at(&app, "2027-03-23T11:59:00Z")
            .await
            .is_empty()
    );
    assert_eq!(
        collect_subjects_at(&app, "2027-03-23T12:00:00Z").await,
        notice
    );
    assert!(
        collect_subjects_at(&app, "2027-03-25T12:00:00Z")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn notices_follow_an_extended_plan() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;

    extend_subscription_through(&app, organization.id, "2027-06-30")
        .await
        .unwrap();

    assert!(
        collect_subjects_at(&app, "2027-03-23T12:00:00Z")
            .await
            .is_empty()
    );
    assert_eq!(
        collect_subjects_at(&app, "2027-06-24T00:00:00Z").await,
        ["Your Tallywell subscription ends on 30 June 2027"],
    );
}

#[tokio::test]
async fn notice_is_sent_to_every_hr_admin_and_no_other_member() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let second_hr = app.create_member(organization.team_id, Role::Hr).await;
    app.create_member(organization.team_id, Role::Leader).await;

    app.clock.advance(TimeDelta::days(7));
    app.run_due_jobs().await;

    let mut recipients: Vec<String> = app
        .take_mails()
        .await
        .into_iter()
        .map(|mail| mail.to)
        .collect();
    let mut expected = [organization.hr.account.email, second_hr.account.email];
    recipients.sort();
    expected.sort();
    assert_eq!(recipients, expected);
}
