use std::time::{Duration, Instant};

use anyhow::anyhow;
use axum::{
    extract::{MatchedPath, Request, State},
    http::{HeaderName, HeaderValue, StatusCode},
    middleware::Next,
    response::Response,
};
use semver::Version;
use tracing::Instrument;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
    telemetry,
};

pub(super) const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Assigns a request id, and writes one log line and the metrics of each request. Both name the
/// route's template, because the path and query can contain tokens.
pub(super) async fn observe_request(request: Request, next: Next) -> Response {
    let request_id = Uuid::new_v4().to_string();
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let route = matched_path
        .as_ref()
        .map_or("unmatched", MatchedPath::as_str);
    // At the error level, so that every filter keeps these fields on warnings and errors.
    let span = tracing::error_span!("request", request_id, %method, route);

    let started_at = Instant::now();
    let mut response = next.run(request).instrument(span.clone()).await;
    let duration = started_at.elapsed();
    let status = response.status();
    tracing::info!(parent: &span, status = status.as_u16(), duration_ms = u64::try_from(duration.as_millis()).ok(), "response");
    telemetry::record_request(&method, route, status, duration);

    let request_id = HeaderValue::try_from(request_id).expect("a UUID is a valid header value");
    response.headers_mut().insert(REQUEST_ID_HEADER, request_id);
    response
}

/// Bounds the time until the response headers; an event stream's body is not limited.
pub(super) async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|_| ApiError::Unavailable(anyhow!("no response within {REQUEST_TIMEOUT:?}")))
}

/// Refuses an app whose `App-Version` is below `MIN_APP_VERSION`. Other clients send no version.
pub(super) async fn require_supported_app(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let app_version = request
        .headers()
        .get("app-version")
        .and_then(|value| Version::parse(value.to_str().ok()?).ok());
    if let (Some(app_version), Some(min_version)) = (app_version, &state.config.min_app_version)
        && app_version < *min_version
    {
        return Err(ApiError::refusal(
            StatusCode::UPGRADE_REQUIRED,
            "updateRequired",
            "This version of Tallywell is too old. Update the app to continue.",
        ));
    }
    Ok(next.run(request).await)
}
