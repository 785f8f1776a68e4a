use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::members::Avatar;

/// The preset that a cheer carries.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "cheer_reaction", rename_all = "snake_case")]
pub enum Reaction {
    Clap,
    Fire,
    Muscle,
    Heart,
    Party,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    StartsTomorrow,
    ThreeDaysLeft,
    Cheer,
    PrizeWon,
    ResultsFinal,
    /// An HR admin replaced the member's reported alias.
    AliasReset,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    /// For a reminder, the id that `GET /reminders` gave it.
    pub id: Uuid,
    pub kind: NotificationKind,
    /// Null for a notification that concerns no challenge.
    #[schema(required)]
    pub challenge_id: Option<Uuid>,
    #[schema(required)]
    pub challenge_title: Option<String>,
    /// Set when `kind` is `cheer`.
    #[schema(required)]
    pub cheer: Option<ReceivedCheer>,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedCheer {
    pub sender_alias: String,
    pub sender_avatar: Avatar,
    pub reaction: Reaction,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPage {
    pub items: Vec<Notification>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The number of unread notifications, on all pages.
    pub unread_count: i64,
}

/// A notification that another feature delivers.
pub struct NewNotification<'a> {
    pub organization_id: Uuid,
    pub member_ids: &'a [Uuid],
    pub challenge_id: Option<Uuid>,
    pub content: NotificationContent,
}

#[derive(Clone, Copy)]
pub enum NotificationContent {
    Cheer { sender_id: Uuid, reaction: Reaction },
    PrizeWon,
    ResultsFinal,
    AliasReset,
}

impl NotificationContent {
    pub(super) fn get_kind(self) -> NotificationKind {
        match self {
            Self::Cheer { .. } => NotificationKind::Cheer,
            Self::PrizeWon => NotificationKind::PrizeWon,
            Self::ResultsFinal => NotificationKind::ResultsFinal,
            Self::AliasReset => NotificationKind::AliasReset,
        }
    }
}
