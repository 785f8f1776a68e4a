use std::collections::HashSet;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{InviteRow, NewInvite};
use crate::short_code::ShortCode;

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
        let code = ShortCode::generate();
        let inserted = sqlx::query_as!(
            InviteRow,
            "INSERT INTO invites
                 (organization_id, code, team_id, expires_at, max_uses, created_at)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (code) DO NOTHING
             RETURNING id, organization_id, code, team_id, expires_at, max_uses, uses, created_at,
                       revoked_at, (SELECT name FROM teams WHERE id = $3) AS team_name",
            invite.organization_id,
            code.as_str(),
            invite.team_id,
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

/// Inserts a single-use invite of the batch for each of `team_ids`, and returns the codes in the
/// same order. A code that another invite has is drawn again.
pub async fn insert_batch_invites(
    connection: &mut PgConnection,
    batch_id: Uuid,
    team_ids: &[Option<Uuid>],
) -> sqlx::Result<Vec<String>> {
    let mut codes = vec![String::new(); team_ids.len()];
    let mut pending_indexes: Vec<usize> = (0..team_ids.len()).collect();
    while !pending_indexes.is_empty() {
        let (pending_codes, pending_team_ids): (Vec<String>, Vec<Option<Uuid>>) = pending_indexes
            .iter()
            .map(|&index| (ShortCode::generate().as_str().to_owned(), team_ids[index]))
            .unzip();
        let mut inserted: HashSet<(String, Option<Uuid>)> = sqlx::query!(
            "INSERT INTO invites
                 (organization_id, batch_id, expires_at, created_at, max_uses, code, team_id)
             SELECT organization_id, id, expires_at, created_at, 1, code, team_id
             FROM invitation_batches, unnest($2::text[], $3::uuid[]) AS invite (code, team_id)
             WHERE id = $1
             ON CONFLICT (code) DO NOTHING
             RETURNING code, team_id",
            batch_id,
            &pending_codes,
            &pending_team_ids as &[Option<Uuid>],
        )
        .map(|row| (row.code, row.team_id))
        .fetch_all(&mut *connection)
        .await?
        .into_iter()
        .collect();
        for (&index, code) in pending_indexes.iter().zip(pending_codes) {
            codes[index] = code;
        }
        pending_indexes.retain(|&index| !inserted.remove(&(codes[index].clone(), team_ids[index])));
    }
    Ok(codes)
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
        "UPDATE invites SET revoked_at = coalesce(revoked_at, $3)
         WHERE organization_id = $1 AND id = $2",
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
    code: &ShortCode,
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
        "UPDATE invites SET uses = uses + 1
         WHERE id = $1 AND revoked_at IS NULL AND uses < max_uses",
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
