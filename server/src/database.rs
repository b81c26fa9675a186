//! Connection pool and migrations.

use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::{Duration, Instant};

use anyhow::{anyhow, ensure};
use apalis_postgres::PostgresStorage;
use migration::{Migrator, MigratorTrait};
use sea_orm::sqlx::postgres::PgPoolOptions;
use sea_orm::sqlx::{self, Connection, PgConnection};
use sea_orm::{ConnectOptions, ConnectionTrait, Database, DatabaseConnection, TransactionTrait};

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(5);
const RELEASE_PING_TIMEOUT: Duration = Duration::from_secs(5);
const RELEASE_PING_INTERVAL: Duration = Duration::from_millis(250);

pub async fn connect_pool(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(&config.database_url);
    options
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_TIME_BEFORE_PING)
        .map_sqlx_postgres_pool_opts(add_release_check)
        .sqlx_logging(false);
    Database::connect(options).await.map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))
}

fn add_release_check(options: PgPoolOptions) -> PgPoolOptions {
    let release_check = Arc::new(ReleaseCheck(Mutex::new(Instant::now())));
    options.after_release(move |connection, _| Box::pin(release_check.clone().ping_if_due(connection)))
}

/// sqlx pings a released connection with no timeout, so the connections to a database host that vanished
/// would fill the pool. This check precedes that ping, and holds the time at which it last succeeded.
struct ReleaseCheck(Mutex<Instant>);

impl ReleaseCheck {
    /// An error closes `connection`. A responsive database gets one ping per `RELEASE_PING_INTERVAL`.
    async fn ping_if_due(self: Arc<Self>, connection: &mut PgConnection) -> sqlx::Result<bool> {
        if self.lock_success_time().elapsed() >= RELEASE_PING_INTERVAL {
            tokio::time::timeout(RELEASE_PING_TIMEOUT, connection.ping())
                .await
                .map_err(std::io::Error::from)??;
            *self.lock_success_time() = Instant::now();
        }
        Ok(true)
    }

    fn lock_success_time(&self) -> MutexGuard<'_, Instant> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Applies pending migrations. Safe to call from several processes at once.
pub async fn run_migrations(db: &DatabaseConnection) -> anyhow::Result<()> {
    // The migrator takes no lock, so a second connection holds one while it runs.
    let lock_transaction = db.begin().await?;
    lock_transaction
        .execute_unprepared("SELECT pg_advisory_xact_lock(hashtext('cuspid_migrations'))")
        .await?;
    // The job queue comes first, so that `require_current_schema` also proves that it exists.
    PostgresStorage::setup(db.get_postgres_connection_pool()).await?;
    Migrator::up(db, None).await?;
    lock_transaction.commit().await?;
    Ok(())
}

pub async fn require_current_schema(db: &DatabaseConnection) -> anyhow::Result<()> {
    let pending_count = Migrator::get_pending_migrations_read_only(db).await?.len();
    ensure!(pending_count == 0, "{pending_count} migrations are pending; run `cuspid-server migrate`");
    Ok(())
}
