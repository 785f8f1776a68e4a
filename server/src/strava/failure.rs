//! Classifies Strava's error responses.

use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::Deserialize;

use super::quota::get_exhausted_window;
use crate::error::ApiError;

#[derive(Debug)]
pub(super) enum StravaFailure {
    AccessTokenRefused,
    RefreshTokenRefused,
    /// The authorization code or the OAuth `state` is invalid.
    AuthorizationExpired,
    ScopeMissing,
    /// Strava answered 429, because the quota of a `window` of this length is exhausted.
    RateLimited {
        window: TimeDelta,
    },
    /// The call was not made, because that window has not ended.
    Paused,
    /// An outage, or a misconfiguration that only the operator can correct.
    Unavailable(String),
}

#[derive(Default, Deserialize)]
struct Fault {
    errors: Vec<FaultDetail>,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default)]
struct FaultDetail {
    resource: String,
    field: String,
    code: String,
}

impl StravaFailure {
    pub async fn from_response(response: reqwest::Response) -> Self {
        let status = response.status();
        if status == StatusCode::TOO_MANY_REQUESTS {
            let window = get_exhausted_window(response.headers());
            return Self::RateLimited { window };
        }
        let fault: Fault = response.json().await.unwrap_or_default();
        let detail = fault.errors.into_iter().next().unwrap_or_default();
        match (status, detail.resource.as_str()) {
            (StatusCode::BAD_REQUEST | StatusCode::UNAUTHORIZED, "RefreshToken") => {
                Self::RefreshTokenRefused
            }
            (StatusCode::BAD_REQUEST, "AuthorizationCode") => Self::AuthorizationExpired,
            (StatusCode::UNAUTHORIZED, _)
                if detail.field.ends_with("_permission") && detail.code == "missing" =>
            {
                Self::ScopeMissing
            }
            (StatusCode::UNAUTHORIZED, resource) if resource != "Application" => {
                Self::AccessTokenRefused
            }
            _ => Self::Unavailable(format!("status {status}, {detail:?}")),
        }
    }
}

impl From<reqwest::Error> for StravaFailure {
    fn from(error: reqwest::Error) -> Self {
        // The cause of a decoding error can quote the body, which holds tokens and activities.
        if error.is_decode() {
            return Self::Unavailable("the response body has an unexpected shape".into());
        }
        Self::Unavailable(format!("{:#}", anyhow::Error::from(error.without_url())))
    }
}

/// No failure becomes a 401, which would end the member's Tallywell session.
impl From<StravaFailure> for ApiError {
    fn from(failure: StravaFailure) -> Self {
        match failure {
            StravaFailure::AccessTokenRefused => Self::conflict(
                "stravaAccessTokenRefused",
                "Strava didn't accept the connection. Try again.",
            ),
            StravaFailure::RefreshTokenRefused => Self::conflict(
                "stravaRefreshTokenRefused",
                "Strava access has ended. Reconnect to keep syncing.",
            ),
            StravaFailure::AuthorizationExpired => Self::conflict(
                "stravaAuthorizationExpired",
                "That attempt to connect Strava has expired. Start again.",
            ),
            StravaFailure::ScopeMissing => Self::conflict(
                "stravaScopeMissing",
                "Tallywell can't see your Strava activities. Reconnect and allow access to them.",
            ),
            StravaFailure::RateLimited { .. } | StravaFailure::Paused => Self::refusal(
                StatusCode::TOO_MANY_REQUESTS,
                "stravaRateLimited",
                "Strava is busy. Your activities will sync later.",
            ),
            StravaFailure::Unavailable(cause) => {
                tracing::warn!(error = cause, "Strava request failed");
                Self::refusal(
                    StatusCode::SERVICE_UNAVAILABLE,
                    "stravaUnavailable",
                    "Strava can't be reached right now. Try again later.",
                )
            }
        }
    }
}
