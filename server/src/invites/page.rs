//! The page that an invite link opens where the app is not installed.

use axum::extract::State;
use axum::http::StatusCode;

use crate::http::Path;
use crate::short_code::ShortCode;
use crate::state::AppState;
use crate::web_page::{APP_URL_PREFIX, Link, WebPage, list_store_links};

/// Shows an invite code with links to the app and its stores.
///
/// The page does not look the code up, so it cannot be used to test guesses without a session.
#[utoipa::path(
    get,
    path = "/invite/{code}",
    tag = "pages",
    security(()),
    params(("code" = String, Path)),
    responses(
        (status = 200, description = "The invite page", content_type = "text/html", body = String),
        (
            status = 404,
            description = "The code is malformed",
            content_type = "text/html",
            body = String,
        ),
    ),
)]
pub async fn show_invite_page(State(state): State<AppState>, Path(input): Path<String>) -> WebPage {
    let Some(code) = ShortCode::parse(&input) else {
        return WebPage {
            status: StatusCode::NOT_FOUND,
            heading: "This invite link is incomplete".into(),
            paragraphs: vec![
                "Check that you copied the whole link, or ask your HR admin for a new one.".into(),
            ],
            ..WebPage::default()
        };
    };

    let app_link = Link {
        label: "Open the app".into(),
        url: format!("{APP_URL_PREFIX}invite/{}", code.as_str()),
    };
    let store_links = list_store_links(&state.config);
    WebPage {
        heading: "Join your colleagues on Tallywell".into(),
        paragraphs: vec![
            "Open the app to accept this invite. New to Tallywell? Install it, create an account \
             and enter this code."
                .into(),
        ],
        code: Some(code.as_str().to_owned()),
        links: std::iter::once(app_link).chain(store_links).collect(),
        ..WebPage::default()
    }
}
