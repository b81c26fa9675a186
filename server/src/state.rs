//! State shared by all handlers and jobs.

use std::ops::Deref;
use std::sync::Arc;

use object_store::ObjectStore;
use sea_orm::DatabaseConnection;

use crate::config::ServeConfig;
use crate::database;
use crate::gateways::clock::Clock;
use crate::gateways::mail::Mailer;
use crate::gateways::storage;
use crate::services::signing_keys::SigningKeys;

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
}

impl AppState {
    pub async fn connect(
        config: ServeConfig,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let keys = SigningKeys::new(&config.jwt_secret)?;
        let storage = storage::open_store(&config.storage)?;
        let db = database::connect_pool(&config.database).await?;
        Ok(Self(Arc::new(Dependencies { config, db, keys, clock, mailer, storage })))
    }
}

impl Deref for AppState {
    type Target = Dependencies;

    fn deref(&self) -> &Dependencies {
        &self.0
    }
}
