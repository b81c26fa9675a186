use axum::http::StatusCode;
use axum_test::TestResponse;
use futures_util::future::join_all;
use serde_json::{Value, json};
use time::Duration;

use crate::support::{TestApp, assert_error};

const EMAIL: &str = "jo@example.com";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.server.post("/auth/code").json(&json!({ "email": email })).await
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    app.server.post("/auth/verify").json(&json!({ "email": email, "code": code })).await
}

fn get_wrong_code(app: &TestApp) -> &'static str {
    if app.mailer.get_last_code() == "000000" { "000001" } else { "000000" }
}

#[tokio::test]
async fn verify_returns_token_that_authenticates_user() {
    let app = TestApp::start().await;
    request_code(&app, EMAIL).await;

    let body: Value = verify_code(&app, EMAIL, &app.mailer.get_last_code()).await.json();

    let response = app.server.get("/me").authorization_bearer(body["token"].as_str().unwrap()).await;
    response.assert_json_contains(&json!({ "email": EMAIL }));
}

#[tokio::test]
async fn verify_rejects_code_after_ten_minutes() {
    let app = TestApp::start().await;
    request_code(&app, EMAIL).await;
    app.clock.advance_time(Duration::minutes(10));

    let response = verify_code(&app, EMAIL, &app.mailer.get_last_code()).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[tokio::test]
async fn verify_rejects_correct_code_after_fifty_concurrent_wrong_codes() {
    let app = TestApp::start().await;
    request_code(&app, EMAIL).await;
    join_all((0..50).map(|_| verify_code(&app, EMAIL, get_wrong_code(&app)))).await;

    let response = verify_code(&app, EMAIL, &app.mailer.get_last_code()).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_attempts_exceeded");
}

#[tokio::test]
async fn failed_delivery_does_not_count_toward_resend_limit() {
    let app = TestApp::start().await;
    app.mailer.set_failing(true);
    request_code(&app, EMAIL).await.assert_status_service_unavailable();
    app.mailer.set_failing(false);

    let response = request_code(&app, EMAIL).await;

    response.assert_status(StatusCode::NO_CONTENT);
}
