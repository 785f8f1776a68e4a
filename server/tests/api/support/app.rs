use std::{net::SocketAddr, path::Path, sync::Arc};

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sqlx::PgPool;
use tallywell_server::{
    clock::Clock, config::Config, database, event_stream, jobs::Job, server, state::AppState,
};
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;

use super::{CapturedMail, Client, SmtpServer, TestClock, TestDatabase};

pub const PUBLIC_URL: &str = "https://tallywell.test";

/// A running server. It has no job worker: a test runs jobs with [`Self::run_due_jobs`].
pub struct TestApp {
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<TestClock>,
    pub smtp: SmtpServer,
    pub base_url: String,
    pub report_directory: Arc<TempDir>,
    pub database: Arc<TestDatabase>,
}

/// Returns the required settings of a server.
pub fn build_environment(
    database_url: &Url,
    smtp_address: SocketAddr,
    report_directory: &Path,
) -> Vec<(String, String)> {
    let report_store_url = Url::from_directory_path(report_directory).unwrap();
    let variables = [
        ("DATABASE_URL", database_url.as_str()),
        ("DATABASE_POOL_SIZE", "8"),
        ("PUBLIC_URL", PUBLIC_URL),
        ("JWT_SECRET", "a-signing-key-that-only-tests-use"),
        ("SMTP_URL", &format!("smtp://{smtp_address}")),
        ("MAIL_FROM", "Tallywell <operator@tallywell.test>"),
        ("REPORT_STORE_URL", report_store_url.as_str()),
    ];
    variables
        .map(|(name, value)| (name.into(), value.into()))
        .into()
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// Starts a server with additional environment variables.
    pub async fn start_with(variables: &[(&str, &str)]) -> Self {
        Self::start_on(TestDatabase::create().await, variables).await
    }

    /// Starts a server on `database`, without migrating it.
    pub async fn start_on(database: TestDatabase, variables: &[(&str, &str)]) -> Self {
        let report_directory = Arc::new(TempDir::new().unwrap());
        Self::serve(
            Arc::new(database),
            Arc::default(),
            SmtpServer::start().await,
            report_directory,
            variables,
        )
        .await
    }

    /// Starts another server that shares this one's database, clock, SMTP server and report store.
    pub async fn start_second_server(&self) -> Self {
        let report_directory = self.report_directory.clone();
        Self::serve(
            self.database.clone(),
            self.clock.clone(),
            self.smtp.clone(),
            report_directory,
            &[],
        )
        .await
    }

    async fn serve(
        database: Arc<TestDatabase>,
        clock: Arc<TestClock>,
        smtp: SmtpServer,
        report_directory: Arc<TempDir>,
        variables: &[(&str, &str)],
    ) -> Self {
        let environment =
            build_environment(&database.get_url(), smtp.address, report_directory.path())
                .into_iter()
                .chain(
                    variables
                        .iter()
                        .map(|&(name, value)| (name.into(), value.into())),
                )
                .collect();
        let config = Config::read(&environment).unwrap();
        let pool = database::connect(&config.database).await.unwrap();
        let state = AppState::new(config, pool.clone(), clock.clone()).unwrap();

        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(server::serve_http(state.clone(), listener));
        tokio::spawn(event_stream::run_relay(state.clone()));
        Self {
            state,
            pool,
            clock,
            smtp,
            base_url,
            report_directory,
            database,
        }
    }

    pub fn build_anonymous_client(&self) -> Client {
        Client::new(&self.base_url)
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }

    /// Returns the clock's UTC date plus `day_offset` days.
    pub fn get_date(&self, day_offset: i64) -> NaiveDate {
        self.now().date_naive() + TimeDelta::days(day_offset)
    }

    /// Runs every periodic job once at the clock's time, then every queued job.
    pub async fn run_due_jobs(&self) {
        for (job, _) in Job::PERIODIC {
            job.run(&self.state).await.unwrap();
        }
        self.run_queued_jobs().await;
    }

    /// Runs queued jobs, and those that they enqueue, until none remains.
    pub async fn run_queued_jobs(&self) {
        while let Some(job) = self.take_queued_job().await {
            job.run(&self.state).await.unwrap();
        }
    }

    async fn take_queued_job(&self) -> Option<Job> {
        let payload: Option<Vec<u8>> = sqlx::query_scalar(
            "DELETE FROM apalis.jobs
            WHERE id = (SELECT id FROM apalis.jobs ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
            RETURNING job",
        )
        .fetch_optional(&self.pool)
        .await
        .unwrap();
        payload.map(|json| serde_json::from_slice(&json).unwrap())
    }

    /// Runs the queued jobs and returns the mail that was sent since the previous call.
    pub async fn take_mails(&self) -> Vec<CapturedMail> {
        self.run_queued_jobs().await;
        self.smtp.take_mails()
    }

    /// Like [`Self::take_mails`], and asserts that there is exactly one.
    pub async fn take_only_mail(&self) -> CapturedMail {
        let mut mails = self.take_mails().await;
        assert_eq!(mails.len(), 1, "mails: {mails:#?}");
        mails.remove(0)
    }
}
