use cuspid_server::jobs::start_workers;
use futures_util::future::join_all;
use sea_orm::ConnectionTrait;

use super::{create_starred_session, create_user_with_stars};
use crate::support::content_edits::change_room;
use crate::support::{TestApp, await_with_timeout};

#[tokio::test]
async fn two_instances_send_each_notice_once() {
    let app = TestApp::start().await;
    let other_instance = TestApp::builder().with_database_of(&app).start().await;
    let session = app.create_session(&app.create_event().await).await;
    let users = join_all((0..40).map(async |_| create_user_with_stars(&app, &[&session]).await)).await;
    start_workers(&other_instance.state);
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    let mut recipients = [app.mailer.list_recipients(), other_instance.mailer.list_recipients()].concat();
    let mut expected_recipients: Vec<_> = users.into_iter().map(|user| user.email).collect();
    recipients.sort();
    expected_recipients.sort();
    assert_eq!(recipients, expected_recipients);
}

#[tokio::test]
async fn workers_resume_after_database_outage() {
    let app = TestApp::start().await;
    let (_, session) = create_starred_session(&app).await;
    let session = change_room(&app, &session, "Theatre B").await;
    app.run_jobs().await;
    app.database.begin_outage().await;
    app.database.end_outage().await;
    let instance_without_workers = TestApp::builder().with_database_of(&app).start().await;

    change_room(&instance_without_workers, &session, "Theatre C").await;
    instance_without_workers.wait_for_jobs().await;

    assert!(app.mailer.list_messages().last().unwrap().text_body.contains("Theatre C"));
}

#[tokio::test]
async fn job_held_by_killed_instance_is_run_by_another() {
    let app = TestApp::start().await;
    let (user, session) = create_starred_session(&app).await;
    change_room(&app, &session, "Theatre B").await;
    let assign_job_to_stale_worker = "
        INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
        VALUES ('killed', 'program_changes', 'PgStorage', now() - interval '1 minute');
        UPDATE apalis.jobs SET status = 'Running', lock_by = 'killed', lock_at = now()";
    app.state.db.execute_unprepared(assign_job_to_stale_worker).await.unwrap();

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [user.email]);
}

#[tokio::test]
async fn job_enqueued_after_shutdown_is_left_for_next_instance() {
    let app = TestApp::start().await;
    let (user, session) = create_starred_session(&app).await;
    start_workers(&app.state);
    let next_instance = TestApp::builder().with_database_of(&app).start().await;
    await_with_timeout("shutdown", app.state.shutdown.stop_tasks()).await;
    change_room(&app, &session, "Theatre B").await;

    next_instance.run_jobs().await;

    assert_eq!(next_instance.mailer.list_recipients(), [user.email]);
}
