use axum::extract::State;
use axum::http::StatusCode;

use super::links::{MailingList, UnsubscribeLinks};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::http::Path;
use crate::state::AppState;
use crate::web_page::{PageForm, PageResult, WebPage};

/// Asks for confirmation. It changes nothing, because mail scanners open links.
#[utoipa::path(
    get,
    path = "/unsubscribe/{token}",
    tag = "pages",
    security(()),
    params(("token" = String, Path)),
    responses(
        (
            status = 200,
            description = "The confirmation form",
            content_type = "text/html",
            body = String,
        ),
        (
            status = 404,
            description = "The token is invalid",
            content_type = "text/html",
            body = String,
        ),
    ),
)]
pub async fn show_unsubscribe_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> PageResult {
    let question = match verify_token(&state, &token)? {
        MailingList::StartReminders { .. } => {
            "Stop the e-mails that tell you a challenge starts tomorrow?"
        }
        MailingList::Invitations { .. } => "Stop all Tallywell invitations to your address?",
    };
    Ok(WebPage {
        heading: "Unsubscribe".into(),
        paragraphs: vec![question.into()],
        form: Some(PageForm {
            submit_label: "Unsubscribe".into(),
            ..PageForm::default()
        }),
        ..WebPage::default()
    })
}

/// Unsubscribes. Mail clients and the confirmation form both post here.
#[utoipa::path(
    post,
    path = "/unsubscribe/{token}",
    tag = "pages",
    security(()),
    params(("token" = String, Path)),
    responses(
        (
            status = 200,
            description = "The recipient is unsubscribed",
            content_type = "text/html",
            body = String,
        ),
        (
            status = 404,
            description = "The token is invalid",
            content_type = "text/html",
            body = String,
        ),
    ),
)]
pub async fn unsubscribe(State(state): State<AppState>, Path(token): Path<String>) -> PageResult {
    let list = verify_token(&state, &token)?;
    queries::unsubscribe(&state.pool, &list).await?;
    let outcome = match list {
        MailingList::StartReminders { .. } => {
            "We won’t e-mail you about new challenges. You can turn this back on in the \
             app, under Profile."
        }
        MailingList::Invitations { .. } => {
            "We won’t send you any more invitations. You can still join with an invite code."
        }
    };
    Ok(WebPage {
        heading: "You’re unsubscribed".into(),
        paragraphs: vec![outcome.into()],
        ..WebPage::default()
    })
}

fn verify_token(state: &AppState, token: &str) -> ApiResult<MailingList> {
    UnsubscribeLinks::new(&state.config)?
        .verify_token(token)
        .ok_or_else(|| {
            ApiError::refusal(
                StatusCode::NOT_FOUND,
                "invalidUnsubscribeLink",
                "This link is incomplete. Open it again from the e-mail.",
            )
        })
}
