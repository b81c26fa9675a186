//! The registration desk.

pub mod actions;
pub mod detail;
pub mod exports;
pub mod forms;
pub mod list;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::back_office::context::{EventView, RowPath};
use crate::back_office::response::PageError;
use crate::services::registration_desk::{self, Attendee};
use crate::state::AppState;

/// The event and registration that the route names.
pub struct DeskContext {
    event: EventView,
    attendee: Attendee,
}

impl DeskContext {
    fn get_url(&self) -> String {
        get_registration_url(&self.event, self.attendee.registration.id)
    }
}

impl FromRequestParts<AppState> for DeskContext {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, PageError> {
        let event = EventView::from_request_parts(parts, state).await?;
        let RowPath { id } = RowPath::from_request_parts(parts, state).await?;
        Ok(Self { attendee: registration_desk::get_attendee(&state.db, event.id, id).await?, event })
    }
}

fn get_registration_url(event: &EventView, registration_id: Uuid) -> String {
    event.get_url(format!("/registrations/{registration_id}"))
}
