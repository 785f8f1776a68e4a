//! The ways in which a membership ends: leaving, removal by HR, and account deletion.
//!
//! HR knows people by e-mail address and must not learn their aliases. A removal by address
//! therefore ends access at once but changes nothing that others see until the first of the next
//! month, when [`complete_due_removals`] applies all such removals together.

mod handlers;
mod queries;
mod schedule;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::blocks::copy_block_to_address;
use super::roles::ensure_not_last_hr_admin;
use crate::auth;
use crate::error::ApiResult;
use crate::event_stream::{Audience, Event};
use crate::state::AppState;
use crate::totals::{self, lock_organization};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::remove_member))
        .routes(routes!(handlers::remove_member_by_email))
        .routes(routes!(handlers::leave_organization))
}

/// Makes every removal by address that is due visible.
pub async fn complete_due_removals(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    for organization_id in queries::list_organizations_with_due_removals(&state.pool, now).await? {
        let mut transaction = state.pool.begin().await?;
        lock_organization(&mut transaction, organization_id).await?;
        let member_ids =
            queries::list_due_member_ids(&mut transaction, organization_id, now).await?;
        complete_removal(&mut transaction, organization_id, &member_ids, now).await?;
        transaction.commit().await?;
        state
            .events
            .publish(Audience::Organization(organization_id), Event::Organization);
    }
    Ok(())
}

/// Deletes the account's current and former members with their share of every total.
/// Fails with `lastHrAdmin` if that would leave an organization without an HR admin.
pub async fn delete_account_members(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<()> {
    let Some(address) = auth::find_email(&mut *connection, account_id).await? else {
        return Ok(());
    };
    for membership in queries::list_memberships(connection, account_id).await? {
        lock_organization(connection, membership.organization_id).await?;
        ensure_not_last_hr_admin(connection, membership.organization_id, account_id).await?;
        totals::erase_member(connection, membership.organization_id, membership.id).await?;
        copy_block_to_address(
            connection,
            membership.organization_id,
            membership.id,
            &address,
        )
        .await?;
        queries::delete_member(connection, membership.id).await?;
    }
    Ok(())
}

/// Shows members whose access has ended as "Former member". Their past totals stay.
async fn complete_removal(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    for &member_id in member_ids {
        totals::remove_member(connection, organization_id, member_id, now).await?;
    }
    queries::mark_removed(connection, member_ids, now).await
}
