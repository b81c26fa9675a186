use time::OffsetDateTime;

pub trait Clock: Send + Sync {
    fn now(&self) -> OffsetDateTime;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> OffsetDateTime {
        // PostgreSQL stores microseconds; a finer value would differ after a round trip.
        OffsetDateTime::now_utc().truncate_to_microsecond()
    }
}
