//! The revision protocol that every write to an event or its content follows.
//!
//! The event row stays locked until the transaction ends, so revisions become visible in order and a
//! client that syncs from a revision misses no row. Timestamps and sequences do not give that guarantee.

use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, QuerySelect};
use time::OffsetDateTime;
use uuid::Uuid;

use super::notices::program_changes::ProgramChangeJob;
use super::notices::session_change::{SessionChange, count_change_recipients, detect_session_change};
use crate::entities::{event, session, tombstone};
use crate::error::AppError;
use crate::gateways::{change_notifications, job_queue};

#[must_use = "call `finish` before the transaction commits"]
pub struct ContentChange<'a> {
    pub transaction: &'a DatabaseTransaction,
    /// The event as it was when the lock was acquired.
    pub event: event::Model,
    pub now: OffsetDateTime,
    has_changed_rows: bool,
    session_changes: Vec<SessionChange>,
}

impl<'a> ContentChange<'a> {
    pub async fn begin(
        transaction: &'a DatabaseTransaction,
        event_id: Uuid,
        now: OffsetDateTime,
    ) -> Result<Self, AppError> {
        // FOR NO KEY UPDATE does not block the foreign key checks of concurrent registrations and votes.
        let event = event::Entity::find_by_id(event_id)
            .lock(sea_orm::sea_query::LockType::NoKeyUpdate)
            .one(transaction)
            .await?
            .ok_or_else(|| AppError::not_found("event_not_found", "This event does not exist."))?;
        Ok(Self { transaction, event, now, has_changed_rows: false, session_changes: Vec::new() })
    }

    /// Returns the revision to store in a changed row. Without a call, the event's revision stays as it is.
    pub fn allocate_revision(&mut self) -> i64 {
        self.has_changed_rows = true;
        self.event.revision + 1
    }

    /// `finish` notifies the users who starred the session, if its time, room or status changed.
    pub fn record_session_edit(&mut self, before: &session::Model, after: &session::Model) {
        self.session_changes.extend(detect_session_change(before, Some(after), self.now));
    }

    /// Counts the users whom `finish` will notify of the recorded session edits.
    pub async fn count_recipients(&self) -> Result<u64, AppError> {
        if !self.event.is_published || self.session_changes.is_empty() {
            return Ok(0);
        }
        count_change_recipients(self.transaction, &self.session_changes).await
    }

    /// Call before deleting `session`, because its stars are deleted with it. Leaves its tombstone.
    pub async fn record_session_deletion(&mut self, session: session::Model) -> Result<(), AppError> {
        if let Some(mut change) = detect_session_change(&session, None, self.now) {
            change.capture_recipients(self.transaction).await?;
            self.session_changes.push(change);
        }
        self.record_deletion(session.id).await
    }

    /// Leaves a tombstone for the deleted content row `id`.
    pub async fn record_deletion(&mut self, id: Uuid) -> Result<(), AppError> {
        let revision = self.allocate_revision();
        let tombstone =
            tombstone::ActiveModel { id: Set(id), event_id: Set(self.event.id), revision: Set(revision) };
        tombstone.insert(self.transaction).await?;
        Ok(())
    }

    /// Stores the new revision, announces it and enqueues the notices. All take effect on commit.
    pub async fn finish(self) -> Result<(), AppError> {
        if !self.has_changed_rows {
            return Ok(());
        }
        let revision = self.event.revision + 1;
        let update = event::ActiveModel {
            id: Unchanged(self.event.id),
            revision: Set(revision),
            ..Default::default()
        };
        let event = update.update(self.transaction).await?;

        if event.is_published && !self.session_changes.is_empty() {
            let job = ProgramChangeJob { event_id: event.id, changes: self.session_changes };
            job_queue::enqueue_jobs(self.transaction, &[job]).await?;
        }
        // Open apps also need to learn that an event was unpublished.
        if event.is_published || self.event.is_published {
            change_notifications::notify_content_changed(self.transaction, event.id, revision).await?;
        }
        Ok(())
    }
}
