//! Connection pool and migrations.

use std::time::Duration;

use anyhow::{anyhow, ensure};
use apalis_postgres::PostgresStorage;
use migration::{Migrator, MigratorTrait};
use sea_orm::{ConnectOptions, ConnectionTrait, Database, DatabaseConnection, TransactionTrait};

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(5);

pub async fn connect_pool(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(&config.database_url);
    options
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_TIME_BEFORE_PING)
        .sqlx_logging(false);
    Database::connect(options).await.map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))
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
