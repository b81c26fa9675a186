//! Decoding, downscaling and encoding. These functions block.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Rgba, RgbaImage, imageops};

use crate::error::AppError;

const MAX_PIXEL_COUNT: u64 = 65_000_000;
const MAX_STORED_SIDE_PIXELS: u32 = 640;
const JPEG_QUALITY: u8 = 85;

pub fn decode_scaled_image(upload: &[u8]) -> Result<DynamicImage, AppError> {
    let reader = ImageReader::new(Cursor::new(upload)).with_guessed_format().map_err(AppError::internal)?;
    let mut decoder = reader.into_decoder().map_err(convert_decode_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(create_pixel_limit_error());
    }

    let orientation = decoder.orientation().map_err(convert_decode_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(convert_decode_error)?;
    if width.max(height) > MAX_STORED_SIDE_PIXELS {
        image = downscale_image(image);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

pub fn encode_jpeg(image: &DynamicImage) -> Result<Vec<u8>, AppError> {
    // JPEG has no alpha channel; without a background, transparent pixels become black.
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut canvas, &image.to_rgba8(), 0, 0);
    let mut bytes = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY);
    DynamicImage::from(canvas).into_rgb8().write_with_encoder(encoder).map_err(AppError::internal)?;
    Ok(bytes)
}

pub fn encode_png(image: &DynamicImage) -> Result<Vec<u8>, AppError> {
    let mut bytes = Cursor::new(Vec::new());
    image.to_rgba8().write_to(&mut bytes, ImageFormat::Png).map_err(AppError::internal)?;
    Ok(bytes.into_inner())
}

fn downscale_image(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.thumbnail(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS);
    }
    // Unless alpha is premultiplied, the black of transparent pixels gives each edge a dark outline.
    let premultiplied = map_colour_channels(image, |value, alpha| value * alpha);
    let thumbnail = premultiplied.thumbnail(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS);
    map_colour_channels(thumbnail, |value, alpha| if alpha > 0.0 { value / alpha } else { 0.0 })
}

/// `convert` receives a channel's value from 0 to 255, and its pixel's alpha from 0 to 1.
fn map_colour_channels(image: DynamicImage, convert: impl Fn(f32, f32) -> f32) -> DynamicImage {
    let mut pixels = image.into_rgba8();
    for Rgba([channels @ .., alpha]) in pixels.pixels_mut() {
        for value in channels {
            *value = convert(f32::from(*value), f32::from(*alpha) / 255.0).round() as u8;
        }
    }
    pixels.into()
}

fn create_pixel_limit_error() -> AppError {
    AppError::PayloadTooLarge("The image is larger than 65 megapixels.".to_owned())
}

fn convert_decode_error(error: ImageError) -> AppError {
    match error {
        ImageError::Limits(_) => create_pixel_limit_error(),
        _ => AppError::unprocessable(
            "invalid_image",
            "The image cannot be read. Use a JPEG, PNG or WebP file.",
        ),
    }
}
