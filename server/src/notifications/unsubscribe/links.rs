//! Signed unsubscribe links. They need no stored state, so no invited address is kept for them.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::auth::EmailAddress;
use crate::config::Config;

/// A kind of mail, with the recipient who can decline it.
#[derive(Serialize, Deserialize)]
#[serde(tag = "list", rename_all = "camelCase")]
pub enum MailingList {
    StartReminders { account_id: Uuid },
    Invitations { address_hash: String },
}

impl MailingList {
    pub fn for_invitee(address: &EmailAddress) -> Self {
        Self::Invitations {
            address_hash: hash_address(address),
        }
    }
}

pub struct UnsubscribeLinks<'a> {
    config: &'a Config,
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl<'a> UnsubscribeLinks<'a> {
    pub fn new(config: &'a Config) -> anyhow::Result<Self> {
        // A key of their own, so that no link's token verifies as an access token.
        let secret = format!("unsubscribe:{}", config.jwt_secret);
        Ok(Self {
            config,
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
        })
    }

    pub fn build_url(&self, list: &MailingList) -> anyhow::Result<String> {
        let token = jsonwebtoken::encode(&Header::new(Algorithm::HS256), list, &self.encoding_key)?;
        Ok(self
            .config
            .build_public_url(&format!("unsubscribe/{token}")))
    }

    /// Tokens do not expire, since people unsubscribe from old mail.
    pub(super) fn verify_token(&self, token: &str) -> Option<MailingList> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        validation.validate_exp = false;
        Some(
            jsonwebtoken::decode(token, &self.decoding_key, &validation)
                .ok()?
                .claims,
        )
    }
}

pub(super) fn hash_address(address: &EmailAddress) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(address.as_str()))
}
