//! Turns a report request into the bytes of its file.

use anyhow::Context;
use tokio::runtime::Handle;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use tokio_util::sync::CancellationToken;

use super::csv::render_csv;
use super::loading::{load_content, load_overview};
use super::model::{CreateReportRequest, ReportFormat};
use super::pdf::render_pdf;
use crate::auth::Caller;
use crate::dates::DateRange;
use crate::error::ApiResult;
use crate::state::AppState;

/// Bounds the memory, processors and database connections that reports take from other routes.
static GENERATION_PERMITS: Semaphore = Semaphore::const_new(2);

/// Loads and renders on one blocking thread. The allocator reuses memory per thread, so a large
/// report that moved between the runtime's threads would leave some resident on each of them.
pub async fn generate_file(
    state: &AppState,
    caller: &Caller,
    request: &CreateReportRequest,
    range: DateRange,
) -> ApiResult<Vec<u8>> {
    let permit = GENERATION_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let (state, caller, request) = (state.clone(), caller.clone(), request.clone());
    let cancellation = CancellationToken::new();
    let _cancellation_guard = cancellation.clone().drop_guard();
    let generation = spawn_blocking(move || {
        // A cancelled request stops loading but not rendering, so the thread holds the permit.
        let _permit = permit;
        let file = load_and_render(&state, &caller, &request, range);
        Handle::current()
            .block_on(cancellation.run_until_cancelled(file))
            .context("the report's request was cancelled")?
    });
    generation.await.map_err(anyhow::Error::from)?
}

async fn load_and_render(
    state: &AppState,
    caller: &Caller,
    request: &CreateReportRequest,
    range: DateRange,
) -> ApiResult<Vec<u8>> {
    let content = load_content(state, caller, request, range).await?;
    match request.format {
        ReportFormat::Csv => Ok(render_csv(&content)?),
        ReportFormat::Pdf => {
            let overview = load_overview(&state.pool, caller.organization_id, range).await?;
            Ok(render_pdf(&content, &overview)?)
        }
    }
}
