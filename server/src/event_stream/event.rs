use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Names what changed and carries no data; the app refetches through the authorized routes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = StreamEvent)]
pub enum Event {
    /// Events may have been missed, so anything may have changed. Every stream starts with it.
    Resync,
    #[serde(rename_all = "camelCase")]
    Standings {
        challenge_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    Challenge {
        challenge_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    Feed {
        challenge_id: Uuid,
    },
    Inbox,
    Reminders,
    /// The organization's settings, plan or teams.
    Organization,
    /// The member's role, team or access. The stream ends after it, so the app reauthorizes.
    Membership,
}

/// The streams that receive an event.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize)]
pub enum Audience {
    Organization(Uuid),
    Member(Uuid),
}
