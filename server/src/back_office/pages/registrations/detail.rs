//! One registration, with its badge and CPD attendance.

use askama::Template;
use axum::extract::State;

use super::DeskContext;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::labels::{Labelled, SelectOption};
use crate::back_office::display::qr_code::render_qr_code;
use crate::back_office::display::text;
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::enums::{RegistrationStatus, SessionStatus};
use crate::entities::{attendance, registration, session};
use crate::error::AppError;
use crate::services::attendance::get_earned_hours;
use crate::services::registration_desk::{self, Attendee};
use crate::services::{published_content, sign_in_codes};
use crate::state::AppState;
use crate::values::mobile;

#[derive(Template)]
#[template(path = "back_office/registrations/detail.html")]
struct DetailPage {
    shell: Shell,
    event: EventView,
    url: String,
    registration: registration::Model,
    email: String,
    is_locked_out: bool,
    qr_code: String,
    history: Vec<(attendance::Model, session::Model)>,
    session_options: Vec<SelectOption>,
    /// Adds attendance.
    form: Form,
}

impl DetailPage {
    fn sum_earned_hours(&self) -> f64 {
        let counted = self.history.iter().filter(|(record, _)| record.voided_at.is_none());
        // `sum` of no items is -0.0, which would be displayed with its sign.
        counted.fold(0.0, |total, (_, session)| total + get_earned_hours(session))
    }
}

pub async fn show_registration(State(state): State<AppState>, shell: Shell, desk: DeskContext) -> PageResult {
    render_registration(&state, shell, desk, Form::default()).await
}

pub(super) async fn render_registration(
    state: &AppState,
    shell: Shell,
    desk: DeskContext,
    form: Form,
) -> PageResult {
    let url = desk.get_url();
    let DeskContext { event, attendee: Attendee { registration, email } } = desk;
    let page = DetailPage {
        is_locked_out: sign_in_codes::is_locked_out(&state.db, &email, state.clock.now()).await?,
        qr_code: render_qr_code(&registration.badge_token)?,
        history: registration_desk::list_attendance_history(&state.db, registration.id).await?,
        session_options: list_session_options(state, &event).await?,
        shell,
        event,
        url,
        registration,
        email,
        form,
    };
    render_page_with_status(page.form.status, page)
}

async fn list_session_options(state: &AppState, event: &EventView) -> Result<Vec<SelectOption>, AppError> {
    let sessions = published_content::list_sessions(&state.db, event.id).await?;
    sessions
        .iter()
        .filter(|session| session.status == SessionStatus::Scheduled)
        .map(|session| {
            let label = format!("{} · {}", event.format_day_and_time(&session.starts_at)?, session.title);
            Ok(SelectOption::new(session.id, label))
        })
        .collect()
}
