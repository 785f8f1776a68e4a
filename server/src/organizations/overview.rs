//! Queries that summarize an organization for its HR admins.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::count_members;
use crate::moderation::count_reported_content;
use crate::teams::FIRST_TEAM_NAME;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrganizationOverview {
    member_count: i64,
    team_count: i64,
    active_invite_count: i64,
    block_count: i64,
    open_report_count: i64,
    /// Null once the checklist is complete or dismissed.
    #[schema(required)]
    launch_checklist: Option<LaunchChecklist>,
}

/// The steps that start a new organization's programme.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LaunchChecklist {
    /// A team was added, or the first team was renamed.
    has_teams: bool,
    /// An invite was created, or invitations were e-mailed.
    has_invitations: bool,
    /// A challenge was published.
    has_challenge: bool,
}

pub async fn get_overview(
    pool: &PgPool,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<OrganizationOverview> {
    let counts = sqlx::query!(
        r#"SELECT
             (SELECT count(*) FROM teams
              WHERE organization_id = $1 AND deleted_at IS NULL) AS "team_count!",
             (SELECT count(*) FROM invites
              WHERE organization_id = $1 AND batch_id IS NULL AND revoked_at IS NULL
                AND expires_at > $2 AND uses < max_uses) AS "active_invite_count!",
             (SELECT count(*) FROM member_blocks WHERE organization_id = $1) AS "block_count!""#,
        organization_id,
        now,
    )
    .fetch_one(pool)
    .await?;
    Ok(OrganizationOverview {
        member_count: count_members(pool, organization_id).await?,
        team_count: counts.team_count,
        active_invite_count: counts.active_invite_count,
        block_count: counts.block_count,
        open_report_count: count_reported_content(pool, organization_id).await?,
        launch_checklist: find_launch_checklist(pool, organization_id).await?,
    })
}

/// Returns the checklist, unless it is complete or dismissed.
pub async fn find_launch_checklist(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<Option<LaunchChecklist>> {
    let checklist = sqlx::query_as!(
        LaunchChecklist,
        r#"SELECT
             EXISTS (SELECT FROM teams WHERE organization_id = $1 AND name <> $2) AS "has_teams!",
             EXISTS (SELECT FROM invites WHERE organization_id = $1)
                 OR EXISTS (SELECT FROM invitation_batches WHERE organization_id = $1)
                 AS "has_invitations!",
             EXISTS (SELECT FROM challenges
                     WHERE organization_id = $1 AND published_at IS NOT NULL) AS "has_challenge!"
           FROM organizations WHERE id = $1 AND NOT is_checklist_dismissed"#,
        organization_id,
        FIRST_TEAM_NAME,
    )
    .fetch_optional(executor)
    .await?;
    Ok(
        checklist
            .filter(|steps| !(steps.has_teams && steps.has_invitations && steps.has_challenge)),
    )
}
