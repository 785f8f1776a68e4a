use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use super::{health, openapi::BaseDocument};
use crate::state::AppState;

/// Every route of the server. Those added with `routes!` appear in the OpenAPI document.
pub(super) fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(BaseDocument::openapi())
        .merge(health::routes())
        .merge(crate::achievements::routes())
        .merge(crate::analytics::routes())
        .merge(crate::app_links::routes())
        .merge(crate::auth::routes())
        .merge(crate::billing::routes())
        .merge(crate::bulk_invitations::routes())
        .merge(crate::challenges::routes())
        .merge(crate::cheers::routes())
        .merge(crate::connections::routes())
        .merge(crate::data_export::routes())
        .merge(crate::entries::routes())
        .merge(crate::event_stream::routes())
        .merge(crate::feed::routes())
        .merge(crate::home::routes())
        .merge(crate::invites::routes())
        .merge(crate::leaderboards::routes())
        .merge(crate::members::routes())
        .merge(crate::moderation::routes())
        .merge(crate::notifications::routes())
        .merge(crate::organizations::routes())
        .merge(crate::participations::routes())
        .merge(crate::prizes::routes())
        .merge(crate::public_pages::routes())
        .merge(crate::quizzes::routes())
        .merge(crate::reports::routes())
        .merge(crate::results::routes())
        .merge(crate::strava::routes())
        .merge(crate::teams::routes())
}
