use cuspid_server::entities::enums::RegistrationStatus;
use cuspid_server::entities::{registration, user};
use sea_orm::ActiveValue::Set;
use sea_orm::{ConnectionTrait, TransactionTrait};
use serde_json::{Value, json};
use time::Duration;

use super::browser::EDITOR;
use super::fixtures::BackOffice;
use super::page::Page;
use crate::support::TestUser;

/// Also returns the subpath of the registration's page.
async fn start_with_attendee() -> (BackOffice, TestUser, String) {
    let office = BackOffice::start().await;
    let (user, registration) = office.app.register_attendee(&office.event).await;
    (office, user, format!("/registrations/{}", registration.id))
}

async fn submit_walk_in(office: &BackOffice, email: &str, mobile: &str) -> Page {
    let fields = [
        ("firstName", "Zoë"),
        ("lastName", "Nguyễn"),
        ("email", email),
        ("jobRole", "hygienist"),
        ("company", "Bayside Smiles"),
        ("mobile", mobile),
        ("state", "VIC"),
    ];
    office.submit_editor("/registrations/new", &fields).await
}

#[tokio::test]
async fn a_walk_in_has_the_printed_badge_at_their_first_sign_in() {
    let office = BackOffice::start().await;

    let page = submit_walk_in(&office, "Zoe@Example.com", "0491 570 156").await;

    let registrations: Value =
        office.app.sign_in_as("zoe@example.com").await.get("/registrations").await.json();
    assert_eq!(registrations[0]["badgeCode"], page.list_texts(".badge .short-code")[0].replace(' ', ""));
}

#[tokio::test]
async fn a_rejected_walk_in_keeps_the_typed_values() {
    let office = BackOffice::start().await;

    let page = submit_walk_in(&office, "zoe@example.com", "12345").await;

    page.assert_text("#mobile-description", "Enter an Australian mobile");
    assert_eq!(
        ["lastName", "jobRole", "mobile"].map(|name| page.get_value(name)),
        ["Nguyễn", "hygienist", "12345"]
    );
}

#[tokio::test]
async fn a_rejected_walk_in_creates_no_account() {
    let office = BackOffice::start().await;

    submit_walk_in(&office, "zoe@example.com", "12345").await;

    assert_eq!(office.list_rows::<user::Entity>().await, []);
}

#[tokio::test]
async fn a_walk_in_with_a_registered_email_is_rejected() {
    let (office, user, _) = start_with_attendee().await;

    let page = submit_walk_in(&office, &user.email, "0491 570 156").await;

    page.assert_text("#email-description", "already registered");
}

#[tokio::test]
async fn a_corrected_name_appears_on_the_badge() {
    let (office, _, subpath) = start_with_attendee().await;

    let page = office.submit_editor(format!("{subpath}/edit"), &[("lastName", "Rahman")]).await;

    page.assert_text(".badge", "Priya Rahman");
}

#[tokio::test]
async fn a_stale_form_does_not_overwrite_the_attendees_own_edit() {
    let (office, user, subpath) = start_with_attendee().await;
    let stale_page = office.open_page(format!("{subpath}/edit")).await;
    office.app.clock.advance_time(Duration::MINUTE);
    user.patch(&subpath).json(&json!({ "company": "Hunter Dental" })).await.assert_status_ok();

    office.browser.submit_form(&stale_page, EDITOR, &[("lastName", "Rahman")]).await;

    assert_eq!(office.get_only_row::<registration::Entity>().await.company, "Hunter Dental");
}

#[tokio::test]
async fn a_form_does_not_overwrite_an_edit_that_commits_during_its_submission() {
    let (office, _, subpath) = start_with_attendee().await;
    let page = office.open_page(format!("{subpath}/edit")).await;
    let other_edit = office.app.state.db.begin().await.unwrap();
    let sql = "UPDATE registrations SET company = 'Hunter Dental', updated_at = updated_at + '1 minute'";
    other_edit.execute_unprepared(sql).await.unwrap();

    tokio::join!(office.browser.submit_form(&page, EDITOR, &[("lastName", "Rahman")]), async {
        office.app.database.wait_for_blocked_statements(1).await;
        other_edit.commit().await.unwrap();
    });

    assert_eq!(office.get_only_row::<registration::Entity>().await.company, "Hunter Dental");
}

#[tokio::test]
async fn a_check_in_does_not_make_an_open_form_stale() {
    let (office, _, subpath) = start_with_attendee().await;
    let form_page = office.open_page(format!("{subpath}/edit")).await;
    office.app.clock.advance_time(Duration::MINUTE);
    office.submit_action(subpath, "check-in", &[]).await;

    office.browser.submit_form(&form_page, EDITOR, &[("lastName", "Rahman")]).await;

    assert_eq!(office.get_only_row::<registration::Entity>().await.last_name, "Rahman");
}

