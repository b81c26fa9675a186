//! The value of a non-empty cell, and its conversion to each type of field.

use std::fmt;

use heck::ToTitleCase;
use jiff::tz::TimeZone;
use sea_orm::ActiveEnum;
use time::{Date, OffsetDateTime, PrimitiveDateTime, Time};
use unicode_normalization::UnicodeNormalization;

use crate::values::date_time;
use crate::values::spreadsheet_text::{split_list, unescape_formula};
use crate::values::text::Text;

const FORMULA_ERRORS: [&str; 8] =
    ["#N/A", "#REF!", "#NAME?", "#VALUE!", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!"];

/// The error is a message for the organiser.
pub type ParseResult<T> = Result<T, String>;

#[derive(Clone, Debug, PartialEq)]
pub enum Cell {
    Text(String),
    Number(f64),
    Time(Time),
    DateTime(PrimitiveDateTime),
    /// A formula that failed or was never calculated.
    FormulaError(String),
}

impl Cell {
    /// Returns `None` for blank text.
    pub fn from_text(text: &str) -> Option<Self> {
        let text = clean_text(unescape_formula(text));
        if FORMULA_ERRORS.contains(&text.as_str()) {
            return Some(Self::FormulaError(text));
        }
        (!text.is_empty()).then_some(Self::Text(text))
    }

    pub fn parse_text(&self) -> ParseResult<String> {
        if matches!(self, Self::Time(_) | Self::DateTime(_)) {
            return Err(
                "The spreadsheet stored this as a date or time. Format the cell as text and retype it".into(),
            );
        }
        Ok(self.to_string().parse::<Text>()?.into())
    }

    pub fn parse_list(&self) -> ParseResult<Vec<String>> {
        Ok(split_list(&self.parse_text()?))
    }

    /// No decimal field reaches 1,000, so a comma can only be a decimal separator.
    pub fn parse_decimal(&self) -> ParseResult<f64> {
        let number = self.to_string().replace(',', ".").replace('−', "-").parse().ok();
        number.filter(|number: &f64| number.is_finite()).ok_or_else(|| "Enter a number, like 1.5".into())
    }

    /// Accepts `1200`, `1,200`, `1 200` and `1200.00`, but not `1.200` or `1,20`.
    pub fn parse_integer(&self) -> ParseResult<i32> {
        let text = self.to_string();
        let whole_part = text.strip_suffix(".00").or(text.strip_suffix(".0")).unwrap_or(&text);
        let groups: Vec<&str> = whole_part.split([',', ' ', '\u{a0}', '\u{202f}']).collect();
        let has_valid_groups = groups.iter().skip(1).all(|group| group.len() == 3);
        let number = groups.concat().parse().ok().filter(|_| has_valid_groups);
        number.ok_or_else(|| "Enter a whole number, like 120".into())
    }

    pub fn parse_boolean(&self) -> ParseResult<bool> {
        match self.to_string().to_lowercase().as_str() {
            "yes" | "y" | "true" | "1" => Ok(true),
            "no" | "n" | "false" | "0" => Ok(false),
            _ => Err("Enter yes or no".into()),
        }
    }

    pub fn parse_enum<E: ActiveEnum<Value = String>>(&self) -> ParseResult<E> {
        let keyword = normalise_keyword(&self.to_string());
        E::iter().find(|variant| normalise_keyword(&variant.to_value()) == keyword).ok_or_else(|| {
            let names: Vec<String> =
                E::values().iter().map(|value| value.to_title_case().to_lowercase()).collect();
            format!("Enter one of: {}", names.join(", "))
        })
    }

    pub fn parse_date(&self) -> ParseResult<Date> {
        match self {
            Self::DateTime(date_time) => Ok(date_time::parse_date(&date_time.date().to_string())?),
            _ => Ok(date_time::parse_date(&self.to_string())?),
        }
    }

    pub fn parse_instant(&self, time_zone: &TimeZone) -> ParseResult<OffsetDateTime> {
        Ok(date_time::parse_instant(&self.to_string(), time_zone)?)
    }

    /// A spreadsheet stores a typed `9.30` as the number 9.3.
    pub fn to_time_text(&self) -> String {
        match self {
            Self::Number(number) if *number >= 1.0 && format!("{number:.1}") == number.to_string() => {
                format!("{number:.2}")
            }
            // Below 1, a number such as 0.25 may also be a fraction of a day, so it must not parse as a time.
            Self::Number(number) if *number < 1.0 => format!("{number:.3}"),
            _ => self.to_string(),
        }
    }
}

impl fmt::Display for Cell {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::Text(text) | Self::FormulaError(text) => formatter.write_str(text),
            Self::Number(number) => write!(formatter, "{number}"),
            // No leading zero: a spreadsheet stores `2:00` and `2:00 am` alike, so the value stays ambiguous.
            Self::Time(time) => {
                write!(formatter, "{}:{:02}:{:02}", time.hour(), time.minute(), time.second())
            }
            Self::DateTime(date_time) => {
                let (hour, minute, second) = date_time.as_hms();
                write!(formatter, "{} {hour:02}:{minute:02}:{second:02}", date_time.date())
            }
        }
    }
}

/// Trims `text`, and gives its line breaks and accents one encoding.
pub fn clean_text(text: &str) -> String {
    let is_invisible =
        |character: char| character.is_whitespace() || matches!(character, '\u{200b}' | '\u{feff}');
    let text = text.trim_matches(is_invisible).replace("\r\n", "\n");
    if text.is_ascii() { text } else { text.nfc().collect() }
}

/// Headers and enum values ignore case, spaces and punctuation.
pub fn normalise_keyword(text: &str) -> String {
    text.nfkc().filter(|character| character.is_alphanumeric()).flat_map(char::to_lowercase).collect()
}

#[cfg(test)]
mod tests;
