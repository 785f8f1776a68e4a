//! The rules that a challenge's definition, and an edit of it, must meet.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::definition::ChallengeDefinition;
use super::queries::ChallengeUsage;
use super::{ChallengeKind, ChallengeState, GoalType};
use crate::error::{ApiResult, FieldErrors};
use crate::quantity::format_quantity;
use crate::quizzes::validate_questions;
use crate::validation::{validate_date, validate_multiline_text, validate_text};

const TITLE_LENGTH: RangeInclusive<usize> = 3..=60;
const DESCRIPTION_LENGTH: RangeInclusive<usize> = 0..=500;
const PRIZE_LENGTH: RangeInclusive<usize> = 0..=120;
const MAX_DAY_COUNT: i64 = 366;
const MAX_GOAL: i64 = 1_000_000_000_000;
const MAX_DECIMAL_PLACES: u32 = 2;

/// Returns `definition` with its text trimmed. `today` is the organization's current date.
pub fn validate_definition(
    definition: &ChallengeDefinition,
    today: NaiveDate,
) -> ApiResult<ChallengeDefinition> {
    let mut errors = FieldErrors::default();
    let title = errors.check(
        "title",
        validate_text(&definition.title, "Title", TITLE_LENGTH),
    );
    let description = omit_blank(definition.description.as_deref()).map(|text| {
        errors.check(
            "description",
            validate_multiline_text(text, "Description", DESCRIPTION_LENGTH),
        )
    });
    let prize = omit_blank(definition.prize.as_deref())
        .map(|text| errors.check("prize", validate_text(text, "Prize", PRIZE_LENGTH)));
    let day_count = validate_dates(definition, today, &mut errors);

    let questions = if let Some(daily_limit) = definition.kind.daily_limit() {
        validate_daily_amounts(definition, daily_limit, &mut errors);
        validate_activity_goal(definition, day_count, &mut errors);
        Vec::new()
    } else {
        validate_quiz_goal(definition, &mut errors);
        validate_questions(&definition.questions, &mut errors)
    };
    if definition.kind != ChallengeKind::Quiz && !definition.questions.is_empty() {
        errors.add("questions", "Only a quiz has questions.");
    }
    if definition.goal_type != GoalType::Daily && definition.daily_target.is_some() {
        errors.add("dailyTarget", "Only a daily goal has a daily target.");
    }

    errors.into_result()?;
    Ok(ChallengeDefinition {
        title,
        description,
        prize,
        questions,
        ..definition.clone()
    })
}

