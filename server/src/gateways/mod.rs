//! Access to systems outside the process.

pub mod clock;
pub mod mail;
pub mod storage;
