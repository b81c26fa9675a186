use cuspid_server::gateways::job_queue::Job;
use cuspid_server::services::notices::{Notice, NoticeJob};
use sea_orm::sqlx;
use uuid::Uuid;

use super::TestApp;

impl TestApp {
    /// Lists the notices that were enqueued for `user_id`, oldest first.
    pub async fn list_enqueued_notices(&self, user_id: Uuid) -> Vec<Notice> {
        let payloads: Vec<Vec<u8>> =
            sqlx::query_scalar("SELECT job FROM apalis.jobs WHERE job_type = $1 ORDER BY run_at, id")
                .bind(NoticeJob::QUEUE)
                .fetch_all(self.state.db.get_postgres_connection_pool())
                .await
                .unwrap();
        let jobs = payloads.iter().map(|payload| serde_json::from_slice::<NoticeJob>(payload).unwrap());
        jobs.filter(|job| job.user_ids.contains(&user_id)).map(|job| job.notice).collect()
    }
}
