//! The top of the first page: the title band and the headline figures.

use super::canvas::{Alignment, Bounds, Canvas};
use super::text::{TextLine, wrap_text};
use super::theme::{
    BODY, BRAND, CAPTION, CONTENT_RIGHT, CONTENT_WIDTH, FIELD, FIGURE, MARGIN, PAGE_WIDTH,
    PRIMARY_SOFT, SUBTITLE, TITLE,
};
use super::{DATE_FORMAT, REPORT_TITLE, format_period, format_rate};
use crate::analytics::GroupFigures;
use crate::quantity::format_quantity;
use crate::reports::content::{ReportContent, get_total, get_total_heading};
use crate::reports::model::ReportMetric;

const CARD_HEIGHT: f32 = 58.0;
const CARD_GAP: f32 = 8.0;
const CARD_PADDING: f32 = 11.0;
const MAX_CARDS_PER_ROW: usize = 4;

struct Card {
    label: &'static str,
    value: String,
}

pub fn write_title_band(canvas: &mut Canvas, content: &ReportContent) {
    let name_lines = wrap_text(&content.organization_name, SUBTITLE, CONTENT_WIDTH);
    let name_height: f32 = name_lines.iter().map(|line| line.style.line_height()).sum();
    let height = 146.0 + name_height;
    let band = Bounds {
        left: 0.0,
        top: 0.0,
        width: PAGE_WIDTH,
        height,
    };
    canvas.fill_rectangle(band, 0.0, PRIMARY_SOFT);

    let created = format!("Created {}", content.created_on.format(DATE_FORMAT));
    canvas.draw_text(
        TextLine::new(&created, BODY),
        CONTENT_RIGHT,
        MARGIN + 2.0,
        Alignment::Right,
    );
    canvas.write_paragraph("Tallywell", BRAND);
    canvas.cursor += 8.0;
    canvas.write_paragraph(REPORT_TITLE, TITLE);
    canvas.write_paragraph(&content.organization_name, SUBTITLE);
    canvas.write_paragraph(&format_period(content), SUBTITLE);
    canvas.cursor = height + 12.0;
}

pub fn write_headline_figures(
    canvas: &mut Canvas,
    content: &ReportContent,
    figures: &GroupFigures,
) {
    let participation_cards = [
        Card {
            label: "Participation rate",
            value: format_rate(figures),
        },
        Card {
            label: "Active members",
            value: format_quantity(figures.active_member_count.into()),
        },
        Card {
            label: "Members",
            value: format_quantity(figures.member_count.into()),
        },
    ];
    write_card_row(canvas, &participation_cards);

    if content.has_metric(ReportMetric::Totals) {
        let total_cards: Vec<_> = content
            .kinds
            .iter()
            .map(|&kind| Card {
                label: get_total_heading(kind),
                value: format_quantity(get_total(figures, kind)),
            })
            .collect();
        let row_count = total_cards.len().div_ceil(MAX_CARDS_PER_ROW).max(1);
        for cards in total_cards.chunks(total_cards.len().div_ceil(row_count).max(1)) {
            write_card_row(canvas, cards);
        }
    }
}

#[expect(clippy::cast_precision_loss, reason = "a row has at most four cards")]
fn write_card_row(canvas: &mut Canvas, cards: &[Card]) {
    let top = canvas.cursor + CARD_GAP;
    let width = (CONTENT_WIDTH + CARD_GAP) / cards.len() as f32 - CARD_GAP;
    let mut left = MARGIN;
    for card in cards {
        canvas.fill_rectangle(
            Bounds {
                left,
                top,
                width,
                height: CARD_HEIGHT,
            },
            12.0,
            FIELD,
        );
        let label = TextLine::new(card.label, CAPTION);
        let value = TextLine::new(&card.value, FIGURE).shrink_to_fit(width - 2.0 * CARD_PADDING);
        let (text_left, label_top) = (left + CARD_PADDING, top + CARD_PADDING);
        canvas.draw_text(label, text_left, label_top, Alignment::Left);
        canvas.draw_text(
            value,
            text_left,
            label_top + CAPTION.line_height(),
            Alignment::Left,
        );
        left += width + CARD_GAP;
    }
    canvas.cursor = top + CARD_HEIGHT;
}
