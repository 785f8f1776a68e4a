//! Rules for aliases, and generated aliases.

use super::Avatar;
use crate::organizations::{DisplayName, build_name_key};

/// Replaces the alias of a member who left or was removed.
pub const FORMER_MEMBER_ALIAS: &str = "Former member";

const ADJECTIVES: [&str; 24] = [
    "Amber", "Bold", "Brave", "Breezy", "Bright", "Calm", "Cheery", "Clever", "Cosmic", "Daring",
    "Eager", "Gentle", "Golden", "Happy", "Jolly", "Keen", "Lively", "Lucky", "Merry", "Mighty",
    "Nimble", "Steady", "Sunny", "Swift",
];

/// An alias with the avatar that matches it.
pub struct Identity {
    pub alias: DisplayName,
    pub avatar: Avatar,
}

pub fn parse_alias(input: &str) -> Result<DisplayName, String> {
    let alias = DisplayName::parse(input, "Alias", 2..=24)?;
    if alias.key.contains('@') {
        return Err(
            "An alias can’t contain “@”, so that it never gives away an e-mail address.".to_owned(),
        );
    }
    if alias.key == build_name_key(FORMER_MEMBER_ALIAS) {
        return Err("That alias is reserved. Choose another.".to_owned());
    }
    Ok(alias)
}

/// Generates an alias such as `SwiftOtter`, followed by a random number of `digit_count` digits.
pub fn generate_identity(digit_count: u32) -> Identity {
    let avatar = Avatar::pick_random();
    let adjective = ADJECTIVES[rand::random_range(..ADJECTIVES.len())];
    let digits: String = (0..digit_count)
        .map(|_| rand::random_range('1'..='9'))
        .collect();
    Identity {
        alias: DisplayName::from_trusted(format!("{adjective}{avatar:?}{digits}")),
        avatar,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn alias_with_an_at_sign_is_refused() {
        for input in ["fox@example.com", "fox＠example.com"] {
            assert!(parse_alias(input).unwrap_err().contains('@'), "{input}");
        }
    }

    #[test]
    fn alias_of_former_members_is_reserved() {
        assert!(
            parse_alias("former  MEMBER")
                .unwrap_err()
                .contains("reserved")
        );
    }

    #[test]
    fn generated_aliases_are_valid() {
        for digit_count in 0..=10 {
            let alias = generate_identity(digit_count).alias;
            assert_eq!(parse_alias(&alias.text), Ok(alias));
        }
    }
}
