use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::check_ins::EntranceFixture;
use crate::support::{assert_error, assert_field_error};

async fn patch_registration(fixture: &EntranceFixture, body: Value) -> TestResponse {
    fixture.attendee.patch(&format!("/registrations/{}", fixture.registration.id)).json(&body).await
}

#[tokio::test]
async fn patch_registration_changes_only_given_field() {
    let fixture = EntranceFixture::create().await;
    let mut expected = fixture.get_registration().await;
    expected["company"] = json!("Harbour Dental");

    patch_registration(&fixture, json!({ "company": "Harbour Dental", "status": "checkedIn" })).await;

    assert_eq!(fixture.get_registration().await, expected);
}

#[tokio::test]
async fn patch_registration_with_null_removes_cpd_number() {
    let fixture = EntranceFixture::create().await;
    patch_registration(&fixture, json!({ "cpdNumber": "DEN0001234567" })).await.assert_status_ok();

    let response = patch_registration(&fixture, json!({ "cpdNumber": null })).await;

    response.assert_json_contains(&json!({ "cpdNumber": null }));
}

#[tokio::test]
async fn patch_registration_validates_given_field() {
    let fixture = EntranceFixture::create().await;

    let response = patch_registration(&fixture, json!({ "mobile": "02 5550 1234" })).await;

    assert_field_error(&response, "mobile");
}

#[tokio::test]
async fn patch_registration_rejects_cancelled_registration() {
    let fixture = EntranceFixture::create().await;
    fixture.cancel_registration().await;

    let response = patch_registration(&fixture, json!({ "company": "Harbour Dental" })).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "registration_cancelled");
}

#[tokio::test]
async fn cancellation_is_idempotent() {
    let fixture = EntranceFixture::create().await;
    fixture.cancel_registration().await;

    let response = fixture.cancel_registration().await;

    response.assert_json_contains(&json!({ "status": "cancelled" }));
}

#[tokio::test]
async fn cancellation_after_check_in_is_rejected() {
    let fixture = EntranceFixture::create().await;
    fixture.upload_scan(None).await;

    let response = fixture.cancel_registration().await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "already_checked_in");
}

#[tokio::test]
async fn other_user_cannot_edit_or_cancel_registration() {
    let fixture = EntranceFixture::create().await;
    let path = format!("/registrations/{}", fixture.registration.id);

    for request in [fixture.staff.patch(&path).json(&json!({})), fixture.staff.delete(&path)] {
        assert_error(&request.await, StatusCode::NOT_FOUND, "registration_not_found");
    }
}

#[tokio::test]
async fn get_registrations_excludes_other_users() {
    let fixture = EntranceFixture::create().await;

    let response = fixture.staff.get("/registrations").await;

    response.assert_json(&json!([]));
}
