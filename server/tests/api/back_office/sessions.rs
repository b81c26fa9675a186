use cuspid_server::entities::enums::{CpdCategory, SessionStatus};
use cuspid_server::entities::{session, speaker};
use sea_orm::ActiveValue::Set;
use time::macros::datetime;

use super::browser::EDITOR;
use super::fixtures::BackOffice;

const AFTERNOON_TIMES: &[(&str, &str)] = &[("startTime", "14:00"), ("endTime", "15:00")];

/// Also returns the subpath of the session's page.
async fn start_with_session() -> (BackOffice, session::Model, String) {
    let office = BackOffice::start().await;
    let session = office.app.create_session(&office.event).await;
    let subpath = format!("/sessions/{}", session.id);
    (office, session, subpath)
}

#[tokio::test]
async fn a_new_session_can_pass_midnight_in_the_events_time_zone() {
    let office = BackOffice::start().await;

    office
        .submit_editor("/sessions/new", &[("title", "Gala"), ("startTime", "22:00"), ("endTime", "01:00")])
        .await;

    let session = office.get_only_row::<session::Entity>().await;
    assert_eq!(
        session.starts_at..session.ends_at,
        datetime!(2027-03-18 22:00 +11)..datetime!(2027-03-19 1:00 +11)
    );
}

#[tokio::test]
async fn an_edit_keeps_the_end_of_a_session_that_spans_several_days() {
    let office = BackOffice::start().await;
    let ends_at = datetime!(2027-03-20 17:00 +11);
    let session =
        office.app.create_session_with(&office.event, |session| session.ends_at = Set(ends_at)).await;

    office.submit_editor(format!("/sessions/{}", session.id), &[("title", "Exhibition")]).await;

    let session = office.get_only_row::<session::Entity>().await;
    assert_eq!((session.title.as_str(), session.ends_at), ("Exhibition", ends_at));
}

#[tokio::test]
async fn an_invalid_value_is_kept_and_marked() {
    let (office, _, subpath) = start_with_session().await;
    let invalid_values = [
        ("title", " "),
        ("startsAt", "2027-04-01"),
        ("startsAt", "9999-12-31"),
        ("endTime", "09:00"),
        ("cpdHours", "1.1"),
        ("cpdHours", "NaN"),
        ("capacity", "99999999999"),
    ];

    for (name, value) in invalid_values {
        let page = office.submit_editor(&subpath, &[(name, value)]).await;

        assert_eq!(page.get_element("[aria-invalid=true]").attr("name"), Some(name));
        assert_eq!(page.get_value(name), value);
    }
}

#[tokio::test]
async fn saving_an_untouched_form_changes_nothing() {
    let office = BackOffice::start().await;
    for name in ["Zoë Marsh", "Amir Khalil"] {
        office.submit_editor("/speakers/new", &[("name", name)]).await;
    }
    let speakers = office.list_rows::<speaker::Entity>().await;
    let session = office
        .app
        .create_session_with(&office.event, |session| {
            session.description = Set("First line\n\nSecond line".to_owned());
            session.speaker_ids = Set(speakers.iter().map(|speaker| speaker.id).collect());
            session.cpd_category = Set(Some(CpdCategory::NonScientific));
            session.capacity = Set(Some(120));
        })
        .await;

    let page = office.submit_editor(format!("/sessions/{}", session.id), &[]).await;

    page.assert_text("[role=status]", "Session saved");
    assert_eq!(office.get_only_row::<session::Entity>().await, session);
}

#[tokio::test]
async fn a_move_first_says_how_many_people_will_be_notified() {
    let (office, session, subpath) = start_with_session().await;
    office.add_star(&session).await;
    office.add_star(&session).await;

    let page = office.submit_editor(subpath, AFTERNOON_TIMES).await;

    page.assert_text(".alert", "2 people will be notified");
    assert_eq!(office.get_only_row::<session::Entity>().await, session);
}

#[tokio::test]
async fn moving_a_finished_session_to_later_counts_its_stars() {
    let (office, session, subpath) = start_with_session().await;
    office.add_star(&session).await;
    office.app.clock.set_time(session.ends_at);

    let page = office.submit_editor(subpath, AFTERNOON_TIMES).await;

    page.assert_text(".alert", "1 person will be notified");
}

