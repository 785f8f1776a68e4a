//! The lifecycle of the `serve` subcommand.

use anyhow::Context;
use tokio::net::TcpListener;

use crate::{http, state::AppState};

pub async fn serve(state: AppState) -> anyhow::Result<()> {
    let listener = TcpListener::bind(state.config.listen_address)
        .await
        .context("cannot listen on LISTEN_ADDRESS")?;
    Ok(axum::serve(listener, http::build_router(state)).await?)
}
