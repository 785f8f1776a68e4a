//! Analytics and report groupings against figures derived from the entries, on random activity
//! with overlapping step challenges, former participants, team moves and a removed member.

use std::collections::{BTreeMap, HashMap, HashSet};

use rust_decimal::{Decimal, prelude::ToPrimitive};
use serde_json::{Value, json};
use tallywell_server::analytics::{GroupBy, GroupKey, load_groups};
use tallywell_server::dates::DateRange;

use super::random_operations::Simulation;
use super::recomputation::{CountedDay, list_counted_days};

/// Returns the simulation, a range that starts on a Friday, and the counted days within it.
async fn run_simulation() -> (Simulation, DateRange, Vec<CountedDay>) {
    let mut simulation = Simulation::start(7).await;
    simulation.apply_operations(200).await;
    let fixture = &simulation.fixture;
    fixture.member.remove_member(simulation.members[0].id).await;

    let range = DateRange {
        from: "2027-03-12".parse().unwrap(),
        to: "2027-03-16".parse().unwrap(),
    };
    let mut days = list_counted_days(&fixture.app).await;
    days.retain(|day| range.contains(day.date));
    assert!(days.len() > 50, "only {} counted days", days.len());
    (simulation, range, days)
}

fn count_current_members<'a>(days: impl Iterator<Item = &'a CountedDay>) -> usize {
    let current = days.filter(|day| day.current_team_id.is_some());
    current
        .map(|day| day.member_id)
        .collect::<HashSet<_>>()
        .len()
}

/// Sums by kind, taking each current member's largest value per kind and date.
fn sum_across_challenges(days: &[&CountedDay]) -> BTreeMap<String, Decimal> {
    let mut largest_values = HashMap::<_, Decimal>::new();
    for day in days
        .iter()
        .filter(|day| day.current_team_id.is_some() && !day.is_excluded)
    {
        let largest = largest_values
            .entry((day.member_id, day.date, &day.kind))
            .or_default();
        *largest = day.value.max(*largest);
    }
    let mut sums = BTreeMap::new();
    for ((_, _, kind), value) in largest_values {
        *sums.entry(kind.clone()).or_default() += value;
    }
    sums
}

fn sum_within_challenge<'a>(days: impl Iterator<Item = &'a CountedDay>) -> Decimal {
    days.filter(|day| !day.is_excluded)
        .map(|day| day.value)
        .sum()
}

async fn get_analytics(simulation: &Simulation, range: DateRange, filter: &str) -> Value {
    let path = format!("/analytics?from={}&to={}{filter}", range.from, range.to);
    simulation.fixture.member.get_json(&path).await
}

#[tokio::test]
async fn analytics_across_challenges_equal_a_recomputation() {
    let (simulation, range, days) = run_simulation().await;

    for team_id in simulation.team_ids.iter().copied().map(Some).chain([None]) {
        let filter = team_id
            .map(|id| format!("&teamId={id}"))
            .unwrap_or_default();
        let analytics = get_analytics(&simulation, range, &filter).await;

        let team_days = || {
            days.iter()
                .filter(|day| team_id.is_none() || day.current_team_id == team_id)
        };
        assert_eq!(
            analytics["activeMemberCount"],
            count_current_members(team_days())
        );
        for (index, date) in range.iter_dates().enumerate() {
            let expected = count_current_members(team_days().filter(|day| day.date == date));
            assert_eq!(
                analytics["trend"][index]["activeMembers"], expected,
                "{date}{filter}"
            );
        }
    }
}

#[tokio::test]
async fn analytics_of_each_challenge_equal_a_recomputation() {
    let (simulation, range, days) = run_simulation().await;

    for challenge_id in &simulation.challenge_ids {
        let analytics =
            get_analytics(&simulation, range, &format!("&challengeId={challenge_id}")).await;

        let challenge_days = || days.iter().filter(|day| day.challenge_id == *challenge_id);
        assert_eq!(
            analytics["activeMemberCount"],
            count_current_members(challenge_days())
        );
        for (index, date) in range.iter_dates().enumerate() {
            let date_days = || challenge_days().filter(|day| day.date == date);
            let expected = json!({
                "date": date,
                "activeMembers": date_days().count(),
                "value": sum_within_challenge(date_days()).to_f64(),
            });
            assert_eq!(analytics["trend"][index], expected);
        }
    }
}

#[tokio::test]
async fn team_scores_of_a_daily_goal_equal_a_recomputation() {
    let (simulation, range, days) = run_simulation().await;
    let challenge_id = simulation.challenge_ids[1];

    let analytics =
        get_analytics(&simulation, range, &format!("&challengeId={challenge_id}")).await;

    let teams = analytics["teams"].as_array().unwrap();
    assert_eq!(teams.len(), simulation.team_ids.len());
    for team in teams {
        let expected: Decimal = days
            .iter()
            .filter(|day| day.challenge_id == challenge_id && !day.is_excluded)
            .filter(|day| json!(day.participation_team_id) == team["teamId"])
            .map(|day| day.score)
            .sum();
        assert_eq!(
            team["score"].as_f64().or(Some(0.0)),
            expected.to_f64(),
            "{team}"
        );
    }
}

#[tokio::test]
async fn every_report_grouping_equals_a_recomputation() {
    let (simulation, range, days) = run_simulation().await;
    let (pool, organization_id) = (
        &simulation.fixture.app.pool,
        simulation.fixture.organization.id,
    );

    for (group_by, expected_group_count) in [
        (GroupBy::Organization, 1),
        (GroupBy::Team, 3),
        (GroupBy::Challenge, 5),
        (GroupBy::Week, 2),
    ] {
        let groups = load_groups(pool, organization_id, range, group_by)
            .await
            .unwrap();

        assert_eq!(groups.len(), expected_group_count);
        for group in groups {
            let is_in_group = |day: &&CountedDay| match group.key {
                GroupKey::Organization => true,
                GroupKey::Team { id, .. } => day.current_team_id == Some(id),
                GroupKey::Challenge { id, .. } => day.challenge_id == id,
                GroupKey::Week { from, to } => (from..=to).contains(&day.date),
            };
            let group_days: Vec<_> = days.iter().filter(is_in_group).collect();
            let expected_totals = if group_by == GroupBy::Challenge {
                BTreeMap::from([(
                    group_days[0].kind.clone(),
                    sum_within_challenge(group_days.iter().copied()),
                )])
            } else {
                sum_across_challenges(&group_days)
            };
            let expected_active_count = count_current_members(group_days.into_iter());
            assert_eq!(
                json!(group.totals),
                json!(expected_totals),
                "{:?}",
                group.key
            );
            assert_eq!(
                json!(group.active_member_count),
                expected_active_count,
                "{:?}",
                group.key
            );
        }
    }
}
