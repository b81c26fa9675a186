//! The server binary, connected to each of its dependencies through a `TcpProxy`.

use std::collections::HashSet;

use cuspid_server::entities::{event, registration, session};
use reqwest::{Method, RequestBuilder, StatusCode};
use sea_orm::ActiveValue::Set;
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter, QuerySelect, TransactionTrait};
use serde_json::json;
use time::{Duration, OffsetDateTime};
use tokio::process::Command;
use tokio::task::JoinHandle;
use uuid::Uuid;

use super::server_process::ServerProcess;
use super::smtp_sink::SmtpSink;
use super::tcp_proxy::TcpProxy;
use crate::notices::mock_relay::MockRelay;
use crate::support::{TestApp, TestUser, await_with_timeout, create_server_command};

/// Above the default, to allow for a heavily loaded machine.
const REQUEST_TIMEOUT_SECONDS: u32 = 50;

pub struct Deployment {
    pub server: ServerProcess,
    /// Arranges and inspects data. It connects to the database directly, and runs no workers.
    pub app: TestApp,
    /// In progress by the system clock, which the binary uses.
    pub event: event::Model,
    pub kiosk_staff: TestUser,
    pub smtp_sink: SmtpSink,
    pub relay: MockRelay,
    pub database_proxy: TcpProxy,
    pub smtp_proxy: TcpProxy,
    pub relay_proxy: TcpProxy,
    serve_command: Command,
}

impl Deployment {
    pub async fn start() -> Self {
        Self::start_with_request_timeout(REQUEST_TIMEOUT_SECONDS).await
    }

    pub async fn start_with_request_timeout(timeout_seconds: u32) -> Self {
        let app = TestApp::start().await;
        app.clock.set_time(OffsetDateTime::now_utc().truncate_to_minute());
        let event = create_current_event(&app).await;
        let kiosk_staff = app.create_kiosk_staff(&event).await;

        let smtp_sink = SmtpSink::start().await;
        let relay = MockRelay::start().await;
        let database_proxy = TcpProxy::start(&app.database.url).await;
        let smtp_proxy = TcpProxy::start(&smtp_sink.url).await;
        let relay_proxy = TcpProxy::start(&relay.url).await;

        let mut serve_command = create_server_command(&database_proxy.url);
        serve_command
            .arg("serve")
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("RUST_LOG", "trace")
            .env("DATABASE_MAX_CONNECTIONS", "8")
            .env("REQUEST_TIMEOUT_SECONDS", timeout_seconds.to_string())
            .env("STORAGE_URL", app.state.config.storage.storage_url.as_ref().unwrap().as_str())
            .env("JWT_SECRET", &app.state.config.jwt_secret)
            .env("SMTP_URL", &smtp_proxy.url)
            .env("MAIL_FROM", "cuspid@example.com")
            .env("PUSH_RELAY_URL", &relay_proxy.url);
        let server = ServerProcess::spawn(&mut serve_command).await;
        Self {
            server,
            app,
            event,
            kiosk_staff,
            smtp_sink,
            relay,
            database_proxy,
            smtp_proxy,
            relay_proxy,
            serve_command,
        }
    }

    pub async fn restart_server(&mut self) {
        self.server = ServerProcess::spawn(&mut self.serve_command).await;
    }

    pub fn create_code_request(&self, email: &str) -> RequestBuilder {
        self.server.create_request(Method::POST, "/auth/code").json(&json!({ "email": email }))
    }

    pub fn create_staff_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.server.create_request(method, path).bearer_auth(&self.kiosk_staff.token)
    }

    pub fn create_check_in_request(&self, registration: &registration::Model) -> RequestBuilder {
        let scan = json!({ "eventId": self.event.id, "method": "kiosk", "badgeIdentifier": registration.badge_token });
        self.create_staff_request(Method::POST, "/checkins").json(&scan)
    }

    /// Starts a check-in whose update waits until the returned transaction ends.
    pub async fn start_blocked_check_in(&self) -> (DatabaseTransaction, JoinHandle<StatusCode>) {
        let (_, registration) = self.app.register_attendee(&self.event).await;
        let transaction = self.app.state.db.begin().await.unwrap();
        registration::Entity::find_by_id(registration.id).lock_exclusive().one(&transaction).await.unwrap();
        let check_in = tokio::spawn(fetch_status(self.create_check_in_request(&registration)));
        self.app.database.wait_for_blocked_statements(1).await;
        (transaction, check_in)
    }

    pub async fn list_checked_in_ids(&self) -> HashSet<Uuid> {
        let query = registration::Entity::find().filter(registration::Column::CheckedInAt.is_not_null());
        query.all(&self.app.state.db).await.unwrap().iter().map(|registration| registration.id).collect()
    }

    /// A session that starts in an hour, and a new user who has starred it.
    pub async fn create_starred_session(&self) -> (TestUser, session::Model) {
        let starts_at = self.app.state.clock.now() + Duration::HOUR;
        let set_times = |session: &mut session::ActiveModel| {
            session.starts_at = Set(starts_at);
            session.ends_at = Set(starts_at + Duration::HOUR);
        };
        let session = self.app.create_session_with(&self.event, set_times).await;
        let user = self.app.create_user().await;
        user.put(&format!("/schedule/{}", session.id)).expect_success().await;
        (user, session)
    }
}

pub async fn fetch_status(request: RequestBuilder) -> StatusCode {
    await_with_timeout("a response", request.send()).await.unwrap().status()
}

async fn create_current_event(app: &TestApp) -> event::Model {
    let utc_date = app.state.clock.now().date();
    app.create_event_with(|event| {
        event.start_date = Set(utc_date);
        event.end_date = Set(utc_date + Duration::days(2));
    })
    .await
}
