use cuspid_server::entities::enums::{CpdCategory, SessionStatus};
use cuspid_server::entities::{session, speaker};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, IntoActiveModel};
use serde_json::json;
use uuid::Uuid;

use crate::check_ins::EntranceFixture;

async fn insert_speaker(fixture: &EntranceFixture, name: &str) -> Uuid {
    let speaker = speaker::ActiveModel {
        id: Set(Uuid::now_v7()),
        event_id: Set(fixture.event.id),
        name: Set(name.to_owned()),
        revision: Set(0),
        ..Default::default()
    };
    speaker.insert(&fixture.app.state.db).await.unwrap().id
}

#[tokio::test]
async fn get_attendance_returns_logbook_fields() {
    let fixture = EntranceFixture::create().await;
    let second_speaker_id = insert_speaker(&fixture, "Dr Ana Díaz").await;
    let first_speaker_id = insert_speaker(&fixture, "Prof Wei Wang").await;
    let set_details = |session: &mut session::ActiveModel| {
        session.cpd_hours = Set(1.25);
        session.cpd_category = Set(Some(CpdCategory::Scientific));
        session.speaker_ids = Set(vec![first_speaker_id, second_speaker_id]);
    };
    let session = fixture.app.create_session_with(&fixture.event, set_details).await;
    fixture.upload_door_scan(&session, None).await;

    let records = fixture.list_attendance().await;

    let expected_record = json!({
        "registrationId": fixture.registration.id,
        "eventId": fixture.event.id,
        "sessionId": session.id,
        "title": "Predictable posterior composites",
        "startsAt": "2027-03-17T23:00:00Z",
        "speakerNames": ["Prof Wei Wang", "Dr Ana Díaz"],
        "cpdHours": 1.25,
        "cpdCategory": "scientific",
        "recordedAt": "2027-03-17T22:00:00Z",
    });
    assert_eq!(records, [expected_record]);
}

#[tokio::test]
async fn get_attendance_excludes_other_users() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await.assert_status_ok();

    let response = fixture.staff.get("/attendance").await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn corrected_session_hours_apply_to_existing_attendance() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await;
    let correction = session::ActiveModel { cpd_hours: Set(1.5), ..session.into_active_model() };

    correction.update(&fixture.app.state.db).await.unwrap();

    assert_eq!(fixture.list_attendance().await[0]["cpdHours"], 1.5);
}

#[tokio::test]
async fn cancelled_session_earns_no_hours() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.upload_door_scan(&session, None).await;
    let cancellation =
        session::ActiveModel { status: Set(SessionStatus::Cancelled), ..session.into_active_model() };

    cancellation.update(&fixture.app.state.db).await.unwrap();

    assert_eq!(fixture.list_attendance().await[0]["cpdHours"], 0.0);
}

#[tokio::test]
async fn self_check_in_earns_no_hours() {
    let (fixture, session) = EntranceFixture::create_with_session().await;
    fixture.app.clock.set_time(session.starts_at);
    let body = json!({ "method": "venueCode", "code": fixture.event.check_in_code });

    fixture.post_check_in(&fixture.attendee, body).await.assert_status_ok();

    assert!(fixture.list_attendance().await.is_empty());
}
