use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::pluck_values;

/// The fixture's member has 5 in General; Sales has `SwiftPanda` with 50 and two members with 20.
async fn start_with_two_teams(scoring: &str) -> Fixture {
    let fixture = Fixture::start(json!({ "scoring": scoring })).await;
    let sales_id = fixture.add_team("Sales").await;
    fixture.log_entry(0, 5).await;
    for (alias, value) in [("SwiftPanda", 50), ("CalmOwl", 20), ("RedOtter", 20)] {
        fixture.add_participant(sales_id, alias, value).await;
    }
    fixture
}

fn list_team_rows(leaderboard: &Value) -> Value {
    let teams = leaderboard["teams"]["items"].as_array().unwrap();
    teams
        .iter()
        .map(|team| json!([team["name"], team["score"], team["memberCount"]]))
        .collect()
}

#[tokio::test]
async fn tied_members_share_a_rank() {
    let leaderboard = start_with_two_teams("total").await.get_leaderboard().await;

    let individuals = &leaderboard["individuals"]["items"];
    assert_eq!(pluck_values(individuals, "/rank"), json!([1, 2, 2, 4]));
    assert_eq!(
        pluck_values(individuals, "/total"),
        json!([50.0, 20.0, 20.0, 5.0])
    );
}

#[tokio::test]
async fn total_scoring_sums_each_team() {
    let leaderboard = start_with_two_teams("total").await.get_leaderboard().await;

    assert_eq!(
        list_team_rows(&leaderboard),
        json!([["Sales", 90.0, 3], ["General", 5.0, 1]])
    );
}

#[tokio::test]
async fn team_average_scoring_divides_by_participants() {
    let leaderboard = start_with_two_teams("teamAverage")
        .await
        .get_leaderboard()
        .await;

    assert_eq!(
        list_team_rows(&leaderboard),
        json!([["Sales", 30.0, 3], ["General", 5.0, 1]])
    );
}

#[tokio::test]
async fn the_divisor_keeps_a_former_participant_only_with_counted_entries() {
    let fixture = Fixture::start(json!({ "scoring": "teamAverage" })).await;
    for (alias, value) in [("CalmOwl", 30), ("RedOtter", 0)] {
        let member = fixture
            .add_participant(fixture.organization.team_id, alias, value)
            .await;
        fixture.leave_challenge(&member).await;
    }

    assert_eq!(
        list_team_rows(&fixture.get_leaderboard().await),
        json!([["General", 15.0, 2]])
    );
}

#[tokio::test]
async fn the_callers_row_names_the_gap_to_the_next_rank() {
    let leaderboard = start_with_two_teams("total").await.get_leaderboard().await;

    assert_eq!(leaderboard["currentMember"]["rank"], 4);
    assert_eq!(
        leaderboard["currentMember"]["nextRank"],
        json!({ "rank": 2, "gap": 15.0 })
    );
}

#[tokio::test]
async fn pages_continue_through_a_tie_without_gaps() {
    let fixture = start_with_two_teams("total").await;
    let path = fixture.get_path("leaderboard/individuals?limit=2");

    let pages = fixture.member.collect_pages(&path, "/alias").await;

    let aliases = pluck_values(
        &fixture.get_leaderboard().await["individuals"]["items"],
        "/alias",
    );
    assert_eq!(
        pages,
        json!([[aliases[0], aliases[1]], [aliases[2], aliases[3]]])
    );
}

#[tokio::test]
async fn teams_are_paged() {
    let fixture = start_with_two_teams("total").await;
    let path = fixture.get_path("leaderboard/teams?limit=1");
    let pages = fixture.member.collect_pages(&path, "/name").await;

    assert_eq!(pages, json!([["Sales"], ["General"]]));
}

#[tokio::test]
async fn a_hidden_member_is_not_listed_but_counts_for_the_team() {
    let fixture = Fixture::start(json!({})).await;
    let hidden = fixture
        .add_participant(fixture.organization.team_id, "CalmOwl", 30)
        .await;
    hidden.update_profile(json!({ "isHidden": true })).await;

    let leaderboard = fixture.get_leaderboard().await;

    let aliases = pluck_values(&leaderboard["individuals"]["items"], "/alias");
    assert_eq!(aliases, json!([fixture.member.alias]));
    assert_eq!(list_team_rows(&leaderboard), json!([["General", 30.0, 2]]));
}

#[tokio::test]
async fn a_hidden_member_sees_their_own_rank() {
    let fixture = start_with_two_teams("total").await;
    fixture
        .member
        .update_profile(json!({ "isHidden": true }))
        .await;

    let current_member = &fixture.get_leaderboard().await["currentMember"];

    assert_eq!(
        json!([current_member["rank"], current_member["isHidden"]]),
        json!([4, true])
    );
}
