//! The figures of a report, for each group of one grouping.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgPool;
use uuid::Uuid;

use super::{AnalyticsFilter, get_participation_rate, group_queries, queries};
use crate::challenges::ChallengeKind;
use crate::dates::DateRange;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum GroupBy {
    Organization,
    Team,
    Challenge,
    Week,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum GroupKey {
    Organization,
    Team { id: Uuid, name: String },
    Challenge { id: Uuid, title: String },
    Week { from: NaiveDate, to: NaiveDate },
}

#[derive(Clone, Debug)]
pub struct GroupFigures {
    pub key: GroupKey,
    pub member_count: i64,
    pub active_member_count: i64,
    pub participation_rate: Option<Decimal>,
    /// Each kind's sum, in its own metric.
    pub totals: BTreeMap<ChallengeKind, Decimal>,
}

impl GroupFigures {
    fn new(
        key: GroupKey,
        member_count: i64,
        active_member_count: i64,
        totals: BTreeMap<ChallengeKind, Decimal>,
    ) -> Self {
        let participation_rate = get_participation_rate(active_member_count, member_count);
        Self {
            key,
            member_count,
            active_member_count,
            participation_rate,
            totals,
        }
    }
}

/// Returns teams by name, challenges by start date, and weeks in order.
pub async fn load_groups(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
    group_by: GroupBy,
) -> sqlx::Result<Vec<GroupFigures>> {
    match group_by {
        GroupBy::Organization => {
            load_periods(pool, organization_id, range, &[range], |_| {
                GroupKey::Organization
            })
            .await
        }
        GroupBy::Week => {
            let to_key = |DateRange { from, to }| GroupKey::Week { from, to };
            load_periods(
                pool,
                organization_id,
                range,
                &range.split_into_weeks(),
                to_key,
            )
            .await
        }
        GroupBy::Team => load_teams(pool, organization_id, range).await,
        GroupBy::Challenge => load_challenges(pool, organization_id, range).await,
    }
}

/// Returns the whole organization's figures for each of `periods`, which partition `range`.
async fn load_periods(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
    periods: &[DateRange],
    to_key: impl Fn(DateRange) -> GroupKey,
) -> sqlx::Result<Vec<GroupFigures>> {
    let (counts, date_totals) = tokio::try_join!(
        group_queries::list_period_counts(pool, organization_id, periods),
        group_queries::list_date_totals(pool, organization_id, range),
    )?;
    let groups = periods.iter().zip(counts).map(|(period, counts)| {
        let mut totals = BTreeMap::new();
        for row in date_totals.iter().filter(|row| period.contains(row.date)) {
            *totals.entry(row.kind).or_default() += row.sum_value;
        }
        GroupFigures::new(
            to_key(*period),
            counts.member_count,
            counts.active_member_count,
            totals,
        )
    });
    Ok(groups.collect())
}

async fn load_teams(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<GroupFigures>> {
    let filter = AnalyticsFilter {
        organization_id,
        range,
        challenge_id: None,
        team_id: None,
    };
    let (counts, mut totals_by_team) = tokio::try_join!(
        queries::list_team_counts(pool, &filter),
        group_queries::load_team_totals(pool, organization_id, range),
    )?;
    let groups = counts.into_iter().map(|team| {
        let totals = totals_by_team.remove(&team.team_id).unwrap_or_default();
        let key = GroupKey::Team {
            id: team.team_id,
            name: team.name,
        };
        GroupFigures::new(key, team.member_count, team.active_member_count, totals)
    });
    Ok(groups.collect())
}

async fn load_challenges(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<GroupFigures>> {
    let challenges = queries::list_challenges_in_range(pool, organization_id, range).await?;
    let ids: Vec<_> = challenges.iter().map(|challenge| challenge.id).collect();
    let (counts_by_id, totals_by_id) = tokio::try_join!(
        group_queries::load_challenge_counts(pool, organization_id, &ids, range),
        group_queries::load_challenge_totals(pool, &ids, range),
    )?;
    let groups = challenges.into_iter().map(|challenge| {
        let counts = counts_by_id.get(&challenge.id).copied().unwrap_or_default();
        let total = totals_by_id.get(&challenge.id).copied().unwrap_or_default();
        let key = GroupKey::Challenge {
            id: challenge.id,
            title: challenge.title,
        };
        let totals = BTreeMap::from([(challenge.kind, total)]);
        GroupFigures::new(key, counts.member_count, counts.active_member_count, totals)
    });
    Ok(groups.collect())
}
