//! Writes a report as an A4 PDF with embedded fonts.

mod canvas;
mod cover;
mod fonts;
mod sections;
mod shaping;
mod table;
mod text;
mod theme;
mod trend_chart;

use self::canvas::Canvas;
use super::content::{NO_RATE, Overview, ReportContent};
use crate::analytics::GroupFigures;

const REPORT_TITLE: &str = "Wellness report";
const DATE_FORMAT: &str = "%-d %B %Y";

const DEFINITIONS: &str = "An active member recorded activity in the period. The participation \
    rate is active members divided by current members. Activity that counts in several challenges \
    is counted once in figures that span challenges.";

pub fn render_pdf(content: &ReportContent, overview: &Overview) -> anyhow::Result<Vec<u8>> {
    // The name comes last, where a right-to-left one cannot reorder the dates.
    let title = format!(
        "{REPORT_TITLE} · {} · {}",
        format_period(content),
        content.organization_name
    );
    let mut canvas = Canvas::new(title);

    cover::write_title_band(&mut canvas, content);
    cover::write_headline_figures(&mut canvas, content, &overview.figures);
    trend_chart::write_trend_chart(&mut canvas, "Active members per day", &overview.trend);
    canvas.cursor += 8.0;
    canvas.write_paragraph(DEFINITIONS, theme::CAPTION);

    if content.rows.is_empty() {
        canvas.write_heading("Challenges", theme::BODY.line_height());
        canvas.write_paragraph("No challenge ran in this period.", theme::BODY);
    } else {
        sections::write_participation_table(&mut canvas, content);
        sections::write_totals_table(&mut canvas, content);
        sections::write_top_members_table(&mut canvas, content);
    }
    canvas.finish()
}

fn format_period(content: &ReportContent) -> String {
    format!(
        "{} – {}",
        content.from.format(DATE_FORMAT),
        content.to.format(DATE_FORMAT)
    )
}

fn format_rate(figures: &GroupFigures) -> String {
    figures
        .participation_rate
        .map_or_else(|| NO_RATE.to_owned(), |rate| format!("{rate:.1}%"))
}
