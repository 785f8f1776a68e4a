//! The events that compare or add up everyone's scores: milestones and lead changes.

use std::sync::Arc;
use std::time::Duration;

use chrono::{NaiveDate, NaiveTime};
use moka::future::Cache;
use sqlx::PgPool;
use uuid::Uuid;

use super::derivation::find_milestones;
use super::lead_changes::list_lead_changes;
use super::model::{FeedContent, FeedEvent};
use super::queries;
use crate::auth::Caller;
use crate::challenges::{Challenge, GoalType};
use crate::error::ApiResult;
use crate::leaderboards::{self, Standings};
use crate::state::AppState;

/// Up to this many teams, deriving the events is cheap enough to do on every request.
const MAX_UNCACHED_TEAM_COUNT: usize = 100;
const CACHE_LIFETIME: Duration = Duration::from_secs(15);
const END_OF_DAY: NaiveTime = NaiveTime::from_hms_opt(23, 59, 59).expect("a valid time");

struct CollectiveEvent {
    id: Uuid,
    date: NaiveDate,
    content: FeedContent,
}

/// The events of large challenges, by challenge id.
pub struct CollectiveEventCache(Cache<Uuid, Arc<[CollectiveEvent]>>);

impl Default for CollectiveEventCache {
    fn default() -> Self {
        Self(Cache::builder().time_to_live(CACHE_LIFETIME).build())
    }
}

/// Each event sorts at the end of its date.
pub async fn list_collective_events(
    state: &AppState,
    caller: &Caller,
    challenge: &Challenge,
) -> ApiResult<Vec<FeedEvent>> {
    let events = load_events(state, challenge).await?;
    let zone = &caller.organization_time_zone;
    let today = zone.to_date(state.clock.now());
    let feed_events = events.iter().map(|event| FeedEvent {
        id: event.id,
        sort_time: zone.to_instant(event.date, END_OF_DAY),
        // A member in a time zone further east can already have entries for tomorrow.
        date: event.date.min(today),
        content: event.content.clone(),
    });
    Ok(feed_events.collect())
}

async fn load_events(state: &AppState, challenge: &Challenge) -> ApiResult<Arc<[CollectiveEvent]>> {
    let cache = &state.collective_events.0;
    if let Some(events) = cache.get(&challenge.id).await {
        return Ok(events);
    }
    let snapshot = leaderboards::get_snapshot(state, challenge).await?;
    let derivation = derive_events(&state.pool, challenge, &snapshot.standings);
    if snapshot.standings.iter_teams().count() > MAX_UNCACHED_TEAM_COUNT {
        Ok(cache.try_get_with(challenge.id, derivation).await?)
    } else {
        Ok(derivation.await?)
    }
}

async fn derive_events(
    pool: &PgPool,
    challenge: &Challenge,
    standings: &Standings,
) -> sqlx::Result<Arc<[CollectiveEvent]>> {
    let mut events = Vec::new();
    for change in list_lead_changes(pool, challenge, standings).await? {
        let name = format!("leadChange:{}:{}", change.date, change.leader_id);
        events.push(CollectiveEvent {
            id: build_event_id(challenge, 0, &name),
            date: change.date,
            content: change.content,
        });
    }
    if challenge.goal_type == GoalType::Shared {
        let scores = queries::list_daily_scores(pool, challenge.id).await?;
        events.extend(find_milestones(&scores, challenge.goal).into_iter().map(
            |(date, percent)| {
                let id = build_event_id(challenge, percent, "milestone");
                CollectiveEvent {
                    id,
                    date,
                    content: FeedContent::Milestone { percent },
                }
            },
        ));
    }
    Ok(events.into())
}

/// An id that is the same on every request, so that cheers can refer to it. Among events of one
/// date, a higher `order` is later.
fn build_event_id(challenge: &Challenge, order: u8, name: &str) -> Uuid {
    let mut bytes = Uuid::new_v5(&challenge.id, name.as_bytes()).into_bytes();
    bytes[0] = order;
    Uuid::from_bytes(bytes)
}
