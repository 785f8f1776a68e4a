//! The line chart of active members by date.

use super::canvas::{Alignment, Bounds, Canvas};
use super::text::TextLine;
use super::theme::{CAPTION, CONTENT_RIGHT, MARGIN, PRIMARY, PRIMARY_SOFT};
use crate::analytics::TrendPoint;
use crate::quantity::format_quantity;

const PLOT_LEFT: f32 = MARGIN + 36.0;
const PLOT_WIDTH: f32 = CONTENT_RIGHT - PLOT_LEFT;
const PLOT_HEIGHT: f32 = 120.0;
const AXIS_LABEL_HEIGHT: f32 = 18.0;
const GRID_INTERVAL_COUNT: i64 = 4;
const MAX_DATE_LABEL_COUNT: usize = 7;
/// Up to this many dates, each gets a marker on the line.
const MAX_MARKER_COUNT: usize = 31;
const MARKER_SIZE: f32 = 4.5;

#[expect(clippy::cast_precision_loss, reason = "counts are far below 2^24")]
pub fn write_trend_chart(canvas: &mut Canvas, heading: &str, trend: &[TrendPoint]) {
    canvas.write_heading(heading, PLOT_HEIGHT + AXIS_LABEL_HEIGHT);
    let bottom = canvas.cursor + PLOT_HEIGHT;
    let interval = choose_grid_interval(
        trend
            .iter()
            .map(|point| point.active_members)
            .max()
            .unwrap_or(0),
    );
    let get_y =
        |count: i64| bottom - PLOT_HEIGHT * count as f32 / (interval * GRID_INTERVAL_COUNT) as f32;
    let get_x = |index: usize| PLOT_LEFT + PLOT_WIDTH * (index as f32 + 0.5) / trend.len() as f32;
    let points: Vec<_> = trend
        .iter()
        .enumerate()
        .map(|(index, point)| (get_x(index), get_y(point.active_members)))
        .collect();

    let mut area = points.clone();
    area.extend([
        (get_x(trend.len().saturating_sub(1)), bottom),
        (get_x(0), bottom),
    ]);
    canvas.fill_polygon(&area, PRIMARY_SOFT);

    for count in (0..=GRID_INTERVAL_COUNT).map(|index| index * interval) {
        let label = TextLine::new(&format_quantity(count.into()), CAPTION);
        let label_top = get_y(count) - CAPTION.line_height() / 2.0;
        canvas.draw_text(label, PLOT_LEFT - 6.0, label_top, Alignment::Right);
        canvas.draw_rule(PLOT_LEFT, get_y(count));
    }
    let label_step = trend.len().div_ceil(MAX_DATE_LABEL_COUNT).max(1);
    for (index, point) in trend.iter().enumerate().step_by(label_step) {
        let label = TextLine::new(&point.date.format("%-d %b").to_string(), CAPTION);
        canvas.draw_text(label, get_x(index), bottom + 5.0, Alignment::Center);
    }

    canvas.draw_polyline(&points, 1.5, PRIMARY);
    if points.len() <= MAX_MARKER_COUNT {
        for (x, y) in points {
            let (left, top) = (x - MARKER_SIZE / 2.0, y - MARKER_SIZE / 2.0);
            let marker = Bounds {
                left,
                top,
                width: MARKER_SIZE,
                height: MARKER_SIZE,
            };
            canvas.fill_rectangle(marker, MARKER_SIZE, PRIMARY);
        }
    }
    canvas.cursor = bottom + AXIS_LABEL_HEIGHT;
}

/// The smallest round interval between grid lines at which the grid reaches `max_count`.
fn choose_grid_interval(max_count: i64) -> i64 {
    let mut magnitude = 1;
    loop {
        for factor in [1, 2, 3, 4, 5] {
            if factor * magnitude * GRID_INTERVAL_COUNT >= max_count {
                return factor * magnitude;
            }
        }
        magnitude *= 10;
    }
}
