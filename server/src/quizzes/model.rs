use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quiz {
    pub challenge_id: Uuid,
    pub title: String,
    /// Whether the challenge is active, so that attempts are accepted.
    pub is_open: bool,
    /// Empty until the challenge starts, except for its editors.
    pub questions: Vec<QuizQuestion>,
    /// The caller's attempt.
    #[schema(required)]
    pub attempt: Option<QuizAttempt>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizQuestion {
    pub id: Uuid,
    pub text: String,
    pub options: Vec<String>,
    /// Present for the challenge's editors and, once it has ended, for those who took the quiz.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub correct_index: Option<i32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizAttempt {
    pub answers: Vec<i32>,
    /// The number of correct answers.
    pub score: i32,
    pub submitted_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct QuizAttemptRequest {
    /// The index of the chosen option for each question, in order.
    pub answers: Vec<i32>,
}
