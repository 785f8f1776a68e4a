use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{BestDay, Recap, Winner, WinnerProfile};
use crate::challenges::Challenge;
use crate::members::Avatar;
use crate::prizes::Award;
use crate::time_zone::TimeZone;

/// The published challenges that ended by `last_end_date` and have no results yet, each with its
/// organization's time zone.
pub async fn list_unrecorded_challenges(
    pool: &PgPool,
    last_end_date: NaiveDate,
) -> sqlx::Result<Vec<(Challenge, TimeZone)>> {
    sqlx::query!(
        r#"SELECT challenges AS "challenge!: Challenge", time_zone AS "time_zone: TimeZone"
           FROM challenges
           JOIN organizations ON organizations.id = organization_id
           WHERE published_at IS NOT NULL AND end_date <= $1
               AND NOT EXISTS (SELECT FROM challenge_results WHERE challenge_id = challenges.id)"#,
        last_end_date,
    )
    .map(|row| (row.challenge, row.time_zone))
    .fetch_all(pool)
    .await
}

pub async fn has_results(pool: &PgPool, challenge_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM challenge_results WHERE challenge_id = $1) AS "exists!""#,
        challenge_id,
    )
    .fetch_one(pool)
    .await
}

/// Returns false if the challenge already has results.
pub async fn insert_results(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO challenge_results (challenge_id, organization_id, recorded_at, is_shared_goal_met)
         SELECT id, organization_id, $2, is_shared_goal_met(challenges)
         FROM challenges
         WHERE id = $1
         ON CONFLICT DO NOTHING",
        challenge_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Makes other draws in the challenge wait for the end of the transaction.
pub async fn lock_results(connection: &mut PgConnection, challenge_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM challenge_results WHERE challenge_id = $1 FOR UPDATE",
        challenge_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores the rank at each index of `ranks` for the member at that index of `member_ids`.
pub async fn insert_final_ranks(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    member_ids: &[Uuid],
    ranks: &[i32],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO final_ranks (participation_id, organization_id, rank)
         SELECT id, organization_id, rank
         FROM unnest($2::uuid[], $3::integer[]) AS ranks (member_id, rank)
         JOIN participations USING (member_id)
         WHERE challenge_id = $1",
        challenge_id,
        member_ids,
        ranks,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The participants who have not left.
pub async fn list_participant_ids(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT member_id FROM participations WHERE challenge_id = $1 AND left_at IS NULL",
        challenge_id,
    )
    .fetch_all(connection)
    .await
}

/// Picks up to `count` of the challenge's draw candidates at random.
pub async fn draw_candidates(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    count: i64,
) -> sqlx::Result<Vec<Award>> {
    sqlx::query_as!(
        Award,
        r#"SELECT member_id AS "member_id!", NULL::integer AS rank FROM participation_outcomes
           WHERE challenge_id = $1 AND is_draw_candidate
           ORDER BY gen_random_uuid()
           LIMIT $2"#,
        challenge_id,
        count,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_draw_candidates(
    executor: impl PgExecutor<'_>,
    challenge_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM participation_outcomes
           WHERE challenge_id = $1 AND is_draw_candidate"#,
        challenge_id,
    )
    .fetch_one(executor)
    .await
}

pub struct ResultCounts {
    pub active: i64,
    pub goal_met: i64,
    pub winners: i64,
    pub drawn_winners: i64,
}

pub async fn count_outcomes(pool: &PgPool, challenge_id: Uuid) -> sqlx::Result<ResultCounts> {
    sqlx::query_as!(
        ResultCounts,
        r#"SELECT count(*) FILTER (WHERE is_active) AS "active!",
               count(*) FILTER (WHERE is_goal_met) AS "goal_met!",
               (SELECT count(rank) FROM prizes WHERE challenge_id = $1) AS "winners!",
               (SELECT count(*) FROM prizes WHERE challenge_id = $1 AND rank IS NULL)
                   AS "drawn_winners!"
           FROM participation_outcomes
           WHERE challenge_id = $1"#,
        challenge_id,
    )
    .fetch_one(pool)
    .await
}

/// Lists the winners by rank or, with `is_drawn`, the winners of draws, as `viewer_id` sees them.
pub async fn list_winners(
    pool: &PgPool,
    challenge_id: Uuid,
    viewer_id: Uuid,
    is_drawn: bool,
    limit: i64,
) -> sqlx::Result<Vec<Winner>> {
    sqlx::query!(
        r#"SELECT rank, member_id, is_hidden, alias, avatar AS "avatar: Avatar", total,
               teams.name AS team_name
           FROM (
               SELECT * FROM prizes
               WHERE challenge_id = $1 AND (rank IS NULL) = $2
               ORDER BY rank, awarded_at DESC, participation_id
               LIMIT $3
           ) AS listed
           JOIN participations ON participations.id = participation_id
           JOIN members ON members.id = member_id
           JOIN teams ON teams.id = participations.team_id
           ORDER BY rank, awarded_at DESC, participation_id"#,
        challenge_id,
        is_drawn,
        limit,
    )
    .map(|row| {
        let is_current_member = row.member_id == viewer_id;
        let profile = WinnerProfile {
            alias: row.alias,
            avatar: row.avatar,
            team_name: row.team_name,
            total: row.total,
        };
        let member = (is_current_member || !row.is_hidden).then_some(profile);
        Winner {
            rank: row.rank,
            member,
            is_current_member,
        }
    })
    .fetch_all(pool)
    .await
}

/// The member's recap, with the team that the member took part with.
pub async fn find_recap(
    pool: &PgPool,
    challenge_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<(Recap, Uuid)>> {
    sqlx::query!(
        r#"SELECT own.total, own.team_id, outcome.is_goal_met AS "is_goal_met!",
               (SELECT rank FROM final_ranks WHERE participation_id = own.id) AS rank,
               (SELECT count(*) FROM participation_daily_totals WHERE participation_id = own.id)
                   AS "active_day_count!",
               best.date AS "best_date?", best.value AS "best_value?: Decimal"
           FROM participations AS own
           JOIN participation_outcomes AS outcome USING (challenge_id, member_id)
           LEFT JOIN LATERAL (
               SELECT date, value FROM participation_daily_totals
               WHERE participation_id = own.id
               ORDER BY value DESC, date
               LIMIT 1
           ) AS best ON true
           WHERE challenge_id = $1 AND member_id = $2"#,
        challenge_id,
        member_id,
    )
    .map(|row| {
        let recap = Recap {
            total: row.total,
            rank: row.rank,
            is_goal_met: row.is_goal_met,
            active_day_count: row.active_day_count,
            best_day: row
                .best_date
                .zip(row.best_value)
                .map(|(date, value)| BestDay { date, value }),
        };
        (recap, row.team_id)
    })
    .fetch_optional(pool)
    .await
}
