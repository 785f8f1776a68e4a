//! Sessions and their rotating refresh tokens.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Account, SecretToken};
use crate::{
    error::{ApiError, ApiResult},
    event_stream::{Audience, Event},
    rate_limit::RateLimit,
    state::AppState,
};

/// A session ends when it has not been refreshed for this long.
const SESSION_IDLE_LIFETIME: TimeDelta = TimeDelta::days(90);

const REFRESHES_PER_SESSION: RateLimit = RateLimit {
    name: "refreshesPerSession",
    max_count: 60,
    window: TimeDelta::minutes(10),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SessionTokens {
    /// A JWT that lasts 15 minutes. Its `sub` is the account id.
    access_token: String,
    refresh_token: SecretToken,
}

/// How the account proved its identity.
#[derive(Clone, Copy, PartialEq, Eq)]
pub(super) enum SignInMethod {
    Password,
    EmailSecret,
}

pub(super) async fn start_session(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    method: SignInMethod,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let session_id = sqlx::query_scalar!(
        "INSERT INTO auth.sessions (account_id, email_verified_at, created_at, expires_at)
        VALUES ($1, $2, $3, $4) RETURNING id",
        account_id,
        (method == SignInMethod::EmailSecret).then_some(now),
        now,
        now + SESSION_IDLE_LIFETIME,
    )
    .fetch_one(&mut *connection)
    .await?;
    issue_tokens(
        state,
        connection,
        Account {
            id: account_id,
            session_id,
        },
        None,
    )
    .await
}

/// Exchanges `refresh_token` for new tokens.
///
/// Suppose that token A was exchanged for B, but the response was lost. The app presents A again,
/// which succeeds because B is unused. Once a successor of A has been used, the app has discarded
/// A, so another use of A means that it was copied, and the session is revoked.
pub(super) async fn rotate_refresh_token(
    state: &AppState,
    refresh_token: &SecretToken,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let token_hash = refresh_token.compute_hash();
    let mut transaction = state.pool.begin().await?;
    // The update also locks the session, which serializes its refreshes.
    let account = sqlx::query_as!(
        Account,
        "UPDATE auth.sessions SET expires_at = $3
        WHERE id = (SELECT session_id FROM auth.refresh_tokens WHERE token_hash = $1)
            AND expires_at > $2
        RETURNING account_id AS id, id AS session_id",
        token_hash,
        now,
        now + SESSION_IDLE_LIFETIME,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    let token = sqlx::query!(
        "SELECT parent_hash, superseded_at FROM auth.refresh_tokens WHERE token_hash = $1",
        token_hash,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if token.superseded_at.is_some() {
        transaction.rollback().await?;
        tracing::warn!(session_id = %account.session_id, "refresh token replayed");
        revoke_session(state, refresh_token).await?;
        return Err(ApiError::Unauthorized);
    }

    REFRESHES_PER_SESSION
        .consume(&mut *transaction, account.session_id, now)
        .await?;
    sqlx::query!(
        "UPDATE auth.refresh_tokens SET superseded_at = $2
        WHERE token_hash = $1 AND superseded_at IS NULL",
        token.parent_hash,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let tokens = issue_tokens(state, &mut transaction, account, Some(&token_hash)).await?;
    transaction.commit().await?;
    Ok(tokens)
}

async fn issue_tokens(
    state: &AppState,
    connection: &mut PgConnection,
    account: Account,
    parent_hash: Option<&[u8]>,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let refresh_token = SecretToken::generate();
    sqlx::query!(
        "INSERT INTO auth.refresh_tokens (token_hash, session_id, parent_hash, created_at)
        VALUES ($1, $2, $3, $4)",
        refresh_token.compute_hash(),
        account.session_id,
        parent_hash,
        now,
    )
    .execute(connection)
    .await?;
    let access_token = state
        .token_keys
        .issue_access_token(account.id, account.session_id, now)?;
    Ok(SessionTokens {
        access_token,
        refresh_token,
    })
}

/// Revokes the session that `refresh_token` belongs to, if there is one.
pub(super) async fn revoke_session(
    state: &AppState,
    refresh_token: &SecretToken,
) -> sqlx::Result<()> {
    let account_id = sqlx::query_scalar!(
        "DELETE FROM auth.sessions
        WHERE id = (SELECT session_id FROM auth.refresh_tokens WHERE token_hash = $1)
        RETURNING account_id",
        refresh_token.compute_hash(),
    )
    .fetch_optional(&state.pool)
    .await?;
    match account_id {
        Some(account_id) => close_event_streams(state, account_id).await,
        None => Ok(()),
    }
}

pub(super) async fn revoke_other_sessions(
    executor: impl PgExecutor<'_>,
    account: Account,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM auth.sessions WHERE account_id = $1 AND id <> $2",
        account.id,
        account.session_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Ends the account's event streams. Only sessions that are still valid can reopen theirs.
pub(super) async fn close_event_streams(state: &AppState, account_id: Uuid) -> sqlx::Result<()> {
    let member_ids =
        sqlx::query_scalar!("SELECT id FROM members WHERE account_id = $1", account_id)
            .fetch_all(&state.pool)
            .await?;
    for member_id in member_ids {
        state
            .events
            .publish(Audience::Member(member_id), Event::Membership);
    }
    Ok(())
}

/// What a session can offer as proof of identity.
pub(super) struct SessionProof {
    pub email_verified_at: Option<DateTime<Utc>>,
    pub password_hash: Option<String>,
}

pub(super) async fn get_session_proof(pool: &PgPool, session_id: Uuid) -> ApiResult<SessionProof> {
    sqlx::query_as!(
        SessionProof,
        "SELECT sessions.email_verified_at, accounts.password_hash
        FROM auth.sessions JOIN auth.accounts ON accounts.id = sessions.account_id
        WHERE sessions.id = $1",
        session_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

pub(super) async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM auth.sessions WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!(
        "DELETE FROM auth.refresh_tokens WHERE superseded_at <= $1",
        now - SESSION_IDLE_LIFETIME
    )
    .execute(pool)
    .await?;
    Ok(())
}
