use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{Organization, OrganizationChanges};
use crate::billing::{Plan, TRIAL_DURATION};
use crate::time_zone::TimeZone;

pub async fn insert_organization(
    connection: &mut PgConnection,
    name: &str,
    time_zone: &TimeZone,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO organizations (name, time_zone, trial_ends_at, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id",
        name,
        time_zone.as_str(),
        now + TRIAL_DURATION,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn get_organization(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Organization> {
    let row = sqlx::query!(
        r#"SELECT name, time_zone AS "time_zone: TimeZone", headcount, trial_ends_at,
                  subscription_ends_at, subscription_requested_at, created_at
           FROM organizations WHERE id = $1"#,
        organization_id,
    )
    .fetch_one(executor)
    .await?;
    let plan = Plan {
        trial_ends_at: row.trial_ends_at,
        subscription_ends_at: row.subscription_ends_at,
    };
    Ok(Organization {
        id: organization_id,
        name: row.name,
        time_zone: row.time_zone,
        headcount: row.headcount,
        plan_status: plan.get_status(now),
        plan_ends_at: plan.get_end(),
        trial_ends_at: row.trial_ends_at,
        subscription_ends_at: row.subscription_ends_at,
        subscription_requested_at: row.subscription_requested_at,
        created_at: row.created_at,
    })
}

pub async fn update_organization(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    changes: &OrganizationChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE organizations SET
             name = coalesce($2, name),
             time_zone = coalesce($3, time_zone),
             headcount = CASE WHEN $4 THEN $5 ELSE headcount END,
             is_checklist_dismissed = coalesce($6, is_checklist_dismissed)
         WHERE id = $1",
        organization_id,
        changes.name,
        changes.time_zone.as_ref().map(TimeZone::as_str),
        changes.headcount.is_some(),
        changes.headcount.flatten(),
        changes.is_checklist_dismissed,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_invites(
    connection: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM invites WHERE organization_id = $1",
        organization_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_closed(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE organizations SET closed_at = $2 WHERE id = $1",
        organization_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes up to `limit` members with their own rows, and returns how many.
pub async fn delete_members(
    connection: &mut PgConnection,
    organization_id: Uuid,
    limit: i64,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM members
         WHERE id = ANY(ARRAY(SELECT id FROM members WHERE organization_id = $1 LIMIT $2))",
        organization_id,
        limit,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

pub async fn delete_organization(
    connection: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM organizations WHERE id = $1", organization_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn count_members(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM members
           WHERE organization_id = $1 AND removed_at IS NULL"#,
        organization_id,
    )
    .fetch_one(executor)
    .await
}
