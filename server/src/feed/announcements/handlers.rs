use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, NewAnnouncement};
use crate::auth::Leader;
use crate::challenges::{get_visible_challenge, is_editor};
use crate::cheers::CheerSummary;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::event_stream::{Audience, Event};
use crate::feed::events::find_event;
use crate::feed::model::FeedItem;
use crate::http::{Json, Path};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::validate_multiline_text;

const TEXT_LENGTH: RangeInclusive<usize> = 1..=500;
const MAX_SCHEDULE_DAYS: i64 = 400;
const CREATION_LIMIT: RateLimit = RateLimit {
    name: "createAnnouncement",
    max_count: 60,
    window: TimeDelta::hours(1),
};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateAnnouncementRequest {
    #[schema(min_length = 1, max_length = 500)]
    text: String,
    /// When to post it. The default is now.
    publish_at: Option<DateTime<Utc>>,
}

/// Posts or schedules an announcement. In a challenge that is not their team's own, a leader
/// addresses only their team.
#[utoipa::path(
    post,
    path = "/challenges/{id}/announcements",
    tag = "feed",
    security(("bearer" = ["leader"])),
    params(("id" = Uuid, Path)),
    request_body = CreateAnnouncementRequest,
    responses(
        (status = 201, description = "The announcement", body = FeedItem),
        (status = 409, description = "challengeNotPublished"),
    ),
)]
pub async fn create_announcement(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Path(challenge_id): Path<Uuid>,
    Json(request): Json<CreateAnnouncementRequest>,
) -> ApiResult<(StatusCode, Json<FeedItem>)> {
    let now = state.clock.now();
    let challenge = get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    if challenge.published_at.is_none() {
        return Err(ApiError::conflict(
            "challengeNotPublished",
            "Publish the challenge first.",
        ));
    }
    let mut errors = FieldErrors::default();
    let text = validate_multiline_text(&request.text, "Announcement", TEXT_LENGTH);
    let announcement = NewAnnouncement {
        challenge_id,
        team_id: (!is_editor(&challenge, &caller)).then_some(caller.team_id),
        text: errors.check("text", text),
        publish_at: errors.check("publishAt", validate_publish_time(request.publish_at, now)),
    };
    errors.into_result()?;

    CREATION_LIMIT
        .consume(&state.pool, caller.member_id, now)
        .await?;
    let id = queries::insert_announcement(&state.pool, &caller, &announcement, now).await?;
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Feed { challenge_id },
    );
    let event = find_event(&state, &caller, &challenge, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    Ok((
        StatusCode::CREATED,
        Json(FeedItem::new(event, CheerSummary::default())),
    ))
}

/// Deletes an announcement: the caller's own, or any for an HR admin.
#[utoipa::path(
    delete,
    path = "/announcements/{id}",
    tag = "feed",
    security(("bearer" = ["leader"])),
    params(("id" = Uuid, Path)),
    responses((status = 204, description = "The announcement is deleted")),
)]
pub async fn delete_announcement(
    State(state): State<AppState>,
    Leader(caller): Leader,
    Path(announcement_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let challenge_id = queries::delete_announcement(&state.pool, &caller, announcement_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Feed { challenge_id },
    );
    Ok(StatusCode::NO_CONTENT)
}

fn validate_publish_time(
    publish_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>, String> {
    let publish_at = publish_at.unwrap_or(now);
    if (now..=now + TimeDelta::days(MAX_SCHEDULE_DAYS)).contains(&publish_at) {
        Ok(publish_at)
    } else {
        Err(format!(
            "Choose a time in the next {MAX_SCHEDULE_DAYS} days."
        ))
    }
}
