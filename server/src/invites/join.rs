//! Handlers for a person who holds an invite code.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, UsableInvite};
use crate::auth::{Account, Role};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::http::Json;
use crate::members::{self, Avatar, NewMember, Profile};
use crate::rate_limit::RateLimit;
use crate::short_code::ShortCode;
use crate::state::AppState;
use crate::teams::{self, TeamOption};
use crate::time_zone::TimeZone;

/// Bounds the number of codes that one account can guess.
const CODE_ATTEMPT_LIMIT: RateLimit = RateLimit {
    name: "inviteCode",
    max_count: 30,
    window: TimeDelta::minutes(10),
};

#[derive(Debug, Deserialize, ToSchema)]
pub struct InviteLookupRequest {
    /// Case, spaces and hyphens are ignored.
    code: String,
}

/// What the join form shows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteLookup {
    organization_name: String,
    teams: Vec<TeamOption>,
    /// The team to preselect.
    #[schema(required)]
    team_id: Option<Uuid>,
    /// An alias that no member has.
    suggested_alias: String,
    suggested_avatar: Avatar,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinOrganizationRequest {
    code: String,
    #[schema(min_length = 2, max_length = 24)]
    alias: String,
    /// Random when omitted.
    avatar: Option<Avatar>,
    team_id: Uuid,
    #[schema(example = "Europe/London")]
    time_zone: String,
}

/// Returns the organization and teams behind a code, without consuming a use.
#[utoipa::path(
    post,
    path = "/invites/lookup",
    tag = "invites",
    security(("bearer" = [])),
    request_body = InviteLookupRequest,
    responses(
        (status = 200, description = "The code is usable", body = InviteLookup),
        (status = 403, description = "memberBlocked"),
        (status = 404, description = "inviteNotFound"),
    ),
)]
pub async fn look_up_invite(
    State(state): State<AppState>,
    account: Account,
    Json(request): Json<InviteLookupRequest>,
) -> ApiResult<Json<InviteLookup>> {
    let invite = resolve_invite(&state, account.id, &request.code).await?;
    let mut connection = state.pool.acquire().await?;
    let identity = members::suggest_identity(&mut connection, invite.organization_id).await?;
    Ok(Json(InviteLookup {
        organization_name: invite.organization_name,
        teams: teams::list_team_options(&mut *connection, invite.organization_id).await?,
        team_id: invite.team_id,
        suggested_alias: identity.alias.text,
        suggested_avatar: identity.avatar,
    }))
}

/// Joins the organization behind a code as an employee.
#[utoipa::path(
    post,
    path = "/organizations/join",
    tag = "organizations",
    security(("bearer" = [])),
    request_body = JoinOrganizationRequest,
    responses(
        (status = 201, description = "The caller's membership", body = Profile),
        (status = 403, description = "memberBlocked"),
        (status = 404, description = "inviteNotFound"),
        (status = 409, description = "alreadyMember"),
    ),
)]
pub async fn join_organization(
    State(state): State<AppState>,
    account: Account,
    Json(request): Json<JoinOrganizationRequest>,
) -> ApiResult<(StatusCode, Json<Profile>)> {
    let invite = resolve_invite(&state, account.id, &request.code).await?;
    let mut errors = FieldErrors::default();
    let alias = errors.check("alias", members::parse_alias(&request.alias));
    let time_zone = errors.check("timeZone", TimeZone::parse(&request.time_zone));
    errors.into_result()?;
    let member = NewMember {
        organization_id: invite.organization_id,
        account_id: account.id,
        team_id: request.team_id,
        alias,
        avatar: request.avatar.unwrap_or_else(Avatar::pick_random),
        role: Role::Employee,
        time_zone,
    };

    let mut transaction = state.pool.begin().await?;
    teams::lock_team(&mut transaction, member.organization_id, member.team_id).await?;
    members::insert_member(&mut transaction, &member, state.clock.now()).await?;
    // Last, because concurrent joins wait for this row's lock until the commit.
    if !queries::consume_use(&mut transaction, invite.id).await? {
        return Err(build_not_found_error());
    }
    transaction.commit().await?;

    let profile = members::find_profile(&state.pool, account.id)
        .await?
        .ok_or(ApiError::NotFound)?;
    Ok((StatusCode::CREATED, Json(profile)))
}

/// Finds the invite that `input` names, and checks that the account may use it.
async fn resolve_invite(
    state: &AppState,
    account_id: Uuid,
    input: &str,
) -> ApiResult<UsableInvite> {
    let now = state.clock.now();
    CODE_ATTEMPT_LIMIT
        .consume(&state.pool, account_id, now)
        .await?;
    let code = ShortCode::parse(input).ok_or_else(build_not_found_error)?;
    let invite = queries::find_usable_invite(&state.pool, &code, now)
        .await?
        .ok_or_else(build_not_found_error)?;
    members::ensure_not_blocked(&state.pool, invite.organization_id, account_id).await?;
    Ok(invite)
}

/// The one answer for a code that is unknown, expired, revoked or used up.
fn build_not_found_error() -> ApiError {
    ApiError::refusal(
        StatusCode::NOT_FOUND,
        "inviteNotFound",
        "Code not found or expired",
    )
}
