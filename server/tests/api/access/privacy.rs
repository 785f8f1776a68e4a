use serde_json::{Value, json};

use super::samples::build_samples;
use crate::support::{EventStream, ServerProcess, TestApp};

/// The domain of every account in the tests.
const EMAIL_MARKER: &str = "@staff.example";
/// These return the caller's own address.
const OWN_ACCOUNT_OPERATION_IDS: [&str; 2] = ["get_me", "update_me"];

/// Everything that a server process produced while each role called each operation.
struct FullRun {
    aliases: [String; 3],
    /// Each with its operation id and its caller's address. The report download is among them.
    responses: Vec<(String, String, String)>,
    pdf_text: String,
    /// What the event streams of all three roles delivered.
    events: Vec<Value>,
    mail_texts: Vec<String>,
    /// The link token, the password and the session tokens of a sign-in.
    secrets: Vec<String>,
    log: String,
}

impl FullRun {
    fn has_alias(&self, text: &str) -> bool {
        self.aliases.iter().any(|alias| text.contains(alias))
    }
}

async fn perform_full_run() -> FullRun {
    let app = TestApp::start_at_system_time().await;
    let scenario = app.create_scenario().await;
    let samples = build_samples(&app, &scenario).await;
    let mut server = app
        .start_process(&[("RUST_LOG", "info,tallywell_server=trace")])
        .await;
    let members = [
        &scenario.employee,
        &scenario.leader,
        &scenario.organization.hr,
    ];

    let secrets = sign_in(&app, &server, &scenario.employee.account.email).await;
    let mut streams = Vec::new();
    for member in members {
        streams.push(EventStream::open(&member.with_base_url(&server.base_url)).await);
    }
    let pdf = scenario
        .organization
        .hr
        .with_base_url(&server.base_url)
        .generate_report_file(app.build_report_request("challenge", "pdf"))
        .await;
    let mut responses = Vec::new();
    for member in members {
        let client = member.with_base_url(&server.base_url);
        for sample in &samples {
            let body = sample.send(&client).await.get_text();
            responses.push((
                sample.operation.id.clone(),
                member.account.email.clone(),
                body,
            ));
        }
    }
    app.wait_for_workers().await;
    server.terminate().await;
    let mut events = Vec::new();
    for stream in &mut streams {
        events.extend(stream.read_remaining_events().await);
    }

    FullRun {
        pdf_text: pdf.extract_pdf_text(),
        events,
        aliases: members.map(|member| member.alias.clone()),
        responses,
        mail_texts: app
            .smtp
            .take_mails()
            .into_iter()
            .map(|mail| mail.text)
            .collect(),
        secrets,
        log: server.get_log(),
    }
}

/// Signs in by link, then attempts a password. Returns the secrets that this involved.
async fn sign_in(app: &TestApp, server: &ServerProcess, email: &str) -> Vec<String> {
    let client = server.build_anonymous_client();
    client
        .post("/auth/magic", json!({ "email": email }))
        .await
        .expect_status(202);
    app.wait_for_workers().await;
    let mail = app
        .smtp
        .take_mails()
        .into_iter()
        .find(|mail| mail.to == email)
        .unwrap();
    client.get(mail.get_link_path()).await.expect_status(200);
    let token = mail.get_link_path().strip_prefix("/sign-in/").unwrap();
    let session = client
        .post("/auth/magic/verify", json!({ "token": token }))
        .await
        .expect_status(200);
    let password = "plum lantern orbit";
    client
        .post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
        .expect_status(401);
    let [access_token, refresh_token] =
        ["accessToken", "refreshToken"].map(|name| session[name].as_str().unwrap());
    [token, password, access_token, refresh_token]
        .map(str::to_owned)
        .into()
}

#[tokio::test]
async fn no_response_or_report_pairs_an_address_with_an_alias() {
    let run = perform_full_run().await;

    for (operation_id, caller_email, body) in &run.responses {
        let is_own_account = OWN_ACCOUNT_OPERATION_IDS.contains(&operation_id.as_str());
        let body = if is_own_account {
            body.replace(caller_email, "")
        } else {
            body.clone()
        };
        assert!(
            !(body.contains(EMAIL_MARKER) && run.has_alias(&body)),
            "{operation_id}: {body}"
        );
    }
    assert!(run.responses.iter().any(|(operation_id, _, body)| operation_id == "download_report" && run.has_alias(body)));
    assert!(
        run.has_alias(&run.pdf_text) && !run.pdf_text.contains(EMAIL_MARKER),
        "{}",
        run.pdf_text
    );
}

#[tokio::test]
async fn no_stream_event_holds_an_address_or_an_alias() {
    let run = perform_full_run().await;

    assert!(run.events.iter().any(|event| event["type"] == "challenge"));
    for event in run.events.iter().map(Value::to_string) {
        assert!(
            !event.contains(EMAIL_MARKER) && !run.has_alias(&event),
            "{event}"
        );
    }
}

#[tokio::test]
async fn no_mail_holds_an_alias() {
    let run = perform_full_run().await;

    assert!(!run.mail_texts.is_empty());
    for text in &run.mail_texts {
        assert!(!run.has_alias(text), "{text}");
    }
}

#[tokio::test]
async fn log_holds_no_address_alias_or_secret() {
    let run = perform_full_run().await;

    assert!(run.log.contains(r#""route":"/sign-in/{token}""#));
    let forbidden_texts = run.aliases.iter().chain(&run.secrets).map(String::as_str);
    for text in forbidden_texts.chain([EMAIL_MARKER, "strava-token"]) {
        assert!(!run.log.contains(text), "the log holds {text}");
    }
}

#[tokio::test]
async fn sent_mail_leaves_its_address_in_no_table() {
    let app = TestApp::start_at_system_time().await;
    let server = app.start_process(&[]).await;
    let hr = app
        .create_organization()
        .await
        .hr
        .with_base_url(&server.base_url);

    hr.post("/invitations", json!({ "text": "invited@staff.example" }))
        .await
        .expect_status(202);
    app.wait_for_workers().await;

    assert_eq!(app.smtp.take_mails().len(), 1);
    assert_eq!(
        app.find_tables_containing("invited@staff.example").await,
        [] as [&str; 0]
    );
}
