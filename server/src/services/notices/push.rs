//! Delivery of a notice by push. Users whom push cannot reach are passed on to email.

use std::collections::HashSet;

use futures_util::future::join;
use sea_orm::{DatabaseConnection, TransactionTrait};
use uuid::Uuid;

use super::retry::calculate_retry_delay;
use super::{Notice, NoticeJob, PushData, email};
use crate::entities::enums::PushPlatform;
use crate::error::AppError;
use crate::gateways::job_queue;
use crate::gateways::push_relay::{PushMessage, PushOutcome, PushRelay};
use crate::services::auth_sessions::{self, PushDevice};

/// Email takes over after about a minute of retries.
const MAX_ATTEMPTS: u32 = 6;

type DeviceOutcome<'a> = (&'a PushDevice, PushOutcome);

/// A user counts as reached when the push is accepted for any of their devices.
pub async fn deliver_notice(
    db: &DatabaseConnection,
    relay: Option<&PushRelay>,
    job: NoticeJob,
) -> Result<(), AppError> {
    if job.is_superseded(db).await? {
        return Ok(());
    }
    let Some(relay) = relay else {
        return email::enqueue_emails(db, &job, &job.user_ids).await;
    };
    let devices = auth_sessions::list_push_devices(db, &job.user_ids).await?;
    let (ios_outcomes, android_outcomes) = join(
        push_to_platform(relay, &job.notice, &devices, PushPlatform::Ios),
        push_to_platform(relay, &job.notice, &devices, PushPlatform::Android),
    )
    .await;
    record_outcomes(db, job, &[ios_outcomes, android_outcomes].concat()).await
}

async fn push_to_platform<'a>(
    relay: &PushRelay,
    notice: &Notice,
    devices: &'a [PushDevice],
    platform: PushPlatform,
) -> Vec<DeviceOutcome<'a>> {
    let data = PushData { kind: notice.kind, event_id: notice.event_id, session_id: notice.session_id };
    let message = PushMessage { title: &notice.title, body: &notice.body, data };
    let devices: Vec<_> = devices.iter().filter(|device| device.push_platform == platform).collect();
    let tokens: Vec<_> = devices.iter().map(|device| device.push_token.as_str()).collect();
    let outcomes = relay.send_message(&message, platform, &tokens).await;
    devices.into_iter().zip(outcomes).collect()
}

/// Clears invalid tokens, and enqueues a retry or an email for each user who was not reached.
async fn record_outcomes(
    db: &DatabaseConnection,
    job: NoticeJob,
    outcomes: &[DeviceOutcome<'_>],
) -> Result<(), AppError> {
    let reached_ids: HashSet<Uuid> =
        filter_devices(outcomes, PushOutcome::Accepted).map(|device| device.user_id).collect();
    let failed_ids: HashSet<Uuid> =
        filter_devices(outcomes, PushOutcome::Failed).map(|device| device.user_id).collect();
    let invalid_tokens: Vec<&str> = filter_devices(outcomes, PushOutcome::InvalidToken)
        .map(|device| device.push_token.as_str())
        .collect();

    let failure_count = job.attempt_number;
    let unreached_ids = job.user_ids.iter().filter(|user_id| !reached_ids.contains(user_id));
    let (retry_ids, email_ids): (Vec<Uuid>, Vec<Uuid>) =
        unreached_ids.partition(|user_id| failure_count < MAX_ATTEMPTS && failed_ids.contains(user_id));
    if invalid_tokens.is_empty() && retry_ids.is_empty() && email_ids.is_empty() {
        return Ok(());
    }

    let transaction = db.begin().await?;
    auth_sessions::clear_push_tokens(&transaction, &invalid_tokens).await?;
    email::enqueue_emails(&transaction, &job, &email_ids).await?;
    if !retry_ids.is_empty() {
        tracing::warn!(user_count = retry_ids.len(), failure_count, "push failed; retrying");
        let retry = job.into_retry(retry_ids);
        job_queue::enqueue_delayed_jobs(&transaction, &[retry], calculate_retry_delay(failure_count)).await?;
    }
    Ok(transaction.commit().await?)
}

fn filter_devices<'a>(
    outcomes: &[DeviceOutcome<'a>],
    expected_outcome: PushOutcome,
) -> impl Iterator<Item = &'a PushDevice> {
    outcomes.iter().filter(move |(_, outcome)| *outcome == expected_outcome).map(|(device, _)| *device)
}
