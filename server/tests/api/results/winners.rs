use chrono::TimeDelta;
use serde_json::{Value, json};

use super::ResultsFixture;
use crate::support::{Client, pluck_values};

async fn list_notification_kinds(member: &Client) -> Value {
    pluck_values(&member.get_json("/notifications").await["items"], "/kind")
}

#[tokio::test]
async fn there_are_no_results_while_late_entries_are_accepted() {
    let fixture = ResultsFixture::start(json!({}), &[100]).await;
    fixture.app.clock.set("2027-03-19T23:59:59Z");
    fixture.app.run_due_jobs().await;

    let response = fixture
        .hr
        .get(&format!("/challenges/{}/results", fixture.id))
        .await;

    response.expect_problem(409, "standingsNotFinal");
}

#[tokio::test]
async fn the_first_three_ranks_win_ties_included() {
    let fixture = ResultsFixture::start_final(json!({}), &[100, 500, 300, 300, 400]).await;

    let winners = &fixture.get_results(&fixture.hr).await["winners"];

    assert_eq!(pluck_values(winners, "/rank"), json!([1, 2, 3, 3]));
    assert_eq!(
        pluck_values(winners, "/member/total"),
        json!([500.0, 400.0, 300.0, 300.0])
    );
}

#[tokio::test]
async fn a_score_of_zero_wins_nothing() {
    let fixture = ResultsFixture::start_final(json!({}), &[10, 0]).await;

    assert_eq!(fixture.get_results(&fixture.hr).await["winnerCount"], 1);
}

#[tokio::test]
async fn an_excluded_participation_wins_nothing() {
    let fixture = ResultsFixture::start(json!({}), &[900, 400]).await;
    let leaderboard_path = format!("/challenges/{}/leaderboard", fixture.id);
    let leaderboard = fixture.hr.get_json(&leaderboard_path).await;
    let participation_id = leaderboard["individuals"]["items"][0]["participationId"]
        .as_str()
        .unwrap();
    let path = format!("/participations/{participation_id}/exclusion");
    fixture
        .hr
        .put(&path, json!({ "reason": "Not plausible" }))
        .await
        .expect_status(204);

    fixture.finalize_standings().await;

    let results = fixture.get_results(&fixture.hr).await;
    assert_eq!(
        pluck_values(&results["winners"], "/member/alias"),
        json!([fixture.members[1].alias])
    );
    assert_eq!(results["drawCandidateCount"], 0);
}

#[tokio::test]
async fn a_hidden_member_wins_without_being_named() {
    let fixture = ResultsFixture::start(json!({}), &[500]).await;
    fixture.members[0]
        .update_profile(json!({ "isHidden": true }))
        .await;

    fixture.finalize_standings().await;

    let winners = &fixture.get_results(&fixture.hr).await["winners"];
    assert_eq!(
        winners[0],
        json!({ "rank": 1, "member": null, "isCurrentMember": false })
    );
    assert!(fixture.find_claim_code(0).await.is_some());
}

#[tokio::test]
async fn two_servers_notify_each_participant_once() {
    let fixture = ResultsFixture::start(json!({}), &[500, 0]).await;
    let second_server = fixture.app.start_second_server().await;
    fixture.app.clock.advance(TimeDelta::days(10));

    tokio::join!(fixture.app.run_due_jobs(), second_server.run_due_jobs());

    assert_eq!(
        list_notification_kinds(&fixture.members[0]).await,
        json!(["prizeWon"])
    );
    assert_eq!(
        list_notification_kinds(&fixture.members[1]).await,
        json!(["resultsFinal"])
    );
}

#[tokio::test]
async fn results_do_not_wait_for_the_job() {
    let fixture = ResultsFixture::start(json!({}), &[500]).await;

    fixture.app.clock.set("2027-03-20T00:00:00Z");

    assert_eq!(fixture.get_results(&fixture.hr).await["winnerCount"], 1);
}

