//! Parsing, normalisation and formatting of values. Nothing here does I/O.

pub mod date_time;
pub mod email;
pub mod fingerprint;
pub mod mobile;
pub mod short_code;
pub mod spreadsheet_text;
pub mod text;
