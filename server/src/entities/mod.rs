//! SeaORM models, one per table.

pub mod attendance;
pub mod auth_session;
pub mod connection;
pub mod deleted_registration;
pub mod enums;
pub mod event;
pub mod exhibitor;
pub mod lead;
pub mod lead_note;
pub mod meeting_slot;
pub mod organiser;
pub mod organiser_auth_session;
pub mod organiser_upload;
pub mod preferred_exhibitor;
pub mod rate_limit_counter;
pub mod registration;
pub mod session;
pub mod sign_in_code;
pub mod speaker;
pub mod sponsor;
pub mod staff_role;
pub mod starred_session;
pub mod tombstone;
pub mod user;
pub mod vote;
