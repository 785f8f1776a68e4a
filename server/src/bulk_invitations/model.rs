use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::roster::{Roster, RowError};
use crate::organizations::DisplayName;

const MAX_LISTED_INVITEES: usize = 20;
const MAX_LISTED_ERRORS: usize = 200;

#[derive(Deserialize, ToSchema)]
pub struct InvitationRequest {
    /// Pasted addresses, or a CSV file with an address column and an optional team column.
    #[schema(example = "Email,Team\nname@example.com,Sales")]
    pub text: String,
}

/// What sending the same text would do.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvitationPreview {
    /// The number of distinct valid addresses.
    invitation_count: usize,
    /// The first 20 of them.
    invitees: Vec<PreviewedInvitee>,
    duplicate_count: usize,
    /// The teams that sending creates.
    new_team_names: Vec<String>,
    error_count: usize,
    /// The first 200 errors. Sending skips what they name.
    errors: Vec<RowError>,
    /// The number of invitations that the organization's plan allows in a day.
    daily_limit: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewedInvitee {
    row: usize,
    email: String,
    #[schema(required)]
    team_name: Option<String>,
}

impl InvitationPreview {
    pub fn new(roster: Roster, new_teams: Vec<DisplayName>, daily_limit: i32) -> Self {
        Self {
            invitation_count: roster.invitees.len(),
            invitees: roster
                .invitees
                .into_iter()
                .take(MAX_LISTED_INVITEES)
                .map(|invitee| PreviewedInvitee {
                    row: invitee.row_number,
                    email: invitee.address.as_str().to_owned(),
                    team_name: invitee.team.map(|team| team.text),
                })
                .collect(),
            duplicate_count: roster.duplicate_count,
            new_team_names: new_teams.into_iter().map(|team| team.text).collect(),
            error_count: roster.errors.len(),
            errors: roster.errors.into_iter().take(MAX_LISTED_ERRORS).collect(),
            daily_limit,
        }
    }
}

/// One sending of invitations. It says nothing about who accepted or unsubscribed.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvitationBatch {
    pub id: Uuid,
    pub invitation_count: i32,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub revoked_at: Option<DateTime<Utc>>,
}
