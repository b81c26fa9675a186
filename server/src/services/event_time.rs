//! Conversions between instants and an event's time zone.
//! Columns use the `time` crate; jiff supplies the time zone rules.

use jiff::Timestamp;
use jiff::tz::TimeZone;
use time::{Duration, OffsetDateTime};

use crate::entities::event;
use crate::error::AppError;
use crate::values::date_time::to_local_time;

/// Extends `list_utc_offsets` on both sides of the event, for registration, voting and late scans.
const OFFSET_RANGE_MARGIN: Duration = Duration::days(366);

pub struct UtcOffsetPeriod {
    pub starts_at: OffsetDateTime,
    pub offset_minutes: i32,
}

pub fn get_time_zone(event: &event::Model) -> Result<TimeZone, AppError> {
    TimeZone::get(&event.timezone).map_err(AppError::internal)
}

/// Returns `instant` with the offset that applies at the venue, so that its date and time are local.
pub fn to_event_time(event: &event::Model, instant: OffsetDateTime) -> Result<OffsetDateTime, AppError> {
    Ok(to_local_time(instant, &get_time_zone(event)?))
}

/// Lists the offsets around the event in ascending order, so that the app needs no time zone database.
pub fn list_utc_offsets(event: &event::Model) -> Result<Vec<UtcOffsetPeriod>, AppError> {
    let time_zone = get_time_zone(event)?;
    let range_start = to_timestamp(event.start_date.midnight().assume_utc() - OFFSET_RANGE_MARGIN)?;
    let range_end = to_timestamp(event.end_date.midnight().assume_utc() + OFFSET_RANGE_MARGIN)?;
    let transitions = time_zone.following(range_start).map(|transition| transition.timestamp());
    std::iter::once(range_start)
        .chain(transitions.take_while(|timestamp| *timestamp < range_end))
        .map(|timestamp| {
            let offset_minutes = time_zone.to_offset(timestamp).seconds() / 60;
            Ok(UtcOffsetPeriod { starts_at: from_timestamp(timestamp)?, offset_minutes })
        })
        .collect()
}

pub fn to_timestamp(instant: OffsetDateTime) -> Result<Timestamp, AppError> {
    Timestamp::from_second(instant.unix_timestamp()).map_err(AppError::internal)
}

fn from_timestamp(timestamp: Timestamp) -> Result<OffsetDateTime, AppError> {
    OffsetDateTime::from_unix_timestamp(timestamp.as_second()).map_err(AppError::internal)
}

/// Returns the first instant after the event's last day.
pub fn get_end_time(event: &event::Model) -> Result<OffsetDateTime, AppError> {
    let midnight_as_utc = to_timestamp(event.end_date.midnight().assume_utc() + Duration::DAY)?;
    let midnight = TimeZone::UTC.to_datetime(midnight_as_utc);
    from_timestamp(get_time_zone(event)?.to_timestamp(midnight).map_err(AppError::internal)?)
}

pub fn has_event_ended(event: &event::Model, now: OffsetDateTime) -> Result<bool, AppError> {
    Ok(now >= get_end_time(event)?)
}

/// Returns the time of a queued scan: `occurred_at`, unless it is absent or after `now`.
pub fn cap_occurred_at(occurred_at: Option<OffsetDateTime>, now: OffsetDateTime) -> OffsetDateTime {
    occurred_at.map_or(now, |occurred_at| occurred_at.min(now))
}
