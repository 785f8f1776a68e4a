//! The figures that a challenge's card and detail screen show.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::board::Board;
use crate::auth::Caller;
use crate::challenges::Challenge;
use crate::error::ApiResult;
use crate::members::Avatar;
use crate::participations::JoinedSpans;
use crate::state::AppState;

const AVATAR_COUNT: usize = 3;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChallengeOverview {
    /// The caller's participation, which remains after leaving. Null if they never joined.
    #[schema(required)]
    pub participation: Option<ParticipationResponse>,
    /// The number of members who have joined and not left.
    pub participant_count: usize,
    /// The avatars of up to three leading members.
    pub participant_avatars: Vec<Avatar>,
    /// Progress towards a shared goal. Null under any other goal type.
    #[schema(required)]
    pub shared_total: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipationResponse {
    pub id: Uuid,
    /// In the challenge's metric or, under a daily goal, the number of dates on target.
    pub total: Decimal,
    /// Null when excluded, and after leaving without a counted entry.
    #[schema(required)]
    pub rank: Option<usize>,
    pub is_joined: bool,
    pub joined_spans: JoinedSpans,
    /// When `total` reached the goal. Always null under a shared goal.
    #[schema(required)]
    pub goal_met_at: Option<DateTime<Utc>>,
    /// Why an HR admin excluded the participation from the ranking.
    #[schema(required)]
    pub exclusion_reason: Option<String>,
}

/// Returns an overview of each of `challenges`, in the same order.
pub async fn get_overviews(
    state: &AppState,
    caller: &Caller,
    challenges: &[Challenge],
) -> ApiResult<Vec<ChallengeOverview>> {
    let mut overviews = Vec::with_capacity(challenges.len());
    for board in Board::load_all(state, caller, challenges).await? {
        let view = board.get_view();
        let top_rows: Vec<_> = view
            .individuals
            .iter_after(None)
            .take(AVATAR_COUNT)
            .collect();
        let top_standings = board.label_individuals(&state.pool, &top_rows).await?;
        let rank = board.get_own_rank();
        overviews.push(ChallengeOverview {
            participant_count: view.participant_count,
            participant_avatars: top_standings
                .iter()
                .map(|standing| standing.avatar)
                .collect(),
            shared_total: board.get_shared_total(),
            participation: board.own.map(|own| ParticipationResponse {
                id: own.profile.participation_id,
                total: own.participant.total,
                rank,
                is_joined: own.participant.is_joined,
                joined_spans: own.joined_spans,
                goal_met_at: own.goal_met_at,
                exclusion_reason: own.exclusion_reason,
            }),
        });
    }
    Ok(overviews)
}
