//! Request extractors. Every rejection is an `AppError`.

mod auth_user;
mod client_address;
mod staff;
mod validated;

pub use auth_user::{AuthUser, SignedToken};
pub use client_address::ClientAddress;
pub use staff::{ExhibitorStaff, KioskStaff};
pub use validated::{MAX_JSON_BODY_BYTES, ValidatedJson, ValidatedPath, ValidatedQuery};
