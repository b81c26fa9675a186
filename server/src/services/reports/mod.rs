//! Read-only queries for organisers. Unlike `published_content`, they include unpublished events.

pub mod content_lists;
pub mod events;
pub mod listing;
pub mod registrations;
pub mod session_demand;
