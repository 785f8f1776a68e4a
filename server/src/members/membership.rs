//! Locking and team moves.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

pub async fn lock_organization(
    connection: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM organizations WHERE id = $1 FOR NO KEY UPDATE",
        organization_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

pub async fn move_member(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    team_id: Uuid,
    _today: NaiveDate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET team_id = $3 WHERE organization_id = $1 AND id = $2",
        organization_id,
        member_id,
        team_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn merge_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    from_team_id: Uuid,
    to_team_id: Uuid,
    _today: NaiveDate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET team_id = $3 WHERE organization_id = $1 AND team_id = $2",
        organization_id,
        from_team_id,
        to_team_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
