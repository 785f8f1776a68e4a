//! The leading members of challenges, without hidden, removed and excluded ones.

use std::cmp::Reverse;
use std::collections::HashMap;
use std::sync::Arc;

use futures_util::TryStreamExt;
use sqlx::PgPool;
use uuid::Uuid;

use super::content::{Ranking, TOP_MEMBER_COUNT, TopMember};
use crate::challenges::Challenge;
use crate::database::begin_scan;

/// Rankings by team id, or under `None` those of whole challenges. Each list is in challenge order.
pub type RankingsByTeam = HashMap<Option<Uuid>, Vec<Ranking>>;

/// Ranks each of `challenges` or, with `is_by_team`, each team in each of them.
pub async fn load_rankings(
    pool: &PgPool,
    organization_id: Uuid,
    challenges: &[Challenge],
    is_by_team: bool,
) -> sqlx::Result<RankingsByTeam> {
    let challenge_ids: Vec<_> = challenges.iter().map(|challenge| challenge.id).collect();
    let challenges_by_id: HashMap<_, _> = challenges
        .iter()
        .map(|challenge| (challenge.id, Arc::new(challenge.clone())))
        .collect();
    let mut transaction = begin_scan(pool).await?;
    // By team, this streams every listed participation. Keeping the first few of each team takes
    // less time than a sort in PostgreSQL, and no memory for the rest.
    let mut rows = sqlx::query!(
        r#"WITH listed AS NOT MATERIALIZED (
               SELECT challenge_id, team_id, member_id, total
               FROM participations
               WHERE total > 0 AND exclusion_reason IS NULL
           ), candidates AS (
               SELECT * FROM listed WHERE $3 AND challenge_id = ANY($2)
               UNION ALL
               SELECT top.* FROM unnest($2::uuid[]) AS challenge (id), LATERAL (
                   SELECT * FROM listed
                   WHERE challenge_id = challenge.id AND member_id NOT IN (
                       SELECT id FROM members
                       WHERE organization_id = $1 AND (is_hidden OR removed_at IS NOT NULL)
                   )
                   ORDER BY total DESC, member_id
                   LIMIT $4
               ) AS top
               WHERE NOT $3
           )
           SELECT challenge_id AS "challenge_id!", candidates.team_id AS "team_id!",
                  member_id AS "member_id!", alias, total AS "total!"
           FROM candidates
           JOIN members ON members.id = member_id
           WHERE organization_id = $1 AND NOT is_hidden AND removed_at IS NULL"#,
        organization_id,
        &challenge_ids,
        is_by_team,
        i64::from(TOP_MEMBER_COUNT),
    )
    .fetch(&mut *transaction);

    let mut rankings_by_team = RankingsByTeam::new();
    while let Some(row) = rows.try_next().await? {
        let rankings = rankings_by_team
            .entry(is_by_team.then_some(row.team_id))
            .or_default();
        let index = rankings
            .iter()
            .position(|ranking| ranking.challenge.id == row.challenge_id)
            .unwrap_or_else(|| {
                rankings.push(Ranking {
                    challenge: challenges_by_id[&row.challenge_id].clone(),
                    members: Vec::with_capacity(TOP_MEMBER_COUNT.into()),
                });
                rankings.len() - 1
            });
        let member = TopMember {
            id: row.member_id,
            alias: row.alias.into(),
            total: row.total,
        };
        insert_if_leading(&mut rankings[index].members, member);
    }
    for rankings in rankings_by_team.values_mut() {
        rankings.sort_by_key(|ranking| {
            challenge_ids
                .iter()
                .position(|id| *id == ranking.challenge.id)
        });
    }
    Ok(rankings_by_team)
}

/// Keeps `members` in order and within [`TOP_MEMBER_COUNT`]. Ties are ordered by id.
fn insert_if_leading(members: &mut Vec<TopMember>, candidate: TopMember) {
    let max_count = usize::from(TOP_MEMBER_COUNT);
    let get_sort_key = |member: &TopMember| (Reverse(member.total), member.id);
    let index = members.partition_point(|member| get_sort_key(member) < get_sort_key(&candidate));
    if index < max_count {
        members.truncate(max_count - 1);
        members.insert(index, candidate);
    }
}
