//! Files from `static/`, compiled into the binary.

use std::sync::LazyLock;

use axum::http::header;
use axum::response::IntoResponse;
use sha2::{Digest, Sha256};

use super::context::PagePath;
use super::response::PageResult;
use crate::error::AppError;

const STYLESHEET: &str = concat!(
    include_str!("../../static/styles/tokens.css"),
    include_str!("../../static/styles/layout.css"),
    include_str!("../../static/styles/navigation.css"),
    include_str!("../../static/styles/components.css"),
    include_str!("../../static/styles/forms.css"),
    include_str!("../../static/styles/tables.css"),
    include_str!("../../static/styles/charts.css"),
    include_str!("../../static/styles/print.css"),
);

/// Name, content type and content.
const ASSETS: [(&str, &str, &[u8]); 8] = [
    ("back-office.css", "text/css; charset=utf-8", STYLESHEET.as_bytes()),
    ("back-office.js", "text/javascript; charset=utf-8", include_bytes!("../../static/back-office.js")),
    ("favicon.svg", "image/svg+xml", include_bytes!("../../static/favicon.svg")),
    ("icons.svg", "image/svg+xml", include_bytes!("../../static/icons.svg")),
    ("rings.svg", "image/svg+xml", include_bytes!("../../static/rings.svg")),
    ("inter-400.woff2", "font/woff2", include_bytes!("../../static/fonts/inter-400.woff2")),
    ("inter-600.woff2", "font/woff2", include_bytes!("../../static/fonts/inter-600.woff2")),
    ("inter-700.woff2", "font/woff2", include_bytes!("../../static/fonts/inter-700.woff2")),
];

/// A hash of all assets, so that their URLs change with their content.
static VERSION: LazyLock<String> = LazyLock::new(|| {
    let hasher = ASSETS.iter().fold(Sha256::new(), |hasher, (_, _, content)| hasher.chain_update(content));
    hex::encode(&hasher.finalize()[..6])
});

pub fn get_asset_url(name: &str) -> String {
    format!("/static/{}/{name}", *VERSION)
}

pub async fn get_asset(PagePath((version, requested_name)): PagePath<(String, String)>) -> PageResult {
    let asset = ASSETS.into_iter().find(|(name, ..)| *name == requested_name);
    let (_, content_type, content) = asset.ok_or_else(AppError::unknown_route)?;
    // During a rolling deployment, an instance can receive the URL of another release.
    let cache_control = if version == *VERSION { "public, max-age=31536000, immutable" } else { "no-store" };
    Ok(([(header::CONTENT_TYPE, content_type), (header::CACHE_CONTROL, cache_control)], content)
        .into_response())
}
