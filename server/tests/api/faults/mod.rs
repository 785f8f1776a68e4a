//! Crashes and outages, against server processes that each test starts on loopback ports.

mod backup;
mod database_outage;
mod dependency_outage;
mod mail_queue;
mod process_exit;
mod proxy;

use serde_json::json;
use uuid::Uuid;

use self::proxy::{Proxy, ProxyMode};
use crate::support::{CapturedMail, Client, TestApp, TestMember, wait_until};

/// Returns an SMTP proxy and the `SMTP_URL` that points at it.
async fn start_smtp_proxy(app: &TestApp, mode: ProxyMode) -> (Proxy, String) {
    let proxy = Proxy::start(app.smtp.address.to_string(), mode).await;
    let url = format!("smtp://{}", proxy.address);
    (proxy, url)
}

async fn request_sign_in_mail(server: &Client, email: &str) {
    server
        .post("/auth/magic", json!({ "email": email }))
        .await
        .expect_status(202);
}

/// Waits until the processes' own workers have delivered `mail_count` messages.
async fn wait_for_mails(app: &TestApp, mail_count: usize) -> Vec<CapturedMail> {
    let mut mails = Vec::new();
    wait_until(&format!("{mail_count} mails arrive"), async || {
        mails.extend(app.smtp.take_mails());
        mails.len() >= mail_count
    })
    .await;
    mails
}

/// Publishes a challenge that `members` joined ten days ago, and that ends in ten days.
async fn start_challenge(app: &TestApp, author: &Client, members: &[TestMember]) -> Uuid {
    let elapsed = chrono::TimeDelta::days(10);
    app.clock.advance(-elapsed);
    let challenge_id = app
        .publish_challenge(author, json!({ "endDate": app.get_date(20) }))
        .await;
    for member in members {
        member.join_challenge(challenge_id).await;
    }
    app.clock.advance(elapsed);
    challenge_id
}
