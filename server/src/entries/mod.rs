//! Manual entries, synced entries, and a member's view of what counted on each date.

mod days;
mod manual;
mod manual_handlers;
mod sync;
mod sync_handlers;
mod sync_items;
mod sync_windows;

pub use manual_handlers::record_quiz_score;
pub use sync_handlers::erase_strava_entries;
pub use sync_items::SyncItem;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(manual_handlers::put_entry))
        .routes(routes!(sync_handlers::sync_activity))
        .routes(routes!(sync_windows::list_sync_windows))
        .routes(routes!(days::list_days))
}
