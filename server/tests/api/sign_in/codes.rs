use axum::http::StatusCode;
use cuspid_server::entities::enums::Role;
use cuspid_server::entities::staff_role;
use futures_util::future::join_all;
use sea_orm::ActiveModelTrait;
use serde_json::{Value, json};
use time::Duration;

use super::{EMAIL, request_code, start_app_with_code, verify_code, verify_last_code, verify_wrong_code};
use crate::support::{TestApp, assert_error, assert_field_error};

#[tokio::test]
async fn verify_returns_token_that_authenticates_user() {
    let app = start_app_with_code().await;

    let body: Value = verify_last_code(&app).await.json();

    let response = app.server.get("/me").authorization_bearer(body["token"].as_str().unwrap()).await;
    response.assert_json_contains(&json!({ "email": EMAIL }));
}

#[tokio::test]
async fn verify_returns_role_granted_before_first_sign_in() {
    let app = start_app_with_code().await;
    let event_id = app.create_event().await.id;
    let role =
        staff_role::Model { email: EMAIL.to_owned(), event_id, role: Role::KioskStaff, exhibitor_id: None };
    staff_role::ActiveModel::from(role).insert(&app.state.db).await.unwrap();

    let body: Value = verify_last_code(&app).await.json();

    assert_eq!(
        body["user"]["roles"],
        json!([{ "eventId": event_id, "role": "kioskStaff", "exhibitorId": null }])
    );
}

#[tokio::test]
async fn email_case_and_surrounding_spaces_are_ignored() {
    let app = TestApp::start().await;
    let existing_user = app.sign_in_as(EMAIL).await;
    request_code(&app, " Jo@Example.COM ").await;

    let body: Value = verify_last_code(&app).await.json();

    assert_eq!(body["user"]["id"], json!(existing_user.id));
}

#[tokio::test]
async fn known_and_unknown_emails_get_same_response() {
    let app = TestApp::start().await;
    app.sign_in_as(EMAIL).await;

    for email in [EMAIL, "unknown@example.com"] {
        request_code(&app, email).await.assert_status(StatusCode::NO_CONTENT);
    }
}

#[tokio::test]
async fn request_code_rejects_invalid_email() {
    let app = TestApp::start().await;

    for email in ["", "jo", "jo@localhost", "jo@example.com\r\nBcc: sam@example.com", "j\0o@example.com"] {
        assert_field_error(&request_code(&app, email).await, "email");
    }
}

#[tokio::test]
async fn verify_accepts_code_pasted_with_space() {
    let app = start_app_with_code().await;
    let code = app.mailer.get_last_code();

    let response = verify_code(&app, EMAIL, &format!("{} {}", &code[..3], &code[3..])).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn code_works_once_under_concurrent_use() {
    let app = start_app_with_code().await;

    let responses = join_all((0..10).map(|_| verify_last_code(&app))).await;

    assert_eq!(responses.iter().filter(|response| response.status_code().is_success()).count(), 1);
}

#[tokio::test]
async fn new_code_replaces_previous_code() {
    let app = start_app_with_code().await;
    let previous_code = app.mailer.get_last_code();
    while app.mailer.get_last_code() == previous_code {
        app.clock.advance_time(Duration::MINUTE);
        request_code(&app, EMAIL).expect_success().await;
    }

    let response = verify_code(&app, EMAIL, &previous_code).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_incorrect");
}

#[tokio::test]
async fn code_does_not_work_for_other_email() {
    let app = start_app_with_code().await;

    let response = verify_code(&app, "sam@example.com", &app.mailer.get_last_code()).await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[tokio::test]
async fn stored_code_cannot_be_verified_without_secret() {
    let app = start_app_with_code().await;
    let other_secret = "--jwt-secret=another-secret-of-at-least-32-bytes";
    let other_app = TestApp::builder().with_database_of(&app).with_flag(other_secret).start().await;

    let response = verify_code(&other_app, EMAIL, &app.mailer.get_last_code()).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_incorrect");
}

#[tokio::test]
async fn verify_rejects_code_after_ten_minutes() {
    let app = start_app_with_code().await;
    app.clock.advance_time(Duration::minutes(10));

    let response = verify_last_code(&app).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[tokio::test]
async fn verify_accepts_correct_code_on_fifth_attempt() {
    let app = start_app_with_code().await;
    join_all((0..4).map(|_| verify_wrong_code(&app))).await;

    let response = verify_last_code(&app).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn verify_rejects_correct_code_after_fifty_concurrent_wrong_codes() {
    let app = start_app_with_code().await;
    join_all((0..50).map(|_| verify_wrong_code(&app))).await;

    let response = verify_last_code(&app).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_attempts_exceeded");
}

#[tokio::test]
async fn failed_delivery_leaves_previous_code_valid() {
    let app = start_app_with_code().await;
    app.clock.advance_time(Duration::MINUTE);
    app.mailer.set_failing(true);

    request_code(&app, EMAIL).await.assert_status_service_unavailable();

    verify_last_code(&app).await.assert_status_ok();
}
