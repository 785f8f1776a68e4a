use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::Role;
use crate::members::Avatar;

/// A member as HR sees them.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub org_id: Uuid,
    pub alias: String,
    pub avatar: Avatar,
    pub role: Role,
    pub team_id: Uuid,
    pub team_name: String,
    pub joined_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberPage {
    pub items: Vec<Member>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The number of members that match the filters, on all pages.
    pub total_count: i64,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MemberFilter {
    /// Part of an alias, ignoring case.
    pub search: Option<String>,
    pub team_id: Option<Uuid>,
    pub role: Option<Role>,
}

/// An omitted field keeps its value.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMemberRequest {
    pub role: Option<Role>,
    pub team_id: Option<Uuid>,
}
