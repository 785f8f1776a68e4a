use chrono::{DateTime, Datelike, Days, Months, Utc};

use crate::time_zone::TimeZone;

/// Returns the start of the next month in `time_zone`.
pub fn get_removal_due_time(now: DateTime<Utc>, time_zone: &TimeZone) -> DateTime<Utc> {
    let today = time_zone.to_date(now);
    let first_of_month = today - Days::new(today.day0().into());
    time_zone.to_start_of_day(first_of_month + Months::new(1))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_due_time(now: &str, zone: &str) -> String {
        get_removal_due_time(now.parse().unwrap(), &TimeZone::parse(zone).unwrap()).to_rfc3339()
    }

    #[test]
    fn removal_in_december_is_due_in_january() {
        assert_eq!(
            get_due_time("2026-12-31T12:00:00Z", "UTC"),
            "2027-01-01T00:00:00+00:00"
        );
    }

    #[test]
    fn month_is_that_of_the_time_zone() {
        // Already 1 February in Tokyo.
        assert_eq!(
            get_due_time("2027-01-31T16:00:00Z", "Asia/Tokyo"),
            "2027-02-28T15:00:00+00:00"
        );
    }
}
