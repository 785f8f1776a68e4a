//! Announcements from HR admins and team leaders, posted at once or at a scheduled time.

mod handlers;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::queries::list_events;
use crate::event_stream::{Audience, Event};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_announcement))
        .routes(routes!(handlers::delete_announcement))
}

/// Refreshes the open feeds in which a scheduled announcement has become due.
pub async fn publish_due_announcements(state: &AppState) -> anyhow::Result<()> {
    for due in queries::take_due_announcements(&state.pool, state.clock.now()).await? {
        let event = Event::Feed {
            challenge_id: due.challenge_id,
        };
        state
            .events
            .publish(Audience::Organization(due.organization_id), event);
    }
    Ok(())
}
