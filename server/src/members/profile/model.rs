use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Role;
use crate::error::{ApiResult, FieldErrors};
use crate::http::deserialize_present;
use crate::members::{Avatar, parse_alias};
use crate::organizations::{DisplayName, Organization};
use crate::time_zone::TimeZone;
use crate::validation::validate_text;

/// The caller's account. This is the only response that pairs an address with an alias.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    pub account_id: Uuid,
    pub email: String,
    pub has_password: bool,
    #[schema(required)]
    pub member: Option<Profile>,
    #[schema(required)]
    pub organization: Option<Organization>,
}

/// The caller's own membership.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(
    clippy::struct_excessive_bools,
    reason = "each is an independent setting"
)]
pub struct Profile {
    pub id: Uuid,
    pub org_id: Uuid,
    pub alias: String,
    pub avatar: Avatar,
    pub role: Role,
    pub team_id: Uuid,
    pub team_name: String,
    pub time_zone: TimeZone,
    /// Hides the member from other members' individual leaderboards, feeds and reports.
    pub is_hidden: bool,
    /// Whether the member accepted the explanation of what others see.
    pub has_consented: bool,
    #[schema(required)]
    pub push_token: Option<String>,
    /// "Challenge starts tomorrow".
    pub start_reminder_enabled: bool,
    /// "3 days left".
    pub end_reminder_enabled: bool,
    /// Also sends "Challenge starts tomorrow" by e-mail, while `startReminderEnabled` is true.
    pub start_email_enabled: bool,
    pub joined_at: DateTime<Utc>,
}

/// An omitted field keeps its value.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProfileRequest {
    #[schema(min_length = 2, max_length = 24)]
    alias: Option<String>,
    #[schema(example = "Europe/London")]
    time_zone: Option<String>,
    /// Null stops reminders on the phone.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<String>, min_length = 1, max_length = 512)]
    #[expect(clippy::option_option, reason = "null and omitted differ")]
    push_token: Option<Option<String>>,
    avatar: Option<Avatar>,
    is_hidden: Option<bool>,
    has_consented: Option<bool>,
    start_reminder_enabled: Option<bool>,
    end_reminder_enabled: Option<bool>,
    start_email_enabled: Option<bool>,
}

/// A validated [`UpdateProfileRequest`].
pub struct ProfileChanges {
    pub alias: Option<DisplayName>,
    pub time_zone: Option<TimeZone>,
    #[expect(clippy::option_option, reason = "null and omitted differ")]
    pub push_token: Option<Option<String>>,
    pub avatar: Option<Avatar>,
    pub is_hidden: Option<bool>,
    pub has_consented: Option<bool>,
    pub start_reminder_enabled: Option<bool>,
    pub end_reminder_enabled: Option<bool>,
    pub start_email_enabled: Option<bool>,
}

impl ProfileChanges {
    pub fn affects_leaderboards(&self) -> bool {
        self.alias.is_some() || self.avatar.is_some() || self.is_hidden.is_some()
    }

    pub fn affects_reminders(&self) -> bool {
        self.time_zone.is_some()
            || self.start_reminder_enabled.is_some()
            || self.end_reminder_enabled.is_some()
    }
}

impl UpdateProfileRequest {
    pub fn validate(self) -> ApiResult<ProfileChanges> {
        let mut errors = FieldErrors::default();
        let alias = self
            .alias
            .map(|alias| errors.check("alias", parse_alias(&alias)));
        let time_zone = self
            .time_zone
            .map(|zone| errors.check("timeZone", TimeZone::parse(&zone)));
        if let Some(Some(token)) = &self.push_token {
            errors.check("pushToken", validate_text(token, "Push token", 1..=512));
        }
        errors.into_result()?;
        Ok(ProfileChanges {
            alias,
            time_zone,
            push_token: self.push_token,
            avatar: self.avatar,
            is_hidden: self.is_hidden,
            has_consented: self.has_consented,
            start_reminder_enabled: self.start_reminder_enabled,
            end_reminder_enabled: self.end_reminder_enabled,
            start_email_enabled: self.start_email_enabled,
        })
    }
}
