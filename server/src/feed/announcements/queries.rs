use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::auth::{Caller, Role};
use crate::feed::model::{FeedContent, FeedEvent, SortKey};

pub struct NewAnnouncement {
    pub challenge_id: Uuid,
    pub team_id: Option<Uuid>,
    pub text: String,
    pub publish_at: DateTime<Utc>,
}

pub async fn insert_announcement(
    pool: &PgPool,
    author: &Caller,
    announcement: &NewAnnouncement,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO announcements (
             id, organization_id, challenge_id, team_id, author_id, author_role, text, publish_at,
             is_event_pending
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         RETURNING id",
        Uuid::now_v7(),
        author.organization_id,
        announcement.challenge_id,
        announcement.team_id,
        author.member_id,
        author.role as Role,
        announcement.text,
        announcement.publish_at,
        announcement.publish_at > now,
    )
    .fetch_one(pool)
    .await
}

/// Lists the announcements that the caller can see at `now`, latest first, from `start` on.
pub async fn list_events(
    pool: &PgPool,
    caller: &Caller,
    challenge_id: Uuid,
    now: DateTime<Utc>,
    (start_time, start_id): SortKey,
    limit: i64,
) -> sqlx::Result<Vec<FeedEvent>> {
    let rows = sqlx::query!(
        r#"SELECT announcements.id, text, publish_at, author_id, author_role AS "author_role: Role",
               teams.name AS "team_name?"
           FROM announcements
           LEFT JOIN teams ON teams.id = team_id
           WHERE challenge_id = $1
               AND (publish_at, announcements.id) <= ($6, $7)
               AND (
                   author_id = $2
                   OR ((team_id IS NULL OR team_id = $3) AND (publish_at <= $5 OR $4))
               )
           ORDER BY publish_at DESC, announcements.id DESC
           LIMIT $8"#,
        challenge_id,
        caller.member_id,
        caller.team_id,
        caller.role == Role::Hr,
        now,
        start_time,
        start_id,
        limit,
    )
    .fetch_all(pool)
    .await?;
    let events = rows.into_iter().map(|row| FeedEvent {
        id: row.id,
        sort_time: row.publish_at,
        date: caller.organization_time_zone.to_date(row.publish_at),
        content: FeedContent::Announcement {
            text: row.text,
            author_role: row.author_role,
            team_name: row.team_name,
            scheduled_at: Some(row.publish_at).filter(|&publish_at| publish_at > now),
            can_delete: caller.role == Role::Hr
                || (caller.role == Role::Leader && row.author_id == Some(caller.member_id)),
        },
    });
    Ok(events.collect())
}

/// Deletes an announcement by the caller, or by anyone for an HR admin. Returns its challenge's id.
pub async fn delete_announcement(
    pool: &PgPool,
    caller: &Caller,
    announcement_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM announcements
         WHERE organization_id = $1 AND id = $2 AND (author_id = $3 OR $4)
         RETURNING challenge_id",
        caller.organization_id,
        announcement_id,
        caller.member_id,
        caller.role == Role::Hr,
    )
    .fetch_optional(pool)
    .await
}

pub struct DueAnnouncement {
    pub organization_id: Uuid,
    pub challenge_id: Uuid,
}

/// Returns each scheduled announcement once, when it is due.
pub async fn take_due_announcements(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<DueAnnouncement>> {
    sqlx::query_as!(
        DueAnnouncement,
        "UPDATE announcements SET is_event_pending = false
         WHERE is_event_pending AND publish_at <= $1
         RETURNING organization_id, challenge_id",
        now,
    )
    .fetch_all(pool)
    .await
}
