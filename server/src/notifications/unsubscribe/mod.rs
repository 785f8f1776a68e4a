//! One-click unsubscribe (RFC 8058) for invitations and "Challenge starts tomorrow".

mod handlers;
mod links;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::links::{MailingList, UnsubscribeLinks};
pub use self::queries::is_unsubscribed;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::show_unsubscribe_page,
        handlers::unsubscribe
    ))
}
