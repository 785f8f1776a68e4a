//! Page geometry, colours and text styles. Lengths are in points.

use super::fonts::FontWeight;

/// A4.
pub const PAGE_WIDTH: f32 = 595.0;
pub const PAGE_HEIGHT: f32 = 842.0;
pub const MARGIN: f32 = 44.0;
pub const CONTENT_WIDTH: f32 = PAGE_WIDTH - 2.0 * MARGIN;
pub const CONTENT_RIGHT: f32 = PAGE_WIDTH - MARGIN;
/// The footer lies below this.
pub const CONTENT_BOTTOM: f32 = PAGE_HEIGHT - 60.0;

#[derive(Clone, Copy)]
pub struct Color(pub u8, pub u8, pub u8);

const TEXT: Color = Color(0x14, 0x20, 0x2B);
const TEXT_MUTED: Color = Color(0x55, 0x63, 0x6F);
pub const PRIMARY: Color = Color(0x00, 0x66, 0xCC);
pub const PRIMARY_SOFT: Color = Color(0xE2, 0xF1, 0xFF);
pub const FIELD: Color = Color(0xEE, 0xF3, 0xF6);
pub const TRACK: Color = Color(0xDF, 0xE8, 0xEE);

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub size: f32,
    pub weight: FontWeight,
    pub color: Color,
}

impl TextStyle {
    const fn new(size: f32, weight: FontWeight, color: Color) -> Self {
        Self {
            size,
            weight,
            color,
        }
    }

    pub const fn line_height(self) -> f32 {
        self.size * 1.35
    }
}

pub const BRAND: TextStyle = TextStyle::new(11.0, FontWeight::SemiBold, PRIMARY);
pub const TITLE: TextStyle = TextStyle::new(28.0, FontWeight::SemiBold, TEXT);
pub const SUBTITLE: TextStyle = TextStyle::new(13.0, FontWeight::Regular, TEXT);
pub const HEADING: TextStyle = TextStyle::new(13.0, FontWeight::SemiBold, TEXT);
pub const FIGURE: TextStyle = TextStyle::new(20.0, FontWeight::SemiBold, TEXT);
pub const BODY: TextStyle = TextStyle::new(9.0, FontWeight::Regular, TEXT);
pub const COLUMN_HEADING: TextStyle = TextStyle::new(8.0, FontWeight::SemiBold, TEXT_MUTED);
pub const CAPTION: TextStyle = TextStyle::new(8.0, FontWeight::Regular, TEXT_MUTED);
