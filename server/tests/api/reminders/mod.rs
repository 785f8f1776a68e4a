mod mail;

use serde_json::{Value, json};
use tallywell_server::auth::Role;
use tallywell_server::notifications::send_due_reminders;
use uuid::Uuid;

use crate::support::{EventStream, TestApp, TestMember, TestOrganization, pluck_values};

/// The United States move their clocks forward on the morning of 14 March.
const START_REMINDER_TIME: &str = "2027-03-14T09:00:00Z";
const END_REMINDER_TIME: &str = "2027-03-27T09:00:00Z";

/// An organization with a challenge from 15 to 29 March, and one member with a push token.
/// The HR admin has reminders off.
struct ReminderFixture {
    app: TestApp,
    organization: TestOrganization,
    member: TestMember,
    challenge_id: Uuid,
}

impl ReminderFixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        organization
            .hr
            .update_profile(json!({ "startReminderEnabled": false }))
            .await;
        let challenge_id = app.publish_challenge(&organization.hr, build_dates()).await;
        let member = create_member_in_time_zone(&app, organization.team_id, "UTC").await;
        Self {
            app,
            organization,
            member,
            challenge_id,
        }
    }

    async fn run_job_at(&self, timestamp: &str) {
        self.app.clock.set(timestamp);
        send_due_reminders(&self.app.state).await.unwrap();
    }
}

fn build_dates() -> Value {
    json!({ "startDate": "2027-03-15", "endDate": "2027-03-29" })
}

async fn create_member_in_time_zone(app: &TestApp, team_id: Uuid, time_zone: &str) -> TestMember {
    let member = app.create_member(team_id, Role::Employee).await;
    member
        .update_profile(json!({ "timeZone": time_zone, "pushToken": "installation" }))
        .await;
    member
}

async fn list_upcoming_reminders(member: &TestMember, pointer: &str) -> Value {
    pluck_values(&member.get_json("/reminders").await["items"], pointer)
}

async fn list_notifications(member: &TestMember, pointer: &str) -> Value {
    pluck_values(&member.get_json("/notifications").await["items"], pointer)
}

#[tokio::test]
async fn each_reminder_is_created_once_across_two_servers_at_nine_local_time() {
    let fixture = ReminderFixture::start().await;
    let app = &fixture.app;
    let second_server = app.start_second_server().await;
    let zones = ["Asia/Tokyo", "Europe/London", "America/Denver"];
    let mut members = Vec::new();
    for zone in zones {
        let member = create_member_in_time_zone(app, fixture.organization.team_id, zone).await;
        member.join_challenge(fixture.challenge_id).await;
        members.push(member);
    }
    // Denver's 09:00 is 16:00 UTC until its clocks change, and 15:00 from then on.
    let expected_counts = [
        ("2027-03-13T23:59:00Z", [0, 0, 0]),
        ("2027-03-14T00:00:00Z", [1, 0, 0]),
        ("2027-03-14T08:59:00Z", [1, 0, 0]),
        ("2027-03-14T09:00:00Z", [1, 1, 0]),
        ("2027-03-14T14:59:00Z", [1, 1, 0]),
        ("2027-03-14T15:00:00Z", [1, 1, 1]),
        ("2027-03-26T23:59:00Z", [1, 1, 1]),
        ("2027-03-27T00:00:00Z", [2, 1, 1]),
        ("2027-03-27T09:00:00Z", [2, 2, 1]),
        ("2027-03-27T14:59:00Z", [2, 2, 1]),
        ("2027-03-27T15:00:00Z", [2, 2, 2]),
    ];

    for (timestamp, counts) in expected_counts {
        app.clock.set(timestamp);
        tokio::try_join!(
            send_due_reminders(&app.state),
            send_due_reminders(&second_server.state)
        )
        .unwrap();
        for ((member, zone), count) in members.iter().zip(zones).zip(counts) {
            assert_eq!(
                member.get_json("/notifications").await["unreadCount"],
                count,
                "{zone} at {timestamp}"
            );
        }
    }
    // The fixture's member also gets the start mail.
    assert_eq!(app.take_mails().await.len(), zones.len() + 1);
}

#[tokio::test]
async fn participant_has_both_upcoming_reminders() {
    let fixture = ReminderFixture::start().await;
    fixture.member.join_challenge(fixture.challenge_id).await;

    assert_eq!(
        list_upcoming_reminders(&fixture.member, "/kind").await,
        json!(["startsTomorrow", "threeDaysLeft"])
    );
    assert_eq!(
        list_upcoming_reminders(&fixture.member, "/deliverAt").await,
        json!([START_REMINDER_TIME, END_REMINDER_TIME])
    );
}

#[tokio::test]
async fn inbox_item_has_the_id_of_the_upcoming_reminder() {
    let fixture = ReminderFixture::start().await;
    let upcoming_ids = list_upcoming_reminders(&fixture.member, "/id").await;

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(
        list_notifications(&fixture.member, "/id").await,
        upcoming_ids
    );
    assert_eq!(
        list_upcoming_reminders(&fixture.member, "/id").await,
        json!([])
    );
}

#[tokio::test]
async fn delivery_reaches_the_event_stream() {
    let fixture = ReminderFixture::start().await;
    fixture.app.clock.set(START_REMINDER_TIME);
    let mut stream = EventStream::open(&fixture.member).await;

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(
        stream.wait_for_event("inbox").await,
        json!({ "type": "inbox" })
    );
}

