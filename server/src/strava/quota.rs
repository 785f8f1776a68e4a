//! Pauses syncs after a 429. All members share Strava's quota, and refused calls use it up too.

use chrono::{DurationRound, TimeDelta};
use reqwest::header::HeaderMap;

use super::StravaFailure;
use crate::{error::ApiResult, state::AppState};

/// Strava's windows start on each quarter of an hour, and at midnight UTC.
const SHORT_WINDOW: TimeDelta = TimeDelta::minutes(15);
const DAILY_WINDOW: TimeDelta = TimeDelta::days(1);

/// Returns the length of the longest window that the `headers` of a 429 show to be exhausted.
pub(super) fn get_exhausted_window(headers: &HeaderMap) -> TimeDelta {
    // Each header holds the short window's count and the day's count, as in `200,2000`.
    let find_daily_count = |name: String| -> Option<u64> {
        let (_, count) = headers.get(name)?.to_str().ok()?.split_once(',')?;
        count.trim().parse().ok()
    };
    let is_day_exhausted = ["x-ratelimit", "x-readratelimit"].iter().any(|prefix| {
        find_daily_count(format!("{prefix}-usage"))
            .zip(find_daily_count(format!("{prefix}-limit")))
            .is_some_and(|(usage, limit)| usage >= limit)
    });
    if is_day_exhausted {
        DAILY_WINDOW
    } else {
        SHORT_WINDOW
    }
}

/// Pauses syncs on every server until the current `window` ends.
pub(super) async fn pause_syncs(state: &AppState, window: TimeDelta) -> ApiResult<()> {
    let window_start = state
        .clock
        .now()
        .duration_trunc(window)
        .map_err(anyhow::Error::from)?;
    sqlx::query!(
        "INSERT INTO strava_pause AS stored (ends_at) VALUES ($1)
         ON CONFLICT (is_singleton) DO UPDATE SET ends_at = greatest(stored.ends_at, $1)",
        window_start + window,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Guards the calls of a sync. Connecting and disconnecting are rare, and must not wait a day.
pub(super) async fn ensure_syncs_are_not_paused(state: &AppState) -> ApiResult<()> {
    let is_paused = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM strava_pause WHERE ends_at > $1) AS "exists!""#,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    if is_paused {
        return Err(StravaFailure::Paused.into());
    }
    Ok(())
}
