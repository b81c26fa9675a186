use axum::http::StatusCode;
use sea_orm::{ConnectionTrait, TransactionTrait};

use crate::support::{TestApp, assert_error};

#[tokio::test]
async fn database_failure_during_token_check_returns_503() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.database.begin_outage().await;

    // The first requests fail on closed connections from the pool, and the rest on new connections.
    for _ in 0..=app.state.config.database.database_max_connections {
        assert_error(&user.get("/me").await, StatusCode::SERVICE_UNAVAILABLE, "unavailable");
    }
}

#[tokio::test]
async fn health_returns_503_without_database() {
    let app = TestApp::start().await;
    app.database.begin_outage().await;

    let response = app.server.get("/health").await;

    assert_error(&response, StatusCode::SERVICE_UNAVAILABLE, "unavailable");
}

#[tokio::test]
async fn request_timeout_returns_503_with_error_body() {
    let app = TestApp::builder().with_flag("--request-timeout-seconds=1").start().await;
    let user = app.create_user().await;
    let blocking_transaction = app.state.db.begin().await.unwrap();
    blocking_transaction.execute_unprepared("LOCK TABLE auth_sessions").await.unwrap();

    let response = user.get("/me").await;

    assert_error(&response, StatusCode::SERVICE_UNAVAILABLE, "unavailable");
}
