use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    Account, EmailAddress, accounts,
    sessions::{self, SessionTokens, SignInMethod},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, Json},
    rate_limit::RateLimit,
    state::AppState,
};

/// How long after verifying the e-mail address a password can be set without the current one.
const EMAIL_VERIFICATION_LIFETIME: TimeDelta = TimeDelta::minutes(15);

const SIGN_IN_FAILURES_PER_ADDRESS: RateLimit = RateLimit {
    name: "signInFailuresPerAddress",
    max_count: 10,
    window: TimeDelta::minutes(15),
};
/// A whole office can share one IP address, so this only stops bulk guessing.
const SIGN_IN_FAILURES_PER_CLIENT: RateLimit = RateLimit {
    name: "signInFailuresPerClient",
    max_count: 1_000,
    window: TimeDelta::minutes(10),
};
const PASSWORD_CHANGES_PER_ACCOUNT: RateLimit = RateLimit {
    name: "passwordChangesPerAccount",
    max_count: 20,
    window: TimeDelta::minutes(15),
};

#[derive(Deserialize, ToSchema)]
pub(super) struct SignInRequest {
    email: String,
    password: String,
}

/// Starts a session with an e-mail address and a password.
#[utoipa::path(
    post,
    path = "/auth/login",
    security(()),
    request_body = SignInRequest,
    responses((status = 200, body = SessionTokens), (status = 401, description = "invalidCredentials")),
)]
pub(super) async fn sign_in_with_password(
    State(state): State<AppState>,
    client: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let email = EmailAddress::parse_field(&request.email)?;
    let client_key = client.to_rate_limit_key();
    let now = state.clock.now();
    SIGN_IN_FAILURES_PER_ADDRESS
        .consume(&state.pool, email.as_str(), now)
        .await?;
    SIGN_IN_FAILURES_PER_CLIENT
        .consume(&state.pool, &client_key, now)
        .await?;

    let credentials = accounts::find_credentials(&state.pool, &email).await?;
    let stored_hash = credentials
        .as_ref()
        .and_then(|found| found.password_hash.clone());
    let is_match = state
        .password_hasher
        .verify_password(request.password, stored_hash)
        .await?;
    let Some(credentials) = credentials.filter(|_| is_match) else {
        return Err(ApiError::refusal(
            StatusCode::UNAUTHORIZED,
            "invalidCredentials",
            "That e-mail address and password don't match.",
        ));
    };
    SIGN_IN_FAILURES_PER_ADDRESS
        .refund(&state.pool, email.as_str())
        .await?;
    SIGN_IN_FAILURES_PER_CLIENT
        .refund(&state.pool, &client_key)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let tokens = sessions::start_session(
        &state,
        &mut transaction,
        credentials.account_id,
        SignInMethod::Password,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SetPasswordRequest {
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    /// Not needed within 15 minutes of signing in by e-mail.
    current_password: Option<String>,
}

/// Sets the password and revokes the account's other sessions.
#[utoipa::path(
    put,
    path = "/me/password",
    security(("bearer" = [])),
    request_body = SetPasswordRequest,
    responses(
        (status = 204),
        (status = 403, description = "verificationRequired: the account has no password and no recent sign-in by e-mail"),
    ),
)]
pub(super) async fn set_password(
    State(state): State<AppState>,
    account: Account,
    Json(request): Json<SetPasswordRequest>,
) -> ApiResult<StatusCode> {
    PASSWORD_CHANGES_PER_ACCOUNT
        .consume(&state.pool, account.id, state.clock.now())
        .await?;
    verify_identity(&state, account, request.current_password).await?;
    let password_hash = state
        .password_hasher
        .hash_new_password(request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    accounts::update_password_hash(&mut *transaction, account.id, &password_hash).await?;
    sessions::revoke_other_sessions(&mut *transaction, account).await?;
    transaction.commit().await?;
    sessions::close_event_streams(&state, account.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Requires the current password or a recent sign-in by e-mail. A password that is supplied must
/// be correct in either case.
async fn verify_identity(
    state: &AppState,
    account: Account,
    current_password: Option<String>,
) -> ApiResult<()> {
    let proof = sessions::get_session_proof(&state.pool, account.session_id).await?;
    let is_email_verified = proof
        .email_verified_at
        .is_some_and(|verified_at| state.clock.now() - verified_at < EMAIL_VERIFICATION_LIFETIME);
    match (proof.password_hash, current_password) {
        (Some(stored_hash), Some(password)) => {
            if state
                .password_hasher
                .verify_password(password, Some(stored_hash))
                .await?
            {
                return Ok(());
            }
            Err(ApiError::invalid_field(
                "currentPassword",
                "That isn't your current password.",
            ))
        }
        _ if is_email_verified => Ok(()),
        (Some(_), None) => Err(ApiError::invalid_field(
            "currentPassword",
            "Enter your current password.",
        )),
        (None, _) => Err(ApiError::forbidden(
            "verificationRequired",
            "Confirm your e-mail address with a new code before you set a password.",
        )),
    }
}
