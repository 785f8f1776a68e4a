//! Reads a member's participations and entries.

use chrono::NaiveDate;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::locks::lock_member;
use super::resolution::{MAX_WORKOUT_DATE_OFFSET, is_workout_kind};
use super::saving::collect_column;
use super::{Entry, MemberActivity, Participation};
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};

/// Locks the caller's activity until the transaction ends, and loads it without entries.
pub async fn lock_caller_activity(
    connection: &mut PgConnection,
    caller: &Caller,
) -> ApiResult<MemberActivity> {
    match lock_activity(connection, caller.organization_id, caller.member_id).await {
        Ok(activity) if activity.team_id.is_some() => Ok(activity),
        // The member was removed or deleted while the request waited for the lock.
        Ok(_) | Err(sqlx::Error::RowNotFound) => Err(ApiError::Unauthorized),
        Err(error) => Err(error.into()),
    }
}

async fn lock_activity(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<MemberActivity> {
    let team_id = lock_member(connection, organization_id, member_id).await?;
    Ok(MemberActivity {
        organization_id,
        member_id,
        team_id,
        participations: list_participations(connection, member_id).await?,
        entries: Vec::new(),
    })
}

/// Locks the member and loads all of their entries.
pub async fn lock_all_activity(
    connection: &mut PgConnection,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<MemberActivity> {
    let mut activity = lock_activity(connection, organization_id, member_id).await?;
    let participation_ids =
        collect_column(&activity.participations, |participation| participation.id);
    activity.entries = list_entries(connection, &participation_ids).await?;
    Ok(activity)
}

/// Sets `activity.entries` to those on `dates`, and on the dates of the entries with one of
/// `external_ids`. It covers all participations, since the figures that span challenges do.
///
/// It also loads nearby dates that have a workout. A change can make a workout on such a date a
/// duplicate, and that date's value depends in turn on the workouts near it.
pub async fn load_entries(
    connection: &mut PgConnection,
    activity: &mut MemberActivity,
    dates: &[NaiveDate],
    external_ids: &[String],
) -> sqlx::Result<()> {
    let workout_participation_ids: Vec<_> = activity
        .participations
        .iter()
        .filter(|participation| is_workout_kind(participation.kind))
        .map(|participation| participation.id)
        .collect();
    activity.entries = sqlx::query_as!(
        Entry,
        r#"WITH changed_dates (date) AS (
               SELECT unnest($2::date[])
               UNION ALL
               SELECT date FROM activity_entries
               WHERE participation_id = ANY($1) AND external_id = ANY($3)
           )
           SELECT id, participation_id, date, value, source AS "source: _", external_id,
                  started_at, ended_at, client_id, recorded_at
           FROM activity_entries
           WHERE participation_id = ANY($1)
             AND date = ANY(ARRAY(
                 SELECT date FROM changed_dates
                 UNION ALL
                 SELECT date FROM activity_entries
                 WHERE participation_id = ANY($4) AND started_at IS NOT NULL
                   AND date BETWEEN (SELECT min(date) - $5::integer FROM changed_dates)
                                AND (SELECT max(date) + $5::integer FROM changed_dates)
             ))"#,
        &collect_column(&activity.participations, |participation| participation.id),
        dates,
        external_ids,
        &workout_participation_ids,
        2 * i32::from(MAX_WORKOUT_DATE_OFFSET),
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

pub async fn list_participations(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
) -> sqlx::Result<Vec<Participation>> {
    sqlx::query_as!(
        Participation,
        r#"SELECT p.id, p.challenge_id, p.team_id, p.joined_spans,
                  p.exclusion_reason IS NOT NULL AS "is_excluded!", p.total, c.kind AS "kind: _",
                  c.daily_target, c.daily_cap, c.start_date, c.end_date,
                  EXISTS (SELECT FROM challenge_results WHERE challenge_id = c.id) AS "has_results!"
           FROM participations p
           JOIN challenges c ON c.id = p.challenge_id
           WHERE p.member_id = $1"#,
        member_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_entries(
    executor: impl PgExecutor<'_>,
    participation_ids: &[Uuid],
) -> sqlx::Result<Vec<Entry>> {
    sqlx::query_as!(
        Entry,
        r#"SELECT id, participation_id, date, value, source AS "source: _", external_id,
                  started_at, ended_at, client_id, recorded_at
           FROM activity_entries
           WHERE participation_id = ANY($1)"#,
        participation_ids,
    )
    .fetch_all(executor)
    .await
}
