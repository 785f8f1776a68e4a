//! Plans. Organizations pay by invoice, so only the operator's command extends a subscription.

mod handlers;
mod notices;
mod plan;
mod queries;
mod subscription;

use chrono::{DateTime, Utc};
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::notices::send_plan_notices;
pub use self::plan::{Plan, PlanStatus, TRIAL_DURATION};
pub use self::subscription::extend_subscription;
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::request_subscription))
}

/// Fails with `planExpired` when the plan of the caller's organization is expired at `now`.
pub fn ensure_plan_is_current(caller: &Caller, now: DateTime<Utc>) -> ApiResult<()> {
    if Plan::from(caller).get_status(now) == PlanStatus::Expired {
        return Err(ApiError::forbidden(
            "planExpired",
            "Ask your HR admin to renew",
        ));
    }
    Ok(())
}
