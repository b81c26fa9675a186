use axum_test::expect_json;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, IntoActiveModel};
use serde_json::{Value, json};
use time::macros::datetime;

use crate::leads::fixture::ExhibitorFixture;

#[tokio::test]
async fn attendees_schedule_shows_the_exhibitor_and_booth() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    let response = fixture.attendee.get("/schedule").await;

    let expected_fields = json!({
        "id": slot_id,
        "userId": fixture.attendee.id,
        "eventId": fixture.event.id,
        "sessionId": null,
        "exhibitorId": fixture.exhibitor.id,
        "title": "Acacia Imaging",
        "location": "Booth A12",
        "startsAt": "2027-03-17T23:00:00Z",
        "endsAt": "2027-03-17T23:15:00Z",
        "status": "scheduled",
    });
    response.assert_json(&json!([expect_json::object().contains(expected_fields)]));
}

#[tokio::test]
async fn publishers_schedule_shows_the_attendees_current_name() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    fixture.update_registration(json!({ "firstName": "Zoë" })).await;

    let response = fixture.representative.get("/schedule").await;

    let expected_fields = json!({ "id": slot_id, "title": "Zoë Raman", "location": "Booth A12" });
    response.assert_json(&json!([expect_json::object().contains(expected_fields)]));
}

#[tokio::test]
async fn schedule_omits_the_meetings_of_other_users() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    for user in [fixture.create_colleague().await, fixture.create_other_attendee().await] {
        let response = user.get("/schedule").await;

        response.assert_json(&json!([]));
    }
}

#[tokio::test]
async fn cancelled_meeting_leaves_both_schedules() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;

    fixture.cancel_booking(&fixture.attendee, slot_id).await;

    fixture.attendee.get("/schedule").await.assert_json(&json!([]));
    fixture.representative.get("/schedule").await.assert_json(&json!([]));
}

#[tokio::test]
async fn schedule_omits_meetings_at_an_unpublished_event() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;
    let mut event = fixture.event.clone().into_active_model();
    event.is_published = Set(false);
    event.update(&fixture.app.state.db).await.unwrap();

    let response = fixture.attendee.get("/schedule").await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn schedule_orders_meetings_and_sessions_together() {
    let fixture = ExhibitorFixture::new().await;
    let session = fixture
        .app
        .create_session_with(&fixture.event, |session| {
            session.starts_at = Set(datetime!(2027-03-18 10:30 +11))
        })
        .await;
    fixture.attendee.put(&format!("/schedule/{}", session.id)).await;
    fixture.create_meeting().await;

    let items: Vec<Value> = fixture.attendee.get("/schedule").await.json();

    let titles: Vec<_> = items.iter().map(|item| &item["title"]).collect();
    assert_eq!(titles, [&fixture.exhibitor.name, &session.title]);
}
