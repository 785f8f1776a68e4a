use serde_json::json;

use super::{START_REMINDER_TIME, Scenario};

#[tokio::test]
async fn mail_names_the_challenge_but_not_the_member() {
    let scenario = Scenario::start().await;

    scenario.run_job_at(START_REMINDER_TIME).await;

    let mail = scenario.app.take_only_mail().await;
    assert_eq!(mail.subject, "Challenge starts tomorrow: Ten Pages a Day");
    assert!(!mail.text.contains(&scenario.member.alias));
}

#[tokio::test]
async fn mail_links_to_a_page_that_opens_the_challenge() {
    let scenario = Scenario::start().await;
    scenario.run_job_at(START_REMINDER_TIME).await;
    let mail = scenario.app.take_only_mail().await;

    let page = scenario
        .app
        .anonymous()
        .get(mail.get_link_path())
        .await
        .get_text();

    assert!(page.contains(&format!("tallywell://challenge/{}", scenario.challenge_id)));
}

#[tokio::test]
async fn one_click_unsubscribe_stops_the_mail_and_keeps_the_inbox_reminder() {
    let scenario = Scenario::start().await;
    let app = &scenario.app;
    let later_dates = json!({ "startDate": "2027-03-16", "endDate": "2027-03-29" });
    app.publish_challenge(&scenario.organization.hr, later_dates)
        .await;
    scenario.run_job_at(START_REMINDER_TIME).await;

    app.unsubscribe_from(&app.take_only_mail().await).await;
    scenario.run_job_at("2027-03-15T09:00:00Z").await;

    assert!(app.take_mails().await.is_empty());
    assert_eq!(
        scenario.member.get_json("/notifications").await["unreadCount"],
        2
    );
}

#[tokio::test]
async fn opening_the_unsubscribe_link_changes_nothing() {
    let scenario = Scenario::start().await;
    scenario.run_job_at(START_REMINDER_TIME).await;
    let path = scenario.app.take_only_mail().await.get_unsubscribe_path();

    scenario.app.anonymous().get(&path).await.expect_status(200);

    assert_eq!(
        scenario.member.get_json("/me").await["member"]["startEmailEnabled"],
        true
    );
}

#[tokio::test]
async fn truncated_unsubscribe_link_is_not_found() {
    let scenario = Scenario::start().await;
    scenario.run_job_at(START_REMINDER_TIME).await;
    let path = scenario.app.take_only_mail().await.get_unsubscribe_path();

    scenario
        .app
        .anonymous()
        .post_empty(&path[..path.len() - 4])
        .await
        .expect_status(404);
}
