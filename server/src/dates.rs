//! Inclusive ranges of dates.

use std::ops::Bound;

use chrono::{Days, NaiveDate, Weekday};
use serde::Serialize;
use sqlx::postgres::types::PgRange;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::validation::validate_date;

/// The longest range that a request may ask for.
const MAX_DAY_COUNT: i64 = 366;

/// The dates from `from` to `to`, both included.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct DateRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

impl DateRange {
    /// Validates the `from` and `to` fields of a request.
    pub fn parse(from: NaiveDate, to: NaiveDate) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        errors.check("from", validate_date(from));
        errors.check("to", validate_date(to));
        errors.into_result()?;

        let range = Self { from, to };
        if to < from {
            Err(ApiError::invalid_field(
                "to",
                "The end date can't be before the start date.",
            ))
        } else if range.count_days() > MAX_DAY_COUNT {
            let message = format!("Choose a range of at most {MAX_DAY_COUNT} days.");
            Err(ApiError::invalid_field("to", message))
        } else {
            Ok(range)
        }
    }

    /// The week, Monday to Sunday, that contains `date`.
    pub fn from_week_of(date: NaiveDate) -> Self {
        let week = date.week(Weekday::Mon);
        Self {
            from: week.first_day(),
            to: week.last_day(),
        }
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        self.from <= date && date <= self.to
    }

    pub fn count_days(self) -> i64 {
        (self.to - self.from).num_days() + 1
    }

    pub fn iter_dates(self) -> impl Iterator<Item = NaiveDate> {
        self.from
            .iter_days()
            .take_while(move |date| *date <= self.to)
    }

    /// The dates in both ranges, if there are any.
    pub fn intersect(self, other: Self) -> Option<Self> {
        let (from, to) = (self.from.max(other.from), self.to.min(other.to));
        (from <= to).then_some(Self { from, to })
    }

    /// The range of the same length that ends the day before this one.
    #[must_use]
    pub fn get_previous(self) -> Self {
        let to = self.from - Days::new(1);
        Self {
            from: to - (self.to - self.from),
            to,
        }
    }

    /// Splits the range at each Monday. The first and last part may be shorter than a week.
    pub fn split_into_weeks(self) -> Vec<Self> {
        Self::from_week_of(self.from)
            .from
            .iter_weeks()
            .map_while(|monday| Self::from_week_of(monday).intersect(self))
            .collect()
    }
}

impl From<DateRange> for PgRange<NaiveDate> {
    fn from(range: DateRange) -> Self {
        (range.from..=range.to).into()
    }
}

/// An unbounded end becomes the first or the last representable date.
impl From<PgRange<NaiveDate>> for DateRange {
    fn from(range: PgRange<NaiveDate>) -> Self {
        let from = match range.start {
            Bound::Included(date) => date,
            Bound::Excluded(date) => date + Days::new(1),
            Bound::Unbounded => NaiveDate::MIN,
        };
        let to = match range.end {
            Bound::Included(date) => date,
            Bound::Excluded(date) => date - Days::new(1),
            Bound::Unbounded => NaiveDate::MAX,
        };
        Self { from, to }
    }
}

#[cfg(test)]
pub(crate) mod tests {
    use super::*;

    /// A date in January 2024, which starts on a Monday.
    pub fn build_date(day: u32) -> NaiveDate {
        NaiveDate::from_ymd_opt(2024, 1, day).unwrap()
    }

    pub fn build_range(from_day: u32, to_day: u32) -> DateRange {
        DateRange {
            from: build_date(from_day),
            to: build_date(to_day),
        }
    }

    #[test]
    fn weeks_start_on_monday_and_stay_within_the_range() {
        let expected = [build_range(6, 7), build_range(8, 14), build_range(15, 16)];
        assert_eq!(build_range(6, 16).split_into_weeks(), expected);
    }

    #[test]
    fn the_previous_range_has_the_same_length() {
        assert_eq!(build_range(8, 14).get_previous(), build_range(1, 7));
    }
}
