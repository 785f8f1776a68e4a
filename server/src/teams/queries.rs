use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{Team, TeamOption};
use crate::organizations::DisplayName;

pub const NAME_CONSTRAINT: &str = "teams_name_key";

/// Returns the ids of the new teams in the order of `names`.
pub async fn insert_teams(
    connection: &mut PgConnection,
    organization_id: Uuid,
    names: &[DisplayName],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let ids: Vec<Uuid> = names.iter().map(|_| Uuid::new_v4()).collect();
    let (texts, keys): (Vec<String>, Vec<String>) = names
        .iter()
        .map(|name| (name.text.clone(), name.key.clone()))
        .unzip();
    sqlx::query!(
        "INSERT INTO teams (id, organization_id, name, name_key, created_at)
         SELECT id, $1, name, name_key, $5
         FROM unnest($2::uuid[], $3::text[], $4::text[]) AS team (id, name, name_key)",
        organization_id,
        &ids,
        &texts,
        &keys,
        now,
    )
    .execute(connection)
    .await?;
    Ok(ids)
}

pub async fn list_teams(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<Vec<Team>> {
    sqlx::query_as!(
        Team,
        r#"SELECT teams.id, teams.organization_id AS org_id, teams.name, teams.created_at,
                  coalesce(sizes.member_count, 0) AS "member_count!"
           FROM teams
           LEFT JOIN (
               SELECT team_id, count(*) AS member_count FROM members
               WHERE organization_id = $1 AND removed_at IS NULL GROUP BY team_id
           ) AS sizes ON sizes.team_id = teams.id
           WHERE teams.organization_id = $1 AND teams.deleted_at IS NULL
           ORDER BY teams.name_key"#,
        organization_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_team(executor: impl PgExecutor<'_>, team_id: Uuid) -> sqlx::Result<Team> {
    sqlx::query_as!(
        Team,
        r#"SELECT id, organization_id AS org_id, name, created_at,
                  (SELECT count(*) FROM members
                   WHERE members.organization_id = teams.organization_id
                     AND team_id = teams.id AND removed_at IS NULL) AS "member_count!"
           FROM teams WHERE id = $1"#,
        team_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn list_team_options(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<Vec<TeamOption>> {
    sqlx::query_as!(
        TeamOption,
        "SELECT id, name FROM teams
         WHERE organization_id = $1 AND deleted_at IS NULL ORDER BY name_key",
        organization_id,
    )
    .fetch_all(executor)
    .await
}

/// Maps the key of each team's name to the team's id. The teams cannot be deleted or renamed
/// until the transaction ends.
pub async fn lock_teams_by_key(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<HashMap<String, Uuid>> {
    let rows = sqlx::query!(
        "SELECT name_key, id FROM teams
         WHERE organization_id = $1 AND deleted_at IS NULL FOR SHARE",
        organization_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|row| (row.name_key, row.id)).collect())
}

pub async fn count_teams(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<usize> {
    let team_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM teams
           WHERE organization_id = $1 AND deleted_at IS NULL"#,
        organization_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(usize::try_from(team_count).unwrap_or(usize::MAX))
}

/// Returns whether the team exists.
pub async fn lock_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    team_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM teams
         WHERE organization_id = $1 AND id = $2 AND deleted_at IS NULL FOR SHARE",
        organization_id,
        team_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Returns whether the team exists.
pub async fn rename_team(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    team_id: Uuid,
    name: &DisplayName,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE teams SET name = $3, name_key = $4
         WHERE organization_id = $1 AND id = $2 AND deleted_at IS NULL",
        organization_id,
        team_id,
        name.text,
        name.key,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns whether the team existed.
pub async fn mark_team_deleted(
    connection: &mut PgConnection,
    organization_id: Uuid,
    team_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE teams SET deleted_at = $3
         WHERE organization_id = $1 AND id = $2 AND deleted_at IS NULL",
        organization_id,
        team_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
