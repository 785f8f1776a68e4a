use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schedule::get_removal_due_time;
use super::{complete_removal, queries};
use crate::auth::{self, Caller, HrAdmin};
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path};
use crate::leaderboards::publish_member_change;
use crate::mail::{self, Mail, Recipient};
use crate::members::begin_hr_transaction;
use crate::members::blocks::{self, AddressRequest};
use crate::members::directory::find_member;
use crate::members::roles::ensure_not_last_hr_admin;
use crate::organizations::get_organization;
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::totals::lock_organization;

/// Any address creates a block, so this bounds the rows that one organization can add.
const ADDRESS_REMOVAL_LIMIT: RateLimit = RateLimit {
    name: "removeMemberByEmail",
    max_count: 2_000,
    window: TimeDelta::days(1),
};

/// Removes a member and blocks them from rejoining. Their totals stay under "Former member".
#[utoipa::path(
    delete,
    path = "/members/{id}",
    tag = "members",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 204, description = "The member is removed"),
        (status = 409, description = "cannotRemoveSelf"),
    ),
)]
pub async fn remove_member(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(member_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if member_id == caller.member_id {
        return Err(build_self_removal_error());
    }
    let now = state.clock.now();
    let mut transaction = begin_hr_transaction(&state.pool, &caller).await?;
    let member = find_member(&mut *transaction, caller.organization_id, member_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    blocks::block_member(
        &mut transaction,
        caller.organization_id,
        member_id,
        &member.alias,
        now,
    )
    .await?;
    end_access_and_notify(
        &mut transaction,
        caller.organization_id,
        Some(member_id),
        None,
        now,
    )
    .await?;
    complete_removal(&mut transaction, caller.organization_id, &[member_id], now).await?;
    transaction.commit().await?;

    state
        .events
        .publish(Audience::Member(member_id), Event::Membership);
    publish_member_change(&state, caller.organization_id, member_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes whoever has an e-mail address, and blocks the address.
///
/// The response is the same for any address. Access ends at once; the member stays in lists and
/// standings until the first of the next month.
#[utoipa::path(
    post,
    path = "/members/removals",
    tag = "members",
    security(("bearer" = ["hr"])),
    request_body = AddressRequest,
    responses(
        (status = 202, description = "The address has no access"),
        (status = 409, description = "cannotRemoveSelf"),
    ),
)]
pub async fn remove_member_by_email(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<AddressRequest>,
) -> ApiResult<StatusCode> {
    let address = request.validate()?;
    let now = state.clock.now();
    let organization_id = caller.organization_id;
    ADDRESS_REMOVAL_LIMIT
        .consume(&state.pool, organization_id, now)
        .await?;

    let mut transaction = begin_hr_transaction(&state.pool, &caller).await?;
    let account_id = auth::find_account_id(&mut *transaction, &address).await?;
    if account_id == Some(caller.account_id) {
        return Err(build_self_removal_error());
    }
    let member_id = queries::find_member_id(&mut transaction, organization_id, account_id).await?;
    let member_account_id = member_id.and(account_id);
    blocks::block_address(
        &mut transaction,
        organization_id,
        &address,
        member_account_id,
        now,
    )
    .await?;
    let due_at = get_removal_due_time(now, &caller.organization_time_zone);
    end_access_and_notify(
        &mut transaction,
        organization_id,
        member_id,
        Some(due_at),
        now,
    )
    .await?;
    transaction.commit().await?;

    if let Some(member_id) = member_id {
        state
            .events
            .publish(Audience::Member(member_id), Event::Membership);
    }
    Ok(StatusCode::ACCEPTED)
}

/// Ends the caller's membership and keeps their account. Their totals stay under "Former member".
#[utoipa::path(
    post,
    path = "/organizations/leave",
    tag = "organizations",
    responses(
        (status = 204, description = "The caller has left"),
        (status = 409, description = "lastHrAdmin"),
    ),
)]
pub async fn leave_organization(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_organization(&mut transaction, caller.organization_id).await?;
    ensure_not_last_hr_admin(&mut transaction, caller.organization_id, caller.account_id).await?;
    if queries::end_access(&mut transaction, Some(caller.member_id), None, now)
        .await?
        .is_some()
    {
        complete_removal(
            &mut transaction,
            caller.organization_id,
            &[caller.member_id],
            now,
        )
        .await?;
    }
    transaction.commit().await?;

    state
        .events
        .publish(Audience::Member(caller.member_id), Event::Membership);
    publish_member_change(&state, caller.organization_id, caller.member_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Runs the same statements without a member, or for one whose access has already ended, so that
/// the request's duration does not tell HR which case it was.
async fn end_access_and_notify(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Option<Uuid>,
    removal_due_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let account_id = queries::end_access(connection, member_id, removal_due_at, now).await?;
    let recipient = account_id.map_or(Recipient::Nobody, Recipient::Account);
    let organization = get_organization(&mut *connection, organization_id, now).await?;
    mail::enqueue(
        connection,
        recipient,
        build_removal_mail(&organization.name),
    )
    .await?;
    Ok(())
}

fn build_removal_mail(organization_name: &str) -> Mail {
    Mail {
        subject: format!("You have been removed from {organization_name} on Tallywell"),
        paragraphs: vec![
            format!("An HR admin has removed you from {organization_name} on Tallywell."),
            "What you added to past team totals stays there as “Former member”. To erase that too, \
             delete your account in the app."
                .to_owned(),
            "If this is a mistake, ask your HR admin to let you rejoin.".to_owned(),
        ],
        ..Mail::default()
    }
}

fn build_self_removal_error() -> ApiError {
    ApiError::conflict(
        "cannotRemoveSelf",
        "You can’t remove yourself. Leave the organization from your profile instead.",
    )
}
