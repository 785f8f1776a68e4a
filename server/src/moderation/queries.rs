use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{Content, ContentKind, ContentReport};
use crate::auth::Caller;

pub async fn find_content(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    content_id: Uuid,
) -> sqlx::Result<Option<Content>> {
    sqlx::query_as!(
        Content,
        r#"SELECT id AS "id!", kind AS "kind!: ContentKind", challenge_id
           FROM reportable_content WHERE organization_id = $1 AND id = $2"#,
        organization_id,
        content_id,
    )
    .fetch_optional(executor)
    .await
}

/// A member's repeated report of the same content counts once.
pub async fn insert_report(
    executor: impl PgExecutor<'_>,
    reporter: &Caller,
    content: &Content,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO content_reports
             (organization_id, reporter_id, target_id, reported_member_id, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        reporter.organization_id,
        reporter.member_id,
        content.id,
        (content.kind == ContentKind::Alias).then_some(content.id),
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Lists reported content, oldest report first, after the `(first_reported_at, id)` cursor.
pub async fn list_reports(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<ContentReport>> {
    let (cursor_reported_at, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        ContentReport,
        r#"SELECT target_id AS id, kind AS "kind!: ContentKind", text AS "text!",
                  report_count AS "report_count!", first_reported_at AS "first_reported_at!"
           FROM (
               SELECT target_id, count(*) AS report_count, min(created_at) AS first_reported_at
               FROM content_reports WHERE organization_id = $1 GROUP BY target_id
           ) AS reported,
           LATERAL (
               SELECT kind, text FROM reportable_content WHERE id = target_id LIMIT 1
           ) AS content
           WHERE $2::timestamptz IS NULL OR (first_reported_at, target_id) > ($2, $3)
           ORDER BY first_reported_at, target_id
           LIMIT $4"#,
        organization_id,
        cursor_reported_at,
        cursor_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn count_reported_content(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(DISTINCT target_id) AS "count!"
           FROM content_reports,
           LATERAL (SELECT FROM reportable_content WHERE id = target_id LIMIT 1) AS content
           WHERE organization_id = $1"#,
        organization_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns whether the content had any report.
pub async fn delete_reports(
    connection: &mut PgConnection,
    organization_id: Uuid,
    content_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM content_reports WHERE organization_id = $1 AND target_id = $2",
        organization_id,
        content_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}
