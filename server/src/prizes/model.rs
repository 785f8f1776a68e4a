use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::members::Avatar;

/// A prize as its winner sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnPrize {
    /// Whoever receives this code learns the winner's alias.
    pub claim_code: String,
    /// Null for a prize won in a draw.
    #[schema(required)]
    pub rank: Option<i32>,
    #[schema(required)]
    pub redeemed_at: Option<DateTime<Utc>>,
}

/// A prize as the HR admin who was given its claim code sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrizeClaim {
    pub challenge_id: Uuid,
    pub challenge_title: String,
    /// The challenge's prize line.
    #[schema(required)]
    pub prize: Option<String>,
    pub alias: String,
    pub avatar: Avatar,
    /// Null for a prize won in a draw.
    #[schema(required)]
    pub rank: Option<i32>,
    #[schema(required)]
    pub redeemed_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ClaimCodeRequest {
    /// Case, spaces and hyphens are ignored.
    pub code: String,
}

/// A member who is to receive a prize. `rank` is `None` in a draw.
pub struct Award {
    pub member_id: Uuid,
    pub rank: Option<i32>,
}
