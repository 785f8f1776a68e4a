//! The rule that turns one date's entries into its counted value.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use chrono::{Days, NaiveDate, TimeDelta};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Entry, EntrySource, Participation};
use crate::challenges::ChallengeKind;

/// Two sources can date one workout in different time zones, which differ by up to this many days.
pub(super) const MAX_WORKOUT_DATE_OFFSET: u8 = 2;

/// How a date's manual value and synced value combine.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Combination {
    /// Both values describe the same steps or the same night.
    Larger,
    Sum,
}

impl From<ChallengeKind> for Combination {
    fn from(kind: ChallengeKind) -> Self {
        match kind {
            ChallengeKind::Steps | ChallengeKind::Sleep => Self::Larger,
            _ => Self::Sum,
        }
    }
}

/// Whether an entry is part of its date's counted value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum EntryStatus {
    Counted,
    /// A larger value for the same date counts instead.
    Smaller,
    /// A longer record of the same workout counts instead.
    Duplicate,
}

/// A date's counted value, with the reasons for it.
#[derive(Debug)]
pub struct ResolvedDate<'a> {
    pub counted_value: Decimal,
    pub manual_value: Option<Decimal>,
    pub synced_value: Option<Decimal>,
    pub is_capped: bool,
    /// Whether the date counts as participation.
    pub is_active: bool,
    /// The entries, largest first.
    pub entries: Vec<(&'a Entry, EntryStatus)>,
}

/// Whether `kind` syncs as separate workouts rather than as one total per date.
pub fn is_workout_kind(kind: ChallengeKind) -> bool {
    matches!(kind, ChallengeKind::Running | ChallengeKind::Cycling)
}

/// Resolves each date on which `participation` has `entries` that count.
pub fn resolve_dates<'a>(
    participation: &Participation,
    entries: &'a [Entry],
) -> BTreeMap<NaiveDate, ResolvedDate<'a>> {
    let mut entries_by_date = BTreeMap::<_, Vec<_>>::new();
    for entry in entries {
        if entry.participation_id == participation.id && participation.counts_date(entry.date) {
            entries_by_date.entry(entry.date).or_default().push(entry);
        }
    }
    let Participation {
        kind, daily_cap, ..
    } = *participation;
    entries_by_date
        .iter()
        .map(|(&date, entries)| {
            let nearby_workouts = list_nearby_workouts(&entries_by_date, date);
            let resolved = resolve_date(kind, daily_cap, entries.clone(), &nearby_workouts);
            (date, resolved)
        })
        .collect()
}

/// The workouts on other dates that can be records of a workout on `date`.
fn list_nearby_workouts<'a>(
    entries_by_date: &BTreeMap<NaiveDate, Vec<&'a Entry>>,
    date: NaiveDate,
) -> Vec<&'a Entry> {
    let offset = Days::new(MAX_WORKOUT_DATE_OFFSET.into());
    entries_by_date
        .range(date - offset..=date + offset)
        .flat_map(|(_, entries)| entries.iter().copied())
        .filter(|entry| entry.date != date && entry.started_at.is_some())
        .collect()
}

/// Orders entries by which one counts first: the largest, and among equal values a synced one.
fn get_precedence(entry: &Entry) -> (Reverse<Decimal>, bool, Uuid) {
    (Reverse(entry.value), is_manual(entry), entry.id)
}

/// Resolves `entries`, which share a participation and a date. Their order does not matter.
fn resolve_date<'a>(
    kind: ChallengeKind,
    daily_cap: Option<Decimal>,
    mut entries: Vec<&'a Entry>,
    nearby_workouts: &[&Entry],
) -> ResolvedDate<'a> {
    entries.sort_by_key(|entry| get_precedence(entry));

    let mut counted: Vec<&Entry> = Vec::new();
    let mut statuses = Vec::with_capacity(entries.len());
    for entry in entries {
        let has_longer_record = nearby_workouts.iter().any(|other| {
            get_precedence(other) < get_precedence(entry) && is_same_workout(entry, other)
        });
        let status = if has_longer_record {
            EntryStatus::Duplicate
        } else {
            get_status(kind, entry, &counted)
        };
        if status == EntryStatus::Counted {
            counted.push(entry);
        }
        statuses.push((entry, status));
    }

    let value: Decimal = counted.iter().map(|entry| entry.value).sum();
    let counted_value = daily_cap.map_or(value, |cap| value.min(cap));
    ResolvedDate {
        counted_value,
        manual_value: statuses
            .iter()
            .find(|(entry, _)| is_manual(entry))
            .map(|(entry, _)| entry.value),
        synced_value: get_synced_value(kind, &statuses),
        is_capped: counted_value < value,
        is_active: counted_value > Decimal::ZERO || kind == ChallengeKind::Quiz,
        entries: statuses,
    }
}

/// The status of `entry`, given the entries at least as large that already count.
fn get_status(kind: ChallengeKind, entry: &Entry, counted: &[&Entry]) -> EntryStatus {
    let mut counted_synced = counted.iter().filter(|other| !is_manual(other));
    if Combination::from(kind) == Combination::Larger && !counted.is_empty() {
        EntryStatus::Smaller
    } else if is_manual(entry) {
        EntryStatus::Counted
    } else if !is_workout_kind(kind) && counted_synced.next().is_some() {
        EntryStatus::Smaller
    } else if counted_synced.any(|other| is_same_workout(entry, other)) {
        EntryStatus::Duplicate
    } else {
        EntryStatus::Counted
    }
}

