//! The rules that a challenge's definition, and an edit of it, must meet.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::definition::ChallengeDefinition;
use super::queries::ChallengeUsage;
use super::{ChallengeKind, ChallengeState, GoalType};
use crate::dates::DateRange;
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

/// Returns `definition` with its text trimmed. `today` and `publication_date` are in the
/// organization's time zone; the latter is `today` for a challenge that is not published yet.
pub fn validate_definition(
    definition: &ChallengeDefinition,
    today: NaiveDate,
    publication_date: NaiveDate,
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
    let day_count = validate_dates(definition, today, &mut errors)
        .map(|dates| count_loggable_days(dates, publication_date));

    let questions = if let Some(daily_limit) = definition.kind.daily_limit() {
        validate_daily_amounts(definition, daily_limit, &mut errors);
        validate_activity_goal(definition, daily_limit, day_count, &mut errors);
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

/// Nobody can join before `publication_date`, so the earlier `dates` can hold no entry.
pub fn count_loggable_days(dates: DateRange, publication_date: NaiveDate) -> i64 {
    let from = publication_date.clamp(dates.from, dates.to);
    DateRange { from, ..dates }.count_days()
}

fn omit_blank(text: Option<&str>) -> Option<&str> {
    text.filter(|text| !text.trim().is_empty())
}

/// Returns the challenge's dates, if they are valid.
fn validate_dates(
    definition: &ChallengeDefinition,
    today: NaiveDate,
    errors: &mut FieldErrors,
) -> Option<DateRange> {
    let start_date = errors.check("startDate", validate_date(definition.start_date).map(Some));
    let end_date = errors.check("endDate", validate_date(definition.end_date).map(Some))?;
    let dates = DateRange {
        from: start_date?,
        to: end_date,
    };
    let day_count = dates.count_days();
    let result = if day_count < 1 {
        Err("The end date can't be before the start date.".to_owned())
    } else if end_date < today {
        Err("The end date can't be in the past.".to_owned())
    } else if day_count > MAX_DAY_COUNT {
        Err(format!("A challenge lasts at most {MAX_DAY_COUNT} days."))
    } else {
        Ok(Some(dates))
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
    daily_limit: Decimal,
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

    let (GoalType::Total, Some(goal), Some(day_count)) = (definition.goal_type, goal, day_count)
    else {
        return;
    };
    // A cap outside its range already has its own error.
    let valid_cap = definition
        .daily_cap
        .filter(|&cap| cap > Decimal::ZERO && cap <= daily_limit);
    let max_total = valid_cap.unwrap_or(daily_limit) * Decimal::from(day_count);
    if goal > max_total {
        let cause = if valid_cap.is_some() {
            "With this daily cap"
        } else {
            "In these dates"
        };
        let max_total = format_quantity(max_total);
        errors.add(
            "goal",
            format!(
                "{cause}, a member can reach at most {max_total} {}.",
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
