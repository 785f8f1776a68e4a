//! Renders a [`Mail`] and submits it over SMTP.

use std::time::Duration;

use anyhow::Context;
use askama::Template;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{
        Mailbox, MultiPart,
        header::{HeaderName, HeaderValue},
    },
    transport::smtp,
};
use uuid::Uuid;

use super::Mail;
use crate::{auth::EmailAddress, config::MailConfig};

const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Reply codes that reject the mailbox or the message. Other permanent codes, such as 535 for
/// wrong credentials, are retried because the operator can correct their cause.
const UNDELIVERABLE_REPLY_CODES: [u16; 5] = [501, 550, 551, 552, 553];

/// The descriptions omit the SMTP server's reply text, which often quotes the recipient.
#[derive(Debug, thiserror::Error)]
pub enum SendError {
    #[error("the message is undeliverable: {0}")]
    Undeliverable(String),
    #[error("the SMTP server did not accept the message: {0}")]
    Transport(String),
}

impl From<smtp::Error> for SendError {
    fn from(error: smtp::Error) -> Self {
        match error.status().map(u16::from) {
            Some(code) if UNDELIVERABLE_REPLY_CODES.contains(&code) => {
                Self::Undeliverable(format!("reply code {code}"))
            }
            Some(code) => Self::Transport(format!("reply code {code}")),
            None => Self::Transport(error.to_string()),
        }
    }
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    mail: &'a Mail,
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    mail: &'a Mail,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: transport.build(),
            sender: config.sender.clone(),
        })
    }

    pub async fn send(&self, recipient: &EmailAddress, mail: &Mail) -> Result<(), SendError> {
        let message = self
            .build_message(recipient, mail)
            .map_err(|error| SendError::Undeliverable(error.to_string()))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| SendError::Transport(format!("no reply within {SEND_TIMEOUT:?}")))??;
        Ok(())
    }

    fn build_message(&self, recipient: &EmailAddress, mail: &Mail) -> anyhow::Result<Message> {
        let mut builder = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.as_str().parse()?))
            .subject(&mail.subject)
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .raw_header(build_header("Auto-Submitted", "auto-generated"));
        if let Some(url) = &mail.unsubscribe_url {
            builder = builder
                .raw_header(build_header("List-Unsubscribe", &format!("<{url}>")))
                .raw_header(build_header(
                    "List-Unsubscribe-Post",
                    "List-Unsubscribe=One-Click",
                ));
        }
        let body = MultiPart::alternative_plain_html(
            TextBody { mail }.render()?,
            HtmlBody { mail }.render()?,
        );
        Ok(builder.multipart(body)?)
    }
}

fn build_header(name: &'static str, value: &str) -> HeaderValue {
    HeaderValue::new(HeaderName::new_from_ascii_str(name), value.to_owned())
}
