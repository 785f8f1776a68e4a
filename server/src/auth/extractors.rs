//! Handler arguments that authenticate and authorize a request. Each reads the database, so
//! sign-out, removal and demotion apply to the next request.

use axum::{
    extract::{FromRequestParts, OptionalFromRequestParts},
    http::{header, request::Parts},
};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::access_token::Claims;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
    time_zone::TimeZone,
};

/// Ordered by privilege.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "member_role", rename_all = "camelCase")]
pub enum Role {
    Employee,
    Leader,
    Hr,
}

/// A signed-in account, with or without an organization.
#[derive(Clone, Copy, Debug)]
pub struct Account {
    pub id: Uuid,
    pub session_id: Uuid,
}

/// A signed-in member of an organization.
#[derive(Clone, Debug)]
pub struct Caller {
    pub account_id: Uuid,
    pub session_id: Uuid,
    pub access_token_expires_at: DateTime<Utc>,
    pub member_id: Uuid,
    pub organization_id: Uuid,
    pub team_id: Uuid,
    pub role: Role,
    pub time_zone: TimeZone,
    pub organization_time_zone: TimeZone,
    pub trial_ends_at: DateTime<Utc>,
    pub subscription_ends_at: Option<DateTime<Utc>>,
}

/// A caller who is a team leader or an HR admin.
pub struct Leader(pub Caller);

/// A caller who is an HR admin.
pub struct HrAdmin(pub Caller);

impl FromRequestParts<AppState> for Account {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        find_account(state, &verify_bearer_token(parts, state)?).await
    }
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Option::<Self>::from_request_parts(parts, state)
            .await?
            .ok_or_else(|| {
                ApiError::forbidden(
                    "membershipRequired",
                    "Join or create an organization first.",
                )
            })
    }
}

/// `Option<Caller>` is `None` for a signed-in account without an organization.
impl OptionalFromRequestParts<AppState> for Caller {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        let claims = verify_bearer_token(parts, state)?;
        let caller = find_caller(state, &claims).await?;
        if caller.is_none() {
            find_account(state, &claims).await?;
        }
        Ok(caller)
    }
}

impl FromRequestParts<AppState> for Leader {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        require_role(parts, state, Role::Leader).await.map(Self)
    }
}

impl FromRequestParts<AppState> for HrAdmin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        require_role(parts, state, Role::Hr).await.map(Self)
    }
}

async fn require_role(parts: &mut Parts, state: &AppState, min_role: Role) -> ApiResult<Caller> {
    let caller = <Caller as FromRequestParts<_>>::from_request_parts(parts, state).await?;
    if caller.role < min_role {
        return Err(ApiError::Forbidden);
    }
    Ok(caller)
}

fn verify_bearer_token(parts: &Parts, state: &AppState) -> ApiResult<Claims> {
    parts
        .headers
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .and_then(|(_, token)| {
            state
                .token_keys
                .verify_access_token(token, state.clock.now())
        })
        .ok_or(ApiError::Unauthorized)
}

async fn find_account(state: &AppState, claims: &Claims) -> ApiResult<Account> {
    sqlx::query_as!(
        Account,
        "SELECT account_id AS id, id AS session_id FROM auth.sessions WHERE id = $1",
        claims.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

async fn find_caller(state: &AppState, claims: &Claims) -> sqlx::Result<Option<Caller>> {
    sqlx::query_as!(
        Caller,
        r#"SELECT
            sessions.account_id,
            sessions.id AS session_id,
            $2::timestamptz AS "access_token_expires_at!",
            members.id AS member_id,
            members.organization_id,
            members.team_id,
            members.role AS "role: Role",
            members.time_zone AS "time_zone: TimeZone",
            organizations.time_zone AS "organization_time_zone: TimeZone",
            organizations.trial_ends_at,
            organizations.subscription_ends_at
        FROM auth.sessions
        JOIN members ON members.account_id = sessions.account_id AND members.access_ended_at IS NULL
        JOIN organizations ON organizations.id = members.organization_id
        WHERE sessions.id = $1 AND organizations.closed_at IS NULL"#,
        claims.session_id,
        claims.expires_at,
    )
    .fetch_optional(&state.pool)
    .await
}
