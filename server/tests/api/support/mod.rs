mod app;
mod assertions;
mod binary;
pub mod content_edits;
mod database;
mod factories;
mod fakes;
mod jobs;
mod user;
mod wait;

pub use app::TestApp;
pub use assertions::{assert_error, assert_field_error};
pub use binary::create_server_command;
pub use database::TestDatabase;
pub use user::TestUser;
pub use wait::{await_with_timeout, wait_until};
