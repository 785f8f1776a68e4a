//! Shares a challenge's standings between the requests that one server handles.

use std::sync::Arc;
use std::time::{Duration, Instant};

use anyhow::Context;
use moka::{future::Cache, ops::compute::Op, policy::EvictionPolicy};
use uuid::Uuid;

use super::snapshot::{MAX_LIFETIME, Snapshot};
use crate::challenges::Challenge;
use crate::error::ApiResult;
use crate::event_stream::{Audience, Event};
use crate::state::AppState;
use crate::totals;

/// Bounds the cache's memory. A participation takes about 85 bytes.
const MAX_CACHED_PARTICIPATIONS: u64 = 1_000_000;
/// A snapshot's labels and bookkeeping take about as much memory as this many participations.
const SNAPSHOT_BASE_WEIGHT: usize = 200;
/// An expired snapshot stays this long without a request, as the base of the next one.
const IDLE_TIMEOUT: Duration = Duration::from_mins(5);

/// The latest snapshots, by challenge id.
pub struct StandingsCache(Cache<Uuid, Arc<Snapshot>>);

impl Default for StandingsCache {
    fn default() -> Self {
        let cache = Cache::builder()
            .max_capacity(MAX_CACHED_PARTICIPATIONS)
            .weigher(|_, snapshot: &Arc<Snapshot>| {
                let weight = SNAPSHOT_BASE_WEIGHT + snapshot.standings.count_participations();
                u32::try_from(weight).unwrap_or(u32::MAX)
            })
            .eviction_policy(EvictionPolicy::lru())
            .time_to_idle(IDLE_TIMEOUT)
            .build();
        Self(cache)
    }
}

impl StandingsCache {
    /// Makes this server's next request rank the challenge again.
    pub async fn invalidate(&self, challenge_id: Uuid) {
        self.0.invalidate(&challenge_id).await;
    }
}

/// Returns a snapshot that had not expired when the call began. Concurrent calls share one load.
pub async fn get_snapshot(state: &AppState, challenge: &Challenge) -> ApiResult<Arc<Snapshot>> {
    let requested_at = Instant::now();
    let is_fresh = |snapshot: &Arc<Snapshot>| requested_at <= snapshot.expires_at;
    let cache = &state.standings.0;
    if let Some(snapshot) = cache.get(&challenge.id).await.filter(is_fresh) {
        return Ok(snapshot);
    }

    // Calls for one challenge run this one at a time, so a waiting call finds the new snapshot.
    let refresh = async |entry: Option<moka::Entry<_, _>>| -> sqlx::Result<_> {
        let previous = entry.map(moka::Entry::into_value);
        if previous.as_ref().is_some_and(is_fresh) {
            return Ok(Op::Nop);
        }
        let snapshot = Snapshot::load(
            &state.pool,
            challenge,
            previous.as_deref(),
            state.clock.now(),
        )
        .await?;
        Ok(Op::Put(Arc::new(snapshot)))
    };
    let result = cache
        .entry(challenge.id)
        .and_try_compute_with(refresh)
        .await?;
    // This frees the replaced snapshot, which the cache otherwise keeps until its next maintenance.
    cache.run_pending_tasks().await;
    let entry = result
        .into_entry()
        .context("the standings cache has no entry after a load")?;
    Ok(entry.into_value())
}

/// Tells the organization's event streams of a committed change, once every server's snapshot
/// from before it has expired.
pub fn publish_standings_change(state: &AppState, organization_id: Uuid, challenge_id: Uuid) {
    let audience = Audience::Organization(organization_id);
    state
        .events
        .publish_after(MAX_LIFETIME, audience, Event::Standings { challenge_id });
}

/// Publishes a change to the standings of each of the member's challenges. Call it after committing
/// a change to how the member is listed.
pub async fn publish_member_change(
    state: &AppState,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<()> {
    for participation in totals::list_participations(&state.pool, member_id).await? {
        publish_standings_change(state, organization_id, participation.challenge_id);
    }
    Ok(())
}
