use chrono::{NaiveTime, TimeDelta};

use super::{call_strava, quota};
use crate::{auth::Caller, dates::DateRange, entries::SyncItem, error::ApiResult, state::AppState};

/// Returns every run and ride of the athlete whose local date is in `dates`, or fails.
pub async fn fetch_activities(
    state: &AppState,
    caller: &Caller,
    access_token: &str,
    dates: DateRange,
) -> ApiResult<Vec<SyncItem>> {
    quota::ensure_syncs_are_not_paused(state).await?;
    // Strava filters by instant, and an activity's local date is up to a day from its UTC date.
    let start = dates.from.and_time(NaiveTime::MIN).and_utc() - TimeDelta::days(1);
    let end = dates.to.and_time(NaiveTime::MIN).and_utc() + TimeDelta::days(2);
    let activities = call_strava(state, caller, |client| {
        client.list_activities(access_token, start..end)
    })
    .await?;
    Ok(activities
        .into_iter()
        .filter_map(|activity| activity.into_sync_item(&caller.time_zone))
        .filter(|item| dates.contains(item.date))
        .collect())
}
