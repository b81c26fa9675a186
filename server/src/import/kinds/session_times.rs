//! The `date`, `start_time` and `end_time` columns. A time cell may also hold a date, as calendar exports do.

use jiff::tz::TimeZone;
use time::{Date, OffsetDateTime};

use crate::entities::session;
use crate::import::cell::{Cell, ParseResult};
use crate::import::row::Row;
use crate::values::date_time::{self, TypedTime, format_instant, format_time, to_local_time};

enum TimeValue {
    TimeOfDay(TypedTime),
    Instant(OffsetDateTime),
}

/// Returns the start and the end, or `None` after recording an error.
pub fn read_session_times(row: &mut Row, time_zone: &TimeZone) -> Option<(OffsetDateTime, OffsetDateTime)> {
    let date = row.parse_cell("date", Cell::parse_date);
    let start =
        row.parse_cell("start_time", |cell| parse_time_cell(cell, date_time::parse_start_time, time_zone));
    let end = row.parse_cell("end_time", |cell| parse_time_cell(cell, date_time::parse_time, time_zone));

    let (date, start, end) = (date?, start?, end?);
    let starts_at = row.parse_cell("start_time", |_| resolve_start(date, start, time_zone))?;
    let ends_at = row.parse_cell("end_time", |_| match end {
        TimeValue::TimeOfDay(time) => Ok(date_time::to_end_instant(date, starts_at, time, time_zone)?),
        TimeValue::Instant(instant) => Ok(instant),
    })?;
    Some((starts_at, ends_at))
}

/// Writes a time with its date where the time alone would be read as another instant.
pub fn format_session_times(session: &session::Model, time_zone: &TimeZone) -> [String; 3] {
    let (start, end) =
        (to_local_time(session.starts_at, time_zone), to_local_time(session.ends_at, time_zone));
    let parsed_start = date_time::to_instant(start.date(), start.time().into(), time_zone);
    let parsed_end = date_time::to_end_instant(start.date(), start, end.time().into(), time_zone);
    let format_cell = |instant: OffsetDateTime, parsed| {
        if parsed == Ok(instant) { format_time(instant.time()) } else { format_instant(instant, time_zone) }
    };
    [start.date().to_string(), format_cell(start, parsed_start), format_cell(end, parsed_end)]
}

fn parse_time_cell(
    cell: &Cell,
    parse_time: fn(&str) -> Result<TypedTime, &'static str>,
    time_zone: &TimeZone,
) -> ParseResult<TimeValue> {
    if let Cell::DateTime(date_time) = cell {
        // A native `18/3/2027 2:00` is as ambiguous as a native `2:00`.
        parse_time(&Cell::Time(date_time.time()).to_time_text())?;
    }
    let text = cell.to_time_text();
    match parse_time(&text) {
        Ok(time) => Ok(TimeValue::TimeOfDay(time)),
        Err(_) if date_time::split_date_and_time(&text).is_ok() => {
            cell.parse_instant(time_zone).map(TimeValue::Instant)
        }
        Err(message) => Err(message.into()),
    }
}

fn resolve_start(date: Date, start: TimeValue, time_zone: &TimeZone) -> ParseResult<OffsetDateTime> {
    match start {
        TimeValue::TimeOfDay(time) => Ok(date_time::to_instant(date, time, time_zone)?),
        TimeValue::Instant(instant) if to_local_time(instant, time_zone).date() == date => Ok(instant),
        TimeValue::Instant(_) => Err("This start is not on the day in the date column".into()),
    }
}
