use axum::extract::State;
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::board::{Board, IndividualStanding, TeamStanding};
use crate::auth::Caller;
use crate::challenges::get_visible_challenge;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Leaderboard {
    individuals: Page<IndividualStanding>,
    teams: Page<TeamStanding>,
    /// The caller's row, however far down. Null if they are excluded or not a participant.
    #[schema(required)]
    current_member: Option<CurrentMemberStanding>,
    /// The row of the team that the caller takes part for.
    #[schema(required)]
    current_team: Option<TeamStanding>,
    /// Progress towards a shared goal. Null under any other goal type.
    #[schema(required)]
    shared_total: Option<Decimal>,
    /// When other members' rows were read. The caller's own row is always current.
    generated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrentMemberStanding {
    #[serde(flatten)]
    standing: IndividualStanding,
    /// Whether the caller is left out of `individuals`, for others as for themselves.
    is_hidden: bool,
    /// The nearest better rank. Null in first place.
    #[schema(required)]
    next_rank: Option<NextRank>,
}

#[derive(Serialize, ToSchema)]
pub struct NextRank {
    rank: usize,
    /// How far the caller's total is behind that rank's.
    gap: Decimal,
}

/// Returns the first page of individuals and of teams, with the caller's own rows.
#[utoipa::path(
    get,
    path = "/challenges/{id}/leaderboard",
    tag = "leaderboards",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The leaderboard", body = Leaderboard)),
)]
pub async fn get_leaderboard(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<Leaderboard>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let board = Board::load(&state, &caller, &challenge).await?;
    let first_page = PageRequest::default();
    Ok(Json(Leaderboard {
        individuals: board.list_individuals(&state.pool, &first_page).await?,
        teams: board.list_teams(&state.pool, &first_page).await?,
        current_member: build_current_member(&board),
        current_team: board.get_own_team(),
        shared_total: board.get_shared_total(),
        generated_at: board.snapshot.generated_at,
    }))
}

/// Returns a page of the individual leaderboard.
#[utoipa::path(
    get,
    path = "/challenges/{id}/leaderboard/individuals",
    tag = "leaderboards",
    params(("id" = Uuid, Path), PageRequest),
    responses((status = 200, description = "A page of members", body = Page<IndividualStanding>)),
)]
pub async fn list_individual_standings(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
    page: PageRequest,
) -> ApiResult<Json<Page<IndividualStanding>>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let board = Board::load(&state, &caller, &challenge).await?;
    Ok(Json(board.list_individuals(&state.pool, &page).await?))
}

/// Returns a page of the team leaderboard.
#[utoipa::path(
    get,
    path = "/challenges/{id}/leaderboard/teams",
    tag = "leaderboards",
    params(("id" = Uuid, Path), PageRequest),
    responses((status = 200, description = "A page of teams", body = Page<TeamStanding>)),
)]
pub async fn list_team_standings(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
    page: PageRequest,
) -> ApiResult<Json<Page<TeamStanding>>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let board = Board::load(&state, &caller, &challenge).await?;
    Ok(Json(board.list_teams(&state.pool, &page).await?))
}

fn build_current_member(board: &Board<'_>) -> Option<CurrentMemberStanding> {
    let own = board.own.as_ref()?;
    let total = own.participant.total;
    let individuals = board.get_view().individuals;
    Some(CurrentMemberStanding {
        standing: IndividualStanding::new(board.get_own_rank()?, total, own.profile.clone()),
        is_hidden: own.participant.is_hidden,
        next_rank: individuals.find_next_score(total).map(|score| NextRank {
            rank: individuals.get_rank(score),
            gap: score - total,
        }),
    })
}
