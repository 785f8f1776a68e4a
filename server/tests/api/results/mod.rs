mod claims;
mod draws;
mod winners;

use chrono::TimeDelta;
use serde_json::Value;
use uuid::Uuid;

use crate::support::{Client, TestApp, TestMember};

/// A reading challenge with a goal of 300, in which each of `members` has logged one value.
struct ResultsFixture {
    app: TestApp,
    hr: TestMember,
    id: Uuid,
    members: Vec<TestMember>,
}

impl ResultsFixture {
    async fn start(overrides: Value, values: &[i64]) -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let id = app.publish_challenge(&organization.hr, overrides).await;
        let mut members = Vec::new();
        for &value in values {
            let member = app.create_employee(&organization).await;
            member.join_challenge(id).await;
            app.log_entry(&member, id, value).await;
            members.push(member);
        }
        Self {
            app,
            hr: organization.hr,
            id,
            members,
        }
    }

    /// Like [`Self::start`], and then finalizes the standings.
    async fn start_final(overrides: Value, values: &[i64]) -> Self {
        let fixture = Self::start(overrides, values).await;
        fixture.finalize_standings().await;
        fixture
    }

    async fn finalize_standings(&self) {
        self.app.clock.advance(TimeDelta::days(10));
        self.app.run_due_jobs().await;
    }

    async fn get_results(&self, viewer: &Client) -> Value {
        viewer
            .get_json(&format!("/challenges/{}/results", self.id))
            .await
    }

    async fn find_claim_code(&self, member_index: usize) -> Option<String> {
        let results = self.get_results(&self.members[member_index]).await;
        results["ownPrize"]["claimCode"].as_str().map(str::to_owned)
    }
}
