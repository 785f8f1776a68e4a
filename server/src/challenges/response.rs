//! A challenge as one member sees it.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, ChallengeDetails};
use super::{
    Challenge, ChallengeKind, ChallengeScope, ChallengeState, GoalType, Metric, Scoring,
    get_current_state, get_final_at, is_editor,
};
use crate::auth::Caller;
use crate::billing::Plan;
use crate::error::{ApiError, ApiResult};
use crate::leaderboards::{self, ChallengeOverview};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Challenge)]
pub struct ChallengeResponse {
    id: Uuid,
    title: String,
    #[schema(required)]
    description: Option<String>,
    #[schema(required)]
    prize: Option<String>,
    kind: ChallengeKind,
    metric: Metric,
    goal_type: GoalType,
    /// The score to reach. Under a daily goal, it is a number of days.
    goal: Decimal,
    #[schema(required)]
    daily_target: Option<Decimal>,
    #[schema(required)]
    daily_cap: Option<Decimal>,
    scope: ChallengeScope,
    #[schema(required)]
    team_id: Option<Uuid>,
    #[schema(required)]
    team_name: Option<String>,
    scoring: Scoring,
    start_date: NaiveDate,
    end_date: NaiveDate,
    state: ChallengeState,
    /// The instant from which entries are refused and results exist.
    final_at: DateTime<Utc>,
    is_final: bool,
    question_count: i64,
    /// The score of the caller's quiz attempt.
    #[schema(required)]
    quiz_score: Option<i32>,
    can_edit: bool,
    /// Whether the challenge ends after the organization's trial or subscription.
    outlasts_plan: bool,
    #[serde(flatten)]
    overview: ChallengeOverview,
}

pub async fn build_response(
    state: &AppState,
    caller: &Caller,
    challenge: Challenge,
) -> ApiResult<ChallengeResponse> {
    build_responses(state, caller, vec![challenge])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}

/// Keeps the order of `challenges`, and omits any that has been deleted since it was read.
pub async fn build_responses(
    state: &AppState,
    caller: &Caller,
    challenges: Vec<Challenge>,
) -> ApiResult<Vec<ChallengeResponse>> {
    let ids: Vec<_> = challenges.iter().map(|challenge| challenge.id).collect();
    let mut details_by_id: HashMap<_, _> =
        queries::list_challenge_details(&state.pool, caller.member_id, &ids)
            .await?
            .into_iter()
            .map(|details| (details.id, details))
            .collect();
    let overviews = leaderboards::get_overviews(state, caller, &challenges).await?;
    let now = state.clock.now();
    let responses = challenges
        .into_iter()
        .zip(overviews)
        .filter_map(|(challenge, overview)| {
            let details = details_by_id.remove(&challenge.id)?;
            Some(ChallengeResponse::new(
                challenge, details, overview, caller, now,
            ))
        });
    Ok(responses.collect())
}

impl ChallengeResponse {
    fn new(
        challenge: Challenge,
        details: ChallengeDetails,
        overview: ChallengeOverview,
        caller: &Caller,
        now: DateTime<Utc>,
    ) -> Self {
        let zone = &caller.organization_time_zone;
        let state = get_current_state(&challenge, caller, now);
        // Recorded results stay final even if a new time zone moves the end later.
        let scheduled_final_at = get_final_at(challenge.end_date, zone);
        let recorded_at = details.results_recorded_at;
        Self {
            can_edit: state != ChallengeState::Ended && is_editor(&challenge, caller),
            outlasts_plan: challenge.get_end(zone) > Plan::from(caller).get_end(),
            final_at: recorded_at.map_or(scheduled_final_at, |instant| {
                instant.min(scheduled_final_at)
            }),
            is_final: recorded_at.is_some() || challenge.is_final(zone, now),
            state,
            id: challenge.id,
            title: challenge.title,
            description: challenge.description,
            prize: challenge.prize,
            kind: challenge.kind,
            metric: challenge.kind.metric(),
            goal_type: challenge.goal_type,
            goal: challenge.goal,
            daily_target: challenge.daily_target,
            daily_cap: challenge.daily_cap,
            scope: challenge.scope,
            team_id: challenge.team_id,
            team_name: details.team_name,
            scoring: challenge.scoring,
            start_date: challenge.start_date,
            end_date: challenge.end_date,
            question_count: details.question_count,
            quiz_score: details.quiz_score,
            overview,
        }
    }
}
