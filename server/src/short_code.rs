//! Codes that people read out and type: invite codes and claim codes.

/// Omits 0, 1, I, L and O, which look alike.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const LENGTH: usize = 8;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct ShortCode(String);

impl ShortCode {
    pub fn generate() -> Self {
        let pick_character = || char::from(ALPHABET[rand::random_range(..ALPHABET.len())]);
        Self(
            std::iter::repeat_with(pick_character)
                .take(LENGTH)
                .collect(),
        )
    }

    /// Reads a code, ignoring case and separators such as spaces and hyphens.
    pub fn parse(input: &str) -> Option<Self> {
        let code: String = input
            .chars()
            .filter(|character| character.is_alphanumeric())
            .map(|character| character.to_ascii_uppercase())
            .collect();
        (code.len() == LENGTH && code.is_ascii()).then_some(Self(code))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parsing_ignores_case_spaces_and_hyphens() {
        for input in [
            "abcd2345",
            " ABCD 2345\n",
            "ab-cd-23-45",
            "ABCD\u{2011}2345",
        ] {
            assert_eq!(
                ShortCode::parse(input).unwrap().as_str(),
                "ABCD2345",
                "{input:?}"
            );
        }
    }

    #[test]
    fn code_of_another_length_is_refused() {
        assert_eq!(ShortCode::parse("ABCD234"), None);
        assert_eq!(ShortCode::parse("ABCD23456"), None);
    }

    #[test]
    fn generated_codes_omit_look_alike_characters() {
        for _ in 0..200 {
            let code = ShortCode::generate();
            assert!(
                !code.as_str().contains(['0', '1', 'I', 'L', 'O']),
                "{code:?}"
            );
        }
    }
}
