//! Parsing and normalisation of values that people type.

pub mod email;
pub mod mobile;
pub mod short_code;
pub mod text;
