//! Loads the content of a report. Its figures are those of `analytics`.

use std::collections::{BTreeSet, HashMap};

use anyhow::Context;
use sqlx::PgPool;
use uuid::Uuid;

use super::content::{Overview, Ranking, ReportContent, ReportRow, TopMember};
use super::model::{CreateReportRequest, ReportGrouping, ReportMetric};
use super::ranking_queries::{self, TopMemberRow};
use crate::analytics::{self, AnalyticsFilter, GroupBy, GroupKey};
use crate::auth::Caller;
use crate::challenges::Challenge;
use crate::dates::DateRange;
use crate::error::ApiResult;
use crate::organizations;
use crate::state::AppState;

/// Rankings by team id, or under `None` those of whole challenges. Each list is in challenge order.
type RankingsByTeam<'a> = HashMap<Option<Uuid>, Vec<(&'a Challenge, Vec<TopMember>)>>;

pub async fn load_content(
    state: &AppState,
    caller: &Caller,
    request: &CreateReportRequest,
    range: DateRange,
) -> ApiResult<ReportContent> {
    let (pool, organization_id, now) = (&state.pool, caller.organization_id, state.clock.now());
    let organization = organizations::get_organization(pool, organization_id, now).await?;
    let challenges = ranking_queries::list_challenges(pool, organization_id, range).await?;
    let group_by = match request.group_by {
        ReportGrouping::Team => GroupBy::Team,
        ReportGrouping::Challenge => GroupBy::Challenge,
        ReportGrouping::Week => GroupBy::Week,
    };
    let (groups, rankings) = tokio::try_join!(
        analytics::load_groups(pool, organization_id, range, group_by),
        load_rankings(pool, organization_id, request, &challenges),
    )?;

    let rows = groups.into_iter().map(|figures| ReportRow {
        label: format_label(&figures.key),
        rankings: select_rankings(&rankings, &figures.key),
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

async fn load_rankings<'a>(
    pool: &PgPool,
    organization_id: Uuid,
    request: &CreateReportRequest,
    challenges: &'a [Challenge],
) -> sqlx::Result<RankingsByTeam<'a>> {
    let mut rankings = RankingsByTeam::new();
    if !request.metrics.contains(&ReportMetric::TopMembers) {
        return Ok(rankings);
    }
    let challenge_ids: Vec<_> = challenges.iter().map(|challenge| challenge.id).collect();
    let is_by_team = request.group_by == ReportGrouping::Team;
    let rows = ranking_queries::list_top_members(pool, organization_id, &challenge_ids, is_by_team)
        .await?;

    let mut members_by_challenge = HashMap::<_, HashMap<_, Vec<_>>>::new();
    for TopMemberRow {
        challenge_id,
        team_id,
        alias,
        total,
    } in rows
    {
        let members_by_team = members_by_challenge.entry(challenge_id).or_default();
        members_by_team
            .entry(team_id)
            .or_default()
            .push(TopMember { alias, total });
    }
    for challenge in challenges {
        for (team_id, members) in members_by_challenge
            .remove(&challenge.id)
            .unwrap_or_default()
        {
            rankings
                .entry(team_id)
                .or_default()
                .push((challenge, members));
        }
    }
    Ok(rankings)
}

fn select_rankings(rankings: &RankingsByTeam<'_>, key: &GroupKey) -> Vec<Ranking> {
    let team_id = if let GroupKey::Team { id, .. } = key {
        Some(*id)
    } else {
        None
    };
    let is_in_group = |challenge: &Challenge| match key {
        GroupKey::Challenge { id, .. } => challenge.id == *id,
        GroupKey::Week { from, to } => challenge.start_date <= *to && *from <= challenge.end_date,
        GroupKey::Team { .. } | GroupKey::Organization => true,
    };
    rankings
        .get(&team_id)
        .into_iter()
        .flatten()
        .filter(|(challenge, _)| is_in_group(challenge))
        .map(|(challenge, members)| Ranking {
            challenge_id: challenge.id,
            challenge_title: challenge.title.clone(),
            unit: challenge.score_unit(),
            members: members.clone(),
        })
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
