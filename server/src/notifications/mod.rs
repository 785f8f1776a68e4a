//! The inbox, reminders, and unsubscribing from mail.

mod inbox;
mod reminders;
mod unsubscribe;

use utoipa_axum::router::OpenApiRouter;

pub use self::inbox::{
    NewNotification, NotificationContent, Reaction, count_unread, create_notification,
};
pub use self::reminders::send_due_reminders;
pub use self::unsubscribe::{MailingList, UnsubscribeLinks, is_unsubscribed};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(inbox::routes())
        .merge(reminders::routes())
        .merge(unsubscribe::routes())
}

/// Deletes inbox items and delivery records that are past their retention.
pub async fn delete_expired_notifications(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    inbox::delete_expired_items(&state.pool, now).await?;
    reminders::delete_expired_records(&state.pool, now).await?;
    Ok(())
}
