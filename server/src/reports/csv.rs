//! Writes a report as CSV: a header, then one record per team, challenge or week.

use super::content::{
    NO_RATE, Ranking, ReportContent, ReportRow, format_total, get_total, get_total_heading,
};
use super::model::ReportMetric;

/// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// Room for a record with a few rankings. Growing a large file's buffer would double its memory.
const RESERVED_BYTES_PER_RECORD: usize = 512;

pub fn render_csv(content: &ReportContent) -> anyhow::Result<Vec<u8>> {
    let mut file = Vec::with_capacity(content.rows.len() * RESERVED_BYTES_PER_RECORD);
    file.extend(BYTE_ORDER_MARK.as_bytes());
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(file);
    writer.write_record(build_header(content))?;
    for row in &content.rows {
        writer.write_record(build_record(content, row))?;
    }
    Ok(writer.into_inner()?)
}

fn build_header(content: &ReportContent) -> Vec<&'static str> {
    let mut header = vec![content.grouping.heading()];
    for metric in &content.metrics {
        match metric {
            ReportMetric::ParticipationRate => header.push("Participation rate (%)"),
            ReportMetric::ActiveMembers => header.extend(["Active members", "Members"]),
            ReportMetric::Totals => {
                header.extend(content.kinds.iter().copied().map(get_total_heading));
            }
            ReportMetric::TopMembers => header.push("Top members"),
        }
    }
    header
}

fn build_record(content: &ReportContent, row: &ReportRow) -> Vec<String> {
    let figures = &row.figures;
    let mut record = vec![escape_formulas(&row.label)];
    for metric in &content.metrics {
        match metric {
            ReportMetric::ParticipationRate => record.push(
                figures
                    .participation_rate
                    .map_or_else(|| NO_RATE.to_owned(), |rate| format!("{rate:.1}")),
            ),
            ReportMetric::ActiveMembers => record.extend([
                figures.active_member_count.to_string(),
                figures.member_count.to_string(),
            ]),
            ReportMetric::Totals => record.extend(
                content
                    .kinds
                    .iter()
                    .map(|&kind| get_total(figures, kind).normalize().to_string()),
            ),
            ReportMetric::TopMembers => {
                let rankings: Vec<_> = row.rankings.iter().map(format_ranking).collect();
                record.push(escape_formulas(&rankings.join(" | ")));
            }
        }
    }
    record
}

fn format_ranking(ranking: &Ranking) -> String {
    let members: Vec<_> = ranking
        .members
        .iter()
        .map(|member| {
            format!(
                "{} ({})",
                member.alias,
                format_total(member.total, ranking.challenge.score_unit())
            )
        })
        .collect();
    format!("{}: {}", ranking.challenge.title, members.join(", "))
}

/// Puts an apostrophe before each character that would start a formula in a spreadsheet.
///
/// That is also the case after a semicolon or tab, where a spreadsheet with that list separator
/// starts a new cell.
fn escape_formulas(text: &str) -> String {
    let mut escaped = String::with_capacity(text.len());
    let mut is_cell_start = true;
    for character in text.chars() {
        if is_cell_start && matches!(character, '=' | '+' | '-' | '@') {
            escaped.push('\'');
        }
        escaped.push(character);
        is_cell_start = matches!(character, ';' | '\t' | '\r' | '\n')
            || (is_cell_start && (character.is_whitespace() || character == '"'));
    }
    escaped
}

#[cfg(test)]
mod tests {
    use super::escape_formulas;

    #[test]
    fn a_leading_formula_character_is_escaped() {
        for text in ["=SUM(A1)", "+1", "-1", "@cmd"] {
            assert_eq!(escape_formulas(text), format!("'{text}"));
        }
    }

    #[test]
    fn a_formula_after_a_semicolon_is_escaped() {
        assert_eq!(escape_formulas("Sales; =1+1"), "Sales; '=1+1");
    }

    #[test]
    fn other_text_is_unchanged() {
        assert_eq!(escape_formulas("R&D - North = 1"), "R&D - North = 1");
    }
}
