//! Organizations and their settings.

mod deletion;
mod display_name;
mod handlers;
mod model;
mod overview;
mod queries;
mod time_zones;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::deletion::purge_organization;
pub use self::display_name::{DisplayName, build_name_key};
pub use self::model::Organization;
pub use self::overview::{LaunchChecklist, find_launch_checklist};
pub use self::queries::{count_members, get_organization};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_organization))
        .routes(routes!(
            handlers::update_organization,
            handlers::delete_organization
        ))
        .routes(routes!(handlers::get_organization_overview))
        .routes(routes!(time_zones::list_time_zones))
}
