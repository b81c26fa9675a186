mod booking;
mod cancellation;
mod fixture;
mod indirect_cancellation;
mod listing;
mod publishing;
mod runs;
mod schedule;
