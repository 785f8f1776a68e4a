use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::derivation::{DailyLeaders, DailyScore};
use super::model::{FeedContent, FeedEvent, SortKey};
use crate::auth::Caller;
use crate::members::Avatar;

/// Lists who met the goal, latest first, from `start` on. A hidden member sees only their own event.
pub async fn list_goal_events(
    pool: &PgPool,
    caller: &Caller,
    challenge_id: Uuid,
    (start_time, start_id): SortKey,
    limit: i64,
) -> sqlx::Result<Vec<FeedEvent>> {
    let rows = sqlx::query!(
        r#"SELECT participations.id, goal_met_at AS "goal_met_at!", member_id, alias,
               avatar AS "avatar: Avatar", teams.name AS team_name
           FROM participations
           JOIN members ON members.id = member_id
           JOIN teams ON teams.id = participations.team_id
           WHERE challenge_id = $1
               AND goal_met_at IS NOT NULL
               AND (goal_met_at, participations.id) <= ($3, $4)
               AND exclusion_reason IS NULL
               AND removed_at IS NULL
               AND (NOT is_hidden OR member_id = $2)
           ORDER BY goal_met_at DESC, participations.id DESC
           LIMIT $5"#,
        challenge_id,
        caller.member_id,
        start_time,
        start_id,
        limit,
    )
    .fetch_all(pool)
    .await?;
    let events = rows.into_iter().map(|row| FeedEvent {
        id: row.id,
        sort_time: row.goal_met_at,
        date: caller.organization_time_zone.to_date(row.goal_met_at),
        content: FeedContent::GoalMet {
            member_id: row.member_id,
            alias: row.alias,
            avatar: row.avatar,
            team_name: row.team_name,
        },
    });
    Ok(events.collect())
}

/// The time of the goal event or announcement with `item_id`.
pub async fn find_item_time(pool: &PgPool, item_id: Uuid) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT coalesce(
             (SELECT goal_met_at FROM participations WHERE id = $1),
             (SELECT publish_at FROM announcements WHERE id = $1)
         )",
        item_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn list_daily_scores(pool: &PgPool, challenge_id: Uuid) -> sqlx::Result<Vec<DailyScore>> {
    sqlx::query_as!(
        DailyScore,
        r#"SELECT date, sum(sum_score) AS "score!" FROM daily_aggregates
           WHERE challenge_id = $1
           GROUP BY date
           ORDER BY date"#,
        challenge_id,
    )
    .fetch_all(pool)
    .await
}

/// The score of the team at an index of `team_ids` is its total over that index of `divisors`.
pub async fn list_daily_leaders(
    pool: &PgPool,
    challenge_id: Uuid,
    team_ids: &[Uuid],
    divisors: &[i64],
) -> sqlx::Result<Vec<DailyLeaders>> {
    sqlx::query_as!(
        DailyLeaders,
        r#"WITH running_scores AS (
               SELECT date, team_id,
                   round(sum(sum_score) OVER (PARTITION BY team_id ORDER BY date) / divisor, 2) AS score
               FROM daily_aggregates
               JOIN unnest($2::uuid[], $3::bigint[]) AS divisors (team_id, divisor) USING (team_id)
               WHERE challenge_id = $1 AND divisor > 0
           )
           SELECT date AS "date!", score AS "score!", array_agg(team_id) AS "team_ids!"
           FROM running_scores
           WHERE (date, score) IN (SELECT date, max(score) FROM running_scores GROUP BY date)
           GROUP BY date, score
           ORDER BY date"#,
        challenge_id,
        team_ids,
        divisors,
    )
    .fetch_all(pool)
    .await
}
