//! The badges, and what earns each.

use serde::Serialize;
use utoipa::ToSchema;

use super::queries::ChallengeRecord;
use super::streaks::Streaks;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BadgeKind {
    /// Any activity.
    FirstActivity,
    /// A streak of 7 days.
    WeekStreak,
    /// A streak of 30 days.
    MonthStreak,
    GoalMet,
    FiveGoalsMet,
    /// Activity in three kinds of challenge.
    AllRounder,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Badge {
    kind: BadgeKind,
    is_earned: bool,
}

pub fn list_badges(streaks: Streaks, record: &ChallengeRecord) -> Vec<Badge> {
    [
        (BadgeKind::FirstActivity, streaks.longest_days >= 1),
        (BadgeKind::WeekStreak, streaks.longest_days >= 7),
        (BadgeKind::MonthStreak, streaks.longest_days >= 30),
        (BadgeKind::GoalMet, record.goals_met_count >= 1),
        (BadgeKind::FiveGoalsMet, record.goals_met_count >= 5),
        (BadgeKind::AllRounder, record.active_kind_count >= 3),
    ]
    .map(|(kind, is_earned)| Badge { kind, is_earned })
    .into()
}
