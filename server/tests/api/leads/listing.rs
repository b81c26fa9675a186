use axum::http::StatusCode;
use serde_json::{Value, json};
use time::Duration;

use crate::leads::fixture::{ExhibitorFixture, get_connection_path};
use crate::support::assert_error;

#[tokio::test]
async fn staff_scan_creates_a_lead_with_the_shared_details_only() {
    let fixture = ExhibitorFixture::new().await;

    let connection: Value = fixture.scan_attendee(&fixture.representative, json!({})).await.json();

    fixture.get_leads(&fixture.representative).await.assert_json(&json!([{
        "id": connection["leadId"],
        "exhibitorId": fixture.exhibitor.id,
        "name": "Priya Raman",
        "company": "Swan River Dental",
        "jobRole": "dentist",
        "email": fixture.attendee.email,
        "leadRating": null,
        "sources": [{ "kind": "scan", "occurredAt": "2027-03-17T22:00:00Z" }],
        "notes": [],
        "createdAt": "2027-03-17T22:00:00Z",
    }]));
}

#[tokio::test]
async fn request_booking_and_two_scans_make_one_lead_with_each_first_time() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;

    fixture.request_contact(&fixture.attendee).await;
    fixture.app.clock.advance_time(Duration::MINUTE);
    fixture.book_slot(&fixture.attendee, slot_id).await;
    fixture.app.clock.advance_time(Duration::MINUTE);
    fixture.scan_attendee(&fixture.representative, json!({})).await;
    fixture.app.clock.advance_time(Duration::MINUTE);
    fixture.scan_attendee(&fixture.create_colleague().await, json!({})).await;

    let expected_sources = json!([
        { "kind": "contactRequest", "occurredAt": "2027-03-17T22:00:00Z" },
        { "kind": "meeting", "occurredAt": "2027-03-17T22:01:00Z" },
        { "kind": "scan", "occurredAt": "2027-03-17T22:02:00Z" },
    ]);
    assert_eq!(fixture.get_only_lead().await["sources"], expected_sources);
}

#[tokio::test]
async fn list_returns_the_newest_lead_first() {
    let fixture = ExhibitorFixture::new().await;
    let other = fixture.create_other_attendee().await;
    fixture.request_contact(&other).await;
    fixture.scan_attendee(&fixture.representative, json!({ "occurredAt": "2027-03-17T21:00:00Z" })).await;

    let leads: Vec<Value> = fixture.get_leads(&fixture.representative).await.json();

    let emails: Vec<_> = leads.iter().map(|lead| &lead["email"]).collect();
    assert_eq!(emails, [&other.email, &fixture.attendee.email]);
}

#[tokio::test]
async fn list_omits_the_leads_of_other_exhibitors() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.create_other_exhibitor_staff().await, json!({})).await.assert_status_ok();

    let response = fixture.get_leads(&fixture.representative).await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn list_returns_403_for_other_roles() {
    let fixture = ExhibitorFixture::new().await;
    let kiosk_staff = fixture.app.create_kiosk_staff(&fixture.event).await;

    for user in [&fixture.attendee, &kiosk_staff] {
        let response = fixture.get_leads(user).await;

        assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
    }
}

#[tokio::test]
async fn list_returns_403_for_staff_of_another_exhibitor() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.get_leads(&fixture.create_other_exhibitor_staff().await).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn list_returns_403_after_the_role_is_revoked() {
    let fixture = ExhibitorFixture::new().await;
    fixture.revoke_role(&fixture.representative).await;

    let response = fixture.get_leads(&fixture.representative).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn lead_stays_after_the_exhibitor_withdraws() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;

    fixture.withdraw_exhibitor().await;

    assert_eq!(fixture.get_only_lead().await["email"], fixture.attendee.email);
}

#[tokio::test]
async fn lead_stays_after_the_attendee_deletes_their_account() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;

    fixture.attendee.delete("/account").expect_success().await;

    assert_eq!(fixture.get_only_lead().await["email"], fixture.attendee.email);
}

#[tokio::test]
async fn lead_and_note_stay_after_the_connection_is_deleted() {
    let fixture = ExhibitorFixture::new().await;
    let scan = fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })).await;

    fixture.representative.delete(&get_connection_path(&scan)).expect_success().await;

    assert_eq!(fixture.get_only_lead().await["notes"][0]["note"], "Quote");
}
