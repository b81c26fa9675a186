use axum::http::StatusCode;
use sea_orm::sqlx::{self, AssertSqlSafe, Connection, PgConnection};
use sea_orm::{ConnectionTrait, TransactionTrait};

use crate::support::{TestApp, assert_error};

/// Closes every connection to the app's database, and makes it refuse new ones.
async fn take_database_offline(app: &TestApp) {
    let name = &app.database.name;
    // PostgreSQL does not let a session disallow connections to its own database.
    let mut connection = PgConnection::connect(&app.database.url.replace(name, "postgres")).await.unwrap();
    let statements = [
        format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false"),
        format!("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"),
    ];
    for statement in statements {
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
    }
}

#[tokio::test]
async fn database_failure_during_token_check_returns_503() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    take_database_offline(&app).await;

    // The first requests fail on closed connections from the pool, and the rest on new connections.
    for _ in 0..=app.state.config.database.database_max_connections {
        assert_error(&user.get("/me").await, StatusCode::SERVICE_UNAVAILABLE, "unavailable");
    }
}

#[tokio::test]
async fn health_returns_503_without_database() {
    let app = TestApp::start().await;
    take_database_offline(&app).await;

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
