use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use uuid::Uuid;

use super::model::{CheerRequest, CheerSummary};
use super::queries::{self, NewCheer};
use crate::auth::Caller;
use crate::challenges::get_visible_challenge;
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::feed::{self, FeedContent};
use crate::http::{Json, Path};
use crate::notifications::{NewNotification, NotificationContent, create_notification};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const SENDER_LIMIT: RateLimit = RateLimit {
    name: "sendCheer",
    max_count: 60,
    window: TimeDelta::hours(1),
};
/// Keyed on the sender and the recipient, so that nobody can flood one inbox.
const TEAMMATE_LIMIT: RateLimit = RateLimit {
    name: "cheerTeammate",
    max_count: 3,
    window: TimeDelta::days(1),
};

/// Sets the caller's reaction to a feed item. The first one reaches the inbox of the member whom
/// the item is about.
#[utoipa::path(
    post,
    path = "/challenges/{id}/feed/{itemId}/cheers",
    tag = "cheers",
    params(("id" = Uuid, Path), ("itemId" = Uuid, Path)),
    request_body = CheerRequest,
    responses(
        (status = 200, description = "The item's cheers", body = CheerSummary),
        (status = 409, description = "ownCheer"),
    ),
)]
pub async fn cheer_feed_item(
    State(state): State<AppState>,
    caller: Caller,
    Path((challenge_id, item_id)): Path<(Uuid, Uuid)>,
    Json(CheerRequest { reaction }): Json<CheerRequest>,
) -> ApiResult<Json<CheerSummary>> {
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    let event = feed::find_event(&state, &caller, &challenge, item_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let recipient_id = match event.content {
        FeedContent::GoalMet { member_id, .. }
        | FeedContent::MemberLeadChange { member_id, .. } => Some(member_id),
        _ => None,
    };
    let cheer = NewCheer {
        recipient_id,
        feed_item_id: Some(item_id),
        reaction,
    };
    send_cheer(&state, &caller, &cheer, Some(challenge_id)).await?;
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Feed { challenge_id },
    );

    let mut summaries =
        queries::summarize_cheers(&state.pool, caller.member_id, &[item_id]).await?;
    Ok(Json(summaries.remove(&item_id).unwrap_or_default()))
}

/// Sends a cheer to the inbox of a member of the caller's team.
#[utoipa::path(
    post,
    path = "/members/{id}/cheers",
    tag = "cheers",
    params(("id" = Uuid, Path)),
    request_body = CheerRequest,
    responses(
        (status = 204, description = "The cheer is sent"),
        (status = 409, description = "notTeammate, ownCheer"),
    ),
)]
pub async fn cheer_teammate(
    State(state): State<AppState>,
    caller: Caller,
    Path(member_id): Path<Uuid>,
    Json(CheerRequest { reaction }): Json<CheerRequest>,
) -> ApiResult<StatusCode> {
    let team_id = queries::find_member_team(&state.pool, caller.organization_id, member_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if team_id != caller.team_id {
        return Err(ApiError::conflict(
            "notTeammate",
            "You can cheer people in your own team.",
        ));
    }
    let cheer = NewCheer {
        recipient_id: Some(member_id),
        feed_item_id: None,
        reaction,
    };
    send_cheer(&state, &caller, &cheer, None).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn send_cheer(
    state: &AppState,
    sender: &Caller,
    cheer: &NewCheer,
    challenge_id: Option<Uuid>,
) -> ApiResult<()> {
    if cheer.recipient_id == Some(sender.member_id) {
        return Err(ApiError::conflict(
            "ownCheer",
            "Save your cheers for someone else.",
        ));
    }
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    SENDER_LIMIT
        .consume(&mut *transaction, sender.member_id, now)
        .await?;
    if let (Some(recipient_id), None) = (cheer.recipient_id, cheer.feed_item_id) {
        let key = format!("{}:{recipient_id}", sender.member_id);
        TEAMMATE_LIMIT.consume(&mut *transaction, key, now).await?;
    }
    let is_new = queries::upsert_cheer(&mut transaction, sender, cheer, now).await?;
    let notified_id = cheer.recipient_id.filter(|_| is_new);
    if let Some(recipient_id) = notified_id {
        let notification = NewNotification {
            organization_id: sender.organization_id,
            member_ids: &[recipient_id],
            challenge_id,
            content: NotificationContent::Cheer {
                sender_id: sender.member_id,
                reaction: cheer.reaction,
            },
        };
        create_notification(&mut transaction, &notification, now).await?;
    }
    transaction.commit().await?;

    if let Some(recipient_id) = notified_id {
        state
            .events
            .publish(Audience::Member(recipient_id), Event::Inbox);
    }
    Ok(())
}
