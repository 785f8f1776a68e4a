//! "Challenge starts tomorrow" and "3 days left".
//!
//! The server has no remote push. The app schedules `GET /reminders` with the phone's operating
//! system, and the job writes the same reminders to the inbox when they are due.

mod dispatch;
mod handlers;
mod queries;
mod schedule;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::dispatch::send_due_reminders;
pub use self::queries::delete_expired_records;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_reminders))
        .routes(routes!(handlers::show_challenge_page))
}
