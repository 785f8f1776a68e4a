//! The routes that create, change, publish and delete challenges.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::access::{get_current_state, get_owning_team, get_visible_challenge, is_editor};
use super::definition::{ChallengeDefinition, CreateChallengeRequest, UpdateChallengeRequest};
use super::response::{ChallengeResponse, build_response};
use super::shared_goal::ensure_shared_goal_is_reachable;
use super::validation::{ensure_fields_are_editable, validate_definition};
use super::{Challenge, ChallengeState, queries};
use crate::auth::{Caller, Leader};
use crate::billing::ensure_plan_is_current;
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path};
use crate::quizzes;
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::totals;

const CREATION_LIMIT: RateLimit = RateLimit {
    name: "createChallenge",
    max_count: 200,
    window: TimeDelta::days(1),
};

/// Creates a draft, or with `publish` a published challenge.
#[utoipa::path(
    post,
    path = "/challenges",
    tag = "challenges",
    security(("bearer" = ["leader"])),
    request_body = CreateChallengeRequest,
    responses(
        (status = 201, description = "The challenge", body = ChallengeResponse),
        (status = 403, description = "planExpired, scopeNotAllowed"),
    ),
)]
pub async fn create_challenge(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Json(request): Json<CreateChallengeRequest>,
) -> ApiResult<(StatusCode, Json<ChallengeResponse>)> {
    let now = state.clock.now();
    let today = caller.organization_time_zone.to_date(now);
    ensure_plan_is_current(&caller, now)?;
    let should_publish = request.publish.unwrap_or_default();
    let definition = ChallengeDefinition::from(request);
    let team_id = get_owning_team(definition.scope, &caller)?;
    let definition = validate_definition(&definition, today, today)?;

    let mut transaction = state.pool.begin().await?;
    CREATION_LIMIT
        .consume(&mut *transaction, caller.member_id, now)
        .await?;
    let id = Uuid::new_v4();
    let mut challenge =
        queries::upsert_challenge(&mut transaction, &caller, id, team_id, &definition, now).await?;
    ensure_shared_goal_is_reachable(&mut transaction, &challenge, today).await?;
    quizzes::replace_questions(&mut transaction, &challenge, &definition.questions).await?;
    if should_publish {
        challenge = queries::publish_challenge(&mut transaction, id, team_id, now).await?;
    }
    transaction.commit().await?;

    publish_change_event(&state, &challenge);
    Ok((
        StatusCode::CREATED,
        Json(build_response(&state, &caller, challenge).await?),
    ))
}

/// Changes a challenge. An active one takes only a new title and goal.
#[utoipa::path(
    patch,
    path = "/challenges/{id}",
    tag = "challenges",
    security(("bearer" = ["leader"])),
    params(("id" = Uuid, Path)),
    request_body = UpdateChallengeRequest,
    responses(
        (status = 200, description = "The challenge", body = ChallengeResponse),
        (status = 409, description = "challengeEnded"),
    ),
)]
pub async fn update_challenge(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateChallengeRequest>,
) -> ApiResult<Json<ChallengeResponse>> {
    let now = state.clock.now();
    let today = caller.organization_time_zone.to_date(now);
    let mut transaction = state.pool.begin().await?;
    totals::lock_organization(&mut transaction, caller.organization_id).await?;
    let stored = lock_editable_challenge(&mut transaction, &caller, id).await?;
    let stored_state = get_current_state(&stored, &caller, now);
    if stored_state == ChallengeState::Ended {
        return Err(ApiError::conflict(
            "challengeEnded",
            "An ended challenge can't be edited.",
        ));
    }

    let stored_definition = load_definition(&mut transaction, &stored).await?;
    let definition = request.apply_to(stored_definition.clone());
    let team_id = get_owning_team(definition.scope, &caller)?;
    let publication_date = caller
        .organization_time_zone
        .to_date(stored.published_at.unwrap_or(now));
    let definition = validate_definition(&definition, today, publication_date)?;
    let changed_fields = definition.list_changed_fields(&stored_definition);
    if stored_state != ChallengeState::Draft {
        let usage = queries::get_usage(&mut transaction, id).await?;
        ensure_fields_are_editable(&changed_fields, stored_state, &usage)?;
    }

    // An HR admin from another team can be an editor, and does not move the challenge.
    let team_id = if changed_fields.contains(&"scope") {
        team_id
    } else {
        stored.team_id
    };
    let challenge =
        queries::upsert_challenge(&mut transaction, &caller, id, team_id, &definition, now).await?;
    // The audience can have shrunk since the goal was set, which must not block an edit of text.
    if changed_fields
        .iter()
        .any(|&field| !matches!(field, "title" | "description" | "prize"))
    {
        ensure_shared_goal_is_reachable(&mut transaction, &challenge, publication_date).await?;
    }
    if changed_fields.contains(&"goal") {
        totals::refresh_goal_met(&mut transaction, &challenge, now).await?;
    }
    if changed_fields.contains(&"questions") {
        quizzes::replace_questions(&mut transaction, &challenge, &definition.questions).await?;
    }
    transaction.commit().await?;

    publish_change_event(&state, &challenge);
    Ok(Json(build_response(&state, &caller, challenge).await?))
}

