//! Removes reported text, and keeps the rows that scores are attached to.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Content, ContentKind};
use super::replacements::{
    delete_announcement, reset_challenge_text, reset_question_text, reset_team_name,
};
use crate::event_stream::{Audience, Event};
use crate::jobs::{self, Job};
use crate::members;
use crate::notifications::{NewNotification, NotificationContent, create_notification};

/// Returns the events to publish after the commit.
pub async fn remove_content(
    connection: &mut PgConnection,
    organization_id: Uuid,
    content: &Content,
    now: DateTime<Utc>,
) -> anyhow::Result<Vec<(Audience, Event)>> {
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
        ContentKind::QuizQuestion => remove_question(connection, organization_id, content).await?,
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

async fn remove_question(
    connection: &mut PgConnection,
    organization_id: Uuid,
    question: &Content,
) -> anyhow::Result<()> {
    reset_question_text(connection, question.id).await?;
    let job = Job::RescoreQuizAttempts {
        organization_id,
        challenge_id: question
            .challenge_id
            .context("the quiz question has no challenge_id")?,
    };
    jobs::enqueue(connection, job).await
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
