//! Turns one line of text into positioned glyphs: bidirectional ordering, font fallback, shaping.

use std::ops::Range;

use icu_properties::CodePointMapData;
use icu_properties::props::Script;
use krilla::text::{GlyphId, KrillaGlyph};
use rustybuzz::Direction;
use unicode_bidi::ParagraphBidiInfo;
use unicode_segmentation::UnicodeSegmentation;

use super::fonts::{FontWeight, Typeface, find_typeface, get_primary_typeface};

/// Glyphs of one typeface, script and direction. Lengths are in em.
pub struct GlyphRun {
    pub typeface: &'static Typeface,
    pub text: String,
    pub glyphs: Vec<KrillaGlyph>,
    pub width: f32,
}

struct Segment {
    range: Range<usize>,
    typeface: &'static Typeface,
    script: Option<Script>,
}

/// The runs of `text`, from left to right.
pub fn shape_line(text: &str, weight: FontWeight) -> Vec<GlyphRun> {
    if text.is_empty() {
        return Vec::new();
    }
    let (levels, ranges) = ParagraphBidiInfo::new(text, None).visual_runs(0..text.len());
    let mut runs = Vec::new();
    for range in ranges {
        let is_right_to_left = levels[range.start].is_rtl();
        let run_text = &text[range];
        let mut segments = split_segments(run_text, weight);
        if is_right_to_left {
            segments.reverse();
        }
        runs.extend(segments.into_iter().map(|segment| {
            shape_run(&run_text[segment.range], segment.typeface, is_right_to_left)
        }));
    }
    runs
}

/// Splits `text` where the typeface or the script changes.
///
/// A word stays in one typeface where one covers it.
fn split_segments(text: &str, weight: FontWeight) -> Vec<Segment> {
    let mut segments: Vec<Segment> = Vec::new();
    for (word_start, word) in text.split_word_bound_indices() {
        let word_typeface = find_typeface(word, weight);
        for (offset, grapheme) in word.grapheme_indices(true) {
            let typeface = word_typeface
                .or_else(|| find_typeface(grapheme, weight))
                .unwrap_or_else(|| get_primary_typeface(weight));
            let script = find_script(grapheme);
            let start = word_start + offset;
            let end = start + grapheme.len();
            match segments.last_mut() {
                Some(last)
                    if std::ptr::eq(last.typeface, typeface)
                        && last
                            .script
                            .zip(script)
                            .is_none_or(|(left, right)| left == right) =>
                {
                    last.range.end = end;
                    last.script = last.script.or(script);
                }
                _ => segments.push(Segment {
                    range: start..end,
                    typeface,
                    script,
                }),
            }
        }
    }
    segments
}

/// The script of `grapheme`, or `None` for digits, punctuation and others that all scripts use.
fn find_script(grapheme: &str) -> Option<Script> {
    let scripts = CodePointMapData::<Script>::new();
    grapheme
        .chars()
        .map(|character| scripts.get(character))
        .find(|&script| script != Script::Common && script != Script::Inherited)
}

#[expect(clippy::cast_precision_loss, reason = "font units are far below 2^24")]
fn shape_run(text: &str, typeface: &'static Typeface, is_right_to_left: bool) -> GlyphRun {
    let direction = if is_right_to_left {
        Direction::RightToLeft
    } else {
        Direction::LeftToRight
    };
    let shaped = typeface.shape_text(text, direction);

    let cluster_starts: Vec<usize> = shaped
        .glyph_infos()
        .iter()
        .map(|info| info.cluster as usize)
        .collect();
    let convert_to_em = |units: i32| units as f32 / typeface.units_per_em() as f32;
    let glyphs: Vec<_> = shaped
        .glyph_infos()
        .iter()
        .zip(shaped.glyph_positions())
        .map(|(info, position)| {
            // The text range of each glyph lets a reader search and copy the text.
            let start = info.cluster as usize;
            let end = cluster_starts
                .iter()
                .copied()
                .filter(|&other| other > start)
                .min();
            KrillaGlyph::new(
                GlyphId::new(info.glyph_id),
                convert_to_em(position.x_advance),
                convert_to_em(position.x_offset),
                convert_to_em(position.y_offset),
                convert_to_em(position.y_advance),
                start..end.unwrap_or(text.len()),
                None,
            )
        })
        .collect();
    let width = glyphs.iter().map(|glyph| glyph.x_advance).sum();
    GlyphRun {
        typeface,
        text: text.to_owned(),
        glyphs,
        width,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_supported_script_has_glyphs() {
        let texts = [
            "Żółć Ünal",
            "Лиса",
            "ثعلب أزرق",
            "שועל",
            "Αλεπού",
            "Nguyễn Thị",
            "नीली लोमड़ी",
            "蓝狐",
            "きつね",
            "여우",
            "Fox 🦊❤️👩‍👩‍👧",
        ];
        for text in texts {
            let runs = shape_line(text, FontWeight::Regular);
            let mut glyphs = runs.iter().flat_map(|run| &run.glyphs);
            assert!(
                glyphs.all(|glyph| glyph.glyph_id != GlyphId::new(0)),
                "{text}"
            );
        }
    }

    #[test]
    fn right_to_left_text_is_ordered_visually() {
        let runs = shape_line("שועל Fox", FontWeight::Regular);

        let texts: Vec<_> = runs.iter().map(|run| run.text.trim()).collect();
        assert_eq!(texts, ["Fox", "שועל"]);
    }
}
