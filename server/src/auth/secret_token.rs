use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

/// An opaque random token.
// The database stores only its hash, and it has no `Debug`, so it cannot reach a log line.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct SecretToken(String);

impl SecretToken {
    pub fn generate() -> Self {
        Self(BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn compute_hash(&self) -> Vec<u8> {
        Sha256::digest(&self.0).to_vec()
    }
}
