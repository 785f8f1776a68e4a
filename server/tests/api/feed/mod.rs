mod announcements;
mod cheers;
mod events;
mod member_leads;

use serde_json::Value;
use tallywell_server::auth::Role;
use uuid::Uuid;

use crate::support::{Client, TestApp, TestMember, TestOrganization, pluck_values};

/// A published challenge that one member of Sales and one of Support have joined.
struct FeedFixture {
    app: TestApp,
    organization: TestOrganization,
    id: Uuid,
    sales: TestMember,
    support: TestMember,
}

impl FeedFixture {
    async fn start(overrides: Value) -> Self {
        let app = TestApp::start().await;
        let organization = app.create_organization().await;
        let id = app.publish_challenge(&organization.hr, overrides).await;
        let create_participant = async |team_name| {
            let team_id = app.create_team(organization.id, team_name).await;
            let member = app.create_member(team_id, Role::Employee).await;
            member.join_challenge(id).await;
            member
        };
        let sales = create_participant("Sales").await;
        let support = create_participant("Support").await;
        Self {
            app,
            organization,
            id,
            sales,
            support,
        }
    }

    async fn log_entry(&self, member: &Client, value: i64) {
        self.app.log_entry(member, self.id, value).await;
    }

    /// Returns the items of `item_type` in the feed of `viewer`.
    async fn list_items(&self, viewer: &Client, item_type: &str) -> Value {
        let page = viewer
            .get_json(&format!("/challenges/{}/feed", self.id))
            .await;
        let items = page["items"].as_array().unwrap().iter();
        items
            .filter(|item| item["content"]["type"] == item_type)
            .cloned()
            .collect()
    }

    /// Returns `field` of the content of each item of `item_type`.
    async fn list_field(&self, viewer: &Client, item_type: &str, field: &str) -> Value {
        pluck_values(
            &self.list_items(viewer, item_type).await,
            &format!("/content/{field}"),
        )
    }
}
