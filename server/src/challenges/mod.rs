//! Challenges: kinds, states, editing, visibility and browsing.

mod access;
mod browse;
mod definition;
mod editing;
mod kind;
mod model;
mod queries;
mod response;
mod shared_goal;
mod validation;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::access::{get_current_state, get_visible_challenge, is_editor};
pub use self::kind::{ChallengeKind, Metric};
pub use self::model::{
    Challenge, ChallengeScope, ChallengeState, GoalType, LATE_ENTRY_PERIOD, Scoring, get_final_at,
};
pub use self::response::{ChallengeResponse, build_response};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(browse::list_challenges, editing::create_challenge))
        .routes(routes!(
            browse::get_challenge,
            editing::update_challenge,
            editing::delete_challenge
        ))
        .routes(routes!(editing::publish_challenge))
}
