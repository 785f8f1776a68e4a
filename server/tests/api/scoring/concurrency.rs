use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixture::{Fixture, build_item, sync_items};
use super::recomputation::assert_totals_are_exact;
use crate::support::TestMember;

const TEAMMATE_COUNT: usize = 16;

/// Sixteen teammates in two step challenges, on the seventh day.
async fn start_with_teammates() -> (Fixture, Vec<TestMember>) {
    let fixture = Fixture::start_with_kind("steps").await;
    let other_id = fixture.add_challenge(json!({ "kind": "steps" })).await;
    let mut teammates = Vec::new();
    for _ in 0..TEAMMATE_COUNT {
        let teammate = fixture.app.create_employee(&fixture.organization).await;
        teammate.join_challenge(fixture.challenge_id).await;
        teammate.join_challenge(other_id).await;
        teammates.push(teammate);
    }
    fixture.advance_days(6);
    (fixture, teammates)
}

/// Syncs the week three times, ending on 300 steps a day. `rotation` varies the order of the dates.
/// A deadlock would be answered with 503.
async fn sync_week_repeatedly(fixture: &Fixture, member: &TestMember, rotation: usize) {
    for value in [100, 200, 300] {
        let dates = (-6..=0).map(|day_offset| fixture.app.get_date(day_offset));
        let mut items: Vec<_> = dates
            .map(|date| build_item(&date.to_string(), "steps", date, value))
            .collect();
        items.rotate_left(rotation % 7);
        sync_items(member, Value::Array(items)).await;
    }
}

async fn sync_concurrently(fixture: &Fixture, members: &[TestMember]) {
    let syncs = members
        .iter()
        .enumerate()
        .map(|(index, member)| sync_week_repeatedly(fixture, member, index));
    join_all(syncs).await;
}

#[tokio::test]
async fn sixteen_teammates_sync_overlapping_dates_concurrently() {
    let (fixture, teammates) = start_with_teammates().await;

    sync_concurrently(&fixture, &teammates).await;

    assert_eq!(
        fixture.get_leaderboard().await["teams"]["items"][0]["score"],
        16.0 * 7.0 * 300.0
    );
    assert_totals_are_exact(&fixture.app).await;
}

#[tokio::test]
async fn team_moves_and_exclusions_during_syncs_leave_exact_totals() {
    let (fixture, teammates) = start_with_teammates().await;
    let sales_id = fixture.add_team("Sales").await;
    let hr_requests = async {
        for teammate in teammates.iter().step_by(3) {
            fixture.move_member(teammate, sales_id).await;
            fixture.exclude_member(teammate).await;
        }
    };

    tokio::join!(sync_concurrently(&fixture, &teammates), hr_requests);

    assert_totals_are_exact(&fixture.app).await;
}

#[tokio::test]
async fn concurrent_copies_of_an_entry_count_once() {
    let fixture = Fixture::start(json!({})).await;
    let entry = fixture.build_entry(&json!({ "value": 20 }));

    for response in join_all((0..8).map(|_| fixture.member.put("/entries", entry.clone()))).await {
        response.expect_status(200);
    }

    assert_eq!(fixture.get_total().await, 20.0);
}
