//! The compiled `tallywell-server` binary, for tests of signals, logs, job workers and subcommands.

use std::{
    process::{ExitStatus, Stdio},
    sync::{Arc, Mutex},
};

use serde_json::Value;
use tallywell_server::clock::{Clock, SystemClock};
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};

use super::{Client, TestApp, WAIT_TIMEOUT, build_environment, wait_until};

/// A `serve` process on a loopback port, killed when this value is dropped.
pub struct ServerProcess {
    pub base_url: String,
    child: Child,
    log_lines: Arc<Mutex<Vec<String>>>,
    log_reader: JoinHandle<()>,
}

/// Returns the settings of a report store at the loopback `endpoint`. Explicit keys stop the S3
/// client from looking for credentials elsewhere.
pub fn build_s3_variables(endpoint: &str) -> Vec<(&str, &str)> {
    vec![
        ("REPORT_STORE_URL", "s3://bucket/prefix"),
        ("AWS_ENDPOINT", endpoint),
        ("AWS_ALLOW_HTTP", "true"),
        ("AWS_ACCESS_KEY_ID", "test"),
        ("AWS_SECRET_ACCESS_KEY", "test"),
    ]
}

/// Runs `command` and asserts that it exits with status 0.
pub async fn expect_success(command: &mut Command) {
    let output = command.output().await.unwrap();
    assert!(
        output.status.success(),
        "{}",
        String::from_utf8_lossy(&output.stderr)
    );
}

impl TestApp {
    /// Starts a server whose clock shows the system time, as a [`ServerProcess`]'s does.
    pub async fn start_at_system_time() -> Self {
        let app = Self::start().await;
        app.clock.set(&SystemClock.now().to_rfc3339());
        app
    }

    /// Returns a command for the binary that uses this app's database, SMTP server and store.
    pub fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_tallywell-server"));
        command
            .args(arguments)
            .env_clear()
            .envs(build_environment(
                &self.database.get_url(),
                self.smtp.address,
                self.report_directory.path(),
            ))
            .env("LISTEN_ADDRESS", "127.0.0.1:0")
            .kill_on_drop(true);
        command
    }

    /// Waits until the workers of the running processes have finished every job.
    pub async fn wait_for_workers(&self) {
        wait_until("no job is unfinished", async || {
            sqlx::query_scalar("SELECT NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')")
                .fetch_one(&self.pool)
                .await
                .unwrap()
        })
        .await;
    }

    /// Starts a process with additional environment variables and waits until it listens.
    pub async fn start_process(&self, variables: &[(&str, &str)]) -> ServerProcess {
        let mut command = self.build_command(&["serve"]);
        let mut child = command
            .envs(variables.iter().copied())
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let mut stderr = BufReader::new(child.stderr.take().unwrap()).lines();
        let log_lines = Arc::<Mutex<Vec<String>>>::default();
        let sink = log_lines.clone();
        let log_reader = tokio::spawn(async move {
            while let Ok(Some(line)) = stderr.next_line().await {
                sink.lock().unwrap().push(line);
            }
        });

        let mut process = ServerProcess {
            base_url: String::new(),
            child,
            log_lines,
            log_reader,
        };
        let listening = process.wait_for_log("listening").await;
        process.base_url = format!("http://{}", listening["address"].as_str().unwrap());
        process
    }
}

impl ServerProcess {
    pub fn build_anonymous_client(&self) -> Client {
        Client::new(&self.base_url)
    }

    pub fn get_log(&self) -> String {
        self.log_lines.lock().unwrap().join("\n")
    }

    /// Returns the first log record whose message is `message`.
    pub async fn wait_for_log(&self, message: &str) -> Value {
        let find_record = || {
            self.get_log()
                .lines()
                .filter_map(|line| serde_json::from_str::<Value>(line).ok())
                .find(|record| record["message"] == message)
        };
        wait_until(&format!("the server logs {message:?}"), async || {
            find_record().is_some() || self.log_reader.is_finished()
        })
        .await;
        find_record().unwrap_or_else(|| panic!("the server exited:\n{}", self.get_log()))
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM and waits for the exit and for the last log line.
    pub async fn terminate(&mut self) -> ExitStatus {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
        let exit = tokio::time::timeout(WAIT_TIMEOUT, self.child.wait()).await;
        wait_until("the log ends", async || self.log_reader.is_finished()).await;
        exit.expect("the server did not exit").unwrap()
    }
}
