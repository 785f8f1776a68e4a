use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    model::{ConnectionStatus, Connections, Provider},
    queries,
};
use crate::{auth::Caller, error::ApiResult, http::Json, state::AppState};

/// Returns the status and last sync of each of the caller's sources.
#[utoipa::path(get, path = "/connections", tag = "connections", responses((status = 200, body = Connections)))]
pub(super) async fn get_connections(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<Connections>> {
    load_connections(&state, &caller).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct HealthStoreStatusRequest {
    status: ConnectionStatus,
}

/// Stores the health store's status, which only the phone can determine.
#[utoipa::path(
    put,
    path = "/connections/healthStore",
    tag = "connections",
    request_body = HealthStoreStatusRequest,
    responses((status = 200, body = Connections)),
)]
pub(super) async fn set_health_store_status(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<HealthStoreStatusRequest>,
) -> ApiResult<Json<Connections>> {
    queries::set_status(&state.pool, &caller, Provider::HealthStore, request.status).await?;
    load_connections(&state, &caller).await.map(Json)
}

async fn load_connections(state: &AppState, caller: &Caller) -> ApiResult<Connections> {
    let get_connection =
        |provider| queries::get_connection(&state.pool, caller.member_id, provider);
    Ok(Connections {
        is_strava_available: state.strava.is_some(),
        health_store: get_connection(Provider::HealthStore).await?,
        strava: get_connection(Provider::Strava).await?,
    })
}
