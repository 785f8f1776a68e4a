//! The source of the current time. SQL takes the time as a parameter, so tests can set it.

use chrono::{DateTime, SubsecRound, Utc};

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to PostgreSQL's precision, so that a stored instant equals the original.
    #[expect(
        clippy::disallowed_methods,
        reason = "the only reader of the system time"
    )]
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
