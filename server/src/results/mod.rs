//! The results of challenges whose standings are final: winners, draws and recaps.

mod handlers;
mod model;
mod queries;
mod recording;
mod summary;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::recording::record_due_results;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_results))
        .routes(routes!(handlers::draw_winners))
}
