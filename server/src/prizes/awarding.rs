//! Gives each winner a private claim code and an inbox notification.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::model::Award;
use super::queries;
use crate::challenges::Challenge;
use crate::notifications::{NewNotification, NotificationContent, create_notification};
use crate::short_code::ShortCode;

pub async fn award_prizes(
    connection: &mut PgConnection,
    challenge: &Challenge,
    awards: &[Award],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut pending: Vec<_> = awards.iter().collect();
    while !pending.is_empty() {
        let claim_codes: Vec<_> = pending
            .iter()
            .map(|_| ShortCode::generate().as_str().to_owned())
            .collect();
        let collided_member_ids =
            queries::insert_prizes(connection, challenge, &pending, &claim_codes, now).await?;
        pending.retain(|award| collided_member_ids.contains(&award.member_id));
    }
    let member_ids: Vec<_> = awards.iter().map(|award| award.member_id).collect();
    let notification = NewNotification {
        organization_id: challenge.organization_id,
        member_ids: &member_ids,
        challenge_id: Some(challenge.id),
        content: NotificationContent::PrizeWon,
    };
    create_notification(connection, &notification, now).await
}
