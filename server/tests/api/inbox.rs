use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::notifications::{
    NewNotification, NotificationContent, Reaction, create_notification,
};

use crate::support::{TestApp, TestMember, TestOrganization};

/// Notifies `member` one second after the previous notification.
async fn notify_member(
    app: &TestApp,
    organization: &TestOrganization,
    member: &TestMember,
    content: NotificationContent,
) {
    app.clock.advance(TimeDelta::seconds(1));
    let notification = NewNotification {
        organization_id: organization.id,
        member_ids: &[member.id],
        challenge_id: None,
        content,
    };
    create_notification(
        &mut app.pool.acquire().await.unwrap(),
        &notification,
        app.now(),
    )
    .await
    .unwrap();
}

#[tokio::test]
async fn inbox_is_paged_newest_first() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let contents = [
        NotificationContent::AliasReset,
        NotificationContent::ResultsFinal,
        NotificationContent::PrizeWon,
    ];
    for content in contents {
        notify_member(&app, &organization, &organization.hr, content).await;
    }

    let pages = organization
        .hr
        .collect_pages("/notifications?limit=2", "/kind")
        .await;

    assert_eq!(pages, json!([["prizeWon", "resultsFinal"], ["aliasReset"]]));
}

#[tokio::test]
async fn cheer_shows_the_senders_current_alias() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let sender = app.create_employee(&organization).await;
    let cheer = NotificationContent::Cheer {
        sender_id: sender.id,
        reaction: Reaction::Fire,
    };
    notify_member(&app, &organization, &organization.hr, cheer).await;

    sender
        .update_profile(json!({ "alias": "NewOwl", "avatar": "owl" }))
        .await;

    let expected = json!({ "senderAlias": "NewOwl", "senderAvatar": "owl", "reaction": "fire" });
    assert_eq!(
        organization.hr.get_json("/notifications").await["items"][0]["cheer"],
        expected
    );
}

#[tokio::test]
async fn marking_as_read_affects_only_the_caller() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let member = app.create_employee(&organization).await;
    for recipient in [&member, &organization.hr] {
        notify_member(
            &app,
            &organization,
            recipient,
            NotificationContent::AliasReset,
        )
        .await;
    }

    member
        .post_empty("/notifications/read")
        .await
        .expect_status(204);

    let inbox = member.get_json("/notifications").await;
    assert_eq!(inbox["unreadCount"], 0);
    assert_eq!(inbox["items"][0]["isRead"], true);
    assert_eq!(
        organization.hr.get_json("/notifications").await["unreadCount"],
        1
    );
}

#[tokio::test]
async fn notification_is_deleted_after_ninety_days() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    notify_member(
        &app,
        &organization,
        &organization.hr,
        NotificationContent::AliasReset,
    )
    .await;
    notify_member(
        &app,
        &organization,
        &organization.hr,
        NotificationContent::PrizeWon,
    )
    .await;

    app.clock
        .advance(TimeDelta::days(90) - TimeDelta::seconds(1));
    app.run_due_jobs().await;

    assert_eq!(
        organization
            .hr
            .collect_pages("/notifications?limit=9", "/kind")
            .await,
        json!([["prizeWon"]])
    );
}
