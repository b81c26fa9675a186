//! Eight-character Crockford base32 codes, printed under badge and venue QR codes.

const ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;

pub fn generate_short_code() -> String {
    (0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
}

/// Returns the canonical form of a typed code, or `None` when `value` is not a code.
pub fn normalise_short_code(value: &str) -> Option<String> {
    let code: String = value
        .chars()
        .filter(|character| !character.is_whitespace() && *character != '-')
        .map(|character| match character.to_ascii_uppercase() {
            'O' => '0',
            'I' | 'L' => '1',
            other => other,
        })
        .collect();
    (code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte))).then_some(code)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalise_short_code_ignores_case_spaces_and_hyphens() {
        assert_eq!(normalise_short_code(" 7k4m-9q xd").as_deref(), Some("7K4M9QXD"));
    }

    #[test]
    fn normalise_short_code_maps_ambiguous_letters_to_digits() {
        assert_eq!(normalise_short_code("OoIiLl23").as_deref(), Some("00111123"));
    }

    #[test]
    fn normalise_short_code_rejects_other_lengths() {
        assert_eq!(normalise_short_code("7K4M9QX"), None);
    }

    #[test]
    fn generate_short_code_returns_canonical_form() {
        let code = generate_short_code();

        assert_eq!(normalise_short_code(&code), Some(code));
    }
}
