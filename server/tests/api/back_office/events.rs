use axum::http::StatusCode;
use cuspid_server::entities::{event, session};
use serde_json::Value;
use time::macros::datetime;

use super::browser::{Browser, EDITOR};
use super::fixtures::BackOffice;
use super::page::Page;
use crate::support::TestApp;

const EVENT_FIELDS: [(&str, &str); 9] = [
    ("name", "Brisbane Dental Expo"),
    ("city", "Brisbane"),
    ("startDate", "2027-10-14"),
    ("endDate", "2027-10-15"),
    ("venueName", "Royal ICC"),
    ("venueLat", "-27.45"),
    ("venueLng", "153.03"),
    ("votingOpensAt", "2027-10-14T09:00"),
    ("votingClosesAt", "2027-10-15T14:00"),
];

async fn submit_new_event(browser: &Browser, slug: &str) -> Page {
    browser
        .submit_form_at("/admin/events/new", EDITOR, &[&EVENT_FIELDS[..], &[("slug", slug)]].concat())
        .await
}

/// Voting closed at 8:30 am, and the clock shows 9:00 am.
async fn start_with_published_winners() -> BackOffice {
    let office = BackOffice::start().await;
    office.submit_editor("/settings", &[("votingClosesAt", "2027-03-18T08:30")]).await;
    office.submit_action("/voting", "publish", &[]).await.assert_text("[role=status]", "Winners published");
    office
}

async fn count_events_in_app(app: &TestApp) -> usize {
    app.create_user().await.get("/events").await.json::<Vec<Value>>().len()
}

#[tokio::test]
async fn a_new_event_is_a_draft() {
    let app = TestApp::start().await;

    let page = submit_new_event(&app.sign_in_organiser().await, "brisbane").await;

    page.assert_text("[role=status]", "Event created");
    assert_eq!(count_events_in_app(&app).await, 0);
}

#[tokio::test]
async fn publishing_shows_the_event_in_the_app() {
    let app = TestApp::start().await;
    let browser = app.sign_in_organiser().await;
    let dashboard = submit_new_event(&browser, "brisbane").await;

    browser.submit_form(&dashboard, "form[action$='/publish']", &[]).await;

    assert_eq!(count_events_in_app(&app).await, 1);
}

#[tokio::test]
async fn unpublishing_removes_the_event_from_the_app() {
    let office = BackOffice::start().await;

    office.submit_action("/settings", "unpublish", &[]).await;

    assert_eq!(count_events_in_app(&office.app).await, 0);
}

#[tokio::test]
async fn unpublishing_an_event_with_check_ins_gives_the_reason() {
    let office = BackOffice::start().await;
    let (_, registration) = office.app.register_attendee(&office.event).await;
    office.submit_action(format!("/registrations/{}", registration.id), "check-in", &[]).await;

    let page = office.submit_action("/settings", "unpublish", &[]).await;

    page.assert_text("[role=alert]", "People have checked in");
}

#[tokio::test]
async fn a_rejected_event_keeps_every_typed_value() {
    let office = BackOffice::start().await;

    let page = submit_new_event(&office.browser, &office.event.slug).await;

    assert_eq!(page.status, StatusCode::UNPROCESSABLE_ENTITY);
    page.assert_text("#slug-description", "Another event has this slug");
    for (name, value) in EVENT_FIELDS {
        assert_eq!(page.get_value(name), value);
    }
}

#[tokio::test]
async fn voting_times_are_in_the_time_zone_of_the_chosen_city() {
    let office = BackOffice::start().await;

    office.submit_editor("/settings", &EVENT_FIELDS).await;

    assert_eq!(office.get_only_row::<event::Entity>().await.voting_opens_at, datetime!(2027-10-14 9:00 +10));
}

#[tokio::test]
async fn sessions_keep_their_local_times_when_the_city_changes() {
    let office = BackOffice::start().await;
    office.app.create_session(&office.event).await;

    office.submit_editor("/settings", &[("city", "Brisbane")]).await;

    let session = office.get_only_row::<session::Entity>().await;
    assert_eq!(
        session.starts_at..session.ends_at,
        datetime!(2027-03-18 10:00 +10)..datetime!(2027-03-18 11:00 +10)
    );
}

#[tokio::test]
async fn reopening_voting_clears_the_published_winners() {
    let office = start_with_published_winners().await;

    office.submit_editor("/settings", &[("votingClosesAt", "2027-03-20T16:00")]).await;

    assert_eq!(office.get_only_row::<event::Entity>().await.winning_exhibitor_ids, None);
}

#[tokio::test]
async fn an_edit_that_leaves_voting_closed_keeps_the_published_winners() {
    let office = start_with_published_winners().await;

    office.submit_editor("/settings", &[("votingClosesAt", "2027-03-18T08:45")]).await;

    assert!(office.get_only_row::<event::Entity>().await.winning_exhibitor_ids.is_some());
}

#[tokio::test]
async fn saving_an_untouched_form_changes_nothing() {
    let office = BackOffice::start().await;

    let page = office.submit_editor("/settings", &[]).await;

    page.assert_text("[role=status]", "Event saved");
    assert_eq!(office.get_only_row::<event::Entity>().await, office.event);
}

#[tokio::test]
async fn a_success_message_shows_once() {
    let office = BackOffice::start().await;
    office.submit_editor("/settings", &[]).await;

    let page = office.open_page("/settings").await;

    assert!(!page.has_element("[role=status]"));
}

#[tokio::test]
async fn a_stale_form_does_not_overwrite_a_newer_edit() {
    let office = BackOffice::start().await;
    let stale_page = office.open_page("/settings").await;
    office.submit_editor("/settings", &[("name", "Newer name")]).await;

    let page = office.browser.submit_form(&stale_page, EDITOR, &[("venueName", "Town Hall")]).await;

    page.assert_text("[role=alert]", "Someone else changed this");
    assert_eq!(office.get_only_row::<event::Entity>().await.name, "Newer name");
}

#[tokio::test]
async fn a_content_edit_does_not_make_the_event_form_stale() {
    let office = BackOffice::start().await;
    let form_page = office.open_page("/settings").await;
    office.submit_editor("/speakers/new", &[("name", "Dr Mei Tanaka")]).await;

    let page = office.browser.submit_form(&form_page, EDITOR, &[("venueName", "Town Hall")]).await;

    page.assert_text("[role=status]", "Event saved");
}

#[tokio::test]
async fn rotating_the_code_changes_the_poster() {
    let office = BackOffice::start().await;

    let page = office.submit_action("/poster", "rotate-code", &[]).await;

    let code = office.get_only_row::<event::Entity>().await.check_in_code;
    assert_ne!(code, office.event.check_in_code);
    assert_eq!(page.list_texts(".short-code")[0].replace(' ', ""), code);
}
