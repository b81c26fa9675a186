//! Access to apalis's tables from SeaORM connections.

use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde::Serialize;

use crate::error::AppError;

/// A job's payload. It outlives the accounts that it refers to, so it holds ids and no personal details.
pub trait Job: Serialize {
    const QUEUE: &str;
}

/// Inserts the rows directly, because apalis cannot enqueue in a SeaORM transaction.
pub async fn enqueue_jobs<J: Job>(db: &impl ConnectionTrait, jobs: &[J]) -> Result<(), AppError> {
    let payloads: Vec<Vec<u8>> =
        jobs.iter().map(serde_json::to_vec).collect::<Result<_, _>>().map_err(AppError::internal)?;
    // An id that is not a ULID stops the worker that fetches it.
    let sql = "INSERT INTO apalis.jobs (id, job_type, job)
               SELECT apalis.generate_ulid(), $1, payload FROM unnest($2::bytea[]) AS payload";
    db.execute_raw(Statement::from_sql_and_values(
        DbBackend::Postgres,
        sql,
        [J::QUEUE.into(), payloads.into()],
    ))
    .await?;
    Ok(())
}
