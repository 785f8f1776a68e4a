//! Runs the jobs of one queue.

use std::{panic::AssertUnwindSafe, time::Duration};

use anyhow::{Context, anyhow};
use apalis::prelude::{
    Attempt, BackendExt, BoxDynError, Data, TaskId, WorkerBuilder, WorkerBuilderExt, WorkerError,
};
use apalis_postgres::{Config, PostgresStorage};
use futures_util::FutureExt;
use uuid::Uuid;

use super::{
    Job,
    queue::{self, Queue},
};
use crate::{state::AppState, telemetry};

/// At most four times `batch_size`. That is the capacity of apalis's channel of job results, which
/// it does not read at shutdown until every running job has sent its result.
const CONCURRENCY: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const RESTART_DELAY: Duration = Duration::from_secs(1);
/// Another server takes over a worker's jobs after it misses this many heartbeats.
const MISSED_HEARTBEATS: usize = 5;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(3);
const JOB_TIMEOUT: Duration = Duration::from_mins(10);
const MAX_RETRY_DELAY: Duration = Duration::from_hours(1);

/// Restarts the worker whenever it exits, which it does when the database connection drops.
pub(super) async fn supervise_worker(state: &AppState, queue: Queue) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_worker(state, queue).await {
            tracing::warn!(%error, queue = queue.as_str(), "job worker exited");
        }
        state
            .shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

async fn run_worker(state: &AppState, queue: Queue) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(queue.as_str())
        // Prefetched jobs stall the heartbeat, and another server would then run them too.
        .batch_size(1)
        // Fetching already claims a job. At shutdown, apalis suspends the locking transaction until
        // the job ends, and the job waits for that transaction in `complete_job`: a deadlock.
        .lock_tasks(false)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEATS);
    let backend = PostgresStorage::<Job>::new(&state.pool)
        .with_config(config)
        .poll_with_interval(POLL_INTERVAL);
    let shutdown = state
        .shutdown
        .clone()
        .cancelled_owned()
        .map(Ok::<_, WorkerError>);
    // A reused name would keep the previous worker's unfinished jobs locked.
    WorkerBuilder::new(format!("{}-{}", queue.as_str(), Uuid::new_v4()))
        .backend(backend)
        .concurrency(CONCURRENCY)
        .data(state.clone())
        .build(process_job)
        .run_until(shutdown)
        .await
}

async fn process_job(
    job: Job,
    state: Data<AppState>,
    task_id: TaskId,
    attempt: Attempt,
) -> Result<(), BoxDynError> {
    let task_id = task_id.to_string();
    let outcome = run_isolated(&job, &state).await;
    telemetry::record_job(Queue::for_job(&job).as_str(), outcome.is_ok());
    let Err(error) = outcome else {
        return Ok(queue::complete_job(&state.pool, &task_id).await?);
    };
    let attempt = attempt.current();
    tracing::warn!(
        job = job.get_name()?,
        task_id,
        attempt,
        error = format!("{error:#}"),
        "job failed"
    );
    queue::postpone_job(&state.pool, &task_id, compute_retry_delay(attempt)).await?;
    Err(error.into())
}

/// Turns a panic or a timeout into an error, so that the job is retried like any other failure.
async fn run_isolated(job: &Job, state: &AppState) -> anyhow::Result<()> {
    tokio::time::timeout(JOB_TIMEOUT, AssertUnwindSafe(job.run(state)).catch_unwind())
        .await
        .with_context(|| format!("the job exceeded {JOB_TIMEOUT:?}"))?
        .map_err(|_| anyhow!("the job panicked"))?
}

/// Doubles from two seconds after the first attempt.
fn compute_retry_delay(attempt: usize) -> Duration {
    let exponent = u32::try_from(attempt).unwrap_or(u32::MAX);
    Duration::from_secs(2_u64.saturating_pow(exponent)).min(MAX_RETRY_DELAY)
}
