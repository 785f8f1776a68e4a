//! One member's participations and entries: the input from which every total is derived.

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::challenges::{self, ChallengeKind};
use crate::dates::DateRange;
use crate::error::{ApiError, ApiResult};
use crate::participations::JoinedSpans;
use crate::time_zone::TimeZone;

/// Where an entry came from.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "entry_source", rename_all = "snake_case")]
pub enum EntrySource {
    Manual,
    HealthStore,
    Strava,
}

/// A row of `activity_entries`.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Entry {
    pub id: Uuid,
    pub participation_id: Uuid,
    pub date: NaiveDate,
    pub value: Decimal,
    pub source: EntrySource,
    pub external_id: Option<String>,
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    pub client_id: Option<Uuid>,
    pub recorded_at: Option<DateTime<Utc>>,
}

/// A participation, with the rules of its challenge that decide what counts.
#[derive(Clone, Debug)]
pub struct Participation {
    pub id: Uuid,
    pub challenge_id: Uuid,
    pub team_id: Uuid,
    pub joined_spans: JoinedSpans,
    pub is_excluded: bool,
    pub total: Decimal,
    pub kind: ChallengeKind,
    pub daily_target: Option<Decimal>,
    pub daily_cap: Option<Decimal>,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    /// Whether the challenge's winners are recorded.
    pub has_results: bool,
}

impl Participation {
    /// The dates whose entries count: the joined spans, within the challenge's dates.
    pub fn get_counted_ranges(&self) -> impl Iterator<Item = DateRange> {
        self.joined_spans.clip(DateRange {
            from: self.start_date,
            to: self.end_date,
        })
    }

    pub fn counts_date(&self, date: NaiveDate) -> bool {
        self.get_counted_ranges().any(|range| range.contains(date))
    }

    /// Whether the standings are final at `now`, so that entries no longer change. Recorded results
    /// keep them final even if a new `organization_zone` moves the end later.
    pub fn is_final(&self, organization_zone: &TimeZone, now: DateTime<Utc>) -> bool {
        self.has_results || now >= challenges::get_final_at(self.end_date, organization_zone)
    }

    pub fn ensure_not_final(
        &self,
        organization_zone: &TimeZone,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        if self.is_final(organization_zone, now) {
            let detail = "This challenge ended more than 72 hours ago, so its standings are final.";
            return Err(ApiError::conflict("standingsFinal", detail));
        }
        Ok(())
    }

    /// Whether a counted `value` reaches the daily target, if the challenge has one.
    pub fn is_on_target(&self, value: Decimal) -> Option<bool> {
        self.daily_target.map(|target| value >= target)
    }

    /// What a date with the counted `value` adds to `total`.
    pub fn get_score(&self, value: Decimal) -> Decimal {
        self.is_on_target(value)
            .map_or(value, |is_on_target| u8::from(is_on_target).into())
    }
}

/// All of a member's participations, and all of their entries on some dates.
#[derive(Clone, Debug)]
pub struct MemberActivity {
    pub organization_id: Uuid,
    pub member_id: Uuid,
    /// The member's current team, or `None` after removal from the organization.
    pub team_id: Option<Uuid>,
    pub participations: Vec<Participation>,
    pub entries: Vec<Entry>,
}

impl MemberActivity {
    pub fn find_participation(&self, challenge_id: Uuid) -> Option<&Participation> {
        self.participations
            .iter()
            .find(|participation| participation.challenge_id == challenge_id)
    }

    pub fn find_participation_mut(&mut self, challenge_id: Uuid) -> Option<&mut Participation> {
        self.participations
            .iter_mut()
            .find(|participation| participation.challenge_id == challenge_id)
    }
}
