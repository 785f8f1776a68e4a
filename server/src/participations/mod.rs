//! Joining and leaving a challenge, and exclusion from its ranking.

mod exclusions;
mod handlers;
mod joined_spans;
mod queries;

pub use joined_spans::JoinedSpans;
pub use queries::end_participation;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::join_challenge))
        .routes(routes!(handlers::leave_challenge))
        .routes(routes!(exclusions::list_exclusions))
        .routes(routes!(exclusions::list_hidden_totals))
        .routes(routes!(
            exclusions::exclude_participation,
            exclusions::restore_participation
        ))
}
