//! Rebuilds every total from the entries: for repair, and after data is loaded by SQL.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::loading::list_entries;
use super::saving::collect_column;
use super::{Participation, lock_organization, resolve_dates};
use crate::challenges::Challenge;

/// How many participations have their entries in memory at a time.
const BATCH_SIZE: i64 = 500;

/// Rebuilds the totals of each organization in a transaction that pauses its entry writes.
pub async fn recompute_totals(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let organization_ids = sqlx::query_scalar!("SELECT id FROM organizations ORDER BY id")
        .fetch_all(pool)
        .await?;
    for organization_id in organization_ids {
        let mut transaction = pool.begin().await?;
        lock_organization(&mut transaction, organization_id).await?;
        rebuild_daily_totals(&mut transaction, organization_id).await?;
        rebuild_member_totals(&mut transaction, organization_id, now).await?;
        rebuild_rollups(&mut transaction, organization_id).await?;
        transaction.commit().await?;
        tracing::info!(%organization_id, "recomputed totals");
    }
    Ok(())
}

/// Updates `goal_met_at` after an edit of the challenge's goal is stored.
pub async fn refresh_goal_met(
    connection: &mut PgConnection,
    challenge: &Challenge,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE participations p
         SET goal_met_at = CASE WHEN p.goal_met_at IS NULL THEN $2::timestamptz END
         FROM challenges c
         WHERE c.id = $1 AND p.challenge_id = c.id
           AND is_personal_goal_met(c, p.total) <> (p.goal_met_at IS NOT NULL)",
        challenge.id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn rebuild_daily_totals(
    connection: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<()> {
    let mut last_id: Option<Uuid> = None;
    loop {
        let participations = sqlx::query_as!(
            Participation,
            r#"SELECT p.id, p.challenge_id, p.team_id, p.joined_spans,
                      p.exclusion_reason IS NOT NULL AS "is_excluded!", p.total,
                      c.kind AS "kind: _", c.daily_target, c.daily_cap, c.start_date, c.end_date,
                      EXISTS (SELECT FROM challenge_results WHERE challenge_id = c.id) AS "has_results!"
               FROM participations p
               JOIN challenges c ON c.id = p.challenge_id
               WHERE p.organization_id = $1 AND ($2::uuid IS NULL OR p.id > $2)
               ORDER BY p.id
               LIMIT $3"#,
            organization_id,
            last_id,
            BATCH_SIZE,
        )
        .fetch_all(&mut *connection)
        .await?;
        let Some(last) = participations.last() else {
            return Ok(());
        };
        last_id = Some(last.id);

        let participation_ids = collect_column(&participations, |participation| participation.id);
        let mut entries_by_participation = HashMap::<_, Vec<_>>::new();
        for entry in list_entries(&mut *connection, &participation_ids).await? {
            entries_by_participation
                .entry(entry.participation_id)
                .or_default()
                .push(entry);
        }
        let mut rows = Vec::new();
        for participation in &participations {
            let entries = entries_by_participation
                .remove(&participation.id)
                .unwrap_or_default();
            for (date, resolved) in resolve_dates(participation, &entries) {
                if resolved.is_active {
                    rows.push((participation.id, date, resolved.counted_value));
                }
            }
        }

        sqlx::query!(
            "DELETE FROM participation_daily_totals WHERE participation_id = ANY($1)",
            &participation_ids,
        )
        .execute(&mut *connection)
        .await?;
        sqlx::query!(
            "INSERT INTO participation_daily_totals (organization_id, participation_id, date, value)
             SELECT $1, * FROM unnest($2::uuid[], $3::date[], $4::numeric[])",
            organization_id,
            &collect_column(&rows, |(participation_id, _, _)| *participation_id),
            &collect_column(&rows, |(_, date, _)| *date),
            &collect_column(&rows, |(_, _, value)| *value),
        )
        .execute(&mut *connection)
        .await?;
    }
}

/// A goal that was not yet marked as met is dated noon UTC of the date that met it.
async fn rebuild_member_totals(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE participations p
         SET (total, active_dates, goal_met_at) = (
             SELECT coalesce(max(running_total), 0), to_datemultirange(array_agg(date)),
                    min(coalesce(p.goal_met_at, least((date + time '12:00') AT TIME ZONE 'UTC', $2)))
                        FILTER (WHERE is_personal_goal_met(c, running_total))
             FROM (
                 SELECT date, sum(get_date_score(c, value)) OVER (ORDER BY date) AS running_total
                 FROM participation_daily_totals WHERE participation_id = p.id
             ) AS running_totals
         ), current_team_id = (
             SELECT team_id FROM members WHERE id = p.member_id AND removed_at IS NULL
         )
         FROM challenges c
         WHERE p.organization_id = $1 AND c.id = p.challenge_id",
        organization_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE members m
         SET active_dates = (
             SELECT coalesce(range_agg(dates), '{}')
             FROM participations p, unnest(p.active_dates) AS dates
             WHERE p.member_id = m.id
         )
         WHERE m.organization_id = $1",
        organization_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn rebuild_rollups(connection: &mut PgConnection, organization_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_aggregates AS (
             DELETE FROM daily_aggregates WHERE organization_id = $1
         ), deleted_activity AS (
             DELETE FROM team_daily_activity WHERE organization_id = $1
         )
         DELETE FROM team_daily_totals WHERE organization_id = $1",
        organization_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH counted AS NOT MATERIALIZED (
             SELECT p.challenge_id, p.team_id, p.member_id, c.kind, d.date,
                    CASE WHEN p.exclusion_reason IS NULL THEN d.value ELSE 0 END AS value,
                    CASE WHEN p.exclusion_reason IS NULL THEN get_date_score(c, d.value) ELSE 0 END
                        AS score
             FROM participations p
             JOIN challenges c ON c.id = p.challenge_id
             JOIN participation_daily_totals d ON d.participation_id = p.id
             WHERE p.organization_id = $1
         ), inserted_aggregates AS (
             INSERT INTO daily_aggregates (
                 organization_id, challenge_id, team_id, date, active_members, sum_value, sum_score
             )
             SELECT $1, challenge_id, team_id, date, count(*), sum(value), sum(score)
             FROM counted
             GROUP BY challenge_id, team_id, date
             ORDER BY challenge_id, date
         ), inserted_activity AS (
             INSERT INTO team_daily_activity (organization_id, team_id, date, active_members)
             SELECT $1, team_id, lower(dates) + day_offset AS date, count(*)
             FROM members, unnest(active_dates) AS dates,
                  generate_series(0, upper(dates) - lower(dates) - 1) AS day_offset
             WHERE organization_id = $1 AND removed_at IS NULL
             GROUP BY team_id, date
             ORDER BY date
         )
         INSERT INTO team_daily_totals (organization_id, team_id, date, kind, sum_value)
         SELECT $1, m.team_id, date, kind, sum(value)
         FROM (
             SELECT member_id, date, kind, max(value) AS value
             FROM counted
             GROUP BY member_id, date, kind
         ) AS largest
         JOIN members m ON m.id = largest.member_id
         WHERE m.removed_at IS NULL AND value > 0
         GROUP BY m.team_id, date, kind
         ORDER BY date",
        organization_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
