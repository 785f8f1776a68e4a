//! Keyset pagination with opaque cursors.

use axum::{extract::FromRequestParts, http::request::Parts};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::{ApiError, ApiResult},
    http::{Query, parse_json},
};

const DEFAULT_PAGE_SIZE: u16 = 50;
const MAX_PAGE_SIZE: u16 = 200;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// The `cursor` of the next page, or null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageRequest {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    /// The page size; 50 by default.
    #[param(minimum = 1, maximum = 200)]
    limit: Option<u16>,
}

impl PageRequest {
    pub fn get_page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).into()
    }

    /// The SQL `LIMIT`: one row more than the page holds, which shows whether another follows.
    pub fn get_fetch_limit(&self) -> i64 {
        i64::from(self.limit.unwrap_or(DEFAULT_PAGE_SIZE)) + 1
    }

    /// Returns the sort key of the previous page's last row.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|json| parse_json(&json).ok())
            .map(Some)
            .ok_or_else(ApiError::invalid_cursor)
    }

    /// Builds a page from up to [`Self::get_fetch_limit`] rows.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_sort_key: impl FnOnce(&T) -> K,
    ) -> Page<T> {
        let has_next_page = rows.len() > self.get_page_size();
        rows.truncate(self.get_page_size());
        let next_cursor = rows.last().filter(|_| has_next_page).map(|row| {
            let json = serde_json::to_vec(&get_sort_key(row)).expect("sort keys serialize to JSON");
            BASE64_URL_SAFE_NO_PAD.encode(json)
        });
        Page {
            items: rows,
            next_cursor,
        }
    }
}

impl<S: Send + Sync> FromRequestParts<S> for PageRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let Query(request) = Query::<Self>::from_request_parts(parts, state).await?;
        if request
            .limit
            .is_some_and(|limit| !(1..=MAX_PAGE_SIZE).contains(&limit))
        {
            let message = format!("A page holds 1 to {MAX_PAGE_SIZE} items.");
            return Err(ApiError::invalid_field("limit", message));
        }
        Ok(request)
    }
}
