//! Invite codes, and joining an organization with one.

mod handlers;
mod join;
mod model;
mod page;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::model::build_invite_url;
pub use self::queries::{insert_batch_invites, replace_preselected_team};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_invites, handlers::create_invite))
        .routes(routes!(handlers::revoke_invite))
        .routes(routes!(join::look_up_invite))
        .routes(routes!(join::join_organization))
        .routes(routes!(page::show_invite_page))
}
