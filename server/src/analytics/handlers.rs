use axum::extract::State;
use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::queries::{self, AnalyticsChallenge, TeamCounts};
use super::team_ranking::{AnalyticsTeam, rank_by_rate, rank_by_score};
use super::{AnalyticsFilter, TrendPoint, get_participation_rate, load_trend};
use crate::auth::{Caller, Leader, Role};
use crate::challenges::{Challenge, Metric};
use crate::dates::DateRange;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Query};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AnalyticsQuery {
    from: NaiveDate,
    /// At most 366 days from `from`, both included.
    to: NaiveDate,
    challenge_id: Option<Uuid>,
    /// A leader's analytics always cover their own team.
    team_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Analytics {
    /// `activeMemberCount` as a percentage of `memberCount`. Null without members.
    #[schema(required)]
    participation_rate: Option<Decimal>,
    active_member_count: i64,
    member_count: i64,
    /// The rate in the range of the same length that ends the day before `from`.
    #[schema(required)]
    previous_participation_rate: Option<Decimal>,
    /// In percentage points.
    #[schema(required)]
    participation_rate_change: Option<Decimal>,
    /// The unit of the trend's `value`. Null without a challenge.
    #[schema(required)]
    metric: Option<Metric>,
    trend: Vec<TrendPoint>,
    teams: Vec<AnalyticsTeam>,
    /// Null unless the figures cover the whole organization and it has a headcount.
    #[schema(required)]
    funnel: Option<Funnel>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Funnel {
    headcount: i32,
    /// Members of the organization.
    joined: i64,
    active: i64,
    reached_goal: i64,
}

/// Returns the participation rate, the daily trend and the team ranking.
#[utoipa::path(
    get,
    path = "/analytics",
    tag = "analytics",
    security(("bearer" = ["leader"])),
    params(AnalyticsQuery),
    responses((status = 200, description = "The figures", body = Analytics)),
)]
pub async fn get_analytics(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Query(query): Query<AnalyticsQuery>,
) -> ApiResult<Json<Analytics>> {
    let pool = &state.pool;
    let (filter, challenge) = resolve_filter(pool, &caller, &query).await?;
    // Only its team can take part in a team challenge, so the rate is that team's.
    let team_id = filter
        .team_id
        .or(challenge.as_ref().and_then(|challenge| challenge.team_id));
    let rate_filter = AnalyticsFilter { team_id, ..filter };

    let load_scores = async {
        match challenge {
            Some(_) => queries::list_team_scores(pool, &filter).await,
            None => Ok(Vec::new()),
        }
    };
    let (counts, scores, trend, funnel_bounds) = tokio::try_join!(
        queries::list_team_counts(pool, &rate_filter),
        load_scores,
        load_trend(pool, &filter),
        load_funnel_bounds(pool, &rate_filter),
    )?;
    if query.team_id.is_some() && counts.is_empty() {
        return Err(ApiError::NotFound);
    }

    let sum = |get_count: fn(&TeamCounts) -> i64| counts.iter().map(get_count).sum();
    let member_count = sum(|team| team.member_count);
    let active_member_count = sum(|team| team.active_member_count);
    let rate = get_participation_rate(active_member_count, member_count);
    let previous_rate =
        get_participation_rate(sum(|team| team.previous_active_member_count), member_count);
    Ok(Json(Analytics {
        participation_rate: rate,
        active_member_count,
        member_count,
        previous_participation_rate: previous_rate,
        participation_rate_change: rate
            .zip(previous_rate)
            .map(|(rate, previous)| rate - previous),
        metric: challenge.as_ref().map(|challenge| challenge.kind.metric()),
        trend,
        teams: match &challenge {
            Some(challenge) => rank_by_score(counts, scores, challenge.scoring),
            None => rank_by_rate(counts),
        },
        funnel: funnel_bounds.map(|(headcount, reached_goal)| Funnel {
            headcount,
            joined: member_count,
            active: active_member_count,
            reached_goal,
        }),
    }))
}

/// Lists the challenges by which the caller can filter analytics. For an HR admin they include
/// every team's challenges.
#[utoipa::path(
    get,
    path = "/analytics/challenges",
    tag = "analytics",
    security(("bearer" = ["leader"])),
    params(PageRequest),
    responses((status = 200, description = "A page of challenges", body = Page<AnalyticsChallenge>)),
)]
pub async fn list_analytics_challenges(
    State(state): State<AppState>,
    Leader(caller): Leader,
    page: PageRequest,
) -> ApiResult<Json<Page<AnalyticsChallenge>>> {
    let cursor: Option<(NaiveDate, Uuid)> = page.decode_cursor()?;
    let team_id = get_required_team_id(&caller);
    let limit = page.get_fetch_limit();
    let rows =
        queries::list_challenges(&state.pool, caller.organization_id, team_id, cursor, limit)
            .await?;
    Ok(Json(page.build_page(rows, |row| (row.end_date, row.id))))
}

/// The team to which the caller's analytics are restricted, if any.
fn get_required_team_id(caller: &Caller) -> Option<Uuid> {
    (caller.role != Role::Hr).then_some(caller.team_id)
}

async fn resolve_filter(
    pool: &PgPool,
    caller: &Caller,
    query: &AnalyticsQuery,
) -> ApiResult<(AnalyticsFilter, Option<Challenge>)> {
    let range = DateRange::parse(query.from, query.to)?;
    let organization_id = caller.organization_id;
    let required_team_id = get_required_team_id(caller);
    if required_team_id
        .zip(query.team_id)
        .is_some_and(|(required, requested)| required != requested)
    {
        return Err(ApiError::Forbidden);
    }
    let challenge = match query.challenge_id {
        Some(id) => {
            let challenge =
                queries::find_challenge(pool, organization_id, required_team_id, id).await?;
            Some(challenge.ok_or(ApiError::NotFound)?)
        }
        None => None,
    };
    let team_id = required_team_id.or(query.team_id);
    Ok((
        AnalyticsFilter {
            organization_id,
            range,
            challenge_id: query.challenge_id,
            team_id,
        },
        challenge,
    ))
}

/// The first and last stage of the funnel: the headcount, and the members who reached a goal.
async fn load_funnel_bounds(
    pool: &PgPool,
    filter: &AnalyticsFilter,
) -> sqlx::Result<Option<(i32, i64)>> {
    if filter.team_id.is_some() {
        return Ok(None);
    }
    let Some(headcount) = queries::find_headcount(pool, filter.organization_id).await? else {
        return Ok(None);
    };
    Ok(Some((
        headcount,
        queries::count_members_with_goal_met(pool, filter).await?,
    )))
}
