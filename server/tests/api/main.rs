//! Integration tests: the real router against PostgreSQL, with an injected clock and mailer.

mod account_deletion;
mod attendance;
mod back_office;
mod badges;
mod check_ins;
mod cleanup;
mod connections;
mod content;
mod content_editing;
mod events;
mod http;
mod images;
mod import;
mod leads;
mod live;
mod meetings;
mod notices;
mod preferred_exhibitors;
mod registrations;
mod roster;
mod schedule;
mod settings;
mod sign_in;
mod support;
mod sync;
mod votes;
