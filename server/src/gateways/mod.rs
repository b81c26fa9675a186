//! Access to systems outside the process.

pub mod change_notifications;
pub mod clock;
pub mod job_queue;
pub mod mail;
pub mod push_relay;
pub mod storage;
