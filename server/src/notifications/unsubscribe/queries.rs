use sqlx::PgExecutor;

use super::links::{MailingList, hash_address};
use crate::auth::EmailAddress;

pub async fn unsubscribe(executor: impl PgExecutor<'_>, list: &MailingList) -> sqlx::Result<()> {
    let query = match list {
        MailingList::StartReminders { account_id } => sqlx::query!(
            "UPDATE members SET start_email_enabled = false WHERE account_id = $1",
            account_id,
        ),
        MailingList::Invitations { address_hash } => sqlx::query!(
            "INSERT INTO unsubscribed_addresses (address_hash) VALUES ($1) ON CONFLICT DO NOTHING",
            address_hash,
        ),
    };
    query.execute(executor).await?;
    Ok(())
}

/// Whether `address` has declined invitations.
pub async fn is_unsubscribed(
    executor: impl PgExecutor<'_>,
    address: &EmailAddress,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM unsubscribed_addresses WHERE address_hash = $1) AS "exists!""#,
        hash_address(address),
    )
    .fetch_one(executor)
    .await
}
