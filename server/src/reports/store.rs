//! Report files in the object store.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use axum::body::Bytes;
use chrono::TimeDelta;
use object_store::aws::{AmazonS3Builder, AmazonS3ConfigKey};
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ClientConfigKey, ObjectStore, ObjectStoreExt};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use super::model::ReportRecord;
use super::queries;
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Bounds one operation with all of its retries.
const STORE_TIMEOUT: Duration = Duration::from_secs(18);
/// The S3 client retries a request that fails with 5xx, loses its connection or exceeds this.
const S3_REQUEST_TIMEOUT: &str = "5s";
/// A report that is not stored by this age belongs to a request that failed.
const ABANDONED_REPORT_AGE: TimeDelta = TimeDelta::minutes(10);

/// Opens a directory, or an S3 prefix whose credentials are in the `AWS_*` variables.
pub fn open_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    if url.scheme() == "s3" {
        let bucket = AmazonS3Builder::from_env()
            .with_url(url.as_str())
            .with_config(
                AmazonS3ConfigKey::Client(ClientConfigKey::Timeout),
                S3_REQUEST_TIMEOUT,
            )
            .build()?;
        return Ok(Arc::new(PrefixStore::new(
            bucket,
            Path::from_url_path(url.path())?,
        )));
    }
    let directory = url
        .to_file_path()
        .map_err(|()| anyhow!("the path is not absolute"))?;
    std::fs::create_dir_all(&directory)?;
    let store = LocalFileSystem::new_with_prefix(directory)?.with_automatic_cleanup(true);
    Ok(Arc::new(store))
}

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

/// Reads the whole file, so that the store's timeout does not apply to a slow download.
pub async fn read_report_file(state: &AppState, report_id: Uuid) -> ApiResult<Bytes> {
    let path = get_object_path(report_id);
    match run_with_timeout(async { state.report_store.get(&path).await?.bytes().await }).await {
        Ok(file) => Ok(file),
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
