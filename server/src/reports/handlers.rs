use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use chrono::TimeDelta;
use uuid::Uuid;

use super::model::{CreateReportRequest, Report, ReportRecord};
use super::{generation, queries, store};
use crate::auth::HrAdmin;
use crate::dates::DateRange;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const REPORT_LIFETIME: TimeDelta = TimeDelta::days(7);
const CREATION_LIMIT: RateLimit = RateLimit {
    name: "createReport",
    max_count: 120,
    window: TimeDelta::hours(1),
};

/// Generates a report and stores its file for seven days.
#[utoipa::path(
    post,
    path = "/reports",
    tag = "reports",
    security(("bearer" = ["hr"])),
    request_body = CreateReportRequest,
    responses((status = 201, description = "The report", body = Report)),
)]
pub async fn create_report(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(mut request): Json<CreateReportRequest>,
) -> ApiResult<(StatusCode, Json<Report>)> {
    if request.metrics.is_empty() {
        return Err(ApiError::invalid_field(
            "metrics",
            "Choose at least one metric.",
        ));
    }
    request.metrics.sort_unstable();
    request.metrics.dedup();
    let range = DateRange::parse(request.from, request.to)?;
    let now = state.clock.now();
    CREATION_LIMIT
        .consume(&state.pool, caller.member_id, now)
        .await?;

    let file = generation::generate_file(&state, &caller, &request, range).await?;
    let record = ReportRecord {
        id: Uuid::now_v7(),
        metrics: request.metrics,
        from: request.from,
        to: request.to,
        group_by: request.group_by,
        format: request.format,
        byte_count: i64::try_from(file.len()).map_err(anyhow::Error::from)?,
        created_at: now,
        expires_at: now + REPORT_LIFETIME,
    };
    store::store_report(&state, &caller, &record, file).await?;
    Ok((
        StatusCode::CREATED,
        Json(Report::new(record, &state.config)),
    ))
}

/// Lists the organization's reports that have not expired, newest first.
#[utoipa::path(
    get,
    path = "/reports",
    tag = "reports",
    security(("bearer" = ["hr"])),
    params(PageRequest),
    responses((status = 200, description = "A page of reports", body = Page<Report>)),
)]
pub async fn list_reports(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    page: PageRequest,
) -> ApiResult<Json<Page<Report>>> {
    let (now, cursor) = (state.clock.now(), page.decode_cursor()?);
    let records = queries::list_reports(
        &state.pool,
        caller.organization_id,
        now,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    let records = page.build_page(records, |record| (record.created_at, record.id));
    Ok(Json(
        records.map(|record| Report::new(record, &state.config)),
    ))
}

/// Returns a report's file.
#[utoipa::path(
    get,
    path = "/reports/{id}/file",
    tag = "reports",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The file", content(("text/csv"), ("application/pdf")))),
)]
pub async fn download_report(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(report_id): Path<Uuid>,
) -> ApiResult<Response> {
    let record = queries::find_report(
        &state.pool,
        caller.organization_id,
        state.clock.now(),
        report_id,
    )
    .await?
    .ok_or(ApiError::NotFound)?;
    let headers = [
        (
            header::CONTENT_TYPE,
            record.format.content_type().to_owned(),
        ),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"{}\"", record.get_file_name()),
        ),
    ];
    Ok((headers, store::read_report_file(&state, report_id).await?).into_response())
}
