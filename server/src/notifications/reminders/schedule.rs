//! The pure rules that decide which reminders a member gets, and when.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::notifications::inbox::NotificationKind;
use crate::time_zone::TimeZone;

const DELIVERY_TIME: NaiveTime = NaiveTime::from_hms_opt(9, 0, 0).unwrap();

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReminderKind {
    StartsTomorrow,
    ThreeDaysLeft,
}

impl ReminderKind {
    pub const ALL: [Self; 2] = [Self::StartsTomorrow, Self::ThreeDaysLeft];
}

impl From<ReminderKind> for NotificationKind {
    fn from(kind: ReminderKind) -> Self {
        match kind {
            ReminderKind::StartsTomorrow => Self::StartsTomorrow,
            ReminderKind::ThreeDaysLeft => Self::ThreeDaysLeft,
        }
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    /// The same on every server and in the inbox, until the challenge's dates change.
    pub id: Uuid,
    pub kind: ReminderKind,
    pub challenge_id: Uuid,
    pub challenge_title: String,
    pub deliver_at: DateTime<Utc>,
}

/// A published challenge.
pub struct ChallengeDates {
    pub id: Uuid,
    pub title: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub published_at: DateTime<Utc>,
}

impl ChallengeDates {
    /// The local date of the reminder. A challenge shorter than three days has no "3 days left".
    pub fn find_reminder_date(&self, kind: ReminderKind) -> Option<NaiveDate> {
        match kind {
            ReminderKind::StartsTomorrow => Some(self.start_date - Days::new(1)),
            ReminderKind::ThreeDaysLeft => {
                Some(self.end_date - Days::new(2)).filter(|&date| date >= self.start_date)
            }
        }
    }
}

/// A member who can see a given challenge.
#[expect(
    clippy::struct_excessive_bools,
    reason = "each is an independent setting"
)]
pub struct Viewer {
    pub member_id: Uuid,
    pub time_zone: TimeZone,
    pub has_push_token: bool,
    pub start_reminder_enabled: bool,
    pub end_reminder_enabled: bool,
    pub start_email_enabled: bool,
    pub member_since: DateTime<Utc>,
    /// When the member joined the challenge; `None` unless they take part now.
    pub participant_since: Option<DateTime<Utc>>,
}

impl Viewer {
    /// The reminder for the phone and the inbox.
    pub fn find_reminder(
        &self,
        challenge: &ChallengeDates,
        kind: ReminderKind,
    ) -> Option<Reminder> {
        self.build_reminder(challenge, kind)
            .filter(|_| self.has_push_token)
    }

    /// The reminder by e-mail. It needs no push token, since it is for people who do not open the
    /// app.
    pub fn find_email_reminder(
        &self,
        challenge: &ChallengeDates,
        kind: ReminderKind,
    ) -> Option<Reminder> {
        self.build_reminder(challenge, kind)
            .filter(|_| kind == ReminderKind::StartsTomorrow && self.start_email_enabled)
    }

    fn build_reminder(&self, challenge: &ChallengeDates, kind: ReminderKind) -> Option<Reminder> {
        let eligible_since = match kind {
            ReminderKind::StartsTomorrow => {
                self.start_reminder_enabled.then_some(self.member_since)?
            }
            ReminderKind::ThreeDaysLeft => self
                .participant_since
                .filter(|_| self.end_reminder_enabled)?,
        };
        let date = challenge.find_reminder_date(kind)?;
        let deliver_at = get_delivery_time(date, &self.time_zone);
        if deliver_at < eligible_since.max(challenge.published_at) {
            return None;
        }
        Some(Reminder {
            id: Uuid::new_v5(
                &self.member_id,
                format!("{}/{kind:?}/{date}", challenge.id).as_bytes(),
            ),
            kind,
            challenge_id: challenge.id,
            challenge_title: challenge.title.clone(),
            deliver_at,
        })
    }
}

/// Whether a reminder of `date` is due. After an outage it stays due until that date ends, since
/// its text is true until then.
pub fn is_due(date: NaiveDate, time_zone: &TimeZone, now: DateTime<Utc>) -> bool {
    time_zone.to_date(now) == date && get_delivery_time(date, time_zone) <= now
}

fn get_delivery_time(date: NaiveDate, time_zone: &TimeZone) -> DateTime<Utc> {
    time_zone.to_instant(date, DELIVERY_TIME)
}

#[cfg(test)]
mod tests {
    use super::ReminderKind::{StartsTomorrow, ThreeDaysLeft};
    use super::*;

    fn build_challenge(start_date: &str, end_date: &str) -> ChallengeDates {
        ChallengeDates {
            id: Uuid::from_u128(1),
            title: "Spring steps".into(),
            start_date: start_date.parse().unwrap(),
            end_date: end_date.parse().unwrap(),
            published_at: DateTime::UNIX_EPOCH,
        }
    }

    fn build_participant(zone: &str) -> Viewer {
        Viewer {
            member_id: Uuid::from_u128(2),
            time_zone: TimeZone::parse(zone).unwrap(),
            has_push_token: true,
            start_reminder_enabled: true,
            end_reminder_enabled: true,
            start_email_enabled: true,
            member_since: DateTime::UNIX_EPOCH,
            participant_since: Some(DateTime::UNIX_EPOCH),
        }
    }

    #[test]
    fn three_days_left_is_due_two_days_before_the_end_date() {
        let challenge = build_challenge("2027-06-01", "2027-06-03");
        let reminder = build_participant("UTC")
            .find_reminder(&challenge, ThreeDaysLeft)
            .unwrap();
        assert_eq!(
            reminder.deliver_at.to_rfc3339(),
            "2027-06-01T09:00:00+00:00"
        );
    }

    #[test]
    fn two_day_challenge_has_no_three_days_left() {
        let challenge = build_challenge("2027-06-01", "2027-06-02");
        assert_eq!(
            build_participant("UTC").find_reminder(&challenge, ThreeDaysLeft),
            None
        );
    }

    #[test]
    fn id_is_the_same_in_every_time_zone() {
        let challenge = build_challenge("2027-06-01", "2027-06-30");
        let get_id = |zone| {
            build_participant(zone)
                .find_reminder(&challenge, StartsTomorrow)
                .unwrap()
                .id
        };
        assert_eq!(get_id("Asia/Tokyo"), get_id("America/Denver"));
    }

    #[test]
    fn id_changes_when_the_start_date_moves() {
        let get_id = |start_date| {
            let challenge = build_challenge(start_date, "2027-06-30");
            build_participant("UTC")
                .find_reminder(&challenge, StartsTomorrow)
                .unwrap()
                .id
        };
        assert_ne!(get_id("2027-06-01"), get_id("2027-06-08"));
    }

    #[test]
    fn member_who_joined_the_challenge_after_the_delivery_time_is_skipped() {
        let challenge = build_challenge("2027-06-01", "2027-06-30");
        let viewer = Viewer {
            participant_since: Some("2027-06-28T09:01:00Z".parse().unwrap()),
            ..build_participant("UTC")
        };
        assert_eq!(viewer.find_reminder(&challenge, ThreeDaysLeft), None);
    }
}
