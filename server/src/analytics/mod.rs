//! Participation, trends and team rankings, read from the rollups. Reports use the same figures.

mod group_queries;
mod groups;
mod handlers;
mod queries;
mod rates;
mod team_ranking;
mod trend;

pub use groups::{GroupBy, GroupFigures, GroupKey, load_groups};
pub use queries::list_challenges_in_range;
use rates::get_participation_rate;
pub use trend::{TrendPoint, load_trend};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::dates::DateRange;
use crate::state::AppState;

#[derive(Clone, Copy, Debug)]
pub struct AnalyticsFilter {
    pub organization_id: Uuid,
    pub range: DateRange,
    pub challenge_id: Option<Uuid>,
    pub team_id: Option<Uuid>,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_analytics))
        .routes(routes!(handlers::list_analytics_challenges))
}
