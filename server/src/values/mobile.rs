/// Returns `value` as `+614xxxxxxxx`, or `None` when it is not an Australian mobile number.
pub fn normalise_mobile(value: &str) -> Option<String> {
    let compact: String = value.chars().filter(|character| !is_separator(*character)).collect();
    let digits = compact.strip_prefix("04").or_else(|| compact.strip_prefix("+614"))?;
    (digits.len() == 8 && digits.bytes().all(|byte| byte.is_ascii_digit())).then(|| format!("+614{digits}"))
}

/// Formats a result of `normalise_mobile` as `0491 570 156`, which a spreadsheet keeps as text.
pub fn format_mobile(mobile: &str) -> String {
    format!("0{} {} {}", &mobile[3..6], &mobile[6..9], &mobile[9..])
}

/// Includes the Unicode hyphens and direction marks that a number copied from a contact card contains.
fn is_separator(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '-' | '(' | ')' | '\u{2010}'..='\u{2015}' | '\u{202a}'..='\u{202e}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalise_mobile_ignores_separators() {
        for value in
            ["0491 570 156", "0491\u{a0}570\u{a0}156", "0491-570-156", "+61 491 570 156", "(04) 9157 0156"]
        {
            assert_eq!(normalise_mobile(value).as_deref(), Some("+61491570156"), "{value}");
        }
    }

    #[test]
    fn format_mobile_uses_national_format() {
        assert_eq!(format_mobile("+61491570156"), "0491 570 156");
    }

    #[test]
    fn normalise_mobile_rejects_other_numbers() {
        for value in ["12345", "02 5550 1234", "0491 570 15", "0491 570 1567", "0491 570 15x", ""] {
            assert_eq!(normalise_mobile(value), None, "{value}");
        }
    }
}
