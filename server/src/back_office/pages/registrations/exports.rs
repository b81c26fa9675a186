//! CSV downloads of registrations and attendance.

use std::collections::HashMap;

use axum::extract::State;
use time::OffsetDateTime;
use tokio::task::spawn_blocking;

use crate::back_office::context::EventView;
use crate::back_office::display::labels::Labelled;
use crate::back_office::response::{PageResult, create_csv_download};
use crate::entities::{attendance, session};
use crate::error::AppError;
use crate::services::attendance::get_earned_hours;
use crate::services::published_content;
use crate::services::registration_desk::{self, Attendee};
use crate::state::AppState;
use crate::values::mobile::format_mobile;
use crate::values::spreadsheet_text::write_csv;

const REGISTRATION_HEADER: &[&str] = &[
    "first_name",
    "last_name",
    "email",
    "mobile",
    "job_role",
    "company",
    "state",
    "cpd_number",
    "status",
    "registered_at",
    "checked_in_at",
];
const ATTENDANCE_HEADER: &[&str] = &[
    "session",
    "session_starts_at",
    "session_status",
    "first_name",
    "last_name",
    "email",
    "cpd_number",
    "cpd_hours",
    "cpd_category",
    "recorded_at",
    "voided_at",
    "reason",
];

pub async fn export_registrations(State(state): State<AppState>, event: EventView) -> PageResult {
    let attendees = registration_desk::list_attendees(&state.db, event.id).await?;
    let file_stem = format!("{}-registrations", event.slug);
    let create_rows =
        move || attendees.into_iter().map(|attendee| create_registration_row(&event, attendee)).collect();
    create_export(&file_stem, REGISTRATION_HEADER, create_rows).await
}

pub async fn export_attendance(State(state): State<AppState>, event: EventView) -> PageResult {
    // Records are read first, so only an account that is deleted in between can lack its attendee.
    let records = registration_desk::list_event_attendance(&state.db, event.id).await?;
    let attendees = registration_desk::list_attendees(&state.db, event.id).await?;
    let sessions = published_content::list_sessions(&state.db, event.id).await?;
    let file_stem = format!("{}-attendance", event.slug);
    let create_rows = move || {
        let attendees: HashMap<_, _> =
            attendees.iter().map(|attendee| (attendee.registration.id, attendee)).collect();
        let sessions: HashMap<_, _> = sessions.iter().map(|session| (session.id, session)).collect();
        let create_row = |record: attendance::Model| {
            let (session, attendee) =
                (sessions.get(&record.session_id)?, attendees.get(&record.registration_id)?);
            Some(create_attendance_row(&event, session, attendee, record))
        };
        records.into_iter().filter_map(create_row).collect()
    };
    create_export(&file_stem, ATTENDANCE_HEADER, create_rows).await
}

/// Runs on a blocking thread, because formatting a large event would delay other requests.
async fn create_export(
    file_stem: &str,
    header: &'static [&'static str],
    create_rows: impl FnOnce() -> Result<Vec<Vec<String>>, AppError> + Send + 'static,
) -> PageResult {
    let content = spawn_blocking(|| create_rows().map(|rows| write_csv(header, rows))).await;
    Ok(create_csv_download(file_stem, content.map_err(AppError::internal)??))
}

fn create_registration_row(
    event: &EventView,
    Attendee { registration, email }: Attendee,
) -> Result<Vec<String>, AppError> {
    Ok(vec![
        registration.first_name,
        registration.last_name,
        email,
        format_mobile(&registration.mobile),
        registration.job_role.get_label(),
        registration.company,
        registration.state.get_label(),
        registration.cpd_number.unwrap_or_default(),
        registration.status.get_label(),
        format_time_cell(event, Some(registration.created_at))?,
        format_time_cell(event, registration.checked_in_at)?,
    ])
}

fn create_attendance_row(
    event: &EventView,
    session: &session::Model,
    Attendee { registration, email }: &Attendee,
    record: attendance::Model,
) -> Result<Vec<String>, AppError> {
    let hours = if record.voided_at.is_some() { 0.0 } else { get_earned_hours(session) };
    Ok(vec![
        session.title.clone(),
        format_time_cell(event, Some(session.starts_at))?,
        session.status.get_label(),
        registration.first_name.clone(),
        registration.last_name.clone(),
        email.clone(),
        registration.cpd_number.clone().unwrap_or_default(),
        hours.to_string(),
        session.cpd_category.map(|category| category.get_label()).unwrap_or_default(),
        format_time_cell(event, Some(record.recorded_at))?,
        format_time_cell(event, record.voided_at)?,
        record.adjustment_reason.unwrap_or_default(),
    ])
}

fn format_time_cell(event: &EventView, instant: Option<OffsetDateTime>) -> Result<String, AppError> {
    instant.map_or(Ok(String::new()), |instant| event.format_instant(&instant, "%Y-%m-%d %H:%M"))
}
