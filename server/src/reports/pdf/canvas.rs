//! A paged drawing surface with a vertical cursor. The origin is the top left corner.

use anyhow::anyhow;
use krilla::Document;
use krilla::color::rgb;
use krilla::geom::{Path, PathBuilder, Point};
use krilla::metadata::Metadata;
use krilla::page::PageSettings;
use krilla::paint::{Fill, LineCap, LineJoin, Stroke};
use krilla::surface::Surface;

use super::text::{TextLine, wrap_text};
use super::theme::{
    CAPTION, CONTENT_BOTTOM, CONTENT_RIGHT, CONTENT_WIDTH, Color, HEADING, MARGIN, PAGE_HEIGHT,
    PAGE_WIDTH, TRACK, TextStyle,
};

#[derive(Clone, Copy)]
pub struct Bounds {
    pub left: f32,
    pub top: f32,
    pub width: f32,
    pub height: f32,
}

#[derive(Clone, Copy)]
pub enum Alignment {
    Left,
    Center,
    Right,
}

enum Operation {
    Text {
        line: TextLine,
        left: f32,
        baseline: f32,
    },
    Fill {
        path: Path,
        color: Color,
    },
    Stroke {
        path: Path,
        color: Color,
        width: f32,
    },
}

pub struct Canvas {
    /// The top of the free space on the current page.
    pub cursor: f32,
    document: Document,
    title: String,
    page_number: usize,
    /// The current page, which is written to `document` when it is full.
    operations: Vec<Operation>,
}

impl Canvas {
    /// `title` goes into the document's metadata and every page's footer.
    pub fn new(title: String) -> Self {
        let mut document = Document::new();
        document.set_metadata(
            Metadata::new()
                .title(title.clone())
                .creator("Tallywell".to_owned())
                .language("en".to_owned()),
        );
        Self {
            cursor: MARGIN,
            document,
            title,
            page_number: 1,
            operations: Vec::new(),
        }
    }

    /// Starts a new page unless `height` fits below the cursor. Returns whether it did.
    pub fn reserve_height(&mut self, height: f32) -> bool {
        let is_page_full = self.cursor + height > CONTENT_BOTTOM;
        if is_page_full {
            self.finish_page();
        }
        is_page_full
    }

    /// Writes wrapped text at the cursor, and moves the cursor below it.
    pub fn write_paragraph(&mut self, text: &str, style: TextStyle) {
        for line in wrap_text(text, style, CONTENT_WIDTH) {
            self.reserve_height(style.line_height());
            self.draw_text(line, MARGIN, self.cursor, Alignment::Left);
            self.cursor += style.line_height();
        }
    }

    /// Writes a section's heading, on the same page as the first `body_height` of its body.
    pub fn write_heading(&mut self, heading: &str, body_height: f32) {
        const SPACE_ABOVE: f32 = 24.0;
        const SPACE_BELOW: f32 = 8.0;
        self.cursor += SPACE_ABOVE;
        self.reserve_height(HEADING.line_height() + SPACE_BELOW + body_height);
        self.write_paragraph(heading, HEADING);
        self.cursor += SPACE_BELOW;
    }

    /// Draws `line` with the edge or centre that `alignment` names at `x`.
    pub fn draw_text(&mut self, line: TextLine, x: f32, top: f32, alignment: Alignment) {
        let left = match alignment {
            Alignment::Left => x,
            Alignment::Center => x - line.width() / 2.0,
            Alignment::Right => x - line.width(),
        };
        let baseline = top + line.style.size;
        self.operations.push(Operation::Text {
            line,
            left,
            baseline,
        });
    }

