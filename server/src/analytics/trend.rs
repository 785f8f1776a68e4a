//! Activity by date.

use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AnalyticsFilter;
use crate::database::begin_scan;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrendPoint {
    pub date: NaiveDate,
    pub active_members: i64,
    /// The sum in the challenge's metric. Null without a challenge, since units differ.
    #[schema(required)]
    pub value: Option<Decimal>,
}

/// Returns a point for every date of the filter's range.
pub async fn load_trend(pool: &PgPool, filter: &AnalyticsFilter) -> sqlx::Result<Vec<TrendPoint>> {
    let points = match filter.challenge_id {
        Some(challenge_id) => list_challenge_points(pool, filter, challenge_id).await?,
        None => list_activity_points(pool, filter).await?,
    };
    let mut points_by_date: HashMap<_, _> = points
        .into_iter()
        .map(|point| (point.date, point))
        .collect();
    let value = filter.challenge_id.map(|_| Decimal::ZERO);
    let trend = filter.range.iter_dates().map(|date| {
        points_by_date.remove(&date).unwrap_or(TrendPoint {
            date,
            active_members: 0,
            value,
        })
    });
    Ok(trend.collect())
}

async fn list_challenge_points(
    pool: &PgPool,
    filter: &AnalyticsFilter,
    challenge_id: Uuid,
) -> sqlx::Result<Vec<TrendPoint>> {
    sqlx::query_as!(
        TrendPoint,
        r#"SELECT date, sum(active_members) AS "active_members!", sum(sum_value) AS value
           FROM daily_aggregates
           WHERE challenge_id = $1 AND date BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR team_id = $4)
           GROUP BY date"#,
        challenge_id,
        filter.range.from,
        filter.range.to,
        filter.team_id,
    )
    .fetch_all(&mut *begin_scan(pool).await?)
    .await
}

async fn list_activity_points(
    pool: &PgPool,
    filter: &AnalyticsFilter,
) -> sqlx::Result<Vec<TrendPoint>> {
    sqlx::query_as!(
        TrendPoint,
        r#"SELECT date, sum(active_members) AS "active_members!", NULL::numeric AS value
           FROM team_daily_activity
           WHERE organization_id = $1 AND date BETWEEN $2 AND $3
             AND ($4::uuid IS NULL OR team_id = $4)
           GROUP BY date"#,
        filter.organization_id,
        filter.range.from,
        filter.range.to,
        filter.team_id,
    )
    .fetch_all(&mut *begin_scan(pool).await?)
    .await
}
