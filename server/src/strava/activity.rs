//! Translates a Strava activity into a synced item.

use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{challenges::ChallengeKind, entries::SyncItem, time_zone::TimeZone};

const METERS_PER_KILOMETER: Decimal = Decimal::ONE_THOUSAND;

/// An athlete or activity id, which Strava sends as a 64-bit number or as a string.
#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
pub(super) enum StravaId {
    Number(u64),
    Text(String),
}

impl From<StravaId> for String {
    fn from(id: StravaId) -> Self {
        match id {
            StravaId::Number(number) => number.to_string(),
            StravaId::Text(text) => text,
        }
    }
}

/// The fields of Strava's `SummaryActivity` that count. Names, routes and coordinates are not read.
#[derive(Deserialize)]
pub(super) struct Activity {
    id: StravaId,
    sport_type: Option<String>,
    #[serde(rename = "type")]
    deprecated_type: Option<String>,
    #[serde(rename = "distance")]
    distance_meters: Option<Decimal>,
    start_date: DateTime<Utc>,
    /// The local wall-clock time, which Strava labels as UTC.
    start_date_local: Option<DateTime<Utc>>,
    #[serde(rename = "elapsed_time")]
    elapsed_seconds: Option<u32>,
}

impl Activity {
    /// Returns `None` for an activity that counts toward no kind of challenge.
    pub fn into_sync_item(self, member_time_zone: &TimeZone) -> Option<SyncItem> {
        let kind = find_kind(&self.sport_type.or(self.deprecated_type)?)?;
        let duration = TimeDelta::seconds(self.elapsed_seconds.unwrap_or(0).into());
        Some(SyncItem {
            external_id: self.id.into(),
            kind,
            date: match self.start_date_local {
                Some(local_time) => local_time.date_naive(),
                None => member_time_zone.to_date(self.start_date),
            },
            value: self.distance_meters.filter(|meters| !meters.is_zero())? / METERS_PER_KILOMETER,
            started_at: Some(self.start_date),
            ended_at: self.start_date.checked_add_signed(duration),
        })
    }
}

/// Motor-assisted rides and unknown types count toward nothing.
fn find_kind(sport_type: &str) -> Option<ChallengeKind> {
    match sport_type {
        "Run" | "TrailRun" | "VirtualRun" | "Wheelchair" => Some(ChallengeKind::Running),
        "Ride" | "MountainBikeRide" | "GravelRide" | "VirtualRide" | "Handcycle" | "Velomobile" => {
            Some(ChallengeKind::Cycling)
        }
        _ => None,
    }
}
