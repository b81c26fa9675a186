//! Decides which session changes deserve a notice, and who receives it.

use std::collections::HashMap;

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QuerySelect, Select};
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use uuid::Uuid;

use super::{NoticeJob, session_text};
use crate::entities::enums::SessionStatus;
use crate::entities::{event, session, starred_session};
use crate::error::AppError;
use crate::gateways::job_queue::{self, Job};

const USERS_PER_JOB: usize = 500;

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
    let affects_plans = change.before.is_attendable(now) || change.after.is_attendable(now);
    (change.before != change.after && affects_plans).then_some(change)
}

impl SessionChange {
    /// Reads the recipients now, for a session whose stars are about to be deleted.
    pub async fn capture_recipients(&mut self, db: &impl ConnectionTrait) -> Result<(), AppError> {
        self.captured_user_ids = Some(self.list_recipients(db).await?);
        Ok(())
    }

    async fn list_recipients(&self, db: &impl ConnectionTrait) -> Result<Vec<Uuid>, AppError> {
        if let Some(user_ids) = &self.captured_user_ids {
            return Ok(user_ids.clone());
        }
        let user_ids = select_stars(self.session_id).select_only().column(starred_session::Column::UserId);
        Ok(user_ids.into_tuple().all(db).await?)
    }
}

/// The session changes of one transaction.
#[derive(Serialize, Deserialize)]
pub struct ProgramChangeJob {
    pub event_id: Uuid,
    pub changes: Vec<SessionChange>,
}

impl Job for ProgramChangeJob {
    const QUEUE: &str = "program_changes";
}

pub async fn enqueue_notice_jobs(db: &impl ConnectionTrait, job: &ProgramChangeJob) -> Result<(), AppError> {
    job_queue::enqueue_jobs(db, &create_notice_jobs(db, job).await?).await
}

/// Gives each user one notice. Users who starred the same changed sessions share jobs.
pub async fn create_notice_jobs(
    db: &impl ConnectionTrait,
    job: &ProgramChangeJob,
) -> Result<Vec<NoticeJob>, AppError> {
    let event = event::Entity::find_by_id(job.event_id).require_one(db).await?;
    let mut notice_jobs = Vec::new();
    for (change_indexes, user_ids) in group_recipients(db, &job.changes).await? {
        let changes: Vec<_> = change_indexes.iter().map(|&index| &job.changes[index]).collect();
        let (notice, announced_state) = match changes[..] {
            [change] => (session_text::create_session_notice(&event, change)?, Some(&change.after)),
            _ => (session_text::create_summary_notice(&event, changes)?, None),
        };
        notice_jobs.extend(user_ids.chunks(USERS_PER_JOB).map(|user_ids| NoticeJob {
            notice: notice.clone(),
            user_ids: user_ids.to_vec(),
            announced_state: announced_state.cloned(),
            failure_count: 0,
        }));
    }
    Ok(notice_jobs)
}

/// Maps each list of indexes into `changes` to the users who starred exactly those sessions.
async fn group_recipients(
    db: &impl ConnectionTrait,
    changes: &[SessionChange],
) -> Result<HashMap<Vec<usize>, Vec<Uuid>>, AppError> {
    let mut indexes_by_user: HashMap<Uuid, Vec<usize>> = HashMap::new();
    for (index, change) in changes.iter().enumerate() {
        for user_id in change.list_recipients(db).await? {
            indexes_by_user.entry(user_id).or_default().push(index);
        }
    }
    let mut users_by_indexes: HashMap<Vec<usize>, Vec<Uuid>> = HashMap::new();
    for (user_id, indexes) in indexes_by_user {
        users_by_indexes.entry(indexes).or_default().push(user_id);
    }
    Ok(users_by_indexes)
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
    Ok(select_stars(session.id).count(db).await?)
}

fn select_stars(session_id: Uuid) -> Select<starred_session::Entity> {
    starred_session::Entity::find().filter(starred_session::Column::SessionId.eq(session_id))
}
