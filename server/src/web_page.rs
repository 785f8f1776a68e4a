//! The HTML pages that links from mail and from the app stores open.

use askama::Template;
use axum::{
    http::{StatusCode, header},
    response::{Html, IntoResponse, Response},
};
use serde::{Deserialize, Serialize};

use crate::{config::Config, error::ApiError};

/// The prefix of deep links into the app.
pub const APP_URL_PREFIX: &str = "tallywell://";

#[derive(Clone, Serialize, Deserialize)]
pub struct Link {
    pub label: String,
    pub url: String,
}

/// Returns a link to each app store that the operator has configured.
pub fn list_store_links(config: &Config) -> Vec<Link> {
    [
        ("Download on the App Store", &config.app_store_url),
        ("Get it on Google Play", &config.play_store_url),
    ]
    .into_iter()
    .filter_map(|(label, url)| {
        Some(Link {
            label: label.into(),
            url: url.as_ref()?.to_string(),
        })
    })
    .collect()
}

/// A form that posts to the page's own URL.
#[derive(Default)]
pub struct PageForm {
    pub submit_label: String,
    pub is_destructive: bool,
    /// The initial value of an `email` input; `None` omits the input.
    pub email: Option<String>,
    pub error: Option<String>,
}

/// A page with one card. Every field is plain text, which the template escapes.
#[derive(Default, Template)]
#[template(path = "page.html")]
pub struct WebPage {
    pub status: StatusCode,
    pub heading: String,
    pub paragraphs: Vec<String>,
    /// A code for the reader to type, shown large.
    pub code: Option<String>,
    pub form: Option<PageForm>,
    /// Shown as buttons; the first is the primary action.
    pub links: Vec<Link>,
    pub footnote: Option<String>,
}

impl IntoResponse for WebPage {
    fn into_response(self) -> Response {
        render_page(self.status, &self)
    }
}

/// The result of a page handler: a failure renders as a page instead of a problem document.
pub type PageResult = Result<WebPage, PageError>;

pub struct PageError(ApiError);

impl<E: Into<ApiError>> From<E> for PageError {
    fn from(error: E) -> Self {
        Self(error.into())
    }
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        self.0.log_cause();
        let page = WebPage {
            status: self.0.get_status_and_code().0,
            heading: "That didn't work".into(),
            paragraphs: vec![self.0.to_string()],
            ..WebPage::default()
        };
        page.into_response()
    }
}

/// Renders a template that extends `layout.html`.
pub fn render_page(status: StatusCode, template: &impl Template) -> Response {
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
        ),
        // Page URLs contain tokens.
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    match template.render() {
        Ok(html) => (status, headers, Html(html)).into_response(),
        Err(error) => ApiError::Internal(error.into()).into_response(),
    }
}
