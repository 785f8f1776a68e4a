//! Seeded random sequences of everything that changes a total.

use chrono::TimeDelta;
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};
use tallywell_server::auth::Role;
use uuid::Uuid;

use super::fixture::{Fixture, build_item, build_run};
use super::recomputation::assert_totals_are_exact;
use crate::support::{TestMember, TestResponse};

const MEMBER_COUNT: usize = 6;
const TIME_ZONES: [&str; 3] = ["UTC", "Pacific/Auckland", "America/Los_Angeles"];

/// An organization with three teams, whose members have joined challenges of every goal type.
pub struct Simulation {
    pub fixture: Fixture,
    pub challenge_ids: Vec<Uuid>,
    pub team_ids: Vec<Uuid>,
    pub members: Vec<TestMember>,
    random: StdRng,
}

impl Simulation {
    pub async fn start(seed: u64) -> Self {
        let end_date = "2027-03-23";
        let fixture =
            Fixture::start(json!({ "kind": "steps", "goal": 150, "endDate": end_date })).await;
        let mut challenge_ids = vec![fixture.challenge_id];
        for mut rules in [
            json!({ "kind": "steps", "goalType": "daily", "dailyTarget": 40, "goal": 2 }),
            json!({ "kind": "steps", "goalType": "shared", "dailyCap": 50, "startDate": "2027-03-13" }),
            json!({ "kind": "running", "goal": 100, "dailyCap": 75.5, "scoring": "teamAverage" }),
            json!({ "kind": "meditation", "goal": 100 }),
        ] {
            rules["endDate"] = json!(end_date);
            challenge_ids.push(fixture.add_challenge(rules).await);
        }
        let team_ids = vec![
            fixture.organization.team_id,
            fixture.add_team("Sales").await,
            fixture.add_team("Support").await,
        ];
        let mut members = Vec::new();
        for team_id in team_ids.iter().cycle().take(MEMBER_COUNT) {
            let member = fixture.app.create_member(*team_id, Role::Employee).await;
            for challenge_id in &challenge_ids {
                member.join_challenge(*challenge_id).await;
            }
            members.push(member);
        }
        Self {
            fixture,
            challenge_ids,
            team_ids,
            members,
            random: StdRng::seed_from_u64(seed),
        }
    }

    /// Applies random operations, an hour apart.
    pub async fn apply_operations(&mut self, operation_count: usize) {
        for _ in 0..operation_count {
            self.fixture.app.clock.advance(TimeDelta::hours(1));
            self.apply_operation().await;
        }
    }

    async fn apply_operation(&mut self) {
        let member = self.members.choose(&mut self.random).unwrap().clone();
        let challenge_id = *self.challenge_ids.choose(&mut self.random).unwrap();
        let challenge_path = format!("/challenges/{challenge_id}");
        match self.random.random_range(0..20) {
            0..7 => self.put_entry(&member, challenge_id).await,
            7..13 => self.sync_random_items(&member).await,
            13 => {
                member
                    .post_empty(&format!("{challenge_path}/leave"))
                    .await
                    .expect_status(200);
            }
            14 | 15 => member.join_challenge(challenge_id).await,
            16 => self.set_exclusion(&member, challenge_id).await,
            17 => {
                let team_id = *self.team_ids.choose(&mut self.random).unwrap();
                self.fixture.move_member(&member, team_id).await;
            }
            18 => {
                let time_zone = TIME_ZONES.choose(&mut self.random);
                member
                    .update_profile(json!({ "timeZone": time_zone }))
                    .await;
            }
            _ => {
                let goal = json!({ "goal": self.random.random_range(1..10) });
                self.fixture
                    .member
                    .patch(&challenge_path, goal)
                    .await
                    .expect_status(200);
            }
        }
    }

    /// One value in five is 0, which removes a manual entry.
    fn choose_value(&mut self) -> u32 {
        self.random.random_range(0..100_u32).saturating_sub(20)
    }

    async fn put_entry(&mut self, member: &TestMember, challenge_id: Uuid) {
        let date = self.fixture.app.get_date(self.random.random_range(-2..=1));
        let fields =
            json!({ "challengeId": challenge_id, "date": date, "value": self.choose_value() });
        let response = member
            .put("/entries", self.fixture.build_entry(&fields))
            .await;
        expect_success_or_date_error(&response);
    }

    async fn sync_random_items(&mut self, member: &TestMember) {
        let items: Vec<_> = (0..4).map(|_| self.build_sync_item()).collect();
        let deleted_id = format!("run-{}", self.random.random_range(0..12));
        let body =
            json!({ "source": "healthStore", "items": items, "deletedExternalIds": [deleted_id] });
        member.post("/sync", body).await.expect_status(200);
    }

    /// Draws ids from a small set, so that items replace each other and runs change date.
    fn build_sync_item(&mut self) -> Value {
        let date = self.fixture.app.get_date(self.random.random_range(-2..=1));
        let value = self.choose_value();
        let id_number = self.random.random_range(0..6);
        match *["steps", "meditation", "running"]
            .choose(&mut self.random)
            .unwrap()
        {
            "running" => {
                let start_hour = self.random.random_range(6..8);
                let km = f64::from(value) / 8.0;
                let mut run = build_run(&format!("run-{id_number}"), date, start_hour, km);
                // Another time zone can put the same start on another date.
                run["date"] = json!(date + TimeDelta::days(self.random.random_range(-1..=1)));
                run
            }
            kind => build_item(
                &format!("{kind}-{date}-{}", id_number % 2),
                kind,
                date,
                value,
            ),
        }
    }

    async fn set_exclusion(&mut self, member: &TestMember, challenge_id: Uuid) {
        let challenge = member.get_challenge(challenge_id).await;
        let path = format!(
            "/participations/{}/exclusion",
            challenge["participation"]["id"].as_str().unwrap()
        );
        let response = if self.random.random_bool(0.6) {
            self.fixture
                .member
                .put(&path, json!({ "reason": "Implausible values" }))
                .await
        } else {
            self.fixture.member.delete(&path).await
        };
        response.expect_status(204);
    }
}

/// A random date can be in the future, or outside the member's joined spans.
fn expect_success_or_date_error(response: &TestResponse) {
    if response.status != 200 {
        response.expect_field_error("date");
    }
}

#[tokio::test]
async fn totals_equal_a_recomputation_after_random_operations() {
    for seed in 1..=3 {
        println!("seed {seed}");
        let mut simulation = Simulation::start(seed).await;
        for _ in 0..4 {
            simulation.apply_operations(50).await;
            assert_totals_are_exact(&simulation.fixture.app).await;
        }
    }
}
