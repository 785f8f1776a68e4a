use serde_json::{Value, json};

use crate::support::TestApp;

/// Asserts that each of `cases` (overrides, field, message) is refused and that none is stored.
async fn assert_refused(cases: &[(Value, &str, &str)]) {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    for (overrides, field, expected_message) in cases {
        let response = hr
            .post("/challenges", app.build_challenge(overrides.clone()))
            .await;
        assert_eq!(
            response.expect_field_error(field),
            *expected_message,
            "{overrides}"
        );
    }
    let drafts = hr.get_json("/challenges?status=draft").await;
    assert_eq!(drafts["items"], json!([]));
}

#[tokio::test]
async fn text_of_the_wrong_length_is_refused() {
    assert_refused(&[
        (
            json!({ "title": " ab " }),
            "title",
            "Title must have 3 to 60 characters.",
        ),
        (
            json!({ "title": "a".repeat(61) }),
            "title",
            "Title must have 3 to 60 characters.",
        ),
        (
            json!({ "description": "a".repeat(501) }),
            "description",
            "Description can have at most 500 characters.",
        ),
        (
            json!({ "prize": "a".repeat(121) }),
            "prize",
            "Prize can have at most 120 characters.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn invalid_dates_are_refused() {
    assert_refused(&[
        (
            json!({ "startDate": "2027-03-17" }),
            "endDate",
            "The end date can't be before the start date.",
        ),
        (
            json!({ "startDate": "2027-03-01", "endDate": "2027-03-09" }),
            "endDate",
            "The end date can't be in the past.",
        ),
        (
            json!({ "endDate": "2028-03-10" }),
            "endDate",
            "A challenge lasts at most 366 days.",
        ),
        (
            json!({ "startDate": "0001-01-01" }),
            "startDate",
            "Choose a date between 2000 and 2100.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn a_goal_outside_its_range_is_refused() {
    let minutes_message = "Goal must be a whole number from 1 to 1,000,000,000,000 minutes.";
    let distance_message =
        "Goal must be from 0.01 to 1,000,000,000,000 km, with at most two decimals.";
    assert_refused(&[
        (json!({ "goal": 0 }), "goal", minutes_message),
        (json!({ "goal": -5 }), "goal", minutes_message),
        (json!({ "goal": 7.5 }), "goal", minutes_message),
        (json!({ "goal": 1e20 }), "goal", minutes_message),
        (
            json!({ "kind": "running", "goal": 0.001 }),
            "goal",
            distance_message,
        ),
    ])
    .await;
}

#[tokio::test]
async fn a_goal_that_the_cap_makes_unreachable_is_refused() {
    let daily = json!({ "goalType": "daily", "goal": 5, "dailyTarget": 41, "dailyCap": 40 });
    assert_refused(&[
        (
            json!({ "goal": 281, "dailyCap": 40 }),
            "goal",
            "With this daily cap, a member can reach at most 280 minutes.",
        ),
        (
            daily,
            "dailyTarget",
            "The daily cap of 40 minutes puts this target out of reach.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn dates_before_publication_add_nothing_to_the_reachable_goal() {
    let start_date = "2027-03-01";
    assert_refused(&[
        (
            json!({ "startDate": start_date, "goal": 281, "dailyCap": 40 }),
            "goal",
            "With this daily cap, a member can reach at most 280 minutes.",
        ),
        (
            json!({ "startDate": start_date, "goalType": "daily", "goal": 8, "dailyTarget": 20 }),
            "goal",
            "Goal must be a whole number from 1 to 7 days.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn a_goal_above_the_daily_limit_on_every_date_is_refused() {
    assert_refused(&[(
        json!({ "kind": "sleep", "goal": 113 }),
        "goal",
        "In these dates, a member can reach at most 112 hours.",
    )])
    .await;
}

#[tokio::test]
async fn dates_since_publication_count_toward_an_edited_goal() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .publish_challenge(&hr, json!({ "goal": 100, "dailyCap": 40 }))
        .await;
    app.clock.advance(chrono::TimeDelta::days(5));

    let response = hr
        .patch(&format!("/challenges/{id}"), json!({ "goal": 280 }))
        .await;

    response.expect_status(200);
}

#[tokio::test]
async fn an_invalid_daily_goal_is_refused() {
    let target = "Daily target must be a whole number from 1 to 1,000 minutes.";
    assert_refused(&[
        (
            json!({ "goalType": "daily", "goal": 5 }),
            "dailyTarget",
            target,
        ),
        (
            json!({ "goalType": "daily", "goal": 5, "dailyTarget": 1001 }),
            "dailyTarget",
            target,
        ),
        (
            json!({ "goalType": "daily", "goal": 8, "dailyTarget": 20 }),
            "goal",
            "Goal must be a whole number from 1 to 7 days.",
        ),
        (
            json!({ "dailyTarget": 20 }),
            "dailyTarget",
            "Only a daily goal has a daily target.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn a_malformed_quiz_is_refused() {
    let build_quiz = |options: Value, correct_index: i32| {
        let question = json!({ "text": "Why?", "options": options, "correctIndex": correct_index });
        json!({ "kind": "quiz", "goal": 1, "questions": [question] })
    };
    let option_count = "A question has 2 to 4 options.";
    let answer = "Choose one of the options as the answer.";
    assert_refused(&[
        (
            json!({ "kind": "quiz", "goal": 1 }),
            "questions",
            "A quiz has 1 to 50 questions.",
        ),
        (
            build_quiz(json!(["A"]), 0),
            "questions.0.options",
            option_count,
        ),
        (
            build_quiz(json!(["A", "B", "C", "D", "E"]), 0),
            "questions.0.options",
            option_count,
        ),
        (
            build_quiz(json!(["A", " "]), 0),
            "questions.0.options.1",
            "Option must have 1 to 100 characters.",
        ),
        (
            build_quiz(json!(["A", "A "]), 0),
            "questions.0.options.1",
            "Each option must be different.",
        ),
        (
            build_quiz(json!(["A", "B"]), 2),
            "questions.0.correctIndex",
            answer,
        ),
        (
            build_quiz(json!(["A", "B"]), -1),
            "questions.0.correctIndex",
            answer,
        ),
    ])
    .await;
}

#[tokio::test]
async fn settings_that_do_not_fit_the_kind_are_refused() {
    let questions = json!([{ "text": "Why?", "options": ["A", "B"], "correctIndex": 0 }]);
    assert_refused(&[
        (
            json!({ "questions": questions }),
            "questions",
            "Only a quiz has questions.",
        ),
        (
            json!({ "kind": "quiz", "questions": questions, "goal": 2 }),
            "goal",
            "Goal must be a whole number from 1 to 1 points.",
        ),
        (
            json!({ "kind": "quiz", "goalType": "shared" }),
            "goalType",
            "A quiz can't have a daily or shared goal.",
        ),
        (
            json!({ "kind": "quiz", "dailyCap": 1 }),
            "dailyCap",
            "A quiz can't have a daily cap.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn values_at_the_limits_are_accepted() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    for overrides in [
        json!({ "title": "歩".repeat(60) }),
        json!({ "goal": 280, "dailyCap": 40 }),
        json!({ "startDate": "2027-03-01", "endDate": "2027-03-10" }),
        json!({ "endDate": "2028-03-09" }),
        json!({ "goalType": "daily", "goal": 7, "dailyTarget": 40, "dailyCap": 40 }),
        json!({ "goalType": "shared", "goal": 100_000, "dailyCap": 40 }),
    ] {
        hr.post("/challenges", app.build_challenge(overrides))
            .await
            .expect_status(201);
    }
}
