//! Invites and memberships, made through the API.

use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::{Client, TestApp, TestMember, TestOrganization, TestResponse, pluck_values};

impl TestApp {
    /// Creates an employee in the organization's first team.
    pub async fn create_employee(&self, organization: &TestOrganization) -> TestMember {
        self.create_member(organization.team_id, Role::Employee)
            .await
    }

    /// Creates an invite that expires in seven days.
    pub async fn create_invite(&self, organization: &TestOrganization, max_uses: i32) -> Value {
        let body = json!({ "expiresAt": self.now() + TimeDelta::days(7), "maxUses": max_uses });
        organization
            .hr
            .post("/invites", body)
            .await
            .expect_status(201)
    }
}

impl Client {
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_status(200)
    }

    /// Follows `nextCursor` from `path`, which has a query string. Returns one array for each
    /// page, of the values at the JSON `pointer` in its items.
    pub async fn collect_pages(&self, path: &str, pointer: &str) -> Value {
        let mut page = self.get_json(path).await;
        let mut pages = vec![pluck_values(&page["items"], pointer)];
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self.get_json(&format!("{path}&cursor={cursor}")).await;
            pages.push(pluck_values(&page["items"], pointer));
        }
        pages.into()
    }

    pub async fn update_profile(&self, changes: Value) -> Value {
        self.patch("/me", changes).await.expect_status(200)
    }

    pub async fn look_up_invite(&self, code: &Value) -> TestResponse {
        self.post("/invites/lookup", json!({ "code": code })).await
    }

    pub async fn join_organization(
        &self,
        code: &Value,
        alias: &str,
        team_id: Uuid,
    ) -> TestResponse {
        let body = json!({ "code": code, "alias": alias, "teamId": team_id, "timeZone": "UTC" });
        self.post("/organizations/join", body).await
    }
}
