//! Refuses a shared goal that the daily cap makes unreachable.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgConnection;

use super::validation::count_loggable_days;
use super::{Challenge, GoalType, queries};
use crate::error::{ApiError, ApiResult};
use crate::quantity::format_quantity;

/// Fails if the goal exceeds what everyone who could take part can add: the challenge's audience
/// or the organization's headcount, whichever is larger.
///
/// An organization with one member has not launched yet, so its size is unknown.
pub async fn ensure_shared_goal_is_reachable(
    connection: &mut PgConnection,
    challenge: &Challenge,
    publication_date: NaiveDate,
) -> ApiResult<()> {
    let (GoalType::Shared, Some(daily_cap)) = (challenge.goal_type, challenge.daily_cap) else {
        return Ok(());
    };
    let size = queries::get_audience_size(connection, challenge).await?;
    let person_count = size.audience_count.max(size.headcount.unwrap_or(0).into());
    let day_count = count_loggable_days(challenge.get_dates(), publication_date);
    let max_total = daily_cap * Decimal::from(day_count * person_count);
    if size.member_count == 1 || challenge.goal <= max_total {
        return Ok(());
    }
    let message = format!(
        "With this daily cap, everyone together can reach at most {} {}. If more people will \
         join, an HR admin can enter the number of staff in Organization settings.",
        format_quantity(max_total),
        challenge.score_unit(),
    );
    Err(ApiError::invalid_field("goal", message))
}
