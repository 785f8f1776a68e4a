//! An organization's plan, whose status follows from its dates and the clock.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::Caller;

pub const TRIAL_DURATION: TimeDelta = TimeDelta::days(14);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PlanStatus {
    Trial,
    Active,
    Expired,
}

#[derive(Clone, Copy, Debug)]
pub struct Plan {
    pub trial_ends_at: DateTime<Utc>,
    pub subscription_ends_at: Option<DateTime<Utc>>,
}

impl Plan {
    pub fn get_status(&self, now: DateTime<Utc>) -> PlanStatus {
        if self
            .subscription_ends_at
            .is_some_and(|ends_at| now < ends_at)
        {
            PlanStatus::Active
        } else if now < self.trial_ends_at {
            PlanStatus::Trial
        } else {
            PlanStatus::Expired
        }
    }

    /// The instant from which the plan is expired.
    pub fn get_end(&self) -> DateTime<Utc> {
        self.subscription_ends_at
            .map_or(self.trial_ends_at, |ends_at| {
                ends_at.max(self.trial_ends_at)
            })
    }
}

impl From<&Caller> for Plan {
    fn from(caller: &Caller) -> Self {
        Self {
            trial_ends_at: caller.trial_ends_at,
            subscription_ends_at: caller.subscription_ends_at,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_day(day_number: i64) -> DateTime<Utc> {
        DateTime::UNIX_EPOCH + TimeDelta::days(day_number)
    }

    fn build_plan(subscription_end_day: Option<i64>) -> Plan {
        Plan {
            trial_ends_at: get_day(14),
            subscription_ends_at: subscription_end_day.map(get_day),
        }
    }

    #[test]
    fn trial_expires_at_its_end() {
        assert_eq!(build_plan(None).get_status(get_day(13)), PlanStatus::Trial);
        assert_eq!(
            build_plan(None).get_status(get_day(14)),
            PlanStatus::Expired
        );
    }

    #[test]
    fn subscription_takes_precedence_over_a_running_trial() {
        assert_eq!(
            build_plan(Some(400)).get_status(get_day(1)),
            PlanStatus::Active
        );
    }

    #[test]
    fn subscription_expires_at_its_end() {
        assert_eq!(
            build_plan(Some(400)).get_status(get_day(400)),
            PlanStatus::Expired
        );
    }

    #[test]
    fn plan_ends_at_the_later_of_its_two_dates() {
        assert_eq!(build_plan(Some(5)).get_end(), get_day(14));
        assert_eq!(build_plan(Some(400)).get_end(), get_day(400));
    }
}
