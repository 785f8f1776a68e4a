use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::{Connection, ConnectionStatus, Provider};
use crate::auth::Caller;

pub(super) async fn get_connection(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    provider: Provider,
) -> sqlx::Result<Connection> {
    sqlx::query_as!(
        Connection,
        r#"SELECT status AS "status: ConnectionStatus", last_sync_at
        FROM connections WHERE member_id = $1 AND provider = $2"#,
        member_id,
        provider as Provider,
    )
    .fetch_optional(executor)
    .await
    .map(Option::unwrap_or_default)
}

/// Disconnecting also clears the last sync and the Strava athlete id.
pub async fn set_status(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    provider: Provider,
    status: ConnectionStatus,
) -> sqlx::Result<()> {
    let query = match status {
        ConnectionStatus::Disconnected => sqlx::query!(
            "DELETE FROM connections WHERE member_id = $1 AND provider = $2",
            caller.member_id,
            provider as Provider,
        ),
        _ => sqlx::query!(
            "INSERT INTO connections (organization_id, member_id, provider, status)
            VALUES ($1, $2, $3, $4)
            ON CONFLICT (member_id, provider) DO UPDATE SET status = excluded.status",
            caller.organization_id,
            caller.member_id,
            provider as Provider,
            status as ConnectionStatus,
        ),
    };
    query.execute(executor).await?;
    Ok(())
}

/// Records a successful sync, which also shows that the provider is connected.
pub async fn record_sync(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    provider: Provider,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO connections (organization_id, member_id, provider, status, last_sync_at)
        VALUES ($1, $2, $3, 'connected', $4)
        ON CONFLICT (member_id, provider) DO UPDATE SET status = 'connected', last_sync_at = $4",
        caller.organization_id,
        caller.member_id,
        provider as Provider,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
