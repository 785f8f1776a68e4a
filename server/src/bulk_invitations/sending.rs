//! Creates a roster's teams and invites, and enqueues its mail.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::InvitationBatch;
use super::queries;
use super::roster::Invitee;
use crate::auth::Caller;
use crate::billing::{Plan, PlanStatus};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, OnConstraint};
use crate::mail::{self, Link, Mail, Recipient};
use crate::notifications::{MailingList, UnsubscribeLinks};
use crate::organizations::{self, DisplayName};
use crate::rate_limit::RateLimit;
use crate::{invites, teams};

const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(30);

/// The number of mails that are built before they are enqueued, which bounds the memory used.
const MAIL_CHUNK_SIZE: usize = 500;

/// Anyone can start a trial, so its limit is too low to be of use for spam.
const TRIAL_LIMIT: RateLimit = RateLimit {
    name: "trialInvitations",
    max_count: 500,
    window: TimeDelta::days(1),
};

const SUBSCRIPTION_LIMIT: RateLimit = RateLimit {
    name: "subscriptionInvitations",
    max_count: 100_000,
    window: TimeDelta::days(1),
};

pub fn get_daily_limit(caller: &Caller, now: DateTime<Utc>) -> &'static RateLimit {
    match Plan::from(caller).get_status(now) {
        PlanStatus::Active => &SUBSCRIPTION_LIMIT,
        PlanStatus::Trial | PlanStatus::Expired => &TRIAL_LIMIT,
    }
}

/// Lists the invitees' teams that are not among `team_ids_by_key`, each as first spelled.
pub fn list_new_teams(
    invitees: &[Invitee],
    team_ids_by_key: &HashMap<String, Uuid>,
) -> ApiResult<Vec<DisplayName>> {
    let mut seen_keys = HashSet::new();
    let new_teams: Vec<DisplayName> = invitees
        .iter()
        .filter_map(|invitee| invitee.team.as_ref())
        .filter(|team| !team_ids_by_key.contains_key(&team.key) && seen_keys.insert(&team.key))
        .cloned()
        .collect();
    if team_ids_by_key.len() + new_teams.len() > teams::MAX_TEAM_COUNT {
        return Err(teams::build_team_limit_error());
    }
    Ok(new_teams)
}

pub async fn send_batch(
    connection: &mut PgConnection,
    config: &Config,
    caller: &Caller,
    invitees: &[Invitee],
    now: DateTime<Utc>,
) -> ApiResult<InvitationBatch> {
    let organization_id = caller.organization_id;
    let invitation_count = i32::try_from(invitees.len()).unwrap_or(i32::MAX);
    consume_daily_limit(connection, caller, invitation_count, now).await?;

    let team_ids = resolve_team_ids(connection, organization_id, invitees, now).await?;
    let batch = queries::insert_batch(
        connection,
        organization_id,
        invitation_count,
        now + INVITATION_LIFETIME,
        now,
    )
    .await?;
    let codes = invites::insert_batch_invites(connection, batch.id, &team_ids).await?;

    let organization =
        organizations::get_organization(&mut *connection, organization_id, now).await?;
    let recipients: Vec<_> = invitees.iter().zip(codes).collect();
    let links = UnsubscribeLinks::new(config)?;
    for chunk in recipients.chunks(MAIL_CHUNK_SIZE) {
        let mut mails = Vec::new();
        for (Invitee { address, .. }, code) in chunk {
            let unsubscribe_url = links.build_url(&MailingList::for_invitee(address))?;
            let invitation = build_invitation(config, &organization.name, code, unsubscribe_url);
            mails.push((Recipient::Invitee(address.clone()), invitation));
        }
        mail::enqueue_bulk(connection, mails).await?;
    }
    Ok(batch)
}

/// Counts against the organization and against the account, which could otherwise delete the
/// organization and start another.
async fn consume_daily_limit(
    connection: &mut PgConnection,
    caller: &Caller,
    invitation_count: i32,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let limit = get_daily_limit(caller, now);
    if invitation_count > limit.max_count {
        let message = format!(
            "During the trial you can send {} invitations a day. Shorten the list, share an invite \
             link instead, or subscribe.",
            limit.max_count,
        );
        return Err(ApiError::invalid_field("text", message));
    }
    for key in [caller.organization_id, caller.account_id] {
        limit
            .consume_many(&mut *connection, key, invitation_count, now)
            .await?;
    }
    Ok(())
}

/// Returns each invitee's team id, creating the teams that are missing.
async fn resolve_team_ids(
    connection: &mut PgConnection,
    organization_id: Uuid,
    invitees: &[Invitee],
    now: DateTime<Utc>,
) -> ApiResult<Vec<Option<Uuid>>> {
    let mut team_ids_by_key = teams::lock_teams_by_key(&mut *connection, organization_id).await?;
    let new_teams = list_new_teams(invitees, &team_ids_by_key)?;
    let new_team_ids = teams::insert_teams(connection, organization_id, &new_teams, now)
        .await
        .on_constraint(teams::NAME_CONSTRAINT, || {
            ApiError::conflict(
                "teamsChanged",
                "Someone has just added one of these teams. Send again.",
            )
        })?;
    team_ids_by_key.extend(new_teams.into_iter().map(|team| team.key).zip(new_team_ids));
    Ok(invitees
        .iter()
        .map(|invitee| invitee.get_team_key().map(|key| team_ids_by_key[key]))
        .collect())
}

fn build_invitation(
    config: &Config,
    organization_name: &str,
    code: &str,
    unsubscribe_url: String,
) -> Mail {
    Mail {
        subject: format!("Join {organization_name} on Tallywell"),
        paragraphs: vec![
            format!(
                "{organization_name} has invited you to its wellness challenges: steps, running, \
                 cycling, meditation, sleep, reading and quizzes."
            ),
            "Taking part is your choice. You appear under an alias that you pick, and your \
             employer isn’t told whether you accept."
                .into(),
            "Open the invitation on your phone, or enter this code in the Tallywell app.".into(),
        ],
        code: Some(code.to_owned()),
        button: Some(Link {
            label: "Open the invitation".into(),
            url: invites::build_invite_url(config, code),
        }),
        footnote: Some(format!(
            "The code works once and expires in {} days.",
            INVITATION_LIFETIME.num_days()
        )),
        unsubscribe_url: Some(unsubscribe_url),
    }
}
