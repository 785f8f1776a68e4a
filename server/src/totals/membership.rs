//! Keeps totals exact when a member changes team, is removed or is deleted.
//!
//! Each function expects the transaction to hold [`super::lock_organization`].

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::changes::Contribution;
use super::saving::save_rollups;
use super::{lock_all_activity, save_activity};
use crate::participations;
use crate::time_zone::TimeZone;

/// Moves the member to `team_id`, with their participations in challenges that start after
/// `today`, the date in the organization's time zone.
pub async fn move_member(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    team_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<()> {
    let before = lock_all_activity(connection, organization_id, member_id).await?;
    let mut after = before.clone();
    after.team_id = before.team_id.and(Some(team_id));
    let mut moved_ids = Vec::new();
    for participation in &mut after.participations {
        if participation.start_date > today {
            participation.team_id = team_id;
            moved_ids.push(participation.id);
        }
    }
    sqlx::query!(
        "WITH moved_member AS (UPDATE members SET team_id = $1 WHERE id = $2)
         UPDATE participations
         SET team_id = CASE WHEN id = ANY($3) THEN $1 ELSE team_id END, current_team_id = $4
         WHERE member_id = $2",
        team_id,
        member_id,
        &moved_ids,
        after.team_id,
    )
    .execute(&mut *connection)
    .await?;
    save_rollups(
        connection,
        organization_id,
        &(&before).into(),
        &(&after).into(),
    )
    .await
}

/// Does what [`move_member`] does for every member of `from_team_id`, without reading entries.
pub async fn merge_team(
    connection: &mut PgConnection,
    organization_id: Uuid,
    from_team_id: Uuid,
    to_team_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH scheduled AS (
             SELECT id FROM challenges WHERE organization_id = $1 AND start_date > $4
         ), moved_members AS (
             UPDATE members SET team_id = $3 WHERE organization_id = $1 AND team_id = $2
             RETURNING id
         ), moved_participations AS (
             UPDATE participations
             SET team_id = CASE
                     WHEN team_id = $2 AND challenge_id IN (SELECT id FROM scheduled) THEN $3
                     ELSE team_id
                 END,
                 current_team_id = CASE WHEN current_team_id IS NOT NULL THEN $3 END
             WHERE member_id IN (SELECT id FROM moved_members)
         ), old_aggregates AS (
             DELETE FROM daily_aggregates
             WHERE team_id = $2 AND challenge_id IN (SELECT id FROM scheduled)
             RETURNING challenge_id, date, active_members, sum_value, sum_score
         ), old_activity AS (
             DELETE FROM team_daily_activity WHERE team_id = $2 RETURNING date, active_members
         ), old_totals AS (
             DELETE FROM team_daily_totals WHERE team_id = $2 RETURNING date, kind, sum_value
         ), merged_aggregates AS (
             INSERT INTO daily_aggregates AS stored (
                 organization_id, team_id, challenge_id, date, active_members, sum_value, sum_score
             )
             SELECT $1, $3, * FROM old_aggregates
             ON CONFLICT (challenge_id, team_id, date) DO UPDATE
             SET active_members = stored.active_members + excluded.active_members,
                 sum_value = stored.sum_value + excluded.sum_value,
                 sum_score = stored.sum_score + excluded.sum_score
         ), merged_activity AS (
             INSERT INTO team_daily_activity AS stored (
                 organization_id, team_id, date, active_members
             )
             SELECT $1, $3, * FROM old_activity
             ON CONFLICT (team_id, date) DO UPDATE
             SET active_members = stored.active_members + excluded.active_members
         )
         INSERT INTO team_daily_totals AS stored (organization_id, team_id, date, kind, sum_value)
         SELECT $1, $3, * FROM old_totals
         ON CONFLICT (team_id, date, kind) DO UPDATE
         SET sum_value = stored.sum_value + excluded.sum_value",
        organization_id,
        from_team_id,
        to_team_id,
        today,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes the member leave every challenge, and takes them out of the figures that go by current
/// membership. Team scores keep their entries. Call it before setting `members.removed_at`.
pub async fn remove_member(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let before = lock_all_activity(connection, organization_id, member_id).await?;
    let today = sqlx::query_scalar!(
        r#"SELECT time_zone AS "time_zone: TimeZone" FROM members WHERE id = $1"#,
        member_id,
    )
    .fetch_one(&mut *connection)
    .await?
    .to_date(now);

    let mut after = before.clone();
    after.team_id = None;
    for participation in &mut after.participations {
        // Leaving a challenge that has ended would change its team averages.
        if participation.end_date >= today {
            participations::end_participation(connection, participation, today, now).await?;
        }
    }
    sqlx::query!(
        "UPDATE participations SET current_team_id = NULL WHERE member_id = $1",
        member_id
    )
    .execute(&mut *connection)
    .await?;
    save_activity(connection, &before, &after, now).await?;
    Ok(())
}

/// Subtracts the member's share from every rollup. Call it before deleting the `members` row,
/// which deletes the member's own rows by cascade.
pub async fn erase_member(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<()> {
    let before = lock_all_activity(connection, organization_id, member_id).await?;
    save_rollups(
        connection,
        organization_id,
        &(&before).into(),
        &Contribution::default(),
    )
    .await
}
