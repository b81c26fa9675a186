//! Organisers, staff roles and sign-in lockouts.

use cuspid_server::entities::enums::BoothSize;
use cuspid_server::entities::{organiser, staff_role};
use cuspid_server::services::organisers::remove_organiser;
use serde_json::Value;
use time::Duration;

use super::browser::ORGANISER_EMAIL;
use super::fixtures::BackOffice;
use crate::sign_in::request_code;
use crate::support::TestApp;

const SECOND_EMAIL: &str = "alex@example.com";

async fn exceed_code_limit(app: &TestApp, email: &str) {
    while request_code(app, email).await.status_code().is_success() {
        app.clock.advance_time(Duration::MINUTE);
    }
}

#[tokio::test]
async fn an_added_organiser_can_sign_in() {
    let BackOffice { app, browser, .. } = BackOffice::start().await;

    browser.submit_form_at("/admin/organisers", "form.card", &[("email", SECOND_EMAIL)]).await;

    app.enter_emailed_code(&app.open_browser(), "/admin", SECOND_EMAIL).await.assert_text("h1", "Events");
}

#[tokio::test]
async fn a_removed_organiser_is_signed_out() {
    let BackOffice { app, browser, .. } = BackOffice::start().await;
    app.add_organiser(SECOND_EMAIL).await;
    let second_browser = app.open_browser();
    app.enter_emailed_code(&second_browser, "/admin", SECOND_EMAIL).await;

    browser.submit_form_at("/admin/organisers", "dialog form", &[("email", SECOND_EMAIL)]).await;

    assert_eq!(second_browser.open_page("/admin").await.url, "/admin/sign-in");
}

#[tokio::test]
async fn the_last_organiser_cannot_be_removed() {
    let BackOffice { app, browser, .. } = BackOffice::start().await;
    app.add_organiser(SECOND_EMAIL).await;
    let list_page = browser.open_page("/admin/organisers").await;
    browser.submit_form(&list_page, "dialog form", &[("email", SECOND_EMAIL)]).await;

    let page = browser.submit_form(&list_page, "dialog form", &[("email", ORGANISER_EMAIL)]).await;

    page.assert_text("[role=alert]", "The last organiser cannot be removed");
}

#[tokio::test]
async fn concurrent_removals_leave_one_organiser() {
    let office = BackOffice::start().await;
    office.app.add_organiser(SECOND_EMAIL).await;
    let (first, second) = (ORGANISER_EMAIL.parse().unwrap(), SECOND_EMAIL.parse().unwrap());
    let db = &office.app.state.db;

    let _ = tokio::join!(remove_organiser(db, &first), remove_organiser(db, &second));

    assert_eq!(office.list_rows::<organiser::Entity>().await.len(), 1);
}

#[tokio::test]
async fn a_role_granted_before_the_first_sign_in_applies() {
    let office = BackOffice::start().await;
    let exhibitor_id = office.app.create_exhibitor(&office.event, BoothSize::Small).await.id.to_string();
    let fields = [("email", SECOND_EMAIL), ("role", "exhibitorStaff"), ("exhibitorId", &exhibitor_id)];

    office.submit_action("/staff", "staff", &fields).await;

    let user: Value = office.app.sign_in_as(SECOND_EMAIL).await.get("/me").await.json();
    assert_eq!(user["roles"][0]["exhibitorId"], exhibitor_id);
}

#[tokio::test]
async fn a_rejected_role_keeps_the_typed_email() {
    let office = BackOffice::start().await;

    let page =
        office.submit_action("/staff", "staff", &[("email", SECOND_EMAIL), ("role", "exhibitorStaff")]).await;

    page.assert_text(".field-error", "need an exhibitor");
    assert_eq!(page.get_value("email"), SECOND_EMAIL);
}

#[tokio::test]
async fn a_role_can_be_revoked() {
    let office = BackOffice::start().await;
    office.app.create_kiosk_staff(&office.event).await;

    office.submit_action("/staff", "revoke", &[]).await;

    assert_eq!(office.list_rows::<staff_role::Entity>().await, []);
}

#[tokio::test]
async fn a_lockout_can_be_cleared_from_a_registration() {
    let office = BackOffice::start().await;
    let (user, registration) = office.app.register_attendee(&office.event).await;
    exceed_code_limit(&office.app, &user.email).await;

    office.submit_action(format!("/registrations/{}", registration.id), "clear-lockout", &[]).await;

    request_code(&office.app, &user.email).await.assert_status_success();
}

#[tokio::test]
async fn a_lockout_can_be_cleared_for_an_email_with_no_account() {
    let BackOffice { app, browser, .. } = BackOffice::start().await;
    exceed_code_limit(&app, SECOND_EMAIL).await;

    browser.submit_form_at("/admin/lockouts", "main form", &[("email", "Alex@Example.com")]).await;

    request_code(&app, SECOND_EMAIL).await.assert_status_success();
}
