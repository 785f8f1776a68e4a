use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::model::{AddressRequest, Block};
use super::queries;
use crate::auth::HrAdmin;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

/// Lists the blocks on rejoining, newest first.
#[utoipa::path(
    get,
    path = "/blocks",
    tag = "members",
    security(("bearer" = ["hr"])),
    params(PageRequest),
    responses((status = 200, description = "A page of blocks", body = Page<Block>)),
)]
pub async fn list_blocks(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    page: PageRequest,
) -> ApiResult<Json<Page<Block>>> {
    let cursor = page.decode_cursor()?;
    let blocks = queries::list_blocks(
        &state.pool,
        caller.organization_id,
        cursor,
        page.get_fetch_limit(),
    )
    .await?;
    Ok(Json(
        page.build_page(blocks, |block| (block.created_at, block.id)),
    ))
}

/// Lifts a block. The person can then join again with an invite, as a new member.
#[utoipa::path(
    delete,
    path = "/blocks/{id}",
    tag = "members",
    security(("bearer" = ["hr"])),
    params(("id" = Uuid, Path)),
    responses((status = 204, description = "The block is lifted")),
)]
pub async fn lift_block(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Path(block_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::delete_block(&state.pool, caller.organization_id, block_id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Lifts the block that a removal by e-mail address created.
#[utoipa::path(
    post,
    path = "/blocks/lift",
    tag = "members",
    security(("bearer" = ["hr"])),
    request_body = AddressRequest,
    responses((status = 204, description = "The block is lifted")),
)]
pub async fn lift_block_by_email(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
    Json(request): Json<AddressRequest>,
) -> ApiResult<StatusCode> {
    if !queries::delete_address_block(&state.pool, caller.organization_id, &request.validate()?)
        .await?
    {
        return Err(ApiError::invalid_field(
            "email",
            "Nobody was removed with that address. Someone removed by alias is unblocked \
             from the list.",
        ));
    }
    Ok(StatusCode::NO_CONTENT)
}
