//! Each member's list of notifications. They hold no text: the app renders it from their fields.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::model::{NewNotification, NotificationContent, NotificationKind, Reaction};
pub use self::queries::{count_unread, create_notification, delete_expired_items};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::mark_notifications_read))
}
