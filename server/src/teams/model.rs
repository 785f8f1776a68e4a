use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::organizations::DisplayName;

pub const FIRST_TEAM_NAME: &str = "General";

/// Bounds the team list, which is not paged.
pub const MAX_TEAM_COUNT: usize = 10_000;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Team {
    pub id: Uuid,
    pub org_id: Uuid,
    pub name: String,
    pub member_count: i64,
    pub created_at: DateTime<Utc>,
}

/// Every team of an organization, by name.
#[derive(Debug, Serialize, ToSchema)]
pub struct TeamList {
    pub items: Vec<Team>,
}

/// A team as the join form offers it.
#[derive(Debug, Serialize, ToSchema)]
pub struct TeamOption {
    pub id: Uuid,
    pub name: String,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct TeamRequest {
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeleteTeamQuery {
    /// The team that receives the members. Required unless the team is empty.
    pub move_to_team_id: Option<Uuid>,
}

pub fn parse_team_name(input: &str) -> Result<DisplayName, String> {
    DisplayName::parse(input, "Team name", 1..=40)
}
