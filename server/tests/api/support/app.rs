use std::net::SocketAddr;
use std::sync::Arc;

use axum_test::TestServer;
use clap::{CommandFactory, FromArgMatches};
use cuspid_server::config::ServeConfig;
use cuspid_server::router::create_router;
use cuspid_server::state::AppState;
use tempfile::TempDir;
use time::OffsetDateTime;
use time::macros::datetime;

use super::database::TestDatabase;
use super::fakes::{FakeClock, FakeMailer};

/// 9:00 am in Sydney on the first day of the event that `create_event` inserts.
const START_TIME: OffsetDateTime = datetime!(2027-03-17 22:00 UTC);

pub struct TestApp {
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub database: Arc<TestDatabase>,
    _storage_directory: TempDir,
}

#[derive(Default)]
pub struct TestAppBuilder {
    flags: Vec<String>,
    database: Option<Arc<TestDatabase>>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::builder().start().await
    }

    pub fn builder() -> TestAppBuilder {
        TestAppBuilder::default()
    }
}

impl TestAppBuilder {
    /// Adds a flag of the `serve` command, such as `--trusted-proxies=127.0.0.1`.
    pub fn with_flag(mut self, flag: impl Into<String>) -> Self {
        self.flags.push(flag.into());
        self
    }

    /// Starts a second instance on the database of `app`.
    pub fn with_database_of(self, app: &TestApp) -> Self {
        self.with_database(app.database.clone())
    }

    pub fn with_database(mut self, database: Arc<TestDatabase>) -> Self {
        self.database = Some(database);
        self
    }

    pub async fn start(self) -> TestApp {
        let database = match self.database {
            Some(database) => database,
            None => Arc::new(TestDatabase::create_migrated().await),
        };
        let storage_directory = TempDir::new().unwrap();
        let base_arguments = [
            "serve".to_owned(),
            format!("--database-url={}", database.url),
            format!("--storage-url=file://{}", storage_directory.path().display()),
            "--database-max-connections=6".to_owned(),
            "--jwt-secret=test-secret-of-at-least-32-bytes".to_owned(),
            "--smtp-url=smtp://127.0.0.1".to_owned(),
            "--mail-from=cuspid@example.com".to_owned(),
        ];
        let config = parse_config(base_arguments.into_iter().chain(self.flags));

        let clock = Arc::new(FakeClock::new(START_TIME));
        let mailer = Arc::new(FakeMailer::default());
        let state = AppState::connect(config, clock.clone(), mailer.clone()).await.unwrap();
        let service = create_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        let server = Arc::new(TestServer::builder().http_transport().build(service));
        TestApp { server, state, clock, mailer, database, _storage_directory: storage_directory }
    }
}

/// Ignores environment variables, so that a developer's `PUSH_RELAY_URL` never reaches a test.
fn parse_config(arguments: impl Iterator<Item = String>) -> ServeConfig {
    let command = ServeConfig::command().args_override_self(true).mut_args(|argument| argument.env(None));
    ServeConfig::from_arg_matches(&command.try_get_matches_from(arguments).unwrap()).unwrap()
}
