//! The stored challenge, and the rules that derive its state from the clock.

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ChallengeKind;

/// How long after a challenge's end entries are still accepted.
pub const LATE_ENTRY_PERIOD: TimeDelta = TimeDelta::hours(72);

/// Who can see and join a challenge.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "challenge_scope", rename_all = "snake_case")]
pub enum ChallengeScope {
    Org,
    Team,
}

/// How members' scores make a team's score.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "challenge_scoring", rename_all = "snake_case")]
pub enum Scoring {
    Total,
    TeamAverage,
}

/// What a challenge's `goal` measures.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "goal_type", rename_all = "snake_case")]
pub enum GoalType {
    /// Each member's total.
    #[default]
    Total,
    /// Each member's number of dates that reach `dailyTarget`.
    Daily,
    /// The sum of all members' totals.
    Shared,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ChallengeState {
    Draft,
    Scheduled,
    Active,
    Ended,
}

/// A row of `challenges`.
#[derive(Clone, Debug)]
pub struct Challenge {
    pub id: Uuid,
    pub organization_id: Uuid,
    pub scope: ChallengeScope,
    pub team_id: Option<Uuid>,
    pub title: String,
    pub description: Option<String>,
    pub prize: Option<String>,
    pub kind: ChallengeKind,
    pub goal_type: GoalType,
    pub goal: Decimal,
    pub daily_target: Option<Decimal>,
    pub daily_cap: Option<Decimal>,
    pub scoring: Scoring,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub published_at: Option<DateTime<Utc>>,
    pub created_by: Option<Uuid>,
}

impl Challenge {
    /// The state on `today`, the current date in the organization's time zone.
    pub fn get_state(&self, today: NaiveDate) -> ChallengeState {
        if self.published_at.is_none() {
            ChallengeState::Draft
        } else if today < self.start_date {
            ChallengeState::Scheduled
        } else if today <= self.end_date {
            ChallengeState::Active
        } else {
            ChallengeState::Ended
        }
    }

    /// Whether `date` is one of the challenge's dates.
    pub fn contains_date(&self, date: NaiveDate) -> bool {
        (self.start_date..=self.end_date).contains(&date)
    }

    /// The instant from which the standings are final and entries are refused.
    pub fn get_final_at(&self, organization_zone: &crate::time_zone::TimeZone) -> DateTime<Utc> {
        organization_zone.get_start_of_date(self.end_date + Days::new(1)) + LATE_ENTRY_PERIOD
    }
}
