//! Parsing and normalisation of values that people type.

pub mod date_time;
pub mod email;
pub mod mobile;
pub mod short_code;
pub mod spreadsheet_text;
pub mod text;
