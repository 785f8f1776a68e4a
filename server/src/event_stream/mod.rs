//! Live updates over server-sent events.

mod event;
mod handlers;
mod hub;
mod relay;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    event::{Audience, Event},
    hub::EventHub,
    relay::run_relay,
};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::stream_events))
}
