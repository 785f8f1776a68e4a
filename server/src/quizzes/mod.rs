//! Quizzes: their questions, and each member's single attempt.

mod handlers;
mod model;
mod queries;
mod question;
mod rescoring;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::queries::{list_questions, replace_questions};
pub use self::question::{Question, REMOVED_QUESTION_TEXT, validate_questions};
pub use self::rescoring::rescore_attempts;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_quiz))
        .routes(routes!(handlers::submit_quiz_attempt))
}
