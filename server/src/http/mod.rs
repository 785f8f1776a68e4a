//! The router, its middleware and the request extractors.

mod client_address;
mod extract;
mod health;
mod middleware;
mod openapi;
mod routes;

use std::time::Duration;

use anyhow::anyhow;
use axum::{
    Router,
    extract::DefaultBodyLimit,
    http::{HeaderName, HeaderValue, StatusCode, header},
    middleware::{from_fn, from_fn_with_state},
    response::IntoResponse,
};
use tower_http::{
    catch_panic::CatchPanicLayer,
    cors::{AllowHeaders, AllowMethods, Any, CorsLayer},
    set_header::SetResponseHeaderLayer,
};

pub use self::{
    client_address::ClientAddress,
    extract::{Form, Json, Path, Query, deserialize_present, parse_json},
};
use crate::{error::ApiError, state::AppState};

const MAX_BODY_BYTES: usize = 1024 * 1024;
const CORS_PREFLIGHT_LIFETIME: Duration = Duration::from_hours(1);

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    openapi::complete_document(routes::collect_routes().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(routes::collect_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || {
            let detail = "This path does not support the request's method.";
            ApiError::refusal(StatusCode::METHOD_NOT_ALLOWED, "methodNotAllowed", detail)
        })
        // Outermost first.
        .layer((
            from_fn(middleware::observe_request),
            build_cors_layer(),
            build_default_header_layer(header::CACHE_CONTROL, "no-store"),
            build_default_header_layer(header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
            CatchPanicLayer::custom(|_| {
                ApiError::Internal(anyhow!("the handler panicked")).into_response()
            }),
            from_fn_with_state(state.clone(), middleware::require_supported_app),
            from_fn(middleware::enforce_timeout),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
        .with_state(state)
}

/// Any origin is safe because the API uses no cookies: a page can send only a token that it holds.
fn build_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([
            header::RETRY_AFTER,
            header::CONTENT_DISPOSITION,
            middleware::REQUEST_ID_HEADER,
        ])
        .max_age(CORS_PREFLIGHT_LIFETIME)
}

fn build_default_header_layer(
    name: HeaderName,
    value: &'static str,
) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value))
}
