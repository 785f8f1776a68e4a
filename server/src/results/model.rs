use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::members::Avatar;
use crate::prizes::OwnPrize;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChallengeResults {
    /// The members who recorded any activity.
    pub active_count: i64,
    /// Under a shared goal that was met, everyone who added to it.
    pub goal_met_count: i64,
    /// The sum of all members' scores.
    pub combined_total: Decimal,
    /// The members in the first three ranks, at most 100.
    pub winners: Vec<Winner>,
    /// How many winners there are, which ties can make more than are listed.
    pub winner_count: i64,
    /// The members who won a draw, latest first, at most 100.
    pub drawn_winners: Vec<Winner>,
    pub drawn_winner_count: i64,
    /// The members who met the goal and have no prize yet. Always 0 unless the caller is an HR admin.
    pub draw_candidate_count: i64,
    /// The teams in the first three ranks, at most 10.
    pub top_teams: Vec<TeamResult>,
    pub team_count: usize,
    /// The team that the caller took part with, or else the caller's current team.
    #[schema(required)]
    pub own_team: Option<TeamResult>,
    /// Null unless the caller took part.
    #[schema(required)]
    pub recap: Option<Recap>,
    #[schema(required)]
    pub own_prize: Option<OwnPrize>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Winner {
    /// Null for the winner of a draw.
    #[schema(required)]
    pub rank: Option<i32>,
    /// Null for another member who chose to be hidden.
    #[schema(required)]
    pub member: Option<WinnerProfile>,
    pub is_current_member: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WinnerProfile {
    pub alias: String,
    pub avatar: Avatar,
    pub team_name: String,
    pub total: Decimal,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamResult {
    pub rank: usize,
    pub team_id: Uuid,
    pub name: String,
    pub score: Decimal,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Recap {
    pub total: Decimal,
    /// The rank that the leaderboard showed the caller when the standings became final. Null for a
    /// participation that is not ranked.
    #[schema(required)]
    pub rank: Option<i32>,
    pub is_goal_met: bool,
    pub active_day_count: i64,
    #[schema(required)]
    pub best_day: Option<BestDay>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct BestDay {
    pub date: NaiveDate,
    pub value: Decimal,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DrawRequest {
    #[schema(minimum = 1, maximum = 100)]
    pub winner_count: i64,
}
