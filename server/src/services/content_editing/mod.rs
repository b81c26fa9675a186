//! Creating, editing and deleting events and their content, for the back office and the importer.

mod events;
mod exhibitors;
mod rows;
mod sessions;
mod speakers;
mod sponsors;

pub use events::{
    DEFAULT_GEOFENCE_METERS, EventInput, calculate_event_version, create_event, get_city_time_zone,
    insert_event, rotate_check_in_code, save_event, set_event_published, update_event,
};
pub use exhibitors::{ExhibitorInput, delete_exhibitor, withdraw_exhibitor};
pub use rows::{
    ContentEntity, ContentInput, ModelOf, RowEdit, RowIdentity, create_content, get_content, list_content,
    require_references, save_rows, update_content,
};
pub use sessions::{SessionInput, cancel_session, delete_session};
pub use speakers::{SpeakerInput, delete_speaker};
pub use sponsors::{SponsorInput, delete_sponsor};
