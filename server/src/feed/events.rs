//! Merges the three sources of a feed: goals met, announcements, and collective events.

use std::cmp::Reverse;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::collective_events::list_collective_events;
use super::model::{FeedEvent, SortKey};
use super::{announcements, queries};
use crate::auth::Caller;
use crate::challenges::Challenge;
use crate::error::ApiResult;
use crate::state::AppState;

const FIRST_SORT_KEY: SortKey = (DateTime::<Utc>::MAX_UTC, Uuid::max());

/// The events that follow `cursor`, in order: at least `limit` of them, if there are that many.
pub async fn list_events(
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
    cursor: Option<SortKey>,
    limit: i64,
) -> ApiResult<Vec<FeedEvent>> {
    let start = cursor.unwrap_or(FIRST_SORT_KEY);
    // One more, since the sources include the event at `start`.
    let mut events = list_stored_events(state, caller, challenge, start, limit + 1).await?;
    events.extend(list_collective_events(state, caller, challenge).await?);
    events.retain(|event| event.get_sort_key() < start);
    events.sort_unstable_by_key(|event| Reverse(event.get_sort_key()));
    Ok(events)
}

/// The event with `item_id`, if the caller's feed of `challenge` has it.
pub async fn find_event(
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
    item_id: Uuid,
) -> ApiResult<Option<FeedEvent>> {
    let candidates = match queries::find_item_time(&state.pool, item_id).await? {
        Some(time) => list_stored_events(state, caller, challenge, (time, item_id), 1).await?,
        None => list_collective_events(state, caller, challenge).await?,
    };
    Ok(candidates.into_iter().find(|event| event.id == item_id))
}

/// Up to `limit` goal events and `limit` announcements, from `start` on.
async fn list_stored_events(
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
    start: SortKey,
    limit: i64,
) -> sqlx::Result<Vec<FeedEvent>> {
    let (pool, now) = (&state.pool, state.clock.now());
    let mut events = queries::list_goal_events(pool, caller, challenge.id, start, limit).await?;
    events.extend(announcements::list_events(pool, caller, challenge.id, now, start, limit).await?);
    Ok(events)
}
