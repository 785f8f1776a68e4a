//! Streaks and badges. They are derived on each read, so they follow corrections.

mod badges;
mod handlers;
mod queries;
mod streaks;

pub use queries::load_streaks;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_achievements))
}
