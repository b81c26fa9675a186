//! Integration tests: the real router against PostgreSQL, with an injected clock and mailer.

mod registrations;
mod sign_in;
mod support;
