//! The job that delivers due reminders to the inbox and by e-mail.
//!
//! Every write is keyed on the reminder's id, so concurrent or repeated runs deliver each once.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{self, Dispatch, RemindedChallenge};
use super::schedule::{ReminderKind, Viewer, is_due};
use crate::event_stream::{Audience, Event};
use crate::mail::{self, Link, Mail, Recipient};
use crate::notifications::{MailingList, UnsubscribeLinks};
use crate::state::AppState;

/// The number of members per transaction, which bounds the job's memory.
const BATCH_SIZE: i64 = 1_000;

pub async fn send_due_reminders(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    for challenge in queries::list_challenges_near_reminder(&state.pool, now.date_naive()).await? {
        let time_zones = queries::list_time_zones(&state.pool, challenge.organization_id).await?;
        for kind in ReminderKind::ALL {
            let Some(date) = challenge.dates.find_reminder_date(kind) else {
                continue;
            };
            for time_zone in time_zones.iter().filter(|zone| is_due(date, zone, now)) {
                let dispatch = Dispatch {
                    challenge: &challenge,
                    kind,
                    date,
                    time_zone,
                };
                if !queries::is_dispatched(&state.pool, &dispatch).await? {
                    run_dispatch(state, &dispatch, now).await?;
                }
            }
        }
    }
    Ok(())
}

/// Delivers one reminder of one challenge to the members of one time zone.
async fn run_dispatch(
    state: &AppState,
    dispatch: &Dispatch<'_>,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let mut after_member_id = Uuid::nil();
    loop {
        let mut transaction = state.pool.begin().await?;
        let viewers =
            queries::list_viewers(&mut transaction, dispatch, after_member_id, BATCH_SIZE).await?;
        let Some(last_viewer) = viewers.last() else {
            queries::record_dispatch(&mut transaction, dispatch).await?;
            transaction.commit().await?;
            break;
        };
        after_member_id = last_viewer.member_id;
        deliver_to_inboxes(&mut transaction, dispatch, &viewers, now).await?;
        deliver_by_email(state, &mut transaction, dispatch, &viewers, now).await?;
        transaction.commit().await?;
    }
    state.events.publish(
        Audience::Organization(dispatch.challenge.organization_id),
        Event::Inbox,
    );
    Ok(())
}

async fn deliver_to_inboxes(
    connection: &mut PgConnection,
    dispatch: &Dispatch<'_>,
    viewers: &[Viewer],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (reminder_ids, member_ids): (Vec<Uuid>, Vec<Uuid>) = viewers
        .iter()
        .filter_map(|viewer| {
            let reminder = viewer.find_reminder(&dispatch.challenge.dates, dispatch.kind)?;
            Some((reminder.id, viewer.member_id))
        })
        .unzip();
    queries::insert_inbox_items(connection, dispatch, &reminder_ids, &member_ids, now).await
}

async fn deliver_by_email(
    state: &AppState,
    connection: &mut PgConnection,
    dispatch: &Dispatch<'_>,
    viewers: &[Viewer],
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let challenge = dispatch.challenge;
    let (reminder_ids, member_ids): (Vec<Uuid>, Vec<Uuid>) = viewers
        .iter()
        .filter_map(|viewer| {
            let reminder = viewer.find_email_reminder(&challenge.dates, dispatch.kind)?;
            Some((reminder.id, viewer.member_id))
        })
        .unzip();
    let account_ids = queries::claim_emails(
        connection,
        challenge.organization_id,
        &reminder_ids,
        &member_ids,
        now,
    )
    .await?;

    let links = UnsubscribeLinks::new(&state.config)?;
    let mut mails = Vec::new();
    for account_id in account_ids {
        let unsubscribe_url = links.build_url(&MailingList::StartReminders { account_id })?;
        mails.push((
            Recipient::Account(account_id),
            build_start_mail(state, challenge, unsubscribe_url),
        ));
    }
    mail::enqueue_bulk(connection, mails).await
}

/// An employer can read its staff's mailboxes, so the mail holds no alias, member id or figure.
fn build_start_mail(
    state: &AppState,
    challenge: &RemindedChallenge,
    unsubscribe_url: String,
) -> Mail {
    let dates = &challenge.dates;
    Mail {
        subject: format!("Challenge starts tomorrow: {}", dates.title),
        paragraphs: vec![
            format!(
                "“{}” starts tomorrow at {} and runs until {}.",
                dates.title,
                challenge.organization_name,
                dates.end_date.format("%-d %B"),
            ),
            "Open Tallywell to see the goal and join your colleagues.".into(),
        ],
        button: Some(Link {
            label: "See the challenge".into(),
            url: state
                .config
                .build_public_url(&format!("challenge/{}", dates.id)),
        }),
        unsubscribe_url: Some(unsubscribe_url),
        ..Mail::default()
    }
}
