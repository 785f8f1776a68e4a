use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::scoring::assert_totals_are_exact;
use crate::support::{Client, TestApp, TestMember, TestResponse, get_id, pluck_values};

const CORRECT_ANSWERS: [i32; 5] = [0, 1, 2, 0, 1];

/// A published quiz of five questions that `taker` has joined.
struct QuizFixture {
    app: TestApp,
    editor: TestMember,
    taker: TestMember,
    id: Uuid,
}

impl QuizFixture {
    async fn start(start_day_offset: i64) -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let taker = app.create_employee(&organization).await;
        let questions = CORRECT_ANSWERS.map(
            |index| json!({ "text": "Which?", "options": ["A", "B", "C"], "correctIndex": index }),
        );
        let start_date = app.get_date(start_day_offset);
        let quiz =
            json!({ "kind": "quiz", "goal": 4, "questions": questions, "startDate": start_date });
        let id = app.publish_challenge(&organization.hr, quiz).await;
        taker.join_challenge(id).await;
        Self {
            app,
            editor: organization.hr,
            taker,
            id,
        }
    }

    async fn submit_answers(&self, client: &Client, answers: &[i32]) -> TestResponse {
        client
            .post(
                &format!("/quiz/{}/attempt", self.id),
                json!({ "answers": answers }),
            )
            .await
    }

    async fn get_quiz(&self, client: &Client) -> Value {
        client.get_json(&format!("/quiz/{}", self.id)).await
    }

    /// Reports the question at `index`, and removes it as an HR admin.
    async fn remove_question(&self, index: usize) {
        let question_id = get_id(&self.get_quiz(&self.taker).await["questions"][index]);
        let report = json!({ "kind": "quizQuestion", "targetId": question_id });
        self.taker
            .post("/content-reports", report)
            .await
            .expect_status(204);
        self.editor
            .post(
                &format!("/content-reports/{question_id}/resolve"),
                json!({ "action": "remove" }),
            )
            .await
            .expect_status(204);
    }

    /// Asserts the taker's score in the attempt, the review and the standings of an ended quiz.
    async fn assert_score(&self, expected_score: i32) {
        let quiz = self.get_quiz(&self.taker).await;
        let correct_answer_count = (0..CORRECT_ANSWERS.len())
            .filter(|&index| {
                quiz["questions"][index]["correctIndex"] == quiz["attempt"]["answers"][index]
            })
            .count();
        let leaderboard = self
            .taker
            .get_json(&format!("/challenges/{}/leaderboard", self.id))
            .await;

        assert_eq!(quiz["attempt"]["score"], expected_score);
        assert_eq!(json!(correct_answer_count), expected_score);
        assert_eq!(
            leaderboard["teams"]["items"][0]["score"],
            f64::from(expected_score)
        );
        assert_totals_are_exact(&self.app).await;
    }
}

/// Starts a quiz in which the taker has answered only the first three questions correctly.
async fn start_answered_quiz() -> QuizFixture {
    let quiz = QuizFixture::start(0).await;
    quiz.submit_answers(&quiz.taker, &[0, 1, 2, 1, 0])
        .await
        .expect_status(201);
    quiz
}

#[tokio::test]
async fn the_score_is_the_number_of_correct_answers() {
    let quiz = QuizFixture::start(0).await;

    let attempt = quiz
        .submit_answers(&quiz.taker, &[0, 1, 2, 1, 0])
        .await
        .expect_status(201);

    assert_eq!(attempt["score"], 3);
    assert_eq!(
        quiz.taker.get_challenge(quiz.id).await["participation"]["total"],
        3.0
    );
}

#[tokio::test]
async fn a_second_attempt_is_refused_and_changes_nothing() {
    let quiz = start_answered_quiz().await;
    quiz.app.clock.advance(TimeDelta::days(1));

    let response = quiz.submit_answers(&quiz.taker, &CORRECT_ANSWERS).await;

    response.expect_problem(409, "quizAlreadySubmitted");
    assert_eq!(
        quiz.taker.get_challenge(quiz.id).await["participation"]["total"],
        3.0
    );
}

#[tokio::test]
async fn concurrent_submissions_store_one_attempt() {
    let quiz = QuizFixture::start(0).await;

    let responses =
        join_all((0..6).map(|_| quiz.submit_answers(&quiz.taker, &CORRECT_ANSWERS))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 409, 409, 409, 409, 409]);
    assert_eq!(
        quiz.taker.get_challenge(quiz.id).await["participation"]["total"],
        5.0
    );
}