/// What the synced entries alone would count.
fn get_synced_value(kind: ChallengeKind, statuses: &[(&Entry, EntryStatus)]) -> Option<Decimal> {
    let values = statuses
        .iter()
        .filter(|(entry, status)| !is_manual(entry) && *status != EntryStatus::Duplicate)
        .map(|(entry, _)| entry.value);
    if is_workout_kind(kind) {
        values.reduce(|sum, value| sum + value)
    } else {
        values.max()
    }
}

/// Whether the time spans overlap by more than half of the shorter one. A workout without a
/// duration matches any workout that contains its start.
fn is_same_workout(first: &Entry, second: &Entry) -> bool {
    let (Some(first_start), Some(second_start)) = (first.started_at, second.started_at) else {
        return false;
    };
    let first_end = first.ended_at.unwrap_or(first_start);
    let second_end = second.ended_at.unwrap_or(second_start);
    let overlap = first_end.min(second_end) - first_start.max(second_start);
    let shorter_duration = (first_end - first_start).min(second_end - second_start);
    if shorter_duration.is_zero() {
        overlap >= TimeDelta::zero()
    } else {
        overlap * 2 > shorter_duration
    }
}

fn is_manual(entry: &Entry) -> bool {
    entry.source == EntrySource::Manual
}

#[cfg(test)]
mod tests {
    use chrono::DateTime;

    use super::*;
    use ChallengeKind::{Cycling, Meditation, Quiz, Sleep, Steps};
    use EntrySource::{HealthStore, Manual, Strava};

    fn build_entry(source: EntrySource, value: i64) -> Entry {
        Entry {
            id: Uuid::new_v4(),
            participation_id: Uuid::nil(),
            date: NaiveDate::default(),
            value: value.into(),
            source,
            external_id: None,
            started_at: None,
            ended_at: None,
            client_id: None,
            recorded_at: None,
        }
    }

    fn build_workout(source: EntrySource, km: i64, start_minute: i64, end_minute: i64) -> Entry {
        Entry {
            started_at: DateTime::from_timestamp(start_minute * 60, 0),
            ended_at: DateTime::from_timestamp(end_minute * 60, 0),
            ..build_entry(source, km)
        }
    }

    fn get_counted_value(kind: ChallengeKind, entries: &[Entry]) -> Decimal {
        resolve_date(kind, None, entries.iter().collect(), &[]).counted_value
    }

    #[test]
    fn steps_count_the_larger_of_manual_and_synced() {
        let entries = [build_entry(Manual, 5_000), build_entry(HealthStore, 8_000)];
        assert_eq!(get_counted_value(Steps, &entries), 8_000.into());
    }

    #[test]
    fn sleep_counts_the_larger_of_manual_and_synced() {
        let entries = [build_entry(Manual, 8), build_entry(HealthStore, 7)];
        assert_eq!(get_counted_value(Sleep, &entries), 8.into());
    }

    #[test]
    fn meditation_adds_manual_to_the_largest_synced_total() {
        let entries = [
            build_entry(HealthStore, 10),
            build_entry(Manual, 20),
            build_entry(HealthStore, 15),
        ];
        assert_eq!(get_counted_value(Meditation, &entries), 35.into());
    }

    #[test]
    fn overlapping_workouts_count_the_longest_distance() {
        let entries = [
            build_workout(HealthStore, 19, 0, 60),
            build_workout(Strava, 20, 29, 120),
        ];
        assert_eq!(get_counted_value(Cycling, &entries), 20.into());
    }

    #[test]
    fn workouts_that_overlap_by_exactly_half_both_count() {
        let entries = [
            build_workout(HealthStore, 19, 0, 60),
            build_workout(Strava, 20, 30, 120),
        ];
        assert_eq!(get_counted_value(Cycling, &entries), 39.into());
    }

    #[test]
    fn a_workout_without_duration_matches_the_workout_around_its_start() {
        let entries = [
            build_workout(HealthStore, 20, 0, 60),
            build_workout(Strava, 20, 5, 5),
        ];
        assert_eq!(get_counted_value(Cycling, &entries), 20.into());
    }

    #[test]
    fn the_daily_cap_limits_the_combined_value() {
        let entries = [build_entry(Manual, 20), build_entry(HealthStore, 20)];
        let resolved = resolve_date(Meditation, Some(30.into()), entries.iter().collect(), &[]);
        assert_eq!(
            (resolved.counted_value, resolved.is_capped),
            (30.into(), true)
        );
    }

    #[test]
    fn a_value_of_zero_is_not_activity() {
        assert!(!resolve_date(Steps, None, vec![&build_entry(Manual, 0)], &[]).is_active);
    }

    #[test]
    fn a_quiz_attempt_without_points_is_activity() {
        assert!(resolve_date(Quiz, None, vec![&build_entry(Manual, 0)], &[]).is_active);
    }
}
