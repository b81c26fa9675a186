mod app;
mod assertions;
mod database;
mod factories;
mod fakes;
mod jobs;
mod user;

pub use app::TestApp;
pub use assertions::{assert_error, assert_field_error};
pub use user::TestUser;
