//! Counts, names and codes.

use std::fmt::Display;

const AVATAR_TONES: [&str; 4] = ["primary", "info", "warning", "success"];

/// Formats a non-negative integer with thousands separators.
pub fn format_count(count: impl Display) -> String {
    let mut text = count.to_string();
    for index in (1..text.len()).rev().skip(2).step_by(3) {
        text.insert(index, ',');
    }
    text
}

pub fn format_quantity(count: impl Display, singular: &str, plural: &str) -> String {
    let count = format_count(count);
    format!("{count} {}", if count == "1" { singular } else { plural })
}

pub fn format_recipient_count(recipient_count: u64) -> String {
    match recipient_count {
        0 => "Nobody will be notified.".to_owned(),
        count => format!("{} will be notified.", format_quantity(count, "person", "people")),
    }
}

/// Returns 0 when `total` is 0.
pub fn calculate_percentage(part: u64, total: u64) -> f64 {
    if total == 0 { 0.0 } else { part as f64 * 100.0 / total as f64 }
}

pub const fn to_mebibytes(byte_count: usize) -> usize {
    byte_count / (1024 * 1024)
}

/// Splits an eight-character code into two groups.
pub fn format_short_code(code: &str) -> String {
    format!("{} {}", &code[..4], &code[4..])
}

/// Uses the last two words, which skips a title such as "Dr".
pub fn get_person_initials(name: &str) -> String {
    let initials = list_initials(name);
    initials[initials.len().saturating_sub(2)..].iter().collect()
}

pub fn get_company_initials(name: &str) -> String {
    list_initials(name).iter().take(2).collect()
}

/// Always gives the same tone for the same `name`.
pub fn get_avatar_tone(name: &str) -> &'static str {
    AVATAR_TONES[name.bytes().map(usize::from).sum::<usize>() % AVATAR_TONES.len()]
}

fn list_initials(name: &str) -> Vec<char> {
    let name = name.to_uppercase();
    name.split_whitespace()
        .filter_map(|word| word.chars().find(|character| character.is_alphanumeric()))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn format_count_groups_thousands() {
        let formatted = [0, 999, 1000, 100_000, 1_234_567].map(format_count);

        assert_eq!(formatted, ["0", "999", "1,000", "100,000", "1,234,567"]);
    }

    #[test]
    fn get_person_initials_skips_a_title() {
        assert_eq!(get_person_initials("Dr Mei Tanaka"), "MT");
    }

    #[test]
    fn get_company_initials_skips_punctuation() {
        assert_eq!(get_company_initials("Smith & Ødegaard Dental"), "SØ");
    }
}
