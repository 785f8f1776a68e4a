use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::InviteCode;
use super::model::{InviteRow, NewInvite};

/// An invite that can admit one more member.
pub struct UsableInvite {
    pub id: Uuid,
    pub organization_id: Uuid,
    pub organization_name: String,
    pub team_id: Option<Uuid>,
}

/// Inserts the invite under a random code, drawing again if another invite has that code.
pub async fn insert_invite(
    connection: &mut PgConnection,
    invite: &NewInvite,
    now: DateTime<Utc>,
) -> sqlx::Result<InviteRow> {
    loop {
        let code = InviteCode::generate();
        let inserted = sqlx::query_as!(
            InviteRow,
            "INSERT INTO invites
                 (organization_id, code, team_id, batch_id, expires_at, max_uses, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (code) DO NOTHING
             RETURNING id, organization_id, code, team_id, expires_at, max_uses, uses, created_at,
                       revoked_at, (SELECT name FROM teams WHERE id = $3) AS team_name",
            invite.organization_id,
            code.as_str(),
            invite.team_id,
            invite.batch_id,
            invite.expires_at,
            invite.max_uses,
            now,
        )
        .fetch_optional(&mut *connection)
        .await?;
        if let Some(row) = inserted {
            return Ok(row);
        }
    }
}

/// Lists the invites that were not e-mailed, newest first, after the `(created_at, id)` cursor.
pub async fn list_invites(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<InviteRow>> {
    let (cursor_created_at, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        InviteRow,
        r#"SELECT invites.id, invites.organization_id, code, team_id, teams.name AS "team_name?",
                  expires_at, max_uses, uses, invites.created_at, revoked_at
           FROM invites LEFT JOIN teams ON teams.id = invites.team_id
           WHERE invites.organization_id = $1 AND batch_id IS NULL
             AND ($2::timestamptz IS NULL OR (invites.created_at, invites.id) < ($2, $3))
           ORDER BY invites.created_at DESC, invites.id DESC
           LIMIT $4"#,
        organization_id,
        cursor_created_at,
        cursor_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns whether the invite exists.
pub async fn revoke_invite(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    invite_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE invites SET revoked_at = coalesce(revoked_at, $3) WHERE organization_id = $1 AND id = $2",
        organization_id,
        invite_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_usable_invite(
    executor: impl PgExecutor<'_>,
    code: &InviteCode,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<UsableInvite>> {
    sqlx::query_as!(
        UsableInvite,
        "SELECT invites.id, organization_id, organizations.name AS organization_name, team_id
         FROM invites JOIN organizations ON organizations.id = invites.organization_id
         WHERE code = $1 AND revoked_at IS NULL AND expires_at > $2 AND uses < max_uses",
        code.as_str(),
        now,
    )
    .fetch_optional(executor)
    .await
}

/// Counts one use. Returns false if a concurrent request took the last one or revoked the invite.
pub async fn consume_use(connection: &mut PgConnection, invite_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE invites SET uses = uses + 1 WHERE id = $1 AND revoked_at IS NULL AND uses < max_uses",
        invite_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn replace_preselected_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    old_team_id: Uuid,
    new_team_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET team_id = $3 WHERE organization_id = $1 AND team_id = $2",
        organization_id,
        old_team_id,
        new_team_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
