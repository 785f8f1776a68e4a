//! HR's list of members, with their teams and roles.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::queries::find_member;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_members))
        .routes(routes!(handlers::update_member))
}
