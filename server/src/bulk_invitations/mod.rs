//! Invitations by e-mail, from pasted addresses or a CSV file.
//!
//! Each address gets a single-use invite that records no address, and no response shows whether
//! one was used. So HR cannot tell who accepted.

mod cells;
mod handlers;
mod layout;
mod model;
mod queries;
mod roster;
mod sending;
mod table;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

/// Fits 10,000 rows of a staff export with many columns.
const MAX_BODY_BYTES: usize = 4 * 1024 * 1024;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::preview_invitations))
        .routes(routes!(
            handlers::list_invitation_batches,
            handlers::send_invitations
        ))
        .routes(routes!(handlers::revoke_invitation_batch))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

/// Deletes the single-use invites of expired batches. The batches stay as history.
pub async fn delete_expired_invitations(state: &AppState) -> anyhow::Result<()> {
    Ok(queries::delete_expired_invites(&state.pool, state.clock.now()).await?)
}
