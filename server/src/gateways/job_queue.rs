//! Access to apalis's tables from SeaORM connections.

use std::time::Duration;

use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde::Serialize;
use time::OffsetDateTime;

use crate::error::AppError;

/// A job's payload. It outlives the accounts that it refers to, so it holds ids and no personal details.
pub trait Job: Serialize {
    const QUEUE: &str;
}

pub async fn enqueue_jobs<J: Job>(db: &impl ConnectionTrait, jobs: &[J]) -> Result<(), AppError> {
    enqueue_delayed_jobs(db, jobs, Duration::ZERO).await
}

/// Inserts the rows directly, because apalis cannot enqueue in a SeaORM transaction.
pub async fn enqueue_delayed_jobs<J: Job>(
    db: &impl ConnectionTrait,
    jobs: &[J],
    delay: Duration,
) -> Result<(), AppError> {
    if jobs.is_empty() {
        return Ok(());
    }
    let payloads: Vec<Vec<u8>> =
        jobs.iter().map(serde_json::to_vec).collect::<Result<_, _>>().map_err(AppError::internal)?;
    // An id that is not a ULID stops the worker that fetches it.
    let sql = "INSERT INTO apalis.jobs (id, job_type, job, run_at)
               SELECT apalis.generate_ulid(), $1, payload, now() + make_interval(secs => $3)
               FROM unnest($2::bytea[]) AS payload";
    let values = [J::QUEUE.into(), payloads.into(), delay.as_secs_f64().into()];
    db.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, values)).await?;
    Ok(())
}

/// Deletes the jobs that succeeded, or failed for the last time, before `cutoff`.
pub async fn delete_finished_jobs(db: &impl ConnectionTrait, cutoff: OffsetDateTime) -> Result<(), AppError> {
    let sql = "DELETE FROM apalis.jobs
               WHERE done_at < $1
                 AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))";
    db.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, [cutoff.into()])).await?;
    Ok(())
}

/// Deletes the workers that were last seen before `cutoff` and that no job refers to.
pub async fn delete_stopped_workers(
    db: &impl ConnectionTrait,
    cutoff: OffsetDateTime,
) -> Result<(), AppError> {
    let sql = "DELETE FROM apalis.workers
               WHERE last_seen < $1 AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)";
    db.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, [cutoff.into()])).await?;
    Ok(())
}
