//! Decides whether a change to a session needs a notice, and who receives it.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QuerySelect, Select};
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use uuid::Uuid;

use crate::entities::enums::SessionStatus;
use crate::entities::{event, session, starred_session};
use crate::error::AppError;

/// What an attendee must know to attend a session. A deleted session is `Cancelled`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub(super) enum SessionState {
    Scheduled {
        #[serde(with = "rfc3339")]
        starts_at: OffsetDateTime,
        #[serde(with = "rfc3339")]
        ends_at: OffsetDateTime,
        room: String,
    },
    Cancelled,
}

impl From<Option<&session::Model>> for SessionState {
    fn from(session: Option<&session::Model>) -> Self {
        match session {
            Some(session) if session.status == SessionStatus::Scheduled => Self::Scheduled {
                starts_at: session.starts_at,
                ends_at: session.ends_at,
                room: session.room.clone(),
            },
            _ => Self::Cancelled,
        }
    }
}

impl SessionState {
    pub(super) fn get_start(&self) -> Option<OffsetDateTime> {
        match self {
            Self::Scheduled { starts_at, .. } => Some(*starts_at),
            Self::Cancelled => None,
        }
    }

    fn is_attendable(&self, now: OffsetDateTime) -> bool {
        matches!(self, Self::Scheduled { ends_at, .. } if *ends_at > now)
    }
}

#[derive(Serialize, Deserialize)]
pub struct SessionChange {
    pub(super) session_id: Uuid,
    pub(super) title: String,
    pub(super) before: SessionState,
    pub(super) after: SessionState,
    pub(super) is_deleted: bool,
    /// `None` leaves reading the stars to the job, so that an edit takes the same time for any audience.
    captured_user_ids: Option<Vec<Uuid>>,
}

/// Returns `None` when the time, room and status are unchanged, or the session is over.
/// `after` is `None` for a deletion.
pub fn detect_session_change(
    before: &session::Model,
    after: Option<&session::Model>,
    now: OffsetDateTime,
) -> Option<SessionChange> {
    let change = SessionChange {
        session_id: before.id,
        title: after.unwrap_or(before).title.clone(),
        before: Some(before).into(),
        after: after.into(),
        is_deleted: after.is_none(),
        captured_user_ids: None,
    };
    let is_upcoming = change.before.is_attendable(now) || change.after.is_attendable(now);
    (change.before != change.after && is_upcoming).then_some(change)
}

impl SessionChange {
    /// Reads the recipients now, for a session whose stars are about to be deleted.
    pub async fn capture_recipients(&mut self, db: &impl ConnectionTrait) -> Result<(), AppError> {
        self.captured_user_ids = Some(self.list_recipients(db).await?);
        Ok(())
    }

    pub(super) async fn list_recipients(&self, db: &impl ConnectionTrait) -> Result<Vec<Uuid>, AppError> {
        if let Some(user_ids) = &self.captured_user_ids {
            return Ok(user_ids.clone());
        }
        Ok(select_recipient_ids(vec![self.session_id]).into_tuple().all(db).await?)
    }
}

/// Counts the users who would get a notice if `session` were moved, cancelled or deleted at `now`.
pub async fn count_session_recipients(
    db: &impl ConnectionTrait,
    event: &event::Model,
    session: &session::Model,
    now: OffsetDateTime,
) -> Result<u64, AppError> {
    if !event.is_published || session.ends_at <= now {
        return Ok(0);
    }
    Ok(select_recipient_ids(vec![session.id]).count(db).await?)
}

/// Counts each user once, however many of `changes` they starred.
pub async fn count_change_recipients(
    db: &impl ConnectionTrait,
    changes: &[SessionChange],
) -> Result<u64, AppError> {
    Ok(select_recipient_ids(changes.iter().map(|change| change.session_id).collect()).count(db).await?)
}

fn select_recipient_ids(session_ids: Vec<Uuid>) -> Select<starred_session::Entity> {
    starred_session::Entity::find()
        .select_only()
        .column(starred_session::Column::UserId)
        .distinct()
        .filter(starred_session::Column::SessionId.eq_any(session_ids))
}
