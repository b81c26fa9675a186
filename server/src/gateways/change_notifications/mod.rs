//! Announces changes to every server instance through PostgreSQL's `NOTIFY`.
//! Inside a transaction, an announcement is delivered on commit and discarded on rollback.

mod batch;
mod hub;
mod listener;

pub use batch::BatchNotifier;
pub use hub::{ChangeHub, Subscription, Update};
pub use listener::ChangeListener;
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::AppError;

const CHANNEL: &str = "cuspid_changes";

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Change {
    Content { event_id: Uuid, revision: i64 },
    User { user_id: Uuid },
}

pub async fn notify_content_changed(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    revision: i64,
) -> Result<(), AppError> {
    send_notifications(db, &[Change::Content { event_id, revision }]).await
}

/// Makes the open apps of `user_id` refetch their own data, and closes the sockets of revoked tokens.
pub async fn notify_user_changed(db: &impl ConnectionTrait, user_id: Uuid) -> Result<(), AppError> {
    send_notifications(db, &[Change::User { user_id }]).await
}

async fn send_notifications(db: &impl ConnectionTrait, changes: &[Change]) -> Result<(), AppError> {
    let payloads: Vec<String> =
        changes.iter().map(serde_json::to_string).collect::<Result<_, _>>().map_err(AppError::internal)?;
    let sql = "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload";
    let values = [CHANNEL.into(), payloads.into()];
    db.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, values)).await?;
    Ok(())
}
