//! Turns a report request into the bytes of its file.

use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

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
    let content = load_content(state, caller, request, range).await?;
    let overview = match request.format {
        ReportFormat::Csv => None,
        ReportFormat::Pdf => Some(load_overview(&state.pool, caller.organization_id, range).await?),
    };
    let rendering = spawn_blocking(move || {
        // Rendering continues if the request is cancelled, so it holds the permit itself.
        let _permit = permit;
        match overview {
            Some(overview) => render_pdf(&content, &overview),
            None => render_csv(&content),
        }
    });
    Ok(rendering.await.map_err(anyhow::Error::from)??)
}
