//! Account deletion, from the app and from a web page for people who no longer have the app.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Account, EmailAddress, SecretToken, accounts,
    email_secrets::{self, Purpose, SECRET_LIFETIME_MINUTES, SecretSubject},
};
use crate::{
    error::ApiResult,
    event_stream::{Audience, Event},
    http::{ClientAddress, Form, Json, Path},
    leaderboards,
    mail::{self, Link, Mail, Recipient},
    members,
    state::AppState,
    strava,
    web_page::{PageForm, PageResult, WebPage},
};

const CONSEQUENCES: &str = "Deleting your account removes your e-mail address, your alias and all of your activity, \
    including its share of team totals. This can't be undone.";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct DeleteAccountRequest {
    /// Revoked at Strava once the account is deleted.
    strava_refresh_token: Option<String>,
}

/// Deletes the account with its members, entries and their share of every total.
#[utoipa::path(
    delete,
    path = "/me",
    tag = "me",
    security(("bearer" = [])),
    request_body = Option<DeleteAccountRequest>,
    responses((status = 204), (status = 409, description = "lastHrAdmin")),
)]
pub(super) async fn delete_me(
    State(state): State<AppState>,
    account: Account,
    request: Option<Json<DeleteAccountRequest>>,
) -> ApiResult<StatusCode> {
    delete_account(&state, account.id).await?;
    if let Some(refresh_token) = request.and_then(|Json(request)| request.strava_refresh_token) {
        strava::revoke_in_background(state, refresh_token);
    }
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_account(state: &AppState, account_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    accounts::lock_account(&mut transaction, account_id).await?;
    let memberships = sqlx::query!(
        r#"SELECT id, organization_id,
            ARRAY(SELECT challenge_id FROM participations WHERE member_id = members.id) AS "challenge_ids!"
        FROM members WHERE account_id = $1"#,
        account_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    members::delete_account_members(&mut transaction, account_id).await?;
    accounts::delete_account(&mut transaction, account_id).await?;
    transaction.commit().await?;

    for member in memberships {
        state
            .events
            .publish(Audience::Member(member.id), Event::Membership);
        for challenge_id in member.challenge_ids {
            leaderboards::publish_standings_change(state, member.organization_id, challenge_id);
        }
    }
    Ok(())
}

pub(super) async fn show_request_page() -> WebPage {
    build_request_page(String::new(), None)
}

#[derive(Deserialize)]
pub(super) struct DeletionRequest {
    email: String,
}

/// Mails a confirmation link. The page and the work are the same whether or not the address has an
/// account.
pub(super) async fn request_deletion(
    State(state): State<AppState>,
    client: ClientAddress,
    Form(request): Form<DeletionRequest>,
) -> PageResult {
    let email = match EmailAddress::parse(&request.email) {
        Ok(email) => email,
        Err(message) => {
            let page = build_request_page(request.email, Some(message));
            return Ok(WebPage {
                status: StatusCode::UNPROCESSABLE_ENTITY,
                ..page
            });
        }
    };
    email_secrets::limit_secret_mail(&state, &email, client).await?;

    let subject = SecretSubject {
        purpose: Purpose::DeleteAccount,
        email,
        account_id: None,
    };
    let mut transaction = state.pool.begin().await?;
    let secret = email_secrets::create_secret(&state, &mut transaction, &subject).await?;
    let mail = build_confirmation_mail(&state, &secret.token);
    let recipient = Recipient::AccountHolder(subject.email);
    mail::enqueue(&mut transaction, recipient, mail).await?;
    transaction.commit().await?;
    Ok(WebPage {
        heading: "Check your e-mail".into(),
        paragraphs: vec![format!(
            "If that address has a Tallywell account, we've sent it a link. Open it within {SECRET_LIFETIME_MINUTES} minutes to confirm."
        )],
        ..WebPage::default()
    })
}

/// Deletes nothing, because mail scanners open links.
pub(super) async fn show_confirmation_page(
    State(state): State<AppState>,
    Path(token): Path<SecretToken>,
) -> PageResult {
    if find_confirmed_account(&state, &token).await?.is_none() {
        return Ok(build_expired_page(&state));
    }
    Ok(WebPage {
        heading: "Delete your account?".into(),
        paragraphs: vec![CONSEQUENCES.into()],
        form: Some(PageForm {
            submit_label: "Delete my account".into(),
            is_destructive: true,
            ..PageForm::default()
        }),
        ..WebPage::default()
    })
}

/// The secret is deleted with the account, so it stays valid if the deletion is refused.
pub(super) async fn confirm_deletion(
    State(state): State<AppState>,
    Path(token): Path<SecretToken>,
) -> PageResult {
    let Some(account_id) = find_confirmed_account(&state, &token).await? else {
        return Ok(build_expired_page(&state));
    };
    delete_account(&state, account_id).await?;
    Ok(WebPage {
        heading: "Your account is deleted".into(),
        paragraphs: vec!["Your address, alias and activity are gone from Tallywell.".into()],
        footnote: Some("If you connected Strava, you can also remove Tallywell under My Apps in Strava's settings.".into()),
        ..WebPage::default()
    })
}

async fn find_confirmed_account(
    state: &AppState,
    token: &SecretToken,
) -> sqlx::Result<Option<Uuid>> {
    let subject =
        email_secrets::find_subject(state, Purpose::DeleteAccount, &token.compute_hash()).await?;
    match subject {
        Some(subject) => accounts::find_account_id(&state.pool, &subject.email).await,
        None => Ok(None),
    }
}

fn build_request_page(email: String, error: Option<String>) -> WebPage {
    WebPage {
        heading: "Delete your Tallywell account".into(),
        paragraphs: vec![
            CONSEQUENCES.into(),
            "We'll e-mail you a link to confirm.".into(),
        ],
        form: Some(PageForm {
            submit_label: "Send the link".into(),
            email: Some(email),
            error,
            ..PageForm::default()
        }),
        ..WebPage::default()
    }
}

fn build_expired_page(state: &AppState) -> WebPage {
    WebPage {
        status: StatusCode::GONE,
        heading: "This link has expired".into(),
        paragraphs: vec![format!(
            "The link works once, for {SECRET_LIFETIME_MINUTES} minutes."
        )],
        links: vec![Link {
            label: "Ask for a new link".into(),
            url: state.config.build_public_url("delete-account"),
        }],
        ..WebPage::default()
    }
}

fn build_confirmation_mail(state: &AppState, token: &SecretToken) -> Mail {
    Mail {
        subject: "Confirm that you want to delete your account".into(),
        paragraphs: vec![CONSEQUENCES.into()],
        button: Some(Link {
            label: "Review and delete".into(),
            url: state
                .config
                .build_public_url(&format!("delete-account/{}", token.as_str())),
        }),
        footnote: Some(format!(
            "The link works for {SECRET_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this e-mail and nothing will change."
        )),
        ..Mail::default()
    }
}
