//! The events that follow a change to a member: to colleagues' leaderboards, and to the member's
//! own reminders.

use serde_json::json;
use uuid::Uuid;

use crate::support::{EventStream, TestApp, TestMember, TestOrganization};

/// A participant in a scheduled challenge, and an HR admin's stream with no event pending.
struct Fixture {
    app: TestApp,
    organization: TestOrganization,
    member: TestMember,
    challenge_id: Uuid,
    hr_stream: EventStream,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let member = app.create_employee(&organization).await;
        let mut hr_stream = EventStream::open(&organization.hr).await;
        let challenge_id = app
            .publish_challenge(&organization.hr, json!({ "startDate": app.get_date(2) }))
            .await;
        member.join_challenge(challenge_id).await;
        hr_stream.wait_for_event("standings").await;
        Self {
            app,
            organization,
            member,
            challenge_id,
            hr_stream,
        }
    }

    async fn assert_standings_event(&mut self) {
        let event = self.hr_stream.wait_for_event("standings").await;
        assert_eq!(event["challengeId"], json!(self.challenge_id));
    }
}

#[tokio::test]
async fn hiding_refreshes_open_leaderboards() {
    let mut fixture = Fixture::start().await;

    fixture
        .member
        .update_profile(json!({ "isHidden": true }))
        .await;

    fixture.assert_standings_event().await;
}

#[tokio::test]
async fn removal_by_alias_refreshes_open_leaderboards() {
    let mut fixture = Fixture::start().await;

    fixture
        .organization
        .hr
        .remove_member(fixture.member.id)
        .await;

    fixture.assert_standings_event().await;
}

#[tokio::test]
async fn leaving_the_organization_refreshes_open_leaderboards() {
    let mut fixture = Fixture::start().await;

    fixture
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    fixture.assert_standings_event().await;
}

#[tokio::test]
async fn a_team_move_refreshes_open_leaderboards() {
    let mut fixture = Fixture::start().await;
    let team_id = fixture
        .app
        .create_team(fixture.organization.id, "Sales")
        .await;

    fixture
        .organization
        .hr
        .move_member(fixture.member.id, team_id)
        .await;

    fixture.assert_standings_event().await;
}

#[tokio::test]
async fn an_alias_reset_refreshes_open_leaderboards() {
    let mut fixture = Fixture::start().await;
    let (hr, member_id) = (&fixture.organization.hr, fixture.member.id);
    hr.post(
        "/content-reports",
        json!({ "kind": "alias", "targetId": member_id }),
    )
    .await
    .expect_status(204);

    hr.post(
        &format!("/content-reports/{member_id}/resolve"),
        json!({ "action": "remove" }),
    )
    .await
    .expect_status(204);

    fixture.assert_standings_event().await;
}

#[tokio::test]
async fn leaving_a_challenge_refreshes_the_members_reminders() {
    let fixture = Fixture::start().await;
    let mut stream = EventStream::open(&fixture.member).await;

    fixture
        .member
        .post_empty(&format!("/challenges/{}/leave", fixture.challenge_id))
        .await
        .expect_status(200);

    assert_eq!(
        stream.wait_for_event("reminders").await,
        json!({ "type": "reminders" })
    );
}

#[tokio::test]
async fn a_reminder_setting_refreshes_the_members_reminders() {
    let fixture = Fixture::start().await;
    let mut stream = EventStream::open(&fixture.member).await;

    fixture
        .member
        .update_profile(json!({ "endReminderEnabled": false }))
        .await;

    assert_eq!(
        stream.wait_for_event("reminders").await,
        json!({ "type": "reminders" })
    );
}
