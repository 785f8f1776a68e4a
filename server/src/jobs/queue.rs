use apalis::prelude::TaskBuilder;
use sqlx::PgConnection;

use super::Job;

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

    fn for_job(job: &Job) -> Self {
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
    for queue in Queue::ALL {
        let mut tasks = Vec::new();
        for job in jobs.iter().filter(|job| Queue::for_job(job) == queue) {
            let task = TaskBuilder::new(serde_json::to_vec(job)?)
                .max_attempts(MAX_ATTEMPTS)
                .priority(priority as usize);
            tasks.push(task.build());
        }
        if !tasks.is_empty() {
            apalis_postgres::queries::push_tasks(connection, queue.as_str(), tasks).await?;
        }
    }
    Ok(())
}
