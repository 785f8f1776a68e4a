use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    call_strava, client::StravaTokens, failure::StravaFailure, get_client, queries, quota,
    revocation,
};
use crate::{
    auth::{Account, Caller, SecretToken},
    connections::{self, ConnectionStatus, Provider},
    entries,
    error::ApiResult,
    http::Json,
    state::AppState,
    web_page::APP_URL_PREFIX,
};

const OAUTH_STATE_LIFETIME: TimeDelta = TimeDelta::minutes(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StravaAuthorization {
    /// Strava's consent page, which redirects to `tallywell://<host>/strava`.
    authorization_url: String,
}

/// Starts an authorization whose `state` only the caller can complete.
#[utoipa::path(
    post,
    path = "/strava/authorize",
    tag = "strava",
    responses((status = 200, body = StravaAuthorization), (status = 409, description = "stravaNotConfigured")),
)]
pub(super) async fn start_strava_authorization(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<StravaAuthorization>> {
    let client = get_client(&state)?;
    let oauth_state = SecretToken::generate();
    queries::store_oauth_state(
        &state.pool,
        &caller,
        &oauth_state,
        state.clock.now() + OAUTH_STATE_LIFETIME,
    )
    .await?;
    // Strava accepts any scheme, but the host must be the application's callback domain.
    let host = state.config.public_url.host_str().unwrap_or_default();
    let redirect_uri = format!("{APP_URL_PREFIX}{host}/strava");
    Ok(Json(StravaAuthorization {
        authorization_url: client.build_authorization_url(&redirect_uri, oauth_state.as_str()),
    }))
}

/// The parameters of Strava's redirect.
#[derive(Deserialize, ToSchema)]
pub(super) struct StravaCodeRequest {
    code: String,
    state: SecretToken,
    scope: String,
}

/// Completes an authorization and returns the tokens for the phone to store.
#[utoipa::path(
    post,
    path = "/strava/token",
    tag = "strava",
    request_body = StravaCodeRequest,
    responses(
        (status = 200, body = StravaTokens),
        (status = 409, description = "stravaAuthorizationExpired, stravaScopeMissing"),
        (status = 503, description = "stravaUnavailable"),
    ),
)]
pub(super) async fn exchange_strava_code(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<StravaCodeRequest>,
) -> ApiResult<Json<StravaTokens>> {
    if !queries::consume_oauth_state(
        &state.pool,
        caller.member_id,
        &request.state,
        state.clock.now(),
    )
    .await?
    {
        return Err(StravaFailure::AuthorizationExpired.into());
    }
    let grant = call_strava(&state, &caller, |client| async {
        require_activity_scope(&request.scope)?;
        let grant = client.exchange_code(&request.code).await?;
        grant
            .scope
            .as_deref()
            .map(require_activity_scope)
            .transpose()?;
        Ok(grant)
    })
    .await?;
    queries::connect_athlete(&state.pool, &caller, &String::from(grant.athlete.id)).await?;
    Ok(Json(grant.tokens))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StravaRefreshRequest {
    refresh_token: String,
}

/// Exchanges a Strava refresh token. A refusal sets the connection to `error`.
#[utoipa::path(
    post,
    path = "/strava/refresh",
    tag = "strava",
    request_body = StravaRefreshRequest,
    responses(
        (status = 200, body = StravaTokens),
        (status = 409, description = "stravaRefreshTokenRefused"),
        (status = 429, description = "stravaRateLimited"),
        (status = 503, description = "stravaUnavailable"),
    ),
)]
pub(super) async fn refresh_strava_tokens(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<StravaRefreshRequest>,
) -> ApiResult<Json<StravaTokens>> {
    quota::ensure_syncs_are_not_paused(&state).await?;
    call_strava(&state, &caller, |client| {
        client.refresh_tokens(&request.refresh_token)
    })
    .await
    .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StravaDisconnectRequest {
    /// Null if this phone holds no token, in which case nothing is revoked.
    refresh_token: Option<String>,
}

/// Revokes the grant and erases the caller's Strava entries. If revoking fails, nothing changes.
///
/// For an account whose membership has ended, it only revokes the grant.
#[utoipa::path(
    post,
    path = "/strava/disconnect",
    tag = "strava",
    security(("bearer" = [])),
    request_body = StravaDisconnectRequest,
    responses((status = 204), (status = 503, description = "stravaUnavailable")),
)]
pub(super) async fn disconnect_strava(
    State(state): State<AppState>,
    account: Account,
    caller: Option<Caller>,
    Json(request): Json<StravaDisconnectRequest>,
) -> ApiResult<StatusCode> {
    if let Some(refresh_token) = request.refresh_token {
        revocation::revoke_grant(&state, account.id, &refresh_token).await?;
    }
    let Some(caller) = caller else {
        return Ok(StatusCode::NO_CONTENT);
    };
    let set_status =
        |status| connections::set_status(&state.pool, &caller, Provider::Strava, status);
    // `Error` stops a sync in progress, and keeps Disconnect on offer if the erasure fails.
    set_status(ConnectionStatus::Error).await?;
    entries::erase_strava_entries(&state, caller.organization_id, caller.member_id).await?;
    set_status(ConnectionStatus::Disconnected).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The redirect separates scopes with commas, and the token response with spaces.
fn require_activity_scope(granted_scopes: &str) -> Result<(), StravaFailure> {
    let is_granted = granted_scopes
        .split([',', ' '])
        .any(|scope| matches!(scope, "activity:read" | "activity:read_all"));
    is_granted.then_some(()).ok_or(StravaFailure::ScopeMissing)
}
