//! Delivery of a notice by email.

use askama::Template;
use futures_util::future::join_all;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::retry::calculate_retry_delay;
use super::{Notice, NoticeJob};
use crate::entities::{event, user};
use crate::error::AppError;
use crate::gateways::job_queue::{self, Job};
use crate::gateways::mail::{MailMessage, Mailer};

/// A job sends its messages concurrently, each on its own SMTP connection.
const USERS_PER_JOB: usize = 5;
/// About six hours of retries.
const MAX_ATTEMPTS: u32 = 80;
const FOOTER: &str = "Open My Schedule in the Cuspid app for the latest details. \
                      You are getting this email because we could not send a notification to your phone.";

#[derive(Serialize, Deserialize)]
pub struct EmailJob(NoticeJob);

impl Job for EmailJob {
    const QUEUE: &str = "notice_emails";
}

#[derive(Template)]
#[template(path = "email/notice.html")]
struct NoticeTemplate<'a> {
    event_name: &'a str,
    notice: &'a Notice,
    footer: &'a str,
}

pub(super) async fn enqueue_emails(
    db: &impl ConnectionTrait,
    job: &NoticeJob,
    user_ids: &[Uuid],
) -> Result<(), AppError> {
    let create_job = |user_ids: &[Uuid]| {
        EmailJob(NoticeJob { user_ids: user_ids.to_vec(), attempt_number: 1, ..job.clone() })
    };
    let email_jobs: Vec<_> = user_ids.chunks(USERS_PER_JOB).map(create_job).collect();
    job_queue::enqueue_jobs(db, &email_jobs).await
}

/// Skips users whose account was deleted after the job was enqueued.
pub async fn deliver_notice(
    db: &impl ConnectionTrait,
    mailer: &dyn Mailer,
    EmailJob(job): EmailJob,
) -> Result<(), AppError> {
    if job.is_superseded(db).await? {
        return Ok(());
    }
    let event = event::Entity::find_by_id(job.notice.event_id).require_one(db).await?;
    let users = user::Entity::find().filter(user::Column::Id.eq_any(job.user_ids.clone())).all(db).await?;
    let messages: Vec<_> = users
        .iter()
        .map(|user| create_message(&user.email, &event.name, &job.notice))
        .collect::<Result<_, _>>()?;
    let results = join_all(messages.into_iter().map(|message| mailer.send_message(message))).await;

    let mut failed_ids = Vec::new();
    for (user, result) in users.iter().zip(results) {
        if let Err(error) = result {
            tracing::warn!(%error, user_id = %user.id, "cannot send notice email");
            failed_ids.push(user.id);
        }
    }
    if failed_ids.is_empty() {
        return Ok(());
    }
    let failure_count = job.attempt_number;
    if failure_count >= MAX_ATTEMPTS {
        tracing::error!(user_ids = ?failed_ids, failure_count, "notice email discarded after the last attempt");
        return Ok(());
    }
    let retry = EmailJob(job.into_retry(failed_ids));
    job_queue::enqueue_delayed_jobs(db, &[retry], calculate_retry_delay(failure_count)).await
}

fn create_message(recipient: &str, event_name: &str, notice: &Notice) -> Result<MailMessage, AppError> {
    Ok(MailMessage {
        recipient: recipient.to_owned(),
        subject: format!("{event_name}: {}", notice.title),
        text_body: format!("{}\n\n{FOOTER}\n", notice.body),
        html_body: NoticeTemplate { event_name, notice, footer: FOOTER }
            .render()
            .map_err(AppError::internal)?,
    })
}
