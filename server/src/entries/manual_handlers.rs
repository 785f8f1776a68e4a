use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::manual::{self, ManualEntry};
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::http::Json;
use crate::state::AppState;
use crate::totals::{self, Entry, EntrySource, MemberActivity, Participation};
use crate::{challenges, leaderboards};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryRequest {
    client_id: Uuid,
    challenge_id: Uuid,
    /// A date in the member's time zone.
    date: NaiveDate,
    /// In the challenge's metric. 0 removes the entry.
    #[schema(minimum = 0)]
    value: Decimal,
    /// When the member made the entry. Of two entries for one date, the later one wins.
    recorded_at: DateTime<Utc>,
}

/// The date's manual entry: the one in the request, or a stored one that was recorded later.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryResponse {
    id: Uuid,
    #[schema(required)]
    client_id: Option<Uuid>,
    challenge_id: Uuid,
    date: NaiveDate,
    value: Decimal,
    source: EntrySource,
    #[schema(required)]
    recorded_at: Option<DateTime<Utc>>,
    /// What the date counts, with synced entries and the daily cap applied.
    counted_value: Decimal,
    /// The participation's new total.
    total: Decimal,
}

/// Stores the caller's manual entry for a challenge and date, replacing an earlier one.
#[utoipa::path(
    put,
    path = "/entries",
    tag = "entries",
    request_body = EntryRequest,
    responses(
        (status = 200, description = "The entry", body = EntryResponse),
        (status = 409, description = "notJoined, standingsFinal"),
    ),
)]
pub async fn put_entry(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<EntryRequest>,
) -> ApiResult<Json<EntryResponse>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut before = totals::lock_caller_activity(&mut transaction, &caller).await?;
    let participation =
        get_participation(&mut transaction, &caller, &before, request.challenge_id).await?;
    participation.ensure_not_final(&caller.organization_time_zone, now)?;
    let manual = validate_request(&request, &participation, caller.time_zone.to_date(now), now)?;

    totals::load_entries(&mut transaction, &mut before, &[manual.date], &[]).await?;
    let mut after = before.clone();
    let entry = manual::put_manual_entry(&mut after.entries, participation.id, &manual);
    let changed_challenge_ids =
        totals::save_activity(&mut transaction, &before, &after, now).await?;
    transaction.commit().await?;

    for challenge_id in changed_challenge_ids {
        leaderboards::publish_standings_change(&state, caller.organization_id, challenge_id);
    }
    Ok(Json(build_response(
        &entry,
        &participation,
        &before,
        &after,
    )))
}

/// Stores a quiz attempt's `score` as today's entry. Call it first in the transaction.
pub async fn record_quiz_score(
    connection: &mut PgConnection,
    caller: &Caller,
    challenge_id: Uuid,
    score: i32,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut before = totals::lock_caller_activity(connection, caller).await?;
    let participation = get_participation(connection, caller, &before, challenge_id).await?;
    // The quiz is open by the organization's date, which can differ from the member's.
    let today = caller.time_zone.to_date(now);
    let date = participation
        .get_counted_ranges()
        .last()
        .filter(|_| participation.joined_spans.is_joined())
        .map(|range| today.clamp(range.from, range.to))
        .ok_or_else(build_not_joined_error)?;

    totals::load_entries(connection, &mut before, &[date], &[]).await?;
    let mut after = before.clone();
    let manual = ManualEntry {
        client_id: None,
        date,
        value: score.into(),
        recorded_at: now,
    };
    manual::put_manual_entry(&mut after.entries, participation.id, &manual);
    totals::save_activity(connection, &before, &after, now).await?;
    Ok(())
}

/// Fails with 404 for a challenge that the caller cannot see, and with `notJoined` for one that
/// they have never joined.
async fn get_participation(
    connection: &mut PgConnection,
    caller: &Caller,
    activity: &MemberActivity,
    challenge_id: Uuid,
) -> ApiResult<Participation> {
    if let Some(participation) = activity.find_participation(challenge_id) {
        return Ok(participation.clone());
    }
    challenges::get_visible_challenge(connection, caller, challenge_id).await?;
    Err(build_not_joined_error())
}

fn build_not_joined_error() -> ApiError {
    ApiError::conflict("notJoined", "Join this challenge first.")
}

fn validate_request(
    request: &EntryRequest,
    participation: &Participation,
    today: NaiveDate,
    now: DateTime<Utc>,
) -> ApiResult<ManualEntry> {
    let mut errors = FieldErrors::default();
    let manual = ManualEntry {
        client_id: Some(request.client_id),
        date: errors.check(
            "date",
            manual::validate_entry_date(participation, request.date, today),
        ),
        value: errors.check(
            "value",
            manual::validate_value(participation.kind, request.value),
        ),
        recorded_at: errors.check(
            "recordedAt",
            manual::validate_recorded_at(request.recorded_at, now),
        ),
    };
    errors.into_result()?;
    Ok(manual)
}

fn build_response(
    entry: &Entry,
    participation: &Participation,
    before: &MemberActivity,
    after: &MemberActivity,
) -> EntryResponse {
    let [previous_value, counted_value] = [before, after].map(|activity| {
        totals::resolve_dates(participation, &activity.entries)
            .get(&entry.date)
            .map_or(Decimal::ZERO, |resolved| resolved.counted_value)
    });
    EntryResponse {
        id: entry.id,
        client_id: entry.client_id,
        challenge_id: participation.challenge_id,
        date: entry.date,
        value: entry.value,
        source: entry.source,
        recorded_at: entry.recorded_at,
        counted_value,
        total: participation.total - participation.get_score(previous_value)
            + participation.get_score(counted_value),
    }
}
