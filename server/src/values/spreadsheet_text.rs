//! Text in spreadsheet cells: CSV output, formula escaping and lists.

use std::borrow::Cow;
use std::collections::HashSet;

pub const LIST_SEPARATORS: [char; 2] = [';', '\n'];

/// Without it, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

/// Returns UTF-8 CSV with a byte order mark, in which no cell is a formula.
pub fn write_csv(header: &[&str], rows: impl IntoIterator<Item = Vec<String>>) -> Vec<u8> {
    const INFALLIBLE: &str = "a flexible CSV writer on a Vec cannot fail";
    let mut writer = csv::WriterBuilder::new()
        .flexible(true)
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(header).expect(INFALLIBLE);
    for row in rows {
        writer.write_record(row.iter().map(|cell| escape_formula(cell).into_owned())).expect(INFALLIBLE);
    }
    writer.into_inner().expect(INFALLIBLE)
}

/// Prefixes an apostrophe to text that a spreadsheet would evaluate.
pub fn escape_formula(text: &str) -> Cow<'_, str> {
    if needs_escaping(text) { format!("'{text}").into() } else { text.into() }
}

/// The inverse of `escape_formula`.
pub fn unescape_formula(cell: &str) -> &str {
    cell.strip_prefix('\'').filter(|text| needs_escaping(text)).unwrap_or(cell)
}

/// Leading apostrophes are skipped, so that text that already looks escaped survives a round trip.
fn needs_escaping(text: &str) -> bool {
    let is_negative_number = text.starts_with('-') && text.parse().is_ok_and(f64::is_finite);
    let content = text.trim_start_matches(|character: char| character == '\'' || character.is_whitespace());
    content.starts_with(FORMULA_PREFIXES) && !is_negative_number
}

/// Splits at semicolons and line breaks, and removes empty and repeated items.
pub fn split_list(text: &str) -> Vec<String> {
    let mut seen_items = HashSet::new();
    text.split(LIST_SEPARATORS)
        .map(str::trim)
        .filter(|item| !item.is_empty() && seen_items.insert(item.to_lowercase()))
        .map(str::to_owned)
        .collect()
}

pub fn join_list(items: &[String]) -> String {
    items.join("; ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn write_csv_starts_with_byte_order_mark_and_quotes_text() {
        let row = vec!["Zoë Nguyễn".to_owned(), "one, \"two\"\nthree".to_owned()];

        let csv = String::from_utf8(write_csv(&["name", "note"], [row])).unwrap();

        assert_eq!(csv, "\u{feff}name,note\r\nZoë Nguyễn,\"one, \"\"two\"\"\nthree\"\r\n");
    }

    #[test]
    fn write_csv_escapes_formulas() {
        for text in ["=1+1", "+2 chairs", "- call Monday", "@booth", "\t=1+1", "-1+1", "-inf", "+61491570156"]
        {
            let csv = String::from_utf8(write_csv(&["note"], [vec![text.to_owned()]])).unwrap();

            assert_eq!(csv, format!("\u{feff}note\r\n'{text}\r\n"));
        }
    }

    #[test]
    fn escape_formula_leaves_negative_number() {
        assert_eq!(escape_formula("-33.875"), "-33.875");
    }

    #[test]
    fn unescape_formula_reverses_escape_formula() {
        for text in ["=1+1", "'=1+1", "''@booth", "'Tis the season", "-33.875", "'-33.875", "'", ""] {
            assert_eq!(unescape_formula(&escape_formula(text)), text);
        }
    }

    #[test]
    fn split_list_removes_empty_and_repeated_items() {
        assert_eq!(split_list(" Implants;; CAD, CAM \r\nimplants;"), ["Implants", "CAD, CAM"]);
    }
}
