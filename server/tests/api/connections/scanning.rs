use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::{Value, json};
use time::Duration;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::{assert_error, assert_field_error};

#[tokio::test]
async fn scan_copies_the_shared_details() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;

    let response = fixture.scan_attendee(&user, json!({ "note": " Met at lunch " })).await;

    response.assert_json(&json!({
        "id": response.json::<Value>()["id"],
        "ownerUserId": user.id,
        "eventId": fixture.event.id,
        "otherRegistrationId": fixture.registration.id,
        "name": "Priya Raman",
        "company": "Swan River Dental",
        "jobRole": "dentist",
        "email": fixture.attendee.email,
        "note": "Met at lunch",
        "isNoteShared": false,
        "leadId": null,
        "createdAt": "2027-03-17T22:00:00Z",
    }));
}

#[tokio::test]
async fn scan_accepts_a_typed_badge_code() {
    let fixture = ExhibitorFixture::new().await;
    let typed_code = fixture.registration.badge_code.to_lowercase();

    let response =
        fixture.scan_attendee(&fixture.representative, json!({ "badgeIdentifier": typed_code })).await;

    response.assert_json_contains(&json!({ "otherRegistrationId": fixture.registration.id }));
}

#[tokio::test]
async fn scan_rejects_the_callers_own_badge() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.scan_attendee(&fixture.attendee, json!({})).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "own_badge");
}

#[tokio::test]
async fn scan_requires_a_registration_or_a_role() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.app.create_user().await;

    let response = fixture.scan_attendee(&user, json!({})).await;

    assert_error(&response, StatusCode::FORBIDDEN, "registration_required");
}

#[tokio::test]
async fn scan_rejects_a_cancelled_badge() {
    let fixture = ExhibitorFixture::new().await;
    fixture.cancel_registration().await;

    let response = fixture.scan_attendee(&fixture.representative, json!({})).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
}

#[tokio::test]
async fn scan_rejects_a_badge_of_another_event() {
    let fixture = ExhibitorFixture::new().await;
    let (_, other) = fixture.app.register_attendee(&fixture.app.create_event().await).await;

    let response =
        fixture.scan_attendee(&fixture.representative, json!({ "badgeIdentifier": other.badge_token })).await;

    assert_error(&response, StatusCode::NOT_FOUND, "badge_not_found");
}

#[tokio::test]
async fn scans_of_unknown_codes_count_toward_the_rate_limit() {
    let fixture = ExhibitorFixture::new().await;
    let unknown_code = json!({ "badgeIdentifier": "00000000" });
    for _ in 0..20 {
        fixture.scan_attendee(&fixture.attendee, unknown_code.clone()).await;
    }

    let response = fixture.scan_attendee(&fixture.attendee, unknown_code).await;

    response.assert_status(StatusCode::TOO_MANY_REQUESTS);
}

#[tokio::test]
async fn repeat_scan_updates_the_note_of_the_same_connection() {
    let fixture = ExhibitorFixture::new().await;
    let first: Value =
        fixture.scan_attendee(&fixture.representative, json!({ "note": "First" })).await.json();

    let response = fixture.scan_attendee(&fixture.representative, json!({ "note": "Second" })).await;

    response.assert_json_contains(&json!({ "id": first["id"], "note": "Second" }));
}

#[tokio::test]
async fn repeat_scan_with_no_note_keeps_the_note() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({ "note": "First" })).await;

    for overrides in [json!({}), json!({ "note": null }), json!({ "note": " " })] {
        let response = fixture.scan_attendee(&user, overrides).await;

        response.assert_json_contains(&json!({ "note": "First" }));
    }
}

#[tokio::test]
async fn repeat_scan_refreshes_the_details() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({})).await;
    fixture.update_registration(json!({ "company": "Harbour Dental" })).await;

    let response = fixture.scan_attendee(&fixture.representative, json!({})).await;

    response.assert_json_contains(&json!({ "company": "Harbour Dental" }));
    assert_eq!(fixture.get_only_lead().await["company"], "Harbour Dental");
}

#[tokio::test]
async fn concurrent_scans_create_one_connection() {
    let fixture = ExhibitorFixture::new().await;

    let scans = (0..10).map(|_| fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })));
    let responses = join_all(scans).await;

    assert!(responses.iter().all(|response| response.status_code() == StatusCode::OK));
    assert_eq!(fixture.list_connections(&fixture.representative).await.len(), 1);
}

#[tokio::test]
async fn earliest_scan_time_is_kept_in_any_upload_order() {
    let fixture = ExhibitorFixture::new().await;

    for time in ["2027-03-17T21:30:00Z", "2027-03-17T21:00:00Z", "2027-03-17T21:45:00Z"] {
        fixture.scan_attendee(&fixture.representative, json!({ "occurredAt": time })).await;
    }

    let connections = fixture.list_connections(&fixture.representative).await;
    assert_eq!(connections[0]["createdAt"], "2027-03-17T21:00:00Z");
}

#[tokio::test]
async fn scan_is_accepted_long_after_the_event() {
    let fixture = ExhibitorFixture::new().await;
    fixture.app.clock.advance_time(Duration::days(60));

    let response =
        fixture.scan_attendee(&fixture.representative, json!({ "occurredAt": "2027-03-18T01:00:00Z" })).await;

    response.assert_json_contains(&json!({ "createdAt": "2027-03-18T01:00:00Z" }));
}

#[tokio::test]
async fn scan_time_is_capped_at_the_current_time() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture
        .scan_attendee(&fixture.representative, json!({ "occurredAt": "9999-12-31T23:59:59-23:00" }))
        .await;

    response.assert_json_contains(&json!({ "createdAt": "2027-03-17T22:00:00Z" }));
}

#[tokio::test]
async fn scan_time_before_year_zero_is_raised_to_the_unix_epoch() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture
        .scan_attendee(&fixture.representative, json!({ "occurredAt": "0000-01-01T00:00:00+10:00" }))
        .await;

    response.assert_json_contains(&json!({ "createdAt": "1970-01-01T00:00:00Z" }));
}

#[tokio::test]
async fn scan_accepts_a_note_of_500_multibyte_characters() {
    let fixture = ExhibitorFixture::new().await;
    let note = "王".repeat(500);

    let response = fixture.scan_attendee(&fixture.representative, json!({ "note": note })).await;

    response.assert_json_contains(&json!({ "note": note }));
}

#[tokio::test]
async fn scan_rejects_an_invalid_note() {
    let fixture = ExhibitorFixture::new().await;

    for note in ["a".repeat(501), "a\0b".to_owned()] {
        let response = fixture.scan_attendee(&fixture.representative, json!({ "note": note })).await;

        assert_field_error(&response, "note");
    }
}
