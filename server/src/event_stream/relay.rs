//! Carries events between servers through PostgreSQL's LISTEN and NOTIFY.

use std::time::Duration;

use sqlx::{PgPool, postgres::PgListener};
use tokio::time::{sleep, timeout};

use super::{Audience, Event, hub::FLUSH_INTERVAL};
use crate::state::AppState;

const CHANNEL: &str = "tallywell_events";
/// Keeps a payload under NOTIFY's limit of 8,000 bytes.
const EVENTS_PER_NOTIFICATION: usize = 50;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// After this long without a notification, the listener tests its connection.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);

/// Relays events in both directions until the future is dropped.
pub async fn run_relay(state: AppState) {
    tokio::join!(send_events(&state), receive_events(&state));
}

async fn send_events(state: &AppState) {
    loop {
        sleep(FLUSH_INTERVAL).await;
        state.events.remove_unused_channels();
        let events = state.events.take_due_events();
        if let Err(error) = notify_servers(&state.pool, &events).await {
            tracing::warn!(error = format!("{error:#}"), "cannot send events");
            for (audience, event) in events {
                state.events.publish(audience, event);
            }
        }
    }
}

async fn notify_servers(pool: &PgPool, events: &[(Audience, Event)]) -> anyhow::Result<()> {
    for chunk in events.chunks(EVENTS_PER_NOTIFICATION) {
        sqlx::query!(
            "SELECT pg_notify($1, $2)",
            CHANNEL,
            serde_json::to_string(chunk)?
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}

async fn receive_events(state: &AppState) {
    loop {
        if let Err(error) = listen_until_disconnected(state).await {
            tracing::warn!(error = format!("{error:#}"), "event listener disconnected");
        }
        sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(state: &AppState) -> anyhow::Result<()> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    // Notifications that were sent while this server was not listening are lost.
    state.events.dispatch_resync();
    loop {
        let Ok(received) = timeout(IDLE_TIMEOUT, listener.try_recv()).await else {
            timeout(IDLE_TIMEOUT, sqlx::query("SELECT 1").execute(&mut listener)).await??;
            continue;
        };
        let Some(notification) = received? else {
            return Ok(());
        };
        let events: Vec<(Audience, Event)> = serde_json::from_str(notification.payload())?;
        for (audience, event) in events {
            state.events.dispatch(audience, event);
        }
    }
}
