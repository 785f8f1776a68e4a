//! Prizes and their claim codes. HR learns who a winner is only when the winner hands over a code.

mod awarding;
mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::awarding::award_prizes;
pub use self::model::{Award, OwnPrize};
pub use self::queries::find_own_prize;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::verify_claim_code))
        .routes(routes!(handlers::redeem_prize))
}
