use anyhow::ensure;
use url::Url;

use super::Environment;

const DEFAULT_API_URL: &str = "https://www.strava.com/api/v3";
const DEFAULT_OAUTH_URL: &str = "https://www.strava.com/oauth";
const MIN_WEBHOOK_SECRET_BYTES: usize = 16;

#[derive(Clone)]
pub struct StravaConfig {
    pub client_id: String,
    pub client_secret: String,
    pub api_url: Url,
    pub oauth_url: Url,
    /// The last segment of the webhook's path, and its `verify_token`. `None` disables the webhook.
    pub webhook_secret: Option<String>,
}

impl StravaConfig {
    /// Returns `None` when neither credential is set.
    pub(super) fn read(environment: &Environment) -> anyhow::Result<Option<Self>> {
        if !environment.is_set("STRAVA_CLIENT_ID") && !environment.is_set("STRAVA_CLIENT_SECRET") {
            return Ok(None);
        }
        let webhook_secret: Option<String> = environment.parse_optional("STRAVA_WEBHOOK_SECRET")?;
        ensure!(
            webhook_secret
                .as_ref()
                .is_none_or(|secret| secret.len() >= MIN_WEBHOOK_SECRET_BYTES),
            "STRAVA_WEBHOOK_SECRET must have at least {MIN_WEBHOOK_SECRET_BYTES} bytes"
        );
        Ok(Some(Self {
            client_id: environment.parse_required("STRAVA_CLIENT_ID")?,
            client_secret: environment.parse_required("STRAVA_CLIENT_SECRET")?,
            api_url: environment
                .parse_web_url("STRAVA_API_URL")?
                .unwrap_or(DEFAULT_API_URL.parse()?),
            oauth_url: environment
                .parse_web_url("STRAVA_OAUTH_URL")?
                .unwrap_or(DEFAULT_OAUTH_URL.parse()?),
            webhook_secret,
        }))
    }
}
