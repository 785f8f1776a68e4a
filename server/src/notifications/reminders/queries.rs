use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::schedule::{ChallengeDates, ReminderKind, Viewer};
use crate::auth::Caller;
use crate::notifications::inbox::NotificationKind;
use crate::time_zone::TimeZone;

/// Longer than a reminder's date lasts across all time zones.
const RECORD_RETENTION: TimeDelta = TimeDelta::days(7);

pub struct RemindedChallenge {
    pub organization_id: Uuid,
    pub organization_name: String,
    pub team_id: Option<Uuid>,
    pub dates: ChallengeDates,
}

/// One reminder of one challenge, for the members of one time zone.
pub struct Dispatch<'a> {
    pub challenge: &'a RemindedChallenge,
    pub kind: ReminderKind,
    pub date: NaiveDate,
    pub time_zone: &'a TimeZone,
}

/// Lists the published challenges that the caller can see and that have not ended by `today`.
pub async fn list_member_challenges(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    today: NaiveDate,
) -> sqlx::Result<Vec<(Viewer, ChallengeDates)>> {
    sqlx::query!(
        r#"SELECT challenge.id AS "id!", title AS "title!", start_date AS "start_date!",
                  end_date AS "end_date!", published_at AS "published_at!",
                  push_token IS NOT NULL AS "has_push_token!", start_reminder_enabled,
                  end_reminder_enabled, start_email_enabled, members.joined_at,
                  participations.joined_at AS "participant_since?"
           FROM list_visible_challenges($1, $2, $3) AS challenge
           JOIN members ON members.id = $2
           LEFT JOIN participations ON participations.challenge_id = challenge.id
               AND participations.member_id = $2 AND participations.left_at IS NULL
           WHERE published_at IS NOT NULL AND end_date >= $4"#,
        caller.organization_id,
        caller.member_id,
        caller.team_id,
        today,
    )
    .map(|row| {
        let viewer = Viewer {
            member_id: caller.member_id,
            time_zone: caller.time_zone.clone(),
            has_push_token: row.has_push_token,
            start_reminder_enabled: row.start_reminder_enabled,
            end_reminder_enabled: row.end_reminder_enabled,
            start_email_enabled: row.start_email_enabled,
            member_since: row.joined_at,
            participant_since: row.participant_since,
        };
        let challenge = ChallengeDates {
            id: row.id,
            title: row.title,
            start_date: row.start_date,
            end_date: row.end_date,
            published_at: row.published_at,
        };
        (viewer, challenge)
    })
    .fetch_all(executor)
    .await
}

/// Lists the challenges with a reminder date within one day of `utc_date`, which covers the local
/// date of every time zone.
pub async fn list_challenges_near_reminder(
    executor: impl PgExecutor<'_>,
    utc_date: NaiveDate,
) -> sqlx::Result<Vec<RemindedChallenge>> {
    sqlx::query!(
        r#"SELECT challenges.id, organization_id, organizations.name AS organization_name, team_id,
                  title, start_date, end_date, published_at AS "published_at!"
           FROM challenges JOIN organizations ON organizations.id = challenges.organization_id
           WHERE published_at IS NOT NULL AND closed_at IS NULL
             AND (start_date BETWEEN $1::date AND $1 + 2 OR end_date BETWEEN $1 + 1 AND $1 + 3)"#,
        utc_date,
    )
    .map(|row| RemindedChallenge {
        organization_id: row.organization_id,
        organization_name: row.organization_name,
        team_id: row.team_id,
        dates: ChallengeDates {
            id: row.id,
            title: row.title,
            start_date: row.start_date,
            end_date: row.end_date,
            published_at: row.published_at,
        },
    })
    .fetch_all(executor)
    .await
}

/// Lists the members' distinct time zones with one index probe each, where `DISTINCT` would read
/// every member.
pub async fn list_time_zones(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<Vec<TimeZone>> {
    sqlx::query_scalar!(
        r#"WITH RECURSIVE zones (name) AS (
               SELECT min(time_zone) FROM members WHERE organization_id = $1
               UNION ALL
               SELECT (SELECT min(time_zone) FROM members
                       WHERE organization_id = $1 AND time_zone > zones.name)
               FROM zones WHERE name IS NOT NULL
           )
           SELECT name AS "name!: TimeZone" FROM zones WHERE name IS NOT NULL"#,
        organization_id,
    )
    .fetch_all(executor)
    .await
}

