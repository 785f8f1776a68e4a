use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::Config;

/// The order of the variants is the order of a report's columns.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_metric", rename_all = "snake_case")]
pub enum ReportMetric {
    ParticipationRate,
    ActiveMembers,
    Totals,
    TopMembers,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_grouping", rename_all = "snake_case")]
pub enum ReportGrouping {
    Team,
    Challenge,
    Week,
}

impl ReportGrouping {
    /// The heading of the column that names each group.
    pub const fn heading(self) -> &'static str {
        match self {
            Self::Team => "Team",
            Self::Challenge => "Challenge",
            Self::Week => "Week",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_format", rename_all = "snake_case")]
pub enum ReportFormat {
    Csv,
    Pdf,
}

impl ReportFormat {
    const fn extension(self) -> &'static str {
        match self {
            Self::Csv => "csv",
            Self::Pdf => "pdf",
        }
    }

    pub const fn content_type(self) -> &'static str {
        match self {
            Self::Csv => "text/csv; charset=utf-8",
            Self::Pdf => "application/pdf",
        }
    }
}

#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    #[schema(min_items = 1)]
    pub metrics: Vec<ReportMetric>,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub group_by: ReportGrouping,
    pub format: ReportFormat,
}

/// A row of `reports`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportRecord {
    pub id: Uuid,
    pub metrics: Vec<ReportMetric>,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub group_by: ReportGrouping,
    pub format: ReportFormat,
    pub byte_count: i64,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

impl ReportRecord {
    /// The name to save the file under. It holds no text from users.
    pub fn get_file_name(&self) -> String {
        let grouping = self.group_by.heading().to_lowercase();
        format!(
            "tallywell-by-{grouping}-{}-to-{}.{}",
            self.from,
            self.to,
            self.format.extension()
        )
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    #[serde(flatten)]
    #[schema(inline)]
    record: ReportRecord,
    file_name: String,
    /// A request for it needs an HR admin's access token.
    file_url: String,
}

impl Report {
    pub fn new(record: ReportRecord, config: &Config) -> Self {
        let file_url = config.build_public_url(&format!("reports/{}/file", record.id));
        Self {
            file_name: record.get_file_name(),
            file_url,
            record,
        }
    }
}
