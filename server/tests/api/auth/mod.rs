mod account_deletion;
mod email_change;
mod magic_link;
mod passwords;
mod sessions;

use serde_json::{Value, json};

use crate::support::{CapturedMail, Client, TestApp, TestResponse};

const EMAIL: &str = "member@staff.example";
const PASSWORD: &str = "plum lantern orbit";

async fn request_sign_in_mail(app: &TestApp, email: &str) -> CapturedMail {
    app.build_anonymous_client()
        .post("/auth/magic", json!({ "email": email }))
        .await
        .expect_status(202);
    app.take_only_mail().await
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    app.build_anonymous_client()
        .post(
            "/auth/magic/verify",
            json!({ "email": email, "code": code }),
        )
        .await
}

/// Returns the tokens of a new session.
pub async fn sign_in_by_email(app: &TestApp, email: &str) -> Value {
    let mail = request_sign_in_mail(app, email).await;
    verify_code(app, email, mail.get_code())
        .await
        .expect_status(200)
}

pub fn build_client(app: &TestApp, tokens: &Value) -> Client {
    app.build_anonymous_client()
        .with_access_token(tokens["accessToken"].as_str().unwrap())
}

/// Returns a six-digit code that differs from the one in `mail`.
fn build_wrong_code(mail: &CapturedMail) -> &'static str {
    if mail.get_code() == "000000" {
        "000001"
    } else {
        "000000"
    }
}
