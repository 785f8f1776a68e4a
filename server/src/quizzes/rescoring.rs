//! Credits a removed question to the attempts that were submitted before its removal.

use anyhow::Context;
use uuid::Uuid;

use super::queries;
use super::question::score_answers;
use crate::event_stream::{Audience, Event};
use crate::organizations::{Organization, get_organization};
use crate::state::AppState;
use crate::{leaderboards, totals};

/// Scores each attempt against the current questions, unless the standings are final.
pub async fn rescore_attempts(
    state: &AppState,
    organization_id: Uuid,
    challenge_id: Uuid,
) -> anyhow::Result<()> {
    let attempts = queries::list_attempts(&state.pool, challenge_id).await?;
    // This covers a deleted organization, for which `get_organization` would fail.
    if attempts.is_empty() {
        return Ok(());
    }
    let organization = get_organization(&state.pool, organization_id, state.clock.now()).await?;
    let questions = queries::list_questions(&state.pool, challenge_id).await?;
    for attempt in attempts {
        let score = score_answers(&questions, &attempt.answers).map_err(anyhow::Error::msg)?;
        if score > attempt.score {
            raise_score(state, &organization, challenge_id, attempt.member_id, score).await?;
        }
    }

    leaderboards::publish_standings_change(state, organization_id, challenge_id);
    state.events.publish(
        Audience::Organization(organization_id),
        Event::Challenge { challenge_id },
    );
    Ok(())
}

/// Stores `score` in the member's attempt, entry and totals. It has a transaction of its own, so
/// that a large quiz does not pause the organization's entry writes.
async fn raise_score(
    state: &AppState,
    organization: &Organization,
    challenge_id: Uuid,
    member_id: Uuid,
    score: i32,
) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let before = totals::lock_all_activity(&mut transaction, organization.id, member_id).await?;
    let participation = before
        .find_participation(challenge_id)
        .context("the quiz attempt has no participation")?;
    let now = state.clock.now();
    if participation.is_final(&organization.time_zone, now)
        || !queries::raise_attempt_score(&mut transaction, challenge_id, member_id, score).await?
    {
        return Ok(());
    }

    let mut after = before.clone();
    let entry = after
        .entries
        .iter_mut()
        .find(|entry| entry.participation_id == participation.id)
        .context("the quiz attempt has no entry")?;
    entry.value = score.into();
    totals::save_activity(&mut transaction, &before, &after, now).await?;
    Ok(transaction.commit().await?)
}
