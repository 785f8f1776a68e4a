use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "connection_provider", rename_all = "snake_case")]
pub enum Provider {
    HealthStore,
    Strava,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "connection_status", rename_all = "snake_case")]
pub enum ConnectionStatus {
    Connected,
    Denied,
    Error,
    #[default]
    Disconnected,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Connection {
    pub status: ConnectionStatus,
    #[schema(required)]
    pub last_sync_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Connections {
    /// Whether the operator has configured Strava.
    pub is_strava_available: bool,
    pub health_store: Connection,
    pub strava: Connection,
}