#[tokio::test]
async fn member_who_left_the_challenge_gets_no_end_reminder() {
    let fixture = ReminderFixture::start().await;
    fixture.member.join_challenge(fixture.challenge_id).await;
    let path = format!("/challenges/{}/leave", fixture.challenge_id);
    fixture.member.post_empty(&path).await.expect_status(200);

    fixture.run_job_at(END_REMINDER_TIME).await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!([])
    );
}

#[tokio::test]
async fn each_setting_turns_off_its_own_reminder() {
    let fixture = ReminderFixture::start().await;
    let member = &fixture.member;
    member.join_challenge(fixture.challenge_id).await;

    member
        .update_profile(json!({ "startReminderEnabled": false }))
        .await;
    assert_eq!(
        list_upcoming_reminders(member, "/kind").await,
        json!(["threeDaysLeft"])
    );

    member
        .update_profile(json!({ "startReminderEnabled": true, "endReminderEnabled": false }))
        .await;
    assert_eq!(
        list_upcoming_reminders(member, "/kind").await,
        json!(["startsTomorrow"])
    );
}

#[tokio::test]
async fn member_without_a_push_token_gets_only_the_mail() {
    let fixture = ReminderFixture::start().await;
    fixture
        .member
        .update_profile(json!({ "pushToken": null }))
        .await;
    assert_eq!(
        list_upcoming_reminders(&fixture.member, "/kind").await,
        json!([])
    );

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!([])
    );
    assert_eq!(
        fixture.app.take_only_mail().await.to,
        fixture.member.account.email
    );
}

#[tokio::test]
async fn team_challenge_reminds_only_its_team() {
    let fixture = ReminderFixture::start().await;
    let app = &fixture.app;
    let team_id = app.create_team(fixture.organization.id, "Sales").await;
    let leader = app.create_member(team_id, Role::Leader).await;
    let teammate = create_member_in_time_zone(app, team_id, "UTC").await;
    let overrides = json!({ "scope": "team", "startDate": "2027-03-12" });
    app.publish_challenge(&leader, overrides).await;

    fixture.run_job_at("2027-03-11T09:00:00Z").await;

    assert_eq!(
        list_notifications(&teammate, "/kind").await,
        json!(["startsTomorrow"])
    );
    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!([])
    );
}

#[tokio::test]
async fn draft_has_no_reminder() {
    let fixture = ReminderFixture::start().await;
    fixture
        .app
        .create_draft(&fixture.organization.hr, build_dates())
        .await;

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(
        list_notifications(&fixture.member, "/challengeId").await,
        json!([fixture.challenge_id])
    );
}

#[tokio::test]
async fn challenge_published_after_nine_has_no_start_reminder() {
    let fixture = ReminderFixture::start().await;
    fixture
        .app
        .publish_challenge(
            &fixture.organization.hr,
            json!({ "startDate": "2027-03-11" }),
        )
        .await;

    fixture.run_job_at("2027-03-10T12:01:00Z").await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!([])
    );
}

#[tokio::test]
async fn reminder_missed_in_an_outage_arrives_later_that_day() {
    let fixture = ReminderFixture::start().await;

    fixture.run_job_at("2027-03-14T23:59:00Z").await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!(["startsTomorrow"])
    );
}

#[tokio::test]
async fn reminder_is_dropped_once_its_date_has_ended() {
    let fixture = ReminderFixture::start().await;

    fixture.run_job_at("2027-03-15T00:00:00Z").await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!([])
    );
}

#[tokio::test]
async fn member_who_travels_west_is_reminded_once() {
    let fixture = ReminderFixture::start().await;
    fixture.run_job_at(START_REMINDER_TIME).await;

    fixture
        .member
        .update_profile(json!({ "timeZone": "America/Denver" }))
        .await;
    fixture.run_job_at("2027-03-14T15:00:00Z").await;

    assert_eq!(
        list_notifications(&fixture.member, "/kind").await,
        json!(["startsTomorrow"])
    );
    fixture.app.take_only_mail().await;
}

#[tokio::test]
async fn member_without_access_gets_no_mail() {
    let fixture = ReminderFixture::start().await;
    let body = json!({ "email": fixture.member.account.email });
    fixture
        .organization
        .hr
        .post("/members/removals", body)
        .await
        .expect_status(202);
    fixture.app.take_mails().await;

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert!(fixture.app.take_mails().await.is_empty());
}

#[tokio::test]
async fn members_beyond_one_batch_are_all_reminded() {
    let fixture = ReminderFixture::start().await;
    sqlx::query(
        "WITH accounts AS (
            INSERT INTO auth.accounts (email, created_at)
            SELECT number || '@staff.example', $3 FROM generate_series(1, 1500) AS number
            RETURNING id
        )
        INSERT INTO members (
            organization_id, team_id, account_id, alias, alias_key, avatar, role, time_zone,
            push_token, start_email_enabled, joined_at
        )
        SELECT $1, $2, id, id, id, 'fox', 'employee', 'UTC', 'installation', false, $3 FROM accounts",
    )
    .bind(fixture.organization.id)
    .bind(fixture.organization.team_id)
    .bind(fixture.app.now())
    .execute(&fixture.app.pool)
    .await
    .unwrap();

    fixture.run_job_at(START_REMINDER_TIME).await;

    assert_eq!(fixture.app.count_table_rows("notifications").await, 1501);
}
