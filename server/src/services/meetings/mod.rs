//! Meeting slots that exhibitor staff publish and attendees book.

mod announcements;
mod bookings;
mod cancellation;
mod listing;
mod publishing;

pub use announcements::announce_attendee_update;
pub use bookings::{book_slot, cancel_booking, delete_slot};
pub use cancellation::{
    cancel_attendee_meetings, cancel_exhibitor_meetings, cancel_meetings_outside_event,
    cancel_representative_meetings, cancel_user_meetings,
};
pub use listing::{Meeting, SlotView, list_meetings, list_slots};
pub use publishing::{SlotRun, publish_slot, publish_slot_run};
