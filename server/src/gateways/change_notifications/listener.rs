//! Receives the announcements of all instances through PostgreSQL's `LISTEN`.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sea_orm::sqlx;
use sea_orm::sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};

use super::{CHANNEL, ChangeHub, Update};

/// A connection that a firewall or a failover dropped gives no error until something is sent on it.
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(15);
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(5);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Holds its own connection, outside the pool that serves requests.
pub struct ChangeListener {
    database_url: String,
    connection: PgListener,
}

impl ChangeListener {
    pub async fn connect(database_url: &str) -> anyhow::Result<Self> {
        Ok(Self { database_url: database_url.to_owned(), connection: open_connection(database_url).await? })
    }

    /// Runs until it is dropped.
    pub async fn forward_changes(mut self, hub: &ChangeHub) {
        loop {
            let Err(error) = self.forward_until_error(hub).await;
            tracing::warn!(%error, "LISTEN failed; reconnecting");
            self.restore_connection().await;
            // PostgreSQL does not keep notifications for a disconnected listener.
            hub.publish_update(Update::Gap);
        }
    }

    async fn forward_until_error(&mut self, hub: &ChangeHub) -> anyhow::Result<Infallible> {
        loop {
            let Ok(result) = timeout(IDLE_TIME_BEFORE_PING, self.connection.try_recv()).await else {
                timeout(RESPONSE_TIMEOUT, sqlx::query("SELECT 1").execute(&mut self.connection)).await??;
                continue;
            };
            let notification = result?.context("connection closed")?;
            hub.publish_update(Update::Change(serde_json::from_str(notification.payload())?));
        }
    }

    async fn restore_connection(&mut self) {
        self.connection = loop {
            match open_connection(&self.database_url).await {
                Ok(connection) => break connection,
                Err(error) => tracing::warn!(%error, "cannot reconnect for LISTEN"),
            }
            sleep(RECONNECT_DELAY).await;
        };
    }
}

async fn open_connection(database_url: &str) -> anyhow::Result<PgListener> {
    let connect = async {
        let mut connection = PgListener::connect(database_url).await?;
        connection.eager_reconnect(false);
        connection.listen(CHANNEL).await?;
        Ok(connection)
    };
    timeout(RESPONSE_TIMEOUT, connect).await?
}
