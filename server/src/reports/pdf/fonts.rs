//! The embedded fonts, and the choice of one that covers a text.

use std::collections::HashMap;
use std::sync::{Arc, LazyLock, Mutex, OnceLock, PoisonError};

use icu_properties::CodePointSetData;
use icu_properties::props::DefaultIgnorableCodePoint;
use rustybuzz::{Direction, GlyphBuffer, Script, ShapePlan, UnicodeBuffer};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum FontWeight {
    Regular,
    SemiBold,
}

/// One font file, parsed for shaping and, on first use, for embedding.
pub struct Typeface {
    face: rustybuzz::Face<'static>,
    data: &'static [u8],
    font: OnceLock<krilla::text::Font>,
    /// Building a plan costs many times more than shaping a table cell with it.
    plans: Mutex<HashMap<(Direction, Script), Arc<ShapePlan>>>,
}

impl Typeface {
    fn parse(data: &'static [u8]) -> Self {
        let face = rustybuzz::Face::from_slice(data, 0).expect("an embedded font is valid");
        Self {
            face,
            data,
            font: OnceLock::new(),
            plans: Mutex::default(),
        }
    }

    pub fn get_font(&self) -> krilla::text::Font {
        let parse_font =
            || krilla::text::Font::new(self.data.into(), 0).expect("an embedded font is valid");
        self.font.get_or_init(parse_font).clone()
    }

    pub fn units_per_em(&self) -> i32 {
        self.face.units_per_em()
    }

    /// Shapes `text`, which is of one script.
    pub fn shape_text(&self, text: &str, direction: Direction) -> GlyphBuffer {
        let mut buffer = UnicodeBuffer::new();
        buffer.push_str(text);
        buffer.set_direction(direction);
        buffer.guess_segment_properties();
        let script = buffer.script();
        let plan = self
            .plans
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .entry((direction, script))
            .or_insert_with(|| {
                Arc::new(ShapePlan::new(
                    &self.face,
                    direction,
                    Some(script),
                    None,
                    &[],
                ))
            })
            .clone();
        rustybuzz::shape_with_plan(&self.face, &plan, buffer)
    }

    fn covers_text(&self, text: &str) -> bool {
        let ignorable = CodePointSetData::new::<DefaultIgnorableCodePoint>();
        text.chars().all(|character| {
            self.face.glyph_index(character).is_some() || ignorable.contains(character)
        })
    }
}

macro_rules! embed_typeface {
    ($file_name:literal) => {
        LazyLock::new(|| {
            static DATA: &[u8] = include_bytes!(concat!("../../../assets/fonts/", $file_name));
            Typeface::parse(DATA)
        })
    };
}

static RUBIK_REGULAR: LazyLock<Typeface> = embed_typeface!("Rubik-Regular.ttf");
static RUBIK_SEMI_BOLD: LazyLock<Typeface> = embed_typeface!("Rubik-SemiBold.ttf");

/// Rubik covers Latin, Cyrillic, Arabic and Hebrew. These add Greek, Vietnamese and Devanagari;
/// emoji; Chinese and Japanese; and Korean.
static FALLBACKS: [LazyLock<Typeface>; 4] = [
    embed_typeface!("NotoSans-Regular.ttf"),
    embed_typeface!("NotoEmoji-Regular.ttf"),
    embed_typeface!("NotoSansSC-Regular.ttf"),
    embed_typeface!("NotoSansKR-Regular.ttf"),
];

pub fn get_primary_typeface(weight: FontWeight) -> &'static Typeface {
    match weight {
        FontWeight::Regular => &RUBIK_REGULAR,
        FontWeight::SemiBold => &RUBIK_SEMI_BOLD,
    }
}

/// The first typeface that has a glyph for every character of `text`.
pub fn find_typeface(text: &str, weight: FontWeight) -> Option<&'static Typeface> {
    std::iter::once(get_primary_typeface(weight))
        .chain(FALLBACKS.iter().map(LazyLock::force))
        .find(|typeface| typeface.covers_text(text))
}
