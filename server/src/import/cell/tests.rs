use time::macros::datetime;

use super::*;
use crate::entities::enums::CpdCategory;

fn create_cell(text: &str) -> Cell {
    Cell::from_text(text).unwrap()
}

#[test]
fn from_text_returns_none_for_invisible_text() {
    assert_eq!(Cell::from_text(" \u{a0}\u{200b}\t"), None);
}

#[test]
fn from_text_composes_accents() {
    assert_eq!(create_cell("Zoe\u{308}"), Cell::Text("Zoë".to_owned()));
}

#[test]
fn parse_text_writes_whole_number_without_decimals() {
    assert_eq!(Cell::Number(12.0).parse_text().unwrap(), "12");
}

#[test]
fn parse_text_rejects_value_that_spreadsheet_converted_to_date() {
    let message = Cell::DateTime(datetime!(2027-02-01 0:00)).parse_text().unwrap_err();

    assert!(message.contains("Format the cell as text"));
}

#[test]
fn parse_text_rejects_nul() {
    assert!(create_cell("a\0b").parse_text().is_err());
}

#[test]
fn parse_decimal_accepts_decimal_comma_and_minus_sign() {
    assert_eq!(create_cell("−33,875").parse_decimal(), Ok(-33.875));
}

#[test]
fn parse_decimal_rejects_other_text() {
    for text in ["NaN", "inf", "n/a", "1:30"] {
        assert!(create_cell(text).parse_decimal().is_err(), "{text}");
    }
}

#[test]
fn parse_integer_accepts_thousands_separators() {
    for text in ["1200", "1,200", "1\u{a0}200", "1,200.00"] {
        assert_eq!(create_cell(text).parse_integer(), Ok(1200), "{text}");
    }
}

#[test]
fn parse_integer_rejects_fractions_and_ambiguous_separators() {
    for text in ["1.200", "1.000", "1,20", "12.5", "99999999999"] {
        assert!(create_cell(text).parse_integer().is_err(), "{text}");
    }
}

#[test]
fn parse_enum_ignores_case_spaces_and_punctuation() {
    for text in ["nonScientific", "Non-scientific", "NON_SCIENTIFIC", "non scientific"] {
        assert_eq!(create_cell(text).parse_enum(), Ok(CpdCategory::NonScientific), "{text}");
    }
}

#[test]
fn parse_enum_lists_valid_values() {
    let result = create_cell("clinical").parse_enum::<CpdCategory>();

    assert_eq!(result.unwrap_err(), "Enter one of: scientific, non scientific");
}

#[test]
fn to_time_text_restores_trailing_zero() {
    assert_eq!(Cell::Number(9.3).to_time_text(), "9.30");
}

#[test]
fn to_time_text_does_not_turn_fraction_into_time() {
    for number in [0.25, 0.5, 0.375, 9.375] {
        assert!(date_time::parse_time(&Cell::Number(number).to_time_text()).is_err(), "{number}");
    }
}
