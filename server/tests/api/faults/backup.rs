use tokio::process::Command;

use crate::support::{TestApp, TestDatabase, expect_success};

#[tokio::test]
async fn restored_dump_gives_the_same_standings() {
    let app = TestApp::start_at_system_time().await;
    let scenario = app.create_scenario().await;
    let restored_database = TestDatabase::create_empty().await;
    let restored_url = restored_database.get_url();
    let dump = tempfile::NamedTempFile::new().unwrap();
    let dump_path = dump.path().to_str().unwrap();

    expect_success(Command::new("pg_dump").args([
        "--format=custom",
        "--file",
        dump_path,
        app.database.get_url().as_str(),
    ]))
    .await;
    expect_success(Command::new("pg_restore").args([
        "--no-owner",
        "--dbname",
        restored_url.as_str(),
        dump_path,
    ]))
    .await;

    let restored_server = app
        .start_process(&[("DATABASE_URL", restored_url.as_str())])
        .await;
    let path = format!("/challenges/{}/leaderboard", scenario.challenge_id);
    let original = scenario.employee.get_json(&path).await;
    let restored = scenario
        .employee
        .with_base_url(&restored_server.base_url)
        .get(&path)
        .await
        .expect_status(200);
    assert_eq!(
        original["individuals"]["items"].as_array().unwrap().len(),
        3
    );
    for field in ["individuals", "teams", "currentMember"] {
        assert_eq!(restored[field], original[field]);
    }
}
