use axum::extract::State;
use axum::http::StatusCode;

use super::model::NotificationPage;
use super::queries;
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::http::Json;
use crate::pagination::PageRequest;
use crate::state::AppState;

/// Lists the caller's notifications of the last 90 days, newest first.
#[utoipa::path(
    get,
    path = "/notifications",
    tag = "notifications",
    params(PageRequest),
    responses((status = 200, description = "A page of the inbox", body = NotificationPage)),
)]
pub async fn list_notifications(
    State(state): State<AppState>,
    caller: Caller,
    page: PageRequest,
) -> ApiResult<Json<NotificationPage>> {
    let cursor = page.decode_cursor()?;
    let rows = queries::list_notifications(
        &state.pool,
        caller.member_id,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    let notifications = page.build_page(rows, |row| (row.created_at, row.id));
    Ok(Json(NotificationPage {
        items: notifications.items,
        next_cursor: notifications.next_cursor,
        unread_count: queries::count_unread(&state.pool, caller.member_id).await?,
    }))
}

/// Marks all of the caller's notifications as read.
#[utoipa::path(
    post,
    path = "/notifications/read",
    tag = "notifications",
    responses((status = 204, description = "Nothing is unread")),
)]
pub async fn mark_notifications_read(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<StatusCode> {
    queries::mark_all_read(&state.pool, caller.member_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