/// Lists the time zone's members who can see the challenge, by id after `after_member_id`.
/// They cannot be deleted until the transaction ends.
pub async fn list_viewers(
    connection: &mut PgConnection,
    dispatch: &Dispatch<'_>,
    after_member_id: Uuid,
    limit: i64,
) -> sqlx::Result<Vec<Viewer>> {
    sqlx::query_as!(
        Viewer,
        r#"SELECT members.id AS member_id, time_zone AS "time_zone: TimeZone",
                  push_token IS NOT NULL AS "has_push_token!", start_reminder_enabled,
                  end_reminder_enabled, start_email_enabled, members.joined_at AS member_since,
                  CASE WHEN left_at IS NULL THEN participations.joined_at END AS participant_since
           FROM members
           LEFT JOIN participations
               ON participations.member_id = members.id AND participations.challenge_id = $2
           WHERE members.organization_id = $1 AND time_zone = $4 AND members.id > $5
             AND access_ended_at IS NULL
             AND ($3::uuid IS NULL OR members.team_id = $3 OR participations.id IS NOT NULL)
           ORDER BY members.id
           LIMIT $6
           FOR KEY SHARE OF members"#,
        dispatch.challenge.organization_id,
        dispatch.challenge.dates.id,
        dispatch.challenge.team_id,
        dispatch.time_zone.as_str(),
        after_member_id,
        limit,
    )
    .fetch_all(connection)
    .await
}

/// `reminder_ids` and `member_ids` are parallel. A reminder that is already there is skipped.
pub async fn insert_inbox_items(
    connection: &mut PgConnection,
    dispatch: &Dispatch<'_>,
    reminder_ids: &[Uuid],
    member_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, member_id, organization_id, challenge_id, kind, created_at)
         SELECT *, $3, $4, $5, $6 FROM unnest($1::uuid[], $2::uuid[])
         ON CONFLICT DO NOTHING",
        reminder_ids,
        member_ids,
        dispatch.challenge.organization_id,
        dispatch.challenge.dates.id,
        NotificationKind::from(dispatch.kind) as NotificationKind,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Records the reminders as e-mailed. Returns the accounts of those that were not yet.
pub async fn claim_emails(
    connection: &mut PgConnection,
    organization_id: Uuid,
    reminder_ids: &[Uuid],
    member_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH claimed AS (
             INSERT INTO reminder_emails (reminder_id, member_id, organization_id, created_at)
             SELECT *, $3, $4 FROM unnest($1::uuid[], $2::uuid[])
             ON CONFLICT DO NOTHING
             RETURNING member_id
         )
         SELECT account_id FROM claimed JOIN members ON members.id = claimed.member_id",
        reminder_ids,
        member_ids,
        organization_id,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn is_dispatched(
    executor: impl PgExecutor<'_>,
    dispatch: &Dispatch<'_>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM reminder_dispatches
               WHERE challenge_id = $1 AND kind = $2 AND date = $3 AND time_zone = $4
           ) AS "is_dispatched!""#,
        dispatch.challenge.dates.id,
        NotificationKind::from(dispatch.kind) as NotificationKind,
        dispatch.date,
        dispatch.time_zone.as_str(),
    )
    .fetch_one(executor)
    .await
}

pub async fn record_dispatch(
    connection: &mut PgConnection,
    dispatch: &Dispatch<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reminder_dispatches (organization_id, challenge_id, kind, date, time_zone)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        dispatch.challenge.organization_id,
        dispatch.challenge.dates.id,
        NotificationKind::from(dispatch.kind) as NotificationKind,
        dispatch.date,
        dispatch.time_zone.as_str(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_records(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let threshold = now - RECORD_RETENTION;
    sqlx::query!(
        "DELETE FROM reminder_emails WHERE created_at <= $1",
        threshold
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM reminder_dispatches WHERE date <= $1",
        threshold.date_naive()
    )
    .execute(pool)
    .await?;
    Ok(())
}
