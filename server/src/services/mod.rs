//! Business rules and transactions, shared by the API, the back office, the importer and the jobs.

pub mod auth_sessions;
pub mod content_change;
pub mod event_time;
pub mod published_content;
pub mod rate_limits;
pub mod registrations;
pub mod roles;
pub mod schedule;
pub mod settings;
pub mod sign_in_codes;
pub mod signing_keys;
pub mod users;
