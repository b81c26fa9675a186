//! JSON handlers and their wire types, one module per resource.

pub mod auth;
pub mod content;
pub mod error;
pub mod events;
pub mod health;
pub mod nullable;
pub mod openapi;
pub mod registrations;
pub mod schedule;
pub mod settings;
pub mod users;
