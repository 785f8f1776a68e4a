//! The routes with which an HR admin takes a participation out of a ranking, and puts it back.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, Exclusion, HiddenTotal};
use crate::auth::{Caller, HrAdmin};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;
use crate::validation::validate_multiline_text;
use crate::{challenges, leaderboards, totals};

const HIDDEN_TOTAL_COUNT: i64 = 10;

#[derive(Serialize, ToSchema)]
pub struct HiddenTotalList {
    items: Vec<HiddenTotal>,
}

#[derive(Deserialize, ToSchema)]
pub struct ExclusionRequest {
    /// Shown to the excluded member.
    #[schema(min_length = 3, max_length = 200)]
    reason: String,
}

/// Lists the participations that are excluded from a challenge's ranking.
#[utoipa::path(
    get,
    path = "/challenges/{id}/exclusions",
    tag = "participations",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path), PageRequest),
    responses((status = 200, description = "A page of exclusions", body = Page<Exclusion>)),
)]
pub async fn list_exclusions(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(challenge_id): Path<Uuid>,
    page: PageRequest,
) -> ApiResult<Json<Page<Exclusion>>> {
    challenges::get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let after_id = page.decode_cursor()?;
    let rows =
        queries::list_exclusions(&state.pool, challenge_id, after_id, page.get_fetch_limit())
            .await?;
    Ok(Json(page.build_page(rows, |row| row.participation_id)))
}

/// Lists the ten highest totals of hidden members, who can win but are on no leaderboard.
#[utoipa::path(
    get,
    path = "/challenges/{id}/hidden-totals",
    tag = "participations",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The totals, highest first", body = HiddenTotalList)),
)]
pub async fn list_hidden_totals(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<HiddenTotalList>> {
    challenges::get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let items = queries::list_hidden_totals(
        &state.pool,
        caller.organization_id,
        challenge_id,
        HIDDEN_TOTAL_COUNT,
    )
    .await?;
    Ok(Json(HiddenTotalList { items }))
}

/// Excludes a participation from the individual ranking, its team's score and a shared goal.
#[utoipa::path(
    put,
    path = "/participations/{id}/exclusion",
    tag = "participations",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    request_body = ExclusionRequest,
    responses(
        (status = 204, description = "The ranking is updated"),
        (status = 409, description = "standingsFinal"),
    ),
)]
pub async fn exclude_participation(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(participation_id): Path<Uuid>,
    Json(request): Json<ExclusionRequest>,
) -> ApiResult<StatusCode> {
    let reason = validate_multiline_text(&request.reason, "The reason", 3..=200)
        .map_err(|message| ApiError::invalid_field("reason", message))?;
    set_exclusion(&state, &caller, participation_id, Some(&reason)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Undoes an exclusion.
#[utoipa::path(
    delete,
    path = "/participations/{id}/exclusion",
    tag = "participations",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 204, description = "The ranking is updated"),
        (status = 409, description = "standingsFinal"),
    ),
)]
pub async fn restore_participation(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(participation_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    set_exclusion(&state, &caller, participation_id, None).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn set_exclusion(
    state: &AppState,
    caller: &Caller,
    participation_id: Uuid,
    reason: Option<&str>,
) -> ApiResult<()> {
    let now = state.clock.now();
    let organization_id = caller.organization_id;
    let mut transaction = state.pool.begin().await?;
    totals::lock_organization(&mut transaction, organization_id).await?;
    let key = queries::find_participation_key(&mut *transaction, organization_id, participation_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    challenges::get_visible_challenge(&mut *transaction, caller, key.challenge_id).await?;

    let before =
        totals::lock_all_activity(&mut transaction, organization_id, key.member_id).await?;
    let mut after = before.clone();
    let participation = after
        .find_participation_mut(key.challenge_id)
        .ok_or(ApiError::NotFound)?;
    participation.ensure_not_final(&caller.organization_time_zone, now)?;
    participation.is_excluded = reason.is_some();
    queries::update_exclusion(&mut transaction, participation_id, reason).await?;
    totals::save_activity(&mut transaction, &before, &after, now).await?;
    transaction.commit().await?;

    state.standings.invalidate(key.challenge_id).await;
    leaderboards::publish_standings_change(state, organization_id, key.challenge_id);
    Ok(())
}
