//! Styled lines of text, and wrapping to a width.

use unicode_segmentation::UnicodeSegmentation;

use super::shaping::{GlyphRun, shape_line};
use super::theme::TextStyle;

pub struct TextLine {
    pub runs: Vec<GlyphRun>,
    pub style: TextStyle,
}

impl TextLine {
    pub fn new(text: &str, style: TextStyle) -> Self {
        Self {
            runs: shape_line(text, style.weight),
            style,
        }
    }

    pub fn width(&self) -> f32 {
        self.runs.iter().map(|run| run.width).sum::<f32>() * self.style.size
    }

    /// Reduces the font size if the line is wider than `max_width`.
    pub fn shrink_to_fit(mut self, max_width: f32) -> Self {
        self.style.size *= (max_width / self.width()).min(1.0);
        self
    }
}

/// Breaks `text` into lines of at most `max_width`: between words, or inside a word that is wider.
pub fn wrap_text(text: &str, style: TextStyle, max_width: f32) -> Vec<TextLine> {
    let whole_text = TextLine::new(text, style);
    if whole_text.width() <= max_width {
        return vec![whole_text];
    }

    let fits_width = |candidate: &str| TextLine::new(candidate.trim(), style).width() <= max_width;
    let pieces = text.split_inclusive(' ').flat_map(|word| {
        if fits_width(word) {
            vec![word]
        } else {
            word.graphemes(true).collect()
        }
    });
    let mut lines: Vec<String> = Vec::new();
    for piece in pieces {
        match lines.last_mut() {
            Some(line) if fits_width(&format!("{line}{piece}")) => line.push_str(piece),
            _ => lines.push(piece.to_owned()),
        }
    }
    lines
        .iter()
        .map(|line| TextLine::new(line.trim(), style))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::reports::pdf::theme::BODY;

    fn wrap_to_strings(text: &str, max_width: f32) -> Vec<String> {
        wrap_text(text, BODY, max_width)
            .iter()
            .map(|line| line.runs.iter().map(|run| run.text.as_str()).collect())
            .collect()
    }

    #[test]
    fn text_breaks_between_words() {
        assert_eq!(
            wrap_to_strings("Customer Success North", 90.0),
            ["Customer Success", "North"]
        );
    }

    #[test]
    fn a_word_wider_than_the_line_loses_no_character() {
        let word = "W".repeat(24);

        let lines = wrap_to_strings(&word, 90.0);

        assert!(lines.len() > 1);
        assert_eq!(lines.concat(), word);
    }
}
