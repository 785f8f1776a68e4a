use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use super::schedule::{Reminder, ReminderKind};
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::web_page::{APP_URL_PREFIX, Link, WebPage};

/// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT: usize = 50;

#[derive(Debug, Serialize, ToSchema)]
pub struct ReminderList {
    items: Vec<Reminder>,
}

/// Lists the caller's next 50 reminders, soonest first, for the phone to schedule.
#[utoipa::path(
    get,
    path = "/reminders",
    tag = "notifications",
    responses((status = 200, description = "The upcoming reminders", body = ReminderList)),
)]
pub async fn list_reminders(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<ReminderList>> {
    let now = state.clock.now();
    let challenges =
        queries::list_member_challenges(&state.pool, &caller, caller.time_zone.to_date(now))
            .await?;
    let mut items: Vec<Reminder> = challenges
        .iter()
        .flat_map(|(viewer, challenge)| {
            ReminderKind::ALL.map(|kind| viewer.find_reminder(challenge, kind))
        })
        .flatten()
        .filter(|reminder| reminder.deliver_at > now)
        .collect();
    items.sort_by_key(|reminder| (reminder.deliver_at, reminder.id));
    items.truncate(MAX_REMINDER_COUNT);
    Ok(Json(ReminderList { items }))
}

/// The page that the reminder e-mail links to. It has no session, so it names no challenge.
#[utoipa::path(
    get,
    path = "/challenge/{id}",
    tag = "pages",
    security(()),
    params(("id" = Uuid, Path)),
    responses(
        (
            status = 200,
            description = "A link into the app",
            content_type = "text/html",
            body = String,
        ),
    ),
)]
pub async fn show_challenge_page(Path(challenge_id): Path<Uuid>) -> WebPage {
    WebPage {
        heading: "See this challenge in Tallywell".into(),
        paragraphs: vec!["Open this page on the phone where you use Tallywell.".into()],
        links: vec![Link {
            label: "Open the app".into(),
            url: format!("{APP_URL_PREFIX}challenge/{challenge_id}"),
        }],
        ..WebPage::default()
    }
}
