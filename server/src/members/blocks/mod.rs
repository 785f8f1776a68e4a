//! Blocks that stop removed people from rejoining.
//!
//! A block names an alias or an address, never both, and lifting one kind leaves the other in
//! place. Otherwise HR could pair them by watching which block disappears.

mod handlers;
mod model;
mod queries;

use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::model::AddressRequest;
pub use self::queries::{block_address, block_member, copy_block_to_address};
use crate::auth;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_blocks))
        .routes(routes!(handlers::lift_block))
        .routes(routes!(handlers::lift_block_by_email))
}

/// Fails with `memberBlocked` if the organization blocks the account or its address.
pub async fn ensure_not_blocked(
    pool: &PgPool,
    organization_id: Uuid,
    account_id: Uuid,
) -> ApiResult<()> {
    let address = auth::find_email(pool, account_id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    if queries::is_blocked(pool, organization_id, account_id, &address).await? {
        return Err(ApiError::forbidden(
            "memberBlocked",
            "You were removed from this organization. Ask its HR admin to let you rejoin.",
        ));
    }
    Ok(())
}
