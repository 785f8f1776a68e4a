//! Replacements for axum's extractors that reject with problem documents and refuse NUL
//! characters, which PostgreSQL cannot store.

use axum::{
    body::{Bytes, HttpBody},
    extract::{FromRequest, FromRequestParts, OptionalFromRequest, Request},
    http::{StatusCode, header, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Deserializer, Serialize, de::DeserializeOwned};
use serde_json::{Value, error::Category};
use serde_path_to_error::Segment;

use crate::error::{ApiError, ApiResult};

const NUL_MESSAGE: &str = "This text contains a character that can't be stored. If it comes from a file, save the file as UTF-8.";

/// A JSON request or response body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let content_type = request.headers().get(header::CONTENT_TYPE);
        if !content_type.is_some_and(|value| value.as_bytes().starts_with(b"application/json")) {
            return Err(ApiError::refusal(
                StatusCode::UNSUPPORTED_MEDIA_TYPE,
                "unsupportedMediaType",
                "Content-Type must be application/json.",
            ));
        }
        parse_json(&read_body(request, state).await?).map(Self)
    }
}

/// `Option<Json<T>>` is `None` for a request without a body.
impl<T: DeserializeOwned, S: Send + Sync> OptionalFromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Option<Self>> {
        if request.body().is_end_stream() {
            return Ok(None);
        }
        <Self as FromRequest<S>>::from_request(request, state)
            .await
            .map(Some)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// The fields of a submitted HTML form.
pub struct Form<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Form<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        parse_urlencoded(&read_body(request, state).await?).map(Self)
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        parse_urlencoded(parts.uri.query().unwrap_or_default().as_bytes()).map(Self)
    }
}

/// Path parameters. A malformed one identifies no resource, so it gives 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        if parts.uri.path().contains("%00") {
            return Err(ApiError::NotFound);
        }
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        path.map(|path| Self(path.0))
            .map_err(|_| ApiError::NotFound)
    }
}

/// With `#[serde(default, deserialize_with = "deserialize_present")]` on an `Option<Option<T>>`,
/// an absent field is `None` and an explicit null is `Some(None)`.
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

async fn read_body<S: Send + Sync>(request: Request, state: &S) -> ApiResult<Bytes> {
    <Bytes as FromRequest<S>>::from_request(request, state)
        .await
        .map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                let detail = "This is too large to send at once. Send it in smaller parts.";
                ApiError::refusal(rejection.status(), "bodyTooLarge", detail)
            } else {
                build_malformed_body_error(&rejection)
            }
        })
}

pub fn parse_json<T: DeserializeOwned>(json: &[u8]) -> ApiResult<T> {
    // Parsing to `Value` first applies serde_json's nesting limit to unknown fields too.
    let document: Value =
        serde_json::from_slice(json).map_err(|error| build_malformed_body_error(&error))?;
    if let Some(path) = find_nul_path(&document) {
        return Err(ApiError::invalid_field(path.join("."), NUL_MESSAGE));
    }
    serde_path_to_error::deserialize(document).map_err(|error| match error.inner().classify() {
        Category::Data => build_field_error(&error),
        _ => build_malformed_body_error(&error),
    })
}

fn parse_urlencoded<T: DeserializeOwned>(input: &[u8]) -> ApiResult<T> {
    let pairs = url::form_urlencoded::parse(input);
    if let Some((name, _)) = pairs.into_iter().find(|(_, value)| value.contains('\0')) {
        return Err(ApiError::invalid_field(name, NUL_MESSAGE));
    }
    serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
        .map_err(|error| build_field_error(&error))
}

/// Returns the path segments of the first string in `value` that contains NUL.
fn find_nul_path(value: &Value) -> Option<Vec<String>> {
    fn search_child(segment: &impl ToString, child: &Value) -> Option<Vec<String>> {
        let mut path = find_nul_path(child)?;
        path.insert(0, segment.to_string());
        Some(path)
    }
    match value {
        Value::String(text) => text.contains('\0').then(Vec::new),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .find_map(|(index, item)| search_child(&index, item)),
        Value::Object(fields) => fields
            .iter()
            .find_map(|(name, field)| search_child(name, field)),
        _ => None,
    }
}

fn build_field_error(error: &serde_path_to_error::Error<impl std::fmt::Display>) -> ApiError {
    let mut path: Vec<String> = error
        .path()
        .iter()
        .map(|segment| match segment {
            Segment::Seq { index } => index.to_string(),
            _ => segment.to_string(),
        })
        .collect();
    let cause = error.inner().to_string();
    // serde reports a missing field at its parent's path.
    let message = match cause.strip_prefix("missing field ") {
        Some(quoted_name) => {
            path.push(quoted_name.trim_matches('`').to_owned());
            "This field is required.".to_owned()
        }
        None => format!("This value isn't valid: {cause}."),
    };
    ApiError::invalid_field(path.join("."), message)
}

fn build_malformed_body_error(cause: &impl std::fmt::Display) -> ApiError {
    let detail = format!("The request body is malformed: {cause}.");
    ApiError::refusal(StatusCode::BAD_REQUEST, "malformedBody", detail)
}
