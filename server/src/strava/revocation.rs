//! The end of a Strava grant.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{CALLS_PER_MEMBER, StravaFailure, queries};
use crate::{connections::ConnectionStatus, error::ApiResult, state::AppState};

/// Keeps a listing that was fetched just before a revocation from being stored after the erasure.
pub struct RevocationGuard {
    member_id: Uuid,
    initial_status: ConnectionStatus,
}

impl RevocationGuard {
    /// Call this before fetching the listing.
    pub async fn start(state: &AppState, member_id: Uuid) -> sqlx::Result<Self> {
        let initial_status = queries::lock_status(&state.pool, member_id).await?;
        Ok(Self {
            member_id,
            initial_status,
        })
    }

    /// Fails if the grant has ended since [`Self::start`]. Otherwise a revocation waits for the
    /// end of the transaction, and then erases what it stored.
    pub async fn ensure_not_revoked(self, connection: &mut PgConnection) -> ApiResult<()> {
        let status = queries::lock_status(connection, self.member_id).await?;
        if status == self.initial_status || status == ConnectionStatus::Connected {
            Ok(())
        } else {
            Err(StravaFailure::RefreshTokenRefused.into())
        }
    }
}

/// Revokes the grant of `refresh_token`. Does nothing on a server that no longer offers Strava.
pub(super) async fn revoke_grant(
    state: &AppState,
    account_id: Uuid,
    refresh_token: &str,
) -> ApiResult<()> {
    if let Some(client) = &state.strava {
        CALLS_PER_MEMBER
            .consume(&state.pool, account_id, state.clock.now())
            .await?;
        client.revoke_grant(refresh_token).await?;
    }
    Ok(())
}

/// Revokes a deleted account's grant. There is no retry, because the server stores no token.
pub fn revoke_in_background(state: AppState, refresh_token: String) {
    tokio::spawn(async move {
        if let Some(client) = &state.strava
            && let Err(failure) = client.revoke_grant(&refresh_token).await
        {
            tracing::warn!(
                ?failure,
                "cannot revoke the Strava grant of a deleted account"
            );
        }
    });
}
