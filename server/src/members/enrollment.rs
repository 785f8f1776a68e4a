//! Adding members to an organization.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::alias::{Identity, generate_identity};
use super::{Avatar, queries};
use crate::auth::Role;
use crate::error::{ApiError, ApiResult, OnConstraint};
use crate::organizations::DisplayName;
use crate::time_zone::TimeZone;

pub const ALIAS_CONSTRAINT: &str = "members_alias_key";
const ACCOUNT_CONSTRAINT: &str = "members_current_account";

pub struct NewMember {
    pub organization_id: Uuid,
    pub account_id: Uuid,
    pub team_id: Uuid,
    pub alias: DisplayName,
    pub avatar: Avatar,
    pub role: Role,
    pub time_zone: TimeZone,
}

pub async fn insert_member(
    connection: &mut PgConnection,
    member: &NewMember,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    queries::end_closed_membership(connection, member.account_id).await?;
    let result = queries::insert_member(connection, member, now).await;
    match result
        .as_ref()
        .err()
        .and_then(|error| error.as_database_error()?.constraint())
    {
        Some(ACCOUNT_CONSTRAINT) => Err(ApiError::conflict(
            "alreadyMember",
            "You already belong to an organization.",
        )),
        _ => result.on_constraint(ALIAS_CONSTRAINT, build_alias_taken_error),
    }
}

/// Generates an alias that no member has, adding a digit after each collision.
pub async fn suggest_identity(
    connection: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<Identity> {
    let mut digit_count = 0;
    loop {
        let identity = generate_identity(digit_count);
        if !queries::is_alias_taken(&mut *connection, organization_id, &identity.alias.key).await? {
            return Ok(identity);
        }
        digit_count += 1;
    }
}

/// Replaces the member's alias with a generated one.
pub async fn reset_alias(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<()> {
    let identity = suggest_identity(connection, organization_id).await?;
    queries::set_alias(connection, member_id, &identity.alias).await
}

pub fn build_alias_taken_error() -> ApiError {
    ApiError::invalid_field(
        "alias",
        "A colleague already has that alias. Choose another.",
    )
}
