//! The spans of dates during which a member was in a challenge.

use chrono::{Days, NaiveDate};
use serde::Serialize;
use sqlx::postgres::types::PgRange;
use utoipa::ToSchema;

use crate::dates::DateRange;

/// From a date of joining to the date of leaving, both included.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct JoinedSpan {
    pub from: NaiveDate,
    /// Null until the member leaves.
    #[schema(required)]
    pub to: Option<NaiveDate>,
}

/// Disjoint spans in ascending order. Only the last can be open.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
pub struct JoinedSpans(Vec<JoinedSpan>);

impl JoinedSpans {
    pub fn is_joined(&self) -> bool {
        self.0.last().is_some_and(|span| span.to.is_none())
    }

    /// Opens a span on `today`, or reopens the last one if no date lies between them.
    pub fn join(&mut self, today: NaiveDate) {
        match self.0.last_mut() {
            Some(span) if span.to.is_none_or(|to| today <= to + Days::new(1)) => span.to = None,
            _ => self.0.push(JoinedSpan {
                from: today,
                to: None,
            }),
        }
    }

    /// Closes the open span on `today`. The date of joining still counts when a change of time
    /// zone has moved `today` before it.
    pub fn leave(&mut self, today: NaiveDate) {
        if let Some(span) = self.0.last_mut() {
            span.to.get_or_insert(today.max(span.from));
        }
    }

    /// The parts of the spans that lie within `bounds`.
    pub fn clip(&self, bounds: DateRange) -> impl Iterator<Item = DateRange> {
        self.0.iter().filter_map(move |span| {
            bounds.intersect(DateRange {
                from: span.from,
                to: span.to.unwrap_or(bounds.to),
            })
        })
    }

    pub fn to_pg_ranges(&self) -> Vec<PgRange<NaiveDate>> {
        let to_pg_range = |span: &JoinedSpan| match span.to {
            Some(to) => (span.from..=to).into(),
            None => (span.from..).into(),
        };
        self.0.iter().map(to_pg_range).collect()
    }
}

impl From<Vec<PgRange<NaiveDate>>> for JoinedSpans {
    fn from(ranges: Vec<PgRange<NaiveDate>>) -> Self {
        let to_span = |DateRange { from, to }| JoinedSpan {
            from,
            to: (to != NaiveDate::MAX).then_some(to),
        };
        Self(
            ranges
                .into_iter()
                .map(DateRange::from)
                .map(to_span)
                .collect(),
        )
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::dates::tests::{build_date, build_range};

    fn list_ranges(spans: &JoinedSpans) -> Vec<DateRange> {
        spans.clip(build_range(1, 31)).collect()
    }

    #[test]
    fn dates_between_leaving_and_rejoining_are_left_out() {
        let mut spans = JoinedSpans::default();
        spans.join(build_date(2));
        spans.leave(build_date(5));
        spans.join(build_date(9));
        assert_eq!(list_ranges(&spans), [build_range(2, 5), build_range(9, 31)]);
    }

    #[test]
    fn rejoining_on_the_date_of_leaving_reopens_the_span() {
        let mut spans = JoinedSpans::default();
        spans.join(build_date(2));
        spans.leave(build_date(5));
        spans.join(build_date(5));
        assert_eq!(list_ranges(&spans), [build_range(2, 31)]);
    }

    #[test]
    fn leaving_before_the_date_of_joining_keeps_that_date() {
        let mut spans = JoinedSpans::default();
        spans.join(build_date(5));
        spans.leave(build_date(4));
        assert_eq!(list_ranges(&spans), [build_range(5, 5)]);
    }
}
