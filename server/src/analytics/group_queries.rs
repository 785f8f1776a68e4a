use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use futures_util::TryStreamExt;
use rust_decimal::Decimal;
use sqlx::{PgPool, postgres::types::PgRange};
use uuid::Uuid;

use crate::challenges::ChallengeKind;
use crate::database::begin_scan;
use crate::dates::DateRange;

/// The current members of a group, and how many of them were active.
#[derive(Clone, Copy, Default)]
pub struct MemberCounts {
    pub member_count: i64,
    pub active_member_count: i64,
}

/// Returns the counts of each of `periods`, in the same order.
pub async fn list_period_counts(
    pool: &PgPool,
    organization_id: Uuid,
    periods: &[DateRange],
) -> sqlx::Result<Vec<MemberCounts>> {
    let periods: Vec<_> = periods.iter().copied().map(PgRange::from).collect();
    // One scan serves every period. It counts the inactive members, who are usually fewer.
    sqlx::query_as!(
        MemberCounts,
        r#"WITH periods AS NOT MATERIALIZED (
               SELECT * FROM unnest($2::daterange[]) WITH ORDINALITY AS p (dates, period_number)
           ), current_members AS NOT MATERIALIZED (
               SELECT active_dates FROM members WHERE organization_id = $1 AND removed_at IS NULL
           ), inactive AS (
               SELECT period_number, count(*) AS inactive_count
               FROM current_members
               JOIN periods ON NOT active_dates && dates
               GROUP BY period_number
           ), total AS MATERIALIZED (
               SELECT count(*) AS member_count FROM current_members
           )
           SELECT member_count AS "member_count!",
                  member_count - coalesce(inactive_count, 0) AS "active_member_count!"
           FROM total, periods
           LEFT JOIN inactive USING (period_number)
           ORDER BY period_number"#,
        organization_id,
        &periods,
    )
    .fetch_all(&mut *begin_scan(pool).await?)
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
    .fetch_all(&mut *begin_scan(pool).await?)
    .await
}

/// Returns each kind's sum, by the id of each team that has any.
pub async fn load_team_totals(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<HashMap<Uuid, BTreeMap<ChallengeKind, Decimal>>> {
    let mut transaction = begin_scan(pool).await?;
    let mut rows = sqlx::query!(
        r#"SELECT team_id, kind AS "kind: ChallengeKind", sum(sum_value) AS "sum_value!"
           FROM team_daily_totals
           WHERE organization_id = $1 AND date BETWEEN $2 AND $3
           GROUP BY team_id, kind"#,
        organization_id,
        range.from,
        range.to,
    )
    .fetch(&mut *transaction);
    let mut totals_by_team = HashMap::<_, BTreeMap<_, _>>::new();
    while let Some(row) = rows.try_next().await? {
        totals_by_team
            .entry(row.team_id)
            .or_default()
            .insert(row.kind, row.sum_value);
    }
    Ok(totals_by_team)
}

/// Returns the counts by challenge id. A team challenge counts the members of its team only.
pub async fn load_challenge_counts(
    pool: &PgPool,
    organization_id: Uuid,
    challenge_ids: &[Uuid],
    range: DateRange,
) -> sqlx::Result<HashMap<Uuid, MemberCounts>> {
    // All challenges of the whole organization share one scan, and one count of its members.
    let rows = sqlx::query!(
        r#"WITH current_members AS NOT MATERIALIZED (
               SELECT team_id FROM members WHERE organization_id = $1 AND removed_at IS NULL
           ), active AS NOT MATERIALIZED (
               SELECT challenge_id, current_team_id FROM participations
               WHERE current_team_id IS NOT NULL AND active_dates && $3::daterange
           )
           SELECT id AS "id!", (SELECT count(*) FROM current_members) AS "member_count!",
                  coalesce(active_count, 0) AS "active_member_count!"
           FROM challenges c
           LEFT JOIN (
               SELECT challenge_id, count(*) AS active_count FROM active
               WHERE challenge_id = ANY($2)
               GROUP BY challenge_id
           ) AS counts ON challenge_id = c.id
           WHERE id = ANY($2) AND team_id IS NULL
           UNION ALL
           SELECT id, (SELECT count(*) FROM current_members WHERE team_id = c.team_id),
                  (SELECT count(*) FROM active
                   WHERE challenge_id = c.id AND current_team_id = c.team_id)
           FROM challenges c
           WHERE id = ANY($2) AND team_id IS NOT NULL"#,
        organization_id,
        challenge_ids,
        PgRange::from(range),
    )
    .fetch_all(&mut *begin_scan(pool).await?)
    .await?;
    let counts = rows.into_iter().map(|row| {
        let counts = MemberCounts {
            member_count: row.member_count,
            active_member_count: row.active_member_count,
        };
        (row.id, counts)
    });
    Ok(counts.collect())
}

/// Returns the sum of the values in `range`, by the id of each challenge that has any.
pub async fn load_challenge_totals(
    pool: &PgPool,
    challenge_ids: &[Uuid],
    range: DateRange,
) -> sqlx::Result<HashMap<Uuid, Decimal>> {
    let totals = sqlx::query!(
        r#"SELECT challenge_id, sum(sum_value) AS "sum_value!"
           FROM daily_aggregates
           WHERE challenge_id = ANY($1) AND date BETWEEN $2 AND $3
           GROUP BY challenge_id"#,
        challenge_ids,
        range.from,
        range.to,
    )
    .map(|row| (row.challenge_id, row.sum_value))
    .fetch_all(&mut *begin_scan(pool).await?)
    .await?;
    Ok(totals.into_iter().collect())
}
