//! The router, its middleware and the request extractors.

mod extract;
mod health;
mod openapi;
mod routes;

use axum::{Router, extract::DefaultBodyLimit};

pub use self::extract::{Form, Json, Path, Query, deserialize_present, parse_json};
use crate::{error::ApiError, state::AppState};

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    openapi::complete_document(routes::collect_routes().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(routes::collect_routes())
        .fallback(async || ApiError::NotFound)
        .layer(DefaultBodyLimit::max(extract::MAX_BODY_BYTES))
        .with_state(state)
}
