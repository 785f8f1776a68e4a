//! How full each of the week's rings is.

use rust_decimal::{Decimal, RoundingStrategy};

use crate::challenges::{Challenge, ChallengeKind, GoalType};

/// How much of one day's share of the goal `value` covers, from 0.01 for any activity to 1.
pub fn get_day_progress(
    challenge: &Challenge,
    participant_count: usize,
    value: Decimal,
) -> Decimal {
    if challenge.kind == ChallengeKind::Quiz {
        return Decimal::ONE;
    }
    let goal_per_day = challenge.goal / Decimal::from(challenge.get_dates().count_days());
    let share = match challenge.goal_type {
        GoalType::Shared => goal_per_day / Decimal::from(participant_count.max(1)),
        GoalType::Total | GoalType::Daily => challenge.daily_target.unwrap_or(goal_per_day),
    };
    // A date at the cap cannot count more, so it fills the ring.
    let share = challenge.daily_cap.map_or(share, |cap| share.min(cap));
    (value.min(share) / share)
        .round_dp_with_strategy(2, RoundingStrategy::ToZero)
        .max(Decimal::new(1, 2))
}
