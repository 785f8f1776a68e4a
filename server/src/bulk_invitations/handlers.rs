use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::model::{InvitationBatch, InvitationPreview, InvitationRequest};
use super::roster::Roster;
use super::{queries, sending};
use crate::auth::HrAdmin;
use crate::billing::ensure_plan_is_current;
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;
use crate::teams;

/// Reads a list of addresses and reports what sending it would do. It stores nothing.
#[utoipa::path(
    post,
    path = "/invitations/preview",
    tag = "invitations",
    security(("bearer" = ["hr"])),
    request_body = InvitationRequest,
    responses(
        (status = 200, description = "The preview", body = InvitationPreview),
        (status = 409, description = "teamLimitReached"),
    ),
)]
pub async fn preview_invitations(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    request: ApiResult<Json<InvitationRequest>>,
) -> ApiResult<Json<InvitationPreview>> {
    let roster = parse_roster(request).await?;
    let team_ids_by_key = teams::lock_teams_by_key(&state.pool, caller.organization_id).await?;
    let new_teams = sending::list_new_teams(&roster.invitees, &team_ids_by_key)?;
    let daily_limit = sending::get_daily_limit(&caller, state.clock.now());
    Ok(Json(InvitationPreview::new(
        roster,
        new_teams,
        daily_limit.max_count,
    )))
}

/// Creates the list's missing teams and e-mails each valid address a single-use invite.
#[utoipa::path(
    post,
    path = "/invitations",
    tag = "invitations",
    security(("bearer" = ["hr"])),
    request_body = InvitationRequest,
    responses(
        (status = 202, description = "The invitations are queued", body = InvitationBatch),
        (status = 403, description = "planExpired"),
        (status = 409, description = "teamLimitReached, teamsChanged"),
    ),
)]
pub async fn send_invitations(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    request: ApiResult<Json<InvitationRequest>>,
) -> ApiResult<(StatusCode, Json<InvitationBatch>)> {
    let now = state.clock.now();
    ensure_plan_is_current(&caller, now)?;
    let roster = parse_roster(request).await?;
    if roster.invitees.is_empty() {
        return Err(ApiError::invalid_field(
            "text",
            "No row has a valid e-mail address.",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    let batch = sending::send_batch(
        &mut transaction,
        &state.config,
        &caller,
        &roster.invitees,
        now,
    )
    .await?;
    transaction.commit().await?;

    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Organization,
    );
    Ok((StatusCode::ACCEPTED, Json(batch)))
}

/// Lists the organization's sendings of invitations, newest first.
#[utoipa::path(
    get,
    path = "/invitations",
    tag = "invitations",
    security(("bearer" = ["hr"])),
    params(PageRequest),
    responses((status = 200, description = "A page of batches", body = Page<InvitationBatch>)),
)]
pub async fn list_invitation_batches(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    page: PageRequest,
) -> ApiResult<Json<Page<InvitationBatch>>> {
    let cursor = page.decode_cursor()?;
    let batches = queries::list_batches(
        &state.pool,
        caller.organization_id,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(
        page.build_page(batches, |batch| (batch.created_at, batch.id)),
    ))
}

/// Revokes a batch's unused invitations. Members who have joined stay.
#[utoipa::path(
    delete,
    path = "/invitations/{id}",
    tag = "invitations",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses((status = 204, description = "The batch is revoked")),
)]
pub async fn revoke_invitation_batch(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(batch_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::revoke_batch(
        &state.pool,
        caller.organization_id,
        batch_id,
        state.clock.now(),
    )
    .await?
    {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Parses on a blocking thread, since a long list takes tens of milliseconds.
async fn parse_roster(request: ApiResult<Json<InvitationRequest>>) -> ApiResult<Roster> {
    let Json(request) = request.map_err(describe_oversized_list)?;
    tokio::task::spawn_blocking(move || Roster::parse(&request.text))
        .await
        .map_err(anyhow::Error::from)?
        .map_err(|message| ApiError::invalid_field("text", message))
}

/// The extractor's own message names the default body limit, which these routes raise.
fn describe_oversized_list(error: ApiError) -> ApiError {
    match error.get_status_and_code() {
        (status @ StatusCode::PAYLOAD_TOO_LARGE, code) => ApiError::refusal(
            status,
            code,
            "A list can be at most 4 MB. Keep only its address and team columns.",
        ),
        _ => error,
    }
}
