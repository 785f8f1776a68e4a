//! Participation rates. Both sides of the division go by current membership.

use rust_decimal::{Decimal, RoundingStrategy};

/// The percentage of active members, to one decimal place, or `None` without members.
pub fn get_participation_rate(active_member_count: i64, member_count: i64) -> Option<Decimal> {
    let rate = Decimal::from(active_member_count * 100).checked_div(member_count.into())?;
    Some(rate.round_dp_with_strategy(1, RoundingStrategy::MidpointAwayFromZero))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_rate_rounds_half_up_to_one_decimal_place() {
        assert_eq!(get_participation_rate(1, 16), Some(Decimal::new(63, 1)));
    }

    #[test]
    fn a_group_without_members_has_no_rate() {
        assert_eq!(get_participation_rate(0, 0), None);
    }
}
