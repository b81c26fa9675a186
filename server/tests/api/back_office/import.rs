use axum::http::Method;
use cuspid_server::entities::{event, session};
use sea_orm::ActiveValue::Set;

use super::fixtures::BackOffice;
use super::page::Page;

const NEW_SESSION_FILE: &str = "title,date,start_time,end_time\nCPR refresher,19/3/27,2 pm,3 pm\n";
const CHANGED_ROOM_FILE: &str =
    "title,date,start_time,end_time,room\nPredictable posterior composites,18/3/27,10:00,11:00,Theatre B\n";

async fn preview_sessions(office: &BackOffice, file: impl Into<Vec<u8>>) -> Page {
    office.browser.upload_file(&office.open_page("/import?kind=sessions").await, file, &[]).await
}

#[tokio::test]
async fn a_preview_lists_new_rows_and_stores_none() {
    let office = BackOffice::start().await;

    let page = preview_sessions(&office, NEW_SESSION_FILE).await;

    page.assert_text("#created", "CPR refresher");
    assert_eq!(office.list_rows::<session::Entity>().await, []);
}

#[tokio::test]
async fn a_preview_shows_old_and_new_values() {
    let office = BackOffice::start().await;
    office.app.create_session(&office.event).await;

    let page = preview_sessions(&office, CHANGED_ROOM_FILE).await;

    page.assert_text("#changed", "room Theatre A → Theatre B");
}

#[tokio::test]
async fn a_preview_says_how_many_people_will_be_notified() {
    let office = BackOffice::start().await;
    office.add_star(&office.app.create_session(&office.event).await).await;

    let page = preview_sessions(&office, CHANGED_ROOM_FILE).await;

    page.assert_text(".alert", "1 person will be notified.");
}

#[tokio::test]
async fn a_new_star_does_not_make_a_preview_stale() {
    let office = BackOffice::start().await;
    let session = office.app.create_session(&office.event).await;
    let preview = preview_sessions(&office, CHANGED_ROOM_FILE).await;
    office.add_star(&session).await;

    office.browser.submit_form(&preview, "#apply", &[]).await;

    assert_eq!(office.get_only_row::<session::Entity>().await.room, "Theatre B");
}

#[tokio::test]
async fn a_preview_lists_stored_rows_that_the_file_lacks() {
    let office = BackOffice::start().await;
    let session = office.app.create_session(&office.event).await;

    let page = preview_sessions(&office, NEW_SESSION_FILE).await;

    page.assert_text("#missing", &session.title);
}

#[tokio::test]
async fn a_preview_with_errors_names_each_cell_and_cannot_be_applied() {
    let office = BackOffice::start().await;

    let page = preview_sessions(&office, format!("{NEW_SESSION_FILE}Gala,7/25/2027,7 pm,9 pm\n")).await;

    assert_eq!(page.list_texts("#errors td")[..3], ["3", "date", "7/25/2027"]);
    assert!(!page.has_element("#apply"));
}

#[tokio::test]
async fn an_unreadable_file_returns_to_the_upload_form_with_the_cause() {
    let office = BackOffice::start().await;

    let page = preview_sessions(&office, b"title\nCaf\xe9").await;

    page.assert_text("[role=alert]", "CSV UTF-8");
    assert!(page.has_element("[type=file]"));
}

#[tokio::test]
async fn an_xlsx_file_is_previewed() {
    let office = BackOffice::start().await;
    let mut workbook = rust_xlsxwriter::Workbook::new();
    workbook.add_worksheet().write_column(0, 0, ["Name", "Dr Mei Tanaka"]).unwrap();
    let form_page = office.open_page("/import?kind=speakers").await;

    let page = office.browser.upload_file(&form_page, workbook.save_to_buffer().unwrap(), &[]).await;

    page.assert_text("#created", "Dr Mei Tanaka");
}

#[tokio::test]
async fn applying_a_preview_twice_imports_it_once() {
    let office = BackOffice::start().await;
    let preview = preview_sessions(&office, NEW_SESSION_FILE).await;

    office.browser.submit_form(&preview, "#apply", &[]).await;
    office.browser.submit_form(&preview, "#apply", &[]).await;

    assert_eq!(office.get_only_row::<session::Entity>().await.title, "CPR refresher");
}

#[tokio::test]
async fn a_stale_preview_is_shown_again_instead_of_applied() {
    let office = BackOffice::start().await;
    let preview = preview_sessions(&office, CHANGED_ROOM_FILE).await;
    office.app.create_session_with(&office.event, |session| session.room = Set("Hall 3".to_owned())).await;

    let page = office.browser.submit_form(&preview, "#apply", &[]).await;

    page.assert_text("#changed", "Hall 3 → Theatre B");
    assert_eq!(office.get_only_row::<session::Entity>().await.room, "Hall 3");
}

#[tokio::test]
async fn an_upload_is_not_found_under_another_event() {
    let office = BackOffice::start().await;
    let preview = preview_sessions(&office, NEW_SESSION_FILE).await;
    let other_event = office.app.create_event().await;

    let page = office
        .browser
        .open_page(&preview.url.replace(&office.event.id.to_string(), &other_event.id.to_string()))
        .await;

    page.assert_text("h1", "Page not found");
}

#[tokio::test]
async fn an_edited_export_of_events_can_be_imported() {
    let office = BackOffice::start().await;
    let export = office.browser.create_request(Method::GET, "/admin/events/export/events").await.text();
    let form_page = office.browser.open_page("/admin/events/import").await;
    let preview =
        office.browser.upload_file(&form_page, export.replace("ICC Sydney", "Town Hall"), &[]).await;

    office.browser.submit_form(&preview, "#apply", &[]).await;

    assert_eq!(office.get_only_row::<event::Entity>().await.venue_name, "Town Hall");
}

#[tokio::test]
async fn a_template_downloads_as_a_header_row() {
    let office = BackOffice::start().await;

    let response = office.browser.create_request(Method::GET, "/admin/templates/staff").await;

    response.assert_header("content-disposition", "attachment; filename=\"staff-template.csv\"");
    assert_eq!(response.text().trim_end(), "\u{feff}email,role,exhibitor");
}
