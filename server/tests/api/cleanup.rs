use cuspid_server::jobs::start_workers;
use cuspid_server::services::auth_sessions::IDLE_TIMEOUT;
use cuspid_server::services::cleanup::delete_expired_rows;
use cuspid_server::services::organisers;
use sea_orm::ConnectionTrait;
use sea_orm::sqlx::{self, AssertSqlSafe};
use time::Duration;

use crate::sign_in::request_code;
use crate::support::{TestApp, wait_until};

async fn run_cleanup_after(app: &TestApp, elapsed_time: Duration) {
    app.clock.advance_time(elapsed_time);
    delete_expired_rows(&app.state.db, app.state.clock.now()).await.unwrap();
}

async fn list_values(app: &TestApp, table: &str, column: &str) -> Vec<String> {
    let sql = AssertSqlSafe(format!("SELECT {column}::text FROM {table} ORDER BY 1"));
    sqlx::query_scalar(sql).fetch_all(app.state.db.get_postgres_connection_pool()).await.unwrap()
}

/// Every row was last active `age_days` ago. Each id describes its row.
async fn insert_jobs_and_workers(app: &TestApp, age_days: u32) {
    let time = format!("now() - interval '{age_days} days'");
    let sql = format!(
        "
        INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
        SELECT id, 'test', 'PgStorage', {time} FROM unnest(ARRAY['busy', 'finished']) AS id;
        INSERT INTO apalis.jobs (id, status, attempts, lock_by, job_type, job, done_at)
        SELECT *, 'test', '', {time} FROM (VALUES
            ('done', 'Done', 1, 'finished'),
            ('exhausted', 'Failed', 25, 'finished'),
            ('pending', 'Pending', 0, NULL),
            ('retryable', 'Failed', 1, 'busy')
        ) AS jobs"
    );
    app.state.db.execute_unprepared(&sql).await.unwrap();
}

#[tokio::test]
async fn expired_code_is_kept_while_its_limits_apply() {
    let app = TestApp::start().await;
    request_code(&app, "jo@example.com").expect_success().await;

    run_cleanup_after(&app, Duration::hours(23)).await;

    assert_eq!(list_values(&app, "sign_in_codes", "email").await, ["jo@example.com"]);
}

#[tokio::test]
async fn expired_code_is_deleted_after_its_limits_end() {
    let app = TestApp::start().await;
    request_code(&app, "jo@example.com").expect_success().await;

    run_cleanup_after(&app, Duration::hours(25)).await;

    assert!(list_values(&app, "sign_in_codes", "email").await.is_empty());
}

#[tokio::test]
async fn rate_limit_counter_is_kept_during_its_window() {
    let app = TestApp::start().await;
    request_code(&app, "jo@example.com").expect_success().await;

    run_cleanup_after(&app, Duration::seconds(59)).await;

    assert_eq!(list_values(&app, "rate_limit_counters", "hit_count").await, ["1"]);
}

#[tokio::test]
async fn rate_limit_counter_is_deleted_after_its_window() {
    let app = TestApp::start().await;
    request_code(&app, "jo@example.com").expect_success().await;

    run_cleanup_after(&app, Duration::MINUTE).await;

    assert!(list_values(&app, "rate_limit_counters", "key").await.is_empty());
}

#[tokio::test]
async fn only_expired_auth_session_is_deleted() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.clock.advance_time(Duration::DAY);
    let recent_user = app.create_user().await;

    run_cleanup_after(&app, IDLE_TIMEOUT - Duration::DAY).await;

    assert_eq!(list_values(&app, "auth_sessions", "user_id").await, [recent_user.id.to_string()]);
}

#[tokio::test]
async fn only_expired_organiser_auth_session_is_deleted() {
    let app = TestApp::start().await;
    let sql = "
        INSERT INTO organisers VALUES ('expired', '2027-03-17T22:00Z'), ('recent', '2027-03-17T22:01Z');
        INSERT INTO organiser_auth_sessions (token_hash, email, last_used_at)
        SELECT email::bytea, email, created_at FROM organisers";
    app.state.db.execute_unprepared(sql).await.unwrap();

    run_cleanup_after(&app, organisers::auth_sessions::IDLE_TIMEOUT).await;

    assert_eq!(list_values(&app, "organiser_auth_sessions", "email").await, ["recent"]);
}

#[tokio::test]
async fn only_expired_upload_is_deleted() {
    let app = TestApp::start().await;
    let sql = "
        INSERT INTO organiser_uploads (id, kind, file_name, content, created_at) VALUES
            (gen_random_uuid(), 'events', 'expired.csv', '', '2027-03-17T22:00Z'),
            (gen_random_uuid(), 'events', 'recent.csv', '', '2027-03-17T22:01Z')";
    app.state.db.execute_unprepared(sql).await.unwrap();

    run_cleanup_after(&app, organisers::uploads::UPLOAD_LIFETIME).await;

    assert_eq!(list_values(&app, "organiser_uploads", "file_name").await, ["recent.csv"]);
}

#[tokio::test]
async fn finished_jobs_are_kept_for_a_week() {
    let app = TestApp::start().await;
    insert_jobs_and_workers(&app, 6).await;

    run_cleanup_after(&app, Duration::ZERO).await;

    assert_eq!(list_values(&app, "apalis.jobs", "id").await, ["done", "exhausted", "pending", "retryable"]);
}

#[tokio::test]
async fn only_finished_jobs_are_deleted_after_a_week() {
    let app = TestApp::start().await;
    insert_jobs_and_workers(&app, 8).await;

    run_cleanup_after(&app, Duration::ZERO).await;

    assert_eq!(list_values(&app, "apalis.jobs", "id").await, ["pending", "retryable"]);
}

#[tokio::test]
async fn stopped_worker_is_deleted_unless_a_job_refers_to_it() {
    let app = TestApp::start().await;
    insert_jobs_and_workers(&app, 8).await;

    run_cleanup_after(&app, Duration::ZERO).await;

    assert_eq!(list_values(&app, "apalis.workers", "id").await, ["busy"]);
}

#[tokio::test]
async fn cleanup_runs_when_workers_start() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.clock.advance_time(IDLE_TIMEOUT);

    start_workers(&app.state);

    wait_until("the auth session is deleted", async || {
        list_values(&app, "auth_sessions", "id").await.is_empty()
    })
    .await;
}
