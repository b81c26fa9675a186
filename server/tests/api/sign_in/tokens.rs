use axum::http::StatusCode;
use time::Duration;

use crate::support::{TestApp, assert_error};

#[tokio::test]
async fn missing_token_is_rejected() {
    let app = TestApp::start().await;

    let response = app.server.get("/me").await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[tokio::test]
async fn malformed_token_is_rejected() {
    let app = TestApp::start().await;

    let response = app.server.get("/me").authorization_bearer("not-a-jwt").await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[tokio::test]
async fn token_signed_with_other_secret_is_rejected() {
    let app = TestApp::builder().with_flag("--jwt-secret=another-secret-of-at-least-32-bytes").start().await;
    let issuer = TestApp::builder().with_database_of(&app).start().await;

    let response = app.server.get("/me").authorization_bearer(issuer.create_user().await.token).await;

    response.assert_status_unauthorized();
}

#[tokio::test]
async fn sign_out_revokes_token_on_every_instance() {
    let app = TestApp::start().await;
    let other_instance = TestApp::builder().with_database_of(&app).start().await;
    let user = app.create_user().await;
    let get_user = || other_instance.server.get("/me").authorization_bearer(&user.token);
    get_user().expect_success().await;

    user.delete("/auth/session").await;

    get_user().await.assert_status_unauthorized();
}

#[tokio::test]
async fn sign_out_keeps_other_device_signed_in() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = app.sign_in_as(&user.email).await;

    user.delete("/auth/session").expect_success().await;

    other_device.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn token_expires_after_400_days_without_use() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.clock.advance_time(Duration::days(400));

    user.get("/me").await.assert_status_unauthorized();
}

#[tokio::test]
async fn use_postpones_token_expiry() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.clock.advance_time(Duration::days(399));
    user.get("/me").await;

    app.clock.advance_time(Duration::days(399));

    user.get("/me").await.assert_status_ok();
}
