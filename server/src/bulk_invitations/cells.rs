//! Reads e-mail addresses from the text of one cell.

use crate::auth::EmailAddress;

/// Bounds the text that an error message quotes.
const MAX_QUOTED_LENGTH: usize = 60;

/// Reads one or more addresses, each bare or as `Name <address>`.
pub fn parse_addresses(cell: &str) -> impl Iterator<Item = Result<EmailAddress, String>> {
    split_addresses(cell).into_iter().map(|text| {
        let address = text
            .trim()
            .trim_matches(['"', '\''])
            .trim_start_matches("mailto:");
        EmailAddress::parse(address)
            .ok()
            // Rules out invisible characters and letters that a wrong encoding has replaced.
            .filter(|parsed| {
                parsed
                    .as_str()
                    .chars()
                    .all(|character| character.is_ascii() || character.is_alphanumeric())
            })
            .ok_or_else(|| describe_invalid_address(address))
    })
}

pub fn describe_invalid_address(text: &str) -> String {
    format!("{} isn’t an e-mail address.", quote_text(text))
}

pub fn quote_text(text: &str) -> String {
    let start: String = text.chars().take(MAX_QUOTED_LENGTH).collect();
    let ellipsis = if start.len() < text.len() { "…" } else { "" };
    format!("“{start}{ellipsis}”")
}

fn split_addresses(cell: &str) -> Vec<&str> {
    if !cell.contains('<') {
        return if cell.matches('@').count() > 1 {
            split_words(cell).collect()
        } else {
            vec![cell]
        };
    }
    let mut addresses = Vec::new();
    for mailbox in cell.split_inclusive('>') {
        match mailbox
            .strip_suffix('>')
            .and_then(|text| text.rsplit_once('<'))
        {
            Some((name, address)) => {
                // Bare addresses can precede the name in a pasted list.
                let bare_addresses = split_words(name).map(|word| word.trim_matches(['"', '\'']));
                addresses
                    .extend(bare_addresses.filter(|word| word.contains('@') && *word != address));
                addresses.push(address);
            }
            None => addresses.extend(split_words(mailbox)),
        }
    }
    addresses
}

fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| character.is_whitespace() || matches!(character, ',' | ';'))
        .filter(|word| !word.is_empty())
}
