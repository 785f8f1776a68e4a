//! Challenges, participations and entries, made through the API.

use chrono::NaiveDate;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, TestApp, get_id};

impl TestApp {
    /// Returns the body of an organization-wide reading challenge with a goal of 300 minutes, from
    /// today to six days ahead, with the fields of `overrides` replaced.
    pub fn build_challenge(&self, overrides: Value) -> Value {
        let mut body = json!({
            "title": "Ten Pages a Day",
            "kind": "reading",
            "goal": 300,
            "scope": "org",
            "scoring": "total",
            "startDate": self.get_date(0),
            "endDate": self.get_date(6),
        });
        let Value::Object(overrides) = overrides else {
            panic!("overrides is not an object");
        };
        body.as_object_mut().unwrap().extend(overrides);
        body
    }

    pub async fn create_draft(&self, author: &Client, overrides: Value) -> Uuid {
        let response = author
            .post("/challenges", self.build_challenge(overrides))
            .await;
        get_id(&response.expect_status(201))
    }

    pub async fn publish_challenge(&self, author: &Client, overrides: Value) -> Uuid {
        let challenge_id = self.create_draft(author, overrides).await;
        author
            .post_empty(&format!("/challenges/{challenge_id}/publish"))
            .await
            .expect_status(200);
        challenge_id
    }

    /// Inserts `team_count` teams by SQL, each with one member who has joined the challenge.
    pub async fn insert_single_member_teams(&self, challenge_id: Uuid, team_count: i32) {
        sqlx::query(
            "WITH new_teams AS (
                INSERT INTO teams (organization_id, name, name_key, created_at)
                SELECT organization_id, 'Team ' || number, 'team ' || number, $3
                FROM challenges, generate_series(1, $2) AS number
                WHERE id = $1
                RETURNING organization_id, id, name_key
            ), new_accounts AS (
                INSERT INTO auth.accounts (id, email, created_at)
                SELECT id, id || '@staff.example', $3 FROM new_teams
            ), new_members AS (
                INSERT INTO members
                    (organization_id, account_id, team_id, alias, alias_key, avatar, role, time_zone, joined_at)
                SELECT organization_id, id, id, name_key, name_key, 'fox', 'employee', 'UTC', $3
                FROM new_teams
                RETURNING organization_id, id, team_id
            )
            INSERT INTO participations
                (organization_id, challenge_id, member_id, team_id, joined_at, joined_spans)
            SELECT organization_id, $1, id, team_id, $3, ARRAY[daterange($4, NULL)] FROM new_members",
        )
        .bind(challenge_id)
        .bind(team_count)
        .bind(self.now())
        .bind(self.get_date(0))
        .execute(&self.pool)
        .await
        .unwrap();
    }

    /// Returns the body of a manual entry that is recorded at the clock's time.
    pub fn build_entry(
        &self,
        challenge_id: Uuid,
        date: NaiveDate,
        value: impl Into<Value>,
    ) -> Value {
        json!({
            "clientId": Uuid::new_v4(),
            "challengeId": challenge_id,
            "date": date,
            "value": value.into(),
            "recordedAt": self.now(),
        })
    }

    /// Logs `value` for today.
    pub async fn log_entry(&self, member: &Client, challenge_id: Uuid, value: impl Into<Value>) {
        self.log_dated_entry(member, challenge_id, self.get_date(0), value)
            .await;
    }

    /// Moves the clock on by a second, so that the entry replaces an earlier one for `date`.
    pub async fn log_dated_entry(
        &self,
        member: &Client,
        challenge_id: Uuid,
        date: NaiveDate,
        value: impl Into<Value>,
    ) {
        self.clock.advance(chrono::TimeDelta::seconds(1));
        let entry = self.build_entry(challenge_id, date, value);
        member.put("/entries", entry).await.expect_status(200);
    }
}

impl Client {
    pub async fn join_challenge(&self, challenge_id: Uuid) {
        self.post_empty(&format!("/challenges/{challenge_id}/join"))
            .await
            .expect_status(200);
    }

    pub async fn get_challenge(&self, challenge_id: Uuid) -> Value {
        self.get_json(&format!("/challenges/{challenge_id}")).await
    }
}
