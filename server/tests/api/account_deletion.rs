use axum::http::StatusCode;
use cuspid_server::entities::enums::BoothSize;
use cuspid_server::entities::exhibitor;
use cuspid_server::services::{account_deletion, organisers};
use sea_orm::ConnectionTrait;
use sea_orm::sqlx::{self, AssertSqlSafe};
use serde_json::{Value, json};

use crate::check_ins::EntranceFixture;
use crate::support::{TestApp, TestUser, assert_error};

const LAST_NAME: &str = "Okonkwo";
const PUSH_TOKEN: &str = "apns-token-of-deleted-user";

/// Lists the tables of all schemas in which `text` occurs, as text or within a `bytea` job payload.
async fn find_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let pool = app.state.db.get_postgres_connection_pool();
    let list_tables = "SELECT relid::regclass::text FROM pg_stat_user_tables ORDER BY 1";
    let mut matching_tables = Vec::new();
    for table in sqlx::query_scalar::<_, String>(list_tables).fetch_all(pool).await.unwrap() {
        let list_rows = AssertSqlSafe(format!("SELECT whole_row::text FROM {table} AS whole_row"));
        let rows: Vec<String> = sqlx::query_scalar(list_rows).fetch_all(pool).await.unwrap();
        if rows.iter().any(|row| row.contains(text) || row.contains(&hex::encode(text))) {
            matching_tables.push(table);
        }
    }
    matching_tables
}

async fn create_fixture() -> (EntranceFixture, exhibitor::Model) {
    let fixture = EntranceFixture::create().await;
    let path = format!("/registrations/{}", fixture.registration.id);
    fixture.attendee.patch(&path).json(&json!({ "lastName": LAST_NAME })).expect_success().await;
    let exhibitor = fixture.app.create_exhibitor(&fixture.event, BoothSize::Small).await;
    (fixture, exhibitor)
}

/// Books a meeting for the fixture's attendee, and returns the representative who published its slot.
async fn book_meeting(fixture: &EntranceFixture, exhibitor: &exhibitor::Model) -> TestUser {
    let representative = fixture.app.create_exhibitor_staff(exhibitor).await;
    let times = json!({ "startsAt": "2027-03-18T14:00:00+11:00", "endsAt": "2027-03-18T14:15:00+11:00" });
    let slot: Value =
        representative.post(&format!("/exhibitors/{}/meeting-slots", exhibitor.id)).json(&times).await.json();
    let booking_path = format!("/meeting-slots/{}/booking", slot["id"].as_str().unwrap());
    fixture.attendee.put(&booking_path).expect_success().await;
    representative
}

/// Gives the fixture's attendee a row in every table that can refer to a user.
async fn use_every_feature(fixture: &EntranceFixture, exhibitor: &exhibitor::Model) {
    let EntranceFixture { app, event, attendee, registration, staff } = fixture;
    let session = app.create_session(event).await;
    let (colleague, colleague_registration) = app.register_attendee(event).await;
    let create_scan = |token: &str| json!({ "eventId": event.id, "badgeIdentifier": token });
    let requests = [
        app.server.post("/auth/code").json(&json!({ "email": attendee.email })),
        attendee.put("/settings").json(&json!({ "pushToken": PUSH_TOKEN, "pushPlatform": "ios" })),
        attendee.put(&format!("/schedule/{}", session.id)),
        attendee.put(&format!("/preferred/{}", exhibitor.id)),
        attendee.put("/votes").json(&json!({ "exhibitorId": exhibitor.id })),
        attendee.put(&format!("/contact-requests/{}", exhibitor.id)),
        attendee.post("/connections").json(&create_scan(&colleague_registration.badge_token)),
        colleague.post("/connections").json(&create_scan(&registration.badge_token)),
        staff
            .post("/attendance")
            .json(&json!({ "sessionId": session.id, "registrationId": registration.id })),
    ];
    for request in requests {
        request.expect_success().await;
    }
    book_meeting(fixture, exhibitor).await;
    app.add_organiser(&attendee.email).await;
    app.add_organiser(&colleague.email).await;
    let grant_role =
        sqlx::query("INSERT INTO staff_roles (email, event_id, role) VALUES ($1, $2, 'kioskStaff')");
    let pool = app.state.db.get_postgres_connection_pool();
    grant_role.bind(&attendee.email).bind(event.id).execute(pool).await.unwrap();
}

