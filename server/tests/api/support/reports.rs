//! Reports, made and downloaded through the API.

use std::process::Command;

use serde_json::{Value, json};
use tempfile::NamedTempFile;

use super::{Client, PUBLIC_URL, TestApp, TestResponse};

impl TestApp {
    /// Returns a request for every metric over the last seven days.
    pub fn build_report_request(&self, group_by: &str, format: &str) -> Value {
        json!({
            "metrics": ["participationRate", "activeMembers", "totals", "topMembers"],
            "from": self.get_date(-6),
            "to": self.get_date(0),
            "groupBy": group_by,
            "format": format,
        })
    }
}

impl Client {
    /// Creates a report and downloads its file.
    pub async fn generate_report_file(&self, request: Value) -> TestResponse {
        let report = self.post("/reports", request).await.expect_status(201);
        let response = self.get(get_file_path(&report)).await;
        response.expect_status(200);
        response
    }
}

impl TestResponse {
    /// Returns the text of a PDF body, with a form feed after each page.
    pub fn extract_pdf_text(&self) -> String {
        let file = NamedTempFile::new().unwrap();
        std::fs::write(&file, &self.body).unwrap();
        let output = Command::new("pdftotext")
            .arg(file.path())
            .arg("-")
            .output()
            .expect("poppler-utils is not installed");
        assert!(output.status.success(), "{output:?}");
        String::from_utf8(output.stdout).unwrap()
    }
}

pub fn get_file_path(report: &Value) -> &str {
    report["fileUrl"]
        .as_str()
        .unwrap()
        .strip_prefix(PUBLIC_URL)
        .unwrap()
}
