//! Enqueues each periodic job once per interval, however many servers run.

use std::time::Duration;

use chrono::DurationRound;

use super::{Job, queue};
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(5);

pub(super) async fn run_scheduler(state: &AppState) {
    loop {
        if let Err(error) = enqueue_due_jobs(state).await {
            tracing::warn!(error = format!("{error:#}"), "cannot enqueue periodic jobs");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

pub async fn enqueue_due_jobs(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    for (job, interval) in Job::PERIODIC {
        // Aligned to the interval, so that a job that runs every minute runs just after 09:00.
        let next_run_at = now.duration_trunc(*interval)? + *interval;
        let advanced = sqlx::query!(
            "INSERT INTO job_schedules (job_name, next_run_at)
            SELECT $1, $3
            WHERE NOT EXISTS (SELECT FROM job_schedules WHERE job_name = $1 AND next_run_at > $2)
            ON CONFLICT (job_name) DO UPDATE SET next_run_at = $3
            WHERE job_schedules.next_run_at <= $2",
            job.get_name()?,
            now,
            next_run_at,
        )
        .execute(&mut *transaction)
        .await?;
        if advanced.rows_affected() == 1 {
            queue::enqueue_periodic(&mut transaction, job).await?;
        }
    }
    Ok(transaction.commit().await?)
}
