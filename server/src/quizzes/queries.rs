use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::Question;
use super::model::{QuizAttempt, QuizQuestion};
use crate::challenges::Challenge;

pub async fn list_questions(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
) -> sqlx::Result<Vec<Question>> {
    sqlx::query_as!(
        Question,
        "SELECT text, options, correct_index FROM quiz_questions
         WHERE challenge_id = $1
         ORDER BY question_index",
        challenge_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_displayed_questions(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
    includes_answers: bool,
) -> sqlx::Result<Vec<QuizQuestion>> {
    sqlx::query_as!(
        QuizQuestion,
        "SELECT id, text, options, CASE WHEN $2 THEN correct_index END AS correct_index
         FROM quiz_questions
         WHERE challenge_id = $1
         ORDER BY question_index",
        challenge_id,
        includes_answers,
    )
    .fetch_all(executor)
    .await
}

pub async fn replace_questions(
    connection: &mut PgConnection,
    challenge: &Challenge,
    questions: &[Question],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM quiz_questions WHERE challenge_id = $1",
        challenge.id
    )
    .execute(&mut *connection)
    .await?;
    for (question_index, question) in (0..).zip(questions) {
        sqlx::query!(
            "INSERT INTO quiz_questions
                 (id, organization_id, challenge_id, question_index, text, options, correct_index)
             VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)",
            challenge.organization_id,
            challenge.id,
            question_index,
            question.text,
            &question.options,
            question.correct_index,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

pub async fn find_attempt(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<QuizAttempt>> {
    sqlx::query_as!(
        QuizAttempt,
        "SELECT answers, score, submitted_at FROM quiz_attempts
         WHERE challenge_id = $1 AND member_id = $2",
        challenge_id,
        member_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns `None` if the member already has an attempt.
pub async fn insert_attempt(
    connection: &mut PgConnection,
    challenge: &Challenge,
    member_id: Uuid,
    answers: &[i32],
    score: i32,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<QuizAttempt>> {
    sqlx::query_as!(
        QuizAttempt,
        "INSERT INTO quiz_attempts
             (id, organization_id, challenge_id, member_id, answers, score, submitted_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)
         ON CONFLICT (member_id, challenge_id) DO NOTHING
         RETURNING answers, score, submitted_at",
        challenge.organization_id,
        challenge.id,
        member_id,
        answers,
        score,
        now,
    )
    .fetch_optional(connection)
    .await
}

pub struct MemberAttempt {
    pub member_id: Uuid,
    pub answers: Vec<i32>,
    pub score: i32,
}

pub async fn list_attempts(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
) -> sqlx::Result<Vec<MemberAttempt>> {
    sqlx::query_as!(
        MemberAttempt,
        "SELECT member_id, answers, score FROM quiz_attempts WHERE challenge_id = $1",
        challenge_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns `false`, and changes nothing, if the attempt already has at least `score`.
pub async fn raise_attempt_score(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    member_id: Uuid,
    score: i32,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE quiz_attempts SET score = $3
         WHERE challenge_id = $1 AND member_id = $2 AND score < $3",
        challenge_id,
        member_id,
        score,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
