//! The stored challenge, and the rules that derive its state from the clock.

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ChallengeKind;
use crate::dates::DateRange;
use crate::time_zone::TimeZone;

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

/// A row of `challenges`, with its fields in column order so that a query can select it whole.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "challenges")]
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

    pub fn get_dates(&self) -> DateRange {
        DateRange {
            from: self.start_date,
            to: self.end_date,
        }
    }

    /// The unit of `goal` and of a member's score.
    pub const fn score_unit(&self) -> &'static str {
        match self.goal_type {
            GoalType::Daily => "days",
            GoalType::Total | GoalType::Shared => self.kind.metric().unit(),
        }
    }

    /// The instant at which the challenge ends.
    pub fn get_end(&self, organization_zone: &TimeZone) -> DateTime<Utc> {
        get_end_of_date(self.end_date, organization_zone)
    }

    /// Whether the standings can no longer change at `now`.
    pub fn is_final(&self, organization_zone: &TimeZone, now: DateTime<Utc>) -> bool {
        self.published_at.is_some() && now >= get_final_at(self.end_date, organization_zone)
    }
}

/// The instant from which a challenge with `end_date` has final standings and refuses entries.
pub fn get_final_at(end_date: NaiveDate, organization_zone: &TimeZone) -> DateTime<Utc> {
    get_end_of_date(end_date, organization_zone) + LATE_ENTRY_PERIOD
}

fn get_end_of_date(date: NaiveDate, zone: &TimeZone) -> DateTime<Utc> {
    zone.to_start_of_day(date + Days::new(1))
}
