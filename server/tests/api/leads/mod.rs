mod adoption;
mod contact_requests;
pub mod fixture;
mod listing;
mod notes;
mod ratings;
