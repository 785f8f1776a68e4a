use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::badges::{Badge, list_badges};
use super::queries;
use crate::auth::Caller;
use crate::cheers;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Achievements {
    streak_days: i64,
    longest_streak_days: i64,
    goals_met_count: i64,
    /// Cheers that the caller has received.
    cheer_count: i64,
    /// Every badge, earned or not.
    badges: Vec<Badge>,
}

/// Returns the caller's streaks, goals and badges.
#[utoipa::path(
    get,
    path = "/me/achievements",
    tag = "achievements",
    responses((status = 200, description = "The achievements", body = Achievements)),
)]
pub async fn get_achievements(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<Achievements>> {
    let today = caller.time_zone.to_date(state.clock.now());
    let streaks = queries::load_streaks(&state.pool, caller.member_id, today).await?;
    let record = queries::load_challenge_record(&state.pool, caller.member_id).await?;
    Ok(Json(Achievements {
        streak_days: streaks.current_days,
        longest_streak_days: streaks.longest_days,
        goals_met_count: record.goals_met_count,
        cheer_count: cheers::count_received(&state.pool, caller.member_id).await?,
        badges: list_badges(streaks, &record),
    }))
}
