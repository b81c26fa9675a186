//! Messages that reach a user outside the app, by push or else by email.
//!
//! Each stage has its own queue, so a slow mail server delays no push:
//! `ProgramChangeJob` finds the recipients, `NoticeJob` pushes to them, and `EmailJob` mails the rest.

pub mod email;
pub mod program_changes;
pub mod push;
mod retry;
pub mod session_change;
mod session_text;
pub mod time_text;

use sea_orm::{ConnectionTrait, EntityTrait};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use session_change::SessionState;
pub use session_change::count_session_recipients;

use crate::entities::session;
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

/// `title` and `body` name no user: they show on lock screens, and a job outlives a deleted account.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Notice {
    pub kind: NoticeKind,
    pub event_id: Uuid,
    /// The session that a tap opens.
    pub session_id: Option<Uuid>,
    pub title: String,
    pub body: String,
}

/// The `data` of a push notification.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushData {
    kind: NoticeKind,
    event_id: Uuid,
    /// Present when the notice is about one session that is still in the program.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    session_id: Option<Uuid>,
}

/// One notice, and the users who have not received it yet.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct NoticeJob {
    pub notice: Notice,
    pub user_ids: Vec<Uuid>,
    /// The state of the session `notice.session_id` that the text describes.
    announced_state: Option<SessionState>,
    /// Starts at 1 for push, and again for email.
    attempt_number: u32,
}

impl Job for NoticeJob {
    const QUEUE: &str = "notices";
}

impl NoticeJob {
    /// A summary loses its times and rooms, because any of them can change again before the retry succeeds.
    fn into_retry(mut self, user_ids: Vec<Uuid>) -> Self {
        if self.notice.kind == NoticeKind::ScheduleChanged {
            self.notice.body = session_text::SUMMARY_WITHOUT_DETAILS.to_owned();
        }
        Self { user_ids, attempt_number: self.attempt_number + 1, ..self }
    }

    /// A retry that followed the notice of a later change would direct users to the previous time or room.
    async fn is_superseded(&self, db: &impl ConnectionTrait) -> Result<bool, AppError> {
        let (Some(session_id), Some(announced_state)) = (self.notice.session_id, &self.announced_state)
        else {
            return Ok(false);
        };
        let session = session::Entity::find_by_id(session_id).one(db).await?;
        Ok(SessionState::from(session.as_ref()) != *announced_state)
    }
}

pub async fn enqueue_notice(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    notice: Notice,
) -> Result<(), AppError> {
    let job = NoticeJob { notice, user_ids: vec![user_id], announced_state: None, attempt_number: 1 };
    job_queue::enqueue_jobs(db, &[job]).await
}
