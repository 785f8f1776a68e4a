//! Detects a list's delimiter and header row.

use super::cells::{parse_addresses, quote_text};
use super::table::{Row, read_rows};

/// On a tie the earliest wins, so that the comma in `Doe, Jane <jane@example.com>` splits nothing.
const DELIMITERS: [u8; 4] = [b'\t', b';', b'|', b','];

/// The number of non-blank rows that detection reads.
const SAMPLE_ROW_COUNT: usize = 50;

/// The number of addresses that detection reads from one row.
const SAMPLE_ADDRESS_COUNT: usize = 50;

/// Headings are compared in lower case, with only their letters.
const ADDRESS_HEADINGS: [&str; 12] = [
    "email",
    "emails",
    "emailaddress",
    "emailaddresses",
    "emailadresse",
    "mail",
    "workemail",
    "workemailaddress",
    "businessemail",
    "companyemail",
    "employeeemail",
    "primaryemail",
];

/// In order of preference, for a file that has several.
const TEAM_HEADINGS: [&str; 5] = ["team", "teams", "teamname", "department", "group"];

pub struct Layout {
    pub delimiter: u8,
    pub header: Option<Header>,
}

pub struct Header {
    pub row_number: usize,
    pub column_count: usize,
    pub address_index: usize,
    pub team_index: Option<usize>,
}

/// Chooses the delimiter that yields a header row or, failing that, the most addresses.
pub fn detect_layout(text: &str) -> Result<Layout, String> {
    let read_sample = |delimiter| read_rows(text, delimiter).take(SAMPLE_ROW_COUNT);
    let delimiter = DELIMITERS
        .into_iter()
        .rev()
        .max_by_key(|&delimiter| {
            let header_width = find_header_row(read_sample(delimiter)).map(|row| row.cells.len());
            let score: i32 = read_sample(delimiter)
                .map(|row| score_addresses(&row))
                .sum();
            (header_width, score)
        })
        .unwrap_or(b',');
    let header = find_header_row(read_sample(delimiter))
        .map(|row| parse_header(&row))
        .transpose()?;
    Ok(Layout { delimiter, header })
}

pub fn is_header_row(row: &Row) -> bool {
    row.cells.iter().any(|cell| is_address_heading(cell))
        && !row.cells.iter().any(|cell| cell.contains('@'))
}

/// Finds the header below any title rows. One that follows an address heads only a part of the
/// list.
fn find_header_row(rows: impl Iterator<Item = Row>) -> Option<Row> {
    rows.take_while(|row| score_addresses(row) <= 0)
        .find(is_header_row)
}

fn parse_header(row: &Row) -> Result<Header, String> {
    let address_indexes: Vec<usize> = (0..row.cells.len())
        .filter(|&index| is_address_heading(&row.cells[index]))
        .collect();
    let [address_index] = address_indexes[..] else {
        let headings: Vec<String> = address_indexes
            .iter()
            .map(|&index| quote_text(&row.cells[index]))
            .collect();
        return Err(format!(
            "Row {} has more than one address column: {}. Keep one of them.",
            row.number,
            headings.join(" and "),
        ));
    };
    let team_index = TEAM_HEADINGS.iter().find_map(|&heading| {
        row.cells
            .iter()
            .position(|cell| normalize_heading(cell) == heading)
    });
    Ok(Header {
        row_number: row.number,
        column_count: row.cells.len(),
        address_index,
        team_index,
    })
}

/// Counts the row's valid addresses, less the invalid ones, which a wrong delimiter produces.
fn score_addresses(row: &Row) -> i32 {
    row.iter_filled_cells()
        .filter(|cell| cell.contains('@'))
        .flat_map(parse_addresses)
        .take(SAMPLE_ADDRESS_COUNT)
        .map(|address| if address.is_ok() { 1 } else { -1 })
        .sum()
}

fn is_address_heading(cell: &str) -> bool {
    ADDRESS_HEADINGS.contains(&normalize_heading(cell).as_str())
}

fn normalize_heading(cell: &str) -> String {
    cell.to_lowercase()
        .chars()
        .filter(|character| character.is_alphabetic())
        .collect()
}
