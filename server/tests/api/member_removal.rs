use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{
    Client, TestApp, TestMember, TestOrganization, TestResponse, get_id, pluck_values,
};

/// An organization with a member who has logged 20 minutes in an active challenge.
struct Scenario {
    app: TestApp,
    organization: TestOrganization,
    member: TestMember,
    challenge_id: Uuid,
}

impl Scenario {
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
        self.organization
            .hr
            .delete(&format!("/members/{}", self.member.id))
            .await
            .expect_status(204);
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

    async fn rejoin(&self) -> TestResponse {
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
    let scenario = Scenario::start().await;

    scenario.remove_by_alias().await;

    scenario.member.get("/home").await.expect_status(403);
}

#[tokio::test]
async fn removal_by_alias_keeps_team_totals_under_former_member() {
    let scenario = Scenario::start().await;

    scenario.remove_by_alias().await;

    scenario.assert_member_is_former().await;
}

#[tokio::test]
async fn removed_member_gets_one_mail_without_their_alias() {
    let scenario = Scenario::start().await;

    scenario.remove_by_email().await;
    scenario.remove_by_alias().await;

    let mail = scenario.app.take_only_mail().await;
    assert_eq!(mail.to, scenario.member.account.email);
    assert_eq!(
        mail.subject,
        "You have been removed from Acme Ops on Tallywell"
    );
    assert!(!mail.text.contains(&scenario.member.alias));
}

#[tokio::test]
async fn member_removed_by_alias_rejoins_only_after_the_block_is_lifted() {
    let scenario = Scenario::start().await;
    let hr = &scenario.organization.hr;
    scenario.remove_by_alias().await;
    scenario.rejoin().await.expect_problem(403, "memberBlocked");

    let block = &hr.get_json("/blocks").await["items"][0];
    hr.delete(&format!("/blocks/{}", get_id(block)))
        .await
        .expect_status(204);

    assert_eq!(block["alias"], scenario.member.alias);
    scenario.rejoin().await.expect_status(201);
}

#[tokio::test]
async fn block_does_not_apply_to_another_organization() {
    let scenario = Scenario::start().await;
    let other = scenario.app.create_organization().await;
    let invite = scenario.app.create_invite(&other, 1).await;

    scenario.remove_by_email().await;
    scenario.remove_by_alias().await;

    scenario
        .member
        .join_organization(&invite["code"], "BlueFox", other.team_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn removal_by_email_ends_access_at_once() {
    let scenario = Scenario::start().await;

    scenario.remove_by_email().await;

    scenario.member.get("/home").await.expect_status(403);
}

#[tokio::test]
async fn removal_by_email_changes_nothing_that_hr_sees_within_the_month() {
    let scenario = Scenario::start().await;
    let view_before = scenario.get_hr_view().await;

    scenario.remove_by_email().await;
    scenario.app.clock.set("2027-03-31T23:59:59Z");
    scenario.app.run_due_jobs().await;

    assert_eq!(scenario.get_hr_view().await, view_before);
}

#[tokio::test]
async fn removal_by_email_shows_on_the_first_of_the_next_month() {
    let scenario = Scenario::start().await;

    scenario.remove_by_email().await;
    scenario.app.clock.set("2027-04-01T00:00:00Z");
    scenario.app.run_due_jobs().await;

    scenario.assert_member_is_former().await;
}

#[tokio::test]
async fn removal_by_email_looks_the_same_for_any_address() {
    let scenario = Scenario::start().await;
    let outsider = scenario.app.create_organization().await.hr;
    let addresses = [
        &scenario.member.account.email,
        &outsider.account.email,
        "nobody@staff.example",
    ];

    for address in addresses {
        let response = scenario.post_address("/members/removals", address).await;
        assert_eq!((response.status, response.body), (202, Vec::new()));
    }

    let blocks = scenario.organization.hr.get_json("/blocks").await;
    assert_eq!(
        pluck_values(&blocks["items"], "/alias"),
        json!([null, null, null])
    );
}

#[tokio::test]
async fn removal_by_email_spares_a_member_of_another_organization() {
    let scenario = Scenario::start().await;
    let outsider = scenario.app.create_organization().await.hr;

    scenario
        .post_address("/members/removals", &outsider.account.email)
        .await
        .expect_status(202);

    outsider.get("/home").await.expect_status(200);
    assert!(scenario.app.take_mails().await.is_empty());
}

#[tokio::test]
async fn member_removed_by_email_rejoins_only_after_the_block_is_lifted() {
    let scenario = Scenario::start().await;
    scenario.remove_by_email().await;
    scenario.rejoin().await.expect_problem(403, "memberBlocked");

    scenario
        .post_address("/blocks/lift", &scenario.member.account.email)
        .await
        .expect_status(204);

    scenario.rejoin().await.expect_status(201);
}

#[tokio::test]
async fn block_by_email_follows_a_changed_address() {
    let scenario = Scenario::start().await;
    scenario.remove_by_email().await;

    sqlx::query("UPDATE auth.accounts SET email = 'changed@staff.example' WHERE id = $1")
        .bind(scenario.member.account.id)
        .execute(&scenario.app.pool)
        .await
        .unwrap();

    scenario.rejoin().await.expect_problem(403, "memberBlocked");
}

#[tokio::test]
async fn address_does_not_lift_a_block_by_alias() {
    let scenario = Scenario::start().await;
    scenario.remove_by_alias().await;

    let response = scenario
        .post_address("/blocks/lift", &scenario.member.account.email)
        .await;

    response.expect_field_error("email");
    scenario.rejoin().await.expect_problem(403, "memberBlocked");
}

#[tokio::test]
async fn hr_admin_cannot_remove_themselves() {
    let scenario = Scenario::start().await;
    let hr = &scenario.organization.hr;

    let by_alias = hr.delete(&format!("/members/{}", hr.id)).await;
    let by_email = scenario
        .post_address("/members/removals", &hr.account.email)
        .await;

    by_alias.expect_problem(409, "cannotRemoveSelf");
    by_email.expect_problem(409, "cannotRemoveSelf");
}

#[tokio::test]
async fn hr_admin_without_access_does_not_count_as_a_successor() {
    let scenario = Scenario::start().await;
    let second_hr = scenario
        .app
        .create_member(scenario.organization.team_id, Role::Hr)
        .await;
    scenario
        .post_address("/members/removals", &second_hr.account.email)
        .await
        .expect_status(202);

    let response = scenario
        .organization
        .hr
        .post_empty("/organizations/leave")
        .await;

    response.expect_problem(409, "lastHrAdmin");
}

#[tokio::test]
async fn leaving_keeps_team_totals_under_former_member() {
    let scenario = Scenario::start().await;

    scenario
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    scenario.assert_member_is_former().await;
}

#[tokio::test]
async fn member_who_left_can_rejoin() {
    let scenario = Scenario::start().await;

    scenario
        .member
        .post_empty("/organizations/leave")
        .await
        .expect_status(204);

    scenario.rejoin().await.expect_status(201);
}

/// Removes the member by alias, deletes their account, and signs up again with their address.
async fn recreate_removed_account(scenario: &Scenario) -> Client {
    let (app, email) = (&scenario.app, &scenario.member.account.email);
    scenario.remove_by_alias().await;
    scenario.member.delete("/me").await.expect_status(204);
    app.take_mails().await;
    app.anonymous()
        .post("/auth/magic", json!({ "email": email }))
        .await
        .expect_status(202);
    let body = json!({ "email": email, "code": app.take_only_mail().await.get_code() });
    let tokens = app
        .anonymous()
        .post("/auth/magic/verify", body)
        .await
        .expect_status(200);
    app.anonymous()
        .with_access_token(tokens["accessToken"].as_str().unwrap())
}

#[tokio::test]
async fn block_by_alias_outlasts_the_deletion_of_the_account() {
    let scenario = Scenario::start().await;
    let invite = scenario.app.create_invite(&scenario.organization, 1).await;

    let new_account = recreate_removed_account(&scenario).await;

    new_account
        .look_up_invite(&invite["code"])
        .await
        .expect_problem(403, "memberBlocked");
}

#[tokio::test]
async fn block_of_a_deleted_account_is_listed_without_its_alias() {
    let scenario = Scenario::start().await;

    recreate_removed_account(&scenario).await;

    let blocks = scenario.organization.hr.get_json("/blocks").await;
    assert_eq!(pluck_values(&blocks["items"], "/alias"), json!([null]));
}

#[tokio::test]
async fn address_does_not_lift_the_block_of_a_deleted_account() {
    let scenario = Scenario::start().await;
    recreate_removed_account(&scenario).await;

    let response = scenario
        .post_address("/blocks/lift", &scenario.member.account.email)
        .await;

    response.expect_field_error("email");
}
