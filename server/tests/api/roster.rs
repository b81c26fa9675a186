use axum::http::StatusCode;
use axum_test::TestRequest;
use cuspid_server::entities::enums::BoothSize;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use time::Duration;
use time::macros::datetime;

use crate::check_ins::EntranceFixture;
use crate::support::{TestUser, assert_error};

/// One hour after the fixture's registration was created.
const CHANGE_TIME: &str = "2027-03-17T23:00:00Z";

fn get_roster(fixture: &EntranceFixture, user: &TestUser) -> TestRequest {
    user.get(&format!("/events/{}/roster", fixture.event.id))
}

async fn list_changed_entries(fixture: &EntranceFixture, updated_since: &str) -> Vec<Value> {
    get_roster(fixture, &fixture.staff).add_query_param("updatedSince", updated_since).await.json()
}

#[tokio::test]
async fn roster_has_token_hash_and_no_contact_details() {
    let fixture = EntranceFixture::create().await;

    let response = get_roster(&fixture, &fixture.staff).await;

    response.assert_json(&json!([{
        "registrationId": fixture.registration.id,
        "name": "Priya Raman",
        "company": "Swan River Dental",
        "jobRole": "dentist",
        "status": "registered",
        "checkedInAt": null,
        "badgeTokenHash": hex::encode(&Sha256::digest(&fixture.registration.badge_token)[..16]),
        "updatedAt": "2027-03-17T22:00:00Z",
    }]));
}

#[tokio::test]
async fn roster_excludes_other_events() {
    let fixture = EntranceFixture::create().await;
    fixture.app.register_attendee(&fixture.app.create_event().await).await;

    let entries: Vec<Value> = get_roster(&fixture, &fixture.staff).await.json();

    assert_eq!(entries.len(), 1);
}

#[tokio::test]
async fn changed_entries_exclude_unchanged_registration() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);
    let (_, new_registration) = fixture.app.register_attendee(&fixture.event).await;

    let entries = list_changed_entries(&fixture, CHANGE_TIME).await;

    assert_eq!(entries.len(), 1);
    assert_eq!(entries[0]["registrationId"], json!(new_registration.id));
}

#[tokio::test]
async fn changed_entries_include_late_upload_of_earlier_scan() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);
    fixture.upload_scan(Some("2027-03-17T22:05:00Z")).await;

    let entries = list_changed_entries(&fixture, CHANGE_TIME).await;

    assert_eq!(entries[0]["checkedInAt"], "2027-03-17T22:05:00Z");
}

#[tokio::test]
async fn changed_entries_include_cancellation() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);
    fixture.cancel_registration().await;

    let entries = list_changed_entries(&fixture, CHANGE_TIME).await;

    assert_eq!(entries[0]["status"], "cancelled");
}

#[tokio::test]
async fn changed_entries_overwrite_details_of_deleted_account() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);
    fixture.attendee.delete("/account").await;

    let entries = list_changed_entries(&fixture, CHANGE_TIME).await;

    let expected_entry = json!({
        "registrationId": fixture.registration.id,
        "name": "",
        "company": "",
        "jobRole": "other",
        "status": "cancelled",
        "checkedInAt": null,
        "badgeTokenHash": "",
        "updatedAt": CHANGE_TIME,
    });
    assert_eq!(entries, [expected_entry]);
}

#[tokio::test]
async fn updated_since_accepts_extreme_years() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.advance_time(Duration::HOUR);

    let since_first_year = list_changed_entries(&fixture, "0000-01-01T00:00:00+14:00").await;
    let since_last_year = list_changed_entries(&fixture, "9999-12-31T23:59:59-12:00").await;

    assert_eq!((since_first_year.len(), since_last_year.len()), (1, 0));
}

#[tokio::test]
async fn roster_requires_kiosk_role_at_same_event() {
    let fixture = EntranceFixture::create().await;
    let other_event_staff = fixture.app.create_kiosk_staff(&fixture.app.create_event().await).await;
    let exhibitor = fixture.app.create_exhibitor(&fixture.event, BoothSize::Large).await;

    for user in [&fixture.attendee, &other_event_staff, &fixture.app.create_exhibitor_staff(&exhibitor).await]
    {
        let response = get_roster(&fixture, user).await;

        assert_error(&response, StatusCode::FORBIDDEN, "kiosk_role_required");
    }
}

#[tokio::test]
async fn roster_is_available_on_day_after_event() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.set_time(datetime!(2027-03-21 23:59 +11));

    let response = get_roster(&fixture, &fixture.staff).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn roster_is_forbidden_24_hours_after_event() {
    let fixture = EntranceFixture::create().await;
    fixture.app.clock.set_time(datetime!(2027-03-22 0:00 +11));

    let response = get_roster(&fixture, &fixture.staff).await;

    assert_error(&response, StatusCode::FORBIDDEN, "roster_expired");
}
