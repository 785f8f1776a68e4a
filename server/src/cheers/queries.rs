use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{CheerSummary, ReactionCount};
use crate::auth::Caller;
use crate::notifications::Reaction;

pub struct NewCheer {
    pub recipient_id: Option<Uuid>,
    pub feed_item_id: Option<Uuid>,
    pub reaction: Reaction,
}

/// Stores a cheer, or changes the sender's reaction to its feed item. Returns whether it is new.
pub async fn upsert_cheer(
    connection: &mut PgConnection,
    sender: &Caller,
    cheer: &NewCheer,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"INSERT INTO cheers
               (id, organization_id, sender_id, recipient_id, feed_item_id, reaction, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (feed_item_id, sender_id) DO UPDATE SET reaction = $6
           RETURNING id = $1 AS "is_new!""#,
        Uuid::new_v4(),
        sender.organization_id,
        sender.member_id,
        cheer.recipient_id,
        cheer.feed_item_id,
        cheer.reaction as Reaction,
        now,
    )
    .fetch_one(connection)
    .await
}

/// The team of a current member of the organization.
pub async fn find_member_team(
    pool: &PgPool,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT team_id FROM members WHERE organization_id = $1 AND id = $2 AND removed_at IS NULL",
        organization_id,
        member_id,
    )
    .fetch_optional(pool)
    .await
}

/// The cheers of each feed item that has any, as `member_id` sees them.
pub async fn summarize_cheers(
    pool: &PgPool,
    member_id: Uuid,
    feed_item_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, CheerSummary>> {
    let rows = sqlx::query!(
        r#"SELECT feed_item_id AS "feed_item_id!", reaction AS "reaction: Reaction",
               count(*) AS "count!", bool_or(sender_id = $1) AS "is_own!"
           FROM cheers
           WHERE feed_item_id = ANY ($2)
           GROUP BY feed_item_id, reaction
           ORDER BY reaction"#,
        member_id,
        feed_item_ids,
    )
    .fetch_all(pool)
    .await?;

    let mut summaries = HashMap::<_, CheerSummary>::new();
    for row in rows {
        let summary = summaries.entry(row.feed_item_id).or_default();
        summary.counts.push(ReactionCount {
            reaction: row.reaction,
            count: row.count,
        });
        if row.is_own {
            summary.own_reaction = Some(row.reaction);
        }
    }
    Ok(summaries)
}

/// Counts the cheers from teammates and those for goals that are still met. Cheers for a lead are
/// omitted, since only its challenge's feed knows whether a correction has taken it back.
pub async fn count_received(executor: impl PgExecutor<'_>, member_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM cheers
           WHERE recipient_id = $1 AND (feed_item_id IS NULL OR feed_item_id IN (
               SELECT id FROM participations
               WHERE member_id = $1 AND goal_met_at IS NOT NULL AND exclusion_reason IS NULL
           ))"#,
        member_id
    )
    .fetch_one(executor)
    .await
}
