//! Outgoing mail. Features describe a [`Mail`] and enqueue it; a job renders and sends it.

mod mailer;

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub use self::mailer::Mailer;
use self::mailer::SendError;
pub use crate::web_page::Link;
use crate::{
    auth::{self, EmailAddress},
    jobs::{self, Job, Priority},
    notifications,
    state::AppState,
};

/// The content of a message. Every field is plain text, which the HTML part escapes.
#[derive(Clone, Default, Serialize, Deserialize)]
pub struct Mail {
    /// Also the heading of the body.
    pub subject: String,
    pub paragraphs: Vec<String>,
    /// A code for the recipient to type, shown large.
    pub code: Option<String>,
    pub button: Option<Link>,
    /// Small print below the button.
    pub footnote: Option<String>,
    /// A URL that unsubscribes on POST (RFC 8058) and shows a confirmation page on GET.
    pub unsubscribe_url: Option<String>,
}

/// Whether a recipient gets the mail is decided at delivery. A request can therefore enqueue a job
/// for any address, and its duration reveals nothing about the address.
#[derive(Clone, Serialize, Deserialize)]
pub enum Recipient {
    /// An account id. The address is read at delivery, so the queue does not hold it.
    Account(Uuid),
    Address(EmailAddress),
    /// An address that gets the mail only if it has an account.
    AccountHolder(EmailAddress),
    /// An address that gets the mail unless it has unsubscribed from invitations.
    Invitee(EmailAddress),
    /// The mail is discarded.
    Nobody,
}

impl Recipient {
    async fn find_address(&self, pool: &PgPool) -> sqlx::Result<Option<EmailAddress>> {
        Ok(match self {
            Self::Account(account_id) => auth::find_email(pool, *account_id).await?,
            Self::Address(address) => Some(address.clone()),
            Self::AccountHolder(address) => {
                let account_id = auth::find_account_id(pool, address).await?;
                account_id.is_some().then(|| address.clone())
            }
            Self::Invitee(address) => {
                let is_unsubscribed = notifications::is_unsubscribed(pool, address).await?;
                (!is_unsubscribed).then(|| address.clone())
            }
            Self::Nobody => None,
        })
    }
}

/// Enqueues `mail` in the caller's transaction.
pub async fn enqueue(
    connection: &mut PgConnection,
    recipient: Recipient,
    mail: Mail,
) -> anyhow::Result<()> {
    jobs::enqueue(connection, build_job((recipient, mail))).await
}

/// Enqueues a mailing, which yields to mail from [`enqueue`].
pub async fn enqueue_bulk(
    connection: &mut PgConnection,
    mails: Vec<(Recipient, Mail)>,
) -> anyhow::Result<()> {
    let jobs: Vec<Job> = mails.into_iter().map(build_job).collect();
    jobs::enqueue_all(connection, &jobs, Priority::Bulk).await
}

fn build_job((recipient, mail): (Recipient, Mail)) -> Job {
    Job::SendMail {
        recipient,
        mail: Box::new(mail),
    }
}

/// Sends `mail`. Fails only if a retry can succeed.
pub async fn deliver(state: &AppState, recipient: &Recipient, mail: &Mail) -> anyhow::Result<()> {
    let Some(address) = recipient.find_address(&state.pool).await? else {
        return Ok(());
    };
    match state.mailer.send(&address, mail).await {
        Err(error @ SendError::Undeliverable(_)) => {
            tracing::warn!(%error, "mail discarded");
            Ok(())
        }
        result => Ok(result?),
    }
}
