//! Invalidates what phones have cached, after the database was restored from a backup.
//!
//! A restore rewinds each event's revision, so later edits would reuse revisions that phones hold with
//! other content. Revisions are therefore divided into epochs, and each restore starts a new epoch.

use sea_orm::sea_query::{Expr, ExprTrait, Func};
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, TransactionTrait};
use time::OffsetDateTime;

use crate::entities::{event, registration};
use crate::error::AppError;

/// Small enough that a Unix time multiplied by it is a safe integer in JavaScript.
const REVISIONS_PER_EPOCH: i64 = 1_000_000;

/// Makes every app reload its content, and every kiosk its roster. Returns the number of events.
pub async fn invalidate_client_caches(db: &DatabaseConnection, now: OffsetDateTime) -> Result<u64, AppError> {
    // The epoch comes from `now`, because a backup has no record of the epochs that followed it.
    let next_epoch = event::Column::Revision.into_expr().div(REVISIONS_PER_EPOCH).add(1);
    let epoch = Func::greatest([next_epoch, Expr::value(now.unix_timestamp())]);

    let transaction = db.begin().await?;
    let events = event::Entity::update_many()
        .col_expr(event::Column::Revision, epoch.mul(REVISIONS_PER_EPOCH))
        .exec(&transaction)
        .await?;
    registration::Entity::update_many()
        .col_expr(registration::Column::UpdatedAt, Expr::value(now))
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(events.rows_affected)
}

/// Rejects a sync from a revision that was issued before the last restore.
pub fn require_same_epoch(since: i64, current_revision: i64) -> Result<(), AppError> {
    if since / REVISIONS_PER_EPOCH != current_revision / REVISIONS_PER_EPOCH {
        return Err(AppError::unprocessable("revision_expired", "The saved program needs to be reloaded."));
    }
    Ok(())
}
