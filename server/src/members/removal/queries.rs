use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::members::alias::FORMER_MEMBER_ALIAS;

pub struct Membership {
    pub id: Uuid,
    pub organization_id: Uuid,
}

/// Returns the account's member in the organization, if it has access.
pub async fn find_member_id(
    connection: &mut PgConnection,
    organization_id: Uuid,
    account_id: Option<Uuid>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM members
         WHERE organization_id = $1 AND account_id = $2 AND access_ended_at IS NULL",
        organization_id,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

/// Ends the member's access. Returns the member's account, unless `member_id` is `None` or the
/// access had already ended.
/// `removal_due_at` schedules the visible removal.
pub async fn end_access(
    connection: &mut PgConnection,
    member_id: Option<Uuid>,
    removal_due_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE members SET access_ended_at = $3, removal_due_at = $2, push_token = NULL
         WHERE id = $1 AND access_ended_at IS NULL
         RETURNING account_id",
        member_id,
        removal_due_at,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Turns members whose access has ended into former members.
pub async fn mark_removed(
    connection: &mut PgConnection,
    member_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET removed_at = $3, removal_due_at = NULL, alias = $2, alias_key = '',
                            role = 'employee'
         WHERE id = ANY($1)",
        member_ids,
        FORMER_MEMBER_ALIAS,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_organizations_with_due_removals(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT organization_id FROM members WHERE removal_due_at <= $1",
        now
    )
    .fetch_all(executor)
    .await
}

pub async fn list_due_member_ids(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM members WHERE organization_id = $1 AND removal_due_at <= $2",
        organization_id,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Lists the account's current and former memberships, in the order in which to lock them.
pub async fn list_memberships(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query_as!(
        Membership,
        "SELECT id, organization_id FROM members
         WHERE account_id = $1 ORDER BY organization_id, id",
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_member(connection: &mut PgConnection, member_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM members WHERE id = $1", member_id)
        .execute(connection)
        .await?;
    Ok(())
}
