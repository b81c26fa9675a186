//! Object storage for photos and logos.

use std::sync::Arc;

use anyhow::{Context, anyhow, ensure};
use object_store::ObjectStore;
use object_store::prefix::PrefixStore;
use url::Url;

use crate::config::StorageConfig;

pub fn open_store(config: &StorageConfig) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let url = match &config.storage_url {
        Some(url) => url.clone(),
        None => get_default_url()?,
    };
    ensure!(
        matches!(url.scheme(), "file" | "s3"),
        "STORAGE_URL scheme must be file or s3, got {}",
        url.scheme()
    );

    let options = std::env::vars().filter(|(name, _)| name.starts_with("AWS_"));
    let (store, prefix) = object_store::parse_url_opts(&url, options).context("cannot open STORAGE_URL")?;
    Ok(Arc::new(PrefixStore::new(store, prefix)))
}

fn get_default_url() -> anyhow::Result<Url> {
    let directory = std::path::absolute("storage")?;
    Url::from_directory_path(&directory)
        .map_err(|()| anyhow!("cannot convert {} to a URL", directory.display()))
}
