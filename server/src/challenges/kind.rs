//! Challenge kinds, with the metric and the daily limit of each.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The activity that a challenge measures.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "challenge_kind", rename_all = "snake_case")]
pub enum ChallengeKind {
    Steps,
    Running,
    Cycling,
    Meditation,
    Sleep,
    Reading,
    Quiz,
}

impl ChallengeKind {
    pub const fn metric(self) -> Metric {
        match self {
            Self::Steps => Metric::Steps,
            Self::Running | Self::Cycling => Metric::Km,
            Self::Meditation | Self::Reading => Metric::Minutes,
            Self::Sleep => Metric::Hours,
            Self::Quiz => Metric::Points,
        }
    }

    /// The largest manual value for one date, or `None` for a kind without manual entries.
    pub fn daily_limit(self) -> Option<Decimal> {
        let limit = match self {
            Self::Steps => 100_000,
            Self::Running => 100,
            Self::Cycling => 400,
            Self::Meditation => 600,
            Self::Sleep => 16,
            Self::Reading => 1_000,
            Self::Quiz => return None,
        };
        Some(Decimal::from(limit))
    }
}

/// The unit of a challenge's values.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Metric {
    Steps,
    Km,
    Minutes,
    Hours,
    Points,
}

impl Metric {
    /// Whether values are whole numbers. Kilometres and hours are exact decimals.
    pub const fn is_integer(self) -> bool {
        matches!(self, Self::Steps | Self::Minutes | Self::Points)
    }

    /// The unit as it follows a number in a message or report.
    pub const fn unit(self) -> &'static str {
        match self {
            Self::Steps => "steps",
            Self::Km => "km",
            Self::Minutes => "minutes",
            Self::Hours => "hours",
            Self::Points => "points",
        }
    }
}
