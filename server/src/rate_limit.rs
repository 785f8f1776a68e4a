//! Fixed-window rate limits, stored in PostgreSQL so that every server shares them.

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Allows `max_count` uses per key in a `window` that starts with the key's first use.
pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    pub async fn consume(
        &self,
        executor: impl PgExecutor<'_>,
        key: impl AsRef<[u8]>,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        self.consume_many(executor, key, 1, now).await
    }

    /// Records `count` uses. If they exceed the limit, records none and fails with 429.
    pub async fn consume_many(
        &self,
        executor: impl PgExecutor<'_>,
        key: impl AsRef<[u8]>,
        count: i32,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let key_hash = Sha256::digest(key);
        let outcome = sqlx::query!(
            r#"WITH consumed AS (
                INSERT INTO rate_limit_windows AS stored (limit_name, key_hash, used_count, expires_at)
                SELECT $1, $2, $3, $6 WHERE $3::integer <= $4::integer
                ON CONFLICT (limit_name, key_hash) DO UPDATE SET
                    used_count = $3 + CASE WHEN stored.expires_at > $5 THEN stored.used_count ELSE 0 END,
                    expires_at = CASE WHEN stored.expires_at > $5 THEN stored.expires_at ELSE $6 END
                WHERE stored.expires_at <= $5 OR stored.used_count + $3 <= $4
                RETURNING 1
            )
            SELECT
                EXISTS (SELECT FROM consumed) AS "is_allowed!",
                (SELECT expires_at FROM rate_limit_windows
                 WHERE limit_name = $1 AND key_hash = $2 AND expires_at > $5) AS expires_at"#,
            self.name,
            key_hash.as_slice(),
            count,
            self.max_count,
            now,
            now + self.window,
        )
        .fetch_one(executor)
        .await?;

        if outcome.is_allowed {
            return Ok(());
        }
        let retry_after = outcome
            .expires_at
            .map_or(self.window, |expires_at| expires_at - now);
        Err(ApiError::RateLimited {
            retry_after_seconds: retry_after.num_seconds().max(1),
        })
    }

    /// Returns one use, for limits that count only failures. Consuming first and refunding on
    /// success keeps concurrent attempts within the limit.
    pub async fn refund(
        &self,
        executor: impl PgExecutor<'_>,
        key: impl AsRef<[u8]>,
    ) -> sqlx::Result<()> {
        let key_hash = Sha256::digest(key);
        sqlx::query!(
            "UPDATE rate_limit_windows SET used_count = used_count - 1
            WHERE limit_name = $1 AND key_hash = $2 AND used_count > 0",
            self.name,
            key_hash.as_slice(),
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

pub async fn delete_expired_windows(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_windows WHERE expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
