use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{PgPool, postgres::types::PgRange};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AnalyticsFilter;
use crate::challenges::{Challenge, ChallengeKind};
use crate::database::begin_scan;
use crate::dates::DateRange;

/// Finds a published challenge of the whole organization or, when given, of `team_id`.
pub async fn find_challenge(
    pool: &PgPool,
    organization_id: Uuid,
    team_id: Option<Uuid>,
    challenge_id: Uuid,
) -> sqlx::Result<Option<Challenge>> {
    sqlx::query_scalar!(
        r#"SELECT c AS "challenge!: Challenge"
           FROM challenges c
           WHERE organization_id = $1 AND published_at IS NOT NULL
             AND coalesce(team_id = $2, true) AND id = $3"#,
        organization_id,
        team_id,
        challenge_id,
    )
    .fetch_optional(pool)
    .await
}

/// A challenge by which analytics can be filtered.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalyticsChallenge {
    pub id: Uuid,
    title: String,
    kind: ChallengeKind,
    start_date: NaiveDate,
    pub end_date: NaiveDate,
}

/// Lists what [`find_challenge`] finds, latest end date first, after `cursor`.
pub async fn list_challenges(
    pool: &PgPool,
    organization_id: Uuid,
    team_id: Option<Uuid>,
    cursor: Option<(NaiveDate, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<AnalyticsChallenge>> {
    let (cursor_end_date, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        AnalyticsChallenge,
        r#"SELECT id, title, kind AS "kind: _", start_date, end_date
           FROM challenges
           WHERE organization_id = $1 AND published_at IS NOT NULL AND coalesce(team_id = $2, true)
             AND ($3::date IS NULL OR (end_date, id) < ($3, $4))
           ORDER BY end_date DESC, id DESC
           LIMIT $5"#,
        organization_id,
        team_id,
        cursor_end_date,
        cursor_id,
        limit,
    )
    .fetch_all(pool)
    .await
}

/// Lists the published challenges whose dates overlap `range`, by start date.
pub async fn list_challenges_in_range(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<Challenge>> {
    sqlx::query_scalar!(
        r#"SELECT c AS "challenge!: Challenge"
           FROM list_challenges_in_range($1, $2) AS c
           ORDER BY start_date, title, id"#,
        organization_id,
        PgRange::from(range),
    )
    .fetch_all(pool)
    .await
}

/// A team's current members, and how many of them were active.
pub struct TeamCounts {
    pub team_id: Uuid,
    pub name: String,
    pub member_count: i64,
    pub active_member_count: i64,
    /// Active in the range of the same length before the filter's.
    pub previous_active_member_count: i64,
}

/// Lists the current teams in `filter` by name, including empty ones. Active dates come from the
/// participations in the filter's challenge or, without one, from the members.
pub async fn list_team_counts(
    pool: &PgPool,
    filter: &AnalyticsFilter,
) -> sqlx::Result<Vec<TeamCounts>> {
    sqlx::query_as!(
        TeamCounts,
        r#"WITH counted_rows AS (
               SELECT team_id, 1 AS member_count,
                      CASE WHEN $2::uuid IS NULL THEN active_dates END AS active_dates
               FROM members
               WHERE organization_id = $1 AND removed_at IS NULL
               UNION ALL
               SELECT current_team_id, 0, active_dates FROM participations WHERE challenge_id = $2
           ), counts AS (
               SELECT team_id, sum(member_count) AS member_count,
                      count(*) FILTER (WHERE active_dates && $4::daterange) AS active_count,
                      count(*) FILTER (WHERE active_dates && $5::daterange) AS previous_count
               FROM counted_rows
               WHERE $3::uuid IS NULL OR team_id = $3
               GROUP BY team_id
           )
           SELECT t.id AS "team_id!", t.name AS "name!",
                  coalesce(member_count, 0) AS "member_count!",
                  coalesce(active_count, 0) AS "active_member_count!",
                  coalesce(previous_count, 0) AS "previous_active_member_count!"
           FROM teams t
           LEFT JOIN counts ON counts.team_id = t.id
           WHERE t.organization_id = $1 AND t.deleted_at IS NULL AND ($3 IS NULL OR t.id = $3)
           ORDER BY t.name_key"#,
        filter.organization_id,
        filter.challenge_id,
        filter.team_id,
        PgRange::from(filter.range),
        PgRange::from(filter.range.get_previous()),
    )
    .fetch_all(&mut *begin_scan(pool).await?)
    .await
}

/// What a team scored in one challenge during the filter's range.
pub struct TeamScore {
    pub team_id: Uuid,
    pub name: String,
    pub sum_score: Decimal,
    pub participant_count: i64,
}

/// Lists the teams in `filter` that have counted participants, including deleted ones.
pub async fn list_team_scores(
    pool: &PgPool,
    filter: &AnalyticsFilter,
) -> sqlx::Result<Vec<TeamScore>> {
    sqlx::query_as!(
        TeamScore,
        r#"SELECT t.id AS "team_id!", t.name AS "name!", coalesce(sum_score, 0) AS "sum_score!",
                  participant_count AS "participant_count!"
           FROM (
               SELECT team_id, count(*) AS participant_count
               FROM participations p
               WHERE challenge_id = $1 AND is_counted(p) AND ($2::uuid IS NULL OR team_id = $2)
               GROUP BY team_id
           ) AS counts
           LEFT JOIN (
               SELECT team_id, sum(sum_score) AS sum_score
               FROM daily_aggregates
               WHERE challenge_id = $1 AND date BETWEEN $3 AND $4 AND ($2 IS NULL OR team_id = $2)
               GROUP BY team_id
           ) AS scores USING (team_id)
           JOIN teams t ON t.id = counts.team_id"#,
        filter.challenge_id,
        filter.team_id,
        filter.range.from,
        filter.range.to,
    )
    .fetch_all(&mut *begin_scan(pool).await?)
    .await
}

pub async fn find_headcount(pool: &PgPool, organization_id: Uuid) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "SELECT headcount FROM organizations WHERE id = $1",
        organization_id
    )
    .fetch_one(pool)
    .await
}

/// Counts the current members who met the goal of a challenge in which they were active during
/// the filter's range. A shared goal is met for everyone who added to it.
pub async fn count_members_with_goal_met(
    pool: &PgPool,
    filter: &AnalyticsFilter,
) -> sqlx::Result<i64> {
    // With the ids as parameters, the planner knows how many participations the count reads.
    let challenges = sqlx::query!(
        r#"SELECT coalesce(array_agg(id), '{}') AS "ids!",
                  coalesce(array_agg(id) FILTER (WHERE is_shared_goal_met(c)), '{}')
                      AS "met_shared_goal_ids!"
           FROM list_challenges_in_range($1, $3) AS c
           WHERE $2::uuid IS NULL OR id = $2"#,
        filter.organization_id,
        filter.challenge_id,
        PgRange::from(filter.range),
    )
    .fetch_one(pool)
    .await?;
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (
               SELECT member_id
               FROM participations
               WHERE (goal_met_at IS NOT NULL AND challenge_id = ANY($1) OR challenge_id = ANY($2))
                 AND exclusion_reason IS NULL AND current_team_id IS NOT NULL
                 AND active_dates && $3::daterange
               GROUP BY member_id
           ) AS members_with_goal_met"#,
        &challenges.ids,
        &challenges.met_shared_goal_ids,
        PgRange::from(filter.range),
    )
    .fetch_one(&mut *begin_scan(pool).await?)
    .await
}
