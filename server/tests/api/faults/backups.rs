//! Runs the backup and restore commands of docs/deployment.md.

use std::sync::Arc;

use axum::http::StatusCode;
use axum_test::TestResponse;
use cuspid_server::services::restore::invalidate_client_caches;
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use time::Duration;
use tokio::process::Command;

use crate::check_ins::EntranceFixture;
use crate::support::content_edits::{add_speaker, change_room};
use crate::support::{TestApp, TestDatabase, TestUser, assert_error, create_server_command};

async fn run_command(command: &mut Command) {
    let output = command
        .output()
        .await
        .unwrap_or_else(|error| panic!("cannot run {:?}: {error}", command.as_std().get_program()));
    assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
}

async fn create_backup(app: &TestApp) -> NamedTempFile {
    let backup = NamedTempFile::new().unwrap();
    let arguments = ["--format=custom", "--dbname", &app.database.url, "--file"];
    run_command(Command::new("pg_dump").args(arguments).arg(backup.path())).await;
    backup
}

/// Returns an instance on a new database that holds `backup`. Does not run `finish-restore`.
async fn load_backup(backup: &NamedTempFile) -> TestApp {
    let database = TestDatabase::create_empty().await;
    let arguments = ["--no-owner", "--single-transaction", "--dbname", &database.url];
    run_command(Command::new("pg_restore").args(arguments).arg(backup.path())).await;
    run_command(create_server_command(&database.url).arg("migrate")).await;
    TestApp::builder().with_database(Arc::new(database)).start().await
}

async fn restore_backup(backup: &NamedTempFile) -> TestApp {
    let app = load_backup(backup).await;
    run_command(create_server_command(&app.database.url).arg("finish-restore")).await;
    app
}

/// Sends the token that `user` got from the original instance.
async fn get_as_user(restored_app: &TestApp, user: &TestUser, path: &str) -> TestResponse {
    restored_app.server.get(path).authorization_bearer(&user.token).await
}

async fn sync_content(restored_app: &TestApp, fixture: &EntranceFixture, since: i64) -> TestResponse {
    let path = format!("/sync?eventId={}&since={since}", fixture.event.id);
    get_as_user(restored_app, &fixture.attendee, &path).await
}

#[tokio::test]
async fn restore_keeps_bearer_token_badge_and_check_in() {
    let fixture = EntranceFixture::create().await;
    fixture.upload_scan(None).await.assert_status_ok();
    let backup = create_backup(&fixture.app).await;

    let restored_app = restore_backup(&backup).await;

    let registrations: Value = get_as_user(&restored_app, &fixture.attendee, "/registrations").await.json();
    assert_eq!(registrations[0]["badgeToken"], fixture.registration.badge_token);
    assert_eq!(registrations[0]["checkedInAt"], "2027-03-17T22:00:00Z");
}

#[tokio::test]
async fn restore_keeps_pending_notice() {
    let EntranceFixture { app, event, attendee, .. } = EntranceFixture::create().await;
    let session = app.create_session(&event).await;
    attendee.put(&format!("/schedule/{}", session.id)).expect_success().await;
    change_room(&app, &session, "Theatre B").await;
    let restored_app = restore_backup(&create_backup(&app).await).await;

    restored_app.run_jobs().await;

    assert_eq!(restored_app.mailer.list_recipients(), [attendee.email]);
}

#[tokio::test]
async fn sync_from_revision_lost_in_restore_is_rejected_after_new_edit() {
    let fixture = EntranceFixture::create().await;
    let backup = create_backup(&fixture.app).await;
    let lost_speaker = add_speaker(&fixture.app, &fixture.event).await;
    let restored_app = restore_backup(&backup).await;
    add_speaker(&restored_app, &fixture.event).await;

    let response = sync_content(&restored_app, &fixture, lost_speaker.revision).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "revision_expired");
}

#[tokio::test]
async fn sync_from_list_reloaded_after_restore_returns_new_edit() {
    let fixture = EntranceFixture::create().await;
    let restored_app = restore_backup(&create_backup(&fixture.app).await).await;
    let list_path = format!("/events/{}/speakers", fixture.event.id);
    let list: Value = get_as_user(&restored_app, &fixture.attendee, &list_path).await.json();
    let speaker = add_speaker(&restored_app, &fixture.event).await;

    let response = sync_content(&restored_app, &fixture, list["revision"].as_i64().unwrap()).await;

    assert_eq!(response.json::<Value>()["speakers"][0]["id"], json!(speaker.id));
}

#[tokio::test]
async fn second_restore_of_one_backup_rejects_revisions_of_first_restore() {
    let fixture = EntranceFixture::create().await;
    let backup = create_backup(&fixture.app).await;
    let (first_app, second_app) = (load_backup(&backup).await, load_backup(&backup).await);
    let now = fixture.app.state.clock.now();
    invalidate_client_caches(&first_app.state.db, now).await.unwrap();
    let lost_speaker = add_speaker(&first_app, &fixture.event).await;

    invalidate_client_caches(&second_app.state.db, now + Duration::MINUTE).await.unwrap();

    let response = sync_content(&second_app, &fixture, lost_speaker.revision).await;
    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "revision_expired");
}

#[tokio::test]
async fn cache_invalidation_sends_unchanged_registration_to_kiosks() {
    let EntranceFixture { app, event, registration, staff, .. } = EntranceFixture::create().await;
    app.clock.advance_time(Duration::hours(2));

    invalidate_client_caches(&app.state.db, app.state.clock.now()).await.unwrap();

    let path = format!("/events/{}/roster?updatedSince=2027-03-17T23:00:00Z", event.id);
    staff.get(&path).await.assert_text_contains(registration.id.to_string());
}
