use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{
    Client, TestApp, TestMember, TestOrganization, TestResponse, get_id, pluck_values,
};

struct Scenario {
    app: TestApp,
    organization: TestOrganization,
    reporter: TestMember,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let reporter = app.create_employee(&organization).await;
        Self {
            app,
            organization,
            reporter,
        }
    }

    async fn report_and_resolve(&self, kind: &str, target_id: Uuid, action: &str) {
        report_content(&self.reporter, kind, target_id)
            .await
            .expect_status(204);
        self.resolve_report(target_id, action)
            .await
            .expect_status(204);
    }

    async fn resolve_report(&self, target_id: Uuid, action: &str) -> TestResponse {
        let path = format!("/content-reports/{target_id}/resolve");
        self.organization
            .hr
            .post(&path, json!({ "action": action }))
            .await
    }

    async fn list_reports(&self) -> Value {
        self.organization.hr.get_json("/content-reports").await["items"].take()
    }

    async fn create_offender(&self) -> TestMember {
        self.app
            .create_member_with_alias(self.organization.team_id, Role::Employee, "RudeName")
            .await
    }
}

async fn report_content(reporter: &Client, kind: &str, target_id: Uuid) -> TestResponse {
    reporter
        .post(
            "/content-reports",
            json!({ "kind": kind, "targetId": target_id }),
        )
        .await
}

#[tokio::test]
async fn queue_counts_each_reporter_once_and_names_none() {
    let scenario = Scenario::start().await;
    let offender = scenario.create_offender().await;

    for reporter in [
        &scenario.reporter,
        &scenario.reporter,
        &scenario.organization.hr,
    ] {
        report_content(reporter, "alias", offender.id)
            .await
            .expect_status(204);
    }

    let expected = json!([{
        "id": offender.id,
        "kind": "alias",
        "text": "RudeName",
        "reportCount": 2,
        "firstReportedAt": scenario.app.now(),
    }]);
    assert_eq!(scenario.list_reports().await, expected);
    let overview = scenario
        .organization
        .hr
        .get_json("/organizations/current/overview")
        .await;
    assert_eq!(overview["openReportCount"], 1);
}

#[tokio::test]
async fn removing_an_alias_replaces_it_and_tells_the_member() {
    let scenario = Scenario::start().await;
    let offender = scenario.create_offender().await;

    scenario
        .report_and_resolve("alias", offender.id, "remove")
        .await;

    assert_ne!(
        offender.get_json("/me").await["member"]["alias"],
        "RudeName"
    );
    assert_eq!(
        offender.get_json("/notifications").await["items"][0]["kind"],
        "aliasReset"
    );
}

#[tokio::test]
async fn dismissing_keeps_the_text_and_closes_the_report() {
    let scenario = Scenario::start().await;
    let offender = scenario.create_offender().await;

    scenario
        .report_and_resolve("alias", offender.id, "dismiss")
        .await;

    assert_eq!(
        offender.get_json("/me").await["member"]["alias"],
        "RudeName"
    );
    assert_eq!(scenario.list_reports().await, json!([]));
}

#[tokio::test]
async fn unreported_content_cannot_be_removed() {
    let scenario = Scenario::start().await;

    scenario
        .resolve_report(scenario.reporter.id, "remove")
        .await
        .expect_status(404);
}

#[tokio::test]
async fn report_of_a_removed_member_is_hidden() {
    let scenario = Scenario::start().await;
    let offender = scenario.create_offender().await;
    report_content(&scenario.reporter, "alias", offender.id)
        .await
        .expect_status(204);

    scenario
        .organization
        .hr
        .delete(&format!("/members/{}", offender.id))
        .await
        .expect_status(204);

    assert_eq!(scenario.list_reports().await, json!([]));
}

#[tokio::test]
async fn removing_a_team_name_gives_a_neutral_one() {
    let scenario = Scenario::start().await;

    scenario
        .report_and_resolve("team", scenario.organization.team_id, "remove")
        .await;

    let me = scenario.reporter.get_json("/me").await;
    assert!(
        me["member"]["teamName"]
            .as_str()
            .unwrap()
            .starts_with("Team ")
    );
}

