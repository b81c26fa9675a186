use axum::http::StatusCode;
use cuspid_server::entities::{attendance, session};
use cuspid_server::error::AppError;
use cuspid_server::services::attendance::{add_attendance, void_attendance};
use sea_orm::EntityTrait;
use time::Duration;

use crate::check_ins::EntranceFixture;
use crate::support::assert_error;

impl EntranceFixture {
    async fn add_attendance(&self, session: &session::Model, reason: &str) -> Result<(), AppError> {
        let state = &self.app.state;
        add_attendance(&state.db, self.registration.id, session.id, reason, state.clock.now()).await
    }

    async fn void_attendance(&self, session: &session::Model, reason: &str) -> Result<(), AppError> {
        let state = &self.app.state;
        void_attendance(&state.db, self.registration.id, session.id, reason, state.clock.now()).await
    }
}

#[tokio::test]
async fn add_attendance_grants_hours_after_event() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.app.clock.advance_time(Duration::weeks(2));

    fixture.add_attendance(&session, "Signed the paper list").await.unwrap();

    assert_eq!(fixture.list_attendance().await[0]["cpdHours"], 1.0);
}

#[tokio::test]
async fn add_attendance_stores_trimmed_reason() {
    let (fixture, session) = EntranceFixture::create_with_session().await;

    fixture.add_attendance(&session, " Signed the paper list\n").await.unwrap();

    let row = attendance::Entity::find().one(&fixture.app.state.db).await.unwrap().unwrap();
    assert_eq!(row.adjustment_reason.as_deref(), Some("Signed the paper list"));
}

#[tokio::test]
async fn add_attendance_rejects_invalid_reason() {
    let (fixture, session) = EntranceFixture::create_with_session().await;

    for reason in ["  ", "a\0b", &"x".repeat(501)] {
        let result = fixture.add_attendance(&session, reason).await;

        assert!(matches!(result, Err(AppError::Validation(fields)) if fields.contains_key("reason")));
    }
}

#[tokio::test]
async fn add_attendance_rejects_other_event_session() {
    let fixture = EntranceFixture::create().await;
    let session = fixture.app.create_session(&fixture.app.create_event().await).await;

    let result = fixture.add_attendance(&session, "Signed the paper list").await;

    assert!(matches!(result, Err(AppError::NotFound { code: "session_not_found", .. })));
}

#[tokio::test]
async fn add_attendance_rejects_cancelled_registration() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.cancel_registration().await;

    let result = fixture.add_attendance(&session, "Signed the paper list").await;

    assert!(matches!(result, Err(AppError::Unprocessable { code: "registration_cancelled", .. })));
}

#[tokio::test]
async fn add_attendance_restores_voided_record_with_scan_time() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, Some("2027-03-17T21:45:00Z")).await;
    fixture.void_attendance(&session, "Left early").await.unwrap();

    fixture.add_attendance(&session, "Voided by mistake").await.unwrap();

    assert_eq!(fixture.list_attendance().await[0]["recordedAt"], "2027-03-17T21:45:00Z");
}

#[tokio::test]
async fn void_attendance_removes_record_from_logbook() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await;

    fixture.void_attendance(&session, "Left early").await.unwrap();

    assert!(fixture.list_attendance().await.is_empty());
}

#[tokio::test]
async fn void_attendance_rejects_missing_record() {
    let (fixture, session) = EntranceFixture::create_with_session().await;

    let result = fixture.void_attendance(&session, "Left early").await;

    assert!(matches!(result, Err(AppError::NotFound { code: "attendance_not_found", .. })));
}

#[tokio::test]
async fn later_door_scan_does_not_restore_voided_record() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await;
    fixture.void_attendance(&session, "Wrong room").await.unwrap();

    let response = fixture.upload_door_scan(&session, None).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "attendance_voided");
    assert!(fixture.list_attendance().await.is_empty());
}
