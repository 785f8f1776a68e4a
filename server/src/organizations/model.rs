use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DisplayName;
use crate::billing::PlanStatus;
use crate::error::{ApiResult, FieldErrors};
use crate::http::deserialize_present;
use crate::time_zone::TimeZone;

const MAX_HEADCOUNT: i32 = 1_000_000;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Organization {
    pub id: Uuid,
    pub name: String,
    pub time_zone: TimeZone,
    /// The number of staff, including those who have not joined.
    #[schema(required)]
    pub headcount: Option<i32>,
    pub plan_status: PlanStatus,
    /// The later of `trialEndsAt` and `subscriptionEndsAt`.
    pub plan_ends_at: DateTime<Utc>,
    pub trial_ends_at: DateTime<Utc>,
    #[schema(required)]
    pub subscription_ends_at: Option<DateTime<Utc>>,
    /// Set while a subscription request waits for the operator.
    #[schema(required)]
    pub subscription_requested_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateOrganizationRequest {
    #[schema(min_length = 2, max_length = 60)]
    pub name: String,
    /// An IANA time zone name.
    #[schema(example = "Europe/London")]
    pub time_zone: String,
}

/// An omitted field keeps its value.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateOrganizationRequest {
    #[schema(min_length = 2, max_length = 60)]
    name: Option<String>,
    #[schema(example = "Europe/London")]
    time_zone: Option<String>,
    /// Null clears the headcount.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<i32>, minimum = 1, maximum = 1_000_000)]
    #[expect(clippy::option_option, reason = "null and omitted differ")]
    headcount: Option<Option<i32>>,
    is_checklist_dismissed: Option<bool>,
}

/// A validated [`UpdateOrganizationRequest`].
pub struct OrganizationChanges {
    pub name: Option<String>,
    pub time_zone: Option<TimeZone>,
    #[expect(clippy::option_option, reason = "null and omitted differ")]
    pub headcount: Option<Option<i32>>,
    pub is_checklist_dismissed: Option<bool>,
}

impl UpdateOrganizationRequest {
    pub fn validate(self) -> ApiResult<OrganizationChanges> {
        let mut errors = FieldErrors::default();
        let name = self
            .name
            .map(|name| errors.check("name", parse_organization_name(&name)));
        let time_zone = self
            .time_zone
            .map(|zone| errors.check("timeZone", TimeZone::parse(&zone)));
        if self
            .headcount
            .flatten()
            .is_some_and(|count| !(1..=MAX_HEADCOUNT).contains(&count))
        {
            errors.add("headcount", "Headcount must be between 1 and 1,000,000.");
        }
        errors.into_result()?;
        Ok(OrganizationChanges {
            name,
            time_zone,
            headcount: self.headcount,
            is_checklist_dismissed: self.is_checklist_dismissed,
        })
    }
}

pub fn parse_organization_name(input: &str) -> Result<String, String> {
    DisplayName::parse(input, "Organization name", 2..=60).map(|name| name.text)
}
