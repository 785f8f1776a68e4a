//! Runs Schemathesis against a server that the test starts, once per role.

use std::{fmt::Write, time::Duration};

use reqwest::Method;
use tokio::process::Command;

use super::{
    operations::{Access, list_operations},
    samples::{EXCLUDED_OPERATION_IDS, build_samples},
};
use crate::support::{Scenario, TestApp};

const EXAMPLES_PER_OPERATION: &str = "30";

/// Points generated requests at the scenario's resources and dates, so that they get past 404.
async fn build_config(app: &TestApp, scenario: &Scenario) -> String {
    let dates: Vec<_> = (-7..7)
        .map(|offset| app.get_date(offset).to_string())
        .collect();
    let mut config = format!(
        r#"
        dictionaries.dates.values = {dates:?}
        dictionaries.challenges.values = ["{}", "{}"]
        dictionaries.teams.values = ["{}"]

        [parameters]
        "body.challengeId" = {{ dictionary = "challenges", probability = 0.8 }}
        "body.teamId" = {{ dictionary = "teams", probability = 0.8 }}
        "#,
        scenario.challenge_id, scenario.quiz_id, scenario.organization.team_id,
    );
    for field in [
        "body.date",
        "body.from",
        "body.to",
        "body.startDate",
        "body.endDate",
        "query.from",
        "query.to",
    ] {
        writeln!(
            config,
            r#""{field}" = {{ dictionary = "dates", probability = 0.8 }}"#
        )
        .unwrap();
    }
    for sample in build_samples(app, scenario).await {
        let operation = &sample.operation;
        let is_destructive =
            operation.method == Method::DELETE || operation.id == "leave_challenge";
        let mut segments = operation
            .path_template
            .split('/')
            .zip(sample.path.split('/'));
        let id_segment = segments.find(|(template, _)| *template == "{id}");
        if let Some((_, id)) = id_segment.filter(|_| !is_destructive) {
            writeln!(
                config,
                "[[operations]]\ninclude-operation-id = {:?}",
                operation.id
            )
            .unwrap();
            writeln!(config, r#"parameters = {{ "path.id" = "{id}" }}"#).unwrap();
        }
    }
    config
}

/// Keeps rate limits from hiding the handlers behind them.
async fn reset_rate_limits_forever(app: &TestApp) {
    loop {
        sqlx::query("DELETE FROM rate_limit_windows")
            .execute(&app.pool)
            .await
            .unwrap();
        tokio::time::sleep(Duration::from_millis(100)).await;
    }
}

async fn run_schemathesis(access: Access) {
    tracing_subscriber::fmt()
        .with_env_filter("error")
        .try_init()
        .ok();
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;
    let client = match access {
        Access::Public => app.build_anonymous_client(),
        Access::Account => app.create_account().await.client,
        Access::Member => scenario.employee.account.client.clone(),
        Access::Leader => scenario.leader.account.client.clone(),
        Access::Hr => scenario.organization.hr.account.client.clone(),
    };
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(
        directory.path().join("schemathesis.toml"),
        build_config(&app, &scenario).await,
    )
    .unwrap();

    let mut command = Command::new("schemathesis");
    command
        .current_dir(&directory)
        .args(["run", concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json"), "--url", &app.base_url])
        .args(["--phases", "coverage,fuzzing", "--max-examples", EXAMPLES_PER_OPERATION])
        .args(["--checks", "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"])
        .args(["--suppress-health-check", "all", "--warnings", "off", "--max-redirects", "0"]);
    let request = client.build_request(Method::GET, "/").build().unwrap();
    if let Some(authorization) = request.headers().get("authorization") {
        command.args([
            "--header",
            &format!("Authorization: {}", authorization.to_str().unwrap()),
        ]);
    }
    // The role tests cover the refusal of the other operations, and public ones ignore the caller.
    for operation in list_operations() {
        let is_public = operation.access == Access::Public;
        if operation.access <= access
            && is_public == (access == Access::Public)
            && !EXCLUDED_OPERATION_IDS.contains(&operation.id.as_str())
        {
            command.args(["--include-operation-id", &operation.id]);
        }
    }

    tokio::select! {
        status = command.status() => assert!(status.expect("cannot run schemathesis").success()),
        () = reset_rate_limits_forever(&app) => {}
    }
}

#[tokio::test]
async fn requests_without_a_session_conform() {
    run_schemathesis(Access::Public).await;
}

#[tokio::test]
async fn requests_without_an_organization_conform() {
    run_schemathesis(Access::Account).await;
}

#[tokio::test]
async fn employee_requests_conform() {
    run_schemathesis(Access::Member).await;
}

#[tokio::test]
async fn leader_requests_conform() {
    run_schemathesis(Access::Leader).await;
}

#[tokio::test]
async fn hr_admin_requests_conform() {
    run_schemathesis(Access::Hr).await;
}
