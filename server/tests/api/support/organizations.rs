//! Invites and memberships, made through the API.

use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, TestApp, TestOrganization, TestResponse};

impl TestApp {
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
    pub async fn update_profile(&self, changes: Value) -> Value {
        self.patch("/me", changes).await.expect_status(200)
    }

    pub async fn move_member(&self, member_id: Uuid, team_id: Uuid) {
        self.patch(
            &format!("/members/{member_id}"),
            json!({ "teamId": team_id }),
        )
        .await
        .expect_status(200);
    }

    pub async fn remove_member(&self, member_id: Uuid) {
        self.delete(&format!("/members/{member_id}"))
            .await
            .expect_status(204);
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
