//! What a member sees and changes about themselves.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::model::Profile;
pub use self::queries::find_profile;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_me, handlers::update_me))
}
