//! The challenges of a report's date range, and their leading members.

use rust_decimal::Decimal;
use sqlx::PgPool;
use uuid::Uuid;

use super::content::TOP_MEMBER_COUNT;
use crate::challenges::Challenge;
use crate::dates::DateRange;

/// The published challenges whose dates overlap `range`, by start date.
pub async fn list_challenges(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<Challenge>> {
    sqlx::query_scalar!(
        r#"SELECT challenges AS "challenge!: Challenge" FROM challenges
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

pub struct TopMemberRow {
    pub challenge_id: Uuid,
    /// The team within which the member leads, or `None` for the whole challenge.
    pub team_id: Option<Uuid>,
    pub alias: String,
    pub total: Decimal,
}

/// The leading members of each challenge or, with `is_by_team`, of each team in each challenge.
/// Hidden, removed and excluded members are left out. Each ranking is in order.
pub async fn list_top_members(
    pool: &PgPool,
    organization_id: Uuid,
    challenge_ids: &[Uuid],
    is_by_team: bool,
) -> sqlx::Result<Vec<TopMemberRow>> {
    sqlx::query_as!(
        TopMemberRow,
        r#"WITH listed AS NOT MATERIALIZED (
               SELECT challenge_id, team_id, member_id, total
               FROM participations
               WHERE total > 0 AND exclusion_reason IS NULL AND member_id NOT IN (
                   SELECT id FROM members
                   WHERE organization_id = $1 AND (is_hidden OR removed_at IS NOT NULL)
               )
           )
           SELECT challenge.id AS "challenge_id!", top.team_id, total AS "total!",
               (SELECT alias FROM members WHERE id = member_id) AS "alias!"
           FROM unnest($2::uuid[]) AS challenge (id), LATERAL (
               (
                   SELECT NULL::uuid AS team_id, member_id, total FROM listed
                   WHERE challenge_id = challenge.id AND NOT $3
                   ORDER BY total DESC, member_id
                   LIMIT $4
               )
               UNION ALL
               SELECT team_id, member_id, total FROM (
                   SELECT *, row_number() OVER (PARTITION BY team_id ORDER BY total DESC, member_id)
                   FROM listed
                   WHERE challenge_id = challenge.id AND $3
               ) AS numbered
               WHERE row_number <= $4
           ) AS top
           ORDER BY total DESC, member_id"#,
        organization_id,
        challenge_ids,
        is_by_team,
        TOP_MEMBER_COUNT,
    )
    .fetch_all(pool)
    .await
}
