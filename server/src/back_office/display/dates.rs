//! Dates and times, in Australian formats and the event's time zone.

use time::{Date, OffsetDateTime};

use crate::back_office::context::EventView;
use crate::error::AppError;
use crate::services::event_time;
use crate::services::notices::time_text;
use crate::values::date_time::format_long_date;

impl EventView {
    /// `18 – 20 March 2027`
    pub fn format_dates(&self) -> String {
        format_date_range(self.start_date, self.end_date)
    }

    /// `Thu 18 March`
    pub fn format_day(&self, instant: &OffsetDateTime) -> Result<String, AppError> {
        self.format_instant(instant, "%a %-d %B")
    }

    /// `9:30 am`
    pub fn format_time(&self, instant: &OffsetDateTime) -> Result<String, AppError> {
        time_text::format_time(self, *instant)
    }

    /// `Thu 18 March, 9:30 am`
    pub fn format_day_and_time(&self, instant: &OffsetDateTime) -> Result<String, AppError> {
        time_text::format_day_and_time(self, *instant)
    }

    /// `pattern` has `strftime` syntax.
    pub fn format_instant(&self, instant: &OffsetDateTime, pattern: &str) -> Result<String, AppError> {
        let local_time = event_time::get_time_zone(self)?.to_datetime(event_time::to_timestamp(*instant)?);
        jiff::fmt::strtime::format(pattern, local_time).map_err(AppError::internal)
    }
}

fn format_date_range(start: Date, end: Date) -> String {
    if start == end {
        return format_long_date(end);
    }
    let start_text = if start.year() != end.year() {
        format_long_date(start)
    } else if start.month() != end.month() {
        format!("{} {}", start.day(), start.month())
    } else {
        start.day().to_string()
    };
    format!("{start_text} – {}", format_long_date(end))
}

#[cfg(test)]
mod tests {
    use time::macros::date;

    use super::*;

    #[test]
    fn format_date_range_states_shared_parts_once() {
        let start = date!(2027 - 03 - 18);

        assert_eq!(format_date_range(start, start), "18 March 2027");
        assert_eq!(format_date_range(start, date!(2027 - 03 - 20)), "18 – 20 March 2027");
        assert_eq!(format_date_range(start, date!(2027 - 04 - 01)), "18 March – 1 April 2027");
        assert_eq!(format_date_range(start, date!(2028 - 03 - 01)), "18 March 2027 – 1 March 2028");
    }
}
