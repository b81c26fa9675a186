use axum::http::StatusCode;
use axum_test::TestResponse;
use cuspid_server::entities::enums::BoothSize;
use cuspid_server::entities::staff_role;
use cuspid_server::state::BURST_PERMITS_PER_CONNECTION;
use futures_util::future::join_all;
use sea_orm::ActiveValue::Set;
use sea_orm::EntityTrait;
use serde_json::{Value, json};
use time::Duration;

use super::EntranceFixture;
use crate::support::{TestApp, TestUser, assert_error, assert_field_error};

async fn scan_badge(fixture: &EntranceFixture, user: &TestUser, identifier: &str) -> TestResponse {
    fixture.post_check_in(user, json!({ "method": "kiosk", "badgeIdentifier": identifier })).await
}

#[tokio::test]
async fn scan_of_badge_token_returns_attendee_without_contact_details() {
    let fixture = EntranceFixture::create().await;

    let response = scan_badge(&fixture, &fixture.staff, &fixture.registration.badge_token).await;

    response.assert_json(&json!({
        "registrationId": fixture.registration.id,
        "eventId": fixture.event.id,
        "name": "Priya Raman",
        "company": "Swan River Dental",
        "jobRole": "dentist",
        "checkedInAt": "2027-03-17T22:00:00Z",
        "isRepeat": false,
    }));
}

#[tokio::test]
async fn typed_code_checks_in_after_many_unknown_codes() {
    let fixture = EntranceFixture::create().await;
    join_all((0..25).map(|_| scan_badge(&fixture, &fixture.staff, "ZZZZZZZZ"))).await;

    scan_badge(&fixture, &fixture.staff, &fixture.registration.badge_code.to_lowercase()).await;

    assert_eq!(fixture.get_registration().await["status"], "checkedIn");
}

#[tokio::test]
async fn repeat_scan_returns_original_time() {
    let fixture = EntranceFixture::create().await;
    fixture.upload_scan(None).await;
    fixture.app.clock.advance_time(Duration::DAY);

    let response = fixture.upload_scan(None).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z", "isRepeat": true }));
}

#[tokio::test]
async fn earlier_scan_wins_when_it_is_uploaded_last() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);
    fixture.upload_scan(Some("2027-03-18T09:02:00+11:00")).await;

    let response = fixture.upload_scan(Some("2027-03-18T09:00:00+11:00")).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z", "isRepeat": true }));
}

#[tokio::test]
async fn concurrent_scans_give_one_first_check_in_at_earliest_time() {
    let fixture = EntranceFixture::create().await;
    let times: Vec<_> = (10..30).rev().map(|minute| format!("2027-03-17T21:{minute}:00Z")).collect();

    let responses = join_all(times.iter().map(|time| fixture.upload_scan(Some(time)))).await;

    let repeats = responses.iter().filter(|response| response.json::<Value>()["isRepeat"] == true);
    assert_eq!(repeats.count(), times.len() - 1);
    assert_eq!(fixture.get_registration().await["checkedInAt"], "2027-03-17T21:10:00Z");
}

#[tokio::test]
async fn concurrent_scan_and_cancellation_do_not_both_succeed() {
    let fixture = EntranceFixture::create().await;

    let (scan, cancellation) = tokio::join!(fixture.upload_scan(None), fixture.cancel_registration());

    assert_ne!(scan.status_code().is_success(), cancellation.status_code().is_success());
}

#[tokio::test]
async fn future_scan_time_is_capped_at_current_time() {
    let fixture = EntranceFixture::create().await;

    let response = fixture.upload_scan(Some("9999-12-31T23:59:59-12:00")).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z" }));
}

#[tokio::test]
async fn scan_from_last_second_of_event_is_accepted_weeks_later() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::weeks(6));

    let response = fixture.upload_scan(Some("2027-03-20T23:59:59+11:00")).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-20T12:59:59Z" }));
}