#[tokio::test]
async fn the_recap_has_the_members_total_rank_and_best_day() {
    let fixture = ResultsFixture::start(json!({}), &[100, 500]).await;
    fixture.app.clock.advance(TimeDelta::days(1));
    fixture
        .app
        .log_entry(&fixture.members[0], fixture.id, 250)
        .await;

    fixture.finalize_standings().await;

    let expected = json!({
        "total": 350.0,
        "rank": 2,
        "isGoalMet": true,
        "activeDayCount": 2,
        "bestDay": { "date": "2027-03-11", "value": 250.0 },
    });
    assert_eq!(
        fixture.get_results(&fixture.members[0]).await["recap"],
        expected
    );
}

#[tokio::test]
async fn the_team_result_uses_the_challenges_scoring() {
    let fixture =
        ResultsFixture::start_final(json!({ "scoring": "teamAverage" }), &[100, 500]).await;

    let results = fixture.get_results(&fixture.members[0]).await;

    let expected =
        json!({ "rank": 1, "teamId": fixture.hr.team_id, "name": "General", "score": 300.0 });
    assert_eq!(results["ownTeam"], expected);
    assert_eq!(results["topTeams"], json!([expected]));
}

#[tokio::test]
async fn a_shared_goal_is_met_by_everyone_who_added_to_it() {
    for (goal, expected_count) in [(300, 2), (301, 0)] {
        let overrides = json!({ "goalType": "shared", "goal": goal });
        let fixture = ResultsFixture::start_final(overrides, &[290, 10, 0]).await;

        assert_eq!(
            fixture.get_results(&fixture.hr).await["goalMetCount"],
            expected_count
        );
    }
}

#[tokio::test]
async fn hidden_members_do_not_change_the_final_ranks_of_listed_members() {
    let fixture = ResultsFixture::start(json!({}), &[900, 500, 450, 400, 300, 200]).await;
    for index in [0, 2] {
        fixture.members[index]
            .update_profile(json!({ "isHidden": true }))
            .await;
    }

    fixture.finalize_standings().await;

    let mut ranks = Vec::new();
    for member in &fixture.members {
        let results = fixture.get_results(member).await;
        ranks.push(json!([
            member.get_challenge(fixture.id).await["participation"]["rank"],
            results["recap"]["rank"],
            results["ownPrize"]["rank"],
        ]));
    }
    assert_eq!(
        json!(ranks),
        json!([
            [1, 1, 1],
            [1, 1, 1],
            [2, 2, 2],
            [2, 2, 2],
            [3, 3, 3],
            [4, 4, null]
        ])
    );
}

#[tokio::test]
async fn a_final_rank_stays_when_a_winner_hides_afterwards() {
    let fixture = ResultsFixture::start_final(json!({}), &[500, 400, 300, 200]).await;

    fixture.members[0]
        .update_profile(json!({ "isHidden": true }))
        .await;

    assert_eq!(
        fixture.get_results(&fixture.members[3]).await["recap"]["rank"],
        4
    );
}

/// Records the winners, and then moves the organization to a time zone in which they are not due.
async fn start_with_later_time_zone() -> ResultsFixture {
    let fixture = ResultsFixture::start(json!({}), &[500]).await;
    fixture.app.clock.set("2027-03-20T00:00:00Z");
    fixture.app.run_due_jobs().await;
    fixture
        .hr
        .patch(
            "/organizations/current",
            json!({ "timeZone": "America/Denver" }),
        )
        .await
        .expect_status(200);
    fixture
}

#[tokio::test]
async fn a_challenge_with_winners_reads_as_final_after_a_change_of_time_zone() {
    let fixture = start_with_later_time_zone().await;

    let challenge = fixture.hr.get_challenge(fixture.id).await;

    assert_eq!(challenge["isFinal"], true);
    assert_eq!(challenge["finalAt"], "2027-03-20T00:00:00Z");
}

#[tokio::test]
async fn a_change_of_time_zone_does_not_reopen_recorded_standings() {
    let fixture = start_with_later_time_zone().await;

    let end_date = "2027-03-16".parse().unwrap();
    let entry = fixture.app.build_entry(fixture.id, end_date, 100);
    let response = fixture.members[0].put("/entries", entry).await;

    response.expect_problem(409, "standingsFinal");
}
