//! A request for each operation, aimed at the resources of one [`Scenario`].

use std::collections::HashMap;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use super::operations::{Access, Operation, list_operations};
use crate::support::{Client, Scenario, TestApp, TestResponse};

/// These end the caller's access, or never finish their response.
pub const EXCLUDED_OPERATION_IDS: [&str; 4] = [
    "delete_me",
    "delete_organization",
    "leave_organization",
    "stream_events",
];

pub struct Sample {
    pub operation: Operation,
    /// Whether the request names one of the scenario's resources.
    pub names_resource: bool,
    pub path: String,
    body: Option<Value>,
}

impl Sample {
    pub async fn send(&self, client: &Client) -> TestResponse {
        let request = client.build_request(self.operation.method.clone(), &self.path);
        TestResponse::receive(match &self.body {
            Some(body) => request.json(body),
            None => request,
        })
        .await
    }
}

/// Returns a sample of each member operation, ordered so that none removes a later one's resource.
pub async fn build_samples(app: &TestApp, scenario: &Scenario) -> Vec<Sample> {
    let ids = collect_ids(app, scenario).await;
    let claim_code = query_text(app, "SELECT claim_code FROM prizes").await;
    let mut samples = Vec::new();
    for operation in list_operations() {
        if operation.access < Access::Member && operation.method != Method::GET
            || operation.access == Access::Public
            || EXCLUDED_OPERATION_IDS.contains(&operation.id.as_str())
        {
            continue;
        }
        let path = operation.build_path(|collection| match operation.id.as_str() {
            "delete_challenge" | "update_challenge" => scenario.draft_id.to_string(),
            "draw_winners" | "get_results" => scenario.final_challenge_id.to_string(),
            id => ids
                .get(collection)
                .unwrap_or_else(|| panic!("{id} needs an id in collect_ids"))
                .clone(),
        });
        let body = operation
            .has_body
            .then(|| build_body(app, scenario, &claim_code, &operation.id));
        samples.push(Sample {
            names_resource: operation.takes_id || operation.path_template.starts_with("/prizes/"),
            path: path + &build_query(app, scenario, &operation.id),
            body,
            operation,
        });
    }
    samples.sort_by_key(|sample| {
        let operation = &sample.operation;
        (
            operation.id == "remove_member",
            operation.method == Method::DELETE,
            operation.method != Method::GET,
        )
    });
    samples
}

/// Maps each path segment that precedes an id to a resource of the scenario.
async fn collect_ids(app: &TestApp, scenario: &Scenario) -> HashMap<&'static str, String> {
    let mut ids: HashMap<_, _> = [
        ("announcements", scenario.announcement_id),
        ("challenges", scenario.challenge_id),
        ("content-reports", scenario.employee.id),
        ("feed", scenario.announcement_id),
        ("members", scenario.employee.id),
        ("quiz", scenario.quiz_id),
        ("teams", scenario.empty_team_id),
    ]
    .into_iter()
    .map(|(collection, id)| (collection, id.to_string()))
    .collect();

    for collection in ["blocks", "invitations", "invites", "reports"] {
        let page = scenario
            .organization
            .hr
            .get_json(&format!("/{collection}"))
            .await;
        ids.insert(
            collection,
            page["items"][0]["id"].as_str().unwrap().to_owned(),
        );
    }
    let statement = format!(
        "SELECT id::text FROM participations WHERE challenge_id = '{}'",
        scenario.challenge_id
    );
    ids.insert("participations", query_text(app, &statement).await);
    ids
}

async fn query_text(app: &TestApp, statement: &str) -> String {
    sqlx::query_scalar(AssertSqlSafe(statement))
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

fn build_query(app: &TestApp, scenario: &Scenario, operation_id: &str) -> String {
    let team_id = scenario.organization.team_id;
    match operation_id {
        "get_analytics" => format!(
            "?from={}&to={}&teamId={team_id}",
            app.get_date(-6),
            app.get_date(0)
        ),
        "list_members" => format!("?teamId={team_id}"),
        _ => String::new(),
    }
}

fn build_body(app: &TestApp, scenario: &Scenario, claim_code: &str, operation_id: &str) -> Value {
    let leader_email = &scenario.leader.account.email;
    match operation_id {
        "cheer_feed_item" | "cheer_teammate" => json!({ "reaction": "fire" }),
        "create_announcement" => json!({ "text": "Last day" }),
        "create_challenge" => app.build_challenge(json!({})),
        "create_invite" => json!({
            "expiresAt": app.now() + TimeDelta::days(1),
            "maxUses": 1,
            "teamId": scenario.organization.team_id,
        }),
        "create_report" => app.build_report_request("challenge", "csv"),
        "create_team" => json!({ "name": "Finance" }),
        "draw_winners" => json!({ "winnerCount": 1 }),
        "exclude_participation" => json!({ "reason": "Duplicate account" }),
        "lift_block_by_email" | "remove_member_by_email" => json!({ "email": leader_email }),
        "preview_invitations" | "send_invitations" => json!({ "text": leader_email }),
        "put_entry" => app.build_entry(scenario.challenge_id, app.get_date(0), 987),
        "redeem_prize" | "verify_claim_code" => json!({ "code": claim_code }),
        "rename_team" | "update_organization" => json!({ "name": "Renamed" }),
        "report_content" => json!({ "kind": "alias", "targetId": scenario.employee.id }),
        "resolve_content_report" => json!({ "action": "dismiss" }),
        "set_health_store_status" => json!({ "status": "denied" }),
        "submit_quiz_attempt" => json!({ "answers": [0] }),
        "sync_activity" => json!({ "source": "healthStore" }),
        "update_challenge" => json!({ "title": "Renamed" }),
        "update_me" => json!({ "avatar": "owl" }),
        "update_member" => json!({ "role": "employee" }),
        "exchange_strava_code" | "refresh_strava_tokens" => {
            json!({ "code": "c", "state": "s", "scope": "read", "refreshToken": "strava-token" })
        }
        _ => panic!("{operation_id} needs a body in build_body"),
    }
}
