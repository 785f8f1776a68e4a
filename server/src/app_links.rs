//! The files through which iOS and Android let the app open this server's links.

use axum::{extract::State, routing::get};
use serde_json::{Value, json};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ApiResult},
    http::Json,
    state::AppState,
};

/// The iOS bundle identifier and the Android application id.
const APP_ID: &str = "app.tallywell";

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_asset_links))
}

async fn get_apple_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let team_id = state
        .config
        .apple_team_id
        .as_ref()
        .ok_or(ApiError::NotFound)?;
    let app_ids = [format!("{team_id}.{APP_ID}")];
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": app_ids,
                "components": [{ "/": "/sign-in/*" }, { "/": "/invite/*" }, { "/": "/challenge/*" }],
            }],
        },
        "webcredentials": { "apps": app_ids },
    })))
}

async fn get_android_asset_links(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let fingerprints = &state.config.android_certificate_fingerprints;
    if fingerprints.is_empty() {
        return Err(ApiError::NotFound);
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
