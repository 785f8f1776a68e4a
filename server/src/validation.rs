//! Validators that several features share. Each error is a sentence for the user.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};

const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2100;

/// Trims one line of text and checks its length in characters. `label` starts the message.
pub fn validate_text(
    text: &str,
    label: &str,
    length: RangeInclusive<usize>,
) -> Result<String, String> {
    let text = validate_multiline_text(text, label, length)?;
    if text.contains(char::is_control) {
        return Err(format!("{label} must be a single line of text."));
    }
    Ok(text)
}

/// Like [`validate_text`], but allows line breaks and tabs.
pub fn validate_multiline_text(
    text: &str,
    label: &str,
    length: RangeInclusive<usize>,
) -> Result<String, String> {
    let text = text.trim();
    if !length.contains(&text.chars().count()) {
        return Err(match length.into_inner() {
            (0, max) => format!("{label} can have at most {max} characters."),
            (min, max) => format!("{label} must have {min} to {max} characters."),
        });
    }
    if text.contains(|character: char| character.is_control() && !character.is_ascii_whitespace()) {
        return Err(format!("{label} contains a character that can't be shown."));
    }
    Ok(text.to_owned())
}

/// Bounds a date, so that neither PostgreSQL nor date arithmetic overflows on it.
pub fn validate_date(date: NaiveDate) -> Result<NaiveDate, String> {
    if SUPPORTED_YEARS.contains(&date.year()) {
        return Ok(date);
    }
    let (first_year, last_year) = SUPPORTED_YEARS.into_inner();
    Err(format!(
        "Choose a date between {first_year} and {last_year}."
    ))
}

pub fn validate_instant(instant: DateTime<Utc>) -> Result<DateTime<Utc>, String> {
    validate_date(instant.date_naive()).map(|_| instant)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_counts_characters_after_trimming() {
        assert_eq!(validate_text(" 歩こう ", "Title", 3..=3).unwrap(), "歩こう");
    }

    #[test]
    fn length_error_names_the_range() {
        let message = validate_text("ab", "Title", 3..=60).unwrap_err();
        assert_eq!(message, "Title must have 3 to 60 characters.");
    }

    #[test]
    fn only_multiline_text_accepts_a_line_break() {
        assert!(validate_text("a\nb", "Title", 1..=9).is_err());
        assert!(validate_multiline_text("a\nb", "Description", 1..=9).is_ok());
    }

    #[test]
    fn date_outside_the_supported_years_is_refused() {
        assert!(validate_date(NaiveDate::MIN).is_err());
    }
}
