//! A streak is a run of consecutive dates with activity in any challenge.

use chrono::{Days, NaiveDate};

use crate::dates::DateRange;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Streaks {
    /// The length of the run that reaches today or yesterday: today is not over yet.
    pub current_days: i64,
    pub longest_days: i64,
}

impl Streaks {
    /// `runs` are the member's maximal runs of active dates.
    pub fn new(runs: &[DateRange], today: NaiveDate) -> Self {
        let recent_dates = DateRange {
            from: today - Days::new(1),
            to: today,
        };
        let current_run = runs
            .iter()
            .find(|run| run.intersect(recent_dates).is_some());
        Self {
            current_days: current_run.map_or(0, |run| run.count_days()),
            longest_days: runs.iter().map(|run| run.count_days()).max().unwrap_or(0),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::dates::tests::{build_date, build_range};

    #[test]
    fn a_streak_lasts_through_a_day_without_activity_so_far() {
        assert_eq!(
            Streaks::new(&[build_range(1, 4)], build_date(5)).current_days,
            4
        );
    }

    #[test]
    fn a_whole_day_without_activity_ends_the_streak() {
        let expected = Streaks {
            current_days: 0,
            longest_days: 4,
        };
        assert_eq!(Streaks::new(&[build_range(1, 4)], build_date(6)), expected);
    }
}
