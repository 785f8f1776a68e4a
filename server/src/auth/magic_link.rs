//! Sign-in by e-mail, which also serves sign-up and password reset.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    EmailAddress, SecretToken, accounts,
    email_secrets::{self, EmailSecret, Purpose, SECRET_LIFETIME_MINUTES, SecretSubject},
    sessions::{self, SessionTokens, SignInMethod},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, Json, Path},
    mail::{self, Link, Mail, Recipient},
    state::AppState,
    web_page::{APP_URL_PREFIX, PageResult, WebPage},
};

const EXPIRED_LINK_MESSAGE: &str = "This link has expired or was already used. Ask for a new one.";

#[derive(Deserialize, ToSchema)]
pub(super) struct MagicLinkRequest {
    email: String,
}

/// Mails a sign-in link and code. The response is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/magic", security(()), request_body = MagicLinkRequest, responses((status = 202)))]
pub(super) async fn request_magic_link(
    State(state): State<AppState>,
    client: ClientAddress,
    Json(request): Json<MagicLinkRequest>,
) -> ApiResult<StatusCode> {
    let subject = build_subject(&request.email)?;
    email_secrets::limit_secret_mail(&state, &subject.email, client).await?;

    let mut transaction = state.pool.begin().await?;
    let secret = email_secrets::create_secret(&state, &mut transaction, &subject).await?;
    let mail = build_sign_in_mail(&state, secret);
    mail::enqueue(&mut transaction, Recipient::Address(subject.email), mail).await?;
    transaction.commit().await?;
    Ok(StatusCode::ACCEPTED)
}

/// Either `token`, or `email` and `code`.
#[derive(Deserialize, ToSchema)]
pub(super) struct VerifyMagicLinkRequest {
    token: Option<SecretToken>,
    email: Option<String>,
    code: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct VerifiedSession {
    #[serde(flatten)]
    tokens: SessionTokens,
    has_password: bool,
}

/// Consumes a link token or a code and starts a session. An unknown address gets an account.
#[utoipa::path(
    post,
    path = "/auth/magic/verify",
    security(()),
    request_body = VerifyMagicLinkRequest,
    responses((status = 200, body = VerifiedSession), (status = 401, description = "invalidSecret")),
)]
pub(super) async fn verify_magic_link(
    State(state): State<AppState>,
    Json(request): Json<VerifyMagicLinkRequest>,
) -> ApiResult<Json<VerifiedSession>> {
    let (subject, token_hash) = find_secret(&state, request).await?;

    let mut transaction = state.pool.begin().await?;
    if !email_secrets::consume_secret(&mut transaction, &subject, &token_hash).await? {
        return Err(build_invalid_secret_error(EXPIRED_LINK_MESSAGE));
    }
    let account =
        accounts::find_or_create_account(&mut *transaction, &subject.email, state.clock.now())
            .await?;
    let tokens = sessions::start_session(
        &state,
        &mut transaction,
        account.account_id,
        SignInMethod::EmailSecret,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(VerifiedSession {
        tokens,
        has_password: account.password_hash.is_some(),
    }))
}

/// The page behind the mailed link. It consumes nothing, because mail scanners open links.
pub(super) async fn show_sign_in_page(
    State(state): State<AppState>,
    Path(token): Path<SecretToken>,
) -> PageResult {
    let subject =
        email_secrets::find_subject(&state, Purpose::SignIn, &token.compute_hash()).await?;
    let (heading, paragraph, app_path) = match subject {
        Some(_) => (
            "Sign in to Tallywell",
            "Open the app to finish. If Tallywell is on another device, type the six-digit code from the e-mail there.",
            format!("sign-in/{}", token.as_str()),
        ),
        None => (
            "This link has expired",
            "A sign-in link works once, for a few minutes. Ask for a new one in the app.",
            String::new(),
        ),
    };
    Ok(WebPage {
        heading: heading.into(),
        paragraphs: vec![paragraph.into()],
        links: vec![Link {
            label: "Open the app".into(),
            url: format!("{APP_URL_PREFIX}{app_path}"),
        }],
        ..WebPage::default()
    })
}

/// Returns the subject and token hash of the secret that `request` presents.
async fn find_secret(
    state: &AppState,
    request: VerifyMagicLinkRequest,
) -> ApiResult<(SecretSubject, Vec<u8>)> {
    match (request.token, request.email, request.code) {
        (Some(token), _, _) => {
            let token_hash = token.compute_hash();
            let subject = email_secrets::find_subject(state, Purpose::SignIn, &token_hash)
                .await?
                .ok_or_else(|| build_invalid_secret_error(EXPIRED_LINK_MESSAGE))?;
            Ok((subject, token_hash))
        }
        (None, Some(email), Some(code)) => {
            let subject = build_subject(&email)?;
            let token_hash = email_secrets::match_code(state, &subject, &code)
                .await?
                .ok_or_else(|| build_invalid_secret_error(email_secrets::WRONG_CODE_MESSAGE))?;
            Ok((subject, token_hash))
        }
        _ => Err(ApiError::invalid_field(
            "code",
            "Enter your e-mail address and the six-digit code.",
        )),
    }
}

fn build_subject(email: &str) -> ApiResult<SecretSubject> {
    Ok(SecretSubject {
        purpose: Purpose::SignIn,
        email: EmailAddress::parse_field(email)?,
        account_id: None,
    })
}

fn build_invalid_secret_error(detail: &str) -> ApiError {
    ApiError::refusal(StatusCode::UNAUTHORIZED, "invalidSecret", detail)
}

fn build_sign_in_mail(state: &AppState, secret: EmailSecret) -> Mail {
    Mail {
        subject: "Sign in to Tallywell".into(),
        paragraphs: vec!["Type this code in the app, or open the link on your phone.".into()],
        code: Some(secret.code),
        button: Some(Link {
            label: "Sign in".into(),
            url: state
                .config
                .build_public_url(&format!("sign-in/{}", secret.token.as_str())),
        }),
        footnote: Some(format!(
            "The code and the link work once, for {SECRET_LIFETIME_MINUTES} minutes. If you didn't ask for them, you can ignore this e-mail."
        )),
        ..Mail::default()
    }
}
