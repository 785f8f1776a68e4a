//! An organization in which every feature has been used.

use chrono::TimeDelta;
use serde_json::json;
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::{TestApp, TestMember, TestOrganization, get_id};

pub struct Scenario {
    pub organization: TestOrganization,
    pub leader: TestMember,
    /// Has entries, a quiz attempt, a prize, cheers, a connection and a reported alias.
    pub employee: TestMember,
    pub empty_team_id: Uuid,
    /// Active, with the HR admin, the leader and the employee as participants.
    pub challenge_id: Uuid,
    pub final_challenge_id: Uuid,
    pub draft_id: Uuid,
    /// Attempted only by the employee.
    pub quiz_id: Uuid,
    pub announcement_id: Uuid,
}

impl TestApp {
    /// Builds the scenario over the five days before the clock's time.
    pub async fn create_scenario(&self) -> Scenario {
        let history = TimeDelta::days(5);
        self.clock.advance(-history);
        let organization = self.create_organization().await;
        let hr = &organization.hr;
        let leader = self.create_member(organization.team_id, Role::Leader).await;
        let employee = self.create_employee(&organization).await;
        let final_challenge = json!({ "endDate": self.get_date(0), "prize": "A book" });
        let final_challenge_id = self.publish_challenge(hr, final_challenge).await;
        let challenge_id = self
            .publish_challenge(hr, json!({ "endDate": self.get_date(9) }))
            .await;
        for (member, value) in [(hr, 300), (&leader, 350), (&employee, 400)] {
            for id in [final_challenge_id, challenge_id] {
                member.join_challenge(id).await;
                self.log_entry(member, id, value).await;
            }
        }
        self.clock.advance(history);

        let announcement = hr
            .post(
                &format!("/challenges/{challenge_id}/announcements"),
                json!({ "text": "Halfway there" }),
            )
            .await;
        let scenario = Scenario {
            empty_team_id: self.create_team(organization.id, "Sales").await,
            draft_id: self.create_draft(hr, json!({})).await,
            quiz_id: self.publish_challenge(hr, build_quiz()).await,
            announcement_id: get_id(&announcement.expect_status(201)),
            organization,
            leader,
            employee,
            challenge_id,
            final_challenge_id,
        };
        scenario.add_member_activity().await;
        self.add_administration(&scenario).await;
        self.run_due_jobs().await;
        self.smtp.take_mails();
        scenario
    }

    /// Adds an invite, an invitation batch, a report and a block.
    async fn add_administration(&self, scenario: &Scenario) {
        let hr = &scenario.organization.hr;
        self.create_invite(&scenario.organization, 5).await;
        hr.post("/invitations", json!({ "text": "invited@staff.example" }))
            .await
            .expect_status(202);
        hr.post("/reports", self.build_report_request("challenge", "csv"))
            .await
            .expect_status(201);
        let removed = self.create_employee(&scenario.organization).await;
        hr.remove_member(removed.id).await;
    }
}

impl Scenario {
    async fn add_member_activity(&self) {
        let Self {
            employee, leader, ..
        } = self;
        for member in [employee, &self.organization.hr] {
            member.join_challenge(self.quiz_id).await;
        }
        employee
            .post(
                &format!("/quiz/{}/attempt", self.quiz_id),
                json!({ "answers": [0] }),
            )
            .await
            .expect_status(201);
        employee
            .post("/sync", json!({ "source": "healthStore" }))
            .await
            .expect_status(200);
        for (sender, recipient) in [(employee, leader), (leader, employee)] {
            sender
                .post(
                    &format!("/members/{}/cheers", recipient.id),
                    json!({ "reaction": "clap" }),
                )
                .await
                .expect_status(204);
            sender
                .post(
                    "/content-reports",
                    json!({ "kind": "alias", "targetId": recipient.id }),
                )
                .await
                .expect_status(204);
        }
    }
}

fn build_quiz() -> serde_json::Value {
    json!({
        "kind": "quiz",
        "goal": 1,
        "questions": [{ "text": "Which is a fruit?", "options": ["Plum", "Leek"], "correctIndex": 0 }],
    })
}
