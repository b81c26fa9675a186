//! Evidence that an attendee who checks themselves in is at the venue.

use crate::entities::event;
use crate::error::AppError;
use crate::values::short_code::normalise_short_code;

const EARTH_RADIUS_METERS: f64 = 6_371_000.0;

pub enum PresenceProof {
    VenueCode(String),
    Location { latitude: f64, longitude: f64 },
}

impl PresenceProof {
    pub(super) fn verify_presence(&self, event: &event::Model) -> Result<(), AppError> {
        match self {
            Self::VenueCode(code) => verify_venue_code(event, code),
            Self::Location { latitude, longitude } => verify_location(event, *latitude, *longitude),
        }
    }
}

fn verify_venue_code(event: &event::Model, code: &str) -> Result<(), AppError> {
    if normalise_short_code(code).is_some_and(|code| code == event.check_in_code) {
        return Ok(());
    }
    let message = "That is not this event's check-in code. Look for it on the signs at the entrance.";
    Err(AppError::unprocessable("wrong_check_in_code", message))
}

fn verify_location(event: &event::Model, latitude: f64, longitude: f64) -> Result<(), AppError> {
    if latitude.abs() > 90.0 {
        return Err(AppError::invalid_field("latitude", "Latitude must be between -90 and 90"));
    }
    if longitude.abs() > 180.0 {
        return Err(AppError::invalid_field("longitude", "Longitude must be between -180 and 180"));
    }
    let meters = calculate_distance_meters((latitude, longitude), (event.venue_lat, event.venue_lng));
    if meters <= f64::from(event.geofence_meters) {
        return Ok(());
    }
    let distance = format_distance(meters);
    let message =
        format!("You are {distance} from {}. Move closer, or scan the venue code.", event.venue_name);
    Err(AppError::unprocessable("outside_geofence", message))
}

/// Returns the haversine distance between two `(latitude, longitude)` pairs in degrees.
fn calculate_distance_meters((from_lat, from_lng): (f64, f64), (to_lat, to_lng): (f64, f64)) -> f64 {
    let calculate_haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let haversine = calculate_haversine(to_lat - from_lat)
        + from_lat.to_radians().cos() * to_lat.to_radians().cos() * calculate_haversine(to_lng - from_lng);
    // Rounding can put antipodal points just above 1, outside the domain of `asin`.
    2.0 * EARTH_RADIUS_METERS * haversine.sqrt().min(1.0).asin()
}

fn format_distance(meters: f64) -> String {
    match meters {
        ..1_000.0 => format!("{meters:.0} m"),
        ..10_000.0 => format!("{:.1} km", meters / 1_000.0),
        _ => format!("{:.0} km", meters / 1_000.0),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn calculate_distance_meters_matches_sydney_to_melbourne() {
        let meters = calculate_distance_meters((-33.8688, 151.2093), (-37.8136, 144.9631));

        assert_eq!(format_distance(meters), "713 km");
    }

    #[test]
    fn calculate_distance_meters_crosses_antimeridian() {
        let meters = calculate_distance_meters((0.0, 179.99), (0.0, -179.99));

        assert_eq!(format_distance(meters), "2.2 km");
    }
}
