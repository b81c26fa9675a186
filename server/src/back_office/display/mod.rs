//! How values appear on pages.

pub mod dates;
pub mod labels;
pub mod qr_code;
pub mod text;
