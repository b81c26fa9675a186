use std::collections::{BTreeMap, HashMap};

use jiff::tz::TimeZone;
use sea_orm::sea_query::LockType;
use sea_orm::{
    ActiveEnum, ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
    QueryTrait,
};
use time::{Date, OffsetDateTime, Time};
use uuid::Uuid;

use crate::entities::enums::City;
use crate::entities::event;
use crate::error::AppError;
use crate::import::cell::{Cell, ParseResult};
use crate::import::report::{ImportReport, ReportRow};
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_change::ContentChange;
use crate::services::content_editing::{self, DEFAULT_GEOFENCE_METERS, EventInput, get_city_time_zone};
use crate::services::event_time::get_time_zone;
use crate::values::date_time::format_instant;

pub const COLUMNS: &[Column] = &[
    Column::required("slug"),
    Column::required("name"),
    Column::required("city"),
    Column::required("venue_name"),
    Column::required("start_date"),
    Column::required("end_date"),
    Column::required("venue_lat"),
    Column::required("venue_lng"),
    Column::required("voting_opens_at"),
    Column::required("voting_closes_at"),
    Column::optional("timezone"),
    Column::optional("geofence_meters"),
    Column::optional("check_in_code"),
    Column::optional("cpd_provider"),
    Column::optional("published"),
];

pub async fn import_events(
    transaction: &DatabaseTransaction,
    rows: Vec<Row>,
    now: OffsetDateTime,
) -> Result<ImportReport, AppError> {
    // Locking in order of id prevents a deadlock between two imports.
    let query = event::Entity::find().order_by_asc(event::Column::Id).lock(LockType::NoKeyUpdate);
    let mut unmatched_events: BTreeMap<String, event::Model> =
        query.all(transaction).await?.into_iter().map(|event| (event.slug.clone(), event)).collect();

    let mut report = ImportReport::default();
    let mut row_numbers_by_slug = HashMap::new();
    for mut row in rows {
        let slug = row.get_text("slug").to_lowercase();
        row.require_unique_value("slug", slug.clone(), &mut row_numbers_by_slug);
        let stored = unmatched_events.remove(&slug);
        let mut input = stored.clone().map_or_else(|| create_default_input(slug), EventInput::from);
        read_fields(&mut row, &mut input);
        row.record_field_errors(input.check_fields())?;

        if row.errors.is_empty() {
            let result = save_input(transaction, stored.as_ref(), input, now).await;
            if let Some(event) = row.record_field_errors(result)? {
                let before = stored.as_ref().map(format_event).transpose()?;
                let after = format_event(&event)?;
                report.record_row(
                    ReportRow { row_number: row.number, label: event.name },
                    COLUMNS,
                    before,
                    after,
                );
            }
        }
        report.errors.append(&mut row.errors);
    }
    report.missing = unmatched_events.into_values().map(|event| event.name).collect();
    Ok(report)
}

pub async fn export_events(
    transaction: &DatabaseTransaction,
    event_id: Option<Uuid>,
) -> Result<Vec<Vec<String>>, AppError> {
    let query = event::Entity::find()
        .apply_if(event_id, |query, id| query.filter(event::Column::Id.eq(id)))
        .order_by_asc(event::Column::StartDate)
        .order_by_asc(event::Column::Slug);
    query.all(transaction).await?.iter().map(format_event).collect()
}

/// The dates span the widest range, so that an invalid cell causes no second error in another column.
fn create_default_input(slug: String) -> EventInput {
    EventInput {
        slug,
        name: String::new(),
        city: City::Sydney,
        venue_name: String::new(),
        start_date: Date::MIN,
        end_date: Date::MAX,
        timezone: String::new(),
        venue_lat: 0.0,
        venue_lng: 0.0,
        geofence_meters: DEFAULT_GEOFENCE_METERS,
        voting_opens_at: Date::MIN.midnight().assume_utc(),
        voting_closes_at: Date::MAX.midnight().assume_utc(),
        check_in_code: None,
        cpd_provider: String::new(),
        is_published: true,
    }
}

fn read_fields(row: &mut Row, input: &mut EventInput) {
    row.read_text("name", &mut input.name);
    row.read_value("city", &mut input.city, Cell::parse_enum);
    row.read_text("venue_name", &mut input.venue_name);
    row.read_value("start_date", &mut input.start_date, Cell::parse_date);
    row.read_value("end_date", &mut input.end_date, Cell::parse_date);
    row.read_value("venue_lat", &mut input.venue_lat, Cell::parse_decimal);
    row.read_value("venue_lng", &mut input.venue_lng, Cell::parse_decimal);
    row.read_value("timezone", &mut input.timezone, Cell::parse_text);
    if input.timezone.is_empty() {
        input.timezone = get_city_time_zone(input.city).to_owned();
    }
    // `check_fields` rejects an unknown zone; UTC only lets the voting columns be checked too.
    let time_zone = TimeZone::get(&input.timezone).unwrap_or(TimeZone::UTC);
    row.read_value("voting_opens_at", &mut input.voting_opens_at, |cell| cell.parse_instant(&time_zone));
    row.read_value("voting_closes_at", &mut input.voting_closes_at, |cell| parse_deadline(cell, &time_zone));
    row.read_value("geofence_meters", &mut input.geofence_meters, Cell::parse_integer);
    input.check_in_code = row.parse_cell("check_in_code", Cell::parse_text);
    row.read_text("cpd_provider", &mut input.cpd_provider);
    row.read_value("published", &mut input.is_published, Cell::parse_boolean);
}

/// A spreadsheet stores a date alone as the start of that day, which would close voting a day early.
fn parse_deadline(cell: &Cell, time_zone: &TimeZone) -> ParseResult<OffsetDateTime> {
    if matches!(cell, Cell::DateTime(date_time) if date_time.time() == Time::MIDNIGHT) {
        return Err("Add a time to the date, like 5:00 pm or 11:59 pm".into());
    }
    cell.parse_instant(time_zone)
}

async fn save_input(
    transaction: &DatabaseTransaction,
    stored: Option<&event::Model>,
    input: EventInput,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    let Some(stored) = stored else {
        return content_editing::insert_event(transaction, input, now).await;
    };
    let change = ContentChange::begin(transaction, stored.id, now).await?;
    content_editing::save_event(change, input).await.map_err(|error| match error {
        AppError::Unprocessable { code: "event_has_check_ins", message } => {
            AppError::invalid_field("published", message)
        }
        other => other,
    })
}

fn format_event(event: &event::Model) -> Result<Vec<String>, AppError> {
    let time_zone = get_time_zone(event)?;
    Ok(vec![
        event.slug.clone(),
        event.name.clone(),
        event.city.to_value(),
        event.venue_name.clone(),
        event.start_date.to_string(),
        event.end_date.to_string(),
        event.venue_lat.to_string(),
        event.venue_lng.to_string(),
        format_instant(event.voting_opens_at, &time_zone),
        format_instant(event.voting_closes_at, &time_zone),
        event.timezone.clone(),
        event.geofence_meters.to_string(),
        event.check_in_code.clone(),
        event.cpd_provider.clone(),
        if event.is_published { "yes" } else { "no" }.to_owned(),
    ])
}
