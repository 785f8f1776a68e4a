use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use uuid::Uuid;

use super::model::{
    ContentKind, ContentReport, ModerationAction, ReportContentRequest, ResolveContentReportRequest,
};
use super::queries;
use super::removal::remove_content;
use crate::auth::{Caller, HrAdmin};
use crate::challenges::get_visible_challenge;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::leaderboards;
use crate::pagination::{Page, PageRequest};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const REPORT_LIMIT: RateLimit = RateLimit {
    name: "reportContent",
    max_count: 20,
    window: TimeDelta::days(1),
};

/// Reports an alias or a text to the HR admins, who are not told by whom.
#[utoipa::path(
    post,
    path = "/content-reports",
    tag = "moderation",
    request_body = ReportContentRequest,
    responses((status = 204, description = "The report is recorded")),
)]
pub async fn report_content(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<ReportContentRequest>,
) -> ApiResult<StatusCode> {
    let content = queries::find_content(&state.pool, caller.organization_id, request.target_id)
        .await?
        .filter(|content| content.kind == request.kind)
        .ok_or(ApiError::NotFound)?;
    if let Some(challenge_id) = content.challenge_id {
        get_visible_challenge(&state.pool, &caller, challenge_id).await?;
    }
    let now = state.clock.now();
    REPORT_LIMIT
        .consume(&state.pool, caller.member_id, now)
        .await?;
    queries::insert_report(&state.pool, &caller, &content, now).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the reported aliases and texts, oldest report first.
#[utoipa::path(
    get,
    path = "/content-reports",
    tag = "moderation",
    security(("bearer" = ["hr"])),
    params(PageRequest),
    responses((status = 200, description = "A page of reports", body = Page<ContentReport>)),
)]
pub async fn list_content_reports(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    page: PageRequest,
) -> ApiResult<Json<Page<ContentReport>>> {
    let cursor = page.decode_cursor()?;
    let reports = queries::list_reports(
        &state.pool,
        caller.organization_id,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(page.build_page(reports, |report| {
        (report.first_reported_at, report.id)
    })))
}

/// Closes the reports of one alias or text, removing it or keeping it.
#[utoipa::path(
    post,
    path = "/content-reports/{id}/resolve",
    tag = "moderation",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    request_body = ResolveContentReportRequest,
    responses((status = 204, description = "The reports are closed")),
)]
pub async fn resolve_content_report(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(content_id): Path<Uuid>,
    Json(request): Json<ResolveContentReportRequest>,
) -> ApiResult<StatusCode> {
    let organization_id = caller.organization_id;
    let mut transaction = state.pool.begin().await?;
    if !queries::delete_reports(&mut transaction, organization_id, content_id).await? {
        return Err(ApiError::NotFound);
    }
    let content = queries::find_content(&mut *transaction, organization_id, content_id).await?;
    let Some(content) = content.filter(|_| request.action == ModerationAction::Remove) else {
        transaction.commit().await?;
        return Ok(StatusCode::NO_CONTENT);
    };
    let events = remove_content(
        &mut transaction,
        organization_id,
        &content,
        state.clock.now(),
    )
    .await?;
    transaction.commit().await?;

    for (audience, event) in events {
        state.events.publish(audience, event);
    }
    if content.kind == ContentKind::Alias {
        leaderboards::publish_member_change(&state, organization_id, content.id).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
