use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Avatar, NewMember};
use crate::auth::Role;
use crate::organizations::DisplayName;

pub async fn insert_member(
    connection: &mut PgConnection,
    member: &NewMember,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO members
             (organization_id, account_id, team_id, alias, alias_key, avatar, role,
              time_zone, joined_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        member.organization_id,
        member.account_id,
        member.team_id,
        member.alias.text,
        member.alias.key,
        member.avatar as Avatar,
        member.role as Role,
        member.time_zone.as_str(),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends the account's membership of a deleted organization whose rows are not yet erased.
pub async fn end_closed_membership(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET access_ended_at = closed_at FROM organizations
         WHERE account_id = $1 AND access_ended_at IS NULL
           AND organizations.id = organization_id AND closed_at IS NOT NULL",
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_alias_taken(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    alias_key: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM members
               WHERE organization_id = $1 AND alias_key = $2 AND removed_at IS NULL
           ) AS "is_taken!""#,
        organization_id,
        alias_key,
    )
    .fetch_one(executor)
    .await
}

pub async fn set_alias(
    connection: &mut PgConnection,
    member_id: Uuid,
    alias: &DisplayName,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET alias = $2, alias_key = $3 WHERE id = $1 AND removed_at IS NULL",
        member_id,
        alias.text,
        alias.key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_role(
    connection: &mut PgConnection,
    member_id: Uuid,
    role: Role,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET role = $2 WHERE id = $1",
        member_id,
        role as Role
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists the members that others see in the team.
pub async fn list_team_member_ids(
    connection: &mut PgConnection,
    organization_id: Uuid,
    team_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM members WHERE organization_id = $1 AND team_id = $2 AND removed_at IS NULL",
        organization_id,
        team_id,
    )
    .fetch_all(connection)
    .await
}

/// Lists the accounts of the HR admins who have access.
pub async fn list_hr_account_ids(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM members JOIN organizations ON organizations.id = organization_id
         WHERE organization_id = $1 AND role = 'hr' AND access_ended_at IS NULL
           AND closed_at IS NULL",
        organization_id,
    )
    .fetch_all(executor)
    .await
}
