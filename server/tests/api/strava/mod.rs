//! The mocked responses follow Strava's API reference.

mod authorization;
mod listing;
mod quota;
mod revocation;

use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{bearer_token, path, query_param},
};

use crate::support::{TestApp, TestMember, TestResponse};

const ACCESS_TOKEN: &str = "strava-access-token";
const WEBHOOK_SECRET: &str = "strava-webhook-secret";
/// Exceeds 32 bits.
const ATHLETE_ID: u64 = 9_000_000_001;

/// A server that is configured for a mocked Strava, and one member.
struct StravaFixture {
    app: TestApp,
    strava: MockServer,
    member: TestMember,
}

impl StravaFixture {
    async fn start() -> Self {
        // Not `MockServer::start`, whose pooled servers can receive an earlier test's requests.
        let strava = MockServer::builder().start().await;
        let app = TestApp::start_with(&[
            ("STRAVA_CLIENT_ID", "1234"),
            ("STRAVA_CLIENT_SECRET", "client-secret"),
            ("STRAVA_API_URL", &format!("{}/api/v3", strava.uri())),
            ("STRAVA_OAUTH_URL", &format!("{}/oauth", strava.uri())),
            ("STRAVA_WEBHOOK_SECRET", WEBHOOK_SECRET),
        ])
        .await;
        let member = app.create_organization().await.hr;
        Self {
            app,
            strava,
            member,
        }
    }

    /// Joins a challenge of `kind` that started three days ago.
    async fn join_challenge(&self, kind: &str) -> Uuid {
        self.app.clock.advance(chrono::TimeDelta::days(-3));
        let challenge_id = self
            .app
            .publish_challenge(&self.member, json!({ "kind": kind, "goal": 50 }))
            .await;
        self.member.join_challenge(challenge_id).await;
        self.app.clock.advance(chrono::TimeDelta::days(3));
        challenge_id
    }

    /// Replaces every mock with one that answers `request_path` with `response`.
    async fn mock_response(&self, request_path: &str, response: ResponseTemplate) {
        self.strava.reset().await;
        Mock::given(path(request_path))
            .respond_with(response)
            .mount(&self.strava)
            .await;
    }

    /// Answers the listing with `pages`, then with empty pages.
    async fn mock_pages(&self, pages: impl IntoIterator<Item = ResponseTemplate>) {
        self.strava.reset().await;
        let match_listing =
            || Mock::given(path("/api/v3/athlete/activities")).and(bearer_token(ACCESS_TOKEN));
        for (page_number, page) in (1..).zip(pages) {
            match_listing()
                .and(query_param("page", format!("{page_number}")))
                .respond_with(page)
                .mount(&self.strava)
                .await;
        }
        match_listing()
            .respond_with(build_json_response(&json!([])))
            .mount(&self.strava)
            .await;
    }

    async fn request_sync(&self) -> TestResponse {
        self.member
            .post(
                "/sync",
                json!({ "source": "strava", "accessToken": ACCESS_TOKEN }),
            )
            .await
    }

    async fn sync_activities(&self, activities: &[Value]) {
        self.mock_pages([build_json_response(&json!(activities))])
            .await;
        self.request_sync().await.expect_status(200);
    }

    async fn start_authorization(&self) -> url::Url {
        let authorization = self
            .member
            .post_empty("/strava/authorize")
            .await
            .expect_status(200);
        authorization["authorizationUrl"]
            .as_str()
            .unwrap()
            .parse()
            .unwrap()
    }

    /// Returns the parameters with which Strava would redirect after consent.
    async fn grant_scope(&self, scope: &str) -> Value {
        let url = self.start_authorization().await;
        let (_, state) = url.query_pairs().find(|(name, _)| name == "state").unwrap();
        self.mock_response("/oauth/token", build_token_response())
            .await;
        json!({ "code": "authorization-code", "state": state, "scope": scope })
    }

    /// Returns Strava's tokens.
    async fn connect_athlete(&self) -> Value {
        let redirect = self.grant_scope("read,activity:read_all").await;
        self.member
            .post("/strava/token", redirect)
            .await
            .expect_status(200)
    }

    async fn get_status(&self) -> Value {
        self.member.get_json("/connections").await["strava"]["status"].take()
    }

    async fn get_total(&self, challenge_id: Uuid) -> Value {
        self.member.get_challenge(challenge_id).await["participation"]["total"].take()
    }

    async fn get_last_request(&self) -> wiremock::Request {
        self.strava
            .received_requests()
            .await
            .unwrap()
            .pop()
            .unwrap()
    }
}

/// An hour-long activity that starts at the UTC time `start_date`, recorded in UTC.
fn build_activity(id: u64, sport_type: &str, meters: u32, start_date: &str) -> Value {
    json!({
        "id": id,
        "name": "Morning loop",
        "sport_type": sport_type,
        "distance": f64::from(meters),
        "elapsed_time": 3600,
        "start_date": start_date,
        "start_date_local": start_date,
        "start_latlng": [39.7392, -104.9903],
    })
}

fn build_run(id: u64, meters: u32) -> Value {
    build_activity(
        id,
        "Run",
        meters,
        &format!("2027-03-09T{:02}:00:00Z", id * 2),
    )
}

fn build_json_response(body: &Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

fn build_token_response() -> ResponseTemplate {
    build_json_response(&json!({
        "token_type": "Bearer",
        "access_token": ACCESS_TOKEN,
        "refresh_token": "strava-refresh-token",
        "expires_at": 1_804_701_600,
        "expires_in": 21_600,
        "athlete": { "id": ATHLETE_ID, "lastname": "Athlete-Surname" },
    }))
}

fn build_fault(status: u16, resource: &str, field: &str, code: &str) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(json!({
        "message": "Error",
        "errors": [{ "resource": resource, "field": field, "code": code }],
    }))
}
