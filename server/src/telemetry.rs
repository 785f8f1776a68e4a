//! Logs and Prometheus metrics. Neither holds e-mail addresses, tokens or activity values.

use std::{io::IsTerminal, net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::{
    Router,
    http::{Method, StatusCode},
    routing::get,
};
use metrics::{counter, gauge, histogram};
use metrics_exporter_prometheus::PrometheusBuilder;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

use crate::state::AppState;

const KNOWN_METHODS: [Method; 5] = [
    Method::GET,
    Method::POST,
    Method::PUT,
    Method::PATCH,
    Method::DELETE,
];
const DURATION_BUCKETS_SECONDS: [f64; 9] = [0.001, 0.005, 0.01, 0.025, 0.1, 0.25, 1.0, 5.0, 30.0];
const SAMPLE_INTERVAL: Duration = Duration::from_secs(5);

/// Logs to standard error: text on a terminal, otherwise one JSON object per line.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,tallywell_server=info"));
    let subscriber = tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr);
    if std::io::stderr().is_terminal() {
        subscriber.init();
    } else {
        subscriber
            .json()
            .flatten_event(true)
            .with_span_list(false)
            .init();
    }
}

/// Starts recording metrics and serves them at `/metrics` on `address`.
pub async fn start_metrics(state: AppState, address: SocketAddr) -> anyhow::Result<()> {
    let listener = TcpListener::bind(address)
        .await
        .context("cannot listen on METRICS_ADDRESS")?;
    tracing::info!(address = %listener.local_addr()?, "serving metrics");
    let recorder = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;

    let renderer = recorder.clone();
    let router = Router::new().route("/metrics", get(async move || renderer.render()));
    tokio::spawn(axum::serve(listener, router).into_future());
    tokio::spawn(async move {
        loop {
            record_resource_usage(&state);
            // Frees histogram samples, which otherwise accumulate between scrapes.
            recorder.run_upkeep();
            tokio::time::sleep(SAMPLE_INTERVAL).await;
        }
    });
    Ok(())
}

pub fn record_request(method: &Method, route: &str, status: StatusCode, duration: Duration) {
    // A client can invent methods, and each would add a time series.
    let method = if KNOWN_METHODS.contains(method) {
        method.as_str()
    } else {
        "other"
    };
    histogram!(
        "http_request_duration_seconds",
        "method" => method.to_owned(),
        "route" => route.to_owned(),
        "status" => status.as_str().to_owned(),
    )
    .record(duration);
}

pub fn record_job(queue: &'static str, is_success: bool) {
    let outcome = if is_success { "success" } else { "failure" };
    counter!("jobs_total", "queue" => queue, "outcome" => outcome).increment(1);
}

#[expect(clippy::cast_precision_loss, reason = "the counts are far below 2^53")]
fn record_resource_usage(state: &AppState) {
    let stream_count = state.config.max_event_streams - state.stream_permits.available_permits();
    gauge!("event_streams_open").set(stream_count as f64);
    gauge!("database_connections_open").set(state.pool.size());
    gauge!("database_connections_idle").set(state.pool.num_idle() as f64);
}
