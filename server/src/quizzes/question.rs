//! Quiz questions, their validation, and the score of a set of answers.

use std::ops::RangeInclusive;

use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::FieldErrors;
use crate::validation::validate_text;

const MAX_QUESTION_COUNT: usize = 50;
const OPTION_COUNT: RangeInclusive<usize> = 2..=4;
const QUESTION_LENGTH: RangeInclusive<usize> = 1..=200;
const OPTION_LENGTH: RangeInclusive<usize> = 1..=100;

/// Replaces the text of a question that moderation removed. Any answer to it scores.
pub const REMOVED_QUESTION_TEXT: &str = "An HR admin removed this question. Pick any answer.";

/// A question as its editor writes it.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = QuizQuestionInput)]
pub struct Question {
    #[schema(min_length = 1, max_length = 200)]
    pub text: String,
    #[schema(min_items = 2, max_items = 4)]
    pub options: Vec<String>,
    #[schema(minimum = 0, maximum = 3)]
    pub correct_index: i32,
}

impl Question {
    fn has_option(&self, index: i32) -> bool {
        usize::try_from(index).is_ok_and(|index| index < self.options.len())
    }

    fn is_correct(&self, answer: i32) -> bool {
        answer == self.correct_index || self.text == REMOVED_QUESTION_TEXT
    }
}

/// Returns `questions` with their text trimmed, and adds their validation errors to `errors`.
pub fn validate_questions(questions: &[Question], errors: &mut FieldErrors) -> Vec<Question> {
    if !(1..=MAX_QUESTION_COUNT).contains(&questions.len()) {
        errors.add(
            "questions",
            format!("A quiz has 1 to {MAX_QUESTION_COUNT} questions."),
        );
        return Vec::new();
    }
    questions
        .iter()
        .enumerate()
        .filter_map(|(index, question)| {
            validate_question(question, &format!("questions.{index}"), errors)
        })
        .collect()
}

fn validate_question(
    question: &Question,
    path: &str,
    errors: &mut FieldErrors,
) -> Option<Question> {
    let text = validate_text(&question.text, "Question", QUESTION_LENGTH);
    let text = errors.check(format!("{path}.text"), text);
    if !OPTION_COUNT.contains(&question.options.len()) {
        errors.add(format!("{path}.options"), "A question has 2 to 4 options.");
        return None;
    }
    if !question.has_option(question.correct_index) {
        errors.add(
            format!("{path}.correctIndex"),
            "Choose one of the options as the answer.",
        );
    }

    let mut options = Vec::new();
    for (index, option) in question.options.iter().enumerate() {
        let option = validate_text(option, "Option", OPTION_LENGTH).and_then(|option| {
            if options.contains(&option) {
                Err("Each option must be different.".to_owned())
            } else {
                Ok(option)
            }
        });
        options.extend(errors.check(format!("{path}.options.{index}"), option.map(Some)));
    }
    Some(Question {
        text,
        options,
        correct_index: question.correct_index,
    })
}

/// The number of correct `answers`, which must name one option for each question.
pub fn score_answers(questions: &[Question], answers: &[i32]) -> Result<i32, String> {
    if answers.len() != questions.len() {
        return Err(format!(
            "Give one answer for each question: {} in all.",
            questions.len()
        ));
    }
    let mut score = 0;
    for (index, (question, &answer)) in questions.iter().zip(answers).enumerate() {
        if !question.has_option(answer) {
            return Err(format!(
                "Choose one of the options of question {}.",
                index + 1
            ));
        }
        score += i32::from(question.is_correct(answer));
    }
    Ok(score)
}
