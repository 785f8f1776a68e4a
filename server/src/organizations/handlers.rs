use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;

use super::deletion::close_organization;
use super::model::{
    CreateOrganizationRequest, Organization, UpdateOrganizationRequest, parse_organization_name,
};
use super::overview::{self, OrganizationOverview};
use super::queries;
use crate::auth::{self, Account, HrAdmin, Role};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::event_stream::{Audience, Event};
use crate::http::Json;
use crate::members::{self, NewMember};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::teams;
use crate::time_zone::TimeZone;

/// Each new organization has a fresh trial and a fresh allowance of invitations.
const CREATION_LIMIT: RateLimit = RateLimit {
    name: "createOrganization",
    max_count: 5,
    window: TimeDelta::days(1),
};

/// Creates an organization on a 14-day trial, with the caller as its HR admin.
#[utoipa::path(
    post,
    path = "/organizations",
    tag = "organizations",
    security(("bearer" = [])),
    request_body = CreateOrganizationRequest,
    responses(
        (status = 201, description = "The organization", body = Organization),
        (status = 403, description = "creationRestricted"),
        (status = 409, description = "alreadyMember"),
    ),
)]
pub async fn create_organization(
    State(state): State<AppState>,
    account: Account,
    Json(request): Json<CreateOrganizationRequest>,
) -> ApiResult<(StatusCode, Json<Organization>)> {
    let mut errors = FieldErrors::default();
    let name = errors.check("name", parse_organization_name(&request.name));
    let time_zone = errors.check("timeZone", TimeZone::parse(&request.time_zone));
    errors.into_result()?;
    ensure_may_create_organization(&state, &account).await?;

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    CREATION_LIMIT
        .consume(&mut *transaction, account.id, now)
        .await?;
    let organization_id =
        queries::insert_organization(&mut transaction, &name, &time_zone, now).await?;
    let team_id = teams::create_first_team(&mut transaction, organization_id, now).await?;
    let identity = members::suggest_identity(&mut transaction, organization_id).await?;
    let creator = NewMember {
        organization_id,
        account_id: account.id,
        team_id,
        alias: identity.alias,
        avatar: identity.avatar,
        role: Role::Hr,
        time_zone,
    };
    members::insert_member(&mut transaction, &creator, now).await?;
    let organization = queries::get_organization(&mut *transaction, organization_id, now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(organization)))
}

/// Applies the operator's `ORGANIZATION_CREATOR_DOMAINS`.
async fn ensure_may_create_organization(state: &AppState, account: &Account) -> ApiResult<()> {
    let allowed_domains = &state.config.organization_creator_domains;
    if allowed_domains.is_empty() {
        return Ok(());
    }
    let address = auth::find_email(&state.pool, account.id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    if allowed_domains
        .iter()
        .any(|domain| domain.eq_ignore_ascii_case(address.get_domain()))
    {
        return Ok(());
    }
    Err(ApiError::forbidden(
        "creationRestricted",
        "Your address can’t create an organization here. Ask your HR admin for an invite code.",
    ))
}

/// Changes the settings of the caller's organization.
#[utoipa::path(
    patch,
    path = "/organizations/current",
    tag = "organizations",
    security(("bearer" = ["hr"])),
    request_body = UpdateOrganizationRequest,
    responses((status = 200, description = "The organization", body = Organization)),
)]
pub async fn update_organization(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<UpdateOrganizationRequest>,
) -> ApiResult<Json<Organization>> {
    queries::update_organization(&state.pool, caller.organization_id, &request.validate()?).await?;
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Organization,
    );
    let now = state.clock.now();
    Ok(Json(
        queries::get_organization(&state.pool, caller.organization_id, now).await?,
    ))
}

/// Deletes the caller's organization. Access ends at once, and a job then erases its data.
/// Its members keep their accounts.
#[utoipa::path(
    delete,
    path = "/organizations/current",
    tag = "organizations",
    security(("bearer" = ["hr"])),
    responses((status = 204, description = "The organization is deleted")),
)]
pub async fn delete_organization(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
) -> ApiResult<StatusCode> {
    let mut transaction = members::begin_hr_transaction(&state.pool, &caller).await?;
    close_organization(&mut transaction, caller.organization_id, state.clock.now()).await?;
    transaction.commit().await?;
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Membership,
    );
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the counts and the launch checklist that Org admin shows.
#[utoipa::path(
    get,
    path = "/organizations/current/overview",
    tag = "organizations",
    security(("bearer" = ["hr"])),
    responses((status = 200, description = "The overview", body = OrganizationOverview)),
)]
pub async fn get_organization_overview(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
) -> ApiResult<Json<OrganizationOverview>> {
    Ok(Json(
        overview::get_overview(&state.pool, caller.organization_id, state.clock.now()).await?,
    ))
}
