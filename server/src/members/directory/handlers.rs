use axum::extract::State;
use uuid::Uuid;

use super::model::{Member, MemberFilter, MemberPage, UpdateMemberRequest};
use super::queries;
use crate::auth::{HrAdmin, Role};
use crate::database::begin_filtered_read;
use crate::error::{ApiError, ApiResult};
use crate::event_stream::{Audience, Event};
use crate::http::{Json, Path, Query};
use crate::members::begin_hr_transaction;
use crate::members::queries::set_role;
use crate::members::roles::ensure_not_last_hr_admin;
use crate::pagination::PageRequest;
use crate::state::AppState;
use crate::{leaderboards, teams, totals};

/// Lists the organization's members by alias.
#[utoipa::path(
    get,
    path = "/members",
    tag = "members",
    security(("bearer" = ["hr"])),
    params(MemberFilter, PageRequest),
    responses((status = 200, description = "A page of members", body = MemberPage)),
)]
pub async fn list_members(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Query(filter): Query<MemberFilter>,
    page: PageRequest,
) -> ApiResult<Json<MemberPage>> {
    let after_key: String = page.decode_cursor()?.unwrap_or_default();
    let organization_id = caller.organization_id;
    if let Some(team_id) = filter.team_id {
        // Gives 404 for a team of another organization.
        teams::lock_team(&mut *state.pool.acquire().await?, organization_id, team_id).await?;
    }
    let mut transaction = begin_filtered_read(&state.pool).await?;
    let total_count =
        queries::count_matching_members(&mut *transaction, organization_id, &filter).await?;
    let rows = queries::list_members(
        &mut *transaction,
        organization_id,
        &filter,
        total_count,
        &after_key,
        page.get_fetch_limit(),
    )
    .await?;
    let members = page
        .build_page(rows, |(alias_key, _)| alias_key.clone())
        .map(|(_, member)| member);
    Ok(Json(MemberPage {
        items: members.items,
        next_cursor: members.next_cursor,
        total_count,
    }))
}

/// Changes a member's role or team.
#[utoipa::path(
    patch,
    path = "/members/{id}",
    tag = "members",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    request_body = UpdateMemberRequest,
    responses(
        (status = 200, description = "The member", body = Member),
        (status = 409, description = "lastHrAdmin"),
    ),
)]
pub async fn update_member(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(member_id): Path<Uuid>,
    Json(request): Json<UpdateMemberRequest>,
) -> ApiResult<Json<Member>> {
    let organization_id = caller.organization_id;
    let mut transaction = begin_hr_transaction(&state.pool, &caller).await?;
    let member = queries::find_member(&mut *transaction, organization_id, member_id)
        .await?
        .ok_or(ApiError::NotFound)?;

    if let Some(team_id) = request.team_id.filter(|&team_id| team_id != member.team_id) {
        teams::lock_team(&mut transaction, organization_id, team_id).await?;
        let today = caller.organization_time_zone.to_date(state.clock.now());
        totals::move_member(&mut transaction, organization_id, member_id, team_id, today).await?;
    }
    if let Some(role) = request.role {
        if member_id == caller.member_id && role != Role::Hr {
            ensure_not_last_hr_admin(&mut transaction, organization_id, caller.account_id).await?;
        }
        set_role(&mut transaction, member_id, role).await?;
    }
    let updated_member = queries::find_member(&mut *transaction, organization_id, member_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;

    state
        .events
        .publish(Audience::Member(member_id), Event::Membership);
    if updated_member.team_id != member.team_id {
        leaderboards::publish_member_change(&state, organization_id, member_id).await?;
    }
    Ok(Json(updated_member))
}
