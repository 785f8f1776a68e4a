//! Cheers: preset reactions to feed items and teammates.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::model::CheerSummary;
pub use self::queries::{count_received, summarize_cheers};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::cheer_feed_item))
        .routes(routes!(handlers::cheer_teammate))
}
