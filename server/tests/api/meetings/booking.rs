use axum::http::StatusCode;
use cuspid_server::services::notices::NoticeKind;
use futures_util::future::join_all;
use serde_json::json;
use time::macros::datetime;
use uuid::Uuid;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::assert_error;

#[tokio::test]
async fn booking_returns_the_slot_as_the_callers_own() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;

    let response = fixture.book_slot(&fixture.attendee, slot_id).await;

    response.assert_json_contains(&json!({ "id": slot_id, "isAvailable": false, "isOwnBooking": true }));
}

#[tokio::test]
async fn booking_notifies_only_the_publisher() {
    let fixture = ExhibitorFixture::new().await;

    fixture.create_meeting().await;

    assert_eq!(fixture.list_notice_kinds(&fixture.representative).await, [NoticeKind::MeetingBooked]);
    assert_eq!(fixture.list_notice_kinds(&fixture.attendee).await, []);
}

#[tokio::test]
async fn booking_notice_gives_the_start_in_the_event_time_zone() {
    let fixture = ExhibitorFixture::new().await;

    fixture.create_meeting().await;

    let notices = fixture.app.list_enqueued_notices(fixture.representative.id).await;
    assert_eq!(notices[0].body, "An attendee booked a meeting with you on Thu 18 March, 10:00 am.");
}

#[tokio::test]
async fn repeated_booking_succeeds_without_a_second_notice() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    let response = fixture.book_slot(&fixture.attendee, slot_id).await;

    response.assert_status_ok();
    assert_eq!(fixture.list_notice_kinds(&fixture.representative).await, [NoticeKind::MeetingBooked]);
}

#[tokio::test]
async fn booking_rejects_a_slot_that_another_attendee_holds() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    let response = fixture.book_slot(&fixture.create_other_attendee().await, slot_id).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "slot_taken");
}

#[tokio::test]
async fn twenty_concurrent_bookings_give_one_success() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;
    let attendees = join_all((0..20).map(|_| fixture.create_other_attendee())).await;

    let responses = join_all(attendees.iter().map(|attendee| fixture.book_slot(attendee, slot_id))).await;

    let count_responses =
        |status| responses.iter().filter(|response| response.status_code() == status).count();
    assert_eq!(count_responses(StatusCode::OK), 1);
    assert_eq!(count_responses(StatusCode::UNPROCESSABLE_ENTITY), 19);
}

#[tokio::test]
async fn rejected_booking_creates_no_lead() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.book_slot(&fixture.create_other_attendee().await, slot_id).await;

    assert_eq!(fixture.get_only_lead().await["email"], fixture.attendee.email);
}

#[tokio::test]
async fn booking_rejects_a_slot_that_has_started() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;
    fixture.app.clock.set_time(datetime!(2027-03-18 10:00 +11));

    let response = fixture.book_slot(&fixture.attendee, slot_id).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "slot_started");
}

#[tokio::test]
async fn booking_rejects_a_slot_of_the_callers_own_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;
    fixture.grant_role(&fixture.attendee, &fixture.exhibitor).await;

    let response = fixture.book_slot(&fixture.attendee, slot_id).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "own_exhibitor");
}

#[tokio::test]
async fn booking_requires_a_registration_for_the_exhibitors_event() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;
    let (user, _) = fixture.app.register_attendee(&fixture.app.create_event().await).await;

    let response = fixture.book_slot(&user, slot_id).await;

    assert_error(&response, StatusCode::FORBIDDEN, "registration_required");
}

#[tokio::test]
async fn booking_returns_404_for_an_unknown_slot() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.book_slot(&fixture.attendee, Uuid::new_v4()).await;

    assert_error(&response, StatusCode::NOT_FOUND, "slot_not_found");
}
