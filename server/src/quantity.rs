//! Quantities as they appear in messages and reports.

use rust_decimal::Decimal;

/// `quantity` with thousands separators and at most two decimals, as in "12,500.75".
pub fn format_quantity(quantity: Decimal) -> String {
    let text = quantity.round_dp(2).normalize().to_string();
    let mut formatted = text.clone();
    let first_digit_index = usize::from(text.starts_with('-'));
    let mut group_start = text.find('.').unwrap_or(text.len());
    while group_start > first_digit_index + 3 {
        group_start -= 3;
        formatted.insert(group_start, ',');
    }
    formatted
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn thousands_are_separated() {
        for (quantity, expected) in [
            (0, "0"),
            (999, "999"),
            (1_000, "1,000"),
            (100_000, "100,000"),
            (1_234_567, "1,234,567"),
        ] {
            assert_eq!(format_quantity(quantity.into()), expected);
        }
    }

    #[test]
    fn at_most_two_significant_decimals_are_kept() {
        assert_eq!(format_quantity(Decimal::new(12_345_678, 4)), "1,234.57");
        assert_eq!(format_quantity(Decimal::new(7_500, 3)), "7.5");
    }
}
