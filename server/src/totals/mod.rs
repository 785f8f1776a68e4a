//! The only writer of entries and of the totals derived from them.
//!
//! A write locks one member's activity, changes a copy of it in memory, and saves the difference:
//!
//! ```text
//! let mut before = totals::lock_caller_activity(connection, &caller).await?;
//! totals::load_entries(connection, &mut before, &[date], &[]).await?;
//! let mut after = before.clone();
//! // Change `after`.
//! totals::save_activity(connection, &before, &after, now).await?;
//! ```

mod activity;
mod changes;
mod loading;
mod locks;
mod membership;
mod recompute;
mod resolution;
mod saving;

pub use activity::{Entry, EntrySource, MemberActivity, Participation};
pub use loading::{
    list_entries, list_participations, load_entries, lock_all_activity, lock_caller_activity,
};
pub use locks::lock_organization;
pub use membership::{erase_member, merge_team, move_member, remove_member};
pub use recompute::{recompute_totals, refresh_goal_met};
pub use resolution::{Combination, EntryStatus, ResolvedDate, is_workout_kind, resolve_dates};
pub use saving::save_activity;
