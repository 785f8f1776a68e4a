use std::collections::HashMap;

use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::standings::Participant;
use crate::challenges::Challenge;
use crate::members::Avatar;
use crate::participations::JoinedSpans;

/// What a challenge's standings depend on, read in one statement.
pub struct Version {
    /// Every transaction that this read did not see has at least this id.
    pub xid_horizon: String,
    pub participation_count: i64,
    /// The members whose participation was written at or after the given horizon.
    pub changed_member_ids: Vec<Uuid>,
    /// The organization's hidden members, sorted.
    pub hidden_member_ids: Vec<Uuid>,
}

/// `xid_horizon` is that of an earlier version. Without one, no member is listed as changed.
pub async fn load_version(
    executor: impl PgExecutor<'_>,
    challenge: &Challenge,
    xid_horizon: Option<&str>,
) -> sqlx::Result<Version> {
    // `xmin` is the transaction that wrote a row, and `age` orders transaction ids across
    // wraparound. Unlike a timestamp, this cannot miss a transaction that commits late.
    sqlx::query_as!(
        Version,
        r#"SELECT pg_snapshot_xmin(pg_current_snapshot())::xid::text AS "xid_horizon!",
                  count(*) AS "participation_count!",
                  coalesce(
                      array_agg(member_id) FILTER (WHERE age(xmin) <= (SELECT age($3::text::xid))),
                      '{}'
                  ) AS "changed_member_ids!",
                  ARRAY(SELECT id FROM members WHERE organization_id = $1 AND is_hidden ORDER BY id)
                      AS "hidden_member_ids!"
           FROM participations
           WHERE challenge_id = $2"#,
        challenge.organization_id,
        challenge.id,
        xid_horizon,
    )
    .fetch_one(executor)
    .await
}

/// Lists the challenge's participants: all of them, or those among `member_ids`.
pub async fn list_participants(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
    member_ids: Option<&[Uuid]>,
    version: &Version,
) -> sqlx::Result<Vec<Participant>> {
    let hidden_member_ids = &version.hidden_member_ids;
    let participation_count = usize::try_from(version.participation_count).unwrap_or_default();
    let mut participants = Vec::with_capacity(member_ids.map_or(participation_count, <[_]>::len));
    // Each branch has its own best plan, and only one of them returns rows.
    let mut rows = sqlx::query!(
        r#"SELECT member_id AS "member_id!", team_id AS "team_id!", total AS "total!",
                  left_at IS NULL AS "is_joined!", is_counted AS "is_counted!"
           FROM (
               SELECT *, is_counted(p) FROM participations p WHERE $2::uuid[] IS NULL
               UNION ALL
               SELECT *, is_counted(p) FROM participations p WHERE member_id = ANY($2)
           ) AS selected
           WHERE challenge_id = $1"#,
        challenge_id,
        member_ids,
    )
    .map(|row| Participant {
        member_id: row.member_id,
        team_id: row.team_id,
        total: row.total,
        is_joined: row.is_joined,
        is_counted: row.is_counted,
        is_hidden: hidden_member_ids.binary_search(&row.member_id).is_ok(),
    })
    .fetch(executor);
    while let Some(participant) = rows.try_next().await? {
        participants.push(participant);
    }
    Ok(participants)
}

/// What a leaderboard row shows besides its rank and total.
#[derive(Clone)]
pub struct Profile {
    pub participation_id: Uuid,
    pub member_id: Uuid,
    pub alias: String,
    pub avatar: Avatar,
    pub team_name: String,
}

/// Returns the profiles by member id.
pub async fn load_profiles(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
    member_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Profile>> {
    let profiles = sqlx::query_as!(
        Profile,
        r#"SELECT p.id AS participation_id, p.member_id, m.alias, m.avatar AS "avatar: _",
                  t.name AS team_name
           FROM participations p
           JOIN members m ON m.id = p.member_id
           JOIN teams t ON t.id = p.team_id
           WHERE p.challenge_id = $1 AND p.member_id = ANY($2) AND m.id = ANY($2)"#,
        challenge_id,
        member_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(profiles
        .into_iter()
        .map(|profile| (profile.member_id, profile))
        .collect())
}

/// Returns the names by team id.
pub async fn load_team_names(
    executor: impl PgExecutor<'_>,
    team_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, String>> {
    let teams = sqlx::query!("SELECT id, name FROM teams WHERE id = ANY($1)", team_ids)
        .fetch_all(executor)
        .await?;
    Ok(teams.into_iter().map(|team| (team.id, team.name)).collect())
}

/// The caller's participation, read from the database on every request.
pub struct OwnParticipation {
    pub challenge_id: Uuid,
    pub participant: Participant,
    pub profile: Profile,
    pub joined_spans: JoinedSpans,
    pub goal_met_at: Option<DateTime<Utc>>,
    pub exclusion_reason: Option<String>,
}

/// Returns the member's participations in `challenge_ids`, by challenge id.
pub async fn load_own_participations(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    challenge_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, OwnParticipation>> {
    let rows = sqlx::query!(
        r#"SELECT p.id, p.challenge_id, p.team_id, p.total, p.joined_spans, p.goal_met_at,
                  p.exclusion_reason, p.left_at IS NULL AS "is_joined!",
                  is_counted(p) AS "is_counted!", m.is_hidden, m.alias,
                  m.avatar AS "avatar: Avatar", t.name AS team_name
           FROM participations p
           JOIN members m ON m.id = p.member_id
           JOIN teams t ON t.id = p.team_id
           WHERE p.member_id = $1 AND array_position($2::uuid[], p.challenge_id) IS NOT NULL"#,
        member_id,
        challenge_ids,
    )
    .fetch_all(executor)
    .await?;
    let participations = rows.into_iter().map(|row| OwnParticipation {
        challenge_id: row.challenge_id,
        participant: Participant {
            member_id,
            team_id: row.team_id,
            total: row.total,
            is_joined: row.is_joined,
            is_counted: row.is_counted,
            is_hidden: row.is_hidden,
        },
        profile: Profile {
            participation_id: row.id,
            member_id,
            alias: row.alias,
            avatar: row.avatar,
            team_name: row.team_name,
        },
        joined_spans: row.joined_spans.into(),
        goal_met_at: row.goal_met_at,
        exclusion_reason: row.exclusion_reason,
    });
    Ok(participations.map(|own| (own.challenge_id, own)).collect())
}
