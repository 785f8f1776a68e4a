use axum::extract::State;
use uuid::Uuid;

use super::events::list_events;
use super::model::{FeedEvent, FeedItem};
use crate::auth::Caller;
use crate::challenges::get_visible_challenge;
use crate::cheers;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

/// Lists a challenge's events and announcements, latest first.
#[utoipa::path(
    get,
    path = "/challenges/{id}/feed",
    tag = "feed",
    params(("id" = Uuid, Path), PageRequest),
    responses((status = 200, description = "A page of the feed", body = Page<FeedItem>)),
)]
pub async fn get_feed(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
    page: PageRequest,
) -> ApiResult<Json<Page<FeedItem>>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let events = list_events(
        &state,
        &caller,
        &challenge,
        page.decode_cursor()?,
        page.get_fetch_limit(),
    )
    .await?;
    let events = page.build_page(events, FeedEvent::get_sort_key);

    let item_ids: Vec<_> = events.items.iter().map(|event| event.id).collect();
    let mut summaries = cheers::summarize_cheers(&state.pool, caller.member_id, &item_ids).await?;
    Ok(Json(events.map(|event| {
        let cheers = summaries.remove(&event.id).unwrap_or_default();
        FeedItem::new(event, cheers)
    })))
}
