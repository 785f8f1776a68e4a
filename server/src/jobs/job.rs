use anyhow::Context;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::queue;
use crate::{
    auth, billing, bulk_invitations, feed,
    mail::{self, Mail, Recipient},
    members, notifications, organizations, quizzes, rate_limit, reports, results,
    state::AppState,
    strava,
};

/// Delivery is at least once, so running a job twice must not repeat its database effect.
#[derive(Serialize, Deserialize)]
#[serde(tag = "type")]
pub enum Job {
    SendMail {
        recipient: Recipient,
        mail: Box<Mail>,
    },
    CompleteDueRemovals,
    SendPlanNotices,
    SendDueReminders,
    PublishDueAnnouncements,
    RecordDueResults,
    DeleteObsoleteReports,
    DeleteExpiredNotifications,
    DeleteExpiredInvitations,
    EraseRevokedAthlete {
        organization_id: Uuid,
        member_id: Uuid,
    },
    PurgeOrganization {
        organization_id: Uuid,
    },
    RescoreQuizAttempts {
        organization_id: Uuid,
        challenge_id: Uuid,
    },
    DeleteExpiredRateLimitWindows,
    DeleteExpiredCredentials,
    DeleteFinishedJobs,
}

impl Job {
    /// The jobs that run on a schedule, each with its interval.
    pub const PERIODIC: &[(Self, TimeDelta)] = &[
        (Self::CompleteDueRemovals, TimeDelta::minutes(5)),
        (Self::SendPlanNotices, TimeDelta::minutes(15)),
        (Self::SendDueReminders, TimeDelta::minutes(1)),
        (Self::PublishDueAnnouncements, TimeDelta::minutes(1)),
        (Self::RecordDueResults, TimeDelta::minutes(1)),
        (Self::DeleteObsoleteReports, TimeDelta::minutes(10)),
        (Self::DeleteExpiredNotifications, TimeDelta::days(1)),
        (Self::DeleteExpiredInvitations, TimeDelta::days(1)),
        (Self::DeleteExpiredRateLimitWindows, TimeDelta::hours(1)),
        (Self::DeleteExpiredCredentials, TimeDelta::hours(1)),
        (Self::DeleteFinishedJobs, TimeDelta::minutes(10)),
    ];

    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::SendMail { recipient, mail } => mail::deliver(state, recipient, mail).await,
            Self::CompleteDueRemovals => members::complete_due_removals(state).await,
            Self::SendPlanNotices => billing::send_plan_notices(state).await,
            Self::SendDueReminders => notifications::send_due_reminders(state).await,
            Self::PublishDueAnnouncements => feed::publish_due_announcements(state).await,
            Self::RecordDueResults => results::record_due_results(state).await,
            Self::DeleteObsoleteReports => reports::delete_obsolete_reports(state).await,
            Self::DeleteExpiredNotifications => {
                notifications::delete_expired_notifications(state).await
            }
            Self::DeleteExpiredInvitations => {
                bulk_invitations::delete_expired_invitations(state).await
            }
            Self::EraseRevokedAthlete {
                organization_id,
                member_id,
            } => strava::erase_revoked_athlete(state, *organization_id, *member_id).await,
            Self::PurgeOrganization { organization_id } => {
                organizations::purge_organization(state, *organization_id).await
            }
            Self::RescoreQuizAttempts {
                organization_id,
                challenge_id,
            } => quizzes::rescore_attempts(state, *organization_id, *challenge_id).await,
            Self::DeleteExpiredRateLimitWindows => rate_limit::delete_expired_windows(state).await,
            Self::DeleteExpiredCredentials => auth::delete_expired_credentials(state).await,
            Self::DeleteFinishedJobs => queue::delete_finished_jobs(state).await,
        }
    }

    /// Returns the variant's name, without the payload.
    pub(super) fn get_name(&self) -> anyhow::Result<String> {
        let payload = serde_json::to_value(self)?;
        Ok(payload["type"]
            .as_str()
            .context("the job has no type tag")?
            .to_owned())
    }
}