#[tokio::test]
async fn deletion_leaves_only_details_that_were_given_to_others() {
    let (fixture, exhibitor) = create_fixture().await;
    use_every_feature(&fixture, &exhibitor).await;

    fixture.attendee.delete("/account").await.assert_status(StatusCode::NO_CONTENT);

    assert_eq!(find_tables_containing(&fixture.app, &fixture.attendee.email).await, ["connections", "leads"]);
    assert_eq!(find_tables_containing(&fixture.app, LAST_NAME).await, ["connections", "leads"]);
    assert!(find_tables_containing(&fixture.app, PUSH_TOKEN).await.is_empty());
}

#[tokio::test]
async fn deletion_removes_every_row_that_user_owns() {
    let (fixture, exhibitor) = create_fixture().await;
    use_every_feature(&fixture, &exhibitor).await;

    fixture.attendee.delete("/account").await;

    let registration_id = fixture.registration.id.to_string();
    assert!(find_tables_containing(&fixture.app, &fixture.attendee.id.to_string()).await.is_empty());
    assert_eq!(find_tables_containing(&fixture.app, &registration_id).await, ["deleted_registrations"]);
}

#[tokio::test]
async fn deletion_by_representative_keeps_exhibitors_leads() {
    let (fixture, exhibitor) = create_fixture().await;
    let representative = fixture.app.create_exhibitor_staff(&exhibitor).await;
    let token = &fixture.registration.badge_token;
    let scan = json!({ "eventId": fixture.event.id, "badgeIdentifier": token, "note": "Wants a quote" });
    representative.post("/connections").json(&scan).expect_success().await;

    representative.delete("/account").await;

    assert_eq!(find_tables_containing(&fixture.app, "Wants a quote").await, ["lead_notes"]);
    assert!(find_tables_containing(&fixture.app, &representative.email).await.is_empty());
}

#[tokio::test]
async fn deletion_frees_booked_meeting_slot() {
    let (fixture, exhibitor) = create_fixture().await;
    let representative = book_meeting(&fixture, &exhibitor).await;

    fixture.attendee.delete("/account").await;

    let slots: Value =
        representative.get(&format!("/exhibitors/{}/meeting-slots", exhibitor.id)).await.json();
    assert_eq!(slots[0]["isAvailable"], true);
}

#[tokio::test]
async fn deletion_revokes_token_of_other_device() {
    let fixture = EntranceFixture::create().await;
    let other_device = fixture.app.sign_in_as(&fixture.attendee.email).await;

    fixture.attendee.delete("/account").await;

    assert_error(&other_device.get("/me").await, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[tokio::test]
async fn sign_in_after_deletion_shows_no_registrations() {
    let fixture = EntranceFixture::create().await;
    fixture.attendee.delete("/account").await;

    let new_account = fixture.app.sign_in_as(&fixture.attendee.email).await;

    new_account.get("/registrations").await.assert_json(&json!([]));
}

#[tokio::test]
async fn failure_in_last_statement_deletes_nothing() {
    let fixture = EntranceFixture::create().await;
    fixture.app.state.db.execute_unprepared("DROP TABLE sign_in_codes").await.unwrap();

    fixture.attendee.delete("/account").expect_failure().await;

    assert_eq!(fixture.get_registration().await["status"], "registered");
}

#[tokio::test]
async fn deletion_by_email_removes_data_of_person_who_never_signed_in() {
    let app = TestApp::start().await;
    let email = "jo@example.com";
    app.server.post("/auth/code").json(&json!({ "email": email })).expect_success().await;

    account_deletion::delete_account_by_email(&app.state.db, email, app.state.clock.now()).await.unwrap();

    assert!(find_tables_containing(&app, email).await.is_empty());
}

#[tokio::test]
async fn deletion_by_last_organiser_is_rejected_and_deletes_nothing() {
    let fixture = EntranceFixture::create().await;
    fixture.app.add_organiser(&fixture.attendee.email).await;

    let response = fixture.attendee.delete("/account").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "last_organiser");
    response.assert_text_contains("Add another organiser");
    assert_eq!(find_tables_containing(&fixture.app, &fixture.attendee.email).await, ["organisers", "users"]);
    assert_eq!(fixture.get_registration().await["status"], "registered");
}

#[tokio::test]
async fn concurrent_deletions_by_both_organisers_leave_one() {
    let EntranceFixture { app, attendee, staff, .. } = EntranceFixture::create().await;
    app.add_organiser(&attendee.email).await;
    app.add_organiser(&staff.email).await;

    tokio::join!(attendee.delete("/account"), staff.delete("/account"));

    assert_eq!(organisers::list_organisers(&app.state.db).await.unwrap().len(), 1);
}

#[tokio::test]
async fn deletion_notifies_open_connections() {
    let fixture = EntranceFixture::create().await;

    fixture.assert_attendee_is_notified(fixture.attendee.delete("/account")).await;
}
