//! Deletes an organization in two steps, since a large one takes longer than a request may.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries;
use crate::jobs::{self, Job};
use crate::state::AppState;
use crate::totals::lock_organization;

/// The number of members whose data one transaction deletes.
const PURGE_BATCH_SIZE: i64 = 500;

/// Ends everyone's access at once, and enqueues [`purge_organization`].
pub async fn close_organization(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    queries::delete_invites(connection, organization_id).await?;
    queries::mark_closed(connection, organization_id, now).await?;
    jobs::enqueue(connection, Job::PurgeOrganization { organization_id }).await
}

/// Deletes a closed organization's rows. An interrupted run keeps its progress.
pub async fn purge_organization(state: &AppState, organization_id: Uuid) -> anyhow::Result<()> {
    loop {
        let mut transaction = state.pool.begin().await?;
        lock_organization(&mut transaction, organization_id).await?;
        let deleted_count =
            queries::delete_members(&mut transaction, organization_id, PURGE_BATCH_SIZE).await?;
        if deleted_count == 0 {
            queries::delete_organization(&mut transaction, organization_id).await?;
            return Ok(transaction.commit().await?);
        }
        transaction.commit().await?;
    }
}
