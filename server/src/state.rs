//! The resources that handlers and jobs share.

use std::{ops::Deref, sync::Arc};

use anyhow::{Context, anyhow};
use object_store::{
    ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem, path::Path, prefix::PrefixStore,
};
use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use url::Url;

use crate::{
    auth::{PasswordHasher, TokenKeys},
    clock::Clock,
    config::Config,
    event_stream::EventHub,
    feed::CollectiveEventCache,
    leaderboards::StandingsCache,
    mail::Mailer,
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
            report_store: open_object_store(&config.report_store_url)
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

/// Opens a directory, or an S3 prefix whose credentials are in the `AWS_*` variables.
fn open_object_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    if url.scheme() == "s3" {
        let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
        return Ok(Arc::new(PrefixStore::new(
            bucket,
            Path::from_url_path(url.path())?,
        )));
    }
    let directory = url
        .to_file_path()
        .map_err(|()| anyhow!("the path is not absolute"))?;
    std::fs::create_dir_all(&directory)?;
    let store = LocalFileSystem::new_with_prefix(directory)?.with_automatic_cleanup(true);
    Ok(Arc::new(store))
}
