use axum::extract::State;
use chrono::{Days, NaiveDate};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, DailyValue};
use super::week::get_day_progress;
use crate::auth::{Caller, Role};
use crate::challenges::{ChallengeKind, ChallengeScope, ChallengeState, GoalType, Metric};
use crate::dates::DateRange;
use crate::error::ApiResult;
use crate::http::Json;
use crate::leaderboards::Board;
use crate::organizations::{LaunchChecklist, find_launch_checklist};
use crate::state::AppState;
use crate::{achievements, notifications};

/// How long an ended challenge stays on Home: through its late entries, and then for its results.
const ENDED_CHALLENGE_RETENTION: Days = Days::new(7);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Home {
    /// The date in the member's time zone.
    today: NaiveDate,
    streak_days: i64,
    /// Monday to Sunday.
    week: Vec<WeekDay>,
    /// Joined challenges: active ones, then scheduled ones, then those that ended in the last week.
    challenges: Vec<HomeChallenge>,
    unread_notification_count: i64,
    /// For an HR admin, until it is complete or dismissed.
    #[schema(required)]
    launch_checklist: Option<LaunchChecklist>,
}

#[derive(Serialize, ToSchema)]
pub struct WeekDay {
    date: NaiveDate,
    /// From 0 to 1: the best progress, among the member's challenges, towards one day's share of
    /// the goal.
    progress: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HomeChallenge {
    id: Uuid,
    title: String,
    kind: ChallengeKind,
    metric: Metric,
    goal_type: GoalType,
    goal: Decimal,
    #[schema(required)]
    daily_target: Option<Decimal>,
    scope: ChallengeScope,
    state: ChallengeState,
    start_date: NaiveDate,
    end_date: NaiveDate,
    /// In the challenge's metric or, under a daily goal, the number of dates on target.
    total: Decimal,
    /// Today's counted value, in the challenge's metric.
    today_value: Decimal,
    #[schema(required)]
    shared_total: Option<Decimal>,
    /// Null when excluded.
    #[schema(required)]
    rank: Option<usize>,
    team_name: String,
    #[schema(required)]
    team_rank: Option<usize>,
    is_excluded: bool,
}

/// Returns everything that Home shows.
#[utoipa::path(
    get,
    path = "/home",
    tag = "home",
    responses((status = 200, description = "Home", body = Home)),
)]
pub async fn get_home(State(state): State<AppState>, caller: Caller) -> ApiResult<Json<Home>> {
    let now = state.clock.now();
    let today = caller.time_zone.to_date(now);
    let organization_today = caller.organization_time_zone.to_date(now);
    let week = DateRange::from_week_of(today);

    let (pool, member_id) = (&state.pool, caller.member_id);
    let challenges =
        queries::list_recent_challenges(pool, member_id, today - ENDED_CHALLENGE_RETENTION).await?;
    let boards = Board::load_all(&state, &caller, &challenges).await?;
    let daily_values = queries::list_daily_values(pool, member_id, week).await?;
    let launch_checklist = match caller.role {
        Role::Hr => find_launch_checklist(pool, caller.organization_id).await?,
        Role::Leader | Role::Employee => None,
    };

    let mut cards: Vec<_> = boards
        .iter()
        .filter_map(|board| build_card(board, &daily_values, today, organization_today))
        .collect();
    cards.sort_by_key(get_card_order);
    Ok(Json(Home {
        today,
        streak_days: achievements::load_streaks(pool, member_id, today)
            .await?
            .current_days,
        week: week
            .iter_dates()
            .map(|date| build_week_day(date, &boards, &daily_values))
            .collect(),
        challenges: cards,
        unread_notification_count: notifications::count_unread(pool, member_id).await?,
        launch_checklist,
    }))
}

fn find_value(daily_values: &[DailyValue], board: &Board<'_>, date: NaiveDate) -> Option<Decimal> {
    daily_values
        .iter()
        .find(|row| row.challenge_id == board.challenge.id && row.date == date)
        .map(|row| row.value)
}

fn build_week_day(date: NaiveDate, boards: &[Board<'_>], daily_values: &[DailyValue]) -> WeekDay {
    let progress_by_challenge = boards.iter().filter_map(|board| {
        let value = find_value(daily_values, board, date)?;
        Some(get_day_progress(
            board.challenge,
            board.get_view().participant_count,
            value,
        ))
    });
    WeekDay {
        date,
        progress: progress_by_challenge.max().unwrap_or_default(),
    }
}

/// Returns `None` for a challenge that the member has left.
fn build_card(
    board: &Board<'_>,
    daily_values: &[DailyValue],
    today: NaiveDate,
    organization_today: NaiveDate,
) -> Option<HomeChallenge> {
    let own = board.own.as_ref().filter(|own| own.participant.is_joined)?;
    let challenge = board.challenge;
    Some(HomeChallenge {
        id: challenge.id,
        title: challenge.title.clone(),
        kind: challenge.kind,
        metric: challenge.kind.metric(),
        goal_type: challenge.goal_type,
        goal: challenge.goal,
        daily_target: challenge.daily_target,
        scope: challenge.scope,
        state: challenge.get_state(organization_today),
        start_date: challenge.start_date,
        end_date: challenge.end_date,
        total: own.participant.total,
        today_value: find_value(daily_values, board, today).unwrap_or_default(),
        shared_total: board.get_shared_total(),
        rank: board.get_own_rank(),
        team_name: own.profile.team_name.clone(),
        team_rank: board.get_own_team().map(|team| team.rank),
        is_excluded: own.exclusion_reason.is_some(),
    })
}

fn get_card_order(card: &HomeChallenge) -> (u8, NaiveDate, Uuid) {
    let state_order = match card.state {
        ChallengeState::Active => 0,
        ChallengeState::Scheduled => 1,
        ChallengeState::Draft | ChallengeState::Ended => 2,
    };
    (state_order, card.end_date, card.id)
}
