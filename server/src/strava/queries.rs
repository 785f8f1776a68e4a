use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::{
    auth::{Caller, SecretToken},
    connections::ConnectionStatus,
};

/// Replaces any earlier authorization in progress, so each member has at most one row.
pub(super) async fn store_oauth_state(
    pool: &PgPool,
    caller: &Caller,
    oauth_state: &SecretToken,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO strava_authorizations (organization_id, member_id, state_hash, expires_at)
        VALUES ($1, $2, $3, $4)
        ON CONFLICT (member_id) DO UPDATE SET state_hash = $3, expires_at = $4",
        caller.organization_id,
        caller.member_id,
        oauth_state.compute_hash(),
        expires_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns whether `oauth_state` was issued to the member and is unexpired and unused.
pub(super) async fn consume_oauth_state(
    pool: &PgPool,
    member_id: Uuid,
    oauth_state: &SecretToken,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let deletion = sqlx::query!(
        "DELETE FROM strava_authorizations WHERE member_id = $1 AND state_hash = $2 AND expires_at > $3",
        member_id,
        oauth_state.compute_hash(),
        now,
    )
    .execute(pool)
    .await?;
    Ok(deletion.rows_affected() == 1)
}

pub(super) async fn connect_athlete(
    pool: &PgPool,
    caller: &Caller,
    athlete_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO connections (organization_id, member_id, provider, status, strava_athlete_id)
        VALUES ($1, $2, 'strava', 'connected', $3)
        ON CONFLICT (member_id, provider) DO UPDATE SET status = 'connected', strava_athlete_id = $3",
        caller.organization_id,
        caller.member_id,
        athlete_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) struct ConnectedMember {
    pub organization_id: Uuid,
    pub member_id: Uuid,
}

/// Sets the athlete's connections to `error`, erases the athlete id, and returns their members.
pub(super) async fn mark_athlete_revoked(
    executor: impl PgExecutor<'_>,
    athlete_id: &str,
) -> sqlx::Result<Vec<ConnectedMember>> {
    sqlx::query_as!(
        ConnectedMember,
        "UPDATE connections SET status = 'error', strava_athlete_id = NULL
        WHERE strava_athlete_id = $1
        RETURNING organization_id, member_id",
        athlete_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns the connection's status, which stays fixed for the rest of the executor's transaction.
pub(super) async fn lock_status(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
) -> sqlx::Result<ConnectionStatus> {
    sqlx::query_scalar!(
        r#"SELECT status AS "status: ConnectionStatus" FROM connections
        WHERE member_id = $1 AND provider = 'strava' FOR NO KEY UPDATE"#,
        member_id,
    )
    .fetch_optional(executor)
    .await
    .map(Option::unwrap_or_default)
}
