//! What an editor sets on a challenge: the request bodies that create and change it.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{Challenge, ChallengeKind, ChallengeScope, GoalType, Scoring};
use crate::http::deserialize_present;
use crate::quizzes::Question;

/// The editable fields of a challenge.
#[derive(Clone, Debug, PartialEq)]
pub struct ChallengeDefinition {
    pub title: String,
    pub description: Option<String>,
    pub prize: Option<String>,
    pub kind: ChallengeKind,
    pub goal_type: GoalType,
    pub goal: Decimal,
    pub daily_target: Option<Decimal>,
    pub daily_cap: Option<Decimal>,
    pub scope: ChallengeScope,
    pub scoring: Scoring,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub questions: Vec<Question>,
}

impl ChallengeDefinition {
    pub fn from_challenge(challenge: &Challenge, questions: Vec<Question>) -> Self {
        Self {
            title: challenge.title.clone(),
            description: challenge.description.clone(),
            prize: challenge.prize.clone(),
            kind: challenge.kind,
            goal_type: challenge.goal_type,
            goal: challenge.goal,
            daily_target: challenge.daily_target,
            daily_cap: challenge.daily_cap,
            scope: challenge.scope,
            scoring: challenge.scoring,
            start_date: challenge.start_date,
            end_date: challenge.end_date,
            questions,
        }
    }

    /// The JSON names of the fields whose values differ from those of `other`.
    pub fn list_changed_fields(&self, other: &Self) -> Vec<&'static str> {
        let comparisons = [
            ("title", self.title == other.title),
            ("description", self.description == other.description),
            ("prize", self.prize == other.prize),
            ("kind", self.kind == other.kind),
            ("goalType", self.goal_type == other.goal_type),
            ("goal", self.goal == other.goal),
            ("dailyTarget", self.daily_target == other.daily_target),
            ("dailyCap", self.daily_cap == other.daily_cap),
            ("scope", self.scope == other.scope),
            ("scoring", self.scoring == other.scoring),
            ("startDate", self.start_date == other.start_date),
            ("endDate", self.end_date == other.end_date),
            ("questions", self.questions == other.questions),
        ];
        comparisons
            .into_iter()
            .filter(|(_, is_equal)| !is_equal)
            .map(|(field, _)| field)
            .collect()
    }
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateChallengeRequest {
    #[schema(min_length = 3, max_length = 60)]
    title: String,
    #[schema(max_length = 500)]
    description: Option<String>,
    #[schema(max_length = 120)]
    prize: Option<String>,
    kind: ChallengeKind,
    /// The default is `total`.
    goal_type: Option<GoalType>,
    /// The score to reach. Under a daily goal, it is a number of days.
    goal: Decimal,
    /// The value that puts a date on target. A daily goal needs it, and no other takes it.
    daily_target: Option<Decimal>,
    /// The most that one date counts for one member.
    daily_cap: Option<Decimal>,
    /// A `team` challenge belongs to the caller's team. Only an HR admin can choose `org`.
    scope: ChallengeScope,
    scoring: Scoring,
    start_date: NaiveDate,
    end_date: NaiveDate,
    /// A quiz needs them, and no other kind takes them.
    #[schema(max_items = 50)]
    questions: Option<Vec<Question>>,
    /// Whether to publish the challenge at once. The default stores a draft.
    pub publish: Option<bool>,
}

impl From<CreateChallengeRequest> for ChallengeDefinition {
    fn from(request: CreateChallengeRequest) -> Self {
        Self {
            title: request.title,
            description: request.description,
            prize: request.prize,
            kind: request.kind,
            goal_type: request.goal_type.unwrap_or_default(),
            goal: request.goal,
            daily_target: request.daily_target,
            daily_cap: request.daily_cap,
            scope: request.scope,
            scoring: request.scoring,
            start_date: request.start_date,
            end_date: request.end_date,
            questions: request.questions.unwrap_or_default(),
        }
    }
}

/// An absent field keeps its value. `null` clears an optional one.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(clippy::option_option, reason = "an absent field differs from null")]
pub struct UpdateChallengeRequest {
    title: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    description: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    prize: Option<Option<String>>,
    kind: Option<ChallengeKind>,
    goal_type: Option<GoalType>,
    goal: Option<Decimal>,
    #[serde(default, deserialize_with = "deserialize_present")]
    daily_target: Option<Option<Decimal>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    daily_cap: Option<Option<Decimal>>,
    scope: Option<ChallengeScope>,
    scoring: Option<Scoring>,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    questions: Option<Vec<Question>>,
}

impl UpdateChallengeRequest {
    pub fn apply_to(self, current: ChallengeDefinition) -> ChallengeDefinition {
        let kind = self.kind.unwrap_or(current.kind);
        let kept_questions = if kind == ChallengeKind::Quiz {
            current.questions
        } else {
            Vec::new()
        };
        ChallengeDefinition {
            title: self.title.unwrap_or(current.title),
            description: self.description.unwrap_or(current.description),
            prize: self.prize.unwrap_or(current.prize),
            kind,
            goal_type: self.goal_type.unwrap_or(current.goal_type),
            goal: self.goal.unwrap_or(current.goal),
            daily_target: self.daily_target.unwrap_or(current.daily_target),
            daily_cap: self.daily_cap.unwrap_or(current.daily_cap),
            scope: self.scope.unwrap_or(current.scope),
            scoring: self.scoring.unwrap_or(current.scoring),
            start_date: self.start_date.unwrap_or(current.start_date),
            end_date: self.end_date.unwrap_or(current.end_date),
            questions: self.questions.unwrap_or(kept_questions),
        }
    }
}
