//! Everything that Home shows, in one response.

mod handlers;
mod queries;
mod week;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_home))
}
