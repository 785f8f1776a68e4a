//! The resources that handlers and jobs share.

use std::{ops::Deref, sync::Arc};

use anyhow::Context;
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;

use crate::{
    auth::{PasswordHasher, TokenKeys},
    clock::Clock,
    config::Config,
    event_stream::EventHub,
    feed::CollectiveEventCache,
    leaderboards::StandingsCache,
    mail::Mailer,
    reports,
    strava::StravaClient,
};

#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub mailer: Mailer,
    /// `None` unless the operator has configured Strava.
    pub strava: Option<StravaClient>,
    pub events: EventHub,
    pub standings: StandingsCache,
    pub collective_events: CollectiveEventCache,
    /// One permit per open event stream.
    pub stream_permits: Arc<Semaphore>,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
    pub report_store: Arc<dyn ObjectStore>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Resources {
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::default(),
            mailer: Mailer::new(&config.mail)?,
            strava: config.strava.clone().map(StravaClient::new).transpose()?,
            events: EventHub::default(),
            standings: StandingsCache::default(),
            collective_events: CollectiveEventCache::default(),
            stream_permits: Arc::new(Semaphore::new(config.max_event_streams)),
            shutdown: CancellationToken::new(),
            report_store: reports::open_store(&config.report_store_url)
                .context("cannot open REPORT_STORE_URL")?,
            config,
            pool,
            clock,
        })))
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
