//! Dates and times as people type them and spreadsheets write them. Each error is a message for that person.

mod date;
mod time_of_day;

pub use date::{format_long_date, parse_date};
use jiff::tz::{AmbiguousOffset, TimeZone};
use jiff::{Timestamp, civil};
use time::{Date, Duration, OffsetDateTime, PrimitiveDateTime, UtcOffset};
pub use time_of_day::{TypedTime, format_time, parse_start_time, parse_time};

pub const MAX_OVERNIGHT_DURATION: Duration = Duration::hours(12);
const INSTANT_MESSAGE: &str = "Enter a date and a time, like 18/3/2027 9:30 am";

/// Parses a date followed by a time. Without an offset, the time is local to `time_zone`.
pub fn parse_instant(text: &str, time_zone: &TimeZone) -> Result<OffsetDateTime, &'static str> {
    if let Ok(timestamp) = text.trim().parse::<Timestamp>() {
        let instant =
            OffsetDateTime::from_unix_timestamp(timestamp.as_second()).map_err(|_| INSTANT_MESSAGE)?;
        date::check_year(instant.year())?;
        return Ok(instant);
    }
    let (date, time_text) = split_date_and_time(text)?;
    if time_text.is_empty() {
        return Err(INSTANT_MESSAGE);
    }
    to_instant(date, parse_start_time(time_text)?, time_zone)
}

/// Parses the date at the start of `text`, and returns it with the remaining text, which may be empty.
pub fn split_date_and_time(text: &str) -> Result<(Date, &str), &'static str> {
    let (date, remainder) = date::parse_date_prefix(text)?;
    let time_text = remainder.trim_start_matches([',', 'T', 't']).trim();
    Ok((date, time_text.strip_prefix("at ").unwrap_or(time_text)))
}

/// Rejects a local time that a daylight saving transition skips or repeats.
pub fn to_instant(date: Date, time: TypedTime, time_zone: &TimeZone) -> Result<OffsetDateTime, &'static str> {
    let local = date.midnight().checked_add(time.since_midnight).ok_or(INSTANT_MESSAGE)?;
    let offset = match time.offset {
        Some(offset) => offset,
        None => find_offset(local, time_zone)?,
    };
    Ok(local.assume_offset(offset))
}

/// Returns the end of an item that starts on `date`. An end before `starts_at` is on the next day.
pub fn to_end_instant(
    date: Date,
    starts_at: OffsetDateTime,
    end_time: TypedTime,
    time_zone: &TimeZone,
) -> Result<OffsetDateTime, &'static str> {
    // Wall-clock times are compared, because on `date` itself `end_time` may be skipped or repeated.
    let offset = end_time.offset.unwrap_or(to_local_time(starts_at, time_zone).offset());
    let is_overnight = end_time.since_midnight < starts_at - date.midnight().assume_offset(offset);
    let end_date = if is_overnight { date.next_day().ok_or(INSTANT_MESSAGE)? } else { date };
    let ends_at = to_instant(end_date, end_time, time_zone)?;
    if ends_at <= starts_at {
        return Err("Enter an end that is after the start");
    }
    if is_overnight && ends_at - starts_at > MAX_OVERNIGHT_DURATION {
        return Err(
            "The end is before the start. Add am or pm; a session past midnight can last up to 12 hours",
        );
    }
    Ok(ends_at)
}

/// Returns `instant` with the offset of `time_zone`. An instant outside jiff's range is returned as it is.
pub fn to_local_time(instant: OffsetDateTime, time_zone: &TimeZone) -> OffsetDateTime {
    let timestamp = Timestamp::from_second(instant.unix_timestamp()).ok();
    let offset = timestamp
        .and_then(|timestamp| UtcOffset::from_whole_seconds(time_zone.to_offset(timestamp).seconds()).ok());
    offset.and_then(|offset| instant.checked_to_offset(offset)).unwrap_or(instant)
}

/// The inverse of `parse_instant`: local time, with an offset only where daylight saving repeats it.
pub fn format_instant(instant: OffsetDateTime, time_zone: &TimeZone) -> String {
    let local = to_local_time(instant, time_zone);
    let text = format!("{} {}", local.date(), format_time(local.time()));
    if to_instant(local.date(), local.time().into(), time_zone).is_ok() {
        return text;
    }
    let (hours, minutes, _) = local.offset().as_hms();
    format!("{text}{hours:+03}:{:02}", minutes.abs())
}

fn find_offset(local: PrimitiveDateTime, time_zone: &TimeZone) -> Result<UtcOffset, &'static str> {
    let timestamp =
        Timestamp::from_second(local.assume_utc().unix_timestamp()).map_err(|_| INSTANT_MESSAGE)?;
    let civil_time: civil::DateTime = TimeZone::UTC.to_datetime(timestamp);
    match time_zone.to_ambiguous_timestamp(civil_time).offset() {
        AmbiguousOffset::Unambiguous { offset } => {
            UtcOffset::from_whole_seconds(offset.seconds()).map_err(|_| INSTANT_MESSAGE)
        }
        AmbiguousOffset::Gap { .. } => {
            Err("This time does not exist on that date, because daylight saving starts")
        }
        AmbiguousOffset::Fold { .. } => Err(
            "This time occurs twice on that date, because daylight saving ends. Add an offset, like +11:00",
        ),
    }
}

#[cfg(test)]
mod tests;
