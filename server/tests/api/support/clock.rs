use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use tallywell_server::clock::Clock;

/// A Wednesday.
const START_TIME: &str = "2027-03-10T12:00:00Z";

/// A clock that moves only when a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    /// Sets the time from an RFC 3339 timestamp.
    pub fn set(&self, timestamp: &str) {
        *self.0.lock().unwrap() = timestamp.parse().unwrap();
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new(START_TIME.parse().unwrap()))
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
