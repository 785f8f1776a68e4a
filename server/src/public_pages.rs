//! The home page, and the privacy notice that the app stores and Health Connect link to.

use askama::Template;
use axum::{extract::State, http::StatusCode, response::Response, routing::get};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    state::AppState,
    web_page::{self, Link, WebPage},
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/", get(show_home_page))
        .route("/privacy", get(show_privacy_notice))
}

async fn show_home_page(State(state): State<AppState>) -> WebPage {
    let mut links = web_page::list_store_links(&state.config);
    links.push(Link {
        label: "Privacy notice".into(),
        url: state.config.build_public_url("privacy"),
    });
    WebPage {
        heading: "Wellness challenges, together".into(),
        paragraphs: vec!["Walk, run, ride, rest and read with your colleagues. Install or update the Tallywell app on your phone to take part.".into()],
        links,
        ..WebPage::default()
    }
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
