//! Strava's webhook. Its events are unsigned, so a secret in the path authenticates them.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{activity::StravaId, queries};
use crate::{
    connections::ConnectionStatus,
    entries,
    error::{ApiError, ApiResult},
    event_stream::{Audience, Event},
    http::{Json, Path, Query},
    jobs::{self, Job},
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct SubscriptionRequest {
    #[serde(rename = "hub.verify_token")]
    verify_token: String,
    #[serde(rename = "hub.challenge")]
    challenge: String,
}

#[derive(Serialize, ToSchema)]
pub(super) struct StravaSubscriptionConfirmation {
    #[serde(rename = "hub.challenge")]
    challenge: String,
}

/// Answers the challenge that Strava sends when the operator creates the subscription.
#[utoipa::path(
    get,
    path = "/strava/webhook/{secret}",
    tag = "strava",
    security(()),
    params(("secret" = String, Path), SubscriptionRequest),
    responses((status = 200, body = StravaSubscriptionConfirmation)),
)]
pub(super) async fn confirm_strava_subscription(
    State(state): State<AppState>,
    Path(secret): Path<String>,
    Query(request): Query<SubscriptionRequest>,
) -> ApiResult<Json<StravaSubscriptionConfirmation>> {
    verify_secret(&state, &secret)?;
    verify_secret(&state, &request.verify_token)?;
    Ok(Json(StravaSubscriptionConfirmation {
        challenge: request.challenge,
    }))
}

#[derive(Deserialize, ToSchema)]
pub(super) struct StravaEvent {
    object_type: String,
    owner_id: StravaId,
    #[serde(default)]
    #[schema(value_type = Object)]
    updates: serde_json::Value,
}

impl StravaEvent {
    fn is_deauthorization(&self) -> bool {
        self.object_type == "athlete" && self.updates["authorized"] == "false"
    }
}

/// On a deauthorization, sets the athlete's connection to `error` and erases their Strava entries.
///
/// Other events are acknowledged and ignored, because the phone's next sync lists the change.
#[utoipa::path(
    post,
    path = "/strava/webhook/{secret}",
    tag = "strava",
    security(()),
    params(("secret" = String, Path)),
    request_body = StravaEvent,
    responses((status = 200)),
)]
pub(super) async fn receive_strava_event(
    State(state): State<AppState>,
    Path(secret): Path<String>,
    Json(event): Json<StravaEvent>,
) -> ApiResult<StatusCode> {
    verify_secret(&state, &secret)?;
    if event.is_deauthorization() {
        let mut transaction = state.pool.begin().await?;
        let athlete_id = String::from(event.owner_id);
        // Strava allows two seconds for the response, so a job erases the entries.
        for member in queries::mark_athlete_revoked(&mut *transaction, &athlete_id).await? {
            let job = Job::EraseRevokedAthlete {
                organization_id: member.organization_id,
                member_id: member.member_id,
            };
            jobs::enqueue(&mut transaction, job).await?;
        }
        transaction.commit().await?;
    }
    Ok(StatusCode::OK)
}

/// Does nothing for a member who has since disconnected or been deleted, whose entries are gone.
pub async fn erase_revoked_athlete(
    state: &AppState,
    organization_id: Uuid,
    member_id: Uuid,
) -> anyhow::Result<()> {
    if queries::lock_status(&state.pool, member_id).await? != ConnectionStatus::Disconnected {
        entries::erase_strava_entries(state, organization_id, member_id).await?;
    }
    state
        .events
        .publish(Audience::Member(member_id), Event::Resync);
    Ok(())
}

fn verify_secret(state: &AppState, presented: &str) -> ApiResult<()> {
    let expected = state
        .strava
        .as_ref()
        .and_then(|client| client.config.webhook_secret.as_ref());
    // Comparing digests keeps the comparison's duration independent of the secret.
    match expected {
        Some(expected) if Sha256::digest(expected) == Sha256::digest(presented) => Ok(()),
        _ => Err(ApiError::NotFound),
    }
}
