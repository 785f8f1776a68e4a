use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::EmailAddress;
use crate::error::ApiResult;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub id: Uuid,
    /// Null for a removal by e-mail address, and once the removed member has deleted their account.
    #[schema(required)]
    pub alias: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct AddressRequest {
    #[schema(format = Email)]
    email: String,
}

impl AddressRequest {
    pub fn validate(&self) -> ApiResult<EmailAddress> {
        EmailAddress::parse_field(&self.email)
    }
}
