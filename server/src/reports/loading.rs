//! Loads the content of a report. Its figures are those of `analytics`.

use std::collections::BTreeSet;

use anyhow::Context;
use sqlx::PgPool;
use uuid::Uuid;

use super::content::{Overview, Ranking, ReportContent, ReportRow};
use super::model::{CreateReportRequest, ReportGrouping, ReportMetric};
use super::ranking_queries::{self, RankingsByTeam};
use crate::analytics::{self, AnalyticsFilter, GroupBy, GroupKey};
use crate::auth::Caller;
use crate::challenges::Challenge;
use crate::dates::DateRange;
use crate::error::ApiResult;
use crate::organizations;
use crate::state::AppState;

pub async fn load_content(
    state: &AppState,
    caller: &Caller,
    request: &CreateReportRequest,
    range: DateRange,
) -> ApiResult<ReportContent> {
    let (pool, organization_id, now) = (&state.pool, caller.organization_id, state.clock.now());
    let organization = organizations::get_organization(pool, organization_id, now).await?;
    let challenges = analytics::list_challenges_in_range(pool, organization_id, range).await?;
    let group_by = match request.group_by {
        ReportGrouping::Team => GroupBy::Team,
        ReportGrouping::Challenge => GroupBy::Challenge,
        ReportGrouping::Week => GroupBy::Week,
    };
    let (groups, mut rankings) = tokio::try_join!(
        analytics::load_groups(pool, organization_id, range, group_by),
        load_rankings(pool, organization_id, request, &challenges),
    )?;

    let rows = groups.into_iter().map(|figures| ReportRow {
        label: format_label(&figures.key),
        rankings: take_rankings(&mut rankings, &figures.key),
        figures,
    });
    let kinds: BTreeSet<_> = challenges.iter().map(|challenge| challenge.kind).collect();
    Ok(ReportContent {
        organization_name: organization.name,
        from: range.from,
        to: range.to,
        created_on: caller.organization_time_zone.to_date(now),
        grouping: request.group_by,
        metrics: request.metrics.clone(),
        kinds: kinds.into_iter().collect(),
        rows: rows.collect(),
    })
}

pub async fn load_overview(
    pool: &PgPool,
    organization_id: Uuid,
    range: DateRange,
) -> ApiResult<Overview> {
    let figures = analytics::load_groups(pool, organization_id, range, GroupBy::Organization)
        .await?
        .pop()
        .context("grouping by organization returned no group")?;
    let filter = AnalyticsFilter {
        organization_id,
        range,
        challenge_id: None,
        team_id: None,
    };
    Ok(Overview {
        figures,
        trend: analytics::load_trend(pool, &filter).await?,
    })
}

async fn load_rankings(
    pool: &PgPool,
    organization_id: Uuid,
    request: &CreateReportRequest,
    challenges: &[Challenge],
) -> sqlx::Result<RankingsByTeam> {
    if !request.metrics.contains(&ReportMetric::TopMembers) {
        return Ok(RankingsByTeam::new());
    }
    let is_by_team = request.group_by == ReportGrouping::Team;
    ranking_queries::load_rankings(pool, organization_id, challenges, is_by_team).await
}

/// A team's rankings are moved out of `rankings`, since there can be thousands of teams. Those of
/// whole challenges are copied, since several weeks share one.
fn take_rankings(rankings: &mut RankingsByTeam, key: &GroupKey) -> Vec<Ranking> {
    if let GroupKey::Team { id, .. } = key {
        return rankings.remove(&Some(*id)).unwrap_or_default();
    }
    let is_in_group = |challenge: &Challenge| match key {
        GroupKey::Challenge { id, .. } => challenge.id == *id,
        GroupKey::Week { from, to } => challenge.start_date <= *to && *from <= challenge.end_date,
        GroupKey::Team { .. } | GroupKey::Organization => true,
    };
    rankings
        .get(&None)
        .into_iter()
        .flatten()
        .filter(|ranking| is_in_group(&ranking.challenge))
        .cloned()
        .collect()
}

fn format_label(key: &GroupKey) -> String {
    match key {
        GroupKey::Organization => "Everyone".to_owned(),
        GroupKey::Team { name, .. } => name.clone(),
        GroupKey::Challenge { title, .. } => title.clone(),
        GroupKey::Week { from, to } => format!("{from} to {to}"),
    }
}
