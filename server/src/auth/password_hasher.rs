//! Password rules and Argon2 hashing.

use std::{ops::RangeInclusive, sync::Arc, time::Duration};

use anyhow::anyhow;
use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier as _, phc::PasswordHash},
};
use tokio::sync::Semaphore;
use zxcvbn::{Score, zxcvbn};

use super::SecretToken;
use crate::error::{ApiError, ApiResult};

const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;
/// Each hash holds 19 MiB and a core.
const MAX_CONCURRENT_HASHES: usize = 2;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

/// Runs Argon2 on blocking threads, a bounded number at a time.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    /// Validates a new password and returns its hash.
    pub(super) async fn hash_new_password(&self, password: String) -> ApiResult<String> {
        self.run_blocking(move || {
            validate_password(&password)
                .map_err(|message| ApiError::invalid_field("password", message))?;
            hash_password(&password)
        })
        .await
    }

    /// Takes as long without a `stored_hash` as with one, so that timing reveals no account.
    pub(super) async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<String>,
    ) -> ApiResult<bool> {
        self.run_blocking(move || {
            let Some(stored_hash) = stored_hash else {
                return hash_password(SecretToken::generate().as_str()).map(|_| false);
            };
            let parsed_hash = PasswordHash::new(&stored_hash)
                .map_err(|error| anyhow!("the stored password hash is malformed: {error}"))?;
            Ok(Argon2::default()
                .verify_password(password.as_bytes(), &parsed_hash)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, Arc::clone(&self.permits).acquire_owned())
            .await
            .map_err(|_| {
                ApiError::Unavailable(anyhow!(
                    "no password hashing permit within {QUEUE_TIMEOUT:?}"
                ))
            })?;
        // The thread owns the permit, because it keeps running if the request is cancelled.
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await
        .map_err(anyhow::Error::from)?
    }
}

fn hash_password(password: &str) -> ApiResult<String> {
    let hash = Argon2::default()
        .hash_password(password.as_bytes())
        .map_err(|error| anyhow!("cannot hash the password: {error}"))?;
    Ok(hash.to_string())
}

fn validate_password(password: &str) -> Result<(), String> {
    if !PASSWORD_LENGTH.contains(&password.chars().count()) {
        let (min, max) = PASSWORD_LENGTH.into_inner();
        return Err(format!("A password must have {min} to {max} characters."));
    }
    // Below `Two`, zxcvbn expects a password to be among an attacker's first million guesses.
    if zxcvbn(password, &["tallywell"]).score() < Score::Two {
        return Err("This password is too common. Try a few unrelated words.".into());
    }
    Ok(())
}
