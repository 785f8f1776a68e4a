//! Names that must look different from each other within an organization.

use std::ops::RangeInclusive;

use icu_casemap::CaseMapper;
use icu_normalizer::{ComposingNormalizer, DecomposingNormalizer};
use icu_properties::CodePointSetData;
use icu_properties::props::{DefaultIgnorableCodePoint, EmojiComponent, JoinControl};

use crate::validation::validate_text;

/// Renders as a space, but Unicode classifies it as a symbol.
const BRAILLE_BLANK: char = '\u{2800}';

/// A validated name with its comparison key.
#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct DisplayName {
    pub text: String,
    pub key: String,
}

impl DisplayName {
    /// Cleans `input` and checks its length in characters. `label` starts the error message.
    pub fn parse(input: &str, label: &str, length: RangeInclusive<usize>) -> Result<Self, String> {
        let key = build_name_key(input);
        let visible_text = if key.is_empty() {
            String::new()
        } else {
            clean_name(input)
        };
        let text = validate_text(&visible_text, label, length)?;
        Ok(Self { text, key })
    }

    /// Wraps a name that the server itself produced.
    pub fn from_trusted(text: String) -> Self {
        Self {
            key: build_name_key(&text),
            text,
        }
    }
}

/// Returns a key that ignores case, spacing, Unicode normalization and invisible characters.
pub fn build_name_key(name: &str) -> String {
    let decomposed = DecomposingNormalizer::new_nfkd().normalize(name);
    let visible: String = decomposed
        .chars()
        .filter(|&character| !is_invisible(character))
        .collect();
    let folded = CaseMapper::new().fold_string(&visible);
    collapse_whitespace(&ComposingNormalizer::new_nfkc().normalize(&folded))
}

fn clean_name(name: &str) -> String {
    let visible: String = name
        .chars()
        .filter(|&character| !is_invisible(character) || affects_shaping(character))
        .collect();
    collapse_whitespace(&ComposingNormalizer::new_nfc().normalize(&visible))
}

fn is_invisible(character: char) -> bool {
    CodePointSetData::new::<DefaultIgnorableCodePoint>().contains(character)
}

/// Emoji sequences and Persian or Indic words render wrongly without these invisible characters.
fn affects_shaping(character: char) -> bool {
    CodePointSetData::new::<JoinControl>().contains(character)
        || CodePointSetData::new::<EmojiComponent>().contains(character)
}

fn collapse_whitespace(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character == BRAILLE_BLANK)
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_name(input: &str) -> Result<DisplayName, String> {
        DisplayName::parse(input, "Name", 1..=24)
    }

    #[test]
    fn key_ignores_case_spacing_normalization_and_invisible_characters() {
        let spellings = [
            "CAFÉ STRASSE",
            "  café   straße ",
            "cafe\u{301} strasse",
            "ca\u{200B}fé\u{A0}strasse\u{FE0F}",
            "ｃａｆé strasse",
        ];
        for spelling in spellings {
            assert_eq!(build_name_key(spelling), "café strasse", "{spelling:?}");
        }
    }

    #[test]
    fn name_with_nothing_visible_is_refused() {
        for input in [
            "",
            "  ",
            "\u{200B}\u{200D}",
            "\u{3164}\u{3164}",
            "\u{2800}\u{2800}",
        ] {
            assert!(parse_name(input).is_err(), "{input:?}");
        }
    }

    #[test]
    fn text_drops_direction_overrides() {
        assert_eq!(parse_name("\u{202E}Sales").unwrap().text, "Sales");
    }

    #[test]
    fn text_keeps_the_joiners_of_an_emoji_sequence() {
        let name = "Team 🏃\u{200D}♀\u{FE0F}";
        assert_eq!(parse_name(name).unwrap().text, name);
    }

    #[test]
    fn length_counts_characters() {
        assert!(parse_name(&"語".repeat(24)).is_ok());
        assert!(parse_name(&"語".repeat(25)).is_err());
    }
}
