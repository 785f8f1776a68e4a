use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "content_kind", rename_all = "snake_case")]
pub enum ContentKind {
    Alias,
    /// A team's name.
    Team,
    /// A challenge's title, description and prize.
    Challenge,
    /// A question with its options.
    QuizQuestion,
    Announcement,
}

/// A row of `reportable_content`.
pub struct Content {
    pub id: Uuid,
    pub kind: ContentKind,
    pub challenge_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportContentRequest {
    pub kind: ContentKind,
    /// The id of the member, team, challenge, question or announcement.
    pub target_id: Uuid,
}

/// The open reports of one alias or text. It names no reporter.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentReport {
    /// The `targetId` that was reported.
    pub id: Uuid,
    pub kind: ContentKind,
    /// The text as it reads now, with one line for each of its parts.
    pub text: String,
    pub report_count: i64,
    pub first_reported_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ModerationAction {
    /// Deletes an announcement, and replaces any other text with a neutral one.
    Remove,
    /// Keeps the text.
    Dismiss,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ResolveContentReportRequest {
    pub action: ModerationAction,
}
