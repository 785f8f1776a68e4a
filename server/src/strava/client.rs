//! The HTTP calls to Strava.

use std::{ops::Range, time::Duration};

use chrono::{DateTime, Utc, serde::ts_seconds};
use reqwest::{RequestBuilder, Response, header::HeaderValue};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    activity::{Activity, StravaId},
    failure::StravaFailure,
};
use crate::config::{StravaConfig, join_url};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const PAGE_SIZE: i64 = 200;
const MAX_PAGE_COUNT: i64 = 100;
/// Includes activities that only the athlete can see, so that a private run counts too.
const REQUESTED_SCOPE: &str = "activity:read_all";

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
pub(super) struct StravaTokens {
    #[schema(rename = "accessToken")]
    access_token: String,
    /// Replaces the previous one at once, so the phone must store it before using the access token.
    #[schema(rename = "refreshToken")]
    refresh_token: String,
    #[serde(deserialize_with = "ts_seconds::deserialize")]
    #[schema(rename = "expiresAt")]
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize)]
pub(super) struct Grant {
    #[serde(flatten)]
    pub tokens: StravaTokens,
    pub scope: Option<String>,
    pub athlete: Athlete,
}

/// Omits the profile fields, which Tallywell must not keep.
#[derive(Deserialize)]
pub(super) struct Athlete {
    pub id: StravaId,
}

pub struct StravaClient {
    http: reqwest::Client,
    pub(super) config: StravaConfig,
}

impl StravaClient {
    pub fn new(config: StravaConfig) -> reqwest::Result<Self> {
        let http = reqwest::Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self { http, config })
    }

    pub(super) fn build_authorization_url(&self, redirect_uri: &str, oauth_state: &str) -> String {
        let query = url::form_urlencoded::Serializer::new(String::new())
            .append_pair("client_id", &self.config.client_id)
            .append_pair("redirect_uri", redirect_uri)
            .append_pair("response_type", "code")
            // Shows the consent page even to an athlete who earlier declined the scope.
            .append_pair("approval_prompt", "force")
            .append_pair("scope", REQUESTED_SCOPE)
            .append_pair("state", oauth_state)
            .finish();
        join_url(&self.config.oauth_url, &format!("mobile/authorize?{query}"))
    }

    pub(super) async fn exchange_code(&self, code: &str) -> Result<Grant, StravaFailure> {
        let request = self.build_token_request("authorization_code", ("code", code));
        Ok(send_request(request).await?.json().await?)
    }

    pub(super) async fn refresh_tokens(
        &self,
        refresh_token: &str,
    ) -> Result<StravaTokens, StravaFailure> {
        let request = self.build_token_request("refresh_token", ("refresh_token", refresh_token));
        match send_request(request).await {
            // No access token is involved here, so a 401 refuses the refresh token.
            Err(StravaFailure::AccessTokenRefused) => Err(StravaFailure::RefreshTokenRefused),
            result => Ok(result?.json().await?),
        }
    }

    /// Also succeeds for a token that Strava no longer knows.
    pub(super) async fn revoke_grant(&self, refresh_token: &str) -> Result<(), StravaFailure> {
        let request = self
            .http
            .post(join_url(&self.config.oauth_url, "revoke"))
            .basic_auth(&self.config.client_id, Some(&self.config.client_secret))
            .form(&[
                ("token", refresh_token),
                ("token_type_hint", "refresh_token"),
            ]);
        send_request(request).await.map(drop)
    }

    /// Returns every activity that started in `period`, or fails; it never returns a partial list.
    pub(super) async fn list_activities(
        &self,
        access_token: &str,
        period: Range<DateTime<Utc>>,
    ) -> Result<Vec<Activity>, StravaFailure> {
        if HeaderValue::from_str(access_token).is_err() {
            return Err(StravaFailure::AccessTokenRefused);
        }
        let mut activities = Vec::new();
        for page in 1..=MAX_PAGE_COUNT {
            let request = self
                .http
                .get(join_url(&self.config.api_url, "athlete/activities"))
                .bearer_auth(access_token)
                .query(&[
                    ("after", period.start.timestamp()),
                    ("before", period.end.timestamp()),
                    ("page", page),
                    ("per_page", PAGE_SIZE),
                ]);
            let page_activities: Vec<Activity> = send_request(request).await?.json().await?;
            // Short pages occur midway, so only an empty one ends the listing.
            if page_activities.is_empty() {
                return Ok(activities);
            }
            activities.extend(page_activities);
        }
        Err(StravaFailure::Unavailable(format!(
            "the listing exceeds {MAX_PAGE_COUNT} pages"
        )))
    }

    fn build_token_request(&self, grant_type: &str, credential: (&str, &str)) -> RequestBuilder {
        self.http
            .post(join_url(&self.config.oauth_url, "token"))
            .form(&[
                ("client_id", self.config.client_id.as_str()),
                ("client_secret", self.config.client_secret.as_str()),
                ("grant_type", grant_type),
                credential,
            ])
    }
}

async fn send_request(request: RequestBuilder) -> Result<Response, StravaFailure> {
    let response = request.send().await?;
    if response.status().is_success() {
        Ok(response)
    } else {
        Err(StravaFailure::from_response(response).await)
    }
}
