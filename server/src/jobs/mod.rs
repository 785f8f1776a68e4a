//! Background jobs, on apalis over PostgreSQL.

mod job;
mod queue;
mod scheduler;
mod worker;

use futures_util::future::join_all;

pub use self::{
    job::Job,
    queue::{Priority, enqueue, enqueue_all},
    scheduler::enqueue_due_jobs,
};
use crate::state::AppState;

/// Runs the scheduler and one worker per queue. Returns after the jobs in progress at shutdown.
pub async fn run_until_shutdown(state: AppState) {
    let workers = queue::Queue::ALL.map(|queue| worker::supervise_worker(&state, queue));
    let scheduler = state
        .shutdown
        .run_until_cancelled(scheduler::run_scheduler(&state));
    tokio::join!(join_all(workers), scheduler);
}
