//! Access to apalis's tables from SeaORM connections. Their times come from the database's clock.

use std::time::Duration;

use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde::Serialize;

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

/// Deletes the jobs that finished, and the unreferenced workers that stopped, more than `retention` ago.
pub async fn delete_history(db: &impl ConnectionTrait, retention: Duration) -> Result<(), AppError> {
    let jobs_sql = "DELETE FROM apalis.jobs
                    WHERE done_at < now() - make_interval(secs => $1)
                      AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))";
    let workers_sql = "DELETE FROM apalis.workers
                       WHERE last_seen < now() - make_interval(secs => $1)
                         AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)";
    for sql in [jobs_sql, workers_sql] {
        let values = [retention.as_secs_f64().into()];
        db.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, values)).await?;
    }
    Ok(())
}
