use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    SecretToken,
    sessions::{self, SessionTokens},
};
use crate::{error::ApiResult, http::Json, state::AppState};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct RefreshTokenRequest {
    refresh_token: SecretToken,
}

/// Exchanges a refresh token for new tokens.
///
/// A token stays valid until one of its successors is used. A replay after that revokes the session.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    security(()),
    request_body = RefreshTokenRequest,
    responses((status = 200, body = SessionTokens), (status = 401, description = "unauthorized")),
)]
pub(super) async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<Json<SessionTokens>> {
    sessions::rotate_refresh_token(&state, &request.refresh_token)
        .await
        .map(Json)
}

/// Revokes the session of a refresh token. An unknown token also succeeds.
#[utoipa::path(
    post,
    path = "/auth/logout",
    security(()),
    request_body = RefreshTokenRequest,
    responses((status = 204)),
)]
pub(super) async fn sign_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<StatusCode> {
    sessions::revoke_session(&state, &request.refresh_token).await?;
    Ok(StatusCode::NO_CONTENT)
}
