//! Per-email limits on code requests and wrong attempts.

use time::{Duration, OffsetDateTime};

use crate::entities::sign_in_code;
use crate::error::AppError;

/// The longest window of any limit. Older request and failure times have no effect.
pub const HISTORY_DURATION: Duration = Duration::hours(24);

struct SlidingWindow {
    max_count: usize,
    duration: Duration,
    reason: &'static str,
}

const RESEND_LIMIT: SlidingWindow =
    SlidingWindow { max_count: 1, duration: Duration::seconds(30), reason: "We just sent you a code." };
const HOURLY_LIMIT: SlidingWindow =
    SlidingWindow { max_count: 5, duration: Duration::HOUR, reason: "You have asked for too many codes." };
const FAILURE_LIMIT: SlidingWindow =
    SlidingWindow { max_count: 20, duration: HISTORY_DURATION, reason: "Too many wrong codes." };

impl SlidingWindow {
    /// `times` is in ascending order.
    fn check_times(&self, times: &[OffsetDateTime], now: OffsetDateTime) -> Result<(), AppError> {
        let Some(oldest_counted) = times.iter().nth_back(self.max_count - 1) else {
            return Ok(());
        };
        let retry_after = *oldest_counted + self.duration - now;
        if !retry_after.is_positive() {
            return Ok(());
        }
        let message = format!("{} Try again in {}.", self.reason, format_delay(retry_after));
        Err(AppError::RateLimited { message, retry_after })
    }
}

pub fn check_request_limits(row: &sign_in_code::Model, now: OffsetDateTime) -> Result<(), AppError> {
    check_lockout(row, now)?;
    RESEND_LIMIT.check_times(&row.request_times, now)
}

pub fn check_lockout(row: &sign_in_code::Model, now: OffsetDateTime) -> Result<(), AppError> {
    check_failure_limit(row, now)?;
    HOURLY_LIMIT.check_times(&row.request_times, now)
}

pub fn check_failure_limit(row: &sign_in_code::Model, now: OffsetDateTime) -> Result<(), AppError> {
    FAILURE_LIMIT.check_times(&row.failure_times, now)
}

/// Returns the entries of `times` within `HISTORY_DURATION`, followed by `now`.
pub fn append_time(times: &[OffsetDateTime], now: OffsetDateTime) -> Vec<OffsetDateTime> {
    times.iter().copied().filter(|time| now - *time < HISTORY_DURATION).chain([now]).collect()
}

fn format_delay(delay: Duration) -> String {
    match delay.as_seconds_f64().ceil() as u64 {
        ..=1 => "a second".to_owned(),
        seconds @ 2..=90 => format!("{seconds} seconds"),
        seconds @ 91..=5400 => format!("{} minutes", seconds.div_ceil(60)),
        seconds => format!("{} hours", seconds.div_ceil(3600)),
    }
}
