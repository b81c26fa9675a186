//! The buttons on a registration's page.

use axum::extract::State;
use axum::response::Response;
use uuid::Uuid;

use super::DeskContext;
use super::detail::render_registration;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::Shell;
use crate::back_office::flash::{redirect_with_outcome, redirect_with_success};
use crate::back_office::form::Form;
use crate::back_office::pages::lockouts::LOCKOUT_CLEARED_MESSAGE;
use crate::back_office::response::PageResult;
use crate::error::AppError;
use crate::services::check_ins::{self, AttendeeKey};
use crate::services::{attendance, registration_desk, sign_in_codes};
use crate::state::AppState;

pub async fn check_in_attendee(
    State(state): State<AppState>,
    desk: DeskContext,
    _: VerifiedForm,
) -> Response {
    let key = AttendeeKey::RegistrationId(desk.attendee.registration.id);
    let outcome = check_ins::check_in_attendee(&state.db, &desk.event, &key, None, state.clock.now()).await;
    redirect_with_outcome(&desk.get_url(), outcome, "Checked in.")
}

pub async fn cancel_registration(
    State(state): State<AppState>,
    desk: DeskContext,
    _: VerifiedForm,
) -> Response {
    let registration = &desk.attendee.registration;
    let outcome = registration_desk::cancel_registration(&state.db, registration, state.clock.now()).await;
    redirect_with_outcome(&desk.get_url(), outcome, "Registration cancelled. Its badge no longer works.")
}

pub async fn reinstate_registration(
    State(state): State<AppState>,
    desk: DeskContext,
    _: VerifiedForm,
) -> Response {
    let registration = &desk.attendee.registration;
    let outcome = registration_desk::reinstate_registration(&state.db, registration, state.clock.now()).await;
    redirect_with_outcome(&desk.get_url(), outcome, "Registered again, with a new badge.")
}

pub async fn reissue_badge(State(state): State<AppState>, desk: DeskContext, _: VerifiedForm) -> Response {
    let outcome =
        registration_desk::reissue_badge(&state.db, &desk.attendee.registration, state.clock.now()).await;
    redirect_with_outcome(&desk.get_url(), outcome, "New badge issued. The old one no longer works.")
}

pub async fn clear_lockout(State(state): State<AppState>, desk: DeskContext, _: VerifiedForm) -> Response {
    let outcome = sign_in_codes::clear_lockout(&state.db, &desk.attendee.email).await;
    redirect_with_outcome(&desk.get_url(), outcome, LOCKOUT_CLEARED_MESSAGE)
}

pub async fn add_attendance(
    State(state): State<AppState>,
    shell: Shell,
    desk: DeskContext,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_attendance(&state, desk.attendee.registration.id, &form).await {
        Ok(()) => Ok(redirect_with_success(&desk.get_url(), "Attendance added.")),
        Err(error) => render_registration(&state, shell, desk, form.with_error(error)).await,
    }
}

pub async fn void_attendance(
    State(state): State<AppState>,
    desk: DeskContext,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let registration_id = desk.attendee.registration.id;
    let (session_id, reason) = (form.read_id("sessionId")?, form.read_text("reason")?);
    let outcome =
        attendance::void_attendance(&state.db, registration_id, session_id, &reason, state.clock.now()).await;
    Ok(redirect_with_outcome(&desk.get_url(), outcome, "Attendance voided."))
}

async fn save_attendance(state: &AppState, registration_id: Uuid, form: &Form) -> Result<(), AppError> {
    let (session_id, reason) = (form.read_id("sessionId")?, form.read_text("reason")?);
    attendance::add_attendance(&state.db, registration_id, session_id, &reason, state.clock.now()).await
}
