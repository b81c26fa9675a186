use std::hash::{DefaultHasher, Hash, Hasher};

use cuspid_server::config::DatabaseConfig;
use cuspid_server::database;
use sea_orm::sqlx::{self, AssertSqlSafe, Connection, PgConnection};
use url::Url;

use super::wait_until;

/// A database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create_migrated() -> Self {
        let mut connection = connect_as_admin().await;
        let template = get_or_create_template(&mut connection).await;
        Self::copy_template(&mut connection, &template).await
    }

    pub async fn create_empty() -> Self {
        let mut connection = connect_as_admin().await;
        // A test that created the template later would drop this database as one of an earlier build.
        get_or_create_template(&mut connection).await;
        Self::copy_template(&mut connection, "template0").await
    }

    async fn copy_template(connection: &mut PgConnection, template: &str) -> Self {
        let name = format!("{}_{:x}", get_name_prefix(), rand::random::<u64>());
        execute_sql(connection, format!("CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'")).await;
        Self { url: get_database_url(&name), name }
    }

    /// Waits until at least `expected_count` statements are waiting for a lock.
    pub async fn wait_for_blocked_statements(&self, expected_count: i64) {
        let sql =
            "SELECT count(*) >= $2 FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
        let mut connection = connect_as_admin().await;
        wait_until("statements wait for a lock", async || {
            let query = sqlx::query_scalar(sql).bind(&self.name).bind(expected_count);
            query.fetch_one(&mut connection).await.unwrap()
        })
        .await;
    }

    /// Ends every open connection, as a restart of PostgreSQL does.
    pub async fn terminate_connections(&self) {
        // The second argument makes the call wait, for up to that many milliseconds, until the backend exits.
        let sql = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1";
        sqlx::query(sql).bind(&self.name).execute(&mut connect_as_admin().await).await.unwrap();
    }

    /// Ends every open connection and refuses new ones until `end_outage`.
    pub async fn begin_outage(&self) {
        self.set_connections_allowed(false).await;
        self.terminate_connections().await;
    }

    pub async fn end_outage(&self) {
        self.set_connections_allowed(true).await;
    }

    async fn set_connections_allowed(&self, is_allowed: bool) {
        let sql = format!("ALTER DATABASE {} ALLOW_CONNECTIONS {is_allowed}", self.name);
        execute_sql(&mut connect_as_admin().await, sql).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // `drop` cannot await, and the test's runtime cannot be entered again from its own thread.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(async { drop_database(&mut connect_as_admin().await, &name).await });
        });
        thread.join().unwrap();
    }
}

/// Migrates one template per build of the test binary, and drops the databases of earlier builds.
async fn get_or_create_template(connection: &mut PgConnection) -> String {
    let prefix = get_name_prefix();
    let build_time = std::env::current_exe().unwrap().metadata().unwrap().modified().unwrap();
    let template = format!("{prefix}_template_{:x}", calculate_hash(build_time));

    execute_sql(connection, format!("SELECT pg_advisory_lock(hashtext('{prefix}'))")).await;
    let names: Vec<String> =
        sqlx::query_scalar("SELECT datname::text FROM pg_database WHERE starts_with(datname, $1)")
            .bind(&prefix)
            .fetch_all(&mut *connection)
            .await
            .unwrap();
    if !names.contains(&template) {
        for name in names {
            drop_database(connection, &name).await;
        }
        // The rename publishes the template only after every migration has succeeded.
        let incomplete = format!("{prefix}_incomplete");
        execute_sql(connection, format!("CREATE DATABASE {incomplete} TEMPLATE template0 ENCODING 'UTF8'"))
            .await;
        migrate_database(&incomplete).await;
        execute_sql(connection, format!("ALTER DATABASE {incomplete} RENAME TO {template}")).await;
    }
    execute_sql(connection, "SELECT pg_advisory_unlock_all()".to_owned()).await;
    template
}

async fn migrate_database(name: &str) {
    let config = DatabaseConfig { database_url: get_database_url(name), database_max_connections: 4 };
    let db = database::connect_pool(&config).await.unwrap();
    database::run_migrations(&db).await.unwrap();
    db.close().await.unwrap();
}

async fn drop_database(connection: &mut PgConnection, name: &str) {
    execute_sql(connection, format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")).await;
}

/// Differs per checkout, so that several checkouts can share one PostgreSQL server.
fn get_name_prefix() -> String {
    format!("cuspid_test_{:08x}", calculate_hash(std::env::current_exe().unwrap()) as u32)
}

fn calculate_hash(value: impl Hash) -> u64 {
    let mut hasher = DefaultHasher::new();
    value.hash(&mut hasher);
    hasher.finish()
}

fn get_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://localhost".to_owned());
    let mut url = Url::parse(&server_url).unwrap();
    url.set_path(name);
    url.into()
}

async fn connect_as_admin() -> PgConnection {
    PgConnection::connect(&get_database_url("postgres"))
        .await
        .expect("cannot connect to the server at DATABASE_URL")
}

async fn execute_sql(connection: &mut PgConnection, sql: String) {
    sqlx::raw_sql(AssertSqlSafe(sql)).execute(connection).await.unwrap();
}