#[tokio::test]
async fn removing_a_challenges_text_keeps_its_totals() {
    let scenario = Scenario::start().await;
    let texts = json!({ "description": "Rude description", "prize": "Rude prize" });
    let challenge_id = scenario
        .app
        .publish_challenge(&scenario.organization.hr, texts)
        .await;
    scenario.reporter.join_challenge(challenge_id).await;
    scenario
        .app
        .log_entry(&scenario.reporter, challenge_id, 20)
        .await;

    scenario
        .report_and_resolve("challenge", challenge_id, "remove")
        .await;

    let challenge = scenario.reporter.get_challenge(challenge_id).await;
    assert_eq!(challenge["title"], "Reading challenge");
    assert_eq!(
        (&challenge["description"], &challenge["prize"]),
        (&Value::Null, &Value::Null)
    );
    assert_eq!(challenge["participation"]["total"].as_f64(), Some(20.0));
}

/// Removes the only question of a quiz that the reporter has joined. Returns the quiz's path.
async fn remove_quiz_question(scenario: &Scenario) -> String {
    let question =
        json!({ "text": "Rude question?", "options": ["Yes", "No", "Rude"], "correctIndex": 2 });
    let quiz = json!({ "kind": "quiz", "goal": 1, "questions": [question] });
    let challenge_id = scenario
        .app
        .publish_challenge(&scenario.organization.hr, quiz)
        .await;
    scenario.reporter.join_challenge(challenge_id).await;
    let path = format!("/quiz/{challenge_id}");
    let question_id = get_id(&scenario.reporter.get_json(&path).await["questions"][0]);
    scenario
        .report_and_resolve("quizQuestion", question_id, "remove")
        .await;
    path
}

#[tokio::test]
async fn removing_a_question_keeps_its_number_of_options() {
    let scenario = Scenario::start().await;

    let path = remove_quiz_question(&scenario).await;

    let questions = &scenario.reporter.get_json(&path).await["questions"];
    assert_eq!(
        pluck_values(questions, "/options"),
        json!([["A", "B", "C"]])
    );
    assert!(!questions.to_string().contains("Rude"));
}

#[tokio::test]
async fn any_answer_to_a_removed_question_is_correct() {
    let scenario = Scenario::start().await;
    let path = remove_quiz_question(&scenario).await;

    let attempt = json!({ "answers": [1] });
    scenario
        .reporter
        .post(&format!("{path}/attempt"), attempt)
        .await
        .expect_status(201);

    scenario.app.clock.advance(chrono::TimeDelta::days(7));
    let quiz = scenario.reporter.get_json(&path).await;
    assert_eq!(quiz["attempt"]["score"], 1);
    assert_eq!(quiz["questions"][0]["correctIndex"], 1);
}

#[tokio::test]
async fn removing_an_announcement_takes_it_out_of_the_feed() {
    let scenario = Scenario::start().await;
    let hr = &scenario.organization.hr;
    let challenge_id = scenario.app.publish_challenge(hr, json!({})).await;
    let path = format!("/challenges/{challenge_id}/announcements");
    let announcement = hr
        .post(&path, json!({ "text": "Rude announcement" }))
        .await
        .expect_status(201);

    scenario
        .report_and_resolve("announcement", get_id(&announcement), "remove")
        .await;

    let feed = scenario
        .reporter
        .get_json(&format!("/challenges/{challenge_id}/feed"))
        .await;
    assert_eq!(feed["items"], json!([]));
}

#[tokio::test]
async fn challenge_that_the_member_cannot_open_cannot_be_reported() {
    let scenario = Scenario::start().await;
    let draft_id = scenario
        .app
        .create_draft(&scenario.organization.hr, json!({}))
        .await;

    report_content(&scenario.reporter, "challenge", draft_id)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn alias_of_another_organization_cannot_be_reported() {
    let scenario = Scenario::start().await;
    let outsider = scenario.app.create_organization().await.hr;

    report_content(&scenario.reporter, "alias", outsider.id)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn reports_are_rate_limited() {
    let scenario = Scenario::start().await;
    let target_id = scenario.organization.hr.id;
    for _ in 0..20 {
        report_content(&scenario.reporter, "alias", target_id)
            .await
            .expect_status(204);
    }

    report_content(&scenario.reporter, "alias", target_id)
        .await
        .expect_problem(429, "rateLimited");
}
