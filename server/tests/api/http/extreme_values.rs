//! Values that are well-formed, but at the limits of what Rust, jiff or PostgreSQL can represent.

use axum_test::TestResponse;
use serde_json::json;

use super::scenario::{Caller, Scenario};
use crate::support::{TestApp, assert_field_error};

const EXTREME_INSTANTS: [&str; 8] = [
    "0000-01-01T00:00:00+23:59",
    "0000-01-01T00:15:00+23:59",
    // Sydney's offset was +10:04:52.
    "1800-01-01T00:00:00Z",
    "2016-12-31T23:59:60Z",
    "2027-03-18T21:00:00.999999999999+23:59",
    "9999-12-31T23:59:59Z",
    "9999-12-31T23:45:00-23:59",
    "9999-12-31T23:59:59.999999999-23:59",
];

#[track_caller]
fn assert_accepted_or_unprocessable(response: &TestResponse, input: &str) {
    assert!(matches!(response.status_code().as_u16(), 200 | 422), "{input}: {}", response.text());
}

#[tokio::test]
async fn extreme_scan_time_gives_no_server_error() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let scans = [
        (Caller::KioskStaff, "POST /checkins"),
        (Caller::KioskStaff, "POST /attendance"),
        (Caller::ExhibitorStaff, "POST /connections"),
    ];

    for (caller, route) in scans {
        for instant in EXTREME_INSTANTS {
            let response = scenario.create_request(caller, route, json!({ "occurredAt": instant })).await;

            assert_accepted_or_unprocessable(&response, &format!("{route} at {instant}"));
        }
    }
}

#[tokio::test]
async fn extreme_meeting_period_is_rejected() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;

    for route in ["POST /exhibitors/{id}/meeting-slots", "POST /exhibitors/{id}/meeting-slot-runs"] {
        for starts_at in EXTREME_INSTANTS {
            for ends_at in EXTREME_INSTANTS {
                let period = json!({ "startsAt": starts_at, "endsAt": ends_at });

                let response = scenario.create_request(Caller::ExhibitorStaff, route, period).await;

                assert_eq!(response.status_code(), 422, "{route} from {starts_at} to {ends_at}");
            }
        }
    }
}

#[tokio::test]
async fn extreme_slot_length_is_rejected() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let route = "POST /exhibitors/{id}/meeting-slot-runs";

    for length in [json!(i32::MIN), json!(i32::MAX), json!(u64::MAX), json!(f64::MAX)] {
        let response =
            scenario.create_request(Caller::ExhibitorStaff, route, json!({ "lengthMinutes": length })).await;

        assert_field_error(&response, "lengthMinutes");
    }
}

#[tokio::test]
async fn extreme_location_is_rejected() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let venue_antipode = (33.875, -28.801);

    for (latitude, longitude) in [venue_antipode, (90.0, 180.0), (f64::MAX, f64::MIN), (-33.875, 511.199)] {
        let location = json!({ "method": "geofence", "latitude": latitude, "longitude": longitude });

        let response = scenario.create_request(Caller::Owner, "POST /checkins", location).await;

        assert_eq!(response.status_code(), 422, "{latitude}, {longitude}");
    }
}
