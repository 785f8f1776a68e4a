//! Removes reported text without disturbing the scores attached to it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Content, ContentKind};
use crate::event_stream::{Audience, Event};
use crate::members;
use crate::notifications::{NewNotification, NotificationContent, create_notification};
use crate::organizations::DisplayName;

/// Returns the events to publish after the commit.
pub async fn remove_content(
    connection: &mut PgConnection,
    organization_id: Uuid,
    content: &Content,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<(Audience, Event)>> {
    let everyone = Audience::Organization(organization_id);
    match content.kind {
        ContentKind::Alias => {
            reset_alias(connection, organization_id, content.id, now).await?;
            let member = Audience::Member(content.id);
            return Ok(vec![(member, Event::Inbox), (member, Event::Membership)]);
        }
        ContentKind::Team => {
            reset_team_name(connection, content.id).await?;
            return Ok(vec![(everyone, Event::Organization)]);
        }
        ContentKind::Challenge => reset_challenge_text(connection, content.id).await?,
        ContentKind::QuizQuestion => reset_question_text(connection, content.id).await?,
        ContentKind::Announcement => delete_announcement(connection, content.id).await?,
    }
    let events = content.challenge_id.into_iter().flat_map(|challenge_id| {
        [
            Event::Challenge { challenge_id },
            Event::Feed { challenge_id },
        ]
    });
    Ok(events.map(|event| (everyone, event)).collect())
}

async fn reset_alias(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    members::reset_alias(connection, organization_id, member_id).await?;
    let notification = NewNotification {
        organization_id,
        member_ids: &[member_id],
        challenge_id: None,
        content: NotificationContent::AliasReset,
    };
    create_notification(connection, &notification, now).await
}

/// Covers deleted teams too, whose names stay in past standings.
async fn reset_team_name(connection: &mut PgConnection, team_id: Uuid) -> sqlx::Result<()> {
    // The id's first digits make the name unique.
    let name = DisplayName::from_trusted(format!("Team {:08X}", team_id.as_fields().0));
    sqlx::query!(
        "UPDATE teams SET name = $2, name_key = $3 WHERE id = $1",
        team_id,
        name.text,
        name.key
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn reset_challenge_text(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE challenges
         SET title = initcap(kind::text) || ' challenge', description = NULL, prize = NULL
         WHERE id = $1",
        challenge_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the number of options, since attempts refer to them by index.
async fn reset_question_text(connection: &mut PgConnection, question_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quiz_questions
         SET text = 'An HR admin removed this question. Pick any answer.',
             options = (ARRAY['A', 'B', 'C', 'D'])[:cardinality(options)]
         WHERE id = $1",
        question_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_announcement(
    connection: &mut PgConnection,
    announcement_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM announcements WHERE id = $1", announcement_id)
        .execute(connection)
        .await?;
    Ok(())
}
