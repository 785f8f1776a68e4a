//! Splits pasted text or a CSV file into rows of cells.

/// A row that has at least one non-blank cell.
#[derive(Debug)]
pub struct Row {
    /// The 1-based number that a spreadsheet shows for the row.
    pub number: usize,
    /// Trimmed cells.
    pub cells: Vec<String>,
}

impl Row {
    pub fn get_cell(&self, index: usize) -> &str {
        self.cells.get(index).map_or("", String::as_str)
    }

    pub fn iter_filled_cells(&self) -> impl Iterator<Item = &str> {
        self.cells
            .iter()
            .map(String::as_str)
            .filter(|cell| !cell.is_empty())
    }
}

/// Removes a byte order mark and turns every line ending into `\n`.
pub fn normalize_text(text: &str) -> String {
    text.trim_start_matches('\u{FEFF}')
        .replace("\r\n", "\n")
        .replace('\r', "\n")
}

/// Reads the rows of normalized `text` lazily.
pub fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = Row> {
    let reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut number = 0;
    reader
        .into_records()
        // A flexible reader fails only on I/O errors and invalid UTF-8, and `text` has neither.
        .map_while(Result::ok)
        .map(move |record| {
            // The reader skips empty lines, which a spreadsheet counts.
            let offset = record
                .position()
                .and_then(|position| usize::try_from(position.byte()).ok());
            let remaining_text = offset
                .and_then(|offset| text.get(offset..))
                .unwrap_or_default();
            number += 1 + remaining_text
                .bytes()
                .take_while(|&byte| byte == b'\n')
                .count();
            Row {
                number,
                cells: record.iter().map(|cell| cell.trim().to_owned()).collect(),
            }
        })
        .filter(|row| row.iter_filled_cells().next().is_some())
}
