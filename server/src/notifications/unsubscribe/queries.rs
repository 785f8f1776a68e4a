use std::collections::{HashMap, HashSet};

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

/// Returns those of `addresses` that have declined invitations.
pub async fn find_unsubscribed_addresses(
    executor: impl PgExecutor<'_>,
    addresses: &[&EmailAddress],
) -> sqlx::Result<HashSet<EmailAddress>> {
    let addresses_by_hash: HashMap<String, &EmailAddress> = addresses
        .iter()
        .map(|&address| (hash_address(address), address))
        .collect();
    let hashes: Vec<String> = addresses_by_hash.keys().cloned().collect();
    let stored_hashes = sqlx::query_scalar!(
        "SELECT address_hash FROM unsubscribed_addresses WHERE address_hash = ANY($1)",
        &hashes,
    )
    .fetch_all(executor)
    .await?;
    Ok(stored_hashes
        .iter()
        .map(|hash| addresses_by_hash[hash].clone())
        .collect())
}
