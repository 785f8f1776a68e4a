//! Access tokens: short-lived JWTs that name a session.

use chrono::{DateTime, TimeDelta, Utc, serde::ts_seconds};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub(super) struct Claims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "iat", with = "ts_seconds")]
    issued_at: DateTime<Utc>,
    #[serde(rename = "exp", with = "ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The library compares `exp` with the system time; `verify_access_token` uses the clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_access_token(
        &self,
        account_id: Uuid,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            account_id,
            session_id,
            issued_at: now,
            expires_at: now + ACCESS_TOKEN_LIFETIME,
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub(super) fn verify_access_token(&self, token: &str, now: DateTime<Utc>) -> Option<Claims> {
        let token = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        token
            .ok()
            .map(|token| token.claims)
            .filter(|claims| now < claims.expires_at)
    }
}
