//! The status of a member's activity sources.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    model::{ConnectionStatus, Provider},
    queries::{record_sync, set_status},
};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_connections))
        .routes(routes!(handlers::set_health_store_status))
}
