//! Single-use secrets that prove control of an e-mail address, as a link token and as a code.

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{EmailAddress, SecretToken};
use crate::{error::ApiResult, http::ClientAddress, rate_limit::RateLimit, state::AppState};

pub(super) const SECRET_LIFETIME_MINUTES: i64 = 10;
pub(super) const WRONG_CODE_MESSAGE: &str =
    "That code is wrong or has expired. Check it, or ask for a new one.";
const MAX_CODE_FAILURES_PER_SECRET: i32 = 5;

const MAILS_PER_ADDRESS: RateLimit = RateLimit {
    name: "secretMailsPerAddress",
    max_count: 5,
    window: TimeDelta::minutes(10),
};
/// A whole office can share one IP address, so this only stops bulk abuse.
const MAILS_PER_CLIENT: RateLimit = RateLimit {
    name: "secretMailsPerClient",
    max_count: 2_000,
    window: TimeDelta::minutes(10),
};
const CODE_FAILURES_PER_ADDRESS: RateLimit = RateLimit {
    name: "codeFailuresPerAddress",
    max_count: 15,
    window: TimeDelta::days(1),
};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "auth.secret_purpose", rename_all = "camelCase")]
pub(super) enum Purpose {
    SignIn,
    ChangeEmail,
    DeleteAccount,
}

/// What a secret proves. `account_id` is `None` unless a signed-in account asked for the secret.
pub(super) struct SecretSubject {
    pub purpose: Purpose,
    pub email: EmailAddress,
    pub account_id: Option<Uuid>,
}

pub(super) struct EmailSecret {
    pub token: SecretToken,
    pub code: String,
}

/// Counts a request to mail a secret. Call it whether or not `email` has an account.
pub(super) async fn limit_secret_mail(
    state: &AppState,
    email: &EmailAddress,
    client: ClientAddress,
) -> ApiResult<()> {
    let now = state.clock.now();
    MAILS_PER_ADDRESS
        .consume(&state.pool, email.as_str(), now)
        .await?;
    MAILS_PER_CLIENT
        .consume(&state.pool, client.to_rate_limit_key(), now)
        .await
}

pub(super) async fn create_secret(
    state: &AppState,
    connection: &mut PgConnection,
    subject: &SecretSubject,
) -> sqlx::Result<EmailSecret> {
    let secret = EmailSecret {
        token: SecretToken::generate(),
        code: format!("{:06}", rand::random_range(0..1_000_000)),
    };
    sqlx::query!(
        "INSERT INTO auth.email_secrets (token_hash, code_hash, email, purpose, account_id, expires_at)
        VALUES ($1, $2, $3, $4, $5, $6)",
        secret.token.compute_hash(),
        hash_code(state, &subject.email, &secret.code),
        subject.email.as_str(),
        subject.purpose as Purpose,
        subject.account_id,
        state.clock.now() + TimeDelta::minutes(SECRET_LIFETIME_MINUTES),
    )
    .execute(connection)
    .await?;
    Ok(secret)
}

/// Returns the subject of an unexpired secret without consuming it.
pub(super) async fn find_subject(
    state: &AppState,
    purpose: Purpose,
    token_hash: &[u8],
) -> sqlx::Result<Option<SecretSubject>> {
    sqlx::query_as!(
        SecretSubject,
        r#"SELECT purpose AS "purpose: Purpose", email AS "email: EmailAddress", account_id
        FROM auth.email_secrets WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3"#,
        token_hash,
        purpose as Purpose,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await
}

/// Returns the token hash of the secret whose code is `code`. A mismatch counts as a failure of
/// every secret of `subject`, since it was a guess at each.
pub(super) async fn match_code(
    state: &AppState,
    subject: &SecretSubject,
    code: &str,
) -> ApiResult<Option<Vec<u8>>> {
    let now = state.clock.now();
    CODE_FAILURES_PER_ADDRESS
        .consume(&state.pool, subject.email.as_str(), now)
        .await?;
    let candidates = sqlx::query!(
        r#"UPDATE auth.email_secrets SET failure_count = failure_count + (code_hash <> $4)::integer
        WHERE email = $1 AND purpose = $2 AND account_id IS NOT DISTINCT FROM $3
            AND expires_at > $5 AND failure_count < $6
        RETURNING token_hash, code_hash = $4 AS "is_match!""#,
        subject.email.as_str(),
        subject.purpose as Purpose,
        subject.account_id,
        hash_code(state, &subject.email, code.trim()),
        now,
        MAX_CODE_FAILURES_PER_SECRET,
    )
    .fetch_all(&state.pool)
    .await?;
    let Some(secret) = candidates.into_iter().find(|candidate| candidate.is_match) else {
        return Ok(None);
    };
    CODE_FAILURES_PER_ADDRESS
        .refund(&state.pool, subject.email.as_str())
        .await?;
    Ok(Some(secret.token_hash))
}

/// Deletes every secret of `subject`, and returns whether `token_hash` was among them. Of two
/// concurrent uses of one secret, only one gets `true`.
pub(super) async fn consume_secret(
    connection: &mut PgConnection,
    subject: &SecretSubject,
    token_hash: &[u8],
) -> sqlx::Result<bool> {
    let deleted_hashes = sqlx::query_scalar!(
        "DELETE FROM auth.email_secrets
        WHERE email = $1 AND purpose = $2 AND account_id IS NOT DISTINCT FROM $3
        RETURNING token_hash",
        subject.email.as_str(),
        subject.purpose as Purpose,
        subject.account_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(deleted_hashes.iter().any(|hash| hash == token_hash))
}

/// Returns the address that the account asked to change to.
pub(super) async fn find_pending_email(
    pool: &PgPool,
    account_id: Uuid,
) -> sqlx::Result<Option<EmailAddress>> {
    sqlx::query_scalar!(
        r#"SELECT email AS "email: EmailAddress" FROM auth.email_secrets
        WHERE account_id = $1 AND purpose = 'changeEmail'
        ORDER BY expires_at DESC LIMIT 1"#,
        account_id,
    )
    .fetch_optional(pool)
    .await
}

pub(super) async fn delete_account_secrets(
    connection: &mut PgConnection,
    account_id: Uuid,
    purpose: Purpose,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM auth.email_secrets WHERE account_id = $1 AND purpose = $2",
        account_id,
        purpose as Purpose
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM auth.email_secrets WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    Ok(())
}

/// Includes the server's secret, because a plain hash of six digits is trivial to reverse.
fn hash_code(state: &AppState, email: &EmailAddress, code: &str) -> Vec<u8> {
    Sha256::digest([code, email.as_str(), &state.config.jwt_secret].join("\0")).to_vec()
}
