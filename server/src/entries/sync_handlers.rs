use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::sync::{Deletion, SyncBatch, SyncOutcome};
use super::sync_items::SyncItem;
use super::sync_windows::load_sync_windows;
use crate::auth::Caller;
use crate::connections::{self, Provider};
use crate::dates::DateRange;
use crate::error::{ApiResult, FieldErrors};
use crate::http::Json;
use crate::leaderboards;
use crate::state::AppState;
use crate::strava;
use crate::totals::{self, EntrySource};

const MAX_BATCH_SIZE: usize = 1_000;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "source", rename_all = "camelCase")]
pub enum SyncRequest {
    #[serde(rename_all = "camelCase")]
    HealthStore {
        #[schema(value_type = Vec<SyncItem>, max_items = 1000)]
        #[serde(default)]
        items: Vec<serde_json::Value>,
        #[schema(max_items = 1000)]
        #[serde(default)]
        deleted_external_ids: Vec<String>,
    },
    /// The server lists the activities itself, and does not store the token.
    #[serde(rename_all = "camelCase")]
    Strava { access_token: String },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    #[serde(flatten)]
    outcome: SyncOutcome,
    synced_at: DateTime<Utc>,
}

/// Stores synced activity in every joined challenge that counts it. An invalid item is skipped
/// and reported, and the rest are stored.
#[utoipa::path(
    post,
    path = "/sync",
    tag = "entries",
    request_body = SyncRequest,
    responses(
        (status = 200, description = "What was stored and skipped", body = SyncResponse),
        (status = 409, description = "stravaAccessTokenRefused, stravaScopeMissing, stravaNotConfigured"),
        (status = 429, description = "stravaRateLimited"),
        (status = 503, description = "stravaUnavailable"),
    ),
)]
pub async fn sync_activity(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<SyncRequest>,
) -> ApiResult<Json<SyncResponse>> {
    let now = state.clock.now();
    let today = caller.time_zone.to_date(now);
    let revocation_guard = match request {
        SyncRequest::HealthStore { .. } => None,
        SyncRequest::Strava { .. } => {
            Some(strava::RevocationGuard::start(&state, caller.member_id).await?)
        }
    };
    let (provider, batch) = match request {
        SyncRequest::HealthStore {
            items,
            deleted_external_ids,
        } => (
            Provider::HealthStore,
            build_health_store_batch(&items, deleted_external_ids, today)?,
        ),
        SyncRequest::Strava { access_token } => (
            Provider::Strava,
            fetch_strava_batch(&state, &caller, &access_token, today).await?,
        ),
    };

    let mut transaction = state.pool.begin().await?;
    let mut before = totals::lock_caller_activity(&mut transaction, &caller).await?;
    if let Some(guard) = revocation_guard {
        guard.ensure_not_revoked(&mut transaction).await?;
    }
    totals::load_entries(
        &mut transaction,
        &mut before,
        &batch.list_dates(),
        &batch.list_external_ids(),
    )
    .await?;
    let open_participations: Vec<_> = before
        .participations
        .iter()
        .filter(|participation| !participation.is_final(&caller.organization_time_zone, now))
        .collect();
    let mut after = before.clone();
    let outcome = batch.apply(&open_participations, &mut after.entries);
    connections::record_sync(&mut *transaction, &caller, provider, now).await?;
    let changed_challenge_ids =
        totals::save_activity(&mut transaction, &before, &after, now).await?;
    transaction.commit().await?;

    for challenge_id in changed_challenge_ids {
        leaderboards::publish_standings_change(&state, caller.organization_id, challenge_id);
    }
    Ok(Json(SyncResponse {
        outcome,
        synced_at: now,
    }))
}

/// Deletes all of a member's Strava entries, including those of challenges with final standings.
pub async fn erase_strava_entries(
    state: &AppState,
    organization_id: Uuid,
    member_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let before = totals::lock_all_activity(&mut transaction, organization_id, member_id).await?;
    let mut after = before.clone();
    after
        .entries
        .retain(|entry| entry.source != EntrySource::Strava);
    let changed_challenge_ids =
        totals::save_activity(&mut transaction, &before, &after, state.clock.now()).await?;
    transaction.commit().await?;

    for challenge_id in changed_challenge_ids {
        leaderboards::publish_standings_change(state, organization_id, challenge_id);
    }
    Ok(())
}

fn build_health_store_batch(
    items: &[serde_json::Value],
    deleted_external_ids: Vec<String>,
    today: NaiveDate,
) -> ApiResult<SyncBatch> {
    let mut errors = FieldErrors::default();
    for (field, length) in [
        ("items", items.len()),
        ("deletedExternalIds", deleted_external_ids.len()),
    ] {
        if length > MAX_BATCH_SIZE {
            errors.add(
                field,
                format!("One sync holds at most {MAX_BATCH_SIZE} items."),
            );
        }
    }
    errors.into_result()?;
    let items = items.iter().map(SyncItem::parse);
    let deletion = Deletion::ExternalIds(deleted_external_ids);
    Ok(SyncBatch::new(
        EntrySource::HealthStore,
        items,
        deletion,
        today,
    ))
}

/// Lists every date of the caller's workout challenges again, to catch late uploads and edits.
async fn fetch_strava_batch(
    state: &AppState,
    caller: &Caller,
    access_token: &str,
    today: NaiveDate,
) -> ApiResult<SyncBatch> {
    let from = load_sync_windows(state, caller)
        .await?
        .iter()
        .filter(|window| totals::is_workout_kind(window.kind))
        .map(|window| window.from)
        .fold(today, NaiveDate::min);
    let dates = DateRange { from, to: today };
    let items = strava::fetch_activities(state, caller, access_token, dates).await?;
    Ok(SyncBatch::new(
        EntrySource::Strava,
        items.into_iter().map(Ok),
        Deletion::Unlisted(dates),
        today,
    ))
}
