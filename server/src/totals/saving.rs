//! Writes the difference between two versions of a member's activity.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::changes::{Changes, Contribution};
use super::{Entry, MemberActivity};

/// Stores the entries of `after` and updates every total. `before` is the activity as loaded
/// under the member's lock. The caller stores its own changes to the member and participations.
///
/// Returns the ids of the challenges whose standings changed.
pub async fn save_activity(
    connection: &mut PgConnection,
    before: &MemberActivity,
    after: &MemberActivity,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    save_entries(connection, before, after, now).await?;
    let changes = Changes::between(&before.into(), &after.into());
    if !changes.daily_values.is_empty() {
        update_member_totals(connection, before, &changes, now).await?;
    }
    update_rollups(connection, before.organization_id, &changes).await?;
    Ok(before
        .participations
        .iter()
        .filter(|participation| changes.totals.contains_key(&participation.id))
        .map(|participation| participation.challenge_id)
        .collect())
}

/// Updates the rollups alone, for a change that leaves the entries and counted values as they are.
pub(super) async fn save_rollups(
    connection: &mut PgConnection,
    organization_id: Uuid,
    before: &Contribution,
    after: &Contribution,
) -> sqlx::Result<()> {
    update_rollups(
        connection,
        organization_id,
        &Changes::between(before, after),
    )
    .await
}

/// One field of each of `rows`, as an array parameter for `unnest`.
pub(super) fn collect_column<'a, R, T>(rows: &'a [R], get_field: impl Fn(&'a R) -> T) -> Vec<T> {
    rows.iter().map(get_field).collect()
}

async fn save_entries(
    connection: &mut PgConnection,
    before: &MemberActivity,
    after: &MemberActivity,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut stored: HashMap<_, _> = before
        .entries
        .iter()
        .map(|entry| (entry.id, entry))
        .collect();
    let changed: Vec<_> = after
        .entries
        .iter()
        .filter(|entry| stored.remove(&entry.id) != Some(entry))
        .collect();
    let deleted_ids: Vec<_> = stored.into_keys().collect();

    if !deleted_ids.is_empty() {
        sqlx::query!(
            "DELETE FROM activity_entries WHERE id = ANY($1)",
            &deleted_ids
        )
        .execute(&mut *connection)
        .await?;
    }
    if !changed.is_empty() {
        upsert_entries(connection, before.organization_id, &changed, now).await?;
    }
    Ok(())
}

