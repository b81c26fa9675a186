use time::macros::offset;
use time::{Duration, Time, UtcOffset};

const FORMAT_MESSAGE: &str = "Enter a time, like 9:30 am or 14:00";
const NAMED_OFFSETS: [(&str, UtcOffset); 4] =
    [("aest", offset!(+10)), ("aedt", offset!(+11)), ("utc", UtcOffset::UTC), ("z", UtcOffset::UTC)];

/// A wall-clock time from 0:00 to 24:00, with the UTC offset that was typed after it.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct TypedTime {
    pub(super) since_midnight: Duration,
    pub(super) offset: Option<UtcOffset>,
    /// True from `1:00` to `5:59` with no am, pm or leading zero, which usually means the afternoon.
    is_ambiguous: bool,
}

impl From<Time> for TypedTime {
    fn from(time: Time) -> Self {
        Self { since_midnight: time - Time::MIDNIGHT, offset: None, is_ambiguous: false }
    }
}

/// Like `parse_time`, but rejects a time such as `2:00`, which could be am or pm.
pub fn parse_start_time(text: &str) -> Result<TypedTime, &'static str> {
    let time = parse_time(text)?;
    if time.is_ambiguous {
        return Err("This time could be am or pm. Use 24-hour time, like 14:00, or text with am or pm");
    }
    Ok(time)
}

/// Accepts forms such as `9:30`, `9.30am`, `2 PM`, `14:00:00`, `0930`, `noon` and `02:30+11:00`.
pub fn parse_time(text: &str) -> Result<TypedTime, &'static str> {
    parse_lowercase_time(&text.to_lowercase().replace("a.m", "am").replace("p.m", "pm")).ok_or(FORMAT_MESSAGE)
}

/// Returns 24-hour text such as `09:30`, with seconds only when they are not zero.
pub fn format_time(time: Time) -> String {
    match time.as_hms() {
        (hour, minute, 0) => format!("{hour:02}:{minute:02}"),
        (hour, minute, second) => format!("{hour:02}:{minute:02}:{second:02}"),
    }
}

fn parse_lowercase_time(text: &str) -> Option<TypedTime> {
    let (text, offset) = split_offset(text.trim())?;
    let text = match text.trim_end().trim_end_matches('.') {
        "noon" | "12 noon" | "12noon" | "midday" => "12pm",
        "midnight" | "12 midnight" => "24:00",
        other => other,
    };
    let (clock_text, half_day_start) = match (text.strip_suffix("am"), text.strip_suffix("pm")) {
        (Some(clock_text), _) => (clock_text, Some(0)),
        (_, Some(clock_text)) => (clock_text, Some(12)),
        _ => (text, None),
    };
    let (typed_hour, minute, second) = parse_clock(clock_text.trim_end())?;
    let hour = match (half_day_start, typed_hour) {
        (Some(start_hour), 1..=12) => start_hour + typed_hour % 12,
        (None, _) | (Some(0), 0) | (Some(12), 13..=23) => typed_hour,
        _ => return None,
    };
    let since_midnight = match (hour, minute, second) {
        (24, 0, 0) => Duration::DAY,
        _ => Time::from_hms(hour, minute, second).ok()? - Time::MIDNIGHT,
    };
    let is_ambiguous = half_day_start.is_none() && (1..=5).contains(&hour) && !clock_text.starts_with('0');
    Some(TypedTime { since_midnight, offset, is_ambiguous })
}

/// A negative offset is not accepted, because `9:30-10:30` is a range.
fn split_offset(text: &str) -> Option<(&str, Option<UtcOffset>)> {
    if let Some((time_text, offset_text)) = text.split_once('+') {
        let (hours @ 0..=14, minutes, 0) = parse_clock(offset_text)? else { return None };
        let offset = UtcOffset::from_hms(hours.try_into().ok()?, minutes.try_into().ok()?, 0).ok()?;
        return Some((time_text, Some(offset)));
    }
    let named =
        NAMED_OFFSETS.iter().find_map(|(name, offset)| Some((text.strip_suffix(name)?, Some(*offset))));
    Some(named.unwrap_or((text, None)))
}

/// Returns the hour, minute and second. A fraction of a second is dropped.
fn parse_clock(text: &str) -> Option<(u8, u8, u8)> {
    let parts: Vec<&str> = text.splitn(4, [':', '.']).collect();
    if !parts.iter().all(|part| part.bytes().all(|byte| byte.is_ascii_digit())) {
        return None;
    }
    let (hour, minute, second) = match parts[..] {
        [digits] if digits.len() > 2 => (&digits[..digits.len() - 2], &digits[digits.len() - 2..], "00"),
        [hour] => (hour, "00", "00"),
        [hour, minute] => (hour, minute, "00"),
        [hour, minute, second, ..] => (hour, minute, second),
        [] => return None,
    };
    if hour.len() > 2 || minute.len() != 2 || second.len() != 2 {
        return None;
    }
    Some((hour.parse().ok()?, minute.parse().ok()?, second.parse().ok()?))
}
