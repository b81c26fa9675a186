//! The form that creates or edits an event.

use askama::Template;
use axum::extract::State;
use jiff::tz::TimeZone;
use sea_orm::ActiveEnum;

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::labels::Labelled;
use crate::back_office::flash::redirect_with_success;
use crate::back_office::form::{Form, VERSION_FIELD};
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::enums::City;
use crate::entities::event;
use crate::error::AppError;
use crate::services::content_editing::{
    self, DEFAULT_GEOFENCE_METERS, EventInput, calculate_event_version, get_city_time_zone,
};
use crate::state::AppState;
use crate::values::date_time::{parse_date, parse_instant};

/// The value of an `<input type="datetime-local">`.
const DATE_TIME_INPUT_PATTERN: &str = "%Y-%m-%dT%H:%M:%S";

#[derive(Template)]
#[template(path = "back_office/events/new.html")]
struct NewEventPage {
    shell: Shell,
    form: Form,
}

#[derive(Template)]
#[template(path = "back_office/events/settings.html")]
struct SettingsPage {
    shell: Shell,
    event: EventView,
    form: Form,
}

pub async fn show_new_form(shell: Shell) -> PageResult {
    let form = Form::default().with_value("geofenceMeters", DEFAULT_GEOFENCE_METERS);
    render_page_with_status(form.status, NewEventPage { shell, form })
}

pub async fn create_event(
    State(state): State<AppState>,
    shell: Shell,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_event(&state, &form, None).await {
        Ok(event) => {
            Ok(redirect_with_success(&EventView(event).get_url("/dashboard"), "Event created as a draft."))
        }
        Err(error) => {
            let form = form.with_error(error);
            render_page_with_status(form.status, NewEventPage { shell, form })
        }
    }
}

pub async fn show_edit_form(shell: Shell, event: EventView) -> PageResult {
    let form = Form::default()
        .with_value(VERSION_FIELD, calculate_event_version(&event))
        .with_value("name", &event.name)
        .with_value("slug", &event.slug)
        .with_value("city", event.city.to_value())
        .with_value("startDate", event.start_date)
        .with_value("endDate", event.end_date)
        .with_value("venueName", &event.venue_name)
        .with_value("venueLat", event.venue_lat)
        .with_value("venueLng", event.venue_lng)
        .with_value("geofenceMeters", event.geofence_meters)
        .with_value("votingOpensAt", event.format_instant(&event.voting_opens_at, DATE_TIME_INPUT_PATTERN)?)
        .with_value("votingClosesAt", event.format_instant(&event.voting_closes_at, DATE_TIME_INPUT_PATTERN)?)
        .with_value("cpdProvider", &event.cpd_provider);
    render_page_with_status(form.status, SettingsPage { shell, event, form })
}

pub async fn update_event(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_event(&state, &form, Some(&event)).await {
        Ok(_) => Ok(redirect_with_success(&event.get_url("/settings"), "Event saved.")),
        Err(error) => {
            let form = form.with_edit_error(error, calculate_event_version(&event));
            render_page_with_status(form.status, SettingsPage { shell, event, form })
        }
    }
}

async fn save_event(
    state: &AppState,
    form: &Form,
    stored: Option<&event::Model>,
) -> Result<event::Model, AppError> {
    let (input, now) = (read_input(form, stored)?, state.clock.now());
    match stored {
        Some(stored) => {
            content_editing::update_event(&state.db, stored.id, form.get_expected_version(), input, now).await
        }
        None => content_editing::create_event(&state.db, input, now).await,
    }
}

fn read_input(form: &Form, stored: Option<&event::Model>) -> Result<EventInput, AppError> {
    let city = form.read_choice("city")?;
    // An import can set another time zone, which then stays until the city changes.
    let timezone = stored
        .filter(|stored| stored.city == city)
        .map_or(get_city_time_zone(city), |stored| &stored.timezone);
    let time_zone = TimeZone::get(timezone).map_err(AppError::internal)?;
    Ok(EventInput {
        slug: form.read_text("slug")?,
        name: form.read_text("name")?,
        city,
        venue_name: form.read_text("venueName")?,
        start_date: form.parse_field("startDate", parse_date)?,
        end_date: form.parse_field("endDate", parse_date)?,
        timezone: timezone.to_owned(),
        venue_lat: form.read_decimal("venueLat")?,
        venue_lng: form.read_decimal("venueLng")?,
        geofence_meters: form.read_integer("geofenceMeters")?,
        voting_opens_at: form.parse_field("votingOpensAt", |value| parse_instant(value, &time_zone))?,
        voting_closes_at: form.parse_field("votingClosesAt", |value| parse_instant(value, &time_zone))?,
        check_in_code: None,
        cpd_provider: form.read_text("cpdProvider")?,
        is_published: stored.is_some_and(|stored| stored.is_published),
    })
}
