//! Shares a challenge's standings between the requests that one server handles.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::{Duration, Instant};

use chrono::{DateTime, Utc};
use moka::{Expiry, future::Cache};
use sqlx::PgExecutor;
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::queries::{self, Profile};
use super::standings::Standings;
use crate::challenges::Challenge;
use crate::error::ApiResult;
use crate::event_stream::{Audience, Event};
use crate::state::AppState;
use crate::totals;

/// Up to this many participations, ranking is cheap enough to do on every request.
const MAX_UNCACHED_PARTICIPATIONS: usize = 200;
const LIFETIME_PER_PARTICIPATION: Duration = Duration::from_micros(500);
const MAX_LIFETIME: Duration = Duration::from_millis(1_500);

/// Standings, with the labels of the first page once a request has needed them.
pub struct Snapshot {
    pub standings: Standings,
    pub generated_at: DateTime<Utc>,
    pub(super) top_profiles: OnceCell<HashMap<Uuid, Profile>>,
    pub(super) top_team_names: OnceCell<HashMap<Uuid, String>>,
    expires_at: Instant,
}

struct SnapshotExpiry;

impl Expiry<Uuid, Arc<Snapshot>> for SnapshotExpiry {
    fn expire_after_create(
        &self,
        _: &Uuid,
        snapshot: &Arc<Snapshot>,
        now: Instant,
    ) -> Option<Duration> {
        Some(snapshot.expires_at.saturating_duration_since(now))
    }

    fn expire_after_update(
        &self,
        challenge_id: &Uuid,
        snapshot: &Arc<Snapshot>,
        now: Instant,
        _: Option<Duration>,
    ) -> Option<Duration> {
        self.expire_after_create(challenge_id, snapshot, now)
    }
}

/// Snapshots by challenge id.
pub struct StandingsCache(Cache<Uuid, Arc<Snapshot>>);

impl Default for StandingsCache {
    fn default() -> Self {
        Self(Cache::builder().expire_after(SnapshotExpiry).build())
    }
}

impl StandingsCache {
    /// Makes this server's next request rank the challenge again.
    pub async fn invalidate(&self, challenge_id: Uuid) {
        self.0.invalidate(&challenge_id).await;
    }
}

/// Returns the challenge's snapshot. Concurrent requests for an expired one share one load.
pub async fn get_snapshot(state: &AppState, challenge: &Challenge) -> ApiResult<Arc<Snapshot>> {
    let load = async {
        let started_at = Instant::now();
        let generated_at = state.clock.now();
        let standings = load_standings(&state.pool, challenge).await?;
        sqlx::Result::Ok(Arc::new(Snapshot {
            expires_at: started_at + get_lifetime(standings.count_participations()),
            standings,
            generated_at,
            top_profiles: OnceCell::new(),
            top_team_names: OnceCell::new(),
        }))
    };
    Ok(state.standings.0.try_get_with(challenge.id, load).await?)
}

/// Ranks the challenge from the database, without the cache.
pub async fn load_standings(
    executor: impl PgExecutor<'_>,
    challenge: &Challenge,
) -> sqlx::Result<Standings> {
    let participants = queries::list_participants(executor, challenge).await?;
    Ok(Standings::new(challenge.scoring, participants))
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

/// The lifetime grows with the cost of ranking, which bounds the share of time spent on it.
fn get_lifetime(participation_count: usize) -> Duration {
    if participation_count <= MAX_UNCACHED_PARTICIPATIONS {
        return Duration::ZERO;
    }
    let factor = u32::try_from(participation_count).unwrap_or(u32::MAX);
    LIFETIME_PER_PARTICIPATION
        .saturating_mul(factor)
        .min(MAX_LIFETIME)
}
