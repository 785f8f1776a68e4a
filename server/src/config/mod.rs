//! Settings, read from environment variables and validated at start.

mod environment;
mod strava;

use std::net::{Ipv4Addr, SocketAddr};

use anyhow::{Context, ensure};
use lettre::message::Mailbox;
use semver::Version;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use self::environment::is_loopback;
pub use self::{environment::Environment, strava::StravaConfig};
use crate::auth::EmailAddress;

const MIN_JWT_SECRET_BYTES: usize = 32;
/// The event listener holds one connection permanently.
const MIN_POOL_SIZE: u32 = 2;
const DEFAULT_POOL_SIZE: u32 = 16;
const DEFAULT_MAX_EVENT_STREAMS: usize = 10_000;
const DEFAULT_LISTEN_PORT: u16 = 8080;

pub struct Config {
    pub database: DatabaseConfig,
    pub mail: MailConfig,
    pub strava: Option<StravaConfig>,
    pub listen_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    /// The number of reverse proxies that append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub min_app_version: Option<Version>,
    pub max_event_streams: usize,
    pub public_url: Url,
    pub jwt_secret: String,
    pub operator_email: EmailAddress,
    pub report_store_url: Url,
    pub apple_team_id: Option<String>,
    pub android_certificate_fingerprints: Vec<String>,
    pub app_store_url: Option<Url>,
    pub play_store_url: Option<Url>,
    /// The domains whose addresses may create an organization; empty allows every address.
    pub organization_creator_domains: Vec<String>,
}

impl Config {
    pub fn read(environment: &Environment) -> anyhow::Result<Self> {
        let mail = MailConfig::read(environment)?;
        let operator_email = match environment.parse_optional("OPERATOR_EMAIL")? {
            Some(email) => email,
            None => EmailAddress::from(mail.sender.email.clone()),
        };
        Ok(Self {
            database: DatabaseConfig::read(environment)?,
            mail,
            strava: StravaConfig::read(environment)?,
            listen_address: environment
                .parse_optional("LISTEN_ADDRESS")?
                .unwrap_or((Ipv4Addr::LOCALHOST, DEFAULT_LISTEN_PORT).into()),
            metrics_address: environment.parse_optional("METRICS_ADDRESS")?,
            trusted_proxy_count: environment
                .parse_optional("TRUSTED_PROXY_COUNT")?
                .unwrap_or(0),
            min_app_version: environment.parse_optional("MIN_APP_VERSION")?,
            max_event_streams: environment
                .parse_optional("MAX_EVENT_STREAMS")?
                .unwrap_or(DEFAULT_MAX_EVENT_STREAMS),
            public_url: environment
                .parse_web_url("PUBLIC_URL")?
                .context("PUBLIC_URL is required")?,
            jwt_secret: read_jwt_secret(environment)?,
            operator_email,
            report_store_url: read_report_store_url(environment)?,
            apple_team_id: environment.parse_optional("APPLE_TEAM_ID")?,
            android_certificate_fingerprints: environment
                .parse_list("ANDROID_CERTIFICATE_FINGERPRINTS")?,
            app_store_url: environment.parse_web_url("APP_STORE_URL")?,
            play_store_url: environment.parse_web_url("PLAY_STORE_URL")?,
            organization_creator_domains: environment.parse_list("ORGANIZATION_CREATOR_DOMAINS")?,
        })
    }

    /// Returns the absolute URL of `path`, which has no leading slash.
    pub fn build_public_url(&self, path: &str) -> String {
        join_url(&self.public_url, path)
    }
}

/// Appends `path` to `base`. Unlike `Url::join`, this keeps the last segment of `base`.
pub fn join_url(base: &Url, path: &str) -> String {
    format!("{}/{path}", base.as_str().trim_end_matches('/'))
}

fn read_jwt_secret(environment: &Environment) -> anyhow::Result<String> {
    let secret: String = environment.parse_required("JWT_SECRET")?;
    ensure!(
        secret.len() >= MIN_JWT_SECRET_BYTES,
        "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes"
    );
    Ok(secret)
}

fn read_report_store_url(environment: &Environment) -> anyhow::Result<Url> {
    let url: Url = environment.parse_required("REPORT_STORE_URL")?;
    ensure!(
        matches!(url.scheme(), "file" | "s3"),
        "REPORT_STORE_URL must start with file:// or s3://"
    );
    Ok(url)
}

pub struct DatabaseConfig {
    pub options: PgConnectOptions,
    pub pool_size: u32,
}

impl DatabaseConfig {
    pub fn read(environment: &Environment) -> anyhow::Result<Self> {
        let pool_size = environment
            .parse_optional("DATABASE_POOL_SIZE")?
            .unwrap_or(DEFAULT_POOL_SIZE);
        ensure!(
            pool_size >= MIN_POOL_SIZE,
            "DATABASE_POOL_SIZE must be at least {MIN_POOL_SIZE}"
        );
        Ok(Self {
            options: environment.parse_required("DATABASE_URL")?,
            pool_size,
        })
    }
}

pub struct MailConfig {
    pub smtp_url: Url,
    pub sender: Mailbox,
}

impl MailConfig {
    pub fn read(environment: &Environment) -> anyhow::Result<Self> {
        let smtp_url: Url = environment.parse_required("SMTP_URL")?;
        let requires_starttls = smtp_url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            smtp_url.scheme() == "smtps"
                || (smtp_url.scheme() == "smtp" && (requires_starttls || is_loopback(&smtp_url))),
            "SMTP_URL must be smtps://, or smtp:// with ?tls=required, unless its host is loopback"
        );
        Ok(Self {
            smtp_url,
            sender: environment.parse_required("MAIL_FROM")?,
        })
    }
}
