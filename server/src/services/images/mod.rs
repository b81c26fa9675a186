//! Photos and logos: resized on upload, and stored under a key derived from their content.

mod resizing;

use bytes::Bytes;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use sha2::{Digest, Sha256};
use tokio::sync::Semaphore;

use crate::error::AppError;

pub const MAX_IMAGE_BYTES: usize = 25 * 1024 * 1024;
const KEY_HASH_BYTES: usize = 16;

/// An image at the pixel limit takes about 260 MB when decoded.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ImageKind {
    /// Stored as JPEG.
    Photo,
    /// Stored as PNG, which keeps transparency.
    Logo,
}

pub struct ResizedImage {
    pub key: String,
    bytes: Bytes,
}

pub struct StoredImage {
    pub content_type: &'static str,
    pub bytes: Bytes,
}

/// Resizes and stores `upload`, and returns its key.
pub async fn store_image(
    storage: &dyn ObjectStore,
    kind: ImageKind,
    upload: Bytes,
) -> Result<String, AppError> {
    let image = resize_image(kind, upload).await?;
    put_image(storage, &image).await?;
    Ok(image.key)
}

pub async fn resize_image(kind: ImageKind, upload: Bytes) -> Result<ResizedImage, AppError> {
    if upload.len() > MAX_IMAGE_BYTES {
        return Err(AppError::PayloadTooLarge("The image is larger than 25 MiB.".to_owned()));
    }
    let permit = DECODE_PERMITS.acquire().await.map_err(AppError::internal)?;
    let task = tokio::task::spawn_blocking(move || {
        // The task owns the permit because it continues when the request is cancelled.
        let _permit = permit;
        let image = resizing::decode_scaled_image(&upload)?;
        let (bytes, extension) = match kind {
            ImageKind::Photo => (resizing::encode_jpeg(&image)?, "jpg"),
            ImageKind::Logo => (resizing::encode_png(&image)?, "png"),
        };
        let hash = hex::encode(&Sha256::digest(&bytes)[..KEY_HASH_BYTES]);
        Ok(ResizedImage { key: format!("{hash}.{extension}"), bytes: bytes.into() })
    });
    task.await.map_err(AppError::internal)?
}

pub async fn put_image(storage: &dyn ObjectStore, image: &ResizedImage) -> Result<(), AppError> {
    storage
        .put(&Path::from(image.key.as_str()), image.bytes.clone().into())
        .await
        .map_err(convert_storage_error)?;
    Ok(())
}

pub async fn get_image(storage: &dyn ObjectStore, key: &str) -> Result<StoredImage, AppError> {
    let content_type = get_content_type(key).ok_or_else(create_not_found_error)?;
    let object = storage.get(&Path::from(key)).await.map_err(convert_storage_error)?;
    Ok(StoredImage { content_type, bytes: object.bytes().await.map_err(convert_storage_error)? })
}

pub async fn has_image(storage: &dyn ObjectStore, key: &str) -> Result<bool, AppError> {
    match get_image(storage, key).await {
        Err(AppError::NotFound { .. }) => Ok(false),
        result => result.map(|_| true),
    }
}

/// Returns `None` unless `key` has the form that `resize_image` generates, so no other object is served.
fn get_content_type(key: &str) -> Option<&'static str> {
    let (hash, extension) = key.split_once('.')?;
    hex::decode_to_slice(hash, &mut [0; KEY_HASH_BYTES]).ok()?;
    match extension {
        "jpg" => Some("image/jpeg"),
        "png" => Some("image/png"),
        _ => None,
    }
}

fn create_not_found_error() -> AppError {
    AppError::not_found("image_not_found", "This image does not exist.")
}

fn convert_storage_error(error: object_store::Error) -> AppError {
    match error {
        object_store::Error::NotFound { .. } => create_not_found_error(),
        _ => AppError::Unavailable {
            message: "Image storage is unavailable right now. Please try again shortly.",
            cause: error.to_string(),
        },
    }
}
