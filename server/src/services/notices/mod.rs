//! Messages that reach a user outside the app, by push or else by email.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::{event, session, starred_session};
use crate::error::AppError;
use crate::gateways::job_queue::{self, Job};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NoticeKind {
    SessionMoved,
    SessionCancelled,
    SessionReinstated,
    /// One change affected several of the user's starred sessions.
    ScheduleChanged,
    MeetingBooked,
    MeetingCancelled,
}

/// `title` and `body` name no person: they show on lock screens, and a job outlives a deleted account.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Notice {
    pub kind: NoticeKind,
    pub event_id: Uuid,
    /// The session that a tap opens.
    pub session_id: Option<Uuid>,
    pub title: String,
    pub body: String,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct NoticeJob {
    pub notice: Notice,
    pub user_ids: Vec<Uuid>,
}

impl Job for NoticeJob {
    const QUEUE: &str = "notices";
}

pub async fn enqueue_notice(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    notice: Notice,
) -> Result<(), AppError> {
    job_queue::enqueue_jobs(db, &[NoticeJob { notice, user_ids: vec![user_id] }]).await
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
    let stars = starred_session::Entity::find().filter(starred_session::Column::SessionId.eq(session.id));
    Ok(stars.count(db).await?)
}
