use tallywell_server::mail::{self, Mail, Recipient};

use crate::support::{CapturedMail, TestApp};

async fn deliver_mail(app: &TestApp, mail: &Mail) -> anyhow::Result<()> {
    let recipient = Recipient::Account(app.create_account().await.id);
    mail::deliver(&app.state, &recipient, mail).await
}

async fn capture_mail(mail: Mail) -> CapturedMail {
    let app = TestApp::start().await;
    deliver_mail(&app, &mail).await.unwrap();
    app.take_only_mail().await
}

#[tokio::test]
async fn markup_in_a_paragraph_stays_text() {
    let mail = capture_mail(Mail {
        subject: "Welcome".into(),
        paragraphs: vec!["<b>R&D</b>".into()],
        ..Mail::default()
    })
    .await;

    assert!(mail.text.contains("<b>R&D</b>"));
    assert!(!mail.html.contains("<b>"));
}

#[tokio::test]
async fn line_break_in_a_subject_adds_no_header() {
    let mail = capture_mail(Mail {
        subject: "Welcome\r\nX-Extra: 1".into(),
        ..Mail::default()
    })
    .await;

    assert_eq!(mail.find_header("X-Extra"), None);
}

#[tokio::test]
async fn unsubscribe_url_becomes_one_click_headers() {
    let url = format!("https://tallywell.test/unsubscribe/{}", "a".repeat(120));

    let mail = capture_mail(Mail {
        subject: "Welcome".into(),
        unsubscribe_url: Some(url.clone()),
        ..Mail::default()
    })
    .await;

    assert_eq!(
        mail.find_header("List-Unsubscribe").unwrap(),
        format!("<{url}>")
    );
    assert_eq!(
        mail.find_header("List-Unsubscribe-Post").unwrap(),
        "List-Unsubscribe=One-Click"
    );
}

#[tokio::test]
async fn temporary_refusal_fails_the_job_without_quoting_the_reply() {
    let app = TestApp::start().await;
    app.smtp
        .set_recipient_refusal(Some("451 member@staff.example is busy"));

    let error = deliver_mail(&app, &Mail::default()).await.unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "the SMTP server did not accept the message: reply code 451"
    );
}

#[tokio::test]
async fn unknown_mailbox_is_not_retried() {
    let app = TestApp::start().await;
    app.smtp.set_recipient_refusal(Some("550 no such mailbox"));

    assert!(deliver_mail(&app, &Mail::default()).await.is_ok());
}
