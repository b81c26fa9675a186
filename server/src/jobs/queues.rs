//! Workers for the queues in PostgreSQL.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::wait_for_stop_signal;
use crate::error::AppError;
use crate::gateways::job_queue::Job;
use crate::services::notices::email::{self, EmailJob};
use crate::services::notices::program_changes::{self, ProgramChangeJob};
use crate::services::notices::{NoticeJob, push};
use crate::state::AppState;

/// A notice passes through up to three queues, and its delivery must start within two seconds.
const POLL_INTERVAL: Duration = Duration::from_millis(300);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// After this many, the jobs that a worker holds return to the queue.
const MAX_MISSED_HEARTBEATS: usize = 6;

pub trait RunnableJob: Job + DeserializeOwned + Send + Sync + Unpin + 'static {
    /// The number of these jobs that one instance runs at a time.
    const CONCURRENCY: usize;

    fn run_job(self, state: &AppState) -> impl Future<Output = Result<(), AppError>> + Send;
}

impl RunnableJob for ProgramChangeJob {
    const CONCURRENCY: usize = 1;

    async fn run_job(self, state: &AppState) -> Result<(), AppError> {
        program_changes::enqueue_notice_jobs(&state.db, &self).await
    }
}

impl RunnableJob for NoticeJob {
    const CONCURRENCY: usize = 8;

    async fn run_job(self, state: &AppState) -> Result<(), AppError> {
        push::deliver_notice(&state.db, state.push_relay.as_ref(), self).await
    }
}

impl RunnableJob for EmailJob {
    const CONCURRENCY: usize = 2;

    async fn run_job(self, state: &AppState) -> Result<(), AppError> {
        email::deliver_notice(&state.db, state.mailer.as_ref(), self).await
    }
}

pub async fn run_worker<J: RunnableJob>(state: AppState) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(J::QUEUE)
        .batch_size(J::CONCURRENCY)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let storage = PostgresStorage::<J>::new(state.db.get_postgres_connection_pool()).with_config(config);
    let stop_signal = wait_for_stop_signal(state.shutdown.create_guard());
    // A worker that reused its name after a restart would keep the jobs of the failed one locked.
    WorkerBuilder::new(format!("{}-{}", J::QUEUE, Uuid::now_v7()))
        .backend(storage.poll_with_interval(POLL_INTERVAL))
        .concurrency(J::CONCURRENCY)
        .data(state)
        .build(handle_job::<J>)
        .run_until(stop_signal)
        .await
}

/// An error here comes from the database, and makes apalis run the job again.
async fn handle_job<J: RunnableJob>(job: J, state: Data<AppState>) -> Result<(), AppError> {
    job.run_job(&state).await.inspect_err(|error| tracing::error!(?error, queue = J::QUEUE, "job failed"))
}
