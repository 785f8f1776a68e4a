//! Individual and team standings.
//!
//! A challenge is ranked in memory, from the stored totals. A large challenge's standings are
//! shared between requests for a moment, and each request merges in the caller's own current row.

mod board;
mod cache;
mod handlers;
mod overview;
mod queries;
mod ranking;
mod snapshot;
mod standings;

pub use board::Board;
pub use cache::{StandingsCache, get_snapshot, publish_member_change, publish_standings_change};
pub use overview::{ChallengeOverview, get_overviews};
pub use queries::load_team_names;
pub use ranking::Ranked;
pub use snapshot::load_standings;
pub use standings::{Standings, TeamTally};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_leaderboard))
        .routes(routes!(handlers::list_individual_standings))
        .routes(routes!(handlers::list_team_standings))
}
