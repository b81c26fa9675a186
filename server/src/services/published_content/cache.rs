//! Serialised content, cached by revision. A change makes a new key, so nothing is ever invalidated.

use std::io::Write;
use std::time::Duration;

use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use serde::Serialize;
use uuid::Uuid;

use crate::error::AppError;

const CAPACITY_BYTES: u64 = 32 * 1024 * 1024;
/// Frees superseded revisions, and limits how long a body can outlive a restore of the database.
const TIME_TO_LIVE: Duration = Duration::from_secs(60);

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum Resource {
    Sessions,
    Speakers,
    Exhibitors,
    Sponsors,
    Changes { since: i64 },
}

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct CacheKey {
    pub event_id: Uuid,
    pub revision: i64,
    pub resource: Resource,
}

#[derive(Clone)]
pub struct CachedBody {
    pub json: Bytes,
    pub gzip: Bytes,
}

pub struct ContentCache(Cache<CacheKey, CachedBody>);

impl Default for ContentCache {
    fn default() -> Self {
        let builder = Cache::builder()
            // The default policy can reject the newest revision in favour of a popular superseded one.
            .eviction_policy(EvictionPolicy::lru())
            .weigher(|_, body: &CachedBody| {
                (body.json.len() + body.gzip.len()).try_into().unwrap_or(u32::MAX)
            })
            .max_capacity(CAPACITY_BYTES)
            .time_to_live(TIME_TO_LIVE);
        Self(builder.build())
    }
}

impl ContentCache {
    /// Awaits `content` only on a miss. Concurrent misses for one `key` share a single load.
    pub async fn get_or_load_body<Content: Serialize + Send + 'static>(
        &self,
        key: CacheKey,
        content: impl Future<Output = Result<Content, AppError>>,
    ) -> Result<CachedBody, AppError> {
        let load = async {
            let content = content.await?;
            let encoding = tokio::task::spawn_blocking(move || encode_body(&content));
            encoding.await.map_err(AppError::internal)?.map_err(AppError::internal)
        };
        self.0.try_get_with(key, Box::pin(load)).await.map_err(|shared_error| match &*shared_error {
            AppError::Unavailable { message, cause } => {
                AppError::Unavailable { message, cause: cause.clone() }
            }
            error => AppError::internal(format!("{error:?}")),
        })
    }
}

fn encode_body(content: &impl Serialize) -> std::io::Result<CachedBody> {
    let json = serde_json::to_vec(content)?;
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(&json)?;
    Ok(CachedBody { gzip: encoder.finish()?.into(), json: json.into() })
}

#[cfg(test)]
mod tests {
    use std::sync::atomic::{AtomicUsize, Ordering};

    use futures_util::future::try_join_all;

    use super::*;

    const KEY: CacheKey = CacheKey { event_id: Uuid::nil(), revision: 1, resource: Resource::Sessions };

    async fn fail_to_load() -> Result<(), AppError> {
        Err(AppError::Unavailable { message: "Unavailable", cause: "connection refused".to_owned() })
    }

    #[tokio::test]
    async fn concurrent_misses_share_one_load() {
        let cache = ContentCache::default();
        let load_count = AtomicUsize::new(0);
        let load_content = async || Ok(load_count.fetch_add(1, Ordering::SeqCst));

        try_join_all((0..50).map(|_| cache.get_or_load_body(KEY, load_content()))).await.unwrap();

        assert_eq!(load_count.into_inner(), 1);
    }

    #[tokio::test]
    async fn database_outage_during_load_is_reported_as_unavailable() {
        let cache = ContentCache::default();

        let result = cache.get_or_load_body(KEY, fail_to_load()).await;

        assert!(matches!(result, Err(AppError::Unavailable { .. })));
    }

    #[tokio::test]
    async fn failed_load_is_not_cached() {
        let cache = ContentCache::default();
        let _ = cache.get_or_load_body(KEY, fail_to_load()).await;

        let body = cache.get_or_load_body(KEY, async { Ok([1]) }).await.unwrap();

        assert_eq!(body.json, "[1]");
    }
}
