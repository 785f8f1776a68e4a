//! Members' reports of an alias or a text, and HR's handling of them.

mod handlers;
mod model;
mod queries;
mod removal;
mod replacements;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::queries::count_reported_content;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::list_content_reports,
            handlers::report_content
        ))
        .routes(routes!(handlers::resolve_content_report))
}
