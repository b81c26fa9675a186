//! Backoff between delivery attempts.
//!
//! A retry is a new, delayed job for the users who were not reached. apalis's own retries would
//! repeat the whole job, and would wait in memory.

use std::time::Duration;

const MAX_RETRY_DELAY: Duration = Duration::from_secs(5 * 60);

/// Returns 2 seconds after the first failure, and doubles with each further failure.
pub fn calculate_retry_delay(failure_count: u32) -> Duration {
    Duration::from_secs(2_u64.saturating_pow(failure_count)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_five_minutes() {
        let delays = [1, 2, 3, 8, 9, 300].map(|failure_count| calculate_retry_delay(failure_count).as_secs());

        assert_eq!(delays, [2, 4, 8, 256, 300, 300]);
    }
}
