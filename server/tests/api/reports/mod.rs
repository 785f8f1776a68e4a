mod csv_content;
mod files;
mod pdf_content;
mod s3;

use serde_json::{Value, json};

use crate::support::{Client, PUBLIC_URL, TestApp, TestResponse};

/// Returns a request for every metric over the last seven days.
fn build_request(app: &TestApp, group_by: &str, format: &str) -> Value {
    json!({
        "metrics": ["participationRate", "activeMembers", "totals", "topMembers"],
        "from": app.get_date(-6),
        "to": app.get_date(0),
        "groupBy": group_by,
        "format": format,
    })
}

fn get_file_path(report: &Value) -> &str {
    report["fileUrl"]
        .as_str()
        .unwrap()
        .strip_prefix(PUBLIC_URL)
        .unwrap()
}

/// Creates a report and downloads its file.
async fn generate_file(hr: &Client, request: Value) -> TestResponse {
    let report = hr.post("/reports", request).await.expect_status(201);
    let response = hr.get(get_file_path(&report)).await;
    response.expect_status(200);
    response
}
