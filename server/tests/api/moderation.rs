use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{
    Client, TestApp, TestMember, TestOrganization, TestResponse, get_id, pluck_values,
};

struct ModerationFixture {
    app: TestApp,
    organization: TestOrganization,
    reporter: TestMember,
}

impl ModerationFixture {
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

/// One member has reported the returned member's alias twice, and the HR admin once.
async fn start_with_repeated_reports() -> (ModerationFixture, TestMember) {
    let fixture = ModerationFixture::start().await;
    let offender = fixture.create_offender().await;
    for reporter in [
        &fixture.reporter,
        &fixture.reporter,
        &fixture.organization.hr,
    ] {
        report_content(reporter, "alias", offender.id)
            .await
            .expect_status(204);
    }
    (fixture, offender)
}

#[tokio::test]
async fn queue_counts_each_reporter_once_and_names_none() {
    let (fixture, offender) = start_with_repeated_reports().await;

    let expected = json!([{
        "id": offender.id,
        "kind": "alias",
        "text": "RudeName",
        "reportCount": 2,
        "firstReportedAt": fixture.app.now(),
    }]);
    assert_eq!(fixture.list_reports().await, expected);
}

#[tokio::test]
async fn overview_counts_a_target_with_several_reports_once() {
    let (fixture, _) = start_with_repeated_reports().await;

    let overview = fixture
        .organization
        .hr
        .get_json("/organizations/current/overview")
        .await;
    assert_eq!(overview["openReportCount"], 1);
}

#[tokio::test]
async fn removing_an_alias_replaces_it() {
    let fixture = ModerationFixture::start().await;
    let offender = fixture.create_offender().await;

    fixture
        .report_and_resolve("alias", offender.id, "remove")
        .await;

    assert_ne!(
        offender.get_json("/me").await["member"]["alias"],
        "RudeName"
    );
}

#[tokio::test]
async fn removing_an_alias_notifies_the_member() {
    let fixture = ModerationFixture::start().await;
    let offender = fixture.create_offender().await;

    fixture
        .report_and_resolve("alias", offender.id, "remove")
        .await;

    assert_eq!(
        offender.get_json("/notifications").await["items"][0]["kind"],
        "aliasReset"
    );
}

#[tokio::test]
async fn dismissing_keeps_the_text_and_closes_the_report() {
    let fixture = ModerationFixture::start().await;
    let offender = fixture.create_offender().await;

    fixture
        .report_and_resolve("alias", offender.id, "dismiss")
        .await;

    assert_eq!(
        offender.get_json("/me").await["member"]["alias"],
        "RudeName"
    );
    assert_eq!(fixture.list_reports().await, json!([]));
}

#[tokio::test]
async fn unreported_content_cannot_be_removed() {
    let fixture = ModerationFixture::start().await;

    fixture
        .resolve_report(fixture.reporter.id, "remove")
        .await
        .expect_status(404);
}

#[tokio::test]
async fn report_of_a_removed_member_is_hidden() {
    let fixture = ModerationFixture::start().await;
    let offender = fixture.create_offender().await;
    report_content(&fixture.reporter, "alias", offender.id)
        .await
        .expect_status(204);

    fixture.organization.hr.remove_member(offender.id).await;

    assert_eq!(fixture.list_reports().await, json!([]));
}

#[tokio::test]
async fn removing_a_team_name_replaces_it_with_a_generated_one() {
    let fixture = ModerationFixture::start().await;

    fixture
        .report_and_resolve("team", fixture.organization.team_id, "remove")
        .await;

    let me = fixture.reporter.get_json("/me").await;
    assert!(
        me["member"]["teamName"]
            .as_str()
            .unwrap()
            .starts_with("Team ")
    );
}

/// Removes the texts of a challenge in which the reporter has logged 20. Returns the challenge.
async fn remove_challenge_texts(fixture: &ModerationFixture) -> Value {
    let texts = json!({ "description": "Rude description", "prize": "Rude prize" });
    let challenge_id = fixture
        .app
        .publish_challenge(&fixture.organization.hr, texts)
        .await;
    fixture.reporter.join_challenge(challenge_id).await;
    fixture
        .app
        .log_entry(&fixture.reporter, challenge_id, 20)
        .await;

    fixture
        .report_and_resolve("challenge", challenge_id, "remove")
        .await;

    fixture.reporter.get_challenge(challenge_id).await
}

#[tokio::test]
async fn removing_a_challenges_text_resets_its_title_description_and_prize() {
    let fixture = ModerationFixture::start().await;

    let challenge = remove_challenge_texts(&fixture).await;

    assert_eq!(challenge["title"], "Reading challenge");
    assert_eq!(
        (&challenge["description"], &challenge["prize"]),
        (&Value::Null, &Value::Null)
    );
}

#[tokio::test]
async fn removing_a_challenges_text_keeps_its_totals() {
    let fixture = ModerationFixture::start().await;

    let challenge = remove_challenge_texts(&fixture).await;

    assert_eq!(challenge["participation"]["total"].as_f64(), Some(20.0));
}

/// Removes the only question of a quiz that the reporter has joined. Returns the quiz's path.
async fn remove_quiz_question(fixture: &ModerationFixture) -> String {
    let question =
        json!({ "text": "Rude question?", "options": ["Yes", "No", "Rude"], "correctIndex": 2 });
    let quiz = json!({ "kind": "quiz", "goal": 1, "questions": [question] });
    let challenge_id = fixture
        .app
        .publish_challenge(&fixture.organization.hr, quiz)
        .await;
    fixture.reporter.join_challenge(challenge_id).await;
    let path = format!("/quiz/{challenge_id}");
    let question_id = get_id(&fixture.reporter.get_json(&path).await["questions"][0]);
    fixture
        .report_and_resolve("quizQuestion", question_id, "remove")
        .await;
    path
}

#[tokio::test]
async fn removing_a_question_keeps_its_number_of_options() {
    let fixture = ModerationFixture::start().await;

    let path = remove_quiz_question(&fixture).await;

    let questions = &fixture.reporter.get_json(&path).await["questions"];
    assert_eq!(
        pluck_values(questions, "/options"),
        json!([["A", "B", "C"]])
    );
    assert!(!questions.to_string().contains("Rude"));
}

#[tokio::test]
async fn any_answer_to_a_removed_question_is_correct() {
    let fixture = ModerationFixture::start().await;
    let path = remove_quiz_question(&fixture).await;

    let attempt = json!({ "answers": [1] });
    fixture
        .reporter
        .post(&format!("{path}/attempt"), attempt)
        .await
        .expect_status(201);

    fixture.app.clock.advance(chrono::TimeDelta::days(7));
    let quiz = fixture.reporter.get_json(&path).await;
    assert_eq!(quiz["attempt"]["score"], 1);
    assert_eq!(quiz["questions"][0]["correctIndex"], 1);
}

#[tokio::test]
async fn removing_an_announcement_deletes_its_feed_item() {
    let fixture = ModerationFixture::start().await;
    let hr = &fixture.organization.hr;
    let challenge_id = fixture.app.publish_challenge(hr, json!({})).await;
    let path = format!("/challenges/{challenge_id}/announcements");
    let announcement = hr
        .post(&path, json!({ "text": "Rude announcement" }))
        .await
        .expect_status(201);

    fixture
        .report_and_resolve("announcement", get_id(&announcement), "remove")
        .await;

    let feed = fixture
        .reporter
        .get_json(&format!("/challenges/{challenge_id}/feed"))
        .await;
    assert_eq!(feed["items"], json!([]));
}

#[tokio::test]
async fn challenge_that_the_member_cannot_open_cannot_be_reported() {
    let fixture = ModerationFixture::start().await;
    let draft_id = fixture
        .app
        .create_draft(&fixture.organization.hr, json!({}))
        .await;

    report_content(&fixture.reporter, "challenge", draft_id)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn alias_of_another_organization_cannot_be_reported() {
    let fixture = ModerationFixture::start().await;
    let outsider = fixture.app.create_organization().await.hr;

    report_content(&fixture.reporter, "alias", outsider.id)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn reports_are_rate_limited() {
    let fixture = ModerationFixture::start().await;
    let target_id = fixture.organization.hr.id;
    for _ in 0..20 {
        report_content(&fixture.reporter, "alias", target_id)
            .await
            .expect_status(204);
    }

    report_content(&fixture.reporter, "alias", target_id)
        .await
        .expect_problem(429, "rateLimited");
}
