//! Queries on `auth.accounts`.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::EmailAddress;

pub struct AccountDetails {
    pub email: String,
    pub has_password: bool,
}

pub async fn get_account_details(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<AccountDetails> {
    sqlx::query_as!(
        AccountDetails,
        r#"SELECT email, password_hash IS NOT NULL AS "has_password!"
        FROM auth.accounts WHERE id = $1"#,
        account_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn find_account_id(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM auth.accounts WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_email(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<Option<EmailAddress>> {
    sqlx::query_scalar!(
        r#"SELECT email AS "email: EmailAddress" FROM auth.accounts WHERE id = $1"#,
        account_id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) struct Credentials {
    pub account_id: Uuid,
    pub password_hash: Option<String>,
}

pub(super) async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS account_id, password_hash FROM auth.accounts WHERE email = $1",
        email.as_str(),
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn find_or_create_account(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> sqlx::Result<Credentials> {
    // `DO NOTHING` would return no row for an existing account.
    sqlx::query_as!(
        Credentials,
        "INSERT INTO auth.accounts (email, created_at) VALUES ($1, $2)
        ON CONFLICT (email) DO UPDATE SET email = excluded.email
        RETURNING id AS account_id, password_hash",
        email.as_str(),
        now,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn update_password_hash(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE auth.accounts SET password_hash = $2 WHERE id = $1",
        account_id,
        password_hash
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn update_email(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    email: &EmailAddress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE auth.accounts SET email = $2 WHERE id = $1",
        account_id,
        email.as_str()
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Blocks the account from joining an organization until the transaction ends.
pub(super) async fn lock_account(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM auth.accounts WHERE id = $1 FOR UPDATE",
        account_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

/// Also deletes the address's sign-in and deletion secrets, which reference no account.
pub(super) async fn delete_account(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH account AS (DELETE FROM auth.accounts WHERE id = $1 RETURNING email)
        DELETE FROM auth.email_secrets USING account
        WHERE email_secrets.email = account.email AND account_id IS NULL",
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
