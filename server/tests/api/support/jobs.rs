use cuspid_server::gateways::job_queue::Job;
use cuspid_server::jobs;
use cuspid_server::services::notices::program_changes::{ProgramChangeJob, create_notice_jobs};
use cuspid_server::services::notices::{Notice, NoticeJob};
use sea_orm::sqlx;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::{TestApp, wait_until};

impl TestApp {
    /// Lists the notices that are waiting for `user_id` while no worker runs. Session notices come last.
    pub async fn list_enqueued_notices(&self, user_id: Uuid) -> Vec<Notice> {
        let mut notice_jobs = self.list_pending_jobs::<NoticeJob>().await;
        for job in self.list_pending_jobs::<ProgramChangeJob>().await {
            notice_jobs.extend(create_notice_jobs(&self.state.db, &job).await.unwrap());
        }
        notice_jobs.into_iter().filter(|job| job.user_ids.contains(&user_id)).map(|job| job.notice).collect()
    }

    /// Starts the workers and waits until they have completed every job.
    pub async fn run_jobs(&self) {
        jobs::start_workers(&self.state);
        self.wait_for_jobs().await;
    }

    /// Waits until the running workers have completed every job. Skips the delays of retries.
    pub async fn wait_for_jobs(&self) {
        let sql = "WITH due AS (UPDATE apalis.jobs SET run_at = now() WHERE run_at > now())
                   SELECT NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')";
        let pool = self.state.db.get_postgres_connection_pool();
        wait_until("every job is done", async || sqlx::query_scalar(sql).fetch_one(pool).await.unwrap())
            .await;
    }

    async fn list_pending_jobs<J: Job + DeserializeOwned>(&self) -> Vec<J> {
        let sql =
            "SELECT job FROM apalis.jobs WHERE job_type = $1 AND status = 'Pending' ORDER BY run_at, id";
        let pool = self.state.db.get_postgres_connection_pool();
        let payloads: Vec<Vec<u8>> = sqlx::query_scalar(sql).bind(J::QUEUE).fetch_all(pool).await.unwrap();
        payloads.iter().map(|payload| serde_json::from_slice(payload).unwrap()).collect()
    }
}
