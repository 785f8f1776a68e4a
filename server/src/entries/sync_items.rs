//! The items of a sync, and the reasons for which one is skipped.

use chrono::{DateTime, NaiveDate, SubsecRound, Utc};
use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::manual::MAX_DECIMAL_PLACES;
use crate::challenges::ChallengeKind;
use crate::totals::is_workout_kind;
use crate::validation::{validate_date, validate_instant};

const MAX_EXTERNAL_ID_LENGTH: usize = 200;

/// A date's total (steps, sleep, meditation), or one workout (running, cycling).
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncItem {
    /// Identifies the item within its source. An item with a known id replaces the stored one.
    #[schema(min_length = 1, max_length = 200)]
    pub external_id: String,
    pub kind: ChallengeKind,
    /// A date in the member's time zone.
    pub date: NaiveDate,
    /// In the kind's metric.
    pub value: Decimal,
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SkipReason {
    Invalid,
    FutureDate,
    /// No challenge that the member is in accepts this kind and date.
    NoChallenge,
    TooManyEntries,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkippedItem {
    /// Empty when the item has no readable id.
    external_id: String,
    reason: SkipReason,
    message: String,
}

impl SkippedItem {
    pub fn new(external_id: &str, reason: SkipReason, message: impl Into<String>) -> Self {
        Self {
            external_id: external_id.chars().take(MAX_EXTERNAL_ID_LENGTH).collect(),
            reason,
            message: message.into(),
        }
    }
}

impl SyncItem {
    /// Reads one item of a request, so that a malformed one does not fail the others.
    pub fn parse(json: &serde_json::Value) -> Result<Self, SkippedItem> {
        Self::deserialize(json).map_err(|_| {
            let external_id = json["externalId"].as_str().unwrap_or_default();
            let message = "An item needs a valid externalId, kind, date and value.";
            SkippedItem::new(external_id, SkipReason::Invalid, message)
        })
    }

    /// Checks the item, and rounds it to the precision that is stored.
    pub(super) fn normalize(mut self, today: NaiveDate) -> Result<Self, SkippedItem> {
        if let Err(message) = self.validate() {
            return Err(SkippedItem::new(
                &self.external_id,
                SkipReason::Invalid,
                message,
            ));
        }
        if self.date > today {
            let message = "The date is in the future.";
            return Err(SkippedItem::new(
                &self.external_id,
                SkipReason::FutureDate,
                message,
            ));
        }

        let decimal_places = if self.kind.metric().is_integer() {
            0
        } else {
            MAX_DECIMAL_PLACES
        };
        self.value = self
            .value
            .round_dp_with_strategy(decimal_places, RoundingStrategy::MidpointAwayFromZero);
        [self.started_at, self.ended_at] = [self.started_at, self.ended_at].map(|instant| {
            instant
                .filter(|_| is_workout_kind(self.kind))
                .map(|instant| instant.trunc_subsecs(0))
        });
        Ok(self)
    }

    fn validate(&self) -> Result<(), String> {
        if !(1..=MAX_EXTERNAL_ID_LENGTH).contains(&self.external_id.chars().count()) {
            return Err(format!(
                "The externalId must have 1 to {MAX_EXTERNAL_ID_LENGTH} characters."
            ));
        }
        let limit = get_synced_limit(self.kind).ok_or("This kind of activity can't be synced.")?;
        if self.value < Decimal::ZERO || self.value > limit {
            let unit = self.kind.metric().unit();
            return Err(format!("The value must be between 0 and {limit} {unit}."));
        }
        validate_date(self.date)?;
        self.started_at.map(validate_instant).transpose()?;
        self.ended_at.map(validate_instant).transpose()?;
        match (self.started_at, self.ended_at) {
            (Some(started_at), Some(ended_at)) if ended_at < started_at => {
                Err("A workout can't end before it starts.".into())
            }
            _ => Ok(()),
        }
    }
}

/// The largest value of one item. A measurement may exceed the manual limit, as an ultramarathon
/// does, but not what a day can hold.
fn get_synced_limit(kind: ChallengeKind) -> Option<Decimal> {
    let limit = match kind {
        ChallengeKind::Steps => 300_000,
        ChallengeKind::Running => 400,
        ChallengeKind::Cycling => 1_500,
        ChallengeKind::Meditation => 1_440,
        ChallengeKind::Sleep => 24,
        ChallengeKind::Reading | ChallengeKind::Quiz => return None,
    };
    Some(limit.into())
}

pub fn is_synced_kind(kind: ChallengeKind) -> bool {
    get_synced_limit(kind).is_some()
}
