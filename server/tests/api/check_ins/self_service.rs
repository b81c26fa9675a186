use axum::http::StatusCode;
use axum_test::TestResponse;
use cuspid_server::entities::event;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, IntoActiveModel};
use serde_json::json;
use time::Duration;
use time::macros::datetime;

use super::EntranceFixture;
use crate::support::{assert_error, assert_field_error};

const METERS_PER_DEGREE_OF_LATITUDE: f64 = 111_195.0;

async fn post_code(fixture: &EntranceFixture, code: &str) -> TestResponse {
    fixture.post_check_in(&fixture.attendee, json!({ "method": "venueCode", "code": code })).await
}

async fn post_queued_code(fixture: &EntranceFixture, occurred_at: &str) -> TestResponse {
    let body =
        json!({ "method": "venueCode", "code": fixture.event.check_in_code, "occurredAt": occurred_at });
    fixture.post_check_in(&fixture.attendee, body).await
}

async fn post_location(fixture: &EntranceFixture, meters_north_of_venue: f64) -> TestResponse {
    let latitude = fixture.event.venue_lat + meters_north_of_venue / METERS_PER_DEGREE_OF_LATITUDE;
    let body = json!({ "method": "geofence", "latitude": latitude, "longitude": fixture.event.venue_lng });
    fixture.post_check_in(&fixture.attendee, body).await
}

#[tokio::test]
async fn venue_code_checks_attendee_in() {
    let fixture = EntranceFixture::create().await;

    let response = post_code(&fixture, &fixture.event.check_in_code).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z", "isRepeat": false }));
    assert_eq!(fixture.get_registration().await["status"], "checkedIn");
}

#[tokio::test]
async fn venue_code_is_accepted_as_typed() {
    let fixture = EntranceFixture::create().await;

    let response = post_code(&fixture, " ven2-e7 sy ").await;

    response.assert_status_ok();
}

#[tokio::test]
async fn wrong_venue_code_is_rejected() {
    let fixture = EntranceFixture::create().await;

    let response = post_code(&fixture, "ZZZZZZZZ").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "wrong_check_in_code");
    assert_eq!(fixture.get_registration().await["status"], "registered");
}

#[tokio::test]
async fn retry_after_code_rotation_returns_original_time() {
    let fixture = EntranceFixture::create().await;
    post_code(&fixture, &fixture.event.check_in_code).await;
    let stored_event = fixture.event.clone().into_active_model();
    let rotation = event::ActiveModel { check_in_code: Set("NEWC0DE1".to_owned()), ..stored_event };
    rotation.update(&fixture.app.state.db).await.unwrap();
    fixture.app.clock.advance_time(Duration::HOUR);

    let response = post_code(&fixture, &fixture.event.check_in_code).await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T22:00:00Z", "isRepeat": true }));
}

#[tokio::test]
async fn location_inside_geofence_checks_attendee_in() {
    let fixture = EntranceFixture::create().await;

    post_location(&fixture, 299.0).await;

    assert_eq!(fixture.get_registration().await["status"], "checkedIn");
}

#[tokio::test]
async fn location_outside_geofence_is_rejected_with_distance() {
    let fixture = EntranceFixture::create().await;

    let response = post_location(&fixture, 301.0).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "outside_geofence");
    response.assert_text_contains("301 m from ICC Sydney");
}

#[tokio::test]
async fn latitude_out_of_range_is_rejected() {
    let fixture = EntranceFixture::create().await;

    let response = post_location(&fixture, 360.0 * METERS_PER_DEGREE_OF_LATITUDE).await;

    assert_field_error(&response, "latitude");
}

#[tokio::test]
async fn event_day_is_judged_in_event_time_zone() {
    let fixture = EntranceFixture::create().await;

    let response = post_queued_code(&fixture, "2027-03-17T21:00:00Z").await;

    response.assert_json_contains(&json!({ "checkedInAt": "2027-03-17T21:00:00Z" }));
}

#[tokio::test]
async fn check_in_on_day_before_event_is_rejected() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.set_time(datetime!(2027-03-17 23:59 +11));

    let response = post_queued_code(&fixture, "2027-03-18T09:00:00+11:00").await;

    response
        .assert_json(&json!({ "code": "check_in_not_open", "message": "Check-in opens on the event day." }));
}

#[tokio::test]
async fn queued_check_in_is_accepted_24_hours_after_event() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.set_time(datetime!(2027-03-22 0:00 +11));

    let response = post_queued_code(&fixture, "2027-03-20T16:00:00+11:00").await;

    response.assert_status_ok();
}

#[tokio::test]
async fn queued_check_in_is_rejected_more_than_24_hours_after_event() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.set_time(datetime!(2027-03-22 0:00:01 +11));

    let response = post_queued_code(&fixture, "2027-03-20T16:00:00+11:00").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "event_ended");
}

#[tokio::test]
async fn cancelled_registration_cannot_check_in() {
    let fixture = EntranceFixture::create().await;
    fixture.cancel_registration().await;

    let response = post_code(&fixture, &fixture.event.check_in_code).await;

    assert_error(&response, StatusCode::FORBIDDEN, "registration_required");
}

#[tokio::test]
async fn unknown_method_is_rejected() {
    let fixture = EntranceFixture::create().await;

    let response = fixture.post_check_in(&fixture.attendee, json!({ "method": "bluetooth" })).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "malformed_request");
}
