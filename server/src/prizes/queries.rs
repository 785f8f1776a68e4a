use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{Award, OwnPrize, PrizeClaim};
use crate::challenges::Challenge;

/// Inserts a prize for each award with the claim code at its index. Returns the members whose
/// code is already in use, who therefore got none.
pub async fn insert_prizes(
    connection: &mut PgConnection,
    challenge: &Challenge,
    awards: &[&Award],
    claim_codes: &[String],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let (member_ids, ranks): (Vec<_>, Vec<_>) = awards
        .iter()
        .map(|award| (award.member_id, award.rank))
        .unzip();
    sqlx::query_scalar!(
        "WITH awards AS (
             SELECT participations.id, member_id, rank, claim_code
             FROM unnest($3::uuid[], $4::integer[], $5::text[]) AS award (member_id, rank, claim_code)
             JOIN participations USING (member_id)
             WHERE challenge_id = $2
         ), inserted AS (
             INSERT INTO prizes
                 (participation_id, organization_id, challenge_id, rank, claim_code, awarded_at)
             SELECT id, $1, $2, rank, claim_code, $6 FROM awards
             ON CONFLICT (organization_id, claim_code) DO NOTHING
             RETURNING participation_id
         )
         SELECT member_id AS \"member_id!\" FROM awards
         LEFT JOIN inserted ON participation_id = id
         WHERE participation_id IS NULL",
        challenge.organization_id,
        challenge.id,
        &member_ids,
        &ranks as &[Option<i32>],
        claim_codes,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_own_prize(
    pool: &PgPool,
    challenge_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<OwnPrize>> {
    sqlx::query_as!(
        OwnPrize,
        "SELECT claim_code, rank, redeemed_at
         FROM prizes
         JOIN participations ON participations.id = participation_id
         WHERE participations.challenge_id = $1 AND member_id = $2",
        challenge_id,
        member_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_claim(
    pool: &PgPool,
    organization_id: Uuid,
    claim_code: &str,
) -> sqlx::Result<Option<PrizeClaim>> {
    sqlx::query_as!(
        PrizeClaim,
        r#"SELECT prizes.challenge_id, title AS challenge_title, prize, alias, avatar AS "avatar: _",
               rank, redeemed_at
           FROM prizes
           JOIN challenges ON challenges.id = prizes.challenge_id
           JOIN participations ON participations.id = participation_id
           JOIN members ON members.id = member_id
           WHERE prizes.organization_id = $1 AND claim_code = $2"#,
        organization_id,
        claim_code,
    )
    .fetch_optional(pool)
    .await
}

/// Returns false if the prize was already redeemed.
pub async fn redeem_prize(
    pool: &PgPool,
    organization_id: Uuid,
    claim_code: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE prizes SET redeemed_at = $3
         WHERE organization_id = $1 AND claim_code = $2 AND redeemed_at IS NULL",
        organization_id,
        claim_code,
        now,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}
