//! An organization with one published challenge, which its HR admin has joined.

use chrono::{NaiveDate, TimeDelta};
use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{Client, TestApp, TestMember, TestOrganization, TestResponse};

pub struct Fixture {
    pub app: TestApp,
    pub organization: TestOrganization,
    pub member: TestMember,
    pub challenge_id: Uuid,
}

impl Fixture {
    /// The challenge runs from today to six days ahead, unless `overrides` says otherwise.
    pub async fn start(overrides: Value) -> Self {
        let fixture = Self::start_unjoined(overrides).await;
        fixture.member.join_challenge(fixture.challenge_id).await;
        fixture
    }

    pub async fn start_unjoined(overrides: Value) -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let member = organization.hr.clone();
        let challenge_id = app.publish_challenge(&member, overrides).await;
        Self {
            app,
            organization,
            member,
            challenge_id,
        }
    }

    pub async fn start_with_kind(kind: &str) -> Self {
        Self::start(json!({ "kind": kind, "goal": 50 })).await
    }

    pub fn advance_days(&self, day_count: i64) {
        self.app.clock.advance(TimeDelta::days(day_count));
    }

    pub async fn add_team(&self, name: &str) -> Uuid {
        self.app.create_team(self.organization.id, name).await
    }

    /// Adds a member to `team_id` who joins the challenge and logs `value` for today.
    pub async fn add_participant(&self, team_id: Uuid, alias: &str, value: u32) -> TestMember {
        let member = self
            .app
            .create_member_with_alias(team_id, Role::Employee, alias)
            .await;
        member.join_challenge(self.challenge_id).await;
        self.app.log_entry(&member, self.challenge_id, value).await;
        member
    }

    /// Publishes another challenge, which the fixture's member joins.
    pub async fn add_challenge(&self, overrides: Value) -> Uuid {
        let challenge_id = self.app.publish_challenge(&self.member, overrides).await;
        self.member.join_challenge(challenge_id).await;
        challenge_id
    }

    /// Logs `value` for `day_offset` days from today.
    pub async fn log_entry(&self, day_offset: i64, value: impl Into<Value>) {
        let date = self.app.get_date(day_offset);
        self.app
            .log_dated_entry(&self.member, self.challenge_id, date, value)
            .await;
    }

    /// Returns the body of an entry of 10 for today, with the fields of `overrides` replaced.
    pub fn build_entry(&self, overrides: &Value) -> Value {
        let mut entry = self
            .app
            .build_entry(self.challenge_id, self.app.get_date(0), 10);
        entry
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        entry
    }

    pub async fn put_entry(&self, overrides: Value) -> TestResponse {
        self.member
            .put("/entries", self.build_entry(&overrides))
            .await
    }

    pub async fn sync_items(&self, items: Value) -> Value {
        sync_items(&self.member, items).await
    }

    pub fn get_path(&self, suffix: &str) -> String {
        format!("/challenges/{}/{suffix}", self.challenge_id)
    }

    pub async fn leave_challenge(&self, member: &Client) -> Value {
        member
            .post_empty(&self.get_path("leave"))
            .await
            .expect_status(200)
    }

    pub async fn get_participation(&self, member: &Client) -> Value {
        member.get_challenge(self.challenge_id).await["participation"].take()
    }

    pub async fn get_total(&self) -> Value {
        self.get_participation(&self.member).await["total"].take()
    }

    pub async fn get_leaderboard(&self) -> Value {
        self.member.get_json(&self.get_path("leaderboard")).await
    }

    pub async fn get_exclusion_path(&self, member: &Client) -> String {
        let participation = self.get_participation(member).await;
        format!(
            "/participations/{}/exclusion",
            participation["id"].as_str().unwrap()
        )
    }

    pub async fn exclude_member(&self, member: &Client) {
        let path = self.get_exclusion_path(member).await;
        self.member
            .put(&path, json!({ "reason": "Implausible values" }))
            .await
            .expect_status(204);
    }

    pub async fn move_member(&self, member: &TestMember, team_id: Uuid) {
        self.member.move_member(member.id, team_id).await;
    }

    /// Requests analytics for today. `filter` holds further query parameters, each after an `&`.
    pub async fn request_analytics(&self, caller: &Client, filter: &str) -> TestResponse {
        let today = self.app.get_date(0);
        caller
            .get(&format!("/analytics?from={today}&to={today}{filter}"))
            .await
    }

    pub async fn get_analytics(&self, filter: &str) -> Value {
        self.request_analytics(&self.member, filter)
            .await
            .expect_status(200)
    }
}

pub async fn sync_items(member: &Client, items: Value) -> Value {
    let body = json!({ "source": "healthStore", "items": items });
    member.post("/sync", body).await.expect_status(200)
}

pub fn build_item(
    external_id: &str,
    kind: &str,
    date: NaiveDate,
    value: impl Into<Value>,
) -> Value {
    json!({ "externalId": external_id, "kind": kind, "date": date, "value": value.into() })
}

/// Returns a run of 50 minutes that starts at `start_hour` UTC.
pub fn build_run(external_id: &str, date: NaiveDate, start_hour: u32, km: f64) -> Value {
    let mut run = build_item(external_id, "running", date, km);
    run["startedAt"] = json!(format!("{date}T{start_hour:02}:00:00Z"));
    run["endedAt"] = json!(format!("{date}T{start_hour:02}:50:00Z"));
    run
}
