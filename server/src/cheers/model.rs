use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::notifications::Reaction;

#[derive(Debug, Deserialize, ToSchema)]
pub struct CheerRequest {
    pub reaction: Reaction,
}

/// The cheers for one feed item.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheerSummary {
    /// The reactions that at least one member chose.
    pub counts: Vec<ReactionCount>,
    #[schema(required)]
    pub own_reaction: Option<Reaction>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ReactionCount {
    pub reaction: Reaction,
    pub count: i64,
}
