//! The tables of the report, one per group of metrics.

use std::collections::HashSet;

use rust_decimal::prelude::ToPrimitive;

use super::canvas::Canvas;
use super::format_rate;
use super::table::{Cell, Column, write_table};
use crate::challenges::ChallengeKind;
use crate::quantity::format_quantity;
use crate::reports::content::{Ranking, ReportContent, format_total, get_total, get_total_heading};
use crate::reports::model::{ReportGrouping, ReportMetric};

/// Thousands of teams in several challenges would otherwise fill over a thousand pages.
const MAX_RANKING_COUNT: usize = 1_000;
const TOP_MEMBERS_NOTE: &str =
    "Totals are for the whole challenge. Members who chose to be hidden are not listed.";

pub fn write_participation_table(canvas: &mut Canvas, content: &ReportContent) {
    let has_counts = content.has_metric(ReportMetric::ActiveMembers);
    let has_rate = content.has_metric(ReportMetric::ParticipationRate);
    if !has_counts && !has_rate {
        return;
    }

    let mut columns = vec![Column::text(content.grouping.heading(), 3.0)];
    if has_counts {
        columns.extend([
            Column::number("Active members", 1.4),
            Column::number("Members", 1.1),
        ]);
    }
    if has_rate {
        columns.extend([Column::number("Rate", 1.1), Column::text("", 2.4)]);
    }
    let rows = content.rows.iter().map(|row| {
        let figures = &row.figures;
        let mut cells = vec![Cell::Text(row.label.clone())];
        if has_counts {
            let counts = [figures.active_member_count, figures.member_count];
            cells.extend(counts.map(|count| Cell::Number(format_quantity(count.into()))));
        }
        if has_rate {
            let percent = figures.participation_rate.and_then(|rate| rate.to_f32());
            cells.push(Cell::Number(format_rate(figures)));
            cells.extend(percent.map(|percent| Cell::Bar(percent / 100.0)));
        }
        cells
    });
    write_table(
        canvas,
        &format_heading("Participation", content),
        None,
        &columns,
        rows,
    );
}

pub fn write_totals_table(canvas: &mut Canvas, content: &ReportContent) {
    if !content.has_metric(ReportMetric::Totals) || content.kinds.is_empty() {
        return;
    }
    let heading = format_heading("Activity", content);

    // A challenge has one kind, so one column holds every total.
    if content.grouping == ReportGrouping::Challenge {
        let columns = [Column::text("Challenge", 3.0), Column::number("Total", 1.0)];
        let rows =
            content.rows.iter().map(|row| {
                let totals = row.figures.totals.iter();
                std::iter::once(Cell::Text(row.label.clone()))
                    .chain(totals.map(|(kind, &total)| {
                        Cell::Number(format_total(total, kind.metric().unit()))
                    }))
                    .collect()
            });
        write_table(canvas, &heading, None, &columns, rows);
        return;
    }

    let mut columns = vec![Column::text(content.grouping.heading(), 2.1)];
    columns.extend(content.kinds.iter().map(|&kind| {
        let is_wide = matches!(kind, ChallengeKind::Steps | ChallengeKind::Meditation);
        Column::number(get_total_heading(kind), if is_wide { 1.25 } else { 1.0 })
    }));
    let rows = content.rows.iter().map(|row| {
        let totals = content
            .kinds
            .iter()
            .map(|&kind| get_total(&row.figures, kind));
        std::iter::once(Cell::Text(row.label.clone()))
            .chain(totals.map(|total| Cell::Number(format_quantity(total))))
            .collect()
    });
    write_table(canvas, &heading, None, &columns, rows);
}

pub fn write_top_members_table(canvas: &mut Canvas, content: &ReportContent) {
    if content.rows.iter().all(|row| row.rankings.is_empty()) {
        return;
    }

    // A ranking covers its whole challenge, so every week of a challenge has the same one.
    let is_by_team = content.grouping == ReportGrouping::Team;
    let mut listed_challenge_ids = HashSet::new();
    let rankings: Vec<_> = content
        .rows
        .iter()
        .flat_map(|row| row.rankings.iter().map(move |ranking| (row, ranking)))
        .filter(|(_, ranking)| is_by_team || listed_challenge_ids.insert(ranking.challenge.id))
        .collect();
    let note = if rankings.len() > MAX_RANKING_COUNT {
        let (shown, total) = (
            format_quantity(MAX_RANKING_COUNT.into()),
            format_quantity(rankings.len().into()),
        );
        format!(
            "{TOP_MEMBERS_NOTE} These are the first {shown} of {total} rows; a CSV report has them all."
        )
    } else {
        TOP_MEMBERS_NOTE.to_owned()
    };
    let rows = rankings
        .into_iter()
        .take(MAX_RANKING_COUNT)
        .map(|(row, ranking)| {
            let title = ranking.challenge.title.clone();
            let label = if is_by_team {
                Cell::Captioned(row.label.clone(), title)
            } else {
                Cell::Text(title)
            };
            std::iter::once(label)
                .chain(build_member_cells(ranking))
                .collect()
        });
    let columns = [
        Column::text(
            if is_by_team {
                "Team and challenge"
            } else {
                "Challenge"
            },
            1.2,
        ),
        Column::text("First", 1.0),
        Column::text("Second", 1.0),
        Column::text("Third", 1.0),
    ];
    write_table(canvas, "Top members", Some(&note), &columns, rows);
}

fn build_member_cells(ranking: &Ranking) -> impl Iterator<Item = Cell> {
    ranking.members.iter().map(|member| {
        Cell::Captioned(
            member.alias.to_string(),
            format_total(member.total, ranking.challenge.score_unit()),
        )
    })
}

fn format_heading(subject: &str, content: &ReportContent) -> String {
    format!("{subject} by {}", content.grouping.heading().to_lowercase())
}
