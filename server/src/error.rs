//! The one error type of the API, rendered as an RFC 9457 problem document.

use std::{collections::BTreeMap, sync::Arc};

use axum::{
    http::{HeaderValue, StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use sqlx::error::DatabaseError;
use utoipa::ToSchema;

use crate::database;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";
const DATETIME_FIELD_OVERFLOW: &str = "22008";
const UNAVAILABLE_RETRY_AFTER_SECONDS: i64 = 5;

pub type ApiResult<T> = Result<T, ApiError>;

/// The `Display` text is the problem's `detail`, which the app shows to the user.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("Your session has ended. Sign in again.")]
    Unauthorized,
    #[error("Your role doesn't allow this.")]
    Forbidden,
    #[error("We couldn't find that. It may have been removed.")]
    NotFound,
    #[error("{0}")]
    Validation(FieldErrors),
    /// A refusal under a product rule, with a stable `code` that the app can branch on.
    #[error("{detail}")]
    Refusal {
        status: StatusCode,
        code: &'static str,
        detail: String,
    },
    #[error("Too many attempts. Try again {}.", describe_delay(*retry_after_seconds))]
    RateLimited { retry_after_seconds: i64 },
    /// A dependency failed in a way that a retry can resolve.
    #[error("Tallywell is unavailable right now. Try again in a moment.")]
    Unavailable(#[source] anyhow::Error),
    #[error("Something went wrong on our side. Try again.")]
    Internal(#[source] anyhow::Error),
}

impl ApiError {
    pub fn refusal(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self::Refusal {
            status,
            code,
            detail: detail.into(),
        }
    }

    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::refusal(StatusCode::CONFLICT, code, detail)
    }

    pub fn forbidden(code: &'static str, detail: impl Into<String>) -> Self {
        Self::refusal(StatusCode::FORBIDDEN, code, detail)
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        let mut errors = FieldErrors::default();
        errors.add(field, message);
        Self::Validation(errors)
    }

    pub fn invalid_cursor() -> Self {
        Self::invalid_field("cursor", "This list has changed. Reload it.")
    }

    pub fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::NotFound => (StatusCode::NOT_FOUND, "notFound"),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validationFailed"),
            Self::Refusal { status, code, .. } => (*status, code),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rateLimited"),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internalError"),
        }
    }

    /// Logs the cause chain of a server-side failure, which the response omits.
    pub fn log_cause(&self) {
        match self {
            Self::Unavailable(cause) => tracing::warn!(error = format!("{cause:#}"), "unavailable"),
            Self::Internal(cause) => {
                tracing::error!(error = format!("{cause:#}"), "request failed");
            }
            _ => {}
        }
    }
}

fn describe_delay(seconds: i64) -> String {
    match (seconds + 59) / 60 {
        ..=1 => "in a minute".into(),
        minutes @ 2..=90 => format!("in {minutes} minutes"),
        minutes => format!("in {} hours", (minutes + 59) / 60),
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let is_transient = error
            .chain()
            .filter_map(|cause| cause.downcast_ref())
            .any(database::is_transient);
        if is_transient {
            Self::Unavailable(error)
        } else {
            Self::Internal(error)
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        // Request fields are validated first, but a date inside an opaque cursor is not.
        let sql_state = error.as_database_error().and_then(DatabaseError::code);
        if sql_state.as_deref() == Some(DATETIME_FIELD_OVERFLOW) {
            return Self::invalid_cursor();
        }
        anyhow::Error::from(error).into()
    }
}

/// The error of a load that concurrent requests shared through a cache.
impl From<Arc<sqlx::Error>> for ApiError {
    fn from(error: Arc<sqlx::Error>) -> Self {
        if database::is_transient(&error) {
            Self::Unavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

/// An RFC 9457 problem document.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    title: &'static str,
    status: u16,
    /// A stable identifier of the cause.
    code: &'static str,
    /// A sentence that can be shown to the user.
    detail: String,
    /// With `validationFailed`: one message per field, keyed by a path such as `questions.0.text`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    errors: Option<BTreeMap<String, String>>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let (status, code) = self.get_status_and_code();
        let retry_after_seconds = match self {
            Self::RateLimited {
                retry_after_seconds,
            } => Some(retry_after_seconds),
            _ if status == StatusCode::SERVICE_UNAVAILABLE => Some(UNAVAILABLE_RETRY_AFTER_SECONDS),
            _ => None,
        };
        let problem = Problem {
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            detail: self.to_string(),
            errors: match self {
                Self::Validation(errors) => Some(errors.0),
                _ => None,
            },
        };

        let mut response = (status, axum::Json(problem)).into_response();
        let headers = response.headers_mut();
        headers.insert(
            header::CONTENT_TYPE,
            HeaderValue::from_static(PROBLEM_CONTENT_TYPE),
        );
        if let Some(seconds) = retry_after_seconds {
            headers.insert(header::RETRY_AFTER, seconds.into());
        }
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}

/// Collects validation messages, so that one response reports every invalid field.
#[derive(Debug, Default)]
pub struct FieldErrors(BTreeMap<String, String>);

impl FieldErrors {
    /// Records `message` unless `field` already has one.
    pub fn add(&mut self, field: impl Into<String>, message: impl Into<String>) {
        self.0.entry(field.into()).or_insert_with(|| message.into());
    }

    /// Returns the validated value, or records the message and returns `T::default()`.
    /// The value is meaningful only after [`Self::into_result`] succeeds.
    pub fn check<T: Default>(&mut self, field: impl Into<String>, result: Result<T, String>) -> T {
        result.unwrap_or_else(|message| {
            self.add(field, message);
            T::default()
        })
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.0.is_empty() {
            Ok(())
        } else {
            Err(ApiError::Validation(self))
        }
    }
}

impl std::fmt::Display for FieldErrors {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str(self.0.values().next().map_or("", String::as_str))
    }
}

pub trait OnConstraint<T> {
    /// Replaces a violation of the constraint or unique index `name` with `build_error()`.
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> OnConstraint<T> for Result<T, sqlx::Error> {
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match &error {
            sqlx::Error::Database(cause) if cause.constraint() == Some(name) => build_error(),
            _ => error.into(),
        })
    }
}