/// Refuses each of `changed_fields` that the challenge's state or its participants have fixed.
pub fn ensure_fields_are_editable(
    changed_fields: &[&'static str],
    state: ChallengeState,
    usage: &ChallengeUsage,
) -> ApiResult<()> {
    // A member in a time zone ahead of the organization's can have entries before it is active.
    let has_started = state == ChallengeState::Active || usage.has_entries;
    let mut errors = FieldErrors::default();
    for &field in changed_fields {
        if has_started && !matches!(field, "title" | "goal") {
            errors.add(
                field,
                "Only the title and goal of an active challenge can be edited.",
            );
        } else if usage.has_participants && matches!(field, "kind" | "scope") {
            // Members agreed to share one kind of activity with one audience.
            errors.add(field, "This can't be changed after people have joined.");
        }
    }
    errors.into_result()
}

fn omit_blank(text: Option<&str>) -> Option<&str> {
    text.filter(|text| !text.trim().is_empty())
}

/// Returns the number of dates in the challenge, if they are valid.
fn validate_dates(
    definition: &ChallengeDefinition,
    today: NaiveDate,
    errors: &mut FieldErrors,
) -> Option<i64> {
    let start_date = errors.check("startDate", validate_date(definition.start_date).map(Some));
    let end_date = errors.check("endDate", validate_date(definition.end_date).map(Some))?;
    let day_count = (end_date - start_date?).num_days() + 1;
    let result = if day_count < 1 {
        Err("The end date can't be before the start date.".to_owned())
    } else if end_date < today {
        Err("The end date can't be in the past.".to_owned())
    } else if day_count > MAX_DAY_COUNT {
        Err(format!("A challenge lasts at most {MAX_DAY_COUNT} days."))
    } else {
        Ok(Some(day_count))
    };
    errors.check("endDate", result)
}

fn validate_daily_amounts(
    definition: &ChallengeDefinition,
    daily_limit: Decimal,
    errors: &mut FieldErrors,
) {
    let metric = definition.kind.metric();
    let range = AmountRange {
        max: daily_limit,
        is_integer: metric.is_integer(),
        unit: metric.unit(),
    };
    let daily_cap = definition
        .daily_cap
        .and_then(|cap| errors.check("dailyCap", range.check(cap, "Daily cap").map(Some)));
    if definition.goal_type != GoalType::Daily {
        return;
    }
    let daily_target = range.check(definition.daily_target.unwrap_or_default(), "Daily target");
    if let Some((target, cap)) = errors
        .check("dailyTarget", daily_target.map(Some))
        .zip(daily_cap)
        && target > cap
    {
        let cap = format_quantity(cap);
        errors.add(
            "dailyTarget",
            format!(
                "The daily cap of {cap} {} puts this target out of reach.",
                range.unit
            ),
        );
    }
}

/// The cap's bound on a shared goal depends on the audience, and is in [`super::shared_goal`].
fn validate_activity_goal(
    definition: &ChallengeDefinition,
    day_count: Option<i64>,
    errors: &mut FieldErrors,
) {
    let metric = definition.kind.metric();
    let range = if definition.goal_type == GoalType::Daily {
        let max = day_count.unwrap_or(MAX_DAY_COUNT).into();
        AmountRange {
            max,
            is_integer: true,
            unit: "days",
        }
    } else {
        AmountRange {
            max: MAX_GOAL.into(),
            is_integer: metric.is_integer(),
            unit: metric.unit(),
        }
    };
    let goal = errors.check("goal", range.check(definition.goal, "Goal").map(Some));

    if definition.goal_type == GoalType::Total
        && let (Some(goal), Some(cap), Some(day_count)) = (goal, definition.daily_cap, day_count)
        && let Some(max_total) = cap.checked_mul(day_count.into())
        && cap > Decimal::ZERO
        && goal > max_total
    {
        let max_total = format_quantity(max_total);
        errors.add(
            "goal",
            format!(
                "With this daily cap, a member can reach at most {max_total} {}.",
                range.unit
            ),
        );
    }
}

fn validate_quiz_goal(definition: &ChallengeDefinition, errors: &mut FieldErrors) {
    if definition.goal_type != GoalType::Total {
        errors.add("goalType", "A quiz can't have a daily or shared goal.");
    }
    if definition.daily_cap.is_some() {
        errors.add("dailyCap", "A quiz can't have a daily cap.");
    }
    if !definition.questions.is_empty() {
        let max = definition.questions.len().into();
        let range = AmountRange {
            max,
            is_integer: true,
            unit: "points",
        };
        errors.check("goal", range.check(definition.goal, "Goal"));
    }
}

/// The amounts above 0 and up to `max`.
struct AmountRange {
    max: Decimal,
    is_integer: bool,
    unit: &'static str,
}

impl AmountRange {
    fn check(&self, amount: Decimal, label: &str) -> Result<Decimal, String> {
        let decimal_places = if self.is_integer {
            0
        } else {
            MAX_DECIMAL_PLACES
        };
        if amount > Decimal::ZERO && amount <= self.max && amount.round_dp(decimal_places) == amount
        {
            return Ok(amount);
        }
        let (max, unit) = (format_quantity(self.max), self.unit);
        Err(if self.is_integer {
            format!("{label} must be a whole number from 1 to {max} {unit}.")
        } else {
            format!("{label} must be from 0.01 to {max} {unit}, with at most two decimals.")
        })
    }
}