#[tokio::test]
async fn a_check_in_shows_its_time_at_the_venue() {
    let (office, _, subpath) = start_with_attendee().await;

    let page = office.submit_action(subpath, "check-in", &[]).await;

    assert_eq!(page.list_texts(".details > :last-child > *"), ["Checked in", "Thu 18 March, 9:00 am"]);
}

#[tokio::test]
async fn a_check_in_before_the_event_gives_the_reason() {
    let (office, _, subpath) = start_with_attendee().await;
    office.app.clock.advance_time(-Duration::DAY);

    let page = office.submit_action(subpath, "check-in", &[]).await;

    page.assert_text("[role=alert]", "Check-in opens on the event day");
}

#[tokio::test]
async fn reissuing_replaces_the_token_and_the_code() {
    let (office, _, subpath) = start_with_attendee().await;
    let staff = office.app.create_kiosk_staff(&office.event).await;
    let before = office.get_only_row::<registration::Entity>().await;

    office.submit_action(subpath, "reissue-badge", &[]).await;

    let after = office.get_only_row::<registration::Entity>().await;
    staff.get(&format!("/badges/{}", after.badge_token)).await.assert_status_ok();
    staff.get(&format!("/badges/{}", before.badge_token)).await.assert_status_not_found();
    staff.get(&format!("/badges/{}", before.badge_code)).await.assert_status_not_found();
}

#[tokio::test]
async fn reissuing_marks_the_row_as_changed_for_kiosk_rosters() {
    let (office, _, subpath) = start_with_attendee().await;
    office.app.clock.advance_time(Duration::HOUR);

    office.submit_action(subpath, "reissue-badge", &[]).await;

    assert_eq!(office.get_only_row::<registration::Entity>().await.updated_at, office.app.state.clock.now());
}

#[tokio::test]
async fn a_cancelled_registration_shows_no_badge() {
    let office = BackOffice::start().await;
    let registration =
        office.create_registration_with(|row| row.status = Set(RegistrationStatus::Cancelled)).await;

    let page = office.open_page(format!("/registrations/{}", registration.id)).await;

    page.assert_text("h2", "No badge");
    assert!(!page.has_element(".qr-code"));
}

#[tokio::test]
async fn a_cancellation_at_the_desk_shows_in_the_app() {
    let (office, user, subpath) = start_with_attendee().await;

    office.submit_action(subpath, "cancel", &[]).await;

    assert_eq!(user.get("/registrations").await.json::<Value>()[0]["status"], "cancelled");
}

#[tokio::test]
async fn a_reinstated_registration_has_a_badge_with_its_stored_details() {
    let (office, user, subpath) = start_with_attendee().await;
    user.delete(&subpath).expect_success().await;

    let page = office.submit_action(subpath, "reinstate", &[]).await;

    page.assert_text(".badge", "Priya Raman Swan River Dental");
}

#[tokio::test]
async fn added_attendance_earns_hours_and_keeps_its_reason() {
    let (office, _, subpath) = start_with_attendee().await;
    let session_id = office.app.create_session(&office.event).await.id.to_string();
    let fields = [("sessionId", session_id.as_str()), ("reason", "Phone was flat")];

    let page = office.browser.submit_form_at(&office.get_url(subpath), "form.card-footer", &fields).await;

    page.assert_text(".pill", "1 h earned");
    page.assert_text("li", "Reason: Phone was flat");
}

#[tokio::test]
async fn added_attendance_needs_a_reason() {
    let (office, _, subpath) = start_with_attendee().await;
    let session_id = office.app.create_session(&office.event).await.id.to_string();

    let page = office
        .browser
        .submit_form_at(&office.get_url(subpath), "form.card-footer", &[("sessionId", &session_id)])
        .await;

    assert!(page.has_element("#reason[aria-invalid=true]"));
    assert_eq!(page.get_value("sessionId"), session_id);
}

#[tokio::test]
async fn voided_attendance_earns_no_hours() {
    let office = BackOffice::start().await;
    let registration = office.add_attendance(&office.app.create_session(&office.event).await).await;

    let page = office
        .submit_action(
            format!("/registrations/{}", registration.id),
            "void-attendance",
            &[("reason", "Left early")],
        )
        .await;

    assert_eq!(page.list_texts(".card .pill"), ["0 h earned", "Voided"]);
}
