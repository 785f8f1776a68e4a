use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;

use super::queries;
use crate::auth::{self, HrAdmin};
use crate::error::ApiResult;
use crate::event_stream::{Audience, Event};
use crate::http::Json;
use crate::mail::{self, Mail, Recipient};
use crate::organizations::{self, Organization};
use crate::state::AppState;

/// Repeated requests within this period send the operator one mail.
const REQUEST_MAIL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Asks the operator for a subscription. The plan does not change until the operator extends it.
#[utoipa::path(
    post,
    path = "/subscription-requests",
    tag = "billing",
    security(("bearer" = ["hr"])),
    responses((status = 202, description = "The operator has the request", body = Organization)),
)]
pub async fn request_subscription(
    State(state): State<AppState>,
    HrAdmin(caller): HrAdmin,
) -> ApiResult<(StatusCode, Json<Organization>)> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let is_new_request = queries::record_subscription_request(
        &mut transaction,
        caller.organization_id,
        now,
        now - REQUEST_MAIL_INTERVAL,
    )
    .await?;
    let organization =
        organizations::get_organization(&mut *transaction, caller.organization_id, now).await?;
    if is_new_request {
        let contact = auth::get_account_details(&mut *transaction, caller.account_id).await?;
        let member_count =
            organizations::count_members(&mut *transaction, caller.organization_id).await?;
        let request_mail = build_request_mail(&organization, member_count, &contact.email);
        let operator = Recipient::Address(state.config.operator_email.clone());
        mail::enqueue(&mut transaction, operator, request_mail).await?;
    }
    transaction.commit().await?;

    state.events.publish(
        Audience::Organization(caller.organization_id),
        Event::Organization,
    );
    Ok((StatusCode::ACCEPTED, Json(organization)))
}

fn build_request_mail(
    organization: &Organization,
    member_count: i64,
    contact_address: &str,
) -> Mail {
    Mail {
        subject: format!("Subscription request from {}", organization.name),
        paragraphs: vec![
            format!(
                "{} would like to subscribe to Tallywell.",
                organization.name
            ),
            format!("Contact: {contact_address}"),
            format!("Members: {member_count}"),
            format!(
                "Current plan ends: {}",
                organization.plan_ends_at.date_naive()
            ),
            format!(
                "Once it has paid, run: tallywell-server extend-subscription {} YYYY-MM-DD",
                organization.id
            ),
        ],
        ..Mail::default()
    }
}
