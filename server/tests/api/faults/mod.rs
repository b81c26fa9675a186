//! Failures of the server process and of the services that it depends on.

mod backups;
mod database_outages;
mod deletion_races;
mod delivery_outages;
mod deployment;
mod logging;
mod migrations;
mod server_process;
mod signals;
mod smtp_sink;
mod tcp_proxy;
