//! The lifecycle of the `serve` subcommand.

use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{event_stream, http, jobs, state::AppState, telemetry};

/// How long requests and jobs in progress may take to finish after a termination signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves the API and runs jobs until SIGINT or SIGTERM.
pub async fn serve(state: AppState) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    if let Some(address) = state.config.metrics_address {
        telemetry::start_metrics(state.clone(), address).await?;
    }
    let listener = TcpListener::bind(state.config.listen_address)
        .await
        .context("cannot listen on LISTEN_ADDRESS")?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    tokio::spawn(event_stream::run_relay(state.clone()));
    let job_task = tokio::spawn(jobs::run_until_shutdown(state.clone()));
    let http_task = tokio::spawn(serve_http(state.clone(), listener));

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    state.shutdown.cancel();
    let (http_result, job_result) = tokio::time::timeout(SHUTDOWN_TIMEOUT, async {
        tokio::join!(http_task, job_task)
    })
    .await
    .with_context(|| format!("work was still in progress after {SHUTDOWN_TIMEOUT:?}"))?;
    http_result??;
    Ok(job_result?)
}

/// Answers requests on `listener` until `state.shutdown` is cancelled and they have finished.
pub async fn serve_http(state: AppState, listener: TcpListener) -> std::io::Result<()> {
    let listener = listener.tap_io(|connection| {
        // Fails only if the peer has already closed the connection.
        connection.set_nodelay(true).ok();
    });
    let shutdown = state.shutdown.clone().cancelled_owned();
    let service = http::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown)
        .await
}
