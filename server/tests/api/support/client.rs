use std::sync::LazyLock;

use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;
use tallywell_server::state::AppState;
use uuid::Uuid;

/// Shared because building a client loads the system's certificates. It keeps no idle
/// connections, since each one belongs to the runtime of a single test.
static HTTP_CLIENT: LazyLock<reqwest::Client> = LazyLock::new(|| {
    reqwest::Client::builder()
        .no_proxy()
        .pool_max_idle_per_host(0)
        .redirect(reqwest::redirect::Policy::none())
        .timeout(super::WAIT_TIMEOUT)
        .build()
        .unwrap()
});

#[derive(Clone)]
enum Credentials {
    None,
    AccessToken(String),
    /// Signs a token for each request, so that a test can advance the clock freely.
    Session {
        state: AppState,
        account_id: Uuid,
        session_id: Uuid,
    },
}

#[derive(Clone)]
pub struct Client {
    base_url: String,
    credentials: Credentials,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        Self {
            base_url: base_url.to_owned(),
            credentials: Credentials::None,
        }
    }

    #[must_use]
    pub fn with_access_token(&self, access_token: &str) -> Self {
        Self {
            credentials: Credentials::AccessToken(access_token.to_owned()),
            ..self.clone()
        }
    }

    pub(super) fn with_session(&self, state: AppState, account_id: Uuid, session_id: Uuid) -> Self {
        Self {
            credentials: Credentials::Session {
                state,
                account_id,
                session_id,
            },
            ..self.clone()
        }
    }

    /// Returns a client with the same credentials for another server.
    #[must_use]
    pub fn with_base_url(&self, base_url: &str) -> Self {
        Self {
            base_url: base_url.to_owned(),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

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

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_empty(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path)).await
    }

    pub async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).form(fields)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = HTTP_CLIENT.request(method, format!("{}{path}", self.base_url));
        match &self.credentials {
            Credentials::None => request,
            Credentials::AccessToken(access_token) => request.bearer_auth(access_token),
            Credentials::Session {
                state,
                account_id,
                session_id,
            } => {
                let token = state.token_keys.issue_access_token(
                    *account_id,
                    *session_id,
                    state.clock.now(),
                );
                request.bearer_auth(token.unwrap())
            }
        }
    }
}

#[must_use]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap().into(),
        }
    }

    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Asserts the status and returns the JSON body, or null for any other body.
    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.get_text());
        serde_json::from_slice(&self.body).unwrap_or_default()
    }

    /// Asserts the status and `code` of a problem document and returns it.
    #[track_caller]
    pub fn expect_problem(&self, expected_status: u16, expected_code: &str) -> Value {
        let problem = self.expect_status(expected_status);
        assert_eq!(problem["code"], expected_code, "problem: {problem}");
        problem
    }

    /// Asserts a validation failure of `field` and returns its message.
    #[track_caller]
    pub fn expect_field_error(&self, field: &str) -> String {
        let problem = self.expect_problem(422, "validationFailed");
        let Some(message) = problem["errors"][field].as_str() else {
            panic!("no error for field {field}: {problem}");
        };
        message.to_owned()
    }
}

/// Returns the `id` field of a JSON object.
#[track_caller]
pub fn get_id(object: &Value) -> Uuid {
    object["id"]
        .as_str()
        .expect("the object has no id")
        .parse()
        .unwrap()
}

/// Returns the value at the JSON `pointer` in each element of `array`.
#[track_caller]
pub fn pluck_values(array: &Value, pointer: &str) -> Value {
    let elements = array.as_array().expect("the value is not an array");
    elements
        .iter()
        .map(|element| element.pointer(pointer).cloned().unwrap_or_default())
        .collect()
}
