use std::io::Cursor;

use axum::http::StatusCode;
use cuspid_server::error::AppError;
use cuspid_server::services::images::{ImageKind, MAX_IMAGE_BYTES, store_image};
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat, RgbImage, Rgba, RgbaImage};
use object_store::ObjectStoreExt;

use crate::support::{TestApp, assert_error};

/// A little-endian TIFF directory with one entry: orientation 6, "rotate 90° clockwise".
const ROTATE_90_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

pub fn create_transparent_png(width: u32, height: u32) -> Vec<u8> {
    encode_png(&RgbaImage::new(width, height))
}

fn encode_png(image: &RgbaImage) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, ImageFormat::Png).unwrap();
    bytes.into_inner()
}

fn create_rotated_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(ROTATE_90_EXIF.to_vec()).unwrap();
    RgbImage::new(width, height).write_with_encoder(encoder).unwrap();
    bytes
}

/// Overwrites the dimensions in the frame header of a small image.
fn create_jpeg_with_declared_side(side_pixels: u16) -> Vec<u8> {
    let mut bytes = create_rotated_jpeg(8, 8);
    let offset = bytes.windows(2).position(|marker| marker == b"\xff\xc0").unwrap() + 5;
    bytes[offset..offset + 4].copy_from_slice(&side_pixels.to_be_bytes().repeat(2));
    bytes
}

async fn upload_image(app: &TestApp, kind: ImageKind, bytes: Vec<u8>) -> Result<String, AppError> {
    store_image(&*app.state.storage, kind, bytes.into()).await
}

async fn download_image(app: &TestApp, key: &str) -> DynamicImage {
    image::load_from_memory(app.server.get(&format!("/images/{key}")).await.as_bytes()).unwrap()
}

#[tokio::test]
async fn get_image_needs_no_token_and_is_immutable() {
    let app = TestApp::start().await;
    let key = upload_image(&app, ImageKind::Photo, create_transparent_png(8, 8)).await.unwrap();

    let response = app.server.get(&format!("/images/{key}")).await;

    response.assert_status_ok();
    response.assert_header("content-type", "image/jpeg");
    response.assert_header("cache-control", "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn get_image_returns_404_for_unknown_key() {
    let app = TestApp::start().await;

    let response = app.server.get(&format!("/images/{}.png", "0".repeat(32))).await;

    assert_error(&response, StatusCode::NOT_FOUND, "image_not_found");
}

#[tokio::test]
async fn get_image_serves_no_other_stored_object() {
    let app = TestApp::start().await;
    app.state.storage.put(&"floor-plan.png".into(), "private".into()).await.unwrap();

    let response = app.server.get("/images/floor-plan.png").await;

    assert_error(&response, StatusCode::NOT_FOUND, "image_not_found");
}

#[tokio::test]
async fn store_image_downscales_large_image_proportionally() {
    let app = TestApp::start().await;

    let key = upload_image(&app, ImageKind::Logo, create_transparent_png(1280, 20)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.dimensions(), (640, 10));
}

#[tokio::test]
async fn store_image_does_not_enlarge_small_image() {
    let app = TestApp::start().await;

    let key = upload_image(&app, ImageKind::Logo, create_transparent_png(30, 20)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.dimensions(), (30, 20));
}

#[tokio::test]
async fn store_image_applies_exif_orientation() {
    let app = TestApp::start().await;

    let key = upload_image(&app, ImageKind::Photo, create_rotated_jpeg(30, 20)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.dimensions(), (20, 30));
}

#[tokio::test]
async fn store_image_keeps_transparency_of_logo() {
    let app = TestApp::start().await;

    let key = upload_image(&app, ImageKind::Logo, create_transparent_png(8, 8)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.get_pixel(0, 0).0, [0, 0, 0, 0]);
}

#[tokio::test]
async fn store_image_does_not_darken_edges_of_transparent_logo() {
    let app = TestApp::start().await;
    let white_stripes = RgbaImage::from_fn(1280, 2, |x, _| Rgba([if x % 2 == 0 { 255 } else { 0 }; 4]));

    let key = upload_image(&app, ImageKind::Logo, encode_png(&white_stripes)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.get_pixel(0, 0).0, [255, 255, 255, 128]);
}

#[tokio::test]
async fn store_image_gives_transparent_photo_white_background() {
    let app = TestApp::start().await;

    let key = upload_image(&app, ImageKind::Photo, create_transparent_png(8, 8)).await.unwrap();

    assert_eq!(download_image(&app, &key).await.get_pixel(0, 0).0, [255; 4]);
}

#[tokio::test]
async fn store_image_derives_key_from_content() {
    let app = TestApp::start().await;
    let first_key = upload_image(&app, ImageKind::Logo, create_transparent_png(8, 8)).await.unwrap();

    let repeated_key = upload_image(&app, ImageKind::Logo, create_transparent_png(8, 8)).await.unwrap();
    let other_key = upload_image(&app, ImageKind::Logo, create_transparent_png(8, 9)).await.unwrap();

    assert_eq!(repeated_key, first_key);
    assert_ne!(other_key, first_key);
}

#[tokio::test]
async fn store_image_names_the_cause_of_a_rejection() {
    let app = TestApp::start().await;

    for (bytes, expected_cause) in [
        (vec![0; MAX_IMAGE_BYTES + 1], "25 MiB"),
        (create_jpeg_with_declared_side(8100), "65 megapixels"),
        (create_jpeg_with_declared_side(u16::MAX), "65 megapixels"),
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>".to_vec(), "JPEG, PNG or WebP"),
        (create_transparent_png(8, 8)[..45].to_vec(), "JPEG, PNG or WebP"),
    ] {
        let error = upload_image(&app, ImageKind::Logo, bytes).await.unwrap_err();

        assert!(error.to_string().contains(expected_cause), "{error}");
    }
}
