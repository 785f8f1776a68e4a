//! A member's copy of their own settings and activity.

use axum::{extract::State, http::header, response::IntoResponse};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{auth::Account, error::ApiResult, http::Json, rate_limit::RateLimit, state::AppState};

const EXPORTS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "exportsPerAccount",
    max_count: 10,
    window: TimeDelta::hours(1),
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(export_my_data))
}

/// The file leaves the app, so it omits the e-mail address, which would identify the alias,
/// and the push token and claim codes, which are credentials.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DataExport {
    exported_at: DateTime<Utc>,
    /// Current and former memberships, each with its settings, connections, participations,
    /// entries, quiz attempts, prizes, cheers and inbox, and what the member wrote or reported.
    #[schema(value_type = Vec<HashMap<String, Value>>)]
    memberships: Vec<serde_json::Value>,
}

/// Returns the caller's data as a JSON file.
#[utoipa::path(get, path = "/me/export", tag = "me", security(("bearer" = [])), responses((status = 200, body = DataExport)))]
async fn export_my_data(
    State(state): State<AppState>,
    account: Account,
) -> ApiResult<impl IntoResponse> {
    let exported_at = state.clock.now();
    EXPORTS_PER_ACCOUNT
        .consume(&state.pool, account.id, exported_at)
        .await?;
    let memberships = sqlx::query_file_scalar!("src/data_export/memberships.sql", account.id)
        .fetch_all(&state.pool)
        .await?;
    let disposition = r#"attachment; filename="tallywell-data.json""#;
    Ok((
        [(header::CONTENT_DISPOSITION, disposition)],
        Json(DataExport {
            exported_at,
            memberships,
        }),
    ))
}
