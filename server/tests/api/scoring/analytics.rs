use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::fixture::Fixture;
use crate::support::pluck_values;

#[tokio::test]
async fn four_active_members_of_ten_are_40_percent() {
    let fixture = Fixture::start(json!({})).await;
    for (index, value) in [10, 10, 10, 10, 0, 0, 0, 0, 0].into_iter().enumerate() {
        fixture
            .add_participant(fixture.organization.team_id, &format!("Owl{index}"), value)
            .await;
    }

    let analytics = fixture.get_analytics("").await;

    assert_eq!(analytics["participationRate"], 40.0);
    assert_eq!(
        json!([analytics["activeMemberCount"], analytics["memberCount"]]),
        json!([4, 10])
    );
}

#[tokio::test]
async fn the_change_compares_with_the_previous_period() {
    let fixture = Fixture::start(json!({})).await;
    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 10)
        .await;
    fixture.log_entry(0, 10).await;
    fixture.advance_days(1);

    fixture.log_entry(0, 10).await;

    assert_eq!(
        fixture.get_analytics("").await["participationRateChange"],
        -50.0
    );
}

#[tokio::test]
async fn without_a_challenge_the_trend_counts_a_member_once_and_has_no_value() {
    let fixture = Fixture::start(json!({})).await;
    let other_id = fixture.add_challenge(json!({ "kind": "steps" })).await;
    fixture.log_entry(0, 10).await;
    fixture
        .app
        .log_entry(&fixture.member, other_id, 5_000)
        .await;

    let expected = json!([{ "date": "2027-03-10", "activeMembers": 1, "value": null }]);
    assert_eq!(fixture.get_analytics("").await["trend"], expected);
}

#[tokio::test]
async fn an_empty_team_has_a_row_without_rate_or_rank() {
    let fixture = Fixture::start(json!({})).await;
    fixture.add_team("Finance").await;

    let teams = &fixture.get_analytics("").await["teams"];

    assert_eq!(
        pluck_values(teams, "/participationRate"),
        json!([0.0, null])
    );
    assert_eq!(pluck_values(teams, "/rank"), json!([1, null]));
}

#[tokio::test]
async fn with_a_challenge_teams_rank_by_its_scoring() {
    let fixture = Fixture::start(json!({ "scoring": "teamAverage" })).await;
    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 50)
        .await;
    fixture
        .add_participant(fixture.add_team("Sales").await, "RedOtter", 30)
        .await;

    let analytics = fixture
        .get_analytics(&format!("&challengeId={}", fixture.challenge_id))
        .await;

    assert_eq!(
        pluck_values(&analytics["teams"], "/name"),
        json!(["Sales", "General"])
    );
    assert_eq!(
        pluck_values(&analytics["teams"], "/score"),
        json!([30.0, 25.0])
    );
}

#[tokio::test]
async fn hr_sees_the_rate_of_another_teams_challenge_among_that_team() {
    let fixture = Fixture::start(json!({})).await;
    let leader = fixture
        .app
        .create_member(fixture.add_team("Sales").await, Role::Leader)
        .await;
    let challenge_id = fixture
        .app
        .publish_challenge(&leader, json!({ "scope": "team" }))
        .await;
    leader.join_challenge(challenge_id).await;
    fixture.app.log_entry(&leader, challenge_id, 10).await;

    let analytics = fixture
        .get_analytics(&format!("&challengeId={challenge_id}"))
        .await;

    assert_eq!(analytics["participationRate"], 100.0);
}

#[tokio::test]
async fn a_leader_sees_their_own_team_only() {
    let fixture = Fixture::start(json!({})).await;
    let leader = fixture
        .app
        .create_member(fixture.add_team("Sales").await, Role::Leader)
        .await;
    fixture.log_entry(0, 10).await;

    let analytics = fixture
        .request_analytics(&leader, "")
        .await
        .expect_status(200);

    assert_eq!(pluck_values(&analytics["teams"], "/name"), json!(["Sales"]));
    assert_eq!(analytics["trend"][0]["activeMembers"], 0);
}

#[tokio::test]
async fn a_leader_cannot_filter_by_another_team_or_its_challenge() {
    let fixture = Fixture::start(json!({ "scope": "team" })).await;
    let leader = fixture
        .app
        .create_member(fixture.add_team("Sales").await, Role::Leader)
        .await;

    let team_filter = format!("&teamId={}", fixture.organization.team_id);
    fixture
        .request_analytics(&leader, &team_filter)
        .await
        .expect_status(403);
    let challenge_filter = format!("&challengeId={}", fixture.challenge_id);
    fixture
        .request_analytics(&leader, &challenge_filter)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn the_challenge_filter_offers_other_teams_challenges_to_hr_alone() {
    let fixture = Fixture::start(json!({ "scope": "team", "endDate": "2027-03-20" })).await;
    let leader = fixture
        .app
        .create_member(fixture.add_team("Sales").await, Role::Leader)
        .await;
    let sales_challenge_id = fixture
        .app
        .publish_challenge(&leader, json!({ "scope": "team" }))
        .await;

    for (caller, expected_ids) in [
        (
            &fixture.member,
            json!([fixture.challenge_id, sales_challenge_id]),
        ),
        (&leader, json!([sales_challenge_id])),
    ] {
        let page = caller.get_json("/analytics/challenges").await;
        assert_eq!(pluck_values(&page["items"], "/id"), expected_ids);
    }
}

#[tokio::test]
async fn an_unknown_team_is_not_found() {
    let fixture = Fixture::start(json!({})).await;

    let filter = format!("&teamId={}", Uuid::new_v4());
    fixture
        .request_analytics(&fixture.member, &filter)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn the_funnel_needs_a_headcount() {
    let fixture = Fixture::start(json!({})).await;

    assert_eq!(fixture.get_analytics("").await["funnel"], Value::Null);
}

#[tokio::test]
async fn the_funnel_narrows_from_staff_to_members_who_reached_a_goal() {
    let fixture = Fixture::start(json!({ "goal": 300 })).await;
    fixture
        .member
        .patch("/organizations/current", json!({ "headcount": 8 }))
        .await
        .expect_status(200);
    fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 10)
        .await;
    fixture
        .add_participant(fixture.organization.team_id, "RedOtter", 300)
        .await;

    let expected = json!({ "headcount": 8, "joined": 3, "active": 2, "reachedGoal": 1 });
    assert_eq!(fixture.get_analytics("").await["funnel"], expected);
}

#[tokio::test]
async fn an_inverted_or_oversized_range_is_refused() {
    let fixture = Fixture::start(json!({})).await;
    let cases = [
        (
            "from=2027-03-10&to=2027-03-09",
            "The end date can't be before the start date.",
        ),
        (
            "from=2026-03-09&to=2027-03-10",
            "Choose a range of at most 366 days.",
        ),
    ];
    for (query, expected_message) in cases {
        let response = fixture.member.get(&format!("/analytics?{query}")).await;
        assert_eq!(response.expect_field_error("to"), expected_message);
    }
}
