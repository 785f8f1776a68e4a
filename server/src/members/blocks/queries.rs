use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::Block;
use crate::auth::EmailAddress;

pub async fn block_member(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    alias: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO member_blocks (organization_id, member_id, alias, created_at)
         VALUES ($1, $2, $3, $4)",
        organization_id,
        member_id,
        alias,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `account_id` keeps a member blocked after they change their address.
pub async fn block_address(
    connection: &mut PgConnection,
    organization_id: Uuid,
    address: &EmailAddress,
    account_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO member_blocks (organization_id, address_hash, account_id, created_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (organization_id, address_hash)
         DO UPDATE SET account_id = coalesce(excluded.account_id, member_blocks.account_id)",
        organization_id,
        hash_address(organization_id, address),
        account_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Copies the block by alias of `member_id`, if there is one, to a block that holds only a hash of
/// `address`. The original is deleted with the member.
pub async fn copy_block_to_address(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    address: &EmailAddress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO member_blocks (organization_id, address_hash, created_at)
         SELECT organization_id, $3, created_at FROM member_blocks
         WHERE organization_id = $1 AND member_id = $2
         ON CONFLICT DO NOTHING",
        organization_id,
        member_id,
        hash_deleted_address(organization_id, address),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_blocked(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    account_id: Uuid,
    address: &EmailAddress,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM member_blocks
               WHERE organization_id = $1 AND (
                   address_hash IN ($3, $4)
                   OR account_id = $2
                   OR member_id = ANY(ARRAY(SELECT id FROM members WHERE members.account_id = $2))
               )
           ) AS "is_blocked!""#,
        organization_id,
        account_id,
        hash_address(organization_id, address),
        hash_deleted_address(organization_id, address),
    )
    .fetch_one(executor)
    .await
}

/// Lists blocks, newest first, after the `(created_at, id)` cursor.
pub async fn list_blocks(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Block>> {
    let (cursor_created_at, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        Block,
        "SELECT id, alias, created_at FROM member_blocks
         WHERE organization_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        organization_id,
        cursor_created_at,
        cursor_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns whether the block existed.
pub async fn delete_block(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    block_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM member_blocks WHERE organization_id = $1 AND id = $2",
        organization_id,
        block_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns whether the block existed.
pub async fn delete_address_block(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    address: &EmailAddress,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM member_blocks WHERE organization_id = $1 AND address_hash = $2",
        organization_id,
        hash_address(organization_id, address),
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// `organization_id` salts the hash, so that one address cannot be followed across organizations.
fn hash_address(organization_id: Uuid, address: &EmailAddress) -> Vec<u8> {
    Sha256::new()
        .chain_update(organization_id)
        .chain_update(address.as_str())
        .finalize()
        .to_vec()
}

/// Differs from [`hash_address`], so that HR cannot lift the block by address and so learn whose
/// alias it had removed.
fn hash_deleted_address(organization_id: Uuid, address: &EmailAddress) -> Vec<u8> {
    Sha256::digest(hash_address(organization_id, address)).to_vec()
}