#[tokio::test]
async fn invalid_answers_do_not_consume_the_attempt() {
    let quiz = QuizFixture::start(0).await;

    for answers in [&[0, 1, 2, 0][..], &[0, 1, 2, 0, 3], &[0, 1, 2, 0, -1]] {
        quiz.submit_answers(&quiz.taker, answers)
            .await
            .expect_field_error("answers");
    }

    quiz.submit_answers(&quiz.taker, &CORRECT_ANSWERS)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_member_who_has_not_joined_cannot_submit() {
    let quiz = QuizFixture::start(0).await;

    quiz.submit_answers(&quiz.editor, &CORRECT_ANSWERS)
        .await
        .expect_problem(409, "notJoined");
}

#[tokio::test]
async fn attempts_are_accepted_only_while_the_challenge_is_active() {
    let quiz = QuizFixture::start(1).await;

    quiz.submit_answers(&quiz.taker, &CORRECT_ANSWERS)
        .await
        .expect_problem(409, "quizNotOpen");
    quiz.app.clock.advance(TimeDelta::days(7));
    quiz.submit_answers(&quiz.taker, &CORRECT_ANSWERS)
        .await
        .expect_problem(409, "quizNotOpen");
}

#[tokio::test]
async fn questions_are_withheld_until_the_start() {
    let quiz = QuizFixture::start(1).await;

    assert_eq!(quiz.get_quiz(&quiz.taker).await["questions"], json!([]));
}

#[tokio::test]
async fn an_editor_sees_the_correct_answers() {
    let quiz = QuizFixture::start(1).await;

    let questions = &quiz.get_quiz(&quiz.editor).await["questions"];

    assert_eq!(
        pluck_values(questions, "/correctIndex"),
        json!(CORRECT_ANSWERS)
    );
}

#[tokio::test]
async fn a_taker_sees_the_correct_answers_only_after_the_end() {
    let quiz = QuizFixture::start(0).await;
    quiz.submit_answers(&quiz.taker, &[0; 5])
        .await
        .expect_status(201);
    assert!(
        !quiz
            .get_quiz(&quiz.taker)
            .await
            .to_string()
            .contains("correctIndex")
    );

    quiz.app.clock.advance(TimeDelta::days(7));

    let questions = &quiz.get_quiz(&quiz.taker).await["questions"];
    assert_eq!(
        pluck_values(questions, "/correctIndex"),
        json!(CORRECT_ANSWERS)
    );
}

#[tokio::test]
async fn a_member_without_an_attempt_never_sees_the_correct_answers() {
    let quiz = QuizFixture::start(0).await;

    quiz.app.clock.advance(TimeDelta::days(7));

    assert!(
        !quiz
            .get_quiz(&quiz.taker)
            .await
            .to_string()
            .contains("correctIndex")
    );
}

#[tokio::test]
async fn an_edit_before_the_start_replaces_the_questions_in_order() {
    let quiz = QuizFixture::start(1).await;
    let questions = ["Second", "First"]
        .map(|text| json!({ "text": text, "options": ["A", "B"], "correctIndex": 0 }));

    let changes = json!({ "goal": 2, "questions": questions });
    quiz.editor
        .patch(&format!("/challenges/{}", quiz.id), changes)
        .await
        .expect_status(200);

    let questions = &quiz.get_quiz(&quiz.editor).await["questions"];
    assert_eq!(pluck_values(questions, "/text"), json!(["Second", "First"]));
}

#[tokio::test]
async fn a_member_whose_date_is_past_the_end_can_join_and_take_an_open_quiz() {
    let quiz = QuizFixture::start(0).await;
    let member = quiz
        .app
        .create_member(quiz.taker.team_id, Role::Employee)
        .await;
    member
        .update_profile(json!({ "timeZone": "Asia/Tokyo" }))
        .await;
    quiz.app.clock.set("2027-03-16T22:00:00Z");
    member.join_challenge(quiz.id).await;

    quiz.submit_answers(&member, &CORRECT_ANSWERS)
        .await
        .expect_status(201);

    assert_eq!(
        member.get_challenge(quiz.id).await["participation"]["total"],
        5.0
    );
}

#[tokio::test]
async fn removing_a_question_credits_an_earlier_wrong_answer() {
    let quiz = start_answered_quiz().await;

    quiz.remove_question(4).await;
    quiz.app.run_queued_jobs().await;

    quiz.app.clock.advance(TimeDelta::days(7));
    quiz.assert_score(4).await;
}

#[tokio::test]
async fn removing_a_question_does_not_credit_a_correct_answer_twice() {
    let quiz = start_answered_quiz().await;

    quiz.remove_question(0).await;
    quiz.app.run_queued_jobs().await;

    quiz.app.clock.advance(TimeDelta::days(7));
    quiz.assert_score(3).await;
}

#[tokio::test]
async fn removing_two_questions_credits_each_once() {
    let quiz = start_answered_quiz().await;

    quiz.remove_question(3).await;
    quiz.remove_question(4).await;
    quiz.app.run_queued_jobs().await;

    quiz.app.clock.advance(TimeDelta::days(7));
    quiz.assert_score(5).await;
}

#[tokio::test]
async fn removing_a_question_leaves_a_final_score_and_its_review_unchanged() {
    let quiz = start_answered_quiz().await;
    quiz.app.clock.advance(TimeDelta::days(10));

    quiz.remove_question(4).await;
    quiz.app.run_queued_jobs().await;

    quiz.assert_score(3).await;
}
