use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::operations::{Access, Operation, list_operations};
use crate::support::{Client, TestApp};

/// Returns the problem `code`, or `None` for a success. An event stream's body is not read.
async fn request_problem_code(client: &Client, operation: &Operation) -> Option<String> {
    let path = operation.build_path(|_| Uuid::new_v4().to_string());
    let response = client
        .build_request(operation.method.clone(), &path)
        .json(&json!({}))
        .send()
        .await
        .unwrap();
    if response.status().is_success() {
        return None;
    }
    assert!(
        response.status().is_client_error(),
        "{} gave {}",
        operation.id,
        response.status()
    );
    let problem: Value = response.json().await.ok()?;
    problem["code"].as_str().map(str::to_owned)
}

/// Creates a caller in a new organization, since an operation can remove either.
async fn create_caller(app: &TestApp, access: Access) -> Client {
    let role = match access {
        Access::Public => return app.build_anonymous_client(),
        Access::Account => return app.create_account().await.client,
        Access::Member => Role::Employee,
        Access::Leader => Role::Leader,
        Access::Hr => Role::Hr,
    };
    let organization = app.create_organization().await;
    app.create_member(organization.team_id, role)
        .await
        .account
        .client
}

/// Asserts that a caller with `access` gets `refusal_code` from exactly the operations that
/// declare a higher requirement.
async fn assert_access_matches_document(access: Access, refusal_code: &str) {
    let app = TestApp::start().await;
    let mut mismatches = Vec::new();
    for operation in list_operations() {
        let code = request_problem_code(&create_caller(&app, access).await, &operation).await;
        let refusal = code
            .as_deref()
            .filter(|code| ["unauthorized", "membershipRequired", "forbidden"].contains(code));
        if refusal != (access < operation.access).then_some(refusal_code) {
            mismatches.push(format!("{} gave {code:?}", operation.id));
        }
    }
    assert_eq!(mismatches, [] as [&str; 0]);
}

#[tokio::test]
async fn caller_without_a_session_reaches_only_public_routes() {
    assert_access_matches_document(Access::Public, "unauthorized").await;
}

#[tokio::test]
async fn account_without_an_organization_reaches_no_member_route() {
    assert_access_matches_document(Access::Account, "membershipRequired").await;
}

#[tokio::test]
async fn employee_reaches_no_leader_or_hr_route() {
    assert_access_matches_document(Access::Member, "forbidden").await;
}

#[tokio::test]
async fn leader_reaches_no_hr_route() {
    assert_access_matches_document(Access::Leader, "forbidden").await;
}

#[tokio::test]
async fn hr_admin_reaches_every_route() {
    assert_access_matches_document(Access::Hr, "forbidden").await;
}

#[test]
fn only_the_listed_routes_are_public() {
    let mut public_ids: Vec<_> = list_operations()
        .into_iter()
        .filter(|operation| operation.access == Access::Public)
        .map(|operation| operation.id)
        .collect();
    public_ids.sort();

    assert_eq!(
        public_ids,
        [
            "confirm_strava_subscription",
            "get_health",
            "receive_strava_event",
            "refresh_session",
            "request_magic_link",
            "show_challenge_page",
            "show_invite_page",
            "show_unsubscribe_page",
            "sign_in_with_password",
            "sign_out",
            "unsubscribe",
            "verify_magic_link",
        ],
    );
}
