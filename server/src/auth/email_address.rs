use std::str::FromStr;

use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};

const MAX_ADDRESS_BYTES: usize = 254;

/// A trimmed, lower-case e-mail address. It has no `Display`, and its `Debug` is redacted, so
/// that it cannot reach a log line by accident.
#[derive(Clone, Default, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type)]
#[sqlx(transparent)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(text: &str) -> Result<Self, String> {
        let address = text.trim().to_lowercase();
        let is_valid = address.len() <= MAX_ADDRESS_BYTES
            // Quoted local parts and address literals are valid, but no workplace uses them.
            && !address.contains(['"', '['])
            && address.parse::<lettre::Address>().is_ok_and(|parsed| parsed.domain().contains('.'));
        if is_valid {
            Ok(Self(address))
        } else {
            Err("Enter an e-mail address such as name@company.com.".into())
        }
    }

    /// Parses the `email` field of a request.
    pub fn parse_field(text: &str) -> ApiResult<Self> {
        Self::parse(text).map_err(|message| ApiError::invalid_field("email", message))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn get_domain(&self) -> &str {
        self.0.rsplit('@').next().unwrap_or_default()
    }
}

impl FromStr for EmailAddress {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        Self::parse(text)
    }
}

impl From<lettre::Address> for EmailAddress {
    fn from(address: lettre::Address) -> Self {
        Self(address.to_string().to_lowercase())
    }
}

impl std::fmt::Debug for EmailAddress {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str("EmailAddress(redacted)")
    }
}
