//! A challenge large enough for its standings to be shared between requests.

use serde_json::json;

use super::fixture::Fixture;
use crate::support::{EventStream, TestMember};

/// Adds 3,000 participants with a total of 100 each, which gives the longest cache lifetime.
/// Returns one more teammate, who has a total of 0. SQL publishes no event for any of them.
async fn add_many_participants(fixture: &Fixture) -> TestMember {
    let teammate = fixture.app.create_employee(&fixture.organization).await;
    sqlx::query(
        "WITH accounts AS (
             INSERT INTO auth.accounts (email, created_at)
             SELECT number || '@staff.example', $4 FROM generate_series(1, 3000) AS number
             RETURNING id
         ), new_members AS (
             INSERT INTO members (
                 organization_id, team_id, account_id, alias, alias_key, avatar, role, time_zone,
                 joined_at
             )
             SELECT $1, $2, id, id, id, 'owl', 'employee', 'UTC', $4 FROM accounts
             RETURNING id, 100 AS total
         )
         INSERT INTO participations (
             organization_id, team_id, challenge_id, member_id, total, joined_at, joined_spans
         )
         SELECT $1, $2, $3, id, total, $4, ARRAY[daterange('2027-03-01', NULL)]
         FROM (SELECT id, total FROM new_members UNION ALL SELECT $5, 0) AS participants",
    )
    .bind(fixture.organization.id)
    .bind(fixture.organization.team_id)
    .bind(fixture.challenge_id)
    .bind(fixture.app.now())
    .bind(teammate.id)
    .execute(&fixture.app.pool)
    .await
    .unwrap();
    teammate
}

#[tokio::test]
async fn the_callers_row_is_returned_when_it_is_beyond_the_first_page() {
    let fixture = Fixture::start(json!({})).await;
    add_many_participants(&fixture).await;

    let leaderboard = fixture.get_leaderboard().await;

    assert_eq!(
        leaderboard["individuals"]["items"]
            .as_array()
            .unwrap()
            .len(),
        50
    );
    assert_eq!(leaderboard["currentMember"]["rank"], 3_001);
}

#[tokio::test]
async fn a_member_sees_their_own_entry_at_once() {
    let fixture = Fixture::start(json!({})).await;
    add_many_participants(&fixture).await;
    fixture.get_leaderboard().await;

    fixture.log_entry(0, 500).await;

    let leaderboard = fixture.get_leaderboard().await;
    assert_eq!(
        leaderboard["individuals"]["items"][0]["alias"],
        fixture.member.alias
    );
    assert_eq!(leaderboard["teams"]["items"][0]["score"], 300_500.0);
}

#[tokio::test]
async fn a_later_page_has_its_aliases() {
    let fixture = Fixture::start(json!({})).await;
    add_many_participants(&fixture).await;

    let path = fixture.get_path("leaderboard/individuals?limit=200");
    let page = fixture.member.get_json(&path).await;

    assert!(
        page["items"][199]["alias"].is_string(),
        "last item: {}",
        page["items"][199]
    );
}

#[tokio::test]
async fn a_refetch_on_the_standings_event_shows_the_change_on_another_server() {
    let fixture = Fixture::start_unjoined(json!({})).await;
    let teammate = add_many_participants(&fixture).await;
    let second_server = fixture.app.start_second_server().await;
    let viewer = fixture.member.with_base_url(&second_server.base_url);
    let mut stream = EventStream::open(&viewer).await;
    let path = fixture.get_path("leaderboard");
    viewer.get(&path).await.expect_status(200);

    fixture
        .app
        .log_entry(&teammate, fixture.challenge_id, 500)
        .await;
    stream.wait_for_event("standings").await;

    let leaderboard = viewer.get_json(&path).await;
    assert_eq!(
        leaderboard["individuals"]["items"][0]["alias"],
        teammate.alias
    );
}
