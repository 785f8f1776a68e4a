use serde_json::json;

use super::{ReminderFixture, START_REMINDER_TIME};

#[tokio::test]
async fn mail_names_the_challenge_but_not_the_member() {
    let fixture = ReminderFixture::start().await;

    fixture.run_job_at(START_REMINDER_TIME).await;

    let mail = fixture.app.take_only_mail().await;
    assert_eq!(mail.subject, "Challenge starts tomorrow: Ten Pages a Day");
    assert!(!mail.text.contains(&fixture.member.alias));
}

#[tokio::test]
async fn mail_links_to_a_page_that_opens_the_challenge() {
    let fixture = ReminderFixture::start().await;
    fixture.run_job_at(START_REMINDER_TIME).await;
    let mail = fixture.app.take_only_mail().await;

    let page = fixture
        .app
        .build_anonymous_client()
        .get(mail.get_link_path())
        .await
        .get_text();

    assert!(page.contains(&format!("tallywell://challenge/{}", fixture.challenge_id)));
}

#[tokio::test]
async fn one_click_unsubscribe_stops_the_mail_and_keeps_the_inbox_reminder() {
    let fixture = ReminderFixture::start().await;
    let app = &fixture.app;
    let later_dates = json!({ "startDate": "2027-03-16", "endDate": "2027-03-29" });
    app.publish_challenge(&fixture.organization.hr, later_dates)
        .await;
    fixture.run_job_at(START_REMINDER_TIME).await;

    app.unsubscribe_from(&app.take_only_mail().await).await;
    fixture.run_job_at("2027-03-15T09:00:00Z").await;

    assert!(app.take_mails().await.is_empty());
    assert_eq!(
        fixture.member.get_json("/notifications").await["unreadCount"],
        2
    );
}

#[tokio::test]
async fn opening_the_unsubscribe_link_changes_nothing() {
    let fixture = ReminderFixture::start().await;
    fixture.run_job_at(START_REMINDER_TIME).await;
    let path = fixture.app.take_only_mail().await.get_unsubscribe_path();

    fixture
        .app
        .build_anonymous_client()
        .get(&path)
        .await
        .expect_status(200);

    assert_eq!(
        fixture.member.get_json("/me").await["member"]["startEmailEnabled"],
        true
    );
}

#[tokio::test]
async fn truncated_unsubscribe_link_is_not_found() {
    let fixture = ReminderFixture::start().await;
    fixture.run_job_at(START_REMINDER_TIME).await;
    let path = fixture.app.take_only_mail().await.get_unsubscribe_path();

    fixture
        .app
        .build_anonymous_client()
        .post_empty(&path[..path.len() - 4])
        .await
        .expect_status(404);
}

#[tokio::test]
async fn deleted_organization_gets_no_mail_before_its_purge() {
    let fixture = ReminderFixture::start().await;
    let hr = &fixture.organization.hr;
    hr.delete("/organizations/current").await.expect_status(204);

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(fixture.app.count_table_rows("reminder_emails").await, 0);
    assert!(fixture.app.take_mails().await.is_empty());
}
