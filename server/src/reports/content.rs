//! The figures of a report, independent of its file format.

use std::sync::Arc;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::model::{ReportGrouping, ReportMetric};
use crate::analytics::{GroupFigures, TrendPoint};
use crate::challenges::{Challenge, ChallengeKind};
use crate::quantity::format_quantity;

/// The number of members that `topMembers` lists per challenge.
pub const TOP_MEMBER_COUNT: u8 = 3;

pub struct ReportContent {
    pub organization_name: String,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub created_on: NaiveDate,
    pub grouping: ReportGrouping,
    pub metrics: Vec<ReportMetric>,
    /// The kinds of the challenges in the date range. Each has its own total.
    pub kinds: Vec<ChallengeKind>,
    pub rows: Vec<ReportRow>,
}

impl ReportContent {
    pub fn has_metric(&self, metric: ReportMetric) -> bool {
        self.metrics.contains(&metric)
    }
}

/// The figures of the whole organization, which only a PDF shows.
pub struct Overview {
    pub figures: GroupFigures,
    pub trend: Vec<TrendPoint>,
}

/// One team, challenge or week.
pub struct ReportRow {
    pub label: String,
    pub figures: GroupFigures,
    pub rankings: Vec<Ranking>,
}

/// The leading members of one challenge, by their whole-challenge totals.
#[derive(Clone)]
pub struct Ranking {
    pub challenge: Arc<Challenge>,
    pub members: Vec<TopMember>,
}

#[derive(Clone)]
pub struct TopMember {
    pub id: Uuid,
    pub alias: Box<str>,
    pub total: Decimal,
}

/// The text in place of the rate of a group without members.
pub const NO_RATE: &str = "–";

/// The group's total for `kind`, which is 0 if it has no activity of that kind.
pub fn get_total(figures: &GroupFigures, kind: ChallengeKind) -> Decimal {
    figures.totals.get(&kind).copied().unwrap_or_default()
}

/// `total` with its unit, as in "1,250 km".
pub fn format_total(total: Decimal, unit: &str) -> String {
    format!("{} {unit}", format_quantity(total))
}

/// The heading of the column that holds the totals of `kind`.
pub const fn get_total_heading(kind: ChallengeKind) -> &'static str {
    match kind {
        ChallengeKind::Steps => "Steps",
        ChallengeKind::Running => "Running (km)",
        ChallengeKind::Cycling => "Cycling (km)",
        ChallengeKind::Meditation => "Meditation (min)",
        ChallengeKind::Sleep => "Sleep (h)",
        ChallengeKind::Reading => "Reading (min)",
        ChallengeKind::Quiz => "Quiz (points)",
    }
}
