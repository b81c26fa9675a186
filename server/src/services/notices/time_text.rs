//! Times as notices show them: in the event's time zone, in Australian format.

use time::OffsetDateTime;
use time::macros::format_description;

use crate::entities::event;
use crate::error::AppError;
use crate::services::event_time::to_event_time;

/// Returns text such as `Thu 18 March, 9:30 am`.
pub fn format_day_and_time(event: &event::Model, instant: OffsetDateTime) -> Result<String, AppError> {
    let format = format_description!("[weekday repr:short] [day padding:none] [month repr:long]");
    let day = to_event_time(event, instant)?.format(format).map_err(AppError::internal)?;
    Ok(format!("{day}, {}", format_time(event, instant)?))
}

/// Returns text such as `9:30 am`.
pub fn format_time(event: &event::Model, instant: OffsetDateTime) -> Result<String, AppError> {
    let format = format_description!("[hour repr:12 padding:none]:[minute] [period case:lower]");
    to_event_time(event, instant)?.format(format).map_err(AppError::internal)
}
