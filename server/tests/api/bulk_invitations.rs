use std::fmt::Write;

use chrono::TimeDelta;
use serde_json::{Value, json};
use tallywell_server::billing::extend_subscription;

use crate::support::{CapturedMail, Client, TestApp, TestResponse, get_id, pluck_values};

const ADDRESS: &str = "invitee@staff.example";

async fn preview_list(hr: &Client, text: &str) -> TestResponse {
    hr.post("/invitations/preview", json!({ "text": text }))
        .await
}

async fn send_list(hr: &Client, text: &str) -> TestResponse {
    hr.post("/invitations", json!({ "text": text })).await
}

fn build_list(row_count: usize, row_suffix: &str) -> String {
    (0..row_count).fold(String::new(), |mut text, index| {
        writeln!(text, "invitee{index}@staff.example{row_suffix}").unwrap();
        text
    })
}

fn get_invite_code(mail: &CapturedMail) -> Value {
    json!(mail.get_link_path().strip_prefix("/invite/").unwrap())
}

#[tokio::test]
async fn preview_reports_invitees_new_teams_and_errors_by_row() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let text = "Email,Team\na@staff.example,general\n\nb.staff.example,Legal\nc@staff.example,Sales\nC@staff.example,SALES";

    let preview = preview_list(&hr, text).await.expect_status(200);

    let expected = json!({
        "invitationCount": 2,
        "invitees": [
            { "row": 2, "email": "a@staff.example", "teamName": "general" },
            { "row": 5, "email": "c@staff.example", "teamName": "Sales" },
        ],
        "duplicateCount": 1,
        "newTeamNames": ["Sales"],
        "errorCount": 1,
        "errors": [{ "row": 4, "message": "“b.staff.example” isn’t an e-mail address." }],
        "dailyLimit": 500,
    });
    assert_eq!(preview, expected);
}

#[tokio::test]
async fn preview_stores_and_sends_nothing() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    preview_list(&hr, "a@staff.example,Sales")
        .await
        .expect_status(200);

    assert_eq!(
        pluck_values(&hr.get_json("/teams").await["items"], "/name"),
        json!(["General"])
    );
    assert!(app.take_mails().await.is_empty());
}

#[tokio::test]
async fn each_invitation_preselects_its_team_which_is_created_if_missing() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let account = app.create_account().await;

    send_list(
        &hr,
        "general@staff.example,GENERAL\nsales@staff.example,Sales",
    )
    .await
    .expect_status(202);

    let mut mails = app.take_mails().await;
    mails.sort_by(|first, second| first.to.cmp(&second.to));
    let mut team_ids = Vec::new();
    for mail in &mails {
        team_ids.push(
            account
                .look_up_invite(&get_invite_code(mail))
                .await
                .expect_status(200)["teamId"]
                .take(),
        );
    }
    let teams = hr.get_json("/teams").await;
    assert_eq!(
        pluck_values(&teams["items"], "/name"),
        json!(["General", "Sales"])
    );
    assert_eq!(pluck_values(&teams["items"], "/id"), json!(team_ids));
}

#[tokio::test]
async fn sending_skips_invalid_rows() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let batch = send_list(&hr, &format!("{ADDRESS}\nnot an address"))
        .await
        .expect_status(202);

    assert_eq!(batch["invitationCount"], 1);
    assert_eq!(app.take_only_mail().await.to, ADDRESS);
}

#[tokio::test]
async fn list_without_a_valid_address_is_refused() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    send_list(&hr, "invitee@").await.expect_field_error("text");
}

#[tokio::test]
async fn invitation_admits_one_member() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    send_list(&organization.hr, ADDRESS)
        .await
        .expect_status(202);
    let code = get_invite_code(&app.take_only_mail().await);

    app.create_account()
        .await
        .join_organization(&code, "BlueFox", organization.team_id)
        .await
        .expect_status(201);

    app.create_account()
        .await
        .look_up_invite(&code)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn hr_cannot_see_that_an_invitation_was_accepted() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let hr = &organization.hr;
    let get_hr_view = async || {
        let overview = hr.get_json("/organizations/current/overview").await;
        json!([
            hr.get_json("/invitations").await,
            hr.get_json("/invites").await,
            overview["activeInviteCount"]
        ])
    };
    send_list(hr, ADDRESS).await.expect_status(202);
    let code = get_invite_code(&app.take_only_mail().await);
    let view_before = get_hr_view().await;

    app.create_account()
        .await
        .join_organization(&code, "BlueFox", organization.team_id)
        .await
        .expect_status(201);

    assert_eq!(get_hr_view().await, view_before);
}

#[tokio::test]
async fn no_table_holds_an_address_after_sending_and_unsubscribing() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, ADDRESS).await.expect_status(202);

    app.unsubscribe_from(&app.take_only_mail().await).await;

    assert_eq!(app.find_tables_containing(ADDRESS).await, [] as [&str; 0]);
}

