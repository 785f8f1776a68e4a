use axum::extract::State;
use uuid::Uuid;

use super::model::{ChallengeResults, DrawRequest};
use super::queries;
use super::recording::{publish_results_change, record_results};
use super::summary::load_results;
use crate::auth::{Caller, HrAdmin};
use crate::challenges::{Challenge, get_visible_challenge};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::prizes;
use crate::state::AppState;

const MAX_DRAW_SIZE: i64 = 100;

/// Returns the winners, the teams' results, and the caller's recap and prize.
#[utoipa::path(
    get,
    path = "/challenges/{id}/results",
    tag = "results",
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The results", body = ChallengeResults),
        (status = 409, description = "standingsNotFinal"),
    ),
)]
pub async fn get_results(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<ChallengeResults>> {
    let challenge = get_recorded_challenge(&state, &caller, challenge_id).await?;
    Ok(Json(load_results(&state, &caller, &challenge).await?))
}

/// Draws more winners at random among the members who met the goal and have no prize yet.
#[utoipa::path(
    post,
    path = "/challenges/{id}/draws",
    tag = "results",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    request_body = DrawRequest,
    responses(
        (status = 200, description = "The results after the draw", body = ChallengeResults),
        (status = 409, description = "standingsNotFinal, noDrawCandidates"),
    ),
)]
pub async fn draw_winners(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(challenge_id): Path<Uuid>,
    Json(DrawRequest { winner_count }): Json<DrawRequest>,
) -> ApiResult<Json<ChallengeResults>> {
    let challenge = get_recorded_challenge(&state, &caller, challenge_id).await?;
    let mut transaction = state.pool.begin().await?;
    queries::lock_results(&mut transaction, challenge_id).await?;
    let candidate_count = queries::count_draw_candidates(&mut *transaction, challenge_id).await?;
    validate_winner_count(winner_count, candidate_count)?;
    let awards = queries::draw_candidates(&mut transaction, challenge_id, winner_count).await?;
    prizes::award_prizes(&mut transaction, &challenge, &awards, state.clock.now()).await?;
    transaction.commit().await?;

    publish_results_change(&state, &challenge);
    Ok(Json(load_results(&state, &caller, &challenge).await?))
}

/// Returns a final challenge. If the job has not reached it yet, records its results first.
async fn get_recorded_challenge(
    state: &AppState,
    caller: &Caller,
    challenge_id: Uuid,
) -> ApiResult<Challenge> {
    let challenge = get_visible_challenge(&state.pool, caller, challenge_id).await?;
    if queries::has_results(&state.pool, challenge_id).await? {
        return Ok(challenge);
    }
    if !challenge.is_final(&caller.organization_time_zone, state.clock.now()) {
        let detail = "Results are ready three days after the challenge ends.";
        return Err(ApiError::conflict("standingsNotFinal", detail));
    }
    record_results(state, &challenge).await?;
    Ok(challenge)
}

fn validate_winner_count(winner_count: i64, candidate_count: i64) -> ApiResult<()> {
    if candidate_count == 0 {
        let detail = "Nobody is left who met the goal and has no prize yet.";
        return Err(ApiError::conflict("noDrawCandidates", detail));
    }
    let max_count = candidate_count.min(MAX_DRAW_SIZE);
    if !(1..=max_count).contains(&winner_count) {
        let message = format!("Choose a number of winners from 1 to {max_count}.");
        return Err(ApiError::invalid_field("winnerCount", message));
    }
    Ok(())
}
