//! The periodic cleanup. It is idempotent, so instances need no coordination.

use std::time::{Duration, SystemTime};

use apalis::prelude::*;
use apalis_cron::timezone::Utc;
use apalis_cron::{CronScheduler, Schedule, Tick};

use super::wait_for_stop_signal;
use crate::services::cleanup;
use crate::state::AppState;

/// Short, so that an instance that is restarted often still cleans up.
const INITIAL_DELAY: Duration = Duration::from_secs(2);
const INTERVAL: Duration = Duration::from_secs(60 * 60);

struct CleanupSchedule {
    next_delay: Duration,
}

impl Schedule<Utc> for CleanupSchedule {
    fn next_tick(&mut self, _time_zone: &Utc) -> Option<Tick> {
        let delay = std::mem::replace(&mut self.next_delay, INTERVAL);
        Some(Tick::new((SystemTime::UNIX_EPOCH.elapsed().ok()? + delay).as_secs()))
    }
}

pub async fn run_worker(state: AppState) -> Result<(), WorkerError> {
    let stop_signal = wait_for_stop_signal(state.shutdown.create_guard());
    WorkerBuilder::new("cleanup")
        .backend(CronScheduler::new(CleanupSchedule { next_delay: INITIAL_DELAY }))
        .data(state)
        .build(handle_tick)
        .run_until(stop_signal)
        .await
}

async fn handle_tick(_tick: Tick, state: Data<AppState>) {
    if let Err(error) = cleanup::delete_expired_rows(&state.db, state.clock.now()).await {
        tracing::error!(?error, "cleanup failed");
    }
}
