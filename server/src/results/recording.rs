//! Records the winners of a challenge, once, when its standings become final.

use std::collections::HashSet;

use sqlx::{PgConnection, PgPool};

use super::queries;
use crate::challenges::{Challenge, LATE_ENTRY_PERIOD};
use crate::event_stream::{Audience, Event};
use crate::leaderboards::{self, Ranked};
use crate::notifications::{NewNotification, NotificationContent, create_notification};
use crate::prizes::{self, Award};
use crate::state::AppState;
use crate::totals;

/// Everyone up to this rank is a winner, so ties can make more than three.
const LAST_WINNING_RANK: usize = 3;

/// Records the results of every challenge that has become final.
pub async fn record_due_results(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    // A bound that holds in every time zone.
    let last_end_date = (now - LATE_ENTRY_PERIOD).date_naive();
    for (challenge, zone) in queries::list_unrecorded_challenges(&state.pool, last_end_date).await?
    {
        if challenge.is_final(&zone, now) {
            record_results(state, &challenge).await?;
        }
    }
    Ok(())
}

/// Awards the prizes of a final challenge and tells its participants, unless that has been done.
pub async fn record_results(state: &AppState, challenge: &Challenge) -> sqlx::Result<()> {
    let now = state.clock.now();
    wait_for_entry_writes(&state.pool, challenge).await?;
    let mut transaction = state.pool.begin().await?;
    if !queries::insert_results(&mut transaction, challenge.id, now).await? {
        return Ok(());
    }
    let awards = record_final_ranks(&mut transaction, challenge).await?;
    prizes::award_prizes(&mut transaction, challenge, &awards, now).await?;

    let winner_ids: HashSet<_> = awards.iter().map(|award| award.member_id).collect();
    let mut other_ids = queries::list_participant_ids(&mut transaction, challenge.id).await?;
    other_ids.retain(|member_id| !winner_ids.contains(member_id));
    let notification = NewNotification {
        organization_id: challenge.organization_id,
        member_ids: &other_ids,
        challenge_id: Some(challenge.id),
        content: NotificationContent::ResultsFinal,
    };
    create_notification(&mut transaction, &notification, now).await?;
    transaction.commit().await?;

    publish_results_change(state, challenge);
    Ok(())
}

/// Stores the rank that each participant sees on the leaderboard, and returns those that win.
async fn record_final_ranks(
    connection: &mut PgConnection,
    challenge: &Challenge,
) -> sqlx::Result<Vec<Award>> {
    let standings = leaderboards::load_standings(&mut *connection, challenge).await?;
    let (mut member_ids, mut ranks, mut awards) = (Vec::new(), Vec::new(), Vec::new());
    for row in standings.iter_own_ranks() {
        let rank = i32::try_from(row.rank).unwrap_or(i32::MAX);
        member_ids.push(row.id);
        ranks.push(rank);
        if is_winning(row) {
            awards.push(Award {
                member_id: row.id,
                rank: Some(rank),
            });
        }
    }
    queries::insert_final_ranks(connection, challenge.id, &member_ids, &ranks).await?;
    Ok(awards)
}

/// Whether a member's or a team's row is in a winning rank with a score above 0.
pub fn is_winning(row: Ranked) -> bool {
    row.rank <= LAST_WINNING_RANK && !row.score.is_zero()
}

/// Waits for the entries that were accepted in the last moment and are not yet committed.
async fn wait_for_entry_writes(pool: &PgPool, challenge: &Challenge) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    totals::lock_organization(&mut transaction, challenge.organization_id).await?;
    transaction.commit().await
}

pub fn publish_results_change(state: &AppState, challenge: &Challenge) {
    let audience = Audience::Organization(challenge.organization_id);
    state.events.publish(
        audience,
        Event::Challenge {
            challenge_id: challenge.id,
        },
    );
    state.events.publish(audience, Event::Inbox);
}