async fn upsert_entries(
    connection: &mut PgConnection,
    organization_id: Uuid,
    entries: &[&Entry],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO activity_entries (
             organization_id, created_at, id, participation_id, date, value, source, external_id,
             started_at, ended_at, client_id, recorded_at
         )
         SELECT $1, $2, *
         FROM unnest($3::uuid[], $4::uuid[], $5::date[], $6::numeric[], $7::entry_source[],
                     $8::text[], $9::timestamptz[], $10::timestamptz[], $11::uuid[],
                     $12::timestamptz[])
         ON CONFLICT (id) DO UPDATE
         SET date = excluded.date, value = excluded.value, started_at = excluded.started_at,
             ended_at = excluded.ended_at, client_id = excluded.client_id,
             recorded_at = excluded.recorded_at",
        organization_id,
        now,
        &collect_column(entries, |entry| entry.id),
        &collect_column(entries, |entry| entry.participation_id),
        &collect_column(entries, |entry| entry.date),
        &collect_column(entries, |entry| entry.value),
        collect_column(entries, |entry| entry.source) as _,
        collect_column(entries, |entry| entry.external_id.as_deref()) as _,
        collect_column(entries, |entry| entry.started_at) as _,
        collect_column(entries, |entry| entry.ended_at) as _,
        collect_column(entries, |entry| entry.client_id) as _,
        collect_column(entries, |entry| entry.recorded_at) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Updates the rows that belong to the member alone.
async fn update_member_totals(
    connection: &mut PgConnection,
    activity: &MemberActivity,
    changes: &Changes,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let daily_values = &changes.daily_values;
    sqlx::query!(
        "WITH daily_values AS (
             SELECT * FROM unnest($4::uuid[], $5::date[], $6::numeric[])
                 AS changed (participation_id, date, value)
         ), stored_dates AS (
             INSERT INTO participation_daily_totals (organization_id, participation_id, date, value)
             SELECT $1, * FROM daily_values WHERE value IS NOT NULL
             ON CONFLICT (participation_id, date) DO UPDATE SET value = excluded.value
         ), deleted_dates AS (
             DELETE FROM participation_daily_totals
             WHERE (participation_id, date) IN (
                 SELECT participation_id, date FROM daily_values WHERE value IS NULL
             )
         ), updated_member AS (
             UPDATE members
             SET active_dates = active_dates + to_datemultirange($9) - to_datemultirange($10)
             WHERE id = $2 AND cardinality($9::date[] || $10::date[]) > 0
         )
         UPDATE participations p
         SET total = p.total + changed.delta,
             goal_met_at = (
                 SELECT coalesce(p.goal_met_at, $3) FROM challenges c
                 WHERE c.id = p.challenge_id AND is_personal_goal_met(c, p.total + changed.delta)
             ),
             active_dates = (
                 SELECT p.active_dates - to_datemultirange(array_agg(date))
                     + to_datemultirange(array_agg(date) FILTER (WHERE value IS NOT NULL))
                 FROM daily_values WHERE participation_id = p.id
             )
         FROM unnest($7::uuid[], $8::numeric[]) AS changed (id, delta)
         WHERE p.member_id = $2 AND p.id = changed.id",
        activity.organization_id,
        activity.member_id,
        now,
        &collect_column(daily_values, |(key, _)| key.participation_id),
        &collect_column(daily_values, |(key, _)| key.date),
        collect_column(daily_values, |(_, value)| *value) as _,
        &changes.totals.keys().copied().collect::<Vec<_>>(),
        &changes.totals.values().copied().collect::<Vec<_>>(),
        &changes.added_active_dates,
        &changes.removed_active_dates,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Updates the rows that teammates share. This comes last, to hold their locks briefly.
async fn update_rollups(
    connection: &mut PgConnection,
    organization_id: Uuid,
    changes: &Changes,
) -> sqlx::Result<()> {
    if !changes.has_rollup_changes() {
        return Ok(());
    }
    let Changes {
        aggregates,
        team_activity,
        team_totals,
        ..
    } = changes;
    let team_ids = sqlx::query_scalar!(
        r#"WITH updated_aggregates AS (
             INSERT INTO daily_aggregates AS stored (
                 organization_id, challenge_id, team_id, date, active_members, sum_value, sum_score
             )
             SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::date[], $5::integer[],
                                      $6::numeric[], $7::numeric[])
             ON CONFLICT (challenge_id, team_id, date) DO UPDATE
             SET active_members = stored.active_members + excluded.active_members,
                 sum_value = stored.sum_value + excluded.sum_value,
                 sum_score = stored.sum_score + excluded.sum_score
             RETURNING team_id, active_members
         ), updated_activity AS (
             INSERT INTO team_daily_activity AS stored (
                 organization_id, team_id, date, active_members
             )
             SELECT $1, * FROM unnest($8::uuid[], $9::date[], $10::integer[])
             ON CONFLICT (team_id, date) DO UPDATE
             SET active_members = stored.active_members + excluded.active_members
             RETURNING team_id, active_members
         ), updated_totals AS (
             INSERT INTO team_daily_totals AS stored (
                 organization_id, team_id, date, kind, sum_value
             )
             SELECT $1, *
             FROM unnest($11::uuid[], $12::date[], $13::challenge_kind[], $14::numeric[])
             ON CONFLICT (team_id, date, kind) DO UPDATE
             SET sum_value = stored.sum_value + excluded.sum_value
             RETURNING team_id, sum_value
         )
         SELECT team_id AS "team_id!" FROM updated_aggregates WHERE active_members = 0
         UNION SELECT team_id FROM updated_activity WHERE active_members = 0
         UNION SELECT team_id FROM updated_totals WHERE sum_value = 0"#,
        organization_id,
        &collect_column(aggregates, |(key, _)| key.challenge_id),
        &collect_column(aggregates, |(key, _)| key.team_id),
        &collect_column(aggregates, |(key, _)| key.date),
        &collect_column(aggregates, |(_, delta)| delta.active_members),
        &collect_column(aggregates, |(_, delta)| delta.sum_value),
        &collect_column(aggregates, |(_, delta)| delta.sum_score),
        &collect_column(team_activity, |(key, _)| key.team_id),
        &collect_column(team_activity, |(key, _)| key.date),
        &collect_column(team_activity, |(_, delta)| *delta),
        &collect_column(team_totals, |((key, _), _)| key.team_id),
        &collect_column(team_totals, |((key, _), _)| key.date),
        collect_column(team_totals, |((_, kind), _)| *kind) as _,
        &collect_column(team_totals, |(_, delta)| *delta),
    )
    .fetch_all(&mut *connection)
    .await?;
    delete_empty_rollups(connection, &team_ids).await
}

/// Deletes the rows of `team_ids` that have dropped to zero, so that no trace of an entry remains.
async fn delete_empty_rollups(
    connection: &mut PgConnection,
    team_ids: &[Uuid],
) -> sqlx::Result<()> {
    if team_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH deleted_aggregates AS (
             DELETE FROM daily_aggregates WHERE team_id = ANY($1) AND active_members = 0
         ), deleted_activity AS (
             DELETE FROM team_daily_activity WHERE team_id = ANY($1) AND active_members = 0
         )
         DELETE FROM team_daily_totals WHERE team_id = ANY($1) AND sum_value = 0",
        team_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
