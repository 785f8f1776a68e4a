//! Changing an account's e-mail address, which takes effect once the new one is verified.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    Account, EmailAddress, accounts,
    email_secrets::{self, Purpose, SECRET_LIFETIME_MINUTES, SecretSubject, WRONG_CODE_MESSAGE},
};
use crate::{
    error::{ApiError, ApiResult, OnConstraint},
    http::{ClientAddress, Json},
    mail::{self, Mail, Recipient},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub(super) struct EmailChangeRequest {
    email: String,
}

/// Mails a code to the new address. The response is the same whether or not it has an account.
#[utoipa::path(post, path = "/me/email", security(("bearer" = [])), request_body = EmailChangeRequest, responses((status = 202)))]
pub(super) async fn request_email_change(
    State(state): State<AppState>,
    account: Account,
    client: ClientAddress,
    Json(request): Json<EmailChangeRequest>,
) -> ApiResult<StatusCode> {
    let email = EmailAddress::parse_field(&request.email)?;
    if accounts::find_email(&state.pool, account.id)
        .await?
        .as_ref()
        == Some(&email)
    {
        return Err(ApiError::invalid_field(
            "email",
            "That is already your e-mail address.",
        ));
    }
    email_secrets::limit_secret_mail(&state, &email, client).await?;

    let subject = build_subject(account, email);
    let mut transaction = state.pool.begin().await?;
    // Leaves one pending address per account, so that verifying needs only the code.
    email_secrets::delete_account_secrets(&mut transaction, account.id, Purpose::ChangeEmail)
        .await?;
    let secret = email_secrets::create_secret(&state, &mut transaction, &subject).await?;
    let mail = build_code_mail(secret.code);
    mail::enqueue(&mut transaction, Recipient::Address(subject.email), mail).await?;
    transaction.commit().await?;
    Ok(StatusCode::ACCEPTED)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct VerifyEmailChangeRequest {
    code: String,
}

/// Changes the address to the one that received `code`, and notifies the previous address.
#[utoipa::path(
    post,
    path = "/me/email/verify",
    security(("bearer" = [])),
    request_body = VerifyEmailChangeRequest,
    responses((status = 204), (status = 409, description = "emailTaken")),
)]
pub(super) async fn verify_email_change(
    State(state): State<AppState>,
    account: Account,
    Json(request): Json<VerifyEmailChangeRequest>,
) -> ApiResult<StatusCode> {
    let build_wrong_code_error = || ApiError::invalid_field("code", WRONG_CODE_MESSAGE);
    let email = email_secrets::find_pending_email(&state.pool, account.id)
        .await?
        .ok_or_else(build_wrong_code_error)?;
    let subject = build_subject(account, email);
    let token_hash = email_secrets::match_code(&state, &subject, &request.code)
        .await?
        .ok_or_else(build_wrong_code_error)?;

    let mut transaction = state.pool.begin().await?;
    if !email_secrets::consume_secret(&mut transaction, &subject, &token_hash).await? {
        return Err(build_wrong_code_error());
    }
    let previous_email = accounts::find_email(&mut *transaction, account.id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    // The caller has proved control of the address, so this refusal reveals nothing to others.
    accounts::update_email(&mut *transaction, account.id, &subject.email)
        .await
        .on_constraint("accounts_email_key", || {
            ApiError::conflict(
                "emailTaken",
                "That address already has a Tallywell account.",
            )
        })?;
    mail::enqueue(
        &mut transaction,
        Recipient::Address(previous_email),
        build_notice_mail(&state),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn build_subject(account: Account, email: EmailAddress) -> SecretSubject {
    SecretSubject {
        purpose: Purpose::ChangeEmail,
        email,
        account_id: Some(account.id),
    }
}

fn build_code_mail(code: String) -> Mail {
    Mail {
        subject: "Confirm your new e-mail address".into(),
        paragraphs: vec![
            "Type this code in Tallywell to use this address for your account.".into(),
        ],
        code: Some(code),
        footnote: Some(format!(
            "The code works once, for {SECRET_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail."
        )),
        ..Mail::default()
    }
}

fn build_notice_mail(state: &AppState) -> Mail {
    let operator_email = state.config.operator_email.as_str();
    Mail {
        subject: "Your Tallywell e-mail address was changed".into(),
        paragraphs: vec![
            "Your account now uses another address, so this one no longer signs in to it.".into(),
            format!("If you didn't make this change, write to {operator_email}."),
        ],
        ..Mail::default()
    }
}
