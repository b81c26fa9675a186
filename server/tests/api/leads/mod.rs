mod contact_requests;
mod earlier_scans;
pub mod fixture;
mod listing;
mod notes;
mod ratings;
