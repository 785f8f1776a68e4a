use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;

use crate::support::TestApp;

#[tokio::test]
async fn an_edit_changes_only_the_fields_that_it_names() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .create_draft(
            &hr,
            json!({ "prize": "A book", "description": "Read daily" }),
        )
        .await;

    let changes = json!({ "kind": "meditation", "prize": null });
    let challenge = hr
        .patch(&format!("/challenges/{id}"), changes)
        .await
        .expect_status(200);

    assert_eq!(challenge["kind"], "meditation");
    assert_eq!(challenge["prize"], json!(null));
    assert_eq!(challenge["description"], "Read daily");
}

#[tokio::test]
async fn an_active_challenge_accepts_a_full_body_that_changes_only_title_and_goal() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app.publish_challenge(&hr, json!({})).await;

    let body = app.build_challenge(json!({ "title": "Twenty Pages", "goal": 600 }));
    let challenge = hr
        .patch(&format!("/challenges/{id}"), body)
        .await
        .expect_status(200);

    assert_eq!(challenge["title"], "Twenty Pages");
    assert_eq!(challenge["goal"], 600.0);
}

#[tokio::test]
async fn an_active_challenge_refuses_changes_other_than_title_and_goal() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app.publish_challenge(&hr, json!({})).await;
    let stored = hr.get_challenge(id).await;

    for (field, value) in [
        ("kind", json!("meditation")),
        ("scope", json!("team")),
        ("scoring", json!("teamAverage")),
        ("goalType", json!("shared")),
        ("dailyCap", json!(100)),
        ("description", json!("New")),
        ("prize", json!("New")),
        ("startDate", json!(app.get_date(1))),
        ("endDate", json!(app.get_date(9))),
    ] {
        let changes = json!({ "title": "Renamed", field: value });
        hr.patch(&format!("/challenges/{id}"), changes)
            .await
            .expect_field_error(field);
    }

    assert_eq!(hr.get_challenge(id).await, stored);
}

#[tokio::test]
async fn an_ended_challenge_cannot_be_edited() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app.publish_challenge(&hr, json!({})).await;
    app.clock.advance(TimeDelta::days(7));

    let response = hr
        .patch(&format!("/challenges/{id}"), json!({ "goal": 1 }))
        .await;

    response.expect_problem(409, "challengeEnded");
}

#[tokio::test]
async fn the_kind_is_read_only_once_a_member_has_joined() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let id = app
        .publish_challenge(&hr, json!({ "startDate": app.get_date(2) }))
        .await;
    hr.join_challenge(id).await;

    let response = hr
        .patch(
            &format!("/challenges/{id}"),
            json!({ "kind": "meditation" }),
        )
        .await;

    assert_eq!(
        response.expect_field_error("kind"),
        "This can't be changed after people have joined."
    );
}

#[tokio::test]
async fn an_entry_from_a_time_zone_ahead_makes_a_scheduled_challenges_dates_read_only() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    hr.update_profile(json!({ "timeZone": "Pacific/Auckland" }))
        .await;
    let id = app
        .publish_challenge(&hr, json!({ "startDate": app.get_date(1) }))
        .await;
    hr.join_challenge(id).await;
    app.log_dated_entry(&hr, id, app.get_date(1), 20).await;

    let changes = json!({ "startDate": app.get_date(2) });
    let response = hr.patch(&format!("/challenges/{id}"), changes).await;

    response.expect_field_error("startDate");
}

#[tokio::test]
async fn a_leader_cannot_edit_an_organization_wide_challenge() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let leader = app.create_member(organization.team_id, Role::Leader).await;
    let id = app.publish_challenge(&organization.hr, json!({})).await;

    let response = leader
        .patch(&format!("/challenges/{id}"), json!({ "goal": 1 }))
        .await;

    response.expect_problem(403, "forbidden");
}

#[tokio::test]
async fn a_draft_is_published_for_its_authors_current_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let leader = app.create_member(organization.team_id, Role::Leader).await;
    let id = app.create_draft(&leader, json!({ "scope": "team" })).await;
    let sales_id = app.create_team(organization.id, "Sales").await;
    organization.hr.move_member(leader.id, sales_id).await;

    let response = leader
        .post_empty(&format!("/challenges/{id}/publish"))
        .await;

    assert_eq!(response.expect_status(200)["teamName"], "Sales");
}
