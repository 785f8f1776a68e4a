use axum::extract::State;
use uuid::Uuid;

use super::model::{Me, UpdateProfileRequest};
use super::queries;
use crate::auth::{self, Account, Caller};
use crate::error::{ApiResult, OnConstraint};
use crate::event_stream::{Audience, Event};
use crate::http::Json;
use crate::leaderboards;
use crate::members::enrollment::{ALIAS_CONSTRAINT, build_alias_taken_error};
use crate::organizations;
use crate::state::AppState;

/// Returns the caller's account, with its membership and organization if it has one.
#[utoipa::path(
    get,
    path = "/me",
    tag = "me",
    security(("bearer" = [])),
    responses((status = 200, description = "The caller", body = Me)),
)]
pub async fn get_me(State(state): State<AppState>, account: Account) -> ApiResult<Json<Me>> {
    Ok(Json(load_me(&state, account.id).await?))
}

/// Changes the caller's profile and settings.
#[utoipa::path(
    patch,
    path = "/me",
    tag = "me",
    request_body = UpdateProfileRequest,
    responses((status = 200, description = "The caller", body = Me)),
)]
pub async fn update_me(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<UpdateProfileRequest>,
) -> ApiResult<Json<Me>> {
    let changes = request.validate()?;
    queries::update_profile(&state.pool, caller.member_id, &changes, state.clock.now())
        .await
        .on_constraint(ALIAS_CONSTRAINT, build_alias_taken_error)?;
    if changes.affects_leaderboards() {
        leaderboards::publish_member_change(&state, caller.organization_id, caller.member_id)
            .await?;
    }
    if changes.affects_reminders() {
        state
            .events
            .publish(Audience::Member(caller.member_id), Event::Reminders);
    }
    Ok(Json(load_me(&state, caller.account_id).await?))
}

async fn load_me(state: &AppState, account_id: Uuid) -> ApiResult<Me> {
    let details = auth::get_account_details(&state.pool, account_id).await?;
    let member = queries::find_profile(&state.pool, account_id).await?;
    let organization = match &member {
        Some(profile) => Some(
            organizations::get_organization(&state.pool, profile.org_id, state.clock.now()).await?,
        ),
        None => None,
    };
    Ok(Me {
        account_id,
        email: details.email,
        has_password: details.has_password,
        member,
        organization,
    })
}
