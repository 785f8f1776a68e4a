//! Report files in the object store.

use std::time::Duration;

use anyhow::Context;
use axum::body::Body;
use chrono::TimeDelta;
use object_store::ObjectStoreExt;
use object_store::path::Path;
use tokio::time::timeout;
use uuid::Uuid;

use super::model::ReportRecord;
use super::queries;
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const STORE_TIMEOUT: Duration = Duration::from_secs(10);
/// A report that is not stored by this age belongs to a request that failed.
const ABANDONED_REPORT_AGE: TimeDelta = TimeDelta::minutes(10);

/// Stores `file`. The report is listed only once that has succeeded.
pub async fn store_report(
    state: &AppState,
    caller: &Caller,
    report: &ReportRecord,
    file: Vec<u8>,
) -> ApiResult<()> {
    queries::insert_report(&state.pool, caller, report).await?;
    run_with_timeout(
        state
            .report_store
            .put(&get_object_path(report.id), file.into()),
    )
    .await
    .map_err(ApiError::Unavailable)?;
    Ok(queries::mark_report_stored(&state.pool, report.id).await?)
}

pub async fn open_report_file(state: &AppState, report_id: Uuid) -> ApiResult<Body> {
    match run_with_timeout(state.report_store.get(&get_object_path(report_id))).await {
        Ok(object) => Ok(Body::from_stream(object.into_stream())),
        Err(error) if is_not_found(&error) => Err(ApiError::NotFound),
        Err(error) => Err(ApiError::Unavailable(error)),
    }
}

/// Deletes the files and rows of expired, failed and orphaned reports.
pub async fn delete_obsolete_reports(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    for id in
        queries::list_obsolete_report_ids(&state.pool, now, now - ABANDONED_REPORT_AGE).await?
    {
        if let Err(error) = run_with_timeout(state.report_store.delete(&get_object_path(id))).await
            && !is_not_found(&error)
        {
            return Err(error);
        }
        queries::delete_report(&state.pool, id).await?;
    }
    Ok(())
}

fn get_object_path(report_id: Uuid) -> Path {
    Path::from(report_id.to_string())
}

async fn run_with_timeout<T>(
    operation: impl Future<Output = object_store::Result<T>>,
) -> anyhow::Result<T> {
    Ok(timeout(STORE_TIMEOUT, operation)
        .await
        .context("the report store timed out")??)
}

fn is_not_found(error: &anyhow::Error) -> bool {
    matches!(
        error.downcast_ref(),
        Some(object_store::Error::NotFound { .. })
    )
}