    pub fn fill_rectangle(&mut self, bounds: Bounds, corner_radius: f32, color: Color) {
        let Bounds {
            left,
            top,
            width,
            height,
        } = bounds;
        let (right, bottom) = (left + width, top + height);
        let radius = corner_radius.min(width / 2.0).min(height / 2.0);
        let mut builder = PathBuilder::new();
        builder.move_to(left, top + radius);
        builder.quad_to(left, top, left + radius, top);
        builder.line_to(right - radius, top);
        builder.quad_to(right, top, right, top + radius);
        builder.line_to(right, bottom - radius);
        builder.quad_to(right, bottom, right - radius, bottom);
        builder.line_to(left + radius, bottom);
        builder.quad_to(left, bottom, left, bottom - radius);
        builder.close();
        self.operations
            .extend(builder.finish().map(|path| Operation::Fill { path, color }));
    }

    pub fn fill_polygon(&mut self, points: &[(f32, f32)], color: Color) {
        self.operations
            .extend(build_path(points).map(|path| Operation::Fill { path, color }));
    }

    pub fn draw_polyline(&mut self, points: &[(f32, f32)], width: f32, color: Color) {
        let operation = build_path(points).map(|path| Operation::Stroke { path, color, width });
        self.operations.extend(operation);
    }

    /// Draws a thin horizontal line from `left` to the right margin.
    pub fn draw_rule(&mut self, left: f32, y: f32) {
        self.draw_polyline(&[(left, y), (CONTENT_RIGHT, y)], 0.5, TRACK);
    }

    pub fn finish(mut self) -> anyhow::Result<Vec<u8>> {
        self.finish_page();
        self.document
            .finish()
            .map_err(|error| anyhow!("PDF serialization failed: {error:?}"))
    }

    fn finish_page(&mut self) {
        let footer_top = CONTENT_BOTTOM + 22.0;
        let title = TextLine::new(&self.title, CAPTION).shrink_to_fit(CONTENT_WIDTH - 60.0);
        let page_label = TextLine::new(&format!("Page {}", self.page_number), CAPTION);
        self.draw_text(title, MARGIN, footer_top, Alignment::Left);
        self.draw_text(page_label, CONTENT_RIGHT, footer_top, Alignment::Right);

        let settings = PageSettings::from_wh(PAGE_WIDTH, PAGE_HEIGHT).expect("A4 is a valid size");
        let mut page = self.document.start_page_with(settings);
        let mut surface = page.surface();
        for operation in self.operations.drain(..) {
            apply_operation(&mut surface, operation);
        }
        surface.finish();
        page.finish();
        self.page_number += 1;
        self.cursor = MARGIN;
    }
}

fn build_path(points: &[(f32, f32)]) -> Option<Path> {
    let (&(first_x, first_y), rest) = points.split_first()?;
    let mut builder = PathBuilder::new();
    builder.move_to(first_x, first_y);
    for &(x, y) in rest {
        builder.line_to(x, y);
    }
    builder.finish()
}

fn apply_operation(surface: &mut Surface<'_>, operation: Operation) {
    match operation {
        Operation::Text {
            line,
            mut left,
            baseline,
        } => {
            let size = line.style.size;
            set_fill_color(surface, line.style.color);
            for run in line.runs {
                let (start, font) = (Point::from_xy(left, baseline), run.typeface.get_font());
                surface.draw_glyphs(start, &run.glyphs, font, &run.text, size, false);
                left += run.width * size;
            }
        }
        Operation::Fill { path, color } => {
            set_fill_color(surface, color);
            surface.draw_path(&path);
        }
        Operation::Stroke {
            path,
            color: Color(red, green, blue),
            width,
        } => {
            surface.set_fill(None);
            surface.set_stroke(Some(Stroke {
                paint: rgb::Color::new(red, green, blue).into(),
                width,
                line_cap: LineCap::Round,
                line_join: LineJoin::Round,
                ..Stroke::default()
            }));
            surface.draw_path(&path);
        }
    }
}

fn set_fill_color(surface: &mut Surface<'_>, Color(red, green, blue): Color) {
    let paint = rgb::Color::new(red, green, blue).into();
    surface.set_stroke(None);
    surface.set_fill(Some(Fill {
        paint,
        ..Fill::default()
    }));
}
