//! Assembles the results of a challenge for one member.

use sqlx::PgPool;
use uuid::Uuid;

use super::model::{ChallengeResults, TeamResult};
use super::queries;
use super::recording::is_winning;
use crate::auth::{Caller, Role};
use crate::challenges::Challenge;
use crate::error::ApiResult;
use crate::leaderboards::{self, Ranked, Standings};
use crate::prizes;
use crate::state::AppState;

const MAX_LISTED_WINNER_COUNT: i64 = 100;
const MAX_LISTED_TEAM_COUNT: usize = 10;

pub async fn load_results(
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
) -> ApiResult<ChallengeResults> {
    let (pool, id, member_id) = (&state.pool, challenge.id, caller.member_id);
    let snapshot = leaderboards::get_snapshot(state, challenge).await?;
    let standings = &snapshot.standings;
    let counts = queries::count_outcomes(pool, id).await?;
    let draw_candidate_count = match caller.role {
        Role::Hr => queries::count_draw_candidates(pool, id).await?,
        Role::Leader | Role::Employee => 0,
    };
    let (recap, team_id) = queries::find_recap(pool, id, member_id).await?.unzip();
    let (top_teams, own_team) =
        load_team_results(pool, standings, team_id.unwrap_or(caller.team_id)).await?;
    let list_winners =
        |is_drawn| queries::list_winners(pool, id, member_id, is_drawn, MAX_LISTED_WINNER_COUNT);

    Ok(ChallengeResults {
        active_count: counts.active,
        goal_met_count: counts.goal_met,
        combined_total: standings.shared_total(),
        winners: list_winners(false).await?,
        winner_count: counts.winners,
        drawn_winners: list_winners(true).await?,
        drawn_winner_count: counts.drawn_winners,
        draw_candidate_count,
        top_teams,
        team_count: standings.iter_teams().count(),
        own_team,
        recap,
        own_prize: prizes::find_own_prize(pool, id, member_id).await?,
    })
}

/// The teams with a winning rank and a score, and the team with `own_team_id`.
async fn load_team_results(
    pool: &PgPool,
    standings: &Standings,
    own_team_id: Uuid,
) -> sqlx::Result<(Vec<TeamResult>, Option<TeamResult>)> {
    let top_teams: Vec<_> = standings
        .iter_teams()
        .take_while(|&team| is_winning(team))
        .take(MAX_LISTED_TEAM_COUNT)
        .collect();
    let own_team = standings.iter_teams().find(|team| team.id == own_team_id);

    let team_ids: Vec<_> = top_teams
        .iter()
        .chain(&own_team)
        .map(|team| team.id)
        .collect();
    let names = leaderboards::load_team_names(pool, &team_ids).await?;
    let build_result = |Ranked { rank, id, score }| {
        Some(TeamResult {
            rank,
            team_id: id,
            name: names.get(&id)?.clone(),
            score,
        })
    };
    Ok((
        top_teams.into_iter().filter_map(build_result).collect(),
        own_team.and_then(build_result),
    ))
}
