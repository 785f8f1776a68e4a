//! The kinds and dates that a member's challenges accept from a sync.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sync_items::is_synced_kind;
use crate::auth::Caller;
use crate::challenges::ChallengeKind;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;
use crate::totals;

/// The dates, in the member's time zone, on which a challenge accepts synced items of `kind`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncWindow {
    challenge_id: Uuid,
    pub kind: ChallengeKind,
    pub from: NaiveDate,
    to: NaiveDate,
}

#[derive(Serialize, ToSchema)]
pub struct SyncWindowList {
    items: Vec<SyncWindow>,
}

/// Lists the kinds and dates that the phone should upload.
#[utoipa::path(
    get,
    path = "/sync/windows",
    tag = "entries",
    responses((status = 200, description = "The windows", body = SyncWindowList)),
)]
pub async fn list_sync_windows(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<SyncWindowList>> {
    Ok(Json(SyncWindowList {
        items: load_sync_windows(&state, &caller).await?,
    }))
}

pub async fn load_sync_windows(state: &AppState, caller: &Caller) -> sqlx::Result<Vec<SyncWindow>> {
    let now = state.clock.now();
    let participations = totals::list_participations(&state.pool, caller.member_id).await?;
    let mut windows: Vec<_> = participations
        .iter()
        .filter(|participation| is_synced_kind(participation.kind))
        .filter(|participation| !participation.is_final(&caller.organization_time_zone, now))
        .flat_map(|participation| {
            participation.get_counted_ranges().map(|range| SyncWindow {
                challenge_id: participation.challenge_id,
                kind: participation.kind,
                from: range.from,
                to: range.to,
            })
        })
        .collect();
    windows.sort_by_key(|window| (window.from, window.challenge_id));
    Ok(windows)
}
