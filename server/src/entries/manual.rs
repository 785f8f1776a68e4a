//! The rules for manual entries.

use chrono::{DateTime, NaiveDate, SubsecRound, TimeDelta, Utc};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::challenges::ChallengeKind;
use crate::quantity::format_quantity;
use crate::totals::{Entry, EntrySource, Participation};
use crate::validation::validate_instant;

/// A thousandth of a kilometre is a metre.
pub const MAX_DECIMAL_PLACES: u32 = 3;
/// An entry recorded further ahead than this would block corrections until that time arrives.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::hours(24);

pub struct ManualEntry {
    pub client_id: Option<Uuid>,
    pub date: NaiveDate,
    pub value: Decimal,
    pub recorded_at: DateTime<Utc>,
}

pub fn validate_value(kind: ChallengeKind, value: Decimal) -> Result<Decimal, String> {
    let Some(limit) = kind.daily_limit() else {
        return Err("A quiz is scored from its answers, so it takes no entries.".into());
    };
    let metric = kind.metric();
    let value = value.normalize();
    if value < Decimal::ZERO || value > limit {
        Err(format!(
            "Enter between 0 and {} {}.",
            format_quantity(limit),
            metric.unit()
        ))
    } else if metric.is_integer() && !value.is_integer() {
        Err(format!("Enter a whole number of {}.", metric.unit()))
    } else if value.scale() > MAX_DECIMAL_PLACES {
        Err(format!("Use at most {MAX_DECIMAL_PLACES} decimal places."))
    } else {
        Ok(value)
    }
}

/// Checks that an entry on `date` would count. `today` is the date in the member's time zone.
pub fn validate_entry_date(
    participation: &Participation,
    date: NaiveDate,
    today: NaiveDate,
) -> Result<NaiveDate, String> {
    let Participation {
        start_date,
        end_date,
        ..
    } = participation;
    if date > today {
        Err("You can't log a date in the future.".into())
    } else if date < *start_date || date > *end_date {
        let [start, end] = [start_date, end_date].map(|date| date.format("%-d %b %Y"));
        Err(format!(
            "Choose a date from {start} to {end}, when this challenge runs."
        ))
    } else if !participation.counts_date(date) {
        Err("You weren't in this challenge on that date. Choose a date when you were.".into())
    } else {
        Ok(date)
    }
}

/// Returns `recorded_at` at the precision that PostgreSQL stores.
pub fn validate_recorded_at(
    recorded_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>, String> {
    if recorded_at > now + MAX_CLOCK_SKEW {
        return Err(
            "Your phone's clock is more than a day ahead. Correct it and try again.".into(),
        );
    }
    validate_instant(recorded_at).map(|instant| instant.trunc_subsecs(6))
}

/// Replaces the date's manual entry with `manual`, unless the stored one was recorded later.
/// Returns the entry that remains.
pub fn put_manual_entry(
    entries: &mut Vec<Entry>,
    participation_id: Uuid,
    manual: &ManualEntry,
) -> Entry {
    let stored_index = entries.iter().position(|entry| {
        entry.participation_id == participation_id
            && entry.date == manual.date
            && entry.source == EntrySource::Manual
    });
    let entry = match stored_index.map(|index| entries.swap_remove(index)) {
        Some(stored) if stored.recorded_at > Some(manual.recorded_at) => stored,
        stored => Entry {
            id: stored.map_or_else(Uuid::now_v7, |stored| stored.id),
            participation_id,
            date: manual.date,
            value: manual.value,
            source: EntrySource::Manual,
            external_id: None,
            started_at: None,
            ended_at: None,
            client_id: manual.client_id,
            recorded_at: Some(manual.recorded_at),
        },
    };
    entries.push(entry.clone());
    entry
}
