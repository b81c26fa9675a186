//! Photos and logos. They need no bearer token, so image caches and the back office can load them.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;

use crate::error::AppError;
use crate::extractors::ValidatedPath;
use crate::services::images;
use crate::state::AppState;

/// A key is a hash of the content, so the response for a key never changes.
const CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Get a photo or logo
#[utoipa::path(
    get,
    path = "/images/{key}",
    params(("key" = String, Path)),
    security(()),
    responses((status = OK, content(("image/jpeg"), ("image/png"))))
)]
pub async fn get_image(
    State(state): State<AppState>,
    ValidatedPath(key): ValidatedPath<String>,
) -> Result<impl IntoResponse, AppError> {
    let image = images::get_image(&*state.storage, &key).await?;
    let headers = [
        (header::CONTENT_TYPE, image.content_type),
        (header::CACHE_CONTROL, CACHE_CONTROL),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, image.bytes))
}
