//! The Cuspid server: HTTP API, back office, importer and background jobs.

pub mod api;
pub mod back_office;
pub mod cli;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
pub mod extractors;
pub mod gateways;
pub mod import;
pub mod jobs;
pub mod router;
pub mod serve;
pub mod services;
pub mod state;
pub mod values;
