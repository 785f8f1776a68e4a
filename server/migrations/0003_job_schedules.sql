-- The server that advances `next_run_at` enqueues the periodic job, so it is enqueued once.
CREATE TABLE job_schedules (
    job_name text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
