//! Who took the lead on which date: teams or, in a challenge with one team, its members.

use chrono::NaiveDate;
use sqlx::PgPool;
use uuid::Uuid;

use super::derivation::find_lead_changes;
use super::model::FeedContent;
use super::queries;
use crate::challenges::{Challenge, Scoring};
use crate::leaderboards::{self, Standings};

/// No rollup holds members' running scores, so deriving them reads every date of every member.
const MAX_COMPARED_MEMBER_COUNT: usize = 200;

pub struct LeadChange {
    pub date: NaiveDate,
    pub leader_id: Uuid,
    pub content: FeedContent,
}

pub async fn list_lead_changes(
    pool: &PgPool,
    challenge: &Challenge,
    standings: &Standings,
) -> sqlx::Result<Vec<LeadChange>> {
    if standings.iter_teams().nth(1).is_some() {
        list_team_lead_changes(pool, challenge, standings).await
    } else {
        list_member_lead_changes(pool, challenge, standings).await
    }
}

async fn list_team_lead_changes(
    pool: &PgPool,
    challenge: &Challenge,
    standings: &Standings,
) -> sqlx::Result<Vec<LeadChange>> {
    let get_divisor = |team_id| match (challenge.scoring, standings.get_team(team_id)) {
        (Scoring::TeamAverage, Some(tally)) => tally.member_count,
        _ => 1,
    };
    let (team_ids, divisors): (Vec<_>, Vec<_>) = standings
        .iter_teams()
        .map(|team| (team.id, get_divisor(team.id)))
        .unzip();
    let days = queries::list_daily_team_leaders(pool, challenge.id, &team_ids, &divisors).await?;
    let changes = find_lead_changes(&days);
    let team_names = leaderboards::load_team_names(pool, &list_leader_ids(&changes)).await?;
    Ok(label_changes(&changes, |team_id| {
        let team_name = team_names.get(&team_id)?.clone();
        Some(FeedContent::LeadChange { team_id, team_name })
    }))
}

/// Compares the members of the individual leaderboard, so hidden and excluded ones affect no event.
async fn list_member_lead_changes(
    pool: &PgPool,
    challenge: &Challenge,
    standings: &Standings,
) -> sqlx::Result<Vec<LeadChange>> {
    let member_ids: Vec<_> = standings
        .iter_individuals()
        .take(MAX_COMPARED_MEMBER_COUNT + 1)
        .map(|member| member.id)
        .collect();
    if !(2..=MAX_COMPARED_MEMBER_COUNT).contains(&member_ids.len()) {
        return Ok(Vec::new());
    }
    let days = queries::list_daily_member_leaders(pool, challenge.id, &member_ids).await?;
    let changes = find_lead_changes(&days);
    let contents = queries::load_member_lead_contents(pool, &list_leader_ids(&changes)).await?;
    Ok(label_changes(&changes, |member_id| {
        contents.get(&member_id).cloned()
    }))
}

fn list_leader_ids(changes: &[(NaiveDate, Uuid)]) -> Vec<Uuid> {
    changes.iter().map(|&(_, leader_id)| leader_id).collect()
}

/// Omits the changes for whose leader `find_content` returns `None`.
fn label_changes(
    changes: &[(NaiveDate, Uuid)],
    find_content: impl Fn(Uuid) -> Option<FeedContent>,
) -> Vec<LeadChange> {
    let labelled = changes.iter().filter_map(|&(date, leader_id)| {
        Some(LeadChange {
            date,
            leader_id,
            content: find_content(leader_id)?,
        })
    });
    labelled.collect()
}
