//! Turns pasted text or a CSV file into invitees and errors by row.

use std::collections::HashMap;
use std::collections::hash_map::Entry;

use serde::Serialize;
use utoipa::ToSchema;

use super::cells::{describe_invalid_address, parse_addresses, quote_text};
use super::layout::{Header, detect_layout, is_header_row};
use super::table::{Row, normalize_text, read_rows};
use crate::auth::EmailAddress;
use crate::organizations::DisplayName;
use crate::teams::parse_team_name;

const MAX_ROW_COUNT: usize = 10_000;

const ENCODING_MESSAGE: &str =
    "This file isn’t UTF-8 text. Save it as “CSV UTF-8” and pick it again.";

#[derive(Debug, Default)]
pub struct Roster {
    /// One for each distinct address, in the order of the text.
    pub invitees: Vec<Invitee>,
    pub errors: Vec<RowError>,
    pub duplicate_count: usize,
    index_by_address: HashMap<EmailAddress, usize>,
}

#[derive(Debug)]
pub struct Invitee {
    pub row_number: usize,
    pub address: EmailAddress,
    pub team: Option<DisplayName>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RowError {
    /// The row's number in a spreadsheet, from 1.
    pub row: usize,
    pub message: String,
}

/// The texts of one row's cells, by meaning.
struct RowFields<'a> {
    address_cells: Vec<&'a str>,
    team_cell: Option<&'a str>,
}

impl Roster {
    /// Fails with a message for the user when the text as a whole is unusable.
    pub fn parse(text: &str) -> Result<Self, String> {
        let text = normalize_text(text);
        let layout = detect_layout(&text)?;
        let rows = read_rows(&text, layout.delimiter).skip_while(|row| match &layout.header {
            Some(header) => row.number <= header.row_number,
            None => is_title_row(row),
        });

        let mut roster = Self::default();
        for row in rows.filter(|row| !is_header_row(row)) {
            ensure_quotes_are_closed(&row)?;
            let fields = match &layout.header {
                Some(header) => read_fields_by_header(&row, header),
                None => read_fields_by_content(&row),
            };
            if let Err(message) = fields.and_then(|fields| roster.add_row(row.number, &fields)) {
                roster.errors.push(RowError {
                    row: row.number,
                    message,
                });
            }
            if roster.count_items() > MAX_ROW_COUNT {
                return Err("A list can have at most 10,000 rows. Send it in parts.".into());
            }
        }
        if roster.invitees.is_empty() && roster.errors.is_empty() {
            return Err(
                "There are no e-mail addresses here. Paste some, or pick a CSV file.".into(),
            );
        }
        Ok(roster)
    }

    fn add_row(&mut self, row_number: usize, fields: &RowFields) -> Result<(), String> {
        let team = fields.team_cell.map(parse_team_cell).transpose()?;
        // A pasted list can be one long row, so one bad address must not discard the others.
        let addresses = fields
            .address_cells
            .iter()
            .copied()
            .flat_map(parse_addresses);
        for address in addresses.take(MAX_ROW_COUNT + 1) {
            let result = address.and_then(|address| {
                self.add_invitee(Invitee {
                    row_number,
                    address,
                    team: team.clone(),
                })
            });
            if let Err(message) = result {
                self.errors.push(RowError {
                    row: row_number,
                    message,
                });
            }
        }
        Ok(())
    }

    fn count_items(&self) -> usize {
        self.invitees.len() + self.errors.len() + self.duplicate_count
    }

    fn add_invitee(&mut self, invitee: Invitee) -> Result<(), String> {
        match self.index_by_address.entry(invitee.address.clone()) {
            Entry::Vacant(entry) => {
                entry.insert(self.invitees.len());
                self.invitees.push(invitee);
            }
            Entry::Occupied(entry) => {
                let first = &self.invitees[*entry.get()];
                if first.get_team_key() != invitee.get_team_key() {
                    return Err(format!(
                        "{} is already in row {} with another team, which is the one used.",
                        quote_text(invitee.address.as_str()),
                        first.row_number,
                    ));
                }
                self.duplicate_count += 1;
            }
        }
        Ok(())
    }
}

impl Invitee {
    pub fn get_team_key(&self) -> Option<&str> {
        self.team.as_ref().map(|team| team.key.as_str())
    }
}

fn read_fields_by_header<'a>(row: &'a Row, header: &Header) -> Result<RowFields<'a>, String> {
    if row
        .cells
        .iter()
        .skip(header.column_count)
        .any(|cell| !cell.is_empty())
    {
        return Err(
            "This row has more columns than the heading row. Put quotation marks around a \
                    name that contains a comma."
                .into(),
        );
    }
    let address_cell = row.get_cell(header.address_index);
    if address_cell.is_empty() {
        return Err("The e-mail address is missing.".into());
    }
    Ok(RowFields {
        address_cells: vec![address_cell],
        team_cell: header
            .team_index
            .map(|index| row.get_cell(index))
            .filter(|cell| !cell.is_empty()),
    })
}

/// Without a header, a row is a list of addresses, or an address followed by a team.
fn read_fields_by_content(row: &Row) -> Result<RowFields<'_>, String> {
    let cells: Vec<&str> = row.iter_filled_cells().collect();
    let address_count = cells.iter().filter(|cell| cell.contains('@')).count();
    match cells[..] {
        [first, ..] if address_count == 0 => Err(describe_invalid_address(first)),
        [address, team] if !team.contains('@') => Ok(RowFields {
            address_cells: vec![address],
            team_cell: Some(team),
        }),
        [_, _, ..] if address_count == 1 => Err(
            "It’s unclear which column is the team. Add a first row with the headings \
             “Email” and “Team”."
                .into(),
        ),
        _ => Ok(RowFields {
            address_cells: cells,
            team_cell: None,
        }),
    }
}

fn parse_team_cell(cell: &str) -> Result<DisplayName, String> {
    if cell.contains(char::REPLACEMENT_CHARACTER) {
        return Err(format!(
            "The team {} has unreadable letters. {ENCODING_MESSAGE}",
            quote_text(cell)
        ));
    }
    parse_team_name(cell)
}

/// A row above the first address is a title, unless it resembles an address without its `@`.
fn is_title_row(row: &Row) -> bool {
    row.iter_filled_cells()
        .all(|cell| !cell.contains('@') && (cell.contains(' ') || !cell.contains('.')))
}

/// An unclosed quotation mark makes the CSV reader take the following rows as one cell.
fn ensure_quotes_are_closed(row: &Row) -> Result<(), String> {
    let has_merged_rows = row
        .cells
        .iter()
        .any(|cell| cell.lines().skip(1).any(|line| line.contains('@')));
    if has_merged_rows {
        return Err(format!(
            "Row {} has a quotation mark that isn’t closed, or addresses on several lines \
             of one cell.",
            row.number,
        ));
    }
    Ok(())
}

#[cfg(test)]
mod tests;
