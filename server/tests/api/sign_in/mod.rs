mod codes;
mod limits;
mod tokens;

use axum_test::{TestRequest, TestResponse};
use serde_json::json;

use crate::support::TestApp;

const EMAIL: &str = "jo@example.com";

pub fn request_code(app: &TestApp, email: &str) -> TestRequest {
    app.server.post("/auth/code").json(&json!({ "email": email }))
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    app.server.post("/auth/verify").json(&json!({ "email": email, "code": code })).await
}

async fn verify_last_code(app: &TestApp) -> TestResponse {
    verify_code(app, EMAIL, &app.mailer.get_last_code()).await
}

async fn verify_wrong_code(app: &TestApp) -> TestResponse {
    let wrong_code = if app.mailer.get_last_code() == "000000" { "000001" } else { "000000" };
    verify_code(app, EMAIL, wrong_code).await
}

/// Starts an app that has just sent a code to `EMAIL`.
async fn start_app_with_code() -> TestApp {
    let app = TestApp::start().await;
    request_code(&app, EMAIL).expect_success().await;
    app
}
