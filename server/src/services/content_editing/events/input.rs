//! The editable fields of an event and their rules.

use jiff::tz::TimeZone;
use time::{Date, OffsetDateTime};
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::entities::enums::City;
use crate::entities::event;
use crate::error::AppError;
use crate::services::validation::{create_field_error, require_condition, require_no_errors};
use crate::values::short_code::{generate_short_code, normalise_short_code};

pub const DEFAULT_GEOFENCE_METERS: i32 = 300;
const MAX_SLUG_LENGTH: usize = 80;

pub fn get_city_time_zone(city: City) -> &'static str {
    match city {
        City::Sydney => "Australia/Sydney",
        City::Melbourne => "Australia/Melbourne",
        City::Brisbane => "Australia/Brisbane",
    }
}

#[derive(Clone, Debug, PartialEq, Validate)]
pub struct EventInput {
    #[validate(custom(function = validate_slug))]
    pub slug: String,
    #[validate(length(min = 1, max = 200, message = "Enter a name of up to 200 characters"))]
    pub name: String,
    pub city: City,
    #[validate(length(min = 1, max = 200, message = "Enter a venue of up to 200 characters"))]
    pub venue_name: String,
    pub start_date: Date,
    pub end_date: Date,
    #[validate(custom(function = validate_time_zone))]
    pub timezone: String,
    #[validate(custom(function = validate_latitude))]
    pub venue_lat: f64,
    #[validate(custom(function = validate_longitude))]
    pub venue_lng: f64,
    #[validate(range(min = 1, max = 100_000, message = "Enter a distance from 1 to 100,000 metres"))]
    pub geofence_meters: i32,
    pub voting_opens_at: OffsetDateTime,
    pub voting_closes_at: OffsetDateTime,
    /// `None` keeps the stored code, or generates one for a new event.
    #[validate(custom(function = validate_check_in_code))]
    pub check_in_code: Option<String>,
    #[validate(length(max = 200, message = "Use up to 200 characters"))]
    pub cpd_provider: String,
    pub is_published: bool,
}

fn validate_slug(slug: &str) -> Result<(), ValidationError> {
    let is_valid = (1..=MAX_SLUG_LENGTH).contains(&slug.len())
        && slug.bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-' | b'_'));
    require_condition(is_valid, "Use up to 80 lower-case letters, digits and hyphens, like sydney-2027")
}

fn validate_time_zone(name: &str) -> Result<(), ValidationError> {
    let is_valid = TimeZone::get(name).is_ok_and(|time_zone| !time_zone.is_unknown());
    require_condition(is_valid, "Enter a time zone, like Australia/Sydney")
}

// validator's `range` rule accepts NaN.
fn validate_latitude(degrees: f64) -> Result<(), ValidationError> {
    require_condition(degrees.abs() <= 90.0, "Enter a latitude from -90 to 90, like -33.875")
}

fn validate_longitude(degrees: f64) -> Result<(), ValidationError> {
    require_condition(degrees.abs() <= 180.0, "Enter a longitude from -180 to 180, like 151.199")
}

fn validate_check_in_code(code: &str) -> Result<(), ValidationError> {
    require_condition(
        normalise_short_code(code).is_some(),
        "Use eight letters and digits, without the letter U",
    )
}

impl EventInput {
    /// Checks the rules that need no query.
    pub fn check_fields(&self) -> Result<(), AppError> {
        let mut errors = self.validate().err().unwrap_or_default();
        if self.end_date < self.start_date {
            errors.add("end_date", create_field_error("Enter an end date on or after the start date"));
        }
        if self.voting_closes_at <= self.voting_opens_at {
            errors.add("voting_closes_at", create_field_error("Voting must close after it opens"));
        }
        require_no_errors(errors)
    }

    pub fn into_model(self, stored: Option<&event::Model>) -> event::Model {
        let check_in_code = (self.check_in_code.as_deref().and_then(normalise_short_code))
            .or_else(|| stored.map(|stored| stored.check_in_code.clone()))
            .unwrap_or_else(generate_short_code);
        // The lookup ignores case; clients receive the canonical spelling.
        let time_zone = TimeZone::get(&self.timezone).ok();
        let timezone = time_zone.as_ref().and_then(TimeZone::iana_name).map_or(self.timezone, str::to_owned);
        event::Model {
            id: stored.map_or_else(Uuid::now_v7, |stored| stored.id),
            slug: self.slug,
            name: self.name,
            city: self.city,
            venue_name: self.venue_name,
            start_date: self.start_date,
            end_date: self.end_date,
            timezone,
            venue_lat: self.venue_lat,
            venue_lng: self.venue_lng,
            geofence_meters: self.geofence_meters,
            voting_opens_at: self.voting_opens_at,
            voting_closes_at: self.voting_closes_at,
            winning_exhibitor_ids: stored.and_then(|stored| stored.winning_exhibitor_ids.clone()),
            check_in_code,
            cpd_provider: self.cpd_provider,
            is_published: self.is_published,
            revision: stored.map_or(0, |stored| stored.revision),
        }
    }
}

impl From<event::Model> for EventInput {
    fn from(event: event::Model) -> Self {
        Self {
            slug: event.slug,
            name: event.name,
            city: event.city,
            venue_name: event.venue_name,
            start_date: event.start_date,
            end_date: event.end_date,
            timezone: event.timezone,
            venue_lat: event.venue_lat,
            venue_lng: event.venue_lng,
            geofence_meters: event.geofence_meters,
            voting_opens_at: event.voting_opens_at,
            voting_closes_at: event.voting_closes_at,
            check_in_code: None,
            cpd_provider: event.cpd_provider,
            is_published: event.is_published,
        }
    }
}
