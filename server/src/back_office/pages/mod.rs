//! One module per group of pages. Templates are in `templates/back_office`.

mod code_request;
pub mod content;
pub mod dashboard;
pub mod delete_account;
pub mod events;
pub mod import;
pub mod lockouts;
pub mod organisers;
pub mod poster;
pub mod registrations;
pub mod sign_in;
pub mod staff;
pub mod voting;
