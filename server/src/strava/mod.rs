//! Strava: OAuth, the activity listing and the deauthorization webhook. Tokens pass through the
//! server, which holds the client secret, but only the phone stores them.

mod activity;
mod client;
mod failure;
mod listing;
mod oauth_handlers;
mod queries;
mod quota;
mod revocation;
mod webhook;

use utoipa_axum::{router::OpenApiRouter, routes};

use self::failure::StravaFailure;
pub use self::{
    client::StravaClient,
    listing::fetch_activities,
    revocation::{RevocationGuard, revoke_in_background},
    webhook::erase_revoked_athlete,
};
use crate::{
    auth::Caller,
    connections::{self, ConnectionStatus, Provider},
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
    state::AppState,
};

/// Strava's quota is shared by all members, so no single member may exhaust it.
const CALLS_PER_MEMBER: RateLimit = RateLimit {
    name: "stravaCallsPerMember",
    max_count: 40,
    window: chrono::TimeDelta::minutes(15),
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(oauth_handlers::start_strava_authorization))
        .routes(routes!(oauth_handlers::exchange_strava_code))
        .routes(routes!(oauth_handlers::refresh_strava_tokens))
        .routes(routes!(oauth_handlers::disconnect_strava))
        .routes(routes!(
            webhook::confirm_strava_subscription,
            webhook::receive_strava_event
        ))
}

fn get_client(state: &AppState) -> ApiResult<&StravaClient> {
    state.strava.as_ref().ok_or_else(|| {
        ApiError::conflict(
            "stravaNotConfigured",
            "Strava isn't available on this server.",
        )
    })
}

/// Calls Strava for a member. A failure that needs a new authorization sets the connection to
/// `error`; an outage, a rate limit or a misconfiguration leaves it as it is.
async fn call_strava<'a, T, F>(
    state: &'a AppState,
    caller: &Caller,
    call: impl FnOnce(&'a StravaClient) -> F,
) -> ApiResult<T>
where
    F: Future<Output = Result<T, StravaFailure>>,
{
    let client = get_client(state)?;
    CALLS_PER_MEMBER
        .consume(&state.pool, caller.account_id, state.clock.now())
        .await?;
    let failure = match call(client).await {
        Ok(value) => return Ok(value),
        Err(failure) => failure,
    };
    if let StravaFailure::RateLimited { window } = failure {
        quota::pause_syncs(state, window).await?;
    }
    if matches!(
        failure,
        StravaFailure::RefreshTokenRefused | StravaFailure::ScopeMissing
    ) {
        connections::set_status(
            &state.pool,
            caller,
            Provider::Strava,
            ConnectionStatus::Error,
        )
        .await?;
    }
    Err(failure.into())
}
