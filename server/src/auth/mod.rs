//! Accounts and sessions. This is the only module that reads the `auth` schema.

mod access_token;
mod accounts;
mod deletion;
mod email_address;
mod email_change;
mod email_secrets;
mod extractors;
mod magic_link;
mod password_handlers;
mod password_hasher;
mod secret_token;
mod session_handlers;
mod sessions;

use axum::routing::get;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    access_token::TokenKeys,
    accounts::{find_account_id, find_email, get_account_details},
    email_address::EmailAddress,
    extractors::{Account, Caller, HrAdmin, Leader, Role},
    password_hasher::PasswordHasher,
    secret_token::SecretToken,
};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(magic_link::request_magic_link))
        .routes(routes!(magic_link::verify_magic_link))
        .routes(routes!(password_handlers::sign_in_with_password))
        .routes(routes!(password_handlers::set_password))
        .routes(routes!(session_handlers::refresh_session))
        .routes(routes!(session_handlers::sign_out))
        .routes(routes!(email_change::request_email_change))
        .routes(routes!(email_change::verify_email_change))
        .routes(routes!(deletion::delete_me))
        .route(
            "/delete-account",
            get(deletion::show_request_page).post(deletion::request_deletion),
        )
        .route(
            "/delete-account/{token}",
            get(deletion::show_confirmation_page).post(deletion::confirm_deletion),
        )
        .route("/sign-in/{token}", get(magic_link::show_sign_in_page))
}

pub async fn delete_expired_credentials(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sessions::delete_expired(&state.pool, now).await?;
    Ok(email_secrets::delete_expired(&state.pool, now).await?)
}
