use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::challenges::Challenge;
use crate::dates::DateRange;

/// The challenges that end on or after `since` and that the member has joined, even if they left.
pub async fn list_recent_challenges(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    since: NaiveDate,
) -> sqlx::Result<Vec<Challenge>> {
    sqlx::query_scalar!(
        r#"SELECT c AS "challenge!: Challenge"
           FROM participations p
           JOIN challenges c ON c.id = p.challenge_id
           WHERE p.member_id = $1 AND c.end_date >= $2"#,
        member_id,
        since,
    )
    .fetch_all(executor)
    .await
}

/// The counted value of an active date.
pub struct DailyValue {
    pub challenge_id: Uuid,
    pub date: NaiveDate,
    pub value: Decimal,
}

pub async fn list_daily_values(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<DailyValue>> {
    sqlx::query_as!(
        DailyValue,
        "SELECT p.challenge_id, d.date, d.value
         FROM participations p
         JOIN participation_daily_totals d ON d.participation_id = p.id
         WHERE p.member_id = $1 AND d.date BETWEEN $2 AND $3",
        member_id,
        range.from,
        range.to,
    )
    .fetch_all(executor)
    .await
}
