use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::streaks::Streaks;
use crate::dates::DateRange;

/// `today` is the date in the member's time zone.
pub async fn load_streaks(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<Streaks> {
    let runs = sqlx::query_scalar!(
        r#"SELECT unnest(active_dates) AS "run!" FROM members WHERE id = $1"#,
        member_id,
    )
    .fetch_all(executor)
    .await?;
    let runs: Vec<_> = runs.into_iter().map(DateRange::from).collect();
    Ok(Streaks::new(&runs, today))
}

pub struct ChallengeRecord {
    /// Personal goals met, and shared goals met to which the member added.
    pub goals_met_count: i64,
    pub active_kind_count: i64,
}

pub async fn load_challenge_record(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
) -> sqlx::Result<ChallengeRecord> {
    sqlx::query_as!(
        ChallengeRecord,
        r#"SELECT count(*) FILTER (
                      WHERE p.exclusion_reason IS NULL
                        AND (p.goal_met_at IS NOT NULL OR (p.total > 0 AND is_shared_goal_met(c)))
                  ) AS "goals_met_count!",
                  count(DISTINCT c.kind) AS "active_kind_count!"
           FROM participations p
           JOIN challenges c ON c.id = p.challenge_id
           WHERE p.member_id = $1 AND NOT isempty(p.active_dates)"#,
        member_id,
    )
    .fetch_one(executor)
    .await
}
