use chrono::TimeDelta;
use serde_json::json;

use super::fixture::Fixture;

#[tokio::test]
async fn a_second_entry_for_a_date_replaces_the_first() {
    let fixture = Fixture::start_with_kind("meditation").await;
    fixture.log_entry(0, 20).await;

    let entry = fixture
        .put_entry(json!({ "value": 30 }))
        .await
        .expect_status(200);

    assert_eq!(entry["total"], 30.0);
    assert_eq!(fixture.get_total().await, 30.0);
}

#[tokio::test]
async fn a_delayed_retry_does_not_overwrite_a_correction() {
    let fixture = Fixture::start(json!({})).await;
    let original = fixture.build_entry(&json!({ "value": 200 }));
    fixture.log_entry(0, 20).await;

    let entry = fixture
        .member
        .put("/entries", original)
        .await
        .expect_status(200);

    assert_eq!(entry["value"], 20.0);
    assert_eq!(fixture.get_total().await, 20.0);
}

#[tokio::test]
async fn a_value_of_zero_removes_the_entry() {
    let fixture = Fixture::start(json!({})).await;
    fixture.log_entry(0, 20).await;

    fixture.log_entry(0, 0).await;

    assert_eq!(fixture.get_total().await, 0.0);
}

#[tokio::test]
async fn decimal_values_add_up_exactly() {
    let fixture = Fixture::start_with_kind("running").await;
    fixture.advance_days(1);

    fixture.log_entry(-1, 0.1).await;
    fixture.log_entry(0, 0.2).await;

    assert_eq!(fixture.get_total().await, 0.3);
}

#[tokio::test]
async fn each_kind_accepts_its_limit_and_names_it_when_exceeded() {
    let fixture = Fixture::start(json!({})).await;
    let cases = [
        ("steps", 100_000, "Enter between 0 and 100,000 steps."),
        ("running", 100, "Enter between 0 and 100 km."),
        ("cycling", 400, "Enter between 0 and 400 km."),
        ("meditation", 600, "Enter between 0 and 600 minutes."),
        ("reading", 1_000, "Enter between 0 and 1,000 minutes."),
        ("sleep", 16, "Enter between 0 and 16 hours."),
    ];
    for (kind, limit, expected_message) in cases {
        let challenge_id = fixture
            .add_challenge(json!({ "kind": kind, "goal": 10 }))
            .await;
        let put_value =
            |value| fixture.put_entry(json!({ "challengeId": challenge_id, "value": value }));

        put_value(limit).await.expect_status(200);
        assert_eq!(
            put_value(limit + 1).await.expect_field_error("value"),
            expected_message
        );
        assert_eq!(
            put_value(-1).await.expect_field_error("value"),
            expected_message
        );
    }
}

#[tokio::test]
async fn a_refused_value_saves_nothing() {
    let fixture = Fixture::start_with_kind("sleep").await;
    fixture.log_entry(0, 7.5).await;

    fixture
        .put_entry(json!({ "value": 20 }))
        .await
        .expect_field_error("value");

    assert_eq!(fixture.get_total().await, 7.5);
}

#[tokio::test]
async fn steps_must_be_a_whole_number() {
    let fixture = Fixture::start_with_kind("steps").await;

    let message = fixture
        .put_entry(json!({ "value": 10.5 }))
        .await
        .expect_field_error("value");

    assert_eq!(message, "Enter a whole number of steps.");
}

#[tokio::test]
async fn a_distance_has_at_most_three_decimal_places() {
    let fixture = Fixture::start_with_kind("running").await;

    let message = fixture
        .put_entry(json!({ "value": 5.0001 }))
        .await
        .expect_field_error("value");

    assert_eq!(message, "Use at most 3 decimal places.");
}

#[tokio::test]
async fn a_date_that_would_not_count_is_refused_with_its_cause() {
    let fixture = Fixture::start(json!({ "startDate": "2027-03-08" })).await;
    let cases = [
        ("2027-03-11", "You can't log a date in the future."),
        (
            "2027-03-09",
            "You weren't in this challenge on that date. Choose a date when you were.",
        ),
        (
            "2027-03-07",
            "Choose a date from 8 Mar 2027 to 16 Mar 2027, when this challenge runs.",
        ),
    ];
    for (date, expected_message) in cases {
        let message = fixture
            .put_entry(json!({ "date": date }))
            .await
            .expect_field_error("date");
        assert_eq!(message, expected_message);
    }
}

#[tokio::test]
async fn a_tokyo_member_logs_the_first_morning_before_the_organizations_day_starts() {
    let fixture = Fixture::start(json!({ "startDate": "2027-03-11" })).await;
    fixture
        .member
        .update_profile(json!({ "timeZone": "Asia/Tokyo" }))
        .await;
    fixture.app.clock.set("2027-03-11T07:00:00+09:00");

    let entry = fixture
        .put_entry(json!({ "date": "2027-03-11" }))
        .await
        .expect_status(200);

    assert_eq!(entry["total"], 10.0);
}

#[tokio::test]
async fn entries_are_accepted_until_72_hours_after_the_end() {
    let fixture = Fixture::start(json!({ "endDate": "2027-03-16" })).await;
    let late_entry = json!({ "date": "2027-03-16" });

    fixture.app.clock.set("2027-03-19T23:59:59Z");
    fixture
        .put_entry(late_entry.clone())
        .await
        .expect_status(200);
    fixture.app.clock.set("2027-03-20T00:00:00Z");
    fixture
        .put_entry(late_entry)
        .await
        .expect_problem(409, "standingsFinal");
}

#[tokio::test]
async fn logging_continues_after_the_plan_expires() {
    let fixture = Fixture::start(json!({ "endDate": "2027-04-30" })).await;
    fixture.advance_days(15);

    fixture.put_entry(json!({})).await.expect_status(200);
}

#[tokio::test]
async fn an_entry_needs_a_participation() {
    let fixture = Fixture::start(json!({})).await;
    let member = fixture.app.create_employee(&fixture.organization).await;

    let response = member
        .put("/entries", fixture.build_entry(&json!({})))
        .await;

    response.expect_problem(409, "notJoined");
}

#[tokio::test]
async fn another_organizations_challenge_is_not_found() {
    let fixture = Fixture::start(json!({})).await;
    let outsider = fixture.app.create_organization().await.hr;

    outsider
        .put("/entries", fixture.build_entry(&json!({})))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_quiz_refuses_entries() {
    let question = json!({ "text": "Hours of sleep?", "options": ["4", "8"], "correctIndex": 1 });
    let fixture =
        Fixture::start(json!({ "kind": "quiz", "goal": 1, "questions": [question] })).await;

    fixture
        .put_entry(json!({ "value": 1 }))
        .await
        .expect_field_error("value");
}

#[tokio::test]
async fn an_entry_recorded_days_ahead_is_refused() {
    let fixture = Fixture::start(json!({})).await;
    let recorded_at = fixture.app.now() + TimeDelta::days(2);

    let response = fixture
        .put_entry(json!({ "recordedAt": recorded_at }))
        .await;

    response.expect_field_error("recordedAt");
}
