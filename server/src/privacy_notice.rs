//! The public privacy notice, which the app stores and Health Connect link to.

use askama::Template;
use axum::{extract::State, http::StatusCode, response::Response, routing::get};
use utoipa_axum::router::OpenApiRouter;

use crate::{state::AppState, web_page};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/privacy", get(show_privacy_notice))
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyNotice<'a> {
    operator_email: &'a str,
    deletion_url: String,
}

async fn show_privacy_notice(State(state): State<AppState>) -> Response {
    let notice = PrivacyNotice {
        operator_email: state.config.operator_email.as_str(),
        deletion_url: state.config.build_public_url("delete-account"),
    };
    web_page::render_page(StatusCode::OK, &notice)
}
