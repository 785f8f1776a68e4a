use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

/// Records a request at `now`, unless one was recorded after `threshold`.
pub async fn record_subscription_request(
    connection: &mut PgConnection,
    organization_id: Uuid,
    now: DateTime<Utc>,
    threshold: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE organizations SET subscription_requested_at = $2
         WHERE id = $1 AND (subscription_requested_at IS NULL OR subscription_requested_at <= $3)",
        organization_id,
        now,
        threshold,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn set_subscription_end(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    ends_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE organizations SET subscription_ends_at = $2, subscription_requested_at = NULL
         WHERE id = $1",
        organization_id,
        ends_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Records a notice for each plan that ends in `(ends_after, ends_by]` and has none for
/// `lead_days` yet. Returns the ids of those organizations.
pub async fn claim_plan_notices(
    connection: &mut PgConnection,
    lead_days: i32,
    ends_after: DateTime<Utc>,
    ends_by: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO plan_notices (organization_id, plan_ends_at, lead_days)
         SELECT id, greatest(trial_ends_at, subscription_ends_at), $1
         FROM organizations
         WHERE greatest(trial_ends_at, subscription_ends_at) > $2
           AND greatest(trial_ends_at, subscription_ends_at) <= $3
         ORDER BY id
         ON CONFLICT DO NOTHING
         RETURNING organization_id",
        lead_days,
        ends_after,
        ends_by,
    )
    .fetch_all(connection)
    .await
}
