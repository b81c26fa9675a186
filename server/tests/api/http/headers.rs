use axum::http::{Method, header};
use flate2::read::GzDecoder;
use futures_util::future::join_all;
use serde_json::Value;

use crate::check_ins::EntranceFixture;
use crate::support::TestApp;

const ALLOWED_ORIGIN: &str = "https://app.example.com";

async fn start_app_with_cors() -> TestApp {
    TestApp::builder()
        .with_flag(format!("--cors-origins=https://example.com, {ALLOWED_ORIGIN}"))
        .start()
        .await
}

#[tokio::test]
async fn preflight_allows_authorization_header_for_configured_origin() {
    let app = start_app_with_cors().await;
    let preflight = app.server.method(Method::OPTIONS, "/votes").add_header(header::ORIGIN, ALLOWED_ORIGIN);

    let response = preflight.add_header(header::ACCESS_CONTROL_REQUEST_METHOD, "PUT").await;

    response.assert_header(header::ACCESS_CONTROL_ALLOW_ORIGIN, ALLOWED_ORIGIN);
    assert!(
        response.header(header::ACCESS_CONTROL_ALLOW_HEADERS).to_str().unwrap().contains("authorization")
    );
}

#[tokio::test]
async fn error_response_and_its_date_are_readable_by_configured_origin() {
    let app = start_app_with_cors().await;

    let response = app.server.get("/me").add_header(header::ORIGIN, ALLOWED_ORIGIN).expect_failure().await;

    response.assert_header(header::ACCESS_CONTROL_ALLOW_ORIGIN, ALLOWED_ORIGIN);
    assert!(response.header(header::ACCESS_CONTROL_EXPOSE_HEADERS).to_str().unwrap().contains("date"));
}

#[tokio::test]
async fn origin_is_not_allowed_unless_configured() {
    for app in [TestApp::start().await, start_app_with_cors().await] {
        let response = app.server.get("/health").add_header(header::ORIGIN, "https://example.org").await;

        assert!(!response.contains_header(header::ACCESS_CONTROL_ALLOW_ORIGIN));
    }
}

#[tokio::test]
async fn large_response_is_compressed_on_request() {
    let EntranceFixture { app, event, staff, .. } = EntranceFixture::create().await;
    join_all((0..10).map(|_| app.register_attendee(&event))).await;
    let path = format!("/events/{}/roster", event.id);

    let response = staff.get(&path).add_header(header::ACCEPT_ENCODING, "gzip").await;

    response.assert_header(header::CONTENT_ENCODING, "gzip");
    let decompressed: Value = serde_json::from_reader(GzDecoder::new(&response.as_bytes()[..])).unwrap();
    staff.get(&path).await.assert_json(&decompressed);
}

#[tokio::test]
async fn response_has_request_id() {
    let app = TestApp::start().await;

    let response = app.server.get("/health").expect_success().await;

    response.assert_contains_header("x-request-id");
}

#[tokio::test]
async fn wildcard_allows_any_origin() {
    let app = TestApp::builder().with_flag("--cors-origins=*").start().await;

    let response = app.server.get("/health").add_header(header::ORIGIN, "https://example.org").await;

    response.assert_header(header::ACCESS_CONTROL_ALLOW_ORIGIN, "*");
}

#[tokio::test]
async fn personal_data_is_not_cacheable() {
    let fixture = EntranceFixture::create().await;

    let response = fixture.attendee.get("/registrations").await;

    response.assert_header(header::CACHE_CONTROL, "no-store");
}