#[tokio::test]
async fn a_confirmed_move_is_saved() {
    let (office, _, subpath) = start_with_session().await;
    let confirmation = office.submit_editor(subpath, AFTERNOON_TIMES).await;

    office.browser.submit_form(&confirmation, EDITOR, &[("confirmed", "true")]).await;

    assert_eq!(office.get_only_row::<session::Entity>().await.starts_at, datetime!(2027-03-18 14:00 +11));
}

#[tokio::test]
async fn declining_a_move_returns_to_the_typed_values() {
    let (office, session, subpath) = start_with_session().await;
    let confirmation = office.submit_editor(subpath, AFTERNOON_TIMES).await;

    let page = office.browser.submit_form(&confirmation, EDITOR, &[("keepEditing", "true")]).await;

    assert_eq!(page.get_element("#startTime").attr("value"), Some("14:00"));
    assert_eq!(office.get_only_row::<session::Entity>().await, session);
}

#[tokio::test]
async fn a_move_in_a_draft_event_needs_no_confirmation() {
    let (office, _, subpath) = start_with_session().await;
    office.submit_action("/settings", "unpublish", &[]).await;

    let page = office.submit_editor(subpath, AFTERNOON_TIMES).await;

    page.assert_text("[role=status]", "Session saved");
}

#[tokio::test]
async fn a_cancellation_first_says_how_many_people_will_be_notified() {
    let (office, session, subpath) = start_with_session().await;
    office.add_star(&session).await;

    let page = office.open_page(subpath).await;

    page.assert_text("dialog form[action$='/cancel']", "1 person will be notified");
}

#[tokio::test]
async fn a_stale_form_keeps_both_the_newer_edit_and_the_typed_values() {
    let (office, _, subpath) = start_with_session().await;
    let stale_page = office.open_page(&subpath).await;
    office.submit_editor(&subpath, &[("title", "Newer title")]).await;

    let page = office.browser.submit_form(&stale_page, EDITOR, &[("title", "Stale title")]).await;

    assert_eq!(page.get_value("title"), "Stale title");
    assert_eq!(office.get_only_row::<session::Entity>().await.title, "Newer title");
}

#[tokio::test]
async fn a_stale_form_overwrites_only_when_the_organiser_chooses_to() {
    let (office, _, subpath) = start_with_session().await;
    let stale_page = office.open_page(&subpath).await;
    office.submit_editor(&subpath, &[("title", "Newer title")]).await;
    let conflict = office.browser.submit_form(&stale_page, EDITOR, &[("title", "Stale title")]).await;
    let repeated_conflict = office.browser.submit_form(&conflict, EDITOR, &[]).await;
    let newer_version = repeated_conflict.get_element("[name=replacedVersion]").attr("value").unwrap();

    office.browser.submit_form(&repeated_conflict, EDITOR, &[("replacedVersion", newer_version)]).await;

    assert_eq!(office.get_only_row::<session::Entity>().await.title, "Stale title");
}

#[tokio::test]
async fn deleting_a_session_with_attendance_gives_the_reason() {
    let (office, session, subpath) = start_with_session().await;
    office.add_attendance(&session).await;

    let page = office.submit_action(subpath, "delete", &[]).await;

    page.assert_text("[role=alert]", "attendance");
    assert_eq!(office.get_only_row::<session::Entity>().await, session);
}

#[tokio::test]
async fn a_rejected_deletion_offers_to_cancel_the_session() {
    let (office, session, subpath) = start_with_session().await;
    office.add_attendance(&session).await;
    let page = office.submit_action(subpath, "delete", &[]).await;

    office.browser.submit_form(&page, "main form", &[]).await;

    assert_eq!(office.get_only_row::<session::Entity>().await.status, SessionStatus::Cancelled);
}

#[tokio::test]
async fn a_session_is_not_found_under_another_event() {
    let (office, _, subpath) = start_with_session().await;
    let other_event = office.app.create_event().await;

    let page = office.browser.open_page(&format!("/admin/events/{}{subpath}", other_event.id)).await;

    page.assert_text("h1", "Page not found");
}
