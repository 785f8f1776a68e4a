//! The routes that read challenges.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::queries::{self, ChallengeFilter};
use super::response::{ChallengeResponse, build_response, build_responses};
use super::{ChallengeKind, get_visible_challenge};
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::http::{Json, Path, Query};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ChallengeStatus {
    /// Scheduled or active.
    #[default]
    Open,
    Ended,
    Draft,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ChallengeQuery {
    /// The default is `open`.
    #[param(inline)]
    status: Option<ChallengeStatus>,
    kind: Option<ChallengeKind>,
    /// Whether to list only challenges that the caller has joined at some time.
    joined: Option<bool>,
}

/// Lists the challenges that the caller can see, those whose end is nearest first.
#[utoipa::path(
    get,
    path = "/challenges",
    tag = "challenges",
    params(ChallengeQuery, PageRequest),
    responses((status = 200, description = "A page of challenges", body = Page<ChallengeResponse>)),
)]
pub async fn list_challenges(
    State(state): State<AppState>,
    caller: Caller,
    Query(query): Query<ChallengeQuery>,
    page: PageRequest,
) -> ApiResult<Json<Page<ChallengeResponse>>> {
    let filter = ChallengeFilter {
        status: query.status.unwrap_or_default(),
        kind: query.kind,
        is_joined: query.joined.unwrap_or_default(),
        today: caller.organization_time_zone.to_date(state.clock.now()),
    };
    let cursor = page.decode_cursor::<(NaiveDate, Uuid)>()?;
    let limit = page.get_fetch_limit();
    let rows =
        queries::list_visible_challenges(&state.pool, &caller, &filter, cursor, limit).await?;
    let Page { items, next_cursor } =
        page.build_page(rows, |challenge| (challenge.end_date, challenge.id));
    Ok(Json(Page {
        items: build_responses(&state, &caller, items).await?,
        next_cursor,
    }))
}

/// Returns a challenge with the caller's participation.
#[utoipa::path(
    get,
    path = "/challenges/{id}",
    tag = "challenges",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The challenge", body = ChallengeResponse)),
)]
pub async fn get_challenge(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<ChallengeResponse>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    Ok(Json(build_response(&state, &caller, challenge).await?))
}
