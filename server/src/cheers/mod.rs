//! Cheers: preset reactions to feed items and teammates.

mod model;

use utoipa_axum::router::OpenApiRouter;

pub use self::model::{CheerRequest, CheerSummary, Reaction};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
