use std::collections::HashMap;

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
pub async fn list_daily_team_leaders(
    pool: &PgPool,
    challenge_id: Uuid,
    team_ids: &[Uuid],
    divisors: &[i64],
) -> sqlx::Result<Vec<DailyLeaders>> {
    sqlx::query_as!(
        DailyLeaders,
        r#"WITH running_scores AS (
               SELECT date, team.id, round(running_total / divisor, 2) AS score
               FROM unnest($2::uuid[], $3::bigint[]) AS team (id, divisor), LATERAL (
                   SELECT date, sum(sum_score) OVER (ORDER BY date) AS running_total
                   FROM daily_aggregates
                   WHERE challenge_id = $1 AND team_id = team.id
               ) AS dates
           )
           SELECT date AS "date!", score AS "score!", array_agg(id) AS "leader_ids!"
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

pub async fn list_daily_member_leaders(
    pool: &PgPool,
    challenge_id: Uuid,
    member_ids: &[Uuid],
) -> sqlx::Result<Vec<DailyLeaders>> {
    sqlx::query_as!(
        DailyLeaders,
        r#"WITH running_scores AS (
               SELECT date, member_id,
                   sum(get_date_score(challenges, value)) OVER (PARTITION BY member_id ORDER BY date)
                       AS score
               FROM challenges
               JOIN participations ON challenge_id = challenges.id
               JOIN participation_daily_totals ON participation_id = participations.id
               WHERE challenges.id = $1 AND member_id = ANY ($2)
           )
           SELECT date AS "date!", score AS "score!", array_agg(member_id) AS "leader_ids!"
           FROM running_scores
           WHERE (date, score) IN (SELECT date, max(score) FROM running_scores GROUP BY date)
           GROUP BY date, score
           ORDER BY date"#,
        challenge_id,
        member_ids,
    )
    .fetch_all(pool)
    .await
}

/// The lead-change event of each of `member_ids` that a feed may name, by member id.
pub async fn load_member_lead_contents(
    pool: &PgPool,
    member_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, FeedContent>> {
    let rows = sqlx::query!(
        r#"SELECT id, alias, avatar AS "avatar: Avatar" FROM members
           WHERE id = ANY ($1) AND removed_at IS NULL AND NOT is_hidden"#,
        member_ids,
    )
    .fetch_all(pool)
    .await?;
    let contents = rows.into_iter().map(|row| {
        let content = FeedContent::MemberLeadChange {
            member_id: row.id,
            alias: row.alias,
            avatar: row.avatar,
        };
        (row.id, content)
    });
    Ok(contents.collect())
}
