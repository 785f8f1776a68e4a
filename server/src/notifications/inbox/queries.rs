use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{
    NewNotification, Notification, NotificationContent, NotificationKind, Reaction, ReceivedCheer,
};
use crate::members::Avatar;

const RETENTION: TimeDelta = TimeDelta::days(90);

/// Adds an item to each recipient's inbox. The caller publishes `Event::Inbox` after its commit.
pub async fn create_notification(
    connection: &mut PgConnection,
    notification: &NewNotification<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (sender_id, reaction) = match notification.content {
        NotificationContent::Cheer {
            sender_id,
            reaction,
        } => (Some(sender_id), Some(reaction)),
        _ => (None, None),
    };
    let ids: Vec<_> = notification
        .member_ids
        .iter()
        .map(|_| Uuid::now_v7())
        .collect();
    sqlx::query!(
        "INSERT INTO notifications
             (id, organization_id, member_id, kind, challenge_id, sender_id, reaction, created_at)
         SELECT id, $2, member_id, $4, $5, $6, $7, $8
         FROM unnest($1::uuid[], $3::uuid[]) AS recipients (id, member_id)",
        &ids,
        notification.organization_id,
        notification.member_ids,
        notification.content.get_kind() as NotificationKind,
        notification.challenge_id,
        sender_id,
        reaction as Option<Reaction>,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists the member's notifications, newest first, after the `(created_at, id)` cursor.
pub async fn list_notifications(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Notification>> {
    let (cursor_created_at, cursor_id) = cursor.unzip();
    sqlx::query!(
        r#"SELECT item.id, item.kind AS "kind: NotificationKind", item.challenge_id, item.is_read,
                  item.created_at, item.reaction AS "reaction: Reaction",
                  challenges.title AS "challenge_title?",
                  sender.alias AS "sender_alias?", sender.avatar AS "sender_avatar?: Avatar"
           FROM notifications AS item
           LEFT JOIN challenges ON challenges.id = item.challenge_id
           LEFT JOIN members AS sender ON sender.id = item.sender_id
           WHERE item.member_id = $1
             AND ($2::timestamptz IS NULL OR (item.created_at, item.id) < ($2, $3))
           ORDER BY item.created_at DESC, item.id DESC
           LIMIT $4"#,
        member_id,
        cursor_created_at,
        cursor_id,
        limit,
    )
    .map(|row| Notification {
        id: row.id,
        kind: row.kind,
        challenge_id: row.challenge_id,
        challenge_title: row.challenge_title,
        cheer: match (row.sender_alias, row.sender_avatar, row.reaction) {
            (Some(sender_alias), Some(sender_avatar), Some(reaction)) => Some(ReceivedCheer {
                sender_alias,
                sender_avatar,
                reaction,
            }),
            _ => None,
        },
        is_read: row.is_read,
        created_at: row.created_at,
    })
    .fetch_all(executor)
    .await
}

pub async fn count_unread(executor: impl PgExecutor<'_>, member_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notifications WHERE member_id = $1 AND NOT is_read"#,
        member_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn mark_all_read(executor: impl PgExecutor<'_>, member_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET is_read = true WHERE member_id = $1 AND NOT is_read",
        member_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_items(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE created_at <= $1",
        now - RETENTION
    )
    .execute(executor)
    .await?;
    Ok(())
}
