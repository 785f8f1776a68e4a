use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::browse::ChallengeStatus;
use super::definition::ChallengeDefinition;
use super::{Challenge, ChallengeKind};
use crate::auth::Caller;

pub async fn find_visible_challenge(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    challenge_id: Uuid,
) -> sqlx::Result<Option<Challenge>> {
    sqlx::query_scalar!(
        r#"SELECT challenge AS "challenge!: Challenge"
           FROM list_visible_challenges($1, $2, $3) AS challenge
           WHERE id = $4"#,
        caller.organization_id,
        caller.member_id,
        caller.team_id,
        challenge_id,
    )
    .fetch_optional(executor)
    .await
}

pub struct ChallengeFilter {
    pub status: ChallengeStatus,
    pub kind: Option<ChallengeKind>,
    pub is_joined: bool,
    pub today: NaiveDate,
}

/// Lists challenges by the distance of their end date from today, after the end date and id of
/// `cursor`.
pub async fn list_visible_challenges(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    filter: &ChallengeFilter,
    cursor: Option<(NaiveDate, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<Challenge>> {
    let (cursor_end_date, cursor_id) = cursor.unzip();
    sqlx::query_scalar!(
        r#"SELECT challenge AS "challenge!: Challenge"
           FROM list_visible_challenges($1, $2, $3) AS challenge
           WHERE (published_at IS NULL) = $4
               AND ($4 OR (end_date < $5) = $6)
               AND ($7::challenge_kind IS NULL OR kind = $7)
               AND (NOT $8 OR id IN (SELECT challenge_id FROM participations WHERE member_id = $2))
               AND ($9::date IS NULL OR ((end_date - $9) * $11, id) > (0, $10))
           ORDER BY (end_date - $5) * $11, id
           LIMIT $12"#,
        caller.organization_id,
        caller.member_id,
        caller.team_id,
        filter.status == ChallengeStatus::Draft,
        filter.today,
        filter.status == ChallengeStatus::Ended,
        filter.kind as Option<ChallengeKind>,
        filter.is_joined,
        cursor_end_date,
        cursor_id,
        if filter.status == ChallengeStatus::Ended {
            -1
        } else {
            1
        },
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Makes other edits of the challenge wait for the end of the transaction.
pub async fn lock_challenge(
    connection: &mut PgConnection,
    organization_id: Uuid,
    challenge_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM challenges WHERE organization_id = $1 AND id = $2 FOR NO KEY UPDATE",
        organization_id,
        challenge_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

/// Inserts a draft by the caller, or replaces the definition of the challenge with that id.
pub async fn upsert_challenge(
    connection: &mut PgConnection,
    caller: &Caller,
    challenge_id: Uuid,
    team_id: Option<Uuid>,
    definition: &ChallengeDefinition,
    now: DateTime<Utc>,
) -> sqlx::Result<Challenge> {
    sqlx::query_scalar!(
        r#"INSERT INTO challenges (
               id, organization_id, created_by, created_at, scope, team_id, title, description,
               prize, kind, goal_type, goal, daily_target, daily_cap, scoring, start_date, end_date
           )
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
           ON CONFLICT (id) DO UPDATE SET
               scope = $5, team_id = $6, title = $7, description = $8, prize = $9, kind = $10,
               goal_type = $11, goal = $12, daily_target = $13, daily_cap = $14, scoring = $15,
               start_date = $16, end_date = $17
           RETURNING challenges AS "challenge!: Challenge""#,
        challenge_id,
        caller.organization_id,
        caller.member_id,
        now,
        definition.scope as _,
        team_id,
        definition.title,
        definition.description,
        definition.prize,
        definition.kind as _,
        definition.goal_type as _,
        definition.goal,
        definition.daily_target,
        definition.daily_cap,
        definition.scoring as _,
        definition.start_date,
        definition.end_date,
    )
    .fetch_one(connection)
    .await
}

pub async fn publish_challenge(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    team_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Challenge> {
    sqlx::query_scalar!(
        r#"UPDATE challenges SET team_id = $2, published_at = $3
           WHERE id = $1
           RETURNING challenges AS "challenge!: Challenge""#,
        challenge_id,
        team_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_challenge(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM challenges WHERE id = $1", challenge_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub struct ChallengeUsage {
    pub has_participants: bool,
    pub has_entries: bool,
}

pub async fn get_usage(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<ChallengeUsage> {
    sqlx::query_as!(
        ChallengeUsage,
        r#"SELECT
               EXISTS (SELECT FROM participations WHERE challenge_id = $1) AS "has_participants!",
               EXISTS (
                   SELECT FROM participations
                   JOIN activity_entries ON participation_id = participations.id
                   WHERE challenge_id = $1
               ) AS "has_entries!""#,
        challenge_id,
    )
    .fetch_one(connection)
    .await
}

pub struct AudienceSize {
    /// The organization's current members.
    pub member_count: i64,
    /// The members who can join the challenge or have taken part in it.
    pub audience_count: i64,
    pub headcount: Option<i32>,
}

pub async fn get_audience_size(
    connection: &mut PgConnection,
    challenge: &Challenge,
) -> sqlx::Result<AudienceSize> {
    sqlx::query_as!(
        AudienceSize,
        r#"SELECT count(*) FILTER (WHERE removed_at IS NULL) AS "member_count!",
               count(*) FILTER (
                   WHERE participations.id IS NOT NULL
                       OR (removed_at IS NULL AND ($3::uuid IS NULL OR members.team_id = $3))
               ) AS "audience_count!",
               (SELECT headcount FROM organizations WHERE id = $1) AS headcount
           FROM members
           LEFT JOIN participations ON member_id = members.id AND challenge_id = $2
           WHERE members.organization_id = $1"#,
        challenge.organization_id,
        challenge.id,
        challenge.team_id,
    )
    .fetch_one(connection)
    .await
}

pub struct ChallengeDetails {
    pub id: Uuid,
    pub team_name: Option<String>,
    pub question_count: i64,
    pub quiz_score: Option<i32>,
    pub results_recorded_at: Option<DateTime<Utc>>,
}

/// What a response shows of each challenge from other tables. `quiz_score` is the member's.
pub async fn list_challenge_details(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    challenge_ids: &[Uuid],
) -> sqlx::Result<Vec<ChallengeDetails>> {
    sqlx::query_as!(
        ChallengeDetails,
        r#"SELECT id,
               (SELECT name FROM teams WHERE id = challenges.team_id) AS team_name,
               (SELECT count(*) FROM quiz_questions WHERE challenge_id = challenges.id)
                   AS "question_count!",
               (SELECT score FROM quiz_attempts WHERE member_id = $1 AND challenge_id = challenges.id)
                   AS quiz_score,
               (SELECT recorded_at FROM challenge_results WHERE challenge_id = challenges.id)
                   AS results_recorded_at
           FROM challenges
           WHERE id = ANY ($2)"#,
        member_id,
        challenge_ids,
    )
    .fetch_all(executor)
    .await
}
