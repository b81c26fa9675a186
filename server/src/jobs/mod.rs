//! apalis workers. Every instance runs all of them.

mod cleanup;
mod queues;

use std::time::Duration;

use apalis::prelude::WorkerError;

use crate::services::notices::NoticeJob;
use crate::services::notices::email::EmailJob;
use crate::services::notices::program_changes::ProgramChangeJob;
use crate::state::{AppState, ShutdownGuard};

const RESTART_DELAY: Duration = Duration::from_secs(1);

/// The workers run until shutdown, and then complete the jobs in progress.
pub fn start_workers(state: &AppState) {
    supervise_worker(state, queues::run_worker::<ProgramChangeJob>);
    supervise_worker(state, queues::run_worker::<NoticeJob>);
    supervise_worker(state, queues::run_worker::<EmailJob>);
    supervise_worker(state, cleanup::run_worker);
}

/// A worker stops on its first database error. apalis's `Monitor` would restart it without a delay.
fn supervise_worker<Run>(state: &AppState, run_worker: fn(AppState) -> Run)
where
    Run: Future<Output = Result<(), WorkerError>> + Send + 'static,
{
    let state = state.clone();
    let mut shutdown_guard = state.shutdown.create_guard();
    tokio::spawn(async move {
        loop {
            // A separate task, so that a panic also leads to a restart.
            match tokio::spawn(run_worker(state.clone())).await {
                Ok(Ok(())) => return,
                Ok(Err(error)) => tracing::error!(%error, "worker failed"),
                Err(error) => tracing::error!(%error, "worker panicked"),
            }
            tokio::select! {
                () = tokio::time::sleep(RESTART_DELAY) => {}
                () = shutdown_guard.wait_for_shutdown() => return,
            }
        }
    });
}

/// Adapts `shutdown_guard` to the signal that `Worker::run_until` takes.
async fn wait_for_stop_signal(mut shutdown_guard: ShutdownGuard) -> Result<(), WorkerError> {
    shutdown_guard.wait_for_shutdown().await;
    Ok(())
}
