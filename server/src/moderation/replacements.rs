//! Queries that replace or delete a reported text.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::organizations::DisplayName;
use crate::quizzes::REMOVED_QUESTION_TEXT;

/// Covers deleted teams too, whose names stay in past standings.
pub async fn reset_team_name(connection: &mut PgConnection, team_id: Uuid) -> sqlx::Result<()> {
    // The id's first digits make the name unique.
    let name = DisplayName::from_trusted(format!("Team {:08X}", team_id.as_fields().0));
    sqlx::query!(
        "UPDATE teams SET name = $2, name_key = $3 WHERE id = $1",
        team_id,
        name.text,
        name.key
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reset_challenge_text(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE challenges
         SET title = initcap(kind::text) || ' challenge', description = NULL, prize = NULL
         WHERE id = $1",
        challenge_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the number of options, since attempts refer to them by index.
pub async fn reset_question_text(
    connection: &mut PgConnection,
    question_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE quiz_questions
         SET text = $2, options = (ARRAY['A', 'B', 'C', 'D'])[:cardinality(options)]
         WHERE id = $1",
        question_id,
        REMOVED_QUESTION_TEXT,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_announcement(
    connection: &mut PgConnection,
    announcement_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM announcements WHERE id = $1", announcement_id)
        .execute(connection)
        .await?;
    Ok(())
}
