//! Participations, entries, totals, leaderboards, Home and analytics.

mod achievements;
mod analytics;
mod analytics_recomputation;
mod concurrency;
mod days;
mod entries;
mod exclusions;
mod fixture;
mod goal_types;
mod home;
mod leaderboards;
mod membership;
mod participations;
mod random_operations;
mod recomputation;
mod standings_cache;
mod standings_refresh;
mod sync;

pub use self::recomputation::assert_totals_are_exact;
