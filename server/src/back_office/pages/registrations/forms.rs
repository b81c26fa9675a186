//! Registering a walk-in, and correcting a registration's details.

use askama::Template;
use axum::extract::State;
use sea_orm::ActiveEnum;

use super::{DeskContext, get_registration_url};
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::labels::Labelled;
use crate::back_office::flash::redirect_with_success;
use crate::back_office::form::{Form, VERSION_FIELD};
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::enums::{AustralianState, JobRole};
use crate::entities::registration;
use crate::error::AppError;
use crate::services::registration_desk::{self, calculate_version};
use crate::services::registrations::{RegistrationDetails, RegistrationUpdate};
use crate::state::AppState;
use crate::values::mobile::format_mobile;

#[derive(Template)]
#[template(path = "back_office/registrations/form.html")]
struct FormPage {
    shell: Shell,
    event: EventView,
    is_walk_in: bool,
    back_url: String,
    form: Form,
}

pub async fn show_walk_in_form(shell: Shell, event: EventView) -> PageResult {
    render_walk_in_form(shell, event, Form::default())
}

pub async fn register_walk_in(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_walk_in(&state, &event, &form).await {
        Ok(registration) => {
            let url = get_registration_url(&event, registration.id);
            Ok(redirect_with_success(&url, "Registered. Next, check them in and print their badge."))
        }
        Err(error) => render_walk_in_form(shell, event, form.with_error(error)),
    }
}

pub async fn show_edit_form(shell: Shell, desk: DeskContext) -> PageResult {
    let registration = &desk.attendee.registration;
    let form = Form::default()
        .with_value("firstName", &registration.first_name)
        .with_value("lastName", &registration.last_name)
        .with_value("jobRole", registration.job_role.to_value())
        .with_value("company", &registration.company)
        .with_value("state", registration.state.to_value())
        .with_value("mobile", format_mobile(&registration.mobile))
        .with_values("cpdNumber", &registration.cpd_number)
        .with_value(VERSION_FIELD, calculate_version(registration));
    render_edit_form(shell, desk, form)
}

pub async fn correct_details(
    State(state): State<AppState>,
    shell: Shell,
    desk: DeskContext,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_details(&state, &desk.attendee.registration, &form).await {
        Ok(()) => Ok(redirect_with_success(&desk.get_url(), "Details saved.")),
        Err(error) => {
            let form = form.with_edit_error(error, calculate_version(&desk.attendee.registration));
            render_edit_form(shell, desk, form)
        }
    }
}

async fn save_walk_in(
    state: &AppState,
    event: &EventView,
    form: &Form,
) -> Result<registration::Model, AppError> {
    let (email, details) = (form.read_email("email")?, read_details(form)?);
    registration_desk::register_walk_in(&state.db, event.id, &email, details, state.clock.now()).await
}

async fn save_details(
    state: &AppState,
    registration: &registration::Model,
    form: &Form,
) -> Result<(), AppError> {
    let details = read_details(form)?;
    let update = RegistrationUpdate {
        first_name: Some(details.first_name),
        last_name: Some(details.last_name),
        job_role: Some(details.job_role),
        company: Some(details.company),
        state: Some(details.state),
        mobile: Some(details.mobile),
        cpd_number: Some(details.cpd_number),
    };
    let version = form.get_expected_version();
    registration_desk::correct_details(&state.db, registration, version, update, state.clock.now()).await
}

fn read_details(form: &Form) -> Result<RegistrationDetails, AppError> {
    Ok(RegistrationDetails {
        first_name: form.read_text("firstName")?,
        last_name: form.read_text("lastName")?,
        job_role: form.read_choice("jobRole")?,
        company: form.read_text("company")?,
        state: form.read_choice("state")?,
        mobile: form.read_text("mobile")?,
        cpd_number: form.read_optional("cpdNumber", Form::read_text)?,
    })
}

fn render_walk_in_form(shell: Shell, event: EventView, form: Form) -> PageResult {
    let back_url = event.get_url("/registrations");
    render_page_with_status(form.status, FormPage { shell, event, is_walk_in: true, back_url, form })
}

fn render_edit_form(shell: Shell, desk: DeskContext, form: Form) -> PageResult {
    let back_url = desk.get_url();
    render_page_with_status(
        form.status,
        FormPage { shell, event: desk.event, is_walk_in: false, back_url, form },
    )
}
