//! Who can open and edit a challenge.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Challenge, ChallengeScope, ChallengeState, queries};
use crate::auth::{Caller, Role};
use crate::error::{ApiError, ApiResult};

/// Fails with 404 unless the challenge is one that the caller can open.
pub async fn get_visible_challenge(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    challenge_id: Uuid,
) -> ApiResult<Challenge> {
    queries::find_visible_challenge(executor, caller, challenge_id)
        .await?
        .ok_or(ApiError::NotFound)
}

/// The state of `challenge` at `now`, in the time zone of the caller's organization.
pub fn get_current_state(
    challenge: &Challenge,
    caller: &Caller,
    now: DateTime<Utc>,
) -> ChallengeState {
    challenge.get_state(caller.organization_time_zone.to_date(now))
}

/// Whether the caller, who can open `challenge`, is one of its editors.
pub fn is_editor(challenge: &Challenge, caller: &Caller) -> bool {
    match caller.role {
        Role::Hr => true,
        Role::Leader => {
            challenge.published_at.is_none() || challenge.team_id == Some(caller.team_id)
        }
        Role::Employee => false,
    }
}

/// The team that owns a challenge with `scope` that the caller creates.
pub fn get_owning_team(scope: ChallengeScope, caller: &Caller) -> ApiResult<Option<Uuid>> {
    match (scope, caller.role) {
        (ChallengeScope::Team, _) => Ok(Some(caller.team_id)),
        (ChallengeScope::Org, Role::Hr) => Ok(None),
        (ChallengeScope::Org, _) => Err(ApiError::forbidden(
            "scopeNotAllowed",
            "Only an HR admin can create a challenge for the whole organization.",
        )),
    }
}
