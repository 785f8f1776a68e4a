use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::JoinedSpans;
use crate::members::Avatar;
use crate::totals::{MemberActivity, Participation};

/// Stores a new participation in the member's current team, joined from `today`.
pub async fn insert_participation(
    connection: &mut PgConnection,
    activity: &MemberActivity,
    challenge_id: Uuid,
    today: NaiveDate,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut joined_spans = JoinedSpans::default();
    joined_spans.join(today);
    sqlx::query!(
        "INSERT INTO participations (
             organization_id, challenge_id, member_id, team_id, current_team_id, joined_at,
             joined_spans
         )
         VALUES ($1, $2, $3, $4, $4, $5, $6)",
        activity.organization_id,
        challenge_id,
        activity.member_id,
        activity.team_id,
        now,
        &joined_spans.to_pg_ranges(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Resumes `participation` from `today`, in memory and in the database.
pub async fn resume_participation(
    connection: &mut PgConnection,
    participation: &mut Participation,
    today: NaiveDate,
) -> sqlx::Result<()> {
    participation.joined_spans.join(today);
    update_joined_spans(connection, participation, None).await
}

/// Ends `participation` on `today`, in memory and in the database, unless it has already ended.
pub async fn end_participation(
    connection: &mut PgConnection,
    participation: &mut Participation,
    today: NaiveDate,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if !participation.joined_spans.is_joined() {
        return Ok(());
    }
    participation.joined_spans.leave(today);
    update_joined_spans(connection, participation, Some(now)).await
}

async fn update_joined_spans(
    connection: &mut PgConnection,
    participation: &Participation,
    left_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE participations SET joined_spans = $2, left_at = $3 WHERE id = $1",
        participation.id,
        &participation.joined_spans.to_pg_ranges(),
        left_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct ParticipationKey {
    pub challenge_id: Uuid,
    pub member_id: Uuid,
}

pub async fn find_participation_key(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    participation_id: Uuid,
) -> sqlx::Result<Option<ParticipationKey>> {
    sqlx::query_as!(
        ParticipationKey,
        "SELECT challenge_id, member_id FROM participations WHERE organization_id = $1 AND id = $2",
        organization_id,
        participation_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn update_exclusion(
    connection: &mut PgConnection,
    participation_id: Uuid,
    reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE participations SET exclusion_reason = $2 WHERE id = $1",
        participation_id,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A participation that is excluded from its challenge's ranking.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Exclusion {
    pub participation_id: Uuid,
    /// Null, like `avatar`, for a member who chose to be hidden.
    #[schema(required)]
    pub alias: Option<String>,
    #[schema(required)]
    pub avatar: Option<Avatar>,
    pub reason: String,
}

pub async fn list_exclusions(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
    after_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<Exclusion>> {
    sqlx::query_as!(
        Exclusion,
        r#"SELECT p.id AS participation_id, p.exclusion_reason AS "reason!",
                  CASE WHEN NOT m.is_hidden THEN m.alias END AS alias,
                  CASE WHEN NOT m.is_hidden THEN m.avatar END AS "avatar: _"
           FROM participations p
           JOIN members m ON m.id = p.member_id
           WHERE p.challenge_id = $1 AND p.exclusion_reason IS NOT NULL
             AND ($2::uuid IS NULL OR p.id > $2)
           ORDER BY p.id
           LIMIT $3"#,
        challenge_id,
        after_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// The total of a member who chose to be hidden, without their alias, avatar or team.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HiddenTotal {
    pub participation_id: Uuid,
    pub total: Decimal,
}

pub async fn list_hidden_totals(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    challenge_id: Uuid,
    limit: i64,
) -> sqlx::Result<Vec<HiddenTotal>> {
    sqlx::query_as!(
        HiddenTotal,
        "SELECT p.id AS participation_id, p.total
         FROM members m
         JOIN participations p ON p.member_id = m.id
         WHERE m.organization_id = $1 AND m.is_hidden
           AND p.challenge_id = $2 AND p.exclusion_reason IS NULL AND p.total > 0
         ORDER BY p.total DESC, p.id
         LIMIT $3",
        organization_id,
        challenge_id,
        limit,
    )
    .fetch_all(executor)
    .await
}
