//! The content that changed after a revision.

use sea_orm::{
    AccessMode, ColumnTrait, DatabaseConnection, EntityTrait, IsolationLevel, QueryFilter, Select,
    TransactionTrait,
};
use uuid::Uuid;

use super::restore;
use crate::entities::enums::ExhibitorStatus;
use crate::entities::{event, exhibitor, session, speaker, sponsor, tombstone};
use crate::error::AppError;

/// The revision of an event that a client already has.
#[derive(Clone, Copy)]
pub struct SyncCursor {
    pub event_id: Uuid,
    pub since: i64,
}

pub struct ContentChanges {
    pub event: event::Model,
    pub sessions: Vec<session::Model>,
    pub speakers: Vec<speaker::Model>,
    pub exhibitors: Vec<exhibitor::Model>,
    pub sponsors: Vec<sponsor::Model>,
    /// Deleted rows and withdrawn exhibitors.
    pub deleted_ids: Vec<Uuid>,
}

/// `revision` is the event's current revision, which `cursor` must not be ahead of.
pub fn validate_cursor(cursor: SyncCursor, revision: i64) -> Result<(), AppError> {
    if cursor.since < 0 {
        return Err(AppError::invalid_field(
            "since",
            format!("since must be at least 0, got {}", cursor.since),
        ));
    }
    if cursor.since > revision {
        return Err(AppError::unprocessable("revision_ahead", "The saved program needs to be reloaded."));
    }
    restore::require_same_epoch(cursor.since, revision)
}

/// Reads one snapshot, so the rows match `event.revision` and no id is both changed and deleted.
pub async fn list_changes(db: &DatabaseConnection, cursor: SyncCursor) -> Result<ContentChanges, AppError> {
    let snapshot =
        db.begin_with_config(Some(IsolationLevel::RepeatableRead), Some(AccessMode::ReadOnly)).await?;
    let event = event::Entity::find_by_id(cursor.event_id).require_one(&snapshot).await?;
    let sessions =
        select_changed::<session::Entity>(cursor, session::Column::EventId, session::Column::Revision)
            .all(&snapshot)
            .await?;
    let speakers =
        select_changed::<speaker::Entity>(cursor, speaker::Column::EventId, speaker::Column::Revision)
            .all(&snapshot)
            .await?;
    let exhibitors =
        select_changed::<exhibitor::Entity>(cursor, exhibitor::Column::EventId, exhibitor::Column::Revision)
            .all(&snapshot)
            .await?;
    let sponsors =
        select_changed::<sponsor::Entity>(cursor, sponsor::Column::EventId, sponsor::Column::Revision)
            .all(&snapshot)
            .await?;
    let tombstones =
        select_changed::<tombstone::Entity>(cursor, tombstone::Column::EventId, tombstone::Column::Revision)
            .all(&snapshot)
            .await?;
    snapshot.commit().await?;

    let (exhibitors, withdrawn): (Vec<_>, Vec<_>) =
        exhibitors.into_iter().partition(|exhibitor| exhibitor.status == ExhibitorStatus::Active);
    let withdrawn_ids = withdrawn.iter().map(|exhibitor| exhibitor.id);
    let deleted_ids = tombstones.iter().map(|tombstone| tombstone.id).chain(withdrawn_ids).collect();
    Ok(ContentChanges { event, sessions, speakers, exhibitors, sponsors, deleted_ids })
}

fn select_changed<E: EntityTrait>(
    cursor: SyncCursor,
    event_id_column: E::Column,
    revision_column: E::Column,
) -> Select<E> {
    E::find().filter(event_id_column.eq(cursor.event_id)).filter(revision_column.gt(cursor.since))
}
