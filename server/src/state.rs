//! State shared by all handlers and jobs.

use std::ops::Deref;
use std::sync::Arc;

use object_store::ObjectStore;
use sea_orm::DatabaseConnection;
use tokio::sync::{Semaphore, SemaphorePermit, watch};

use crate::config::ServeConfig;
use crate::database;
use crate::error::AppError;
use crate::gateways::change_notifications::{BatchNotifier, ChangeHub};
use crate::gateways::clock::Clock;
use crate::gateways::mail::Mailer;
use crate::gateways::push_relay::PushRelay;
use crate::gateways::storage;
use crate::services::published_content::cache::ContentCache;
use crate::services::signing_keys::SigningKeys;

/// Enough for a burst to get most of the pool's time, while other queries wait only a few turns.
pub const BURST_PERMITS_PER_CONNECTION: u32 = 6;

/// axum clones the state for every request, so all of it is behind one `Arc`.
#[derive(Clone)]
pub struct AppState(Arc<Dependencies>);

pub struct Dependencies {
    pub config: ServeConfig,
    pub db: DatabaseConnection,
    pub keys: SigningKeys,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub storage: Arc<dyn ObjectStore>,
    pub push_relay: Option<PushRelay>,
    pub content_cache: ContentCache,
    pub batch_notifier: BatchNotifier,
    pub change_hub: ChangeHub,
    pub shutdown: Shutdown,
    burst_semaphore: Semaphore,
}

impl AppState {
    pub async fn connect(
        config: ServeConfig,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let keys = SigningKeys::new(&config.jwt_secret)?;
        let storage = storage::open_store(&config.storage)?;
        let push_relay = PushRelay::from_config(&config)?;
        let db = database::connect_pool(&config.database).await?;
        let batch_notifier = BatchNotifier::spawn(db.clone());
        let burst_permit_count = BURST_PERMITS_PER_CONNECTION * config.database.database_max_connections;
        Ok(Self(Arc::new(Dependencies {
            config,
            db,
            keys,
            clock,
            mailer,
            storage,
            push_relay,
            content_cache: ContentCache::default(),
            batch_notifier,
            change_hub: ChangeHub::default(),
            shutdown: Shutdown::default(),
            burst_semaphore: Semaphore::new(burst_permit_count.try_into()?),
        })))
    }

    /// Hold the permit during a query that every open app makes at the same time. The pool serves waiters
    /// in order, so without this limit a check-in would wait behind thousands of those queries.
    pub async fn acquire_burst_permit(&self) -> Result<SemaphorePermit<'_>, AppError> {
        self.burst_semaphore.acquire().await.map_err(AppError::internal)
    }
}

impl Deref for AppState {
    type Target = Dependencies;

    fn deref(&self) -> &Dependencies {
        &self.0
    }
}

/// Stops the HTTP server, the WebSockets, the change listener and the workers, and waits for them.
#[derive(Default)]
pub struct Shutdown(watch::Sender<bool>);

/// A task holds its guard until it has finished.
#[derive(Clone)]
pub struct ShutdownGuard(watch::Receiver<bool>);

impl Shutdown {
    pub fn create_guard(&self) -> ShutdownGuard {
        ShutdownGuard(self.0.subscribe())
    }

    /// Signals shutdown, then waits until every guard has been dropped.
    pub async fn stop_tasks(&self) {
        self.0.send_replace(true);
        self.0.closed().await;
    }
}

impl ShutdownGuard {
    pub async fn wait_for_shutdown(&mut self) {
        // An error means that the state was dropped, which is also a reason to stop.
        let _ = self.0.wait_for(|is_shutting_down| *is_shutting_down).await;
    }
}
