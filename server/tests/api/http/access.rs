//! Who may call each API route.

use std::collections::BTreeSet;

use axum::http::StatusCode;
use axum_test::TestResponse;
use cuspid_server::router::create_openapi_document;
use serde_json::{Value, json};

use self::Access::*;
use super::scenario::Caller::{self, *};
use super::scenario::Scenario;
use crate::support::TestApp;

/// From `SignedIn` on, a route responds with 401 to a caller without a valid token.
#[derive(Clone, Copy)]
enum Access {
    Public,
    /// Needs no `Authorization` header, but rejects an invalid one.
    OptionalToken,
    SignedIn,
    /// Other signed-in callers get 403.
    RestrictedTo(&'static [Caller]),
    /// Other signed-in callers get 404.
    VisibleTo(&'static [Caller]),
}

const ATTENDEES: &[Caller] = &[Owner, OtherAttendee];
const ATTENDEES_AND_STAFF: &[Caller] =
    &[Owner, OtherAttendee, KioskStaff, ExhibitorStaff, OtherExhibitorStaff];

const ROUTE_ACCESS: &[(&str, Access)] = &[
    ("GET /health", Public),
    ("GET /images/{key}", Public),
    ("POST /auth/code", Public),
    ("POST /auth/verify", Public),
    ("DELETE /auth/session", SignedIn),
    ("DELETE /account", SignedIn),
    ("GET /me", SignedIn),
    ("GET /settings", SignedIn),
    ("PUT /settings", SignedIn),
    ("GET /events", SignedIn),
    ("GET /events/{id}/sessions", SignedIn),
    ("GET /events/{id}/speakers", SignedIn),
    ("GET /events/{id}/exhibitors", SignedIn),
    ("GET /events/{id}/sponsors", SignedIn),
    ("GET /sync", SignedIn),
    // The socket sends nothing until it has received a valid token.
    ("GET /live", OptionalToken),
    ("GET /registrations", SignedIn),
    ("POST /registrations", SignedIn),
    ("PATCH /registrations/{id}", VisibleTo(&[Owner])),
    ("DELETE /registrations/{id}", VisibleTo(&[Owner])),
    ("GET /schedule", SignedIn),
    ("PUT /schedule/{sessionId}", SignedIn),
    ("DELETE /schedule/{sessionId}", SignedIn),
    ("GET /preferred", SignedIn),
    ("PUT /preferred/{exhibitorId}", SignedIn),
    ("DELETE /preferred/{exhibitorId}", SignedIn),
    ("GET /votes", SignedIn),
    ("PUT /votes", RestrictedTo(ATTENDEES)),
    // With the method `kiosk`. The other methods check in only the caller.
    ("POST /checkins", RestrictedTo(&[KioskStaff])),
    ("GET /attendance", SignedIn),
    ("POST /attendance", RestrictedTo(&[KioskStaff])),
    ("GET /events/{id}/roster", RestrictedTo(&[KioskStaff])),
    ("GET /badges/{token}", VisibleTo(ATTENDEES_AND_STAFF)),
    ("GET /connections", SignedIn),
    ("POST /connections", RestrictedTo(ATTENDEES_AND_STAFF)),
    ("PATCH /connections/{id}", VisibleTo(&[Owner])),
    // Changes nothing unless the caller owns the connection.
    ("DELETE /connections/{id}", SignedIn),
    ("GET /contact-requests", SignedIn),
    ("PUT /contact-requests/{exhibitorId}", RestrictedTo(ATTENDEES)),
    ("GET /exhibitors/{id}/leads", RestrictedTo(&[ExhibitorStaff])),
    ("PATCH /leads/{id}", VisibleTo(&[ExhibitorStaff])),
    ("GET /exhibitors/{id}/meeting-slots", SignedIn),
    ("POST /exhibitors/{id}/meeting-slots", RestrictedTo(&[ExhibitorStaff])),
    ("POST /exhibitors/{id}/meeting-slot-runs", RestrictedTo(&[ExhibitorStaff])),
    ("DELETE /meeting-slots/{id}", RestrictedTo(&[ExhibitorStaff])),
    ("PUT /meeting-slots/{id}/booking", RestrictedTo(ATTENDEES)),
    // Changes nothing unless the caller booked the slot or works for its exhibitor.
    ("DELETE /meeting-slots/{id}/booking", SignedIn),
];

impl Access {
    /// Returns `None` when `caller` is allowed.
    fn get_rejection_status(self, caller: Caller) -> Option<StatusCode> {
        match self {
            Public => None,
            OptionalToken => (caller == SignedOutKioskStaff).then_some(StatusCode::UNAUTHORIZED),
            _ if matches!(caller, Anonymous | SignedOutKioskStaff) => Some(StatusCode::UNAUTHORIZED),
            SignedIn => None,
            RestrictedTo(callers) => (!callers.contains(&caller)).then_some(StatusCode::FORBIDDEN),
            VisibleTo(callers) => (!callers.contains(&caller)).then_some(StatusCode::NOT_FOUND),
        }
    }
}

/// Returns `None` for a success, and for the errors that only an authorised caller can get in `Scenario`.
fn read_rejection_status(response: &TestResponse) -> Option<StatusCode> {
    let status = response.status_code();
    let is_authorised = status.as_u16() < 400
        || matches!(response.json::<Value>()["code"].as_str(), Some("code_expired" | "slot_taken"));
    (!is_authorised).then_some(status)
}

#[test]
fn table_lists_exactly_the_routes_of_openapi_document() {
    let document = json!(create_openapi_document());

    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        let methods = operations.as_object().unwrap().keys();
        documented_routes.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }

    let listed_routes: BTreeSet<_> = ROUTE_ACCESS.iter().map(|(route, _)| route.to_string()).collect();
    assert_eq!(&documented_routes ^ &listed_routes, BTreeSet::new(), "ROUTE_ACCESS is out of date");
}

#[tokio::test]
async fn each_route_allows_exactly_its_listed_callers() {
    let app = TestApp::start().await;

    for &(route, access) in ROUTE_ACCESS {
        let scenario = Scenario::create(&app).await;
        // Allowed callers come last, because their request can delete the resource.
        let mut callers = Caller::ALL;
        callers.sort_by_key(|&caller| access.get_rejection_status(caller).is_none());

        for caller in callers {
            let response = scenario.create_request(caller, route, json!({})).await;

            let expected_status = access.get_rejection_status(caller);
            assert_eq!(read_rejection_status(&response), expected_status, "{route} as {caller:?}");
        }
    }
}
