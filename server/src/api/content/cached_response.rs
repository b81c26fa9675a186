//! Conditional, precompressed responses from the content cache.

use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum_extra::headers::{ContentType, ETag, HeaderMapExt, IfNoneMatch};
use serde::Serialize;
use uuid::Uuid;

use crate::error::AppError;
use crate::extractors::SignedToken;
use crate::services::published_content;
use crate::services::published_content::cache::CacheKey;
use crate::state::AppState;

/// Returns `Unauthorized` when `token` is revoked or expired.
pub async fn get_current_revision(
    state: &AppState,
    token: &SignedToken,
    event_id: Uuid,
) -> Result<i64, AppError> {
    let _permit = state.acquire_burst_permit().await?;
    let now = state.clock.now();
    published_content::authenticate_and_get_revision(&state.db, token.auth_session_id, event_id, now).await
}

/// `content` is awaited after `key.revision` was read, so a body is never older than its revision.
pub async fn create_cached_response<Content: Serialize + Send + 'static>(
    state: &AppState,
    request_headers: &HeaderMap,
    key: CacheKey,
    content: impl Future<Output = Result<Content, AppError>>,
) -> Result<Response, AppError> {
    let etag: ETag = format!("W/\"{}\"", key.revision).parse().map_err(AppError::internal)?;
    let is_unchanged =
        request_headers.typed_get::<IfNoneMatch>().is_some_and(|header| !header.precondition_passes(&etag));

    let mut headers = HeaderMap::new();
    headers.typed_insert(etag);
    headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("private, no-cache"));
    headers.insert(header::VARY, header::ACCEPT_ENCODING.into());
    if is_unchanged {
        return Ok((StatusCode::NOT_MODIFIED, headers).into_response());
    }

    let body = state.content_cache.get_or_load_body(key, content).await?;
    headers.typed_insert(ContentType::json());
    if !accepts_gzip(request_headers) {
        return Ok((headers, body.json).into_response());
    }
    headers.insert(header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
    Ok((headers, body.gzip).into_response())
}

fn accepts_gzip(request_headers: &HeaderMap) -> bool {
    let values =
        request_headers.get_all(header::ACCEPT_ENCODING).iter().filter_map(|value| value.to_str().ok());
    values.flat_map(|value| value.split(',')).any(|entry| {
        let (coding, weight) = entry.split_once(';').unwrap_or((entry, "q=1"));
        coding.trim().eq_ignore_ascii_case("gzip")
            && weight.trim().trim_start_matches("q=").parse().is_ok_and(|quality: f32| quality > 0.0)
    })
}
