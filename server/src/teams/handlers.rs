use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::model::{DeleteTeamQuery, MAX_TEAM_COUNT, Team, TeamList, TeamRequest, parse_team_name};
use super::queries::{self, NAME_CONSTRAINT};
use crate::auth::{Caller, HrAdmin};
use crate::error::{ApiError, ApiResult, OnConstraint};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path, Query};
use crate::organizations::DisplayName;
use crate::state::AppState;
use crate::{invites, members, totals};

/// Lists every team of the caller's organization.
#[utoipa::path(
    get,
    path = "/teams",
    tag = "teams",
    responses((status = 200, description = "The teams", body = TeamList)),
)]
pub async fn list_teams(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<TeamList>> {
    let items = queries::list_teams(&state.pool, caller.organization_id).await?;
    Ok(Json(TeamList { items }))
}

/// Adds a team.
#[utoipa::path(
    post,
    path = "/teams",
    tag = "teams",
    security(("bearer" = ["hr"])),
    request_body = TeamRequest,
    responses(
        (status = 201, description = "The team", body = Team),
        (status = 409, description = "teamLimitReached"),
    ),
)]
pub async fn create_team(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<TeamRequest>,
) -> ApiResult<(StatusCode, Json<Team>)> {
    let name = validate_name(&request)?;
    let mut transaction = members::begin_hr_transaction(&state.pool, &caller).await?;
    if queries::count_teams(&mut *transaction, caller.organization_id).await? >= MAX_TEAM_COUNT {
        return Err(super::build_team_limit_error());
    }
    let team_ids = queries::insert_teams(
        &mut transaction,
        caller.organization_id,
        &[name],
        state.clock.now(),
    )
    .await
    .on_constraint(NAME_CONSTRAINT, build_name_taken_error)?;
    let team = queries::get_team(&mut *transaction, team_ids[0]).await?;
    transaction.commit().await?;

    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Organization,
    );
    Ok((StatusCode::CREATED, Json(team)))
}

/// Renames a team.
#[utoipa::path(
    patch,
    path = "/teams/{id}",
    tag = "teams",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    request_body = TeamRequest,
    responses((status = 200, description = "The team", body = Team)),
)]
pub async fn rename_team(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(team_id): Path<Uuid>,
    Json(request): Json<TeamRequest>,
) -> ApiResult<Json<Team>> {
    let name = validate_name(&request)?;
    let is_renamed = queries::rename_team(&state.pool, caller.organization_id, team_id, &name)
        .await
        .on_constraint(NAME_CONSTRAINT, build_name_taken_error)?;
    if !is_renamed {
        return Err(ApiError::NotFound);
    }
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Organization,
    );
    Ok(Json(queries::get_team(&state.pool, team_id).await?))
}

/// Deletes a team and moves its members. Past standings keep the team's name.
#[utoipa::path(
    delete,
    path = "/teams/{id}",
    tag = "teams",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path), DeleteTeamQuery),
    responses((status = 204, description = "The team is deleted")),
)]
pub async fn delete_team(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(team_id): Path<Uuid>,
    Query(query): Query<DeleteTeamQuery>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let organization_id = caller.organization_id;
    let mut transaction = members::begin_hr_transaction(&state.pool, &caller).await?;
    if !queries::mark_team_deleted(&mut transaction, organization_id, team_id, now).await? {
        return Err(ApiError::NotFound);
    }

    let member_ids =
        members::list_team_member_ids(&mut transaction, organization_id, team_id).await?;
    match query.move_to_team_id {
        Some(target_id) if target_id != team_id => {
            super::lock_team(&mut transaction, organization_id, target_id).await?;
            let today = caller.organization_time_zone.to_date(now);
            totals::merge_team(&mut transaction, organization_id, team_id, target_id, today)
                .await?;
        }
        None if member_ids.is_empty() => {}
        _ => {
            return Err(ApiError::invalid_field(
                "moveToTeamId",
                "Choose another team for this team’s members.",
            ));
        }
    }
    invites::replace_preselected_team(
        &mut transaction,
        organization_id,
        team_id,
        query.move_to_team_id,
    )
    .await?;
    transaction.commit().await?;

    state
        .events
        .publish(Audience::Organization(organization_id), Event::Organization);
    for member_id in member_ids {
        state
            .events
            .publish(Audience::Member(member_id), Event::Membership);
    }
    Ok(StatusCode::NO_CONTENT)
}

fn validate_name(request: &TeamRequest) -> ApiResult<DisplayName> {
    parse_team_name(&request.name).map_err(|message| ApiError::invalid_field("name", message))
}

fn build_name_taken_error() -> ApiError {
    ApiError::invalid_field("name", "A team with that name already exists.")
}
