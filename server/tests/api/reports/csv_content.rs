use std::cmp::Reverse;

use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::Role;

use crate::support::{Client, TestApp, TestMember};

/// From Friday 5 to Wednesday 10 March, in two overlapping step challenges.
///
/// Sales has `BlueFox`, who logs one walk in both, and `CalmOwl`. General has the inactive HR
/// admin. Legal is empty.
async fn start_with_activity() -> (TestApp, TestMember, TestMember) {
    let app = TestApp::start().await;
    app.clock.set("2027-03-05T12:00:00Z");
    let organization = app.create_organization().await;
    app.create_team(organization.id, "Legal").await;
    let sales_id = app.create_team(organization.id, "Sales").await;
    let first_member = app
        .create_member_with_alias(sales_id, Role::Employee, "BlueFox")
        .await;
    let second_member = app
        .create_member_with_alias(sales_id, Role::Employee, "CalmOwl")
        .await;
    let hr = organization.hr;
    let spring_id = app
        .publish_challenge(&hr, json!({ "kind": "steps", "title": "Spring" }))
        .await;
    let stairs_id = app
        .publish_challenge(&hr, json!({ "kind": "steps", "title": "Stairs" }))
        .await;
    for challenge_id in [spring_id, stairs_id] {
        first_member.join_challenge(challenge_id).await;
        app.log_entry(&first_member, challenge_id, 8_000).await;
    }
    app.clock.advance(TimeDelta::days(5));
    second_member.join_challenge(spring_id).await;
    app.log_entry(&second_member, spring_id, 3_000).await;
    (app, hr, first_member)
}

async fn generate_lines(hr: &Client, request: Value) -> Vec<String> {
    let text = hr.generate_report_file(request).await.get_text();
    let text = text
        .strip_prefix('\u{feff}')
        .expect("the file has no byte order mark");
    text.lines().map(str::to_owned).collect()
}

#[tokio::test]
async fn grouping_by_team_gives_one_row_per_team() {
    let (app, hr, _) = start_with_activity().await;

    let lines = generate_lines(&hr, app.build_report_request("team", "csv")).await;

    let expected = [
        "Team,Participation rate (%),Active members,Members,Steps,Top members",
        "General,0.0,0,1,0,",
        "Legal,–,0,0,0,",
        "Sales,100.0,2,2,11000,\"Spring: BlueFox (8,000 steps), CalmOwl (3,000 steps) | Stairs: BlueFox (8,000 steps)\"",
    ];
    assert_eq!(lines, expected);
}

#[tokio::test]
async fn grouping_by_challenge_gives_each_its_own_total() {
    let (app, hr, _) = start_with_activity().await;

    let lines = generate_lines(&hr, app.build_report_request("challenge", "csv")).await;

    let expected = [
        "Spring,66.7,2,3,11000,\"Spring: BlueFox (8,000 steps), CalmOwl (3,000 steps)\"",
        "Stairs,33.3,1,3,8000,\"Stairs: BlueFox (8,000 steps)\"",
    ];
    assert_eq!(lines[1..], expected);
}

#[tokio::test]
async fn weeks_start_on_monday_and_are_clipped_to_the_range() {
    let (app, hr, _) = start_with_activity().await;
    let mut request = app.build_report_request("week", "csv");
    request["metrics"] = json!(["totals", "participationRate"]);

    let lines = generate_lines(&hr, request).await;

    let expected = [
        "Week,Participation rate (%),Steps",
        "2027-03-04 to 2027-03-07,33.3,8000",
        "2027-03-08 to 2027-03-10,33.3,3000",
    ];
    assert_eq!(lines, expected);
}

#[tokio::test]
async fn a_repeated_metric_has_one_column() {
    let (app, hr, _) = start_with_activity().await;
    let mut request = app.build_report_request("week", "csv");
    request["metrics"] = json!(["totals", "totals"]);

    let lines = generate_lines(&hr, request).await;

    assert_eq!(lines[0], "Week,Steps");
}

#[tokio::test]
async fn top_members_have_whole_challenge_totals_whatever_the_range() {
    let (app, hr, _) = start_with_activity().await;
    let mut request = app.build_report_request("challenge", "csv");
    request["metrics"] = json!(["topMembers"]);
    request["from"] = json!(app.get_date(0));

    let lines = generate_lines(&hr, request).await;

    assert_eq!(
        lines[1],
        "Spring,\"Spring: BlueFox (8,000 steps), CalmOwl (3,000 steps)\""
    );
}

#[tokio::test]
async fn a_hidden_member_counts_for_the_team_but_is_not_named() {
    let (app, hr, first_member) = start_with_activity().await;
    first_member
        .update_profile(json!({ "isHidden": true }))
        .await;

    let lines = generate_lines(&hr, app.build_report_request("team", "csv")).await;

    assert_eq!(
        lines[3],
        "Sales,100.0,2,2,11000,\"Spring: CalmOwl (3,000 steps)\""
    );
}

#[tokio::test]
async fn top_members_are_the_first_three_with_ties_in_order_of_id() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let challenge_id = app
        .publish_challenge(&organization.hr, json!({ "title": "Calm" }))
        .await;
    let mut members = Vec::new();
    for value in [10, 20, 20, 30, 20, 5] {
        let member = app.create_employee(&organization).await;
        member.join_challenge(challenge_id).await;
        app.log_entry(&member, challenge_id, value).await;
        members.push((Reverse(value), member.id, member.alias));
    }
    members.sort();
    let [first, second, third] = [0, 1, 2].map(|index| &members[index].2);
    let expected =
        format!(",\"Calm: {first} (30 minutes), {second} (20 minutes), {third} (20 minutes)\"");

    for group_by in ["team", "challenge"] {
        let request = app.build_report_request(group_by, "csv");
        let lines = generate_lines(&organization.hr, request).await;

        assert!(lines[1].ends_with(&expected), "{lines:?}");
    }
}

#[tokio::test]
async fn a_team_challenge_counts_the_current_members_of_its_team() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "Sales").await;
    let leader = app.create_member(team_id, Role::Leader).await;
    let moved_member = app.create_member(team_id, Role::Employee).await;
    app.create_member(team_id, Role::Employee).await;
    let challenge_id = app
        .publish_challenge(&leader, json!({ "title": "Calm", "scope": "team" }))
        .await;
    for member in [&leader, &moved_member] {
        member.join_challenge(challenge_id).await;
        app.log_entry(member, challenge_id, 20).await;
    }
    let hr = &organization.hr;
    hr.move_member(moved_member.id, organization.team_id).await;

    let lines = generate_lines(hr, app.build_report_request("challenge", "csv")).await;

    assert!(lines[1].starts_with("Calm,50.0,1,2,40,"), "{lines:?}");
}

#[tokio::test]
async fn text_from_users_cannot_run_as_a_formula() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_id = app.create_team(organization.id, "=1+1").await;
    let member = app
        .create_member_with_alias(team_id, Role::Employee, "Fox;=2+2")
        .await;
    let challenge_id = app
        .publish_challenge(&organization.hr, json!({ "title": "@SUM(A1)" }))
        .await;
    member.join_challenge(challenge_id).await;
    app.log_entry(&member, challenge_id, 20).await;

    let lines = generate_lines(&organization.hr, app.build_report_request("team", "csv")).await;

    assert!(
        lines.contains(&"'=1+1,100.0,1,1,20,'@SUM(A1): Fox;'=2+2 (20 minutes)".to_owned()),
        "{lines:?}"
    );
}
