use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::InvitationBatch;

pub async fn insert_batch(
    connection: &mut PgConnection,
    organization_id: Uuid,
    invitation_count: i32,
    expires_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> sqlx::Result<InvitationBatch> {
    sqlx::query_as!(
        InvitationBatch,
        "INSERT INTO invitation_batches (organization_id, invitation_count, expires_at, created_at)
         VALUES ($1, $2, $3, $4)
         RETURNING id, invitation_count, created_at, expires_at, revoked_at",
        organization_id,
        invitation_count,
        expires_at,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Lists batches, newest first, after the `(created_at, id)` cursor.
pub async fn list_batches(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<InvitationBatch>> {
    let (cursor_created_at, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        InvitationBatch,
        "SELECT id, invitation_count, created_at, expires_at, revoked_at FROM invitation_batches
         WHERE organization_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        organization_id,
        cursor_created_at,
        cursor_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Marks the batch as revoked and deletes its invites. Returns whether the batch exists.
pub async fn revoke_batch(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    batch_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH deleted_invites AS (DELETE FROM invites WHERE organization_id = $1 AND batch_id = $2)
         UPDATE invitation_batches SET revoked_at = coalesce(revoked_at, $3)
         WHERE organization_id = $1 AND id = $2",
        organization_id,
        batch_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_expired_invites(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM invites WHERE batch_id IS NOT NULL AND expires_at <= $1",
        now
    )
    .execute(executor)
    .await?;
    Ok(())
}
