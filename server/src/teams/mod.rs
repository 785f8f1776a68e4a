//! Teams.

mod handlers;
mod model;
mod queries;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::model::{FIRST_TEAM_NAME, MAX_TEAM_COUNT, TeamOption, parse_team_name};
pub use self::queries::{NAME_CONSTRAINT, insert_teams, list_team_options, lock_teams_by_key};
use crate::error::{ApiError, ApiResult};
use crate::organizations::DisplayName;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_teams, handlers::create_team))
        .routes(routes!(handlers::rename_team, handlers::delete_team))
}

/// Creates the team that a new organization starts with.
pub async fn create_first_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let name = DisplayName::from_trusted(FIRST_TEAM_NAME.to_owned());
    Ok(queries::insert_teams(connection, organization_id, &[name], now).await?[0])
}

/// Keeps the team from being deleted until the transaction ends.
/// Fails with `NotFound` when the organization has no such team.
pub async fn lock_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    team_id: Uuid,
) -> ApiResult<()> {
    if queries::lock_team(connection, organization_id, team_id).await? {
        Ok(())
    } else {
        Err(ApiError::NotFound)
    }
}

pub fn build_team_limit_error() -> ApiError {
    ApiError::conflict(
        "teamLimitReached",
        "An organization can have at most 10,000 teams.",
    )
}