#[tokio::test]
async fn scan_before_first_day_is_rejected() {
    let fixture = EntranceFixture::create().await;

    for occurred_at in ["2027-03-17T23:59:59+11:00", "0000-01-01T00:00:00+14:00"] {
        let response = fixture.upload_scan(Some(occurred_at)).await;

        assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "check_in_not_open");
    }
}

#[tokio::test]
async fn scan_after_last_day_is_rejected() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::WEEK);

    let response = fixture.upload_scan(Some("2027-03-21T00:00:00+11:00")).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "event_ended");
}

#[tokio::test]
async fn scan_from_stale_roster_leaves_registration_cancelled() {
    let fixture = EntranceFixture::create().await;
    fixture.cancel_registration().await;

    let response = fixture.upload_scan(None).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
    assert_eq!(fixture.get_registration().await["status"], "cancelled");
}

#[tokio::test]
async fn scan_of_other_event_badge_is_rejected() {
    let fixture = EntranceFixture::create().await;
    let (_, registration) = fixture.app.register_attendee(&fixture.app.create_event().await).await;

    let response = scan_badge(&fixture, &fixture.staff, &registration.badge_token).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
}

#[tokio::test]
async fn scan_requires_kiosk_role_at_same_event() {
    let fixture = EntranceFixture::create().await;
    let exhibitor = fixture.app.create_exhibitor(&fixture.event, BoothSize::Small).await;
    let exhibitor_staff = fixture.app.create_exhibitor_staff(&exhibitor).await;
    let other_event_staff = fixture.app.create_kiosk_staff(&fixture.app.create_event().await).await;

    for user in [&fixture.attendee, &exhibitor_staff, &other_event_staff] {
        let response = scan_badge(&fixture, user, &fixture.registration.badge_token).await;

        assert_error(&response, StatusCode::FORBIDDEN, "kiosk_role_required");
    }
}

#[tokio::test]
async fn role_revocation_applies_to_next_scan() {
    let fixture = EntranceFixture::create().await;
    fixture.upload_scan(None).await.assert_status_ok();
    staff_role::Entity::delete_many().exec(&fixture.app.state.db).await.unwrap();

    let response = fixture.upload_scan(None).await;

    assert_error(&response, StatusCode::FORBIDDEN, "kiosk_role_required");
}

#[tokio::test]
async fn scan_at_unpublished_event_is_rejected() {
    let app = TestApp::start().await;
    let event = app.create_event_with(|event| event.is_published = Set(false)).await;
    let staff = app.create_kiosk_staff(&event).await;
    let body = json!({ "eventId": event.id, "method": "kiosk", "badgeIdentifier": "ZZZZZZZZ" });

    let response = staff.post("/checkins").json(&body).await;

    assert_error(&response, StatusCode::NOT_FOUND, "event_not_found");
}

#[tokio::test]
async fn scan_without_attendee_is_rejected() {
    let fixture = EntranceFixture::create().await;

    let response = fixture.post_check_in(&fixture.staff, json!({ "method": "kiosk" })).await;

    assert_field_error(&response, "badgeIdentifier");
}

#[tokio::test]
async fn scan_notifies_attendee() {
    let fixture = EntranceFixture::create().await;

    fixture.assert_attendee_is_notified(fixture.upload_scan(None)).await;
}

#[tokio::test]
async fn kiosk_that_was_idle_for_a_day_can_scan() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::DAY);

    let response = fixture.upload_scan(None).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn scan_does_not_wait_for_a_burst_of_content_requests() {
    let fixture = EntranceFixture::create().await;
    let state = &fixture.app.state;
    let permit_count = BURST_PERMITS_PER_CONNECTION * state.config.database.database_max_connections;
    let _permits = join_all((0..permit_count).map(|_| state.acquire_burst_permit())).await;

    let response = fixture.upload_scan(None).await;

    response.assert_status_ok();
}
