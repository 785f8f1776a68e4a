use std::{sync::Arc, time::Duration};

use anyhow::anyhow;
use axum::{
    extract::State,
    response::{
        IntoResponse,
        sse::{self, KeepAlive, Sse},
    },
};
use futures_util::{Stream, StreamExt, stream};
use tokio_stream::wrappers::BroadcastStream;

use super::{Audience, Event};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_STREAMS_PER_MEMBER: usize = 5;
const PING_INTERVAL: Duration = Duration::from_secs(20);
const RETRY_AFTER_SECONDS: i64 = 30;

/// Streams server-sent events until the access token expires.
///
/// Each unnamed message holds one `StreamEvent`. A `ping` event follows 20 seconds of silence.
#[utoipa::path(
    get,
    path = "/events",
    responses(
        (status = 200, content_type = "text/event-stream", body = Event),
        (status = 429, description = "rateLimited: the member has too many open streams"),
    ),
)]
pub(super) async fn stream_events(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<impl IntoResponse> {
    let member = Audience::Member(caller.member_id);
    let permit = Arc::clone(&state.stream_permits)
        .try_acquire_owned()
        .map_err(|_| ApiError::Unavailable(anyhow!("MAX_EVENT_STREAMS is reached")))?;
    let events = stream::select(
        subscribe(&state, member),
        subscribe(&state, Audience::Organization(caller.organization_id)),
    );
    if state.events.count_subscribers(member) > MAX_STREAMS_PER_MEMBER {
        return Err(ApiError::RateLimited {
            retry_after_seconds: RETRY_AFTER_SECONDS,
        });
    }

    let lifetime = (caller.access_token_expires_at - state.clock.now())
        .to_std()
        .unwrap_or_default();
    let shutdown = state.shutdown.clone();
    let closing = async move {
        let _permit = permit;
        shutdown
            .run_until_cancelled(tokio::time::sleep(lifetime))
            .await;
    };
    let messages = stream::iter([Event::Resync])
        .chain(end_after_membership_event(events))
        .take_until(closing)
        .map(|event| sse::Event::default().json_data(event));

    let ping = sse::Event::default().event("ping").data("{}");
    let response =
        Sse::new(messages).keep_alive(KeepAlive::new().interval(PING_INTERVAL).event(ping));
    // Tells nginx not to buffer the stream.
    Ok(([("x-accel-buffering", "no")], response))
}

fn subscribe(state: &AppState, audience: Audience) -> impl Stream<Item = Event> + Unpin + use<> {
    BroadcastStream::new(state.events.subscribe(audience))
        .map(|received| received.unwrap_or(Event::Resync))
}

fn end_after_membership_event(
    events: impl Stream<Item = Event> + Unpin,
) -> impl Stream<Item = Event> {
    stream::unfold(Some(events), async |events| {
        let mut events = events?;
        let event = events.next().await?;
        Some((event, (event != Event::Membership).then_some(events)))
    })
}
