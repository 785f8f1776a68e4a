mod blocks;

use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{TestApp, TestMember, TestOrganization, TestResponse, pluck_values};

/// An organization with a member who has logged 20 minutes in an active challenge.
struct RemovalFixture {
    app: TestApp,
    organization: TestOrganization,
    member: TestMember,
    challenge_id: Uuid,
}

impl RemovalFixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let member = app.create_employee(&organization).await;
        let challenge_id = app
            .publish_challenge(&organization.hr, json!({ "endDate": "2027-04-30" }))
            .await;
        member.join_challenge(challenge_id).await;
        app.log_entry(&member, challenge_id, 20).await;
        Self {
            app,
            organization,
            member,
            challenge_id,
        }
    }

    async fn remove_by_alias(&self) {
        self.organization.hr.remove_member(self.member.id).await;
    }

    async fn post_address(&self, path: &str, email: &str) -> TestResponse {
        self.organization
            .hr
            .post(path, json!({ "email": email }))
            .await
    }

    async fn remove_by_email(&self) {
        let typed_address = format!(" {} ", self.member.account.email.to_uppercase());
        self.post_address("/members/removals", &typed_address)
            .await
            .expect_status(202);
    }

    async fn rejoin_organization(&self) -> TestResponse {
        let invite = self.app.create_invite(&self.organization, 1).await;
        self.member
            .join_organization(&invite["code"], "ReturningFox", self.organization.team_id)
            .await
    }

    async fn get_leaderboard(&self) -> Value {
        self.organization
            .hr
            .get_json(&format!("/challenges/{}/leaderboard", self.challenge_id))
            .await
    }

    /// Everything that could show HR which member has gone.
    async fn get_hr_view(&self) -> Value {
        let hr = &self.organization.hr;
        let analytics = hr
            .get_json("/analytics?from=2027-03-10&to=2027-03-10")
            .await;
        let leaderboard = self.get_leaderboard().await;
        json!([
            hr.get_json("/members").await,
            hr.get_json("/teams").await,
            hr.get_json("/organizations/current/overview").await["memberCount"],
            hr.get_challenge(self.challenge_id).await["participantCount"],
            analytics["participationRate"],
            analytics["teams"],
            leaderboard["individuals"],
            leaderboard["teams"],
        ])
    }

    async fn assert_member_is_former(&self) {
        let leaderboard = self.get_leaderboard().await;
        assert_eq!(
            pluck_values(&leaderboard["individuals"]["items"], "/alias"),
            json!(["Former member"])
        );
        assert_eq!(
            leaderboard["teams"]["items"][0]["score"].as_f64(),
            Some(20.0)
        );
        assert_eq!(
            self.organization.hr.get_json("/members").await["totalCount"],
            1
        );
    }
}

#[tokio::test]
async fn removal_by_alias_ends_access_at_once() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_alias().await;

    fixture.member.get("/home").await.expect_status(403);
}

#[tokio::test]
async fn removal_by_alias_keeps_team_totals_under_former_member() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_alias().await;

    fixture.assert_member_is_former().await;
}

#[tokio::test]
async fn removed_member_gets_one_mail_without_their_alias() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_email().await;
    fixture.remove_by_alias().await;

    let mail = fixture.app.take_only_mail().await;
    assert_eq!(mail.to, fixture.member.account.email);
    assert_eq!(
        mail.subject,
        "You have been removed from Acme Ops on Tallywell"
    );
    assert!(!mail.text.contains(&fixture.member.alias));
}

#[tokio::test]
async fn removal_by_email_ends_access_at_once() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_email().await;

    fixture.member.get("/home").await.expect_status(403);
}

#[tokio::test]
async fn removal_by_email_changes_nothing_that_hr_sees_within_the_month() {
    let fixture = RemovalFixture::start().await;
    let view_before = fixture.get_hr_view().await;

    fixture.remove_by_email().await;
    fixture.app.clock.set("2027-03-31T23:59:59Z");
    fixture.app.run_due_jobs().await;

    assert_eq!(fixture.get_hr_view().await, view_before);
}

#[tokio::test]
async fn removal_by_email_shows_on_the_first_of_the_next_month() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_email().await;
    fixture.app.clock.set("2027-04-01T00:00:00Z");
    fixture.app.run_due_jobs().await;

    fixture.assert_member_is_former().await;
}

#[tokio::test]
async fn removal_by_email_has_the_same_response_and_block_for_any_address() {
    let fixture = RemovalFixture::start().await;
    let outsider = fixture.app.create_organization().await.hr;
    let addresses = [
        &fixture.member.account.email,
        &outsider.account.email,
        "nobody@staff.example",
    ];

    for address in addresses {
        let response = fixture.post_address("/members/removals", address).await;
        assert_eq!((response.status, response.body), (202, Vec::new()));
    }

    let blocks = fixture.organization.hr.get_json("/blocks").await;
    assert_eq!(
        pluck_values(&blocks["items"], "/alias"),
        json!([null, null, null])
    );
}

#[tokio::test]
async fn removal_by_email_enqueues_a_job_for_a_non_member_too() {
    let fixture = RemovalFixture::start().await;

    fixture.remove_by_email().await;
    fixture
        .post_address("/members/removals", "nobody@staff.example")
        .await
        .expect_status(202);

    assert_eq!(fixture.app.count_table_rows("apalis.jobs").await, 2);
}

#[tokio::test]
async fn removal_by_email_does_not_affect_a_member_of_another_organization() {
    let fixture = RemovalFixture::start().await;
    let outsider = fixture.app.create_organization().await.hr;

    fixture
        .post_address("/members/removals", &outsider.account.email)
        .await
        .expect_status(202);

    outsider.get("/home").await.expect_status(200);
    assert!(fixture.app.take_mails().await.is_empty());
}

#[tokio::test]
async fn hr_admin_cannot_remove_themselves() {
    let fixture = RemovalFixture::start().await;
    let hr = &fixture.organization.hr;

    let by_alias = hr.delete(&format!("/members/{}", hr.id)).await;
    let by_email = fixture
        .post_address("/members/removals", &hr.account.email)
        .await;

    by_alias.expect_problem(409, "cannotRemoveSelf");
    by_email.expect_problem(409, "cannotRemoveSelf");
}

#[tokio::test]
async fn hr_admin_without_access_does_not_count_as_a_successor() {
    let fixture = RemovalFixture::start().await;
    let second_hr = fixture
        .app
        .create_member(fixture.organization.team_id, Role::Hr)
        .await;
    fixture
        .post_address("/members/removals", &second_hr.account.email)
        .await
        .expect_status(202);

    let response = fixture
        .organization
        .hr
        .post_empty("/organizations/leave")
        .await;

    response.expect_problem(409, "lastHrAdmin");
}

#[tokio::test]
async fn leaving_keeps_team_totals_under_former_member() {
    let fixture = RemovalFixture::start().await;

    fixture
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    fixture.assert_member_is_former().await;
}

#[tokio::test]
async fn member_who_left_can_rejoin() {
    let fixture = RemovalFixture::start().await;

    fixture
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    fixture.rejoin_organization().await.expect_status(201);
}
