//! Tables whose cells wrap, and whose header repeats on every page.

use super::canvas::{Alignment, Bounds, Canvas};
use super::text::{TextLine, wrap_text};
use super::theme::{BODY, CAPTION, COLUMN_HEADING, CONTENT_WIDTH, FIELD, MARGIN, PRIMARY, TRACK};

const CELL_PADDING: f32 = 5.0;
const BAR_HEIGHT: f32 = 6.0;
/// A heading is not left at the bottom of a page with less of its table than this.
const MIN_TABLE_HEIGHT: f32 = 110.0;

pub struct Column {
    heading: &'static str,
    /// The width relative to the other columns.
    weight: f32,
    alignment: Alignment,
}

impl Column {
    pub const fn text(heading: &'static str, weight: f32) -> Self {
        Self {
            heading,
            weight,
            alignment: Alignment::Left,
        }
    }

    pub const fn number(heading: &'static str, weight: f32) -> Self {
        Self {
            heading,
            weight,
            alignment: Alignment::Right,
        }
    }
}

pub enum Cell {
    Text(String),
    /// Text that is never broken across lines.
    Number(String),
    /// Text above a muted caption.
    Captioned(String, String),
    /// A bar filled to a fraction from 0 to 1.
    Bar(f32),
}

enum CellLayout {
    Lines(Vec<TextLine>),
    Bar(f32),
}

/// The horizontal extent of a column's content.
struct ColumnLayout {
    left: f32,
    width: f32,
    alignment: Alignment,
    heading: &'static str,
}

pub fn write_table(
    canvas: &mut Canvas,
    heading: &str,
    note: Option<&str>,
    columns: &[Column],
    rows: impl IntoIterator<Item = Vec<Cell>>,
) {
    let columns = lay_out_columns(columns);
    canvas.write_heading(heading, MIN_TABLE_HEIGHT);
    if let Some(note) = note {
        canvas.write_paragraph(note, CAPTION);
        canvas.cursor += CELL_PADDING;
    }
    write_header(canvas, &columns);
    for row in rows {
        let cells: Vec<_> = row
            .into_iter()
            .zip(&columns)
            .map(|(cell, column)| lay_out_cell(cell, column.width))
            .collect();
        if canvas.reserve_height(measure_row_height(&cells)) {
            canvas.write_paragraph(&format!("{heading} (continued)"), CAPTION);
            canvas.cursor += CELL_PADDING;
            write_header(canvas, &columns);
        }
        write_row(canvas, &columns, cells);
        canvas.draw_rule(MARGIN, canvas.cursor);
    }
}

fn lay_out_columns(columns: &[Column]) -> Vec<ColumnLayout> {
    let total_weight: f32 = columns.iter().map(|column| column.weight).sum();
    let mut next_left = MARGIN;
    columns
        .iter()
        .map(|column| {
            let outer_width = CONTENT_WIDTH * column.weight / total_weight;
            let left = next_left + CELL_PADDING;
            next_left += outer_width;
            ColumnLayout {
                left,
                width: outer_width - 2.0 * CELL_PADDING,
                alignment: column.alignment,
                heading: column.heading,
            }
        })
        .collect()
}

fn lay_out_cell(cell: Cell, width: f32) -> CellLayout {
    match cell {
        Cell::Text(text) => CellLayout::Lines(wrap_text(&text, BODY, width)),
        Cell::Number(text) => {
            CellLayout::Lines(vec![TextLine::new(&text, BODY).shrink_to_fit(width)])
        }
        Cell::Captioned(text, caption) => {
            let mut lines = wrap_text(&text, BODY, width);
            lines.extend(wrap_text(&caption, CAPTION, width));
            CellLayout::Lines(lines)
        }
        Cell::Bar(fraction) => CellLayout::Bar(fraction),
    }
}

fn measure_row_height(cells: &[CellLayout]) -> f32 {
    let content_height = cells
        .iter()
        .map(|cell| match cell {
            CellLayout::Lines(lines) => lines.iter().map(|line| line.style.line_height()).sum(),
            CellLayout::Bar(_) => BAR_HEIGHT,
        })
        .fold(0.0, f32::max);
    content_height + 2.0 * CELL_PADDING
}

fn write_header(canvas: &mut Canvas, columns: &[ColumnLayout]) {
    let cells: Vec<_> = columns
        .iter()
        .map(|column| CellLayout::Lines(wrap_text(column.heading, COLUMN_HEADING, column.width)))
        .collect();
    let height = measure_row_height(&cells);
    let bounds = Bounds {
        left: MARGIN,
        top: canvas.cursor,
        width: CONTENT_WIDTH,
        height,
    };
    canvas.fill_rectangle(bounds, 5.0, FIELD);
    write_row(canvas, columns, cells);
}

fn write_row(canvas: &mut Canvas, columns: &[ColumnLayout], cells: Vec<CellLayout>) {
    let height = measure_row_height(&cells);
    for (cell, column) in cells.into_iter().zip(columns) {
        let mut top = canvas.cursor + CELL_PADDING;
        match cell {
            CellLayout::Lines(lines) => {
                let x = match column.alignment {
                    Alignment::Left => column.left,
                    Alignment::Center => column.left + column.width / 2.0,
                    Alignment::Right => column.left + column.width,
                };
                for line in lines {
                    let line_height = line.style.line_height();
                    canvas.draw_text(line, x, top, column.alignment);
                    top += line_height;
                }
            }
            CellLayout::Bar(fraction) => {
                top += (BODY.line_height() - BAR_HEIGHT) / 2.0;
                let track = Bounds {
                    left: column.left,
                    top,
                    width: column.width,
                    height: BAR_HEIGHT,
                };
                canvas.fill_rectangle(track, BAR_HEIGHT, TRACK);
                if fraction > 0.0 {
                    let bar = Bounds {
                        width: column.width * fraction,
                        ..track
                    };
                    canvas.fill_rectangle(bar, BAR_HEIGHT, PRIMARY);
                }
            }
        }
    }
    canvas.cursor += height;
}
