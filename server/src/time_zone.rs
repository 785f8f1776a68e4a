//! IANA time zones on the system's rules, which PostgreSQL's `AT TIME ZONE` also uses.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use jiff::{Timestamp, tz};
use serde::{Serialize, Serializer};
use sqlx::{
    Postgres,
    error::BoxDynError,
    postgres::{PgTypeInfo, PgValueRef},
};
use utoipa::ToSchema;

/// An IANA time zone name, such as `Europe/London`.
#[derive(Clone, Debug, PartialEq, Eq, ToSchema)]
#[schema(value_type = String)]
pub struct TimeZone(tz::TimeZone);

impl TimeZone {
    pub fn parse(name: &str) -> Result<Self, String> {
        tz::TimeZone::get(name)
            .ok()
            .filter(|zone| zone.iana_name().is_some())
            .map(Self)
            .ok_or_else(|| "Choose a time zone such as Europe/London.".into())
    }

    pub fn as_str(&self) -> &str {
        self.0.iana_name().unwrap_or("UTC")
    }

    /// Returns the local date at `instant`.
    pub fn to_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        let offset = self.0.to_offset(to_timestamp(instant));
        (instant + TimeDelta::seconds(offset.seconds().into())).date_naive()
    }

    /// Returns the instant of a local time. A skipped time moves forward by the gap, and a
    /// repeated time resolves to its first occurrence.
    pub fn to_instant(&self, date: NaiveDate, time: NaiveTime) -> DateTime<Utc> {
        let local_as_utc = date.and_time(time).and_utc();
        let local = tz::Offset::UTC.to_datetime(to_timestamp(local_as_utc));
        let (tz::AmbiguousOffset::Unambiguous { offset }
        | tz::AmbiguousOffset::Gap { before: offset, .. }
        | tz::AmbiguousOffset::Fold { before: offset, .. }) =
            self.0.to_ambiguous_timestamp(local).offset();
        local_as_utc - TimeDelta::seconds(offset.seconds().into())
    }

    pub fn to_start_of_day(&self, date: NaiveDate) -> DateTime<Utc> {
        self.to_instant(date, NaiveTime::MIN)
    }
}

/// Converts to jiff's instant type, saturating outside its range of years.
fn to_timestamp(instant: DateTime<Utc>) -> Timestamp {
    let limit = if instant.timestamp() < 0 {
        Timestamp::MIN
    } else {
        Timestamp::MAX
    };
    Timestamp::from_second(instant.timestamp()).unwrap_or(limit)
}

impl Default for TimeZone {
    fn default() -> Self {
        Self(tz::TimeZone::UTC)
    }
}

impl Serialize for TimeZone {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.as_str())
    }
}

impl sqlx::Type<Postgres> for TimeZone {
    fn type_info() -> PgTypeInfo {
        <str as sqlx::Type<Postgres>>::type_info()
    }
}

impl sqlx::Decode<'_, Postgres> for TimeZone {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(Self(tz::TimeZone::get(value.as_str()?)?))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_instant(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    #[test]
    fn date_follows_the_zone() {
        let zone = TimeZone::parse("America/Denver").unwrap();
        let date = zone.to_date(parse_instant("2027-03-10T02:30:00Z"));
        assert_eq!(date.to_string(), "2027-03-09");
    }

    #[test]
    fn day_whose_midnight_is_skipped_starts_after_the_gap() {
        let zone = TimeZone::parse("America/Havana").unwrap();
        let start = zone.to_start_of_day("2024-03-10".parse().unwrap());
        assert_eq!(start, parse_instant("2024-03-10T05:00:00Z"));
    }

    #[test]
    fn name_outside_the_database_is_refused() {
        for name in ["Mars/Olympus", "Etc/Unknown", "+02:00", ""] {
            assert!(TimeZone::parse(name).is_err(), "{name:?} was accepted");
        }
    }
}
