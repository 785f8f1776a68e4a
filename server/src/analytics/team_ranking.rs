//! Ranks teams by their score in the selected challenge or, without one, by participation rate.

use std::cmp::Reverse;
use std::collections::HashMap;

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::get_participation_rate;
use super::queries::{TeamCounts, TeamScore};
use crate::challenges::Scoring;
use crate::leaderboards::TeamTally;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalyticsTeam {
    /// Null for a team without the figure that ranks it.
    #[schema(required)]
    rank: Option<usize>,
    team_id: Uuid,
    name: String,
    /// Null for an empty team.
    #[schema(required)]
    participation_rate: Option<Decimal>,
    active_member_count: i64,
    member_count: i64,
    /// The team's score in the range, under the challenge's scoring. Null without a challenge, and
    /// for a team without participants.
    #[schema(required)]
    score: Option<Decimal>,
}

impl From<TeamCounts> for AnalyticsTeam {
    fn from(counts: TeamCounts) -> Self {
        Self {
            team_id: counts.team_id,
            name: counts.name,
            participation_rate: get_participation_rate(
                counts.active_member_count,
                counts.member_count,
            ),
            active_member_count: counts.active_member_count,
            member_count: counts.member_count,
            ..Self::default()
        }
    }
}

pub fn rank_by_rate(counts: Vec<TeamCounts>) -> Vec<AnalyticsTeam> {
    let teams = counts.into_iter().map(AnalyticsTeam::from).collect();
    assign_ranks(teams, |team| team.participation_rate)
}

/// A deleted team keeps its score, so it has a row although it has no members.
pub fn rank_by_score(
    counts: Vec<TeamCounts>,
    scores: Vec<TeamScore>,
    scoring: Scoring,
) -> Vec<AnalyticsTeam> {
    let mut teams: Vec<_> = counts.into_iter().map(AnalyticsTeam::from).collect();
    let index_by_id: HashMap<_, usize> = teams.iter().map(|team| team.team_id).zip(0..).collect();
    for TeamScore {
        team_id,
        name,
        sum_score,
        participant_count,
    } in scores
    {
        let score = TeamTally {
            total: sum_score,
            member_count: participant_count,
        }
        .get_score(scoring);
        match index_by_id.get(&team_id) {
            Some(&index) => teams[index].score = score,
            None => teams.push(AnalyticsTeam {
                team_id,
                name,
                score,
                ..AnalyticsTeam::default()
            }),
        }
    }
    assign_ranks(teams, |team| team.score)
}

/// Sorts `teams` by descending figure and ranks them 1, 2, 2, 4. Ties keep their order.
fn assign_ranks(
    mut teams: Vec<AnalyticsTeam>,
    get_figure: impl Fn(&AnalyticsTeam) -> Option<Decimal>,
) -> Vec<AnalyticsTeam> {
    teams.sort_by_key(|team| Reverse(get_figure(team)));
    let mut rank = 1;
    for tied_teams in teams.chunk_by_mut(|first, second| get_figure(first) == get_figure(second)) {
        for team in tied_teams.iter_mut() {
            team.rank = get_figure(team).map(|_| rank);
        }
        rank += tied_teams.len();
    }
    teams
}
