//! Servers that work through a long queue of invitations.

use std::collections::HashSet;

use serde_json::json;
use tallywell_server::billing::extend_subscription;

use super::{ProxyMode, request_sign_in_mail, start_smtp_proxy, wait_for_mails};
use crate::support::TestApp;

async fn enqueue_invitations(app: &TestApp, invitation_count: usize) {
    let organization = app.create_organization().await;
    extend_subscription(&app.pool, organization.id, app.get_date(365), app.now())
        .await
        .unwrap();
    let addresses: Vec<_> = (0..invitation_count)
        .map(|index| format!("invitee{index}@staff.example"))
        .collect();
    organization
        .hr
        .post("/invitations", json!({ "text": addresses.join("\n") }))
        .await
        .expect_status(202);
}

/// The outcome of SIGTERM depends on the worker's state at that instant, so a series of servers
/// gets it, each as soon as it has sent a mail.
#[tokio::test]
async fn busy_servers_exit_on_sigterm_and_each_mail_arrives_once() {
    const INVITATION_COUNT: usize = 500;
    let app = TestApp::start_at_system_time().await;
    enqueue_invitations(&app, INVITATION_COUNT).await;
    let mut mails = Vec::new();

    while mails.len() < INVITATION_COUNT {
        let mut server = app.start_process(&[]).await;
        mails.extend(wait_for_mails(&app, 1).await);
        assert!(server.terminate().await.success(), "{}", server.get_log());
        mails.extend(app.smtp.take_mails());
    }
    // It would resend a mail whose job an earlier server left unfinished.
    let _last_server = app.start_process(&[]).await;
    app.wait_for_workers().await;

    mails.extend(app.smtp.take_mails());
    let recipients: HashSet<_> = mails.iter().map(|mail| &mail.to).collect();
    assert_eq!(
        (mails.len(), recipients.len()),
        (INVITATION_COUNT, INVITATION_COUNT)
    );
}

#[tokio::test]
async fn sign_in_mail_is_sent_ahead_of_queued_invitations() {
    /// Covers the invitations that are in progress or run concurrently with the sign-in mail.
    const FIRST_MAIL_COUNT: usize = 100;
    let app = TestApp::start_at_system_time().await;
    enqueue_invitations(&app, 10_000).await;
    let (smtp_proxy, smtp_url) = start_smtp_proxy(&app, ProxyMode::Stall).await;
    let server = app.start_process(&[("SMTP_URL", &smtp_url)]).await;
    smtp_proxy.wait_for_connection().await;

    request_sign_in_mail(&server.build_anonymous_client(), "member@staff.example").await;
    smtp_proxy.set_mode(ProxyMode::Forward);

    let mails = wait_for_mails(&app, FIRST_MAIL_COUNT).await;
    assert!(
        mails[..FIRST_MAIL_COUNT]
            .iter()
            .any(|mail| mail.to == "member@staff.example")
    );
}
