//! Keeps an HR admin in every organization.

use anyhow::Context;
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::{find_profile, queries};
use crate::auth::{self, Caller, EmailAddress, Role};
use crate::error::{ApiError, ApiResult};
use crate::totals::lock_organization;

/// Begins a transaction that holds the organization's lock, and in which the caller is still an
/// HR admin. Without it, two HR admins who demote each other at once would leave none.
pub async fn begin_hr_transaction(
    pool: &PgPool,
    caller: &Caller,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    lock_organization(&mut transaction, caller.organization_id).await?;
    let hr_account_ids =
        queries::list_hr_account_ids(&mut *transaction, caller.organization_id).await?;
    if !hr_account_ids.contains(&caller.account_id) {
        return Err(ApiError::Forbidden);
    }
    Ok(transaction)
}

/// Fails with `lastHrAdmin` if the account is the only HR admin of the locked organization.
pub async fn ensure_not_last_hr_admin(
    connection: &mut PgConnection,
    organization_id: Uuid,
    account_id: Uuid,
) -> ApiResult<()> {
    if queries::list_hr_account_ids(connection, organization_id).await? == [account_id] {
        return Err(ApiError::conflict(
            "lastHrAdmin",
            "You’re the only HR admin. Make someone else an HR admin first, or delete the \
             organization.",
        ));
    }
    Ok(())
}

/// The operator's `grant-hr-role` command, for an organization whose HR admins are unreachable.
/// Returns the id of the account's organization.
pub async fn grant_hr_role(pool: &PgPool, address: &EmailAddress) -> anyhow::Result<Uuid> {
    let account_id = auth::find_account_id(pool, address)
        .await?
        .context("no account has the address EMAIL")?;
    let profile = find_profile(pool, account_id)
        .await?
        .context("the account of EMAIL belongs to no organization")?;
    queries::set_role(&mut *pool.acquire().await?, profile.id, Role::Hr).await?;
    Ok(profile.org_id)
}
