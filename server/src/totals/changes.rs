//! The difference that a change to one member's activity makes to every stored total.

use std::collections::{BTreeMap, BTreeSet};
use std::ops::Sub;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{MemberActivity, Participation, resolve_dates};
use crate::challenges::ChallengeKind;

/// The key of `participation_daily_totals`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct ParticipationDate {
    pub participation_id: Uuid,
    pub date: NaiveDate,
}

/// The key of `daily_aggregates`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct AggregateKey {
    pub challenge_id: Uuid,
    pub team_id: Uuid,
    pub date: NaiveDate,
}

/// The key of `team_daily_activity`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct TeamDate {
    pub team_id: Uuid,
    pub date: NaiveDate,
}

/// The figures of `daily_aggregates`.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Aggregate {
    pub active_members: i32,
    pub sum_value: Decimal,
    pub sum_score: Decimal,
}

impl Sub for Aggregate {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self {
            active_members: self.active_members - other.active_members,
            sum_value: self.sum_value - other.sum_value,
            sum_score: self.sum_score - other.sum_score,
        }
    }
}

/// What one member's loaded entries add to each table.
#[derive(Debug, Default)]
pub struct Contribution {
    daily_values: BTreeMap<ParticipationDate, Decimal>,
    totals: BTreeMap<Uuid, Decimal>,
    active_dates: BTreeSet<NaiveDate>,
    aggregates: BTreeMap<AggregateKey, Aggregate>,
    team_activity: BTreeMap<TeamDate, i32>,
    team_totals: BTreeMap<(TeamDate, ChallengeKind), Decimal>,
}

impl From<&MemberActivity> for Contribution {
    fn from(activity: &MemberActivity) -> Self {
        let mut contribution = Self::default();
        for participation in &activity.participations {
            for (date, resolved) in resolve_dates(participation, &activity.entries) {
                if resolved.is_active {
                    contribution.add(
                        activity.team_id,
                        participation,
                        date,
                        resolved.counted_value,
                    );
                }
            }
        }
        contribution
    }
}

impl Contribution {
    fn add(
        &mut self,
        current_team_id: Option<Uuid>,
        participation: &Participation,
        date: NaiveDate,
        value: Decimal,
    ) {
        let participation_id = participation.id;
        let score = participation.get_score(value);
        self.daily_values.insert(
            ParticipationDate {
                participation_id,
                date,
            },
            value,
        );
        *self.totals.entry(participation_id).or_default() += score;
        self.active_dates.insert(date);

        let (sum_value, sum_score) = if participation.is_excluded {
            (Decimal::ZERO, Decimal::ZERO)
        } else {
            (value, score)
        };
        let key = AggregateKey {
            challenge_id: participation.challenge_id,
            team_id: participation.team_id,
            date,
        };
        self.aggregates.insert(
            key,
            Aggregate {
                active_members: 1,
                sum_value,
                sum_score,
            },
        );

        if let Some(team_id) = current_team_id {
            let key = TeamDate { team_id, date };
            self.team_activity.insert(key, 1);
            let largest = self
                .team_totals
                .entry((key, participation.kind))
                .or_default();
            *largest = sum_value.max(*largest);
        }
    }
}

/// The rows to write. Each list is sorted by key, which is the order in which rows are locked.
#[derive(Debug)]
pub struct Changes {
    /// The new counted value, or `None` where the date is no longer active.
    pub daily_values: Vec<(ParticipationDate, Option<Decimal>)>,
    /// The change in `total` of each participation in `daily_values`.
    pub totals: BTreeMap<Uuid, Decimal>,
    pub added_active_dates: Vec<NaiveDate>,
    pub removed_active_dates: Vec<NaiveDate>,
    pub aggregates: Vec<(AggregateKey, Aggregate)>,
    pub team_activity: Vec<(TeamDate, i32)>,
    pub team_totals: Vec<((TeamDate, ChallengeKind), Decimal)>,
}

impl Changes {
    pub fn between(before: &Contribution, after: &Contribution) -> Self {
        let daily_values: Vec<_> = merge_keys(&before.daily_values, &after.daily_values)
            .filter(|key| before.daily_values.get(key) != after.daily_values.get(key))
            .map(|key| (key, after.daily_values.get(&key).copied()))
            .collect();
        let totals = daily_values
            .iter()
            .map(|(key, _)| key.participation_id)
            .map(|id| (id, get_delta(&before.totals, &after.totals, &id)))
            .collect();
        Self {
            daily_values,
            totals,
            added_active_dates: Vec::from_iter(&after.active_dates - &before.active_dates),
            removed_active_dates: Vec::from_iter(&before.active_dates - &after.active_dates),
            aggregates: list_deltas(&before.aggregates, &after.aggregates),
            team_activity: list_deltas(&before.team_activity, &after.team_activity),
            team_totals: list_deltas(&before.team_totals, &after.team_totals),
        }
    }

    pub fn has_rollup_changes(&self) -> bool {
        !(self.aggregates.is_empty()
            && self.team_activity.is_empty()
            && self.team_totals.is_empty())
    }
}

fn merge_keys<K: Copy + Ord, V>(
    first: &BTreeMap<K, V>,
    second: &BTreeMap<K, V>,
) -> impl Iterator<Item = K> {
    let keys: BTreeSet<K> = first.keys().chain(second.keys()).copied().collect();
    keys.into_iter()
}

fn get_delta<K: Ord, V: Copy + Default + Sub<Output = V>>(
    before: &BTreeMap<K, V>,
    after: &BTreeMap<K, V>,
    key: &K,
) -> V {
    after.get(key).copied().unwrap_or_default() - before.get(key).copied().unwrap_or_default()
}

/// The non-zero values of `after` minus `before`, sorted by key.
fn list_deltas<K: Copy + Ord, V: Copy + Default + PartialEq + Sub<Output = V>>(
    before: &BTreeMap<K, V>,
    after: &BTreeMap<K, V>,
) -> Vec<(K, V)> {
    merge_keys(before, after)
        .map(|key| (key, get_delta(before, after, &key)))
        .filter(|(_, delta)| *delta != V::default())
        .collect()
}
