use axum::http::StatusCode;
use serde_json::json;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::{assert_error, assert_field_error};

#[tokio::test]
async fn scan_sets_the_rating_for_the_team() {
    let fixture = ExhibitorFixture::new().await;

    fixture.scan_attendee(&fixture.create_colleague().await, json!({ "leadRating": "hot" })).await;

    assert_eq!(fixture.get_only_lead().await["leadRating"], "hot");
}

#[tokio::test]
async fn scan_with_no_rating_keeps_the_rating() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "leadRating": "hot" })).await;

    fixture.scan_attendee(&fixture.representative, json!({})).await;

    assert_eq!(fixture.get_only_lead().await["leadRating"], "hot");
}

#[tokio::test]
async fn rated_scan_by_an_attendee_is_stored_without_a_lead() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;

    let response = fixture.scan_attendee(&user, json!({ "leadRating": "hot" })).await;

    response.assert_json_contains(&json!({ "name": "Priya Raman", "leadId": null }));
}

#[tokio::test]
async fn patch_replaces_or_removes_the_rating() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "leadRating": "hot" })).await;

    for rating in [json!("cold"), json!(null)] {
        fixture.patch_only_lead(&fixture.representative, json!({ "leadRating": rating })).await;

        assert_eq!(fixture.get_only_lead().await["leadRating"], rating);
    }
}

#[tokio::test]
async fn patch_keeps_absent_fields() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "leadRating": "hot", "note": "Quote" })).await;
    let expected_lead = fixture.get_only_lead().await;

    let response = fixture.patch_only_lead(&fixture.representative, json!({})).await;

    response.assert_json(&expected_lead);
}

#[tokio::test]
async fn patch_with_an_invalid_note_keeps_the_rating() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "leadRating": "hot" })).await;
    let body = json!({ "leadRating": "cold", "note": "a".repeat(501) });

    let response = fixture.patch_only_lead(&fixture.representative, body).await;

    assert_field_error(&response, "note");
    assert_eq!(fixture.get_only_lead().await["leadRating"], "hot");
}

#[tokio::test]
async fn patch_returns_404_for_an_attendee() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;

    let response = fixture.patch_only_lead(&fixture.attendee, json!({ "leadRating": "hot" })).await;

    assert_error(&response, StatusCode::NOT_FOUND, "lead_not_found");
}

#[tokio::test]
async fn patch_returns_404_for_staff_of_another_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    let other_staff = fixture.create_other_exhibitor_staff().await;
    fixture.request_contact(&fixture.attendee).await;

    let response = fixture.patch_only_lead(&other_staff, json!({ "leadRating": "cold" })).await;

    assert_error(&response, StatusCode::NOT_FOUND, "lead_not_found");
}
