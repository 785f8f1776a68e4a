//! The test harness: a server on a loopback port, with its own database, clock and SMTP server.

mod app;
mod challenges;
mod client;
mod clock;
mod database;
mod event_stream;
mod fixtures;
mod inspection;
mod organizations;
mod process;
mod reports;
mod scenario;
mod smtp;
mod unsubscribe;

use std::time::Duration;

pub use self::{
    app::{PUBLIC_URL, TestApp, build_environment},
    client::{Client, TestResponse, get_id, pluck_values},
    clock::TestClock,
    database::TestDatabase,
    event_stream::EventStream,
    fixtures::{TestMember, TestOrganization},
    process::{ServerProcess, build_s3_variables, expect_success},
    reports::get_file_path,
    scenario::Scenario,
    smtp::{CapturedMail, SmtpServer},
};

/// Bounds every wait, so that a defect fails its test instead of hanging the run.
pub const WAIT_TIMEOUT: Duration = Duration::from_mins(1);

/// Polls `condition` until it holds.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(50)).await;
        }
    };
    let outcome = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(outcome.is_ok(), "timed out waiting until {description}");
}
