//! "My days": what each of the caller's dates counted in a challenge, and why.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Caller;
use crate::challenges::{self, ChallengeKind};
use crate::dates::DateRange;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::totals::{self, Combination, EntrySource, EntryStatus, Participation, ResolvedDate};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayList {
    /// The dates that have entries, in ascending order.
    items: Vec<Day>,
    combination: Combination,
    /// The dates that accept a manual entry now. Empty for a quiz, and once standings are final.
    loggable_spans: Vec<DateRange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Day {
    date: NaiveDate,
    counted_value: Decimal,
    #[schema(required)]
    manual_value: Option<Decimal>,
    /// What the synced entries alone would count.
    #[schema(required)]
    synced_value: Option<Decimal>,
    /// Whether the daily cap lowered `countedValue`.
    is_capped: bool,
    /// Null unless the challenge has a daily goal.
    #[schema(required)]
    is_on_target: Option<bool>,
    /// Largest first.
    entries: Vec<DayEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayEntry {
    id: Uuid,
    source: EntrySource,
    value: Decimal,
    #[schema(required)]
    started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    ended_at: Option<DateTime<Utc>>,
    status: EntryStatus,
}

/// Lists the caller's own dates in a challenge.
#[utoipa::path(
    get,
    path = "/challenges/{id}/days",
    tag = "entries",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The dates", body = DayList)),
)]
pub async fn list_days(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<DayList>> {
    let challenge = challenges::get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let mut list = DayList {
        items: Vec::new(),
        combination: challenge.kind.into(),
        loggable_spans: Vec::new(),
    };
    let participations = totals::list_participations(&state.pool, caller.member_id).await?;
    if let Some(participation) = participations
        .iter()
        .find(|row| row.challenge_id == challenge_id)
    {
        let mut entries = totals::list_entries(&state.pool, &[participation.id]).await?;
        // A removed manual entry is stored as 0. A quiz attempt that scored 0 is still shown.
        entries.retain(|entry| !entry.value.is_zero() || challenge.kind == ChallengeKind::Quiz);
        list.items = totals::resolve_dates(participation, &entries)
            .into_iter()
            .map(|(date, resolved)| build_day(participation, date, resolved))
            .collect();
        list.loggable_spans = list_loggable_spans(participation, &caller, state.clock.now());
    }
    Ok(Json(list))
}

fn build_day(participation: &Participation, date: NaiveDate, resolved: ResolvedDate<'_>) -> Day {
    let entries = resolved
        .entries
        .into_iter()
        .map(|(entry, status)| DayEntry {
            id: entry.id,
            source: entry.source,
            value: entry.value,
            started_at: entry.started_at,
            ended_at: entry.ended_at,
            status,
        });
    Day {
        date,
        counted_value: resolved.counted_value,
        manual_value: resolved.manual_value,
        synced_value: resolved.synced_value,
        is_capped: resolved.is_capped,
        is_on_target: participation.is_on_target(resolved.counted_value),
        entries: entries.collect(),
    }
}

fn list_loggable_spans(
    participation: &Participation,
    caller: &Caller,
    now: DateTime<Utc>,
) -> Vec<DateRange> {
    if participation.kind == ChallengeKind::Quiz
        || participation.is_final(&caller.organization_time_zone, now)
    {
        return Vec::new();
    }
    let until_today = DateRange {
        from: participation.start_date,
        to: caller.time_zone.to_date(now),
    };
    participation
        .get_counted_ranges()
        .filter_map(|range| range.intersect(until_today))
        .collect()
}
