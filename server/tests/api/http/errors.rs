use axum::http::StatusCode;
use serde_json::json;

use crate::support::{TestApp, assert_error, assert_field_error};

#[tokio::test]
async fn malformed_json_returns_error_body() {
    let app = TestApp::start().await;

    for body in ["", r#"{"email": "#, "[]", "{}", &"[".repeat(10_000)] {
        let response = app.server.post("/auth/code").text(body).content_type("application/json").await;

        assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "malformed_request");
    }
}

#[tokio::test]
async fn wrong_json_type_names_field() {
    let app = TestApp::start().await;

    let response = app.server.post("/auth/code").json(&json!({ "email": 7 })).await;

    assert_field_error(&response, "email");
}

#[tokio::test]
async fn malformed_path_or_query_returns_error_body() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for path in ["/events/sydney/sessions", "/votes", "/votes?eventId=sydney"] {
        assert_error(&user.get(path).await, StatusCode::UNPROCESSABLE_ENTITY, "malformed_request");
    }
}

#[tokio::test]
async fn unknown_route_returns_error_body() {
    let app = TestApp::start().await;

    let response = app.server.get("/unknown").await;

    assert_error(&response, StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn unsupported_method_returns_error_body() {
    let app = TestApp::start().await;

    let response = app.server.delete("/events").await;

    assert_error(&response, StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed");
}

#[tokio::test]
async fn oversized_body_returns_error_that_names_limit() {
    let app = TestApp::start().await;

    let response = app.server.post("/auth/code").json(&json!({ "email": "a".repeat(64 * 1024) })).await;

    assert_error(&response, StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
    response.assert_text_contains("64 KiB");
}
