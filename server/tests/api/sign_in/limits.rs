use axum::http::StatusCode;
use axum_test::TestResponse;
use futures_util::future::join_all;
use time::Duration;
use uuid::Uuid;

use super::{EMAIL, request_code, start_app_with_code, verify_last_code, verify_wrong_code};
use crate::support::{TestApp, assert_error};

const ONE_CODE_PER_ADDRESS: &str = "--codes-per-address-per-minute=1";

async fn start_app_behind_proxy() -> TestApp {
    TestApp::builder().with_flag(ONE_CODE_PER_ADDRESS).with_flag("--trusted-proxies=127.0.0.1").start().await
}

/// Requests a code for a new email, so that only the per-address limit applies.
async fn request_forwarded_code(app: &TestApp, forwarded_for: &'static str) -> TestResponse {
    let email = format!("{}@example.com", Uuid::new_v4());
    request_code(app, &email).add_header("x-forwarded-for", forwarded_for).await
}

/// Makes four wrong attempts on each of five codes, so that the last code has one attempt left.
async fn make_twenty_wrong_attempts(app: &TestApp) {
    for _ in 0..5 {
        app.clock.advance_time(Duration::HOUR);
        request_code(app, EMAIL).expect_success().await;
        join_all((0..4).map(|_| verify_wrong_code(app))).await;
    }
}

#[tokio::test]
async fn second_code_within_thirty_seconds_is_limited() {
    let app = start_app_with_code().await;
    app.clock.advance_time(Duration::seconds(10));

    let response = request_code(&app, EMAIL).await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    response.assert_header("retry-after", "20");
}

#[tokio::test]
async fn concurrent_requests_send_one_code() {
    let app = TestApp::start().await;

    join_all((0..10).map(|_| request_code(&app, EMAIL).into_future())).await;

    assert_eq!(app.mailer.list_messages().len(), 1);
}

#[tokio::test]
async fn email_limit_is_shared_between_instances() {
    let app = start_app_with_code().await;
    let other_instance = TestApp::builder().with_database_of(&app).start().await;

    let response = request_code(&other_instance, EMAIL).await;

    response.assert_status(StatusCode::TOO_MANY_REQUESTS);
}

#[tokio::test]
async fn sixth_code_within_hour_is_limited() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        request_code(&app, EMAIL).expect_success().await;
        app.clock.advance_time(Duration::seconds(30));
    }

    let response = request_code(&app, EMAIL).await;

    response.assert_header("retry-after", "3450");
}

#[tokio::test]
async fn correct_code_is_limited_after_twenty_wrong_attempts() {
    let app = TestApp::start().await;
    make_twenty_wrong_attempts(&app).await;

    let response = verify_last_code(&app).await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[tokio::test]
async fn lockout_ends_24_hours_after_first_wrong_attempt() {
    let app = TestApp::start().await;
    make_twenty_wrong_attempts(&app).await;
    app.clock.advance_time(Duration::hours(20));

    request_code(&app, EMAIL).await;

    verify_last_code(&app).await.assert_status_ok();
}

#[tokio::test]
async fn failed_delivery_counts_toward_no_limit() {
    let app = TestApp::builder().with_flag(ONE_CODE_PER_ADDRESS).start().await;
    app.mailer.set_failing(true);
    request_code(&app, EMAIL).await.assert_status_service_unavailable();
    app.mailer.set_failing(false);

    let response = request_code(&app, EMAIL).await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn address_limit_resets_after_one_minute() {
    let app = TestApp::builder().with_flag(ONE_CODE_PER_ADDRESS).start().await;
    request_code(&app, "sam@example.com").await;
    app.clock.advance_time(Duration::MINUTE);

    let response = request_code(&app, EMAIL).await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn forwarded_for_is_ignored_without_trusted_proxy() {
    let app = TestApp::builder().with_flag(ONE_CODE_PER_ADDRESS).start().await;
    request_forwarded_code(&app, "192.0.2.1").await;

    let response = request_forwarded_code(&app, "192.0.2.2").await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[tokio::test]
async fn forwarded_for_separates_clients_behind_trusted_proxy() {
    let app = start_app_behind_proxy().await;
    request_forwarded_code(&app, "192.0.2.1").await;

    let response = request_forwarded_code(&app, "192.0.2.2").await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn forwarded_for_separates_clients_when_proxy_appends_port() {
    let app = start_app_behind_proxy().await;
    request_forwarded_code(&app, "192.0.2.1:50000").await;

    let response = request_forwarded_code(&app, "192.0.2.2:50000").await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn forwarded_for_entries_supplied_by_client_are_ignored() {
    let app = start_app_behind_proxy().await;
    request_forwarded_code(&app, "198.51.100.1, 192.0.2.1").await;

    let response = request_forwarded_code(&app, "198.51.100.2, 192.0.2.1").await;

    response.assert_status(StatusCode::TOO_MANY_REQUESTS);
}
