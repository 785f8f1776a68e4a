//! Writes to the job table. apalis creates that table, so the query macros cannot check it.

use std::time::Duration;

use apalis::prelude::TaskBuilder;
use sqlx::{PgConnection, PgPool};

use super::Job;
use crate::state::AppState;

/// With the worker's backoff, a job is retried for about a day.
const MAX_ATTEMPTS: usize = 35;

/// Each queue has its own worker, so a slow SMTP server delays no other job.
#[derive(Clone, Copy, PartialEq, Eq)]
pub(super) enum Queue {
    Mail,
    General,
}

impl Queue {
    pub const ALL: [Self; 2] = [Self::Mail, Self::General];

    pub fn for_job(job: &Job) -> Self {
        if matches!(job, Job::SendMail { .. }) {
            Self::Mail
        } else {
            Self::General
        }
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Mail => "mail",
            Self::General => "general",
        }
    }
}

#[derive(Clone, Copy)]
pub enum Priority {
    /// Runs when no `Normal` job is waiting, so that a mailing does not delay a sign-in code.
    Bulk = 0,
    Normal = 1,
}

/// Enqueues `job` in the caller's transaction, so it runs only if that transaction commits.
pub async fn enqueue(connection: &mut PgConnection, job: Job) -> anyhow::Result<()> {
    enqueue_all(connection, &[job], Priority::Normal).await
}

pub async fn enqueue_all(
    connection: &mut PgConnection,
    jobs: &[Job],
    priority: Priority,
) -> anyhow::Result<()> {
    push_jobs(connection, jobs, priority, MAX_ATTEMPTS).await
}

/// A periodic job is not retried, because its next run does the same work.
pub(super) async fn enqueue_periodic(
    connection: &mut PgConnection,
    job: &Job,
) -> anyhow::Result<()> {
    push_jobs(connection, std::slice::from_ref(job), Priority::Normal, 1).await
}

async fn push_jobs(
    connection: &mut PgConnection,
    jobs: &[Job],
    priority: Priority,
    max_attempts: usize,
) -> anyhow::Result<()> {
    for queue in Queue::ALL {
        let mut tasks = Vec::new();
        for job in jobs.iter().filter(|job| Queue::for_job(job) == queue) {
            let task = TaskBuilder::new(serde_json::to_vec(job)?)
                .max_attempts(max_attempts)
                .priority(priority as usize);
            tasks.push(task.build());
        }
        if !tasks.is_empty() {
            apalis_postgres::queries::push_tasks(connection, queue.as_str(), tasks).await?;
        }
    }
    Ok(())
}

/// Marks a job as done and erases its payload, which can hold an address or a sign-in code.
pub(super) async fn complete_job(pool: &PgPool, task_id: &str) -> sqlx::Result<()> {
    sqlx::query("UPDATE apalis.jobs SET status = 'Done', job = '' WHERE id = $1")
        .bind(task_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Delays the next attempt of a job, which apalis would otherwise start at once.
pub(super) async fn postpone_job(
    pool: &PgPool,
    task_id: &str,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query("UPDATE apalis.jobs SET run_at = now() + $2 WHERE id = $1")
        .bind(task_id)
        .bind(delay)
        .execute(pool)
        .await?;
    Ok(())
}

/// Deletes jobs that will not run again, and the records of workers that have stopped.
pub(super) async fn delete_finished_jobs(state: &AppState) -> anyhow::Result<()> {
    sqlx::raw_sql(
        "DELETE FROM apalis.jobs
        WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts);
        DELETE FROM apalis.workers
        WHERE last_seen < now() - interval '1 day'
            AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
