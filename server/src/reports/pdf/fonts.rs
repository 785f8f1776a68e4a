//! The embedded fonts, and the choice of one that covers a text.

use std::sync::{LazyLock, OnceLock};

use icu_properties::CodePointSetData;
use icu_properties::props::DefaultIgnorableCodePoint;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum FontWeight {
    Regular,
    SemiBold,
}

/// One font file, parsed for shaping and, on first use, for embedding.
pub struct Typeface {
    pub face: rustybuzz::Face<'static>,
    data: &'static [u8],
    font: OnceLock<krilla::text::Font>,
}

impl Typeface {
    fn parse(data: &'static [u8]) -> Self {
        let face = rustybuzz::Face::from_slice(data, 0).expect("an embedded font is valid");
        Self {
            face,
            data,
            font: OnceLock::new(),
        }
    }

    pub fn get_font(&self) -> krilla::text::Font {
        let parse_font =
            || krilla::text::Font::new(self.data.into(), 0).expect("an embedded font is valid");
        self.font.get_or_init(parse_font).clone()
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
