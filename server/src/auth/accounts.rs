//! Queries on `auth.accounts`.

use sqlx::PgExecutor;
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
