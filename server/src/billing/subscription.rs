//! The operator's `extend-subscription` command.

use anyhow::{Context, ensure};
use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use crate::organizations::{self, Organization};

/// Makes the subscription last through `last_date` in the organization's time zone.
pub async fn extend_subscription(
    pool: &PgPool,
    organization_id: Uuid,
    last_date: NaiveDate,
    now: DateTime<Utc>,
) -> anyhow::Result<Organization> {
    let organization = match organizations::get_organization(pool, organization_id, now).await {
        Err(sqlx::Error::RowNotFound) => {
            anyhow::bail!("no organization has the id {organization_id}")
        }
        result => result?,
    };
    let end_date = last_date
        .succ_opt()
        .with_context(|| format!("LAST_DATE {last_date} is out of range"))?;
    let ends_at = organization.time_zone.to_start_of_day(end_date);
    ensure!(ends_at > now, "LAST_DATE {last_date} is in the past");

    queries::set_subscription_end(pool, organization_id, ends_at).await?;
    Ok(organizations::get_organization(pool, organization_id, now).await?)
}
