//! Turns the session changes of one transaction into one notice per user.

use std::collections::HashMap;

use sea_orm::{ConnectionTrait, EntityTrait};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::NoticeJob;
use super::session_change::SessionChange;
use super::session_text::{create_session_notice, create_summary_notice, describe_change};
use crate::entities::event;
use crate::error::AppError;
use crate::gateways::job_queue::{self, Job};

const USERS_PER_JOB: usize = 500;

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

/// Users who starred the same changed sessions share jobs.
pub async fn create_notice_jobs(
    db: &impl ConnectionTrait,
    job: &ProgramChangeJob,
) -> Result<Vec<NoticeJob>, AppError> {
    let event = event::Entity::find_by_id(job.event_id).require_one(db).await?;
    let mut changes: Vec<_> = job.changes.iter().collect();
    changes.sort_by_key(|change| change.after.get_start().or(change.before.get_start()));
    let descriptions: Vec<String> =
        changes.iter().map(|change| describe_change(&event, change)).collect::<Result<_, _>>()?;

    let mut notice_jobs = Vec::new();
    for (indexes, user_ids) in group_recipients(db, &changes).await? {
        let (notice, announced_state) = if let [index] = indexes[..] {
            (
                create_session_notice(event.id, changes[index], &descriptions[index]),
                Some(&changes[index].after),
            )
        } else {
            let descriptions = indexes.iter().map(|&index| descriptions[index].as_str()).collect();
            (create_summary_notice(event.id, descriptions), None)
        };
        notice_jobs.extend(user_ids.chunks(USERS_PER_JOB).map(|user_ids| NoticeJob {
            notice: notice.clone(),
            user_ids: user_ids.to_vec(),
            announced_state: announced_state.cloned(),
            attempt_number: 1,
        }));
    }
    Ok(notice_jobs)
}

/// Maps each list of indexes into `changes` to the users who starred exactly those sessions.
async fn group_recipients(
    db: &impl ConnectionTrait,
    changes: &[&SessionChange],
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
