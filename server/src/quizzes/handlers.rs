use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::model::{Quiz, QuizAttempt, QuizAttemptRequest, QuizQuestion};
use super::queries;
use super::question::{REMOVED_QUESTION_TEXT, score_answers};
use crate::auth::Caller;
use crate::challenges::{self, Challenge, ChallengeKind, ChallengeState};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::{entries, leaderboards};

/// Returns the questions of a quiz challenge and the caller's attempt.
#[utoipa::path(
    get,
    path = "/quiz/{id}",
    tag = "quizzes",
    params(("id" = Uuid, Path, description = "The challenge's id")),
    responses((status = 200, description = "The quiz", body = Quiz)),
)]
pub async fn get_quiz(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
) -> ApiResult<Json<Quiz>> {
    let challenge = get_quiz_challenge(&state, &caller, challenge_id).await?;
    let challenge_state = challenges::get_current_state(&challenge, &caller, state.clock.now());
    let attempt = queries::find_attempt(&state.pool, challenge_id, caller.member_id).await?;

    let is_editor = challenges::is_editor(&challenge, &caller);
    let (is_open, has_ended) = (
        challenge_state == ChallengeState::Active,
        challenge_state == ChallengeState::Ended,
    );
    let mut questions = if is_editor || is_open || has_ended {
        let includes_answers = is_editor || (has_ended && attempt.is_some());
        queries::list_displayed_questions(&state.pool, challenge_id, includes_answers).await?
    } else {
        Vec::new()
    };
    if let Some(attempt) = &attempt {
        accept_credited_answers(&mut questions, attempt);
    }
    Ok(Json(Quiz {
        challenge_id,
        title: challenge.title,
        is_open,
        questions,
        attempt,
    }))
}

/// Scores and stores the caller's only attempt at a quiz.
#[utoipa::path(
    post,
    path = "/quiz/{id}/attempt",
    tag = "quizzes",
    params(("id" = Uuid, Path, description = "The challenge's id")),
    request_body = QuizAttemptRequest,
    responses(
        (status = 201, description = "The attempt", body = QuizAttempt),
        (status = 409, description = "quizNotOpen, quizAlreadySubmitted, notJoined"),
    ),
)]
pub async fn submit_quiz_attempt(
    State(state): State<AppState>,
    caller: Caller,
    Path(challenge_id): Path<Uuid>,
    Json(QuizAttemptRequest { answers }): Json<QuizAttemptRequest>,
) -> ApiResult<(StatusCode, Json<QuizAttempt>)> {
    let now = state.clock.now();
    let challenge = get_quiz_challenge(&state, &caller, challenge_id).await?;
    if challenges::get_current_state(&challenge, &caller, now) != ChallengeState::Active {
        return Err(ApiError::conflict("quizNotOpen", "This quiz isn't open."));
    }
    let questions = queries::list_questions(&state.pool, challenge_id).await?;
    let score = score_answers(&questions, &answers)
        .map_err(|message| ApiError::invalid_field("answers", message))?;

    let mut transaction = state.pool.begin().await?;
    entries::record_quiz_score(&mut transaction, &caller, challenge_id, score, now).await?;
    let attempt = queries::insert_attempt(
        &mut transaction,
        &challenge,
        caller.member_id,
        &answers,
        score,
        now,
    )
    .await?
    .ok_or_else(|| {
        ApiError::conflict("quizAlreadySubmitted", "You have already taken this quiz.")
    })?;
    transaction.commit().await?;

    leaderboards::publish_standings_change(&state, caller.organization_id, challenge_id);
    Ok((StatusCode::CREATED, Json(attempt)))
}

/// Makes the review mark the chosen option of a removed question as correct, as far as
/// `attempt.score` credits it. A score that was final before the removal does not.
fn accept_credited_answers(questions: &mut [QuizQuestion], attempt: &QuizAttempt) {
    let (correct_answers, wrong_answers): (Vec<_>, Vec<_>) = questions
        .iter_mut()
        .zip(attempt.answers.iter().copied())
        .filter(|(question, _)| question.correct_index.is_some())
        .partition(|(question, answer)| question.correct_index == Some(*answer));
    let credited_count = usize::try_from(attempt.score)
        .unwrap_or_default()
        .saturating_sub(correct_answers.len());
    let credited_answers = wrong_answers
        .into_iter()
        .filter(|(question, _)| question.text == REMOVED_QUESTION_TEXT)
        .take(credited_count);
    for (question, answer) in credited_answers {
        question.correct_index = Some(answer);
    }
}

async fn get_quiz_challenge(
    state: &AppState,
    caller: &Caller,
    challenge_id: Uuid,
) -> ApiResult<Challenge> {
    let challenge = challenges::get_visible_challenge(&state.pool, caller, challenge_id).await?;
    if challenge.kind == ChallengeKind::Quiz {
        Ok(challenge)
    } else {
        Err(ApiError::NotFound)
    }
}