/// Publishes a draft. A challenge that is already published is returned unchanged.
#[utoipa::path(
    post,
    path = "/challenges/{id}/publish",
    tag = "challenges",
    security(("bearer" = ["leader"])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The challenge", body = ChallengeResponse),
        (status = 403, description = "planExpired, scopeNotAllowed"),
    ),
)]
pub async fn publish_challenge(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ChallengeResponse>> {
    let now = state.clock.now();
    let today = caller.organization_time_zone.to_date(now);
    let mut transaction = state.pool.begin().await?;
    let mut challenge = lock_editable_challenge(&mut transaction, &caller, id).await?;
    if challenge.published_at.is_none() {
        ensure_plan_is_current(&caller, now)?;
        // The date, and the author's role and team, can have changed since the draft was saved.
        let team_id = get_owning_team(challenge.scope, &caller)?;
        let definition = load_definition(&mut transaction, &challenge).await?;
        validate_definition(&definition, today, today)?;
        challenge = queries::publish_challenge(&mut transaction, id, team_id, now).await?;
        ensure_shared_goal_is_reachable(&mut transaction, &challenge, today).await?;
    }
    transaction.commit().await?;

    publish_change_event(&state, &challenge);
    Ok(Json(build_response(&state, &caller, challenge).await?))
}

/// Deletes a draft.
#[utoipa::path(
    delete,
    path = "/challenges/{id}",
    tag = "challenges",
    security(("bearer" = ["leader"])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 204, description = "The draft is deleted"),
        (status = 409, description = "challengePublished"),
    ),
)]
pub async fn delete_challenge(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let challenge = lock_editable_challenge(&mut transaction, &caller, id).await?;
    if challenge.published_at.is_some() {
        return Err(ApiError::conflict(
            "challengePublished",
            "Only a draft can be deleted.",
        ));
    }
    queries::delete_challenge(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn lock_editable_challenge(
    connection: &mut PgConnection,
    caller: &Caller,
    challenge_id: Uuid,
) -> ApiResult<Challenge> {
    queries::lock_challenge(connection, caller.organization_id, challenge_id).await?;
    let challenge = get_visible_challenge(connection, caller, challenge_id).await?;
    if is_editor(&challenge, caller) {
        Ok(challenge)
    } else {
        Err(ApiError::Forbidden)
    }
}

async fn load_definition(
    connection: &mut PgConnection,
    challenge: &Challenge,
) -> sqlx::Result<ChallengeDefinition> {
    let questions = quizzes::list_questions(connection, challenge.id).await?;
    Ok(ChallengeDefinition::from_challenge(challenge, questions))
}

fn publish_change_event(state: &AppState, challenge: &Challenge) {
    if challenge.published_at.is_some() {
        let audience = Audience::Organization(challenge.organization_id);
        state.events.publish(
            audience,
            Event::Challenge {
                challenge_id: challenge.id,
            },
        );
    }
}
