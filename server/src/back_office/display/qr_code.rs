use qrcode::QrCode;
use qrcode::render::svg;

use crate::error::AppError;

/// Returns SVG markup, black on white with a four-module quiet zone. It holds no text from `payload`.
pub fn render_qr_code(payload: &str) -> Result<String, AppError> {
    Ok(QrCode::new(payload).map_err(AppError::internal)?.render::<svg::Color>().build())
}
