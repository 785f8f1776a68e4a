use serde_json::json;
use tallywell_server::auth::Role;

use crate::support::{Client, TestApp};

async fn generate_pdf_text(app: &TestApp, hr: &Client, group_by: &str) -> String {
    hr.generate_report_file(app.build_report_request(group_by, "pdf"))
        .await
        .extract_pdf_text()
}

#[tokio::test]
async fn the_first_page_has_the_title_period_and_headline_figures() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    app.create_employee(&organization).await;
    let challenge_id = app
        .publish_challenge(&organization.hr, json!({ "kind": "steps" }))
        .await;
    organization.hr.join_challenge(challenge_id).await;
    app.log_entry(&organization.hr, challenge_id, 12_345).await;

    let text = generate_pdf_text(&app, &organization.hr, "week").await;

    for expected in [
        "Wellness report",
        "Acme Ops",
        "4 March 2027 – 10 March 2027",
        "50.0%",
        "12,345",
    ] {
        assert!(text.contains(expected), "{expected} is not in {text}");
    }
}

#[tokio::test]
async fn aliases_with_markup_or_in_other_scripts_print_as_typed() {
    let aliases = [
        "<b>#Fox*</b> \\ (x)",
        "Лиса",
        "Αλεπού",
        "Nguyễn",
        "שועל",
        "ثعلب",
        "नमक",
        "蓝狐",
        "きつね",
        "여우",
        "🦊",
    ];
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let challenge_id = app.publish_challenge(&organization.hr, json!({})).await;
    for (index, alias) in aliases.iter().enumerate() {
        let team_id = app
            .create_team(organization.id, &format!("Team {index}"))
            .await;
        let member = app
            .create_member_with_alias(team_id, Role::Employee, alias)
            .await;
        member.join_challenge(challenge_id).await;
        app.log_entry(&member, challenge_id, 20).await;
    }

    let text = generate_pdf_text(&app, &organization.hr, "team").await;

    for alias in aliases {
        assert!(text.contains(alias), "{alias} is not in {text}");
    }
}

#[tokio::test]
async fn a_long_table_continues_under_its_header_on_the_next_page() {
    let app = TestApp::start().await;
    let organization = app.create_organization().await;
    let team_names: Vec<_> = (10..50).map(|number| format!("Team {number}")).collect();
    for name in &team_names {
        app.create_team(organization.id, name).await;
    }

    let text = generate_pdf_text(&app, &organization.hr, "team").await;

    let pages: Vec<_> = text.split_terminator('\u{c}').collect();
    assert_eq!(pages.len(), 2);
    assert!(pages.iter().all(|page| page.contains("Rate")));
    assert!(
        team_names
            .iter()
            .all(|name| text.matches(name).count() == 1)
    );
}

#[tokio::test]
async fn a_period_without_challenges_has_a_notice() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;

    let text = generate_pdf_text(&app, &hr, "challenge").await;

    assert!(text.contains("No challenge ran in this period."), "{text}");
}

#[tokio::test]
async fn a_truncated_top_members_table_states_its_row_counts() {
    let app = TestApp::start().await;
    let hr = app.create_organization().await.hr;
    let challenge_id = app.publish_challenge(&hr, json!({})).await;
    app.insert_single_member_teams(challenge_id, 1_001).await;
    sqlx::query("UPDATE participations SET total = 1")
        .execute(&app.pool)
        .await
        .unwrap();

    let text = generate_pdf_text(&app, &hr, "team")
        .await
        .replace('\n', " ");

    assert!(text.contains("These are the first 1,000 of 1,001 rows"));
    assert_eq!(text.matches("Ten Pages a Day").count(), 1_000);
}
