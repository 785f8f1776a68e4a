//! The rows that track report files.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{ReportFormat, ReportGrouping, ReportMetric, ReportRecord};
use crate::auth::Caller;

pub async fn insert_report(
    pool: &PgPool,
    caller: &Caller,
    report: &ReportRecord,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reports (
             id, organization_id, created_by, metrics, from_date, to_date, group_by, format,
             byte_count, created_at, expires_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        report.id,
        caller.organization_id,
        caller.member_id,
        &report.metrics as &[ReportMetric],
        report.from,
        report.to,
        report.group_by as ReportGrouping,
        report.format as ReportFormat,
        report.byte_count,
        report.created_at,
        report.expires_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn mark_report_stored(pool: &PgPool, report_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET is_stored = true WHERE id = $1",
        report_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the reports that can be downloaded at `now`, newest first, after `cursor`.
pub async fn list_reports(
    pool: &PgPool,
    organization_id: Uuid,
    now: DateTime<Utc>,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<ReportRecord>> {
    let (cursor_created_at, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        ReportRecord,
        r#"SELECT id, metrics AS "metrics: _", from_date AS from, to_date AS to,
               group_by AS "group_by: _", format AS "format: _", byte_count, created_at, expires_at
           FROM reports
           WHERE organization_id = $1 AND is_stored AND expires_at > $2
               AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
           ORDER BY created_at DESC, id DESC
           LIMIT $5"#,
        organization_id,
        now,
        cursor_created_at,
        cursor_id,
        limit,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_report(
    pool: &PgPool,
    organization_id: Uuid,
    now: DateTime<Utc>,
    report_id: Uuid,
) -> sqlx::Result<Option<ReportRecord>> {
    sqlx::query_as!(
        ReportRecord,
        r#"SELECT id, metrics AS "metrics: _", from_date AS from, to_date AS to,
               group_by AS "group_by: _", format AS "format: _", byte_count, created_at, expires_at
           FROM reports
           WHERE organization_id = $1 AND is_stored AND expires_at > $2 AND id = $3"#,
        organization_id,
        now,
        report_id,
    )
    .fetch_optional(pool)
    .await
}

/// The reports that have expired, lost their organization, or were not stored by `abandoned_before`.
pub async fn list_obsolete_report_ids(
    pool: &PgPool,
    now: DateTime<Utc>,
    abandoned_before: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM reports
         WHERE expires_at <= $1 OR organization_id IS NULL OR (NOT is_stored AND created_at < $2)",
        now,
        abandoned_before,
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_report(pool: &PgPool, report_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM reports WHERE id = $1", report_id)
        .execute(pool)
        .await?;
    Ok(())
}
