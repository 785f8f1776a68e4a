use std::{
    collections::HashSet,
    sync::atomic::{AtomicUsize, Ordering},
};

use chrono::NaiveDate;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{ProxyMode, request_sign_in_mail, start_challenge, start_smtp_proxy, wait_for_mails};
use crate::{
    scoring::assert_totals_are_exact,
    support::{EventStream, TestApp, wait_until},
};

const WRITER_COUNT: usize = 8;
const DATES_PER_WRITER: i64 = 10;
const WRITES_BEFORE_KILL: usize = 20;

#[tokio::test]
async fn acknowledged_entries_survive_sigkill_and_retries_count_once() {
    let app = TestApp::start_at_system_time().await;
    let organization = app.create_organization().await;
    let members = join_all((0..WRITER_COUNT).map(|_| app.create_employee(&organization))).await;
    let challenge_id = start_challenge(&app, &organization.hr, &members).await;
    let (mut killed, survivor) = tokio::join!(app.start_process(&[]), app.start_process(&[]));
    let killed_url = killed.base_url.clone();
    let acknowledged_count = AtomicUsize::new(0);
    let retried_count = AtomicUsize::new(0);
    let dates: Vec<NaiveDate> = (0..DATES_PER_WRITER)
        .map(|offset| app.get_date(-offset))
        .collect();

    // Like the app's queue, a writer resends an entry only if it got no response.
    let writers = join_all(members.iter().map(async |member| {
        for date in &dates {
            let entry = app.build_entry(challenge_id, *date, 10);
            let request = member
                .with_base_url(&killed_url)
                .build_request(Method::PUT, "/entries");
            if let Ok(response) = request.json(&entry).send().await {
                assert_eq!(response.status(), 200);
                acknowledged_count.fetch_add(1, Ordering::Relaxed);
            } else {
                member
                    .with_base_url(&survivor.base_url)
                    .put("/entries", entry)
                    .await
                    .expect_status(200);
                retried_count.fetch_add(1, Ordering::Relaxed);
            }
        }
    }));
    let kill_under_load = async {
        while acknowledged_count.load(Ordering::Relaxed) < WRITES_BEFORE_KILL {
            tokio::task::yield_now().await;
        }
        killed.kill().await;
    };
    tokio::join!(writers, kill_under_load);

    assert!(
        retried_count.into_inner() > 0,
        "the kill interrupted no write"
    );
    for member in &members {
        assert_eq!(
            member.get_challenge(challenge_id).await["participation"]["total"],
            100.0
        );
    }
    assert_totals_are_exact(&app).await;
}

#[tokio::test]
async fn stream_resumes_on_another_server_after_sigkill() {
    let app = TestApp::start_at_system_time().await;
    let member = app.create_organization().await.hr;
    let challenge_id = start_challenge(&app, &member, std::slice::from_ref(&member)).await;
    let (mut killed, survivor) = tokio::join!(app.start_process(&[]), app.start_process(&[]));
    let mut stream = EventStream::open(&member.with_base_url(&killed.base_url)).await;

    killed.kill().await;

    stream.read_remaining_event_types().await;
    let member = member.with_base_url(&survivor.base_url);
    let mut stream = EventStream::open(&member).await;
    app.log_entry(&member, challenge_id, 10).await;
    assert_eq!(
        stream.wait_for_event("standings").await["challengeId"],
        json!(challenge_id)
    );
}

#[tokio::test]
async fn running_and_queued_jobs_of_a_killed_server_run_once_on_another() {
    const JOB_COUNT: usize = 8;
    let app = TestApp::start_at_system_time().await;
    let (smtp_proxy, smtp_url) = start_smtp_proxy(&app, ProxyMode::Stall).await;
    let mut killed = app.start_process(&[("SMTP_URL", &smtp_url)]).await;
    for index in 0..JOB_COUNT {
        request_sign_in_mail(
            &killed.build_anonymous_client(),
            &format!("member{index}@staff.example"),
        )
        .await;
    }
    smtp_proxy.wait_for_connection().await;

    killed.kill().await;
    let mut survivor = app.start_process(&[]).await;

    let mut mails = wait_for_mails(&app, JOB_COUNT).await;
    survivor.terminate().await;
    mails.extend(app.smtp.take_mails());
    let recipients: HashSet<_> = mails.iter().map(|mail| &mail.to).collect();
    assert_eq!((mails.len(), recipients.len()), (JOB_COUNT, JOB_COUNT));
}

