use axum::http::StatusCode;
use serde_json::Value;
use time::macros::datetime;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::assert_error;

#[tokio::test]
async fn cancellation_by_the_attendee_frees_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.cancel_booking(&fixture.attendee, slot_id).await;

    fixture.assert_slot_available().await;
    fixture.assert_cancellation_recipients(&[&fixture.representative]).await;
}

#[tokio::test]
async fn cancellation_by_the_attendee_keeps_their_other_meetings() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    let other_slot: Value = fixture.publish_slot(&fixture.representative, "11:00", "11:15").await.json();
    fixture.book_slot(&fixture.attendee, other_slot["id"].as_str().unwrap().parse().unwrap()).await;

    fixture.cancel_booking(&fixture.attendee, slot_id).await;

    assert_eq!(fixture.list_slots(&fixture.attendee).await[1]["isOwnBooking"], true);
}

#[tokio::test]
async fn repeated_cancellation_keeps_the_next_attendees_booking() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    let next_attendee = fixture.create_other_attendee().await;
    fixture.cancel_booking(&fixture.attendee, slot_id).await;
    fixture.book_slot(&next_attendee, slot_id).await;

    let response = fixture.cancel_booking(&fixture.attendee, slot_id).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(fixture.list_slots(&next_attendee).await[0]["isOwnBooking"], true);
}

#[tokio::test]
async fn cancellation_by_the_publisher_deletes_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.cancel_booking(&fixture.representative, slot_id).await;

    fixture.assert_slot_deleted().await;
    fixture.assert_cancellation_recipients(&[&fixture.attendee]).await;
}

#[tokio::test]
async fn cancellation_notice_names_the_exhibitor_and_the_start() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.cancel_booking(&fixture.representative, slot_id).await;

    let notices = fixture.app.list_enqueued_notices(fixture.attendee.id).await;
    assert_eq!(
        notices[0].body,
        "Your meeting with Acacia Imaging on Thu 18 March, 10:00 am has been cancelled."
    );
}

#[tokio::test]
async fn cancellation_by_staff_of_another_exhibitor_changes_nothing() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.cancel_booking(&fixture.create_other_exhibitor_staff().await, slot_id).await;

    assert_eq!(fixture.list_slots(&fixture.attendee).await[0]["isOwnBooking"], true);
}

#[tokio::test]
async fn cancellation_of_an_ended_meeting_notifies_nobody() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    fixture.app.clock.set_time(datetime!(2027-03-18 10:15 +11));

    fixture.cancel_booking(&fixture.representative, slot_id).await.assert_status(StatusCode::NO_CONTENT);

    fixture.assert_cancellation_recipients(&[]).await;
}

#[tokio::test]
async fn slot_deletion_is_idempotent() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;
    fixture.delete_slot(&fixture.representative, slot_id).await;

    let response = fixture.delete_slot(&fixture.representative, slot_id).await;

    response.assert_status(StatusCode::NO_CONTENT);
    fixture.assert_slot_deleted().await;
}

#[tokio::test]
async fn slot_deletion_by_a_colleague_notifies_both_parties() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.delete_slot(&fixture.create_colleague().await, slot_id).await;

    fixture.assert_cancellation_recipients(&[&fixture.attendee, &fixture.representative]).await;
}

#[tokio::test]
async fn slot_deletion_returns_403_for_an_attendee() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    let response = fixture.delete_slot(&fixture.attendee, slot_id).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn slot_deletion_returns_403_for_staff_of_another_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;

    let response = fixture.delete_slot(&fixture.create_other_exhibitor_staff().await, slot_id).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}
