use axum::http::StatusCode;
use serde_json::json;
use time::Duration;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::assert_error;

#[tokio::test]
async fn request_shares_the_attendee_with_the_exhibitor() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.request_contact(&fixture.attendee).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(fixture.get_only_lead().await["email"], fixture.attendee.email);
}

#[tokio::test]
async fn repeated_request_keeps_the_first_time() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;
    fixture.app.clock.advance_time(Duration::HOUR);

    let response = fixture.request_contact(&fixture.attendee).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(fixture.get_only_lead().await["sources"][0]["occurredAt"], "2027-03-17T22:00:00Z");
}

#[tokio::test]
async fn request_requires_a_registration_for_the_exhibitors_event() {
    let fixture = ExhibitorFixture::new().await;
    let (user, _) = fixture.app.register_attendee(&fixture.app.create_event().await).await;

    let response = fixture.request_contact(&user).await;

    assert_error(&response, StatusCode::FORBIDDEN, "registration_required");
}

#[tokio::test]
async fn request_rejects_a_cancelled_registration() {
    let fixture = ExhibitorFixture::new().await;
    fixture.cancel_registration().await;

    let response = fixture.request_contact(&fixture.attendee).await;

    assert_error(&response, StatusCode::FORBIDDEN, "registration_required");
}

#[tokio::test]
async fn request_returns_404_for_a_withdrawn_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    fixture.withdraw_exhibitor().await;

    let response = fixture.request_contact(&fixture.attendee).await;

    assert_error(&response, StatusCode::NOT_FOUND, "exhibitor_not_found");
}

#[tokio::test]
async fn list_returns_the_request_on_another_device() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;
    let other_device = fixture.app.sign_in_as(&fixture.attendee.email).await;

    let response = other_device.get("/contact-requests").await;

    response.assert_json(&json!([{
        "exhibitorId": fixture.exhibitor.id,
        "eventId": fixture.event.id,
        "createdAt": "2027-03-17T22:00:00Z",
    }]));
}

#[tokio::test]
async fn list_omits_the_requests_of_other_users() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.create_other_attendee().await).await;

    let response = fixture.attendee.get("/contact-requests").await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn list_omits_leads_from_other_sources() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({})).await;

    let response = fixture.attendee.get("/contact-requests").await;

    response.assert_json(&json!([]));
}