/// Whether a transaction that has stored results is waiting to write its notifications.
async fn is_results_job_blocked(app: &TestApp) -> bool {
    sqlx::query_scalar(
        "SELECT EXISTS (
            SELECT FROM pg_locks AS waiting JOIN pg_locks AS held USING (database, pid)
            WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
                AND waiting.relation = 'notifications'::regclass AND NOT waiting.granted
                AND held.relation = 'challenge_results'::regclass AND held.mode = 'RowExclusiveLock'
        )",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn job_killed_inside_its_transaction_applies_its_effect_once() {
    let app = TestApp::start_at_system_time().await;
    let member = app.create_organization().await.hr;
    let elapsed = chrono::TimeDelta::days(11);
    app.clock.advance(-elapsed);
    let challenge_id = app.publish_challenge(&member, json!({})).await;
    member.join_challenge(challenge_id).await;
    app.log_entry(&member, challenge_id, 10).await;
    app.clock.advance(elapsed);
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE notifications IN SHARE MODE")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let mut killed = app.start_process(&[]).await;
    wait_until("the job is inside its transaction", async || {
        is_results_job_blocked(&app).await
    })
    .await;

    killed.kill().await;
    blocker.rollback().await.unwrap();
    assert_eq!(app.count_table_rows("prizes").await, 0);
    // Makes the job's next run due now instead of within a minute.
    sqlx::query("DELETE FROM job_schedules")
        .execute(&app.pool)
        .await
        .unwrap();
    let mut survivor = app.start_process(&[]).await;
    wait_until("the results are recorded", async || {
        app.count_table_rows("challenge_results").await > 0
    })
    .await;
    survivor.terminate().await;

    for table in ["final_ranks", "prizes", "notifications"] {
        assert_eq!(app.count_table_rows(table).await, 1, "{table}");
    }
}

#[tokio::test]
async fn sigterm_ends_streams_and_exits_successfully() {
    let app = TestApp::start_at_system_time().await;
    let member = app.create_organization().await.hr;
    let mut server = app.start_process(&[]).await;
    let mut stream = EventStream::open(&member.with_base_url(&server.base_url)).await;

    let (exit_status, _) = tokio::join!(server.terminate(), stream.read_remaining_event_types());

    assert!(exit_status.success(), "{}", server.get_log());
}

#[tokio::test]
async fn sigterm_lets_a_running_job_finish() {
    let app = TestApp::start_at_system_time().await;
    let (smtp_proxy, smtp_url) = start_smtp_proxy(&app, ProxyMode::Stall).await;
    let mut server = app.start_process(&[("SMTP_URL", &smtp_url)]).await;
    request_sign_in_mail(&server.build_anonymous_client(), "member@staff.example").await;
    smtp_proxy.wait_for_connection().await;
    let client = server.build_anonymous_client();

    let resume_smtp = async {
        wait_until("the server stops listening", async || {
            client
                .build_request(Method::GET, "/health")
                .send()
                .await
                .is_err()
        })
        .await;
        smtp_proxy.set_mode(ProxyMode::Forward);
    };
    tokio::join!(server.terminate(), resume_smtp);

    assert_eq!(app.smtp.take_mails().len(), 1);
}

/// A server can die after a job's commit and before its acknowledgement, so any job can run again.
#[tokio::test]
async fn repeating_the_periodic_jobs_changes_no_row_and_sends_no_mail() {
    let app = TestApp::start().await;
    app.create_scenario().await;
    // By then a plan notice and more challenge results are due.
    app.clock.advance(chrono::TimeDelta::days(8));
    let rows_before = app.dump_rows().await;
    app.run_due_jobs().await;
    let rows_after_one_run = app.dump_rows().await;
    app.smtp.take_mails();

    app.run_due_jobs().await;

    assert_ne!(rows_after_one_run, rows_before);
    assert_eq!(app.dump_rows().await, rows_after_one_run);
    assert!(app.smtp.take_mails().is_empty());
}
