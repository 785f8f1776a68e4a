use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::{PgPool, postgres::types::PgRange};
use uuid::Uuid;

use crate::challenges::ChallengeKind;
use crate::dates::DateRange;

pub struct PeriodCounts {
    pub member_count: i64,
    pub active_member_count: i64,
}

/// Returns the counts of each of `periods`, in the same order.
pub async fn list_period_counts(
    pool: &PgPool,
    organization_id: Uuid,
    periods: &[DateRange],
) -> sqlx::Result<Vec<PeriodCounts>> {
    let periods: Vec<_> = periods.iter().copied().map(PgRange::from).collect();
    sqlx::query_as!(
        PeriodCounts,
        r#"SELECT member_count AS "member_count!", active_count AS "active_member_count!"
           FROM unnest($2::daterange[]) WITH ORDINALITY AS periods (dates, period_number),
           LATERAL (
               SELECT count(*) AS member_count,
                      count(*) FILTER (WHERE active_dates && dates) AS active_count
               FROM members
               WHERE organization_id = $1 AND removed_at IS NULL
           ) AS counts
           ORDER BY period_number"#,
        organization_id,
        &periods,
    )
    .fetch_all(pool)
    .await
}

pub struct DateTotal {
    pub date: NaiveDate,
    pub kind: ChallengeKind,
    pub sum_value: Decimal,
}

pub async fn list_date_totals(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<DateTotal>> {
    sqlx::query_as!(
        DateTotal,
        r#"SELECT date, kind AS "kind: _", sum(sum_value) AS "sum_value!"
           FROM team_daily_totals
           WHERE organization_id = $1 AND date BETWEEN $2 AND $3
           GROUP BY date, kind"#,
        organization_id,
        range.from,
        range.to,
    )
    .fetch_all(pool)
    .await
}

pub struct TeamTotal {
    pub team_id: Uuid,
    pub kind: ChallengeKind,
    pub sum_value: Decimal,
}

pub async fn list_team_totals(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<TeamTotal>> {
    sqlx::query_as!(
        TeamTotal,
        r#"SELECT team_id, kind AS "kind: _", sum(sum_value) AS "sum_value!"
           FROM team_daily_totals
           WHERE organization_id = $1 AND date BETWEEN $2 AND $3
           GROUP BY team_id, kind"#,
        organization_id,
        range.from,
        range.to,
    )
    .fetch_all(pool)
    .await
}

pub struct ChallengeFigures {
    pub id: Uuid,
    pub title: String,
    pub kind: ChallengeKind,
    /// The current members of the organization or, for a team challenge, of its team.
    pub member_count: i64,
    pub active_member_count: i64,
    pub sum_value: Decimal,
}

/// Lists the published challenges whose dates overlap `range`.
pub async fn list_challenge_figures(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<ChallengeFigures>> {
    sqlx::query_as!(
        ChallengeFigures,
        r#"WITH team_sizes AS MATERIALIZED (
               SELECT team_id, count(*) AS member_count
               FROM members
               WHERE organization_id = $1 AND removed_at IS NULL
               GROUP BY team_id
           )
           SELECT id, title, kind AS "kind: _",
                  (SELECT coalesce(sum(member_count), 0)::bigint FROM team_sizes
                   WHERE c.team_id IS NULL OR team_id = c.team_id) AS "member_count!",
                  (SELECT count(*) FROM participations
                   WHERE challenge_id = c.id AND active_dates && daterange($2, $3, '[]')
                     AND current_team_id = coalesce(c.team_id, current_team_id))
                      AS "active_member_count!",
                  (SELECT coalesce(sum(sum_value), 0) FROM daily_aggregates
                   WHERE challenge_id = c.id AND date BETWEEN $2 AND $3) AS "sum_value!"
           FROM challenges c
           WHERE organization_id = $1 AND published_at IS NOT NULL
             AND start_date <= $3 AND end_date >= $2
           ORDER BY start_date, title, id"#,
        organization_id,
        range.from,
        range.to,
    )
    .fetch_all(pool)
    .await
}
