use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::Config;
use crate::error::{ApiResult, FieldErrors};

const MAX_USES: i32 = 100_000;
const MAX_LIFETIME: TimeDelta = TimeDelta::days(366);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InviteStatus {
    Active,
    Expired,
    UsedUp,
    Revoked,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    org_id: Uuid,
    code: String,
    /// Opens the app, or a page with the code and the store links.
    url: String,
    status: InviteStatus,
    /// The team that the join form preselects.
    #[schema(required)]
    team_id: Option<Uuid>,
    #[schema(required)]
    team_name: Option<String>,
    expires_at: DateTime<Utc>,
    max_uses: i32,
    uses: i32,
    created_at: DateTime<Utc>,
}

/// A row of `invites`, with the name of its team.
pub struct InviteRow {
    pub id: Uuid,
    pub organization_id: Uuid,
    pub code: String,
    pub team_id: Option<Uuid>,
    pub team_name: Option<String>,
    pub expires_at: DateTime<Utc>,
    pub max_uses: i32,
    pub uses: i32,
    pub created_at: DateTime<Utc>,
    pub revoked_at: Option<DateTime<Utc>>,
}

impl InviteRow {
    pub fn into_response(self, config: &Config, now: DateTime<Utc>) -> Invite {
        Invite {
            status: self.get_status(now),
            url: build_invite_url(config, &self.code),
            id: self.id,
            org_id: self.organization_id,
            code: self.code,
            team_id: self.team_id,
            team_name: self.team_name,
            expires_at: self.expires_at,
            max_uses: self.max_uses,
            uses: self.uses,
            created_at: self.created_at,
        }
    }

    fn get_status(&self, now: DateTime<Utc>) -> InviteStatus {
        if self.revoked_at.is_some() {
            InviteStatus::Revoked
        } else if self.uses >= self.max_uses {
            InviteStatus::UsedUp
        } else if self.expires_at <= now {
            InviteStatus::Expired
        } else {
            InviteStatus::Active
        }
    }
}

pub struct NewInvite {
    pub organization_id: Uuid,
    pub team_id: Option<Uuid>,
    pub expires_at: DateTime<Utc>,
    pub max_uses: i32,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateInviteRequest {
    /// In the future, by at most 366 days.
    expires_at: DateTime<Utc>,
    #[schema(minimum = 1, maximum = 100_000)]
    max_uses: i32,
    /// The team that the join form preselects.
    team_id: Option<Uuid>,
}

impl CreateInviteRequest {
    pub fn validate(self, organization_id: Uuid, now: DateTime<Utc>) -> ApiResult<NewInvite> {
        let mut errors = FieldErrors::default();
        if self.expires_at <= now || self.expires_at > now + MAX_LIFETIME {
            errors.add(
                "expiresAt",
                "The expiry must be in the future, and at most a year away.",
            );
        }
        if !(1..=MAX_USES).contains(&self.max_uses) {
            errors.add(
                "maxUses",
                "The number of uses must be between 1 and 100,000.",
            );
        }
        errors.into_result()?;
        Ok(NewInvite {
            organization_id,
            team_id: self.team_id,
            expires_at: self.expires_at,
            max_uses: self.max_uses,
        })
    }
}

pub fn build_invite_url(config: &Config, code: &str) -> String {
    config.build_public_url(&format!("invite/{code}"))
}
