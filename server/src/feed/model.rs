use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Role;
use crate::cheers::CheerSummary;
use crate::members::Avatar;

/// The time and id of an item. A feed is in descending order of it.
pub type SortKey = (DateTime<Utc>, Uuid);

/// What a feed item says. No variant holds an activity value.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum FeedContent {
    /// A member reached the goal.
    #[serde(rename_all = "camelCase")]
    GoalMet {
        member_id: Uuid,
        alias: String,
        avatar: Avatar,
        team_name: String,
    },
    /// The shared total reached `percent` of the goal.
    Milestone { percent: u8 },
    /// A team took the lead.
    #[serde(rename_all = "camelCase")]
    LeadChange { team_id: Uuid, team_name: String },
    /// A member took the lead, in a challenge with one team.
    #[serde(rename_all = "camelCase")]
    MemberLeadChange {
        member_id: Uuid,
        alias: String,
        avatar: Avatar,
    },
    /// It names the author's role and not the alias, which a signature in `text` would identify.
    #[serde(rename_all = "camelCase")]
    Announcement {
        text: String,
        author_role: Role,
        /// The team that a leader addressed.
        #[schema(required)]
        team_name: Option<String>,
        /// Set until a scheduled announcement is due. Until then, only those who can delete it see it.
        #[schema(required)]
        scheduled_at: Option<DateTime<Utc>>,
        can_delete: bool,
    },
}

/// A feed item before its cheers are loaded.
#[derive(Clone, Debug)]
pub struct FeedEvent {
    pub id: Uuid,
    pub sort_time: DateTime<Utc>,
    pub date: NaiveDate,
    pub content: FeedContent,
}

impl FeedEvent {
    pub fn get_sort_key(&self) -> SortKey {
        (self.sort_time, self.id)
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FeedItem {
    /// For an announcement, the announcement's id.
    pub id: Uuid,
    /// The date in the organization's time zone.
    pub date: NaiveDate,
    pub content: FeedContent,
    pub cheers: CheerSummary,
}

impl FeedItem {
    pub fn new(event: FeedEvent, cheers: CheerSummary) -> Self {
        Self {
            id: event.id,
            date: event.date,
            content: event.content,
            cheers,
        }
    }
}
