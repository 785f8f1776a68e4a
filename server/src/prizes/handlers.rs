use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;

use super::model::{ClaimCodeRequest, PrizeClaim};
use super::queries;
use crate::auth::{Caller, HrAdmin};
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::rate_limit::RateLimit;
use crate::short_code::ShortCode;
use crate::state::AppState;

/// Only unknown codes count. A guessed code would name a winner who chose to be hidden.
const FAILED_LOOKUP_LIMIT: RateLimit = RateLimit {
    name: "lookUpClaimCode",
    max_count: 30,
    window: TimeDelta::hours(1),
};

/// Returns the prize that a claim code belongs to.
#[utoipa::path(
    post,
    path = "/prizes/verify",
    tag = "prizes",
    security(("bearer" = ["hr"])),
    request_body = ClaimCodeRequest,
    responses(
        (status = 200, description = "The prize", body = PrizeClaim),
        (status = 404, description = "claimCodeNotFound"),
    ),
)]
pub async fn verify_claim_code(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<ClaimCodeRequest>,
) -> ApiResult<Json<PrizeClaim>> {
    let code = parse_claim_code(&request)?;
    Ok(Json(look_up_claim(&state, &caller, &code).await?))
}

/// Marks a prize as handed over.
#[utoipa::path(
    post,
    path = "/prizes/redeem",
    tag = "prizes",
    security(("bearer" = ["hr"])),
    request_body = ClaimCodeRequest,
    responses(
        (status = 200, description = "The prize", body = PrizeClaim),
        (status = 404, description = "claimCodeNotFound"),
        (status = 409, description = "prizeAlreadyRedeemed"),
    ),
)]
pub async fn redeem_prize(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<ClaimCodeRequest>,
) -> ApiResult<Json<PrizeClaim>> {
    let code = parse_claim_code(&request)?;
    let claim = look_up_claim(&state, &caller, &code).await?;
    let now = state.clock.now();
    if !queries::redeem_prize(&state.pool, caller.organization_id, code.as_str(), now).await? {
        return Err(ApiError::conflict(
            "prizeAlreadyRedeemed",
            "This prize was already redeemed.",
        ));
    }
    Ok(Json(PrizeClaim {
        redeemed_at: Some(now),
        ..claim
    }))
}

fn parse_claim_code(request: &ClaimCodeRequest) -> ApiResult<ShortCode> {
    ShortCode::parse(&request.code)
        .ok_or_else(|| ApiError::invalid_field("code", "A claim code has 8 letters and digits."))
}

async fn look_up_claim(
    state: &AppState,
    caller: &Caller,
    code: &ShortCode,
) -> ApiResult<PrizeClaim> {
    FAILED_LOOKUP_LIMIT
        .consume(&state.pool, caller.member_id, state.clock.now())
        .await?;
    let Some(claim) =
        queries::find_claim(&state.pool, caller.organization_id, code.as_str()).await?
    else {
        let detail = "No prize has this code. Check it with the winner.";
        return Err(ApiError::refusal(
            StatusCode::NOT_FOUND,
            "claimCodeNotFound",
            detail,
        ));
    };
    FAILED_LOOKUP_LIMIT
        .refund(&state.pool, caller.member_id)
        .await?;
    Ok(claim)
}