#[tokio::test]
async fn unsubscribed_address_is_skipped_without_telling_hr() {
    let app = TestApp::start().await;
    let first_hr = app.create_organization().await.hr;
    let second_hr = app.create_organization().await.hr;
    send_list(&first_hr, ADDRESS).await.expect_status(202);
    app.unsubscribe_from(&app.take_only_mail().await).await;

    let batch = send_list(&second_hr, &ADDRESS.to_uppercase())
        .await
        .expect_status(202);

    assert_eq!(batch["invitationCount"], 1);
    assert!(app.take_mails().await.is_empty());
}

#[tokio::test]
async fn sending_enqueues_a_job_for_an_unsubscribed_address_too() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, ADDRESS).await.expect_status(202);
    app.unsubscribe_from(&app.take_only_mail().await).await;

    send_list(&hr, ADDRESS).await.expect_status(202);

    assert_eq!(app.count_table_rows("apalis.jobs").await, 1);
}

#[tokio::test]
async fn organization_name_stays_text_in_the_mail() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    hr.patch("/organizations/current", json!({ "name": "<b>R&D</b>" }))
        .await
        .expect_status(200);

    send_list(&hr, ADDRESS).await.expect_status(202);

    let mail = app.take_only_mail().await;
    assert_eq!(mail.subject, "Join <b>R&D</b> on Tallywell");
    assert!(!mail.html.contains("<b>"));
}

#[tokio::test]
async fn revoking_a_batch_disables_its_codes() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let batch = send_list(&hr, ADDRESS).await.expect_status(202);
    let code = get_invite_code(&app.take_only_mail().await);

    hr.delete(&format!("/invitations/{}", get_id(&batch)))
        .await
        .expect_status(204);

    app.create_account()
        .await
        .look_up_invite(&code)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn invites_are_deleted_after_thirty_days_and_their_batch_stays() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, ADDRESS).await.expect_status(202);

    app.clock.advance(TimeDelta::days(30));
    app.run_due_jobs().await;

    assert_eq!(app.count_table_rows("invites").await, 0);
    assert_eq!(
        hr.get_json("/invitations").await["items"][0]["invitationCount"],
        1
    );
}

#[tokio::test]
async fn list_above_the_trial_limit_names_the_limit() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let message = send_list(&hr, &build_list(501, ""))
        .await
        .expect_field_error("text");

    assert!(message.contains("500 invitations a day"), "{message}");
}

#[tokio::test]
async fn trial_limit_spans_batches() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, &build_list(500, ""))
        .await
        .expect_status(202);

    send_list(&hr, ADDRESS)
        .await
        .expect_problem(429, "rateLimited");
}

#[tokio::test]
async fn trial_limit_resets_after_a_day() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, &build_list(500, ""))
        .await
        .expect_status(202);

    app.clock.advance(TimeDelta::days(1));

    send_list(&hr, ADDRESS).await.expect_status(202);
}

#[tokio::test]
async fn new_organization_does_not_reset_the_trial_limit() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    send_list(&hr, &build_list(500, ""))
        .await
        .expect_status(202);

    hr.delete("/organizations/current").await.expect_status(204);
    hr.post(
        "/organizations",
        json!({ "name": "Second", "timeZone": "UTC" }),
    )
    .await
    .expect_status(201);

    send_list(&hr, ADDRESS)
        .await
        .expect_problem(429, "rateLimited");
}

#[tokio::test]
async fn expired_plan_cannot_send() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    app.clock.advance(TimeDelta::days(14));

    send_list(&hr, ADDRESS)
        .await
        .expect_problem(403, "planExpired");
}

#[tokio::test]
async fn subscriber_sends_ten_thousand_rows_of_a_wide_export() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    extend_subscription(&app.pool, organization.id, app.get_date(365), app.now())
        .await
        .unwrap();
    let text = format!(
        "Email,Notes\n{}",
        build_list(10_000, &format!(",{}", "x".repeat(150)))
    );

    let batch = send_list(&organization.hr, &text).await.expect_status(202);

    assert_eq!(batch["invitationCount"], 10_000);
    assert_eq!(app.count_table_rows("apalis.jobs").await, 10_000);
}

#[tokio::test]
async fn list_above_ten_thousand_rows_is_refused() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let message = preview_list(&hr, &build_list(10_001, ""))
        .await
        .expect_field_error("text");

    assert_eq!(
        message,
        "A list can have at most 10,000 rows. Send it in parts."
    );
}

#[tokio::test]
async fn utf16_file_gets_a_message_that_names_the_encoding() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let bytes: Vec<u8> = ADDRESS.encode_utf16().flat_map(u16::to_le_bytes).collect();

    let message = preview_list(&hr, &String::from_utf8_lossy(&bytes))
        .await
        .expect_field_error("text");

    assert!(message.contains("UTF-8"), "{message}");
}

#[tokio::test]
async fn oversized_list_gets_a_message_that_names_the_limit() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let response = preview_list(&hr, &"x".repeat(4 * 1024 * 1024)).await;

    let problem = response.expect_problem(413, "bodyTooLarge");
    assert!(
        problem["detail"].as_str().unwrap().contains("4 MB"),
        "{problem}"
    );
}
