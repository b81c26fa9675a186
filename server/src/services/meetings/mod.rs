//! Meeting slots that exhibitor staff publish and attendees book.

mod announcements;
mod cancellation;

pub use cancellation::{
    cancel_attendee_meetings, cancel_exhibitor_meetings, cancel_meetings_outside_event,
    cancel_representative_meetings, cancel_user_meetings,
};
