use axum::extract::State;
use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries;
use crate::auth::Caller;
use crate::challenges::{self, Challenge, ChallengeKind, ChallengeResponse, ChallengeState};
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::totals::{self, MemberActivity};
use crate::{billing, leaderboards};

/// Joins a challenge, or resumes an earlier participation in it. Joining twice changes nothing.
#[utoipa::path(
    post,
    path = "/challenges/{id}/join",
    tag = "participations",
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The challenge", body = ChallengeResponse),
        (status = 403, description = "planExpired"),
        (status = 409, description = "challengeNotOpen"),
    ),
)]
pub async fn join_challenge(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<ChallengeResponse>> {
    change_participation(&state, &caller, challenge_id, Change::Join)
        .await
        .map(Json)
}

/// Leaves a challenge. Entries up to and including today still count.
#[utoipa::path(
    post,
    path = "/challenges/{id}/leave",
    tag = "participations",
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The challenge", body = ChallengeResponse),
        (status = 409, description = "challengeNotOpen"),
    ),
)]
pub async fn leave_challenge(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<ChallengeResponse>> {
    change_participation(&state, &caller, challenge_id, Change::Leave)
        .await
        .map(Json)
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum Change {
    Join,
    Leave,
}

async fn change_participation(
    state: &AppState,
    caller: &Caller,
    challenge_id: Uuid,
    change: Change,
) -> ApiResult<ChallengeResponse> {
    let now = state.clock.now();
    let today = caller.time_zone.to_date(now);
    let mut transaction = state.pool.begin().await?;
    let before = lock_activity_around(&mut transaction, caller, today).await?;
    let challenge = get_open_challenge(&mut transaction, caller, challenge_id, now).await?;
    if change == Change::Join {
        billing::ensure_plan_is_current(caller, now)?;
    }

    let join_date = get_join_date(&challenge, today);
    let mut after = before.clone();
    match (change, after.find_participation_mut(challenge_id)) {
        (Change::Join, Some(participation)) => {
            queries::resume_participation(&mut transaction, participation, join_date).await?;
        }
        (Change::Join, None) => {
            queries::insert_participation(&mut transaction, &before, challenge_id, join_date, now)
                .await?;
        }
        (Change::Leave, Some(participation)) => {
            queries::end_participation(&mut transaction, participation, today, now).await?;
        }
        (Change::Leave, None) => {}
    }
    totals::save_activity(&mut transaction, &before, &after, now).await?;
    transaction.commit().await?;

    leaderboards::publish_standings_change(state, caller.organization_id, challenge_id);
    state
        .events
        .publish(Audience::Member(caller.member_id), Event::Reminders);
    challenges::build_response(state, caller, challenge).await
}

/// A quiz is open by the organization's date, so a member whose `today` is already past its end
/// joins on its last date.
fn get_join_date(challenge: &Challenge, today: NaiveDate) -> NaiveDate {
    if challenge.kind == ChallengeKind::Quiz {
        today.min(challenge.end_date)
    } else {
        today
    }
}

/// Locks the caller's activity, with the entries that joining or leaving on `today` can affect.
/// Time zones differ by up to two dates: an entry can follow `today` if the member has since
/// travelled west, and [`get_join_date`] can precede it.
async fn lock_activity_around(
    connection: &mut PgConnection,
    caller: &Caller,
    today: NaiveDate,
) -> ApiResult<MemberActivity> {
    let dates: Vec<_> = (today - Days::new(2)).iter_days().take(5).collect();
    let mut activity = totals::lock_caller_activity(connection, caller).await?;
    totals::load_entries(connection, &mut activity, &dates, &[]).await?;
    Ok(activity)
}

/// Returns a challenge that the caller can see and that is scheduled or active.
async fn get_open_challenge(
    connection: &mut PgConnection,
    caller: &Caller,
    challenge_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Challenge> {
    let challenge = challenges::get_visible_challenge(connection, caller, challenge_id).await?;
    let detail = match challenges::get_current_state(&challenge, caller, now) {
        ChallengeState::Scheduled | ChallengeState::Active => return Ok(challenge),
        ChallengeState::Draft => "This challenge hasn't been published yet.",
        ChallengeState::Ended => "This challenge has ended.",
    };
    Err(ApiError::conflict("challengeNotOpen", detail))
}
