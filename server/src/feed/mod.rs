//! A challenge's feed. Its events are derived from the totals, so they follow corrections.

mod announcements;
mod collective_events;
mod derivation;
mod events;
mod handlers;
mod lead_changes;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::announcements::publish_due_announcements;
pub use self::collective_events::CollectiveEventCache;
pub use self::events::find_event;
pub use self::model::FeedContent;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_feed))
        .merge(announcements::routes())
}
