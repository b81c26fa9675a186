use axum::http::StatusCode;
use cuspid_server::entities::enums::SessionStatus;
use futures_util::future::join_all;
use sea_orm::ActiveValue::Set;
use serde_json::{Value, json};
use time::Duration;
use uuid::Uuid;

use crate::check_ins::EntranceFixture;
use crate::support::assert_error;

#[tokio::test]
async fn door_scan_of_badge_token_returns_attendee_and_hours() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    let body = json!({ "sessionId": session.id, "badgeIdentifier": fixture.registration.badge_token });

    let response = fixture.staff.post("/attendance").json(&body).await;

    response.assert_json_contains(&json!({
        "registrationId": fixture.registration.id,
        "sessionId": session.id,
        "name": "Priya Raman",
        "cpdHours": 1.0,
        "recordedAt": "2027-03-17T22:00:00Z",
        "isRepeat": false,
    }));
}

#[tokio::test]
async fn door_scan_checks_attendee_in() {
    let (fixture, session) = EntranceFixture::create_with_session().await;

    fixture.upload_door_scan(&session, Some("2027-03-17T21:45:00Z")).await;

    assert_eq!(fixture.get_registration().await["checkedInAt"], "2027-03-17T21:45:00Z");
}

#[tokio::test]
async fn door_scan_after_entrance_scan_is_not_repeat() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_scan(None).await;
    fixture.app.clock.advance_time(Duration::HOUR);

    let response = fixture.upload_door_scan(&session, None).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z", "isRepeat": false }));
}

#[tokio::test]
async fn repeat_door_scan_returns_original_time() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await;
    fixture.app.clock.advance_time(Duration::HOUR);

    let response = fixture.upload_door_scan(&session, None).await;

    response.assert_json_contains(&json!({ "recordedAt": "2027-03-17T22:00:00Z", "isRepeat": true }));
}

#[tokio::test]
async fn concurrent_door_scans_leave_one_record_at_earliest_time() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    let times: Vec<_> = (40..50).rev().map(|minute| format!("2027-03-17T21:{minute}:00Z")).collect();

    join_all(times.iter().map(|time| fixture.upload_door_scan(&session, Some(time)))).await;

    let records = fixture.list_attendance().await;
    let recorded_times: Vec<&Value> = records.iter().map(|record| &record["recordedAt"]).collect();
    assert_eq!(recorded_times, ["2027-03-17T21:40:00Z"]);
}

#[tokio::test]
async fn door_scan_for_cancelled_session_is_kept_without_hours() {
    let fixture = EntranceFixture::create().await;
    let session = fixture
        .app
        .create_session_with(&fixture.event, |session| session.status = Set(SessionStatus::Cancelled))
        .await;

    let response = fixture.upload_door_scan(&session, None).await;

    response.assert_json_contains(&json!({ "cpdHours": 0.0, "isRepeat": false }));
}

#[tokio::test]
async fn door_scan_is_accepted_weeks_after_event() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.app.clock.advance_time(Duration::weeks(6));

    let response = fixture.upload_door_scan(&session, Some("2027-03-17T23:00:00Z")).await;

    response.assert_json_contains(&json!({ "recordedAt": "2027-03-17T23:00:00Z" }));
}

#[tokio::test]
async fn door_scan_of_cancelled_registration_records_nothing() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.cancel_registration().await;

    let response = fixture.upload_door_scan(&session, None).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
    assert!(fixture.list_attendance().await.is_empty());
}

#[tokio::test]
async fn door_scan_of_other_event_registration_is_rejected() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    let (_, registration) = fixture.app.register_attendee(&fixture.app.create_event().await).await;
    let body = json!({ "sessionId": session.id, "registrationId": registration.id });

    let response = fixture.staff.post("/attendance").json(&body).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
}

#[tokio::test]
async fn door_scan_for_unknown_session_is_rejected() {
    let fixture = EntranceFixture::create().await;
    let body = json!({ "sessionId": Uuid::new_v4(), "registrationId": fixture.registration.id });

    let response = fixture.staff.post("/attendance").json(&body).await;

    assert_error(&response, StatusCode::NOT_FOUND, "session_not_found");
}

#[tokio::test]
async fn attendee_cannot_record_own_attendance() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    let body = json!({ "sessionId": session.id, "registrationId": fixture.registration.id });

    let response = fixture.attendee.post("/attendance").json(&body).await;

    assert_error(&response, StatusCode::FORBIDDEN, "kiosk_role_required");
}

#[tokio::test]
async fn door_scan_notifies_attendee() {
    let (fixture, session) = EntranceFixture::create_with_session().await;

    fixture.assert_attendee_is_notified(fixture.upload_door_scan(&session, None)).await;
}
