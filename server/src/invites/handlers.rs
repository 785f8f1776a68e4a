//! HR's management of invites.

use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::model::{CreateInviteRequest, Invite};
use super::queries;
use crate::auth::HrAdmin;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;
use crate::teams;

/// Lists the organization's invites, newest first. E-mailed invitations are under `/invitations`.
#[utoipa::path(
    get,
    path = "/invites",
    tag = "invites",
    security(("bearer" = ["hr"])),
    params(PageRequest),
    responses((status = 200, description = "A page of invites", body = Page<Invite>)),
)]
pub async fn list_invites(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    page: PageRequest,
) -> ApiResult<Json<Page<Invite>>> {
    let cursor = page.decode_cursor()?;
    let rows = queries::list_invites(
        &state.pool,
        caller.organization_id,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    let now = state.clock.now();
    let rows = page.build_page(rows, |row| (row.created_at, row.id));
    Ok(Json(rows.map(|row| row.into_response(&state.config, now))))
}

/// Creates an invite code with its link.
#[utoipa::path(
    post,
    path = "/invites",
    tag = "invites",
    security(("bearer" = ["hr"])),
    request_body = CreateInviteRequest,
    responses((status = 201, description = "The invite", body = Invite)),
)]
pub async fn create_invite(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<(StatusCode, Json<Invite>)> {
    let now = state.clock.now();
    let invite = request.validate(caller.organization_id, now)?;
    let mut transaction = state.pool.begin().await?;
    if let Some(team_id) = invite.team_id {
        teams::lock_team(&mut transaction, caller.organization_id, team_id).await?;
    }
    let row = queries::insert_invite(&mut transaction, &invite, now).await?;
    transaction.commit().await?;
    Ok((
        StatusCode::CREATED,
        Json(row.into_response(&state.config, now)),
    ))
}

/// Revokes an invite. Members who joined with it stay.
#[utoipa::path(
    delete,
    path = "/invites/{id}",
    tag = "invites",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses((status = 204, description = "The invite is revoked")),
)]
pub async fn revoke_invite(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(invite_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::revoke_invite(
        &state.pool,
        caller.organization_id,
        invite_id,
        state.clock.now(),
    )
    .await?
    {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
