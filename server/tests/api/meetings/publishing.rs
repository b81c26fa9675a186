use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::json;
use time::Duration;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::{assert_error, assert_field_error};

#[tokio::test]
async fn publish_returns_an_available_slot() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.publish_slot(&fixture.representative, "10:00", "10:15").await;

    response.assert_json_contains(&json!({
        "exhibitorId": fixture.exhibitor.id,
        "startsAt": "2027-03-17T23:00:00Z",
        "endsAt": "2027-03-17T23:15:00Z",
        "isAvailable": true,
        "isOwnSlot": true,
    }));
}

#[tokio::test]
async fn publish_again_returns_the_stored_slot() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;

    let response = fixture.publish_slot(&fixture.representative, "10:00", "10:15").await;

    response.assert_json_contains(&json!({ "id": slot_id }));
}

#[tokio::test]
async fn publish_again_keeps_and_shows_the_booking() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    let response = fixture.publish_slot(&fixture.representative, "10:00", "10:15").await;

    response.assert_json_contains(&json!({ "isAvailable": false, "attendee": { "name": "Priya Raman" } }));
}

#[tokio::test]
async fn publish_rejects_an_overlap_with_an_own_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    for (start, end) in [("09:50", "10:05"), ("10:00", "10:30"), ("10:05", "10:10"), ("09:30", "11:00")] {
        let response = fixture.publish_slot(&fixture.representative, start, end).await;

        assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "slot_overlap");
    }
}

#[tokio::test]
async fn publish_accepts_an_adjacent_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    let response = fixture.publish_slot(&fixture.representative, "10:15", "10:30").await;

    response.assert_status_ok();
}

#[tokio::test]
async fn publish_accepts_the_time_of_a_colleagues_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    fixture.publish_slot(&fixture.create_colleague().await, "10:00", "10:15").await;

    assert_eq!(fixture.list_slots(&fixture.attendee).await.len(), 2);
}

#[tokio::test]
async fn concurrent_overlapping_publications_store_one_slot() {
    let fixture = ExhibitorFixture::new().await;
    let starts = ["10:00", "10:05", "10:10", "10:15", "10:20"];

    join_all(starts.map(|start| fixture.publish_slot(&fixture.representative, start, "10:30"))).await;

    assert_eq!(fixture.list_slots(&fixture.attendee).await.len(), 1);
}

#[tokio::test]
async fn publish_rejects_a_start_that_has_passed() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.publish_slot(&fixture.representative, "08:55", "09:10").await;

    assert_field_error(&response, "startsAt");
}

#[tokio::test]
async fn publish_rejects_an_invalid_length() {
    let fixture = ExhibitorFixture::new().await;

    for end in ["09:45", "10:00", "10:04", "14:01"] {
        let response = fixture.publish_slot(&fixture.representative, "10:00", end).await;

        assert_field_error(&response, "endsAt");
    }
}

#[tokio::test]
async fn publish_accepts_the_first_and_last_minutes_of_the_event() {
    let fixture = ExhibitorFixture::new().await;
    fixture.app.clock.advance_time(-Duration::WEEK);

    for (start, end) in [
        ("2027-03-18T00:00:00+11:00", "2027-03-18T00:15:00+11:00"),
        ("2027-03-20T23:45:00+11:00", "2027-03-21T00:00:00+11:00"),
    ] {
        let response = fixture.publish_period(&fixture.representative, start, end).await;

        response.assert_status_ok();
    }
}

#[tokio::test]
async fn publish_rejects_a_period_outside_the_event() {
    let fixture = ExhibitorFixture::new().await;
    fixture.app.clock.advance_time(-Duration::WEEK);

    for (start, end, expected_field) in [
        ("2027-03-17T23:55:00+11:00", "2027-03-18T00:10:00+11:00", "startsAt"),
        ("2027-03-20T23:55:00+11:00", "2027-03-21T00:10:00+11:00", "endsAt"),
        ("0000-01-01T00:00:00+23:00", "0000-01-01T00:15:00+23:00", "startsAt"),
        ("9999-12-31T23:40:00-23:00", "9999-12-31T23:55:00-23:00", "endsAt"),
    ] {
        let response = fixture.publish_period(&fixture.representative, start, end).await;

        assert_field_error(&response, expected_field);
    }
}

#[tokio::test]
async fn publish_accepts_nanosecond_precision() {
    let fixture = ExhibitorFixture::new().await;
    let (start, end) = ("2027-03-18T01:00:00.123456789Z", "2027-03-18T01:15:00.123456789Z");

    let response = fixture.publish_period(&fixture.representative, start, end).await;

    response.assert_json_contains(&json!({ "startsAt": "2027-03-18T01:00:00.123456Z" }));
}

#[tokio::test]
async fn publish_returns_403_for_an_attendee() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.publish_slot(&fixture.attendee, "10:00", "10:15").await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn publish_returns_403_for_staff_of_another_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    let other_staff = fixture.create_other_exhibitor_staff().await;

    let response = fixture.publish_slot(&other_staff, "10:00", "10:15").await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn publish_returns_404_for_a_withdrawn_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    fixture.withdraw_exhibitor().await;

    let response = fixture.publish_slot(&fixture.representative, "10:00", "10:15").await;

    assert_error(&response, StatusCode::NOT_FOUND, "exhibitor_not_found");
}
