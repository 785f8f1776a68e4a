use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::{Profile, ProfileChanges};
use crate::auth::Role;
use crate::members::Avatar;
use crate::time_zone::TimeZone;

/// Returns the account's current membership.
pub async fn find_profile(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<Option<Profile>> {
    sqlx::query_as!(
        Profile,
        r#"SELECT members.id, members.organization_id AS org_id, alias, avatar AS "avatar: Avatar",
                  role AS "role: Role", team_id, teams.name AS team_name,
                  members.time_zone AS "time_zone: TimeZone", is_hidden,
                  consented_at IS NOT NULL AS "has_consented!", push_token, start_reminder_enabled,
                  end_reminder_enabled, start_email_enabled, joined_at
           FROM members
           JOIN teams ON teams.id = members.team_id
           JOIN organizations ON organizations.id = members.organization_id
           WHERE account_id = $1 AND access_ended_at IS NULL AND closed_at IS NULL"#,
        account_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn update_profile(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    changes: &ProfileChanges,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET
             alias = coalesce($2, alias),
             alias_key = coalesce($3, alias_key),
             avatar = coalesce($4, avatar),
             time_zone = coalesce($5, time_zone),
             is_hidden = coalesce($6, is_hidden),
             consented_at = CASE $7::boolean
                 WHEN true THEN coalesce(consented_at, $8)
                 WHEN false THEN NULL
                 ELSE consented_at
             END,
             push_token = CASE WHEN $9 THEN $10 ELSE push_token END,
             start_reminder_enabled = coalesce($11, start_reminder_enabled),
             end_reminder_enabled = coalesce($12, end_reminder_enabled),
             start_email_enabled = coalesce($13, start_email_enabled)
         WHERE id = $1 AND access_ended_at IS NULL",
        member_id,
        changes.alias.as_ref().map(|alias| alias.text.as_str()),
        changes.alias.as_ref().map(|alias| alias.key.as_str()),
        changes.avatar as Option<Avatar>,
        changes.time_zone.as_ref().map(TimeZone::as_str),
        changes.is_hidden,
        changes.has_consented,
        now,
        changes.push_token.is_some(),
        changes.push_token.as_ref().and_then(Option::as_deref),
        changes.start_reminder_enabled,
        changes.end_reminder_enabled,
        changes.start_email_enabled,
    )
    .execute(executor)
    .await?;
    Ok(())
}
