//! Loads a challenge's standings, reading only what changed since the previous load.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::{Duration, Instant};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::queries::{self, Profile, Version};
use super::standings::Standings;
use crate::challenges::Challenge;

/// Up to this many participations, every request gets standings read after it arrived.
const MAX_UNCACHED_PARTICIPATIONS: usize = 200;
const LIFETIME_PER_PARTICIPATION: Duration = Duration::from_micros(500);
pub(super) const MAX_LIFETIME: Duration = Duration::from_millis(1_500);
/// Reading everything again corrects standings that hold rows lost in a database failover.
const FULL_LOAD_INTERVAL: Duration = Duration::from_mins(5);

/// Standings, with the labels of the first page once a request has needed them.
pub struct Snapshot {
    pub standings: Arc<Standings>,
    pub generated_at: DateTime<Utc>,
    pub(super) top_profiles: OnceCell<HashMap<Uuid, Profile>>,
    pub(super) top_team_names: OnceCell<HashMap<Uuid, String>>,
    pub(super) expires_at: Instant,
    fully_loaded_at: Instant,
    version: Version,
}

impl Snapshot {
    pub(super) async fn load(
        pool: &PgPool,
        challenge: &Challenge,
        previous: Option<&Self>,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        let started_at = Instant::now();
        let previous =
            previous.filter(|previous| started_at < previous.fully_loaded_at + FULL_LOAD_INTERVAL);
        let xid_horizon = previous.map(|previous| previous.version.xid_horizon.as_str());
        let version = queries::load_version(pool, challenge, xid_horizon).await?;

        let (standings, fully_loaded_at) = if let Some(previous) = previous
            && let Some(standings) = previous.load_changes(pool, challenge, &version).await?
        {
            (standings, previous.fully_loaded_at)
        } else {
            (
                Arc::new(load_all_participants(pool, challenge, &version).await?),
                started_at,
            )
        };
        Ok(Self {
            expires_at: started_at + get_lifetime(standings.count_participations()),
            standings,
            generated_at: now,
            top_profiles: OnceCell::new(),
            top_team_names: OnceCell::new(),
            fully_loaded_at,
            version,
        })
    }

    /// Returns the standings at `version`, or `None` if a participation was deleted or the scoring
    /// changed, which takes a full load.
    async fn load_changes(
        &self,
        pool: &PgPool,
        challenge: &Challenge,
        version: &Version,
    ) -> sqlx::Result<Option<Arc<Standings>>> {
        let (old_hidden_ids, hidden_ids) =
            (&self.version.hidden_member_ids, &version.hidden_member_ids);
        let mut member_ids = version.changed_member_ids.clone();
        member_ids.extend(
            hidden_ids
                .iter()
                .filter(|id| old_hidden_ids.binary_search(id).is_err()),
        );
        member_ids.extend(
            old_hidden_ids
                .iter()
                .filter(|id| hidden_ids.binary_search(id).is_err()),
        );

        let mut standings = self.standings.clone();
        if !member_ids.is_empty() {
            let changes =
                queries::list_participants(pool, challenge.id, Some(&member_ids), version).await?;
            standings = Arc::new(standings.with_participants(changes));
        }
        let is_current = standings.scoring == challenge.scoring
            && i64::try_from(standings.count_participations()) == Ok(version.participation_count);
        Ok(is_current.then_some(standings))
    }
}

/// Ranks the challenge from the database, without the cache.
pub async fn load_standings(
    connection: &mut PgConnection,
    challenge: &Challenge,
) -> sqlx::Result<Standings> {
    let version = queries::load_version(&mut *connection, challenge, None).await?;
    load_all_participants(connection, challenge, &version).await
}

async fn load_all_participants(
    executor: impl PgExecutor<'_>,
    challenge: &Challenge,
    version: &Version,
) -> sqlx::Result<Standings> {
    let participants = queries::list_participants(executor, challenge.id, None, version).await?;
    Ok(Standings::new(challenge.scoring, participants))
}

/// The lifetime grows with the cost of a load, which bounds the share of time spent on loads.
fn get_lifetime(participation_count: usize) -> Duration {
    if participation_count <= MAX_UNCACHED_PARTICIPATIONS {
        return Duration::ZERO;
    }
    let factor = u32::try_from(participation_count).unwrap_or(u32::MAX);
    LIFETIME_PER_PARTICIPATION
        .saturating_mul(factor)
        .min(MAX_LIFETIME)
}
