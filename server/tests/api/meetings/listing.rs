use axum::http::StatusCode;
use serde_json::json;
use time::macros::datetime;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::assert_error;

#[tokio::test]
async fn list_orders_slots_by_start_time() {
    let fixture = ExhibitorFixture::new().await;
    fixture.publish_slot(&fixture.representative, "11:00", "11:15").await;
    let earlier_slot_id = fixture.create_slot().await;

    let slots = fixture.list_slots(&fixture.attendee).await;

    assert_eq!(slots[0]["id"], json!(earlier_slot_id));
}

#[tokio::test]
async fn list_hides_who_booked_from_everyone_outside_the_team() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    let users = [
        fixture.create_other_attendee().await,
        fixture.create_other_exhibitor_staff().await,
        fixture.app.create_kiosk_staff(&fixture.event).await,
        fixture.app.create_user().await,
    ];

    for user in users {
        let slots = fixture.list_slots(&user).await;

        let expected_slot = json!({
            "id": slot_id,
            "exhibitorId": fixture.exhibitor.id,
            "startsAt": "2027-03-17T23:00:00Z",
            "endsAt": "2027-03-17T23:15:00Z",
            "isAvailable": false,
            "isOwnSlot": false,
            "isOwnBooking": false,
            "attendee": null,
        });
        assert_eq!(slots, [expected_slot]);
    }
}

#[tokio::test]
async fn list_marks_the_callers_booking() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    let slots = fixture.list_slots(&fixture.attendee).await;

    assert_eq!(slots[0]["isOwnBooking"], true);
}

#[tokio::test]
async fn list_shows_the_whole_team_who_booked() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    let slots = fixture.list_slots(&fixture.create_colleague().await).await;

    let expected_attendee =
        json!({ "name": "Priya Raman", "company": "Swan River Dental", "jobRole": "dentist" });
    assert_eq!(slots[0]["attendee"], expected_attendee);
}

#[tokio::test]
async fn list_marks_the_slots_that_the_caller_published() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;
    fixture.publish_slot(&fixture.create_colleague().await, "11:00", "11:15").await;

    let slots = fixture.list_slots(&fixture.representative).await;

    let flags: Vec<_> = slots.iter().map(|slot| &slot["isOwnSlot"]).collect();
    assert_eq!(flags, [true, false]);
}

#[tokio::test]
async fn list_marks_a_started_slot_unavailable() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;
    fixture.app.clock.set_time(datetime!(2027-03-18 10:00 +11));

    let slots = fixture.list_slots(&fixture.attendee).await;

    assert_eq!(slots[0]["isAvailable"], false);
}

#[tokio::test]
async fn list_omits_the_slots_of_other_exhibitors() {
    let fixture = ExhibitorFixture::new().await;
    let other_exhibitor = fixture.create_other_exhibitor().await;
    fixture.create_slot().await;

    let response = fixture.attendee.get(&format!("/exhibitors/{}/meeting-slots", other_exhibitor.id)).await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn list_returns_404_for_a_withdrawn_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    fixture.withdraw_exhibitor().await;

    let response = fixture.attendee.get(&format!("/exhibitors/{}/meeting-slots", fixture.exhibitor.id)).await;

    assert_error(&response, StatusCode::NOT_FOUND, "exhibitor_not_found");
}
