//! CSV and PDF reports for HR admins. They hold aggregates and aliases only.

mod content;
mod csv;
mod generation;
mod handlers;
mod loading;
mod model;
mod pdf;
mod queries;
mod ranking_queries;
mod store;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::store::{delete_obsolete_reports, open_store};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_reports, handlers::create_report))
        .routes(routes!(handlers::download_report))
}
