//! JSON handlers and their wire types, one module per resource.

pub mod account;
pub mod attendance;
pub mod auth;
pub mod badges;
pub mod check_ins;
pub mod connections;
pub mod content;
pub mod error;
pub mod events;
pub mod health;
pub mod images;
pub mod leads;
pub mod live;
pub mod meetings;
pub mod nullable;
pub mod openapi;
pub mod preferred_exhibitors;
pub mod registrations;
pub mod roster;
pub mod schedule;
pub mod settings;
pub mod sync;
pub mod users;
pub mod votes;
