//! Finds milestones and lead changes in a challenge's scores by date.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;

const MILESTONE_PERCENTS: [u8; 4] = [25, 50, 75, 100];

/// What all members added to the shared total on one date.
pub struct DailyScore {
    pub date: NaiveDate,
    pub score: Decimal,
}

/// The highest running score among the teams or members who scored on one date, and who has it.
pub struct DailyLeaders {
    pub date: NaiveDate,
    pub score: Decimal,
    pub leader_ids: Vec<Uuid>,
}

/// The date on which the running total reached each milestone. `scores` are in date order.
pub fn find_milestones(scores: &[DailyScore], goal: Decimal) -> Vec<(NaiveDate, u8)> {
    let mut remaining_percents = MILESTONE_PERCENTS.into_iter().peekable();
    let mut total = Decimal::ZERO;
    let mut milestones = Vec::new();
    for daily in scores {
        total += daily.score;
        let is_reached =
            |&percent: &u8| total * Decimal::ONE_HUNDRED >= goal * Decimal::from(percent);
        while let Some(percent) = remaining_percents.next_if(is_reached) {
            milestones.push((daily.date, percent));
        }
    }
    milestones
}

/// Each date that ended with a new sole leader. `days` are in date order.
///
/// A running score never falls, so only a score above the best one so far changes the lead.
pub fn find_lead_changes(days: &[DailyLeaders]) -> Vec<(NaiveDate, Uuid)> {
    let mut best_score = Decimal::ZERO;
    let mut leader_id = None;
    let mut changes = Vec::new();
    for day in days {
        if day.score <= best_score {
            continue;
        }
        best_score = day.score;
        if leader_id.is_some_and(|id| day.leader_ids.contains(&id)) {
            continue;
        }
        leader_id = if let [id] = day.leader_ids[..] {
            Some(id)
        } else {
            None
        };
        changes.extend(leader_id.map(|id| (day.date, id)));
    }
    changes
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::dates::tests::build_date;

    const SALES: Uuid = Uuid::from_u128(1);
    const SUPPORT: Uuid = Uuid::from_u128(2);

    fn build_leaders(day: u32, score: i64, leader_ids: &[Uuid]) -> DailyLeaders {
        DailyLeaders {
            date: build_date(day),
            score: score.into(),
            leader_ids: leader_ids.to_vec(),
        }
    }

    #[test]
    fn one_date_can_reach_several_milestones() {
        let scores = [(1, 24), (2, 26), (3, 24)].map(|(day, score)| DailyScore {
            date: build_date(day),
            score: score.into(),
        });

        let milestones = find_milestones(&scores, 100.into());

        assert_eq!(milestones, [(build_date(2), 25), (build_date(2), 50)]);
    }

    #[test]
    fn extending_a_lead_is_not_a_change() {
        let days = [
            build_leaders(1, 10, &[SALES]),
            build_leaders(2, 20, &[SALES]),
        ];

        assert_eq!(find_lead_changes(&days), [(build_date(1), SALES)]);
    }

    #[test]
    fn tying_with_the_leader_is_not_a_change() {
        let days = [
            build_leaders(1, 10, &[SALES]),
            build_leaders(2, 10, &[SUPPORT]),
        ];

        assert_eq!(find_lead_changes(&days), [(build_date(1), SALES)]);
    }

    #[test]
    fn breaking_a_tie_is_a_change() {
        let days = [
            build_leaders(1, 10, &[SALES, SUPPORT]),
            build_leaders(2, 11, &[SUPPORT]),
        ];

        assert_eq!(find_lead_changes(&days), [(build_date(2), SUPPORT)]);
    }
}
