//! Mail that tells HR admins that their plan is about to end.

use chrono::TimeDelta;

use super::{PlanStatus, queries};
use crate::mail::{self, Mail, Recipient};
use crate::members;
use crate::organizations::{self, Organization};
use crate::state::AppState;

/// In ascending order. A plan gets only the notice with the shortest lead time that applies.
const NOTICE_LEAD_DAYS: [i32; 2] = [1, 7];

/// Sends each notice that is due, once per plan end.
pub async fn send_plan_notices(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut ends_after = now;
    for lead_days in NOTICE_LEAD_DAYS {
        let ends_by = now + TimeDelta::days(lead_days.into());
        let organization_ids =
            queries::claim_plan_notices(&mut transaction, lead_days, ends_after, ends_by).await?;
        for organization_id in organization_ids {
            let organization =
                organizations::get_organization(&mut *transaction, organization_id, now).await?;
            for account_id in
                members::list_hr_account_ids(&mut *transaction, organization_id).await?
            {
                let notice = build_notice(&organization);
                mail::enqueue(&mut transaction, Recipient::Account(account_id), notice).await?;
            }
        }
        ends_after = ends_by;
    }
    transaction.commit().await?;
    Ok(())
}

fn build_notice(organization: &Organization) -> Mail {
    let plan_name = if organization.plan_status == PlanStatus::Trial {
        "trial"
    } else {
        "subscription"
    };
    let last_date = format_last_date(organization);
    Mail {
        subject: format!("Your Tallywell {plan_name} ends on {last_date}"),
        paragraphs: vec![
            format!(
                "The Tallywell {plan_name} of {} ends on {last_date}.",
                organization.name
            ),
            "After that, everyone keeps their standings and can finish the challenges they have \
             joined, but nobody can create or join a new one."
                .to_owned(),
            "To keep going, open Org admin in the app and tap Subscribe.".to_owned(),
        ],
        ..Mail::default()
    }
}

/// Formats the last date that the plan covers: a plan that ends at midnight covers the day before.
fn format_last_date(organization: &Organization) -> String {
    let last_date = organization
        .time_zone
        .to_date(organization.plan_ends_at - TimeDelta::seconds(1));
    last_date.format("%-d %B %Y").to_string()
}
