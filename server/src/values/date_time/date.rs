use std::ops::RangeInclusive;

use time::{Date, Duration, Month, Weekday};

use super::{parse_time, split_date_and_time};

const YEAR_RANGE: RangeInclusive<i32> = 2000..=2099;
/// The day counts of `YEAR_RANGE`. They are not converted, because workbooks count from either 1900 or 1904.
const SERIAL_NUMBER_RANGE: RangeInclusive<f64> = 35_064.0..=73_051.0;
const FORMAT_MESSAGE: &str = "Enter a date with its year, like 18/3/2027 or 18 March 2027";
const IGNORED_WORDS: [&str; 5] = ["st", "nd", "rd", "th", "of"];
const MIN_ABBREVIATION_LENGTH: usize = 3;

/// Numeric dates are day-first unless they start with a four-digit year.
pub fn parse_date(text: &str) -> Result<Date, &'static str> {
    let (date, time_text) = split_date_and_time(text)?;
    // Spreadsheets and databases append midnight to a date.
    let is_date_only =
        time_text.is_empty() || parse_time(time_text).is_ok_and(|time| time.since_midnight == Duration::ZERO);
    if is_date_only { Ok(date) } else { Err("Enter a date without a time, like 18/3/2027") }
}

/// Returns text such as `18 March 2027`.
pub fn format_long_date(date: Date) -> String {
    format!("{} {} {}", date.day(), date.month(), date.year())
}

pub(super) fn check_year(year: i32) -> Result<(), &'static str> {
    if YEAR_RANGE.contains(&year) { Ok(()) } else { Err("Enter a year from 2000 to 2099") }
}

/// Returns the date at the start of `text`, and the text after it.
pub(super) fn parse_date_prefix(text: &str) -> Result<(Date, &str), &'static str> {
    if text.trim().parse().is_ok_and(|number| SERIAL_NUMBER_RANGE.contains(&number)) {
        return Err("This is a spreadsheet's number for a date. Format the cell as a date");
    }
    let mut remainder = text;
    let mut parts = Vec::new();
    let mut weekday = None;
    while parts.len() < 3 {
        let token;
        (token, remainder) = split_token(remainder).ok_or(FORMAT_MESSAGE)?;
        if let Some(named_weekday) = find_weekday(token) {
            weekday = Some(named_weekday);
        } else if parts.is_empty() && token.len() == "yyyymmdd".len() && token.parse::<u32>().is_ok() {
            parts.extend([&token[..4], &token[4..6], &token[6..]]);
        } else if !IGNORED_WORDS.iter().any(|word| word.eq_ignore_ascii_case(token)) {
            parts.push(token);
        }
    }

    let date = match parts[..] {
        [month, day, year] if find_month(month).is_some() => create_date(year, month, day)?,
        [year, month, day] if year.len() == 4 => create_date(year, month, day)?,
        [day, month, year] => create_date(year, month, day)?,
        _ => return Err(FORMAT_MESSAGE),
    };
    if weekday.is_some_and(|weekday| weekday != date.weekday()) {
        return Err("The day of the week does not match the date");
    }
    Ok((date, remainder))
}

/// Skips separators, and splits after the next run of digits or of letters.
fn split_token(text: &str) -> Option<(&str, &str)> {
    let text = text.trim_start_matches(|character: char| {
        character.is_whitespace() || matches!(character, '/' | '-' | '.' | ',' | '\u{2010}'..='\u{2015}')
    });
    let digit_count = text.bytes().take_while(u8::is_ascii_digit).count();
    let letter_count = text.bytes().take_while(u8::is_ascii_alphabetic).count();
    let length = digit_count.max(letter_count);
    (length > 0).then(|| text.split_at(length))
}

fn create_date(year: &str, month: &str, day: &str) -> Result<Date, &'static str> {
    const NO_SUCH_DATE_MESSAGE: &str =
        "This date does not exist. Put the day before the month, like 18/3/2027";
    let year = match (year.len(), year.parse::<i32>()) {
        (2, Ok(year)) => 2000 + year,
        (4, Ok(year)) => year,
        _ => return Err(FORMAT_MESSAGE),
    };
    check_year(year)?;
    let month = match month.parse::<u8>() {
        Ok(number) => Month::try_from(number).map_err(|_| NO_SUCH_DATE_MESSAGE)?,
        Err(_) => find_month(month).ok_or(FORMAT_MESSAGE)?,
    };
    Date::from_calendar_date(year, month, day.parse().map_err(|_| FORMAT_MESSAGE)?)
        .map_err(|_| NO_SUCH_DATE_MESSAGE)
}

fn find_month(token: &str) -> Option<Month> {
    (0..12).map(|index| Month::January.nth_next(index)).find(|month| is_abbreviation(token, month))
}

fn find_weekday(token: &str) -> Option<Weekday> {
    (0..7).map(|index| Weekday::Monday.nth_next(index)).find(|weekday| is_abbreviation(token, weekday))
}

fn is_abbreviation(token: &str, name: &impl ToString) -> bool {
    token.len() >= MIN_ABBREVIATION_LENGTH
        && token.starts_with(char::is_alphabetic)
        && name.to_string().get(..token.len()).is_some_and(|prefix| prefix.eq_ignore_ascii_case(token))
}
