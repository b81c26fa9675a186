use cuspid_server::entities::enums::{CpdCategory, SessionStatus, Stream};
use cuspid_server::entities::{session, speaker};
use cuspid_server::import::{ColumnChange, ImportRequest, Kind};
use cuspid_server::services::content_editing::SessionInput;
use serde_json::Value;
use time::macros::datetime;

use super::{Fixture, list_error_cells};

const HEADER: &str = "title,date,start_time,end_time";
const CPR: &str = "CPR refresher,18/3/2027,10:00,11:00";
const FINANCE: &str = "Practice finance,18/3/2027,14:00,15:00";
const FILE_WITH_EVERY_COLUMN: &str = "\
    Title,Date,Start Time,End Time,Room,Stream,Description,CPD Hours,CPD Category,Speakers,Capacity,Status
    CPR refresher,18 March 2027,10am,11.00,Room 2,cpd,Hands-on,0.75,Non-scientific,Dr Ana Díaz,24,Cancelled";

#[tokio::test]
async fn import_reads_every_column() {
    let fixture = Fixture::start().await;

    fixture.import_file(Kind::Sessions, FILE_WITH_EVERY_COLUMN).await;

    let expected = SessionInput {
        title: "CPR refresher".to_owned(),
        description: "Hands-on".to_owned(),
        stream: Stream::Cpd,
        starts_at: datetime!(2027-03-18 10:00 +11),
        ends_at: datetime!(2027-03-18 11:00 +11),
        room: "Room 2".to_owned(),
        cpd_hours: 0.75,
        cpd_category: Some(CpdCategory::NonScientific),
        speaker_ids: vec![fixture.list_rows::<speaker::Entity>().await[0].id],
        capacity: Some(24),
        status: SessionStatus::Cancelled,
    };
    assert_eq!(SessionInput::from(fixture.list_rows::<session::Entity>().await.remove(0)), expected);
}

#[tokio::test]
async fn new_row_takes_defaults() {
    let fixture = Fixture::start().await;

    fixture.import_file(Kind::Sessions, format!("{HEADER},stream\n{CPR},")).await;

    let session = fixture.list_rows::<session::Entity>().await.remove(0);
    assert_eq!(
        (session.stream, session.cpd_hours, session.status),
        (Stream::General, 0.0, SessionStatus::Scheduled)
    );
}

#[tokio::test]
async fn absent_columns_and_defaults_do_not_change_stored_row() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, FILE_WITH_EVERY_COLUMN).await;
    let stored = fixture.list_rows::<session::Entity>().await;

    fixture.import_file(Kind::Sessions, format!("{HEADER},stream,cpd_hours,status\n{CPR},,,")).await;

    assert_eq!(fixture.list_rows::<session::Entity>().await, stored);
}

#[tokio::test]
async fn empty_cell_clears_optional_value() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, FILE_WITH_EVERY_COLUMN).await;

    fixture.import_file(Kind::Sessions, format!("{HEADER},description,speakers,capacity\n{CPR},,,")).await;

    let session = fixture.list_rows::<session::Entity>().await.remove(0);
    assert_eq!((session.description.as_str(), session.speaker_ids, session.capacity), ("", vec![], None));
}

#[tokio::test]
async fn reimport_with_reordered_rows_and_corrected_time_keeps_ids_and_stars() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, format!("{HEADER}\n{CPR}\n{FINANCE}")).await;
    let stored = fixture.list_rows::<session::Entity>().await;
    let user = fixture.app.create_user().await;
    user.put(&format!("/schedule/{}", stored[0].id)).await.assert_status_success();

    fixture
        .import_file(Kind::Sessions, format!("{HEADER}\n{FINANCE}\n{}", CPR.replace("10:00", "10:15")))
        .await;

    let sessions = fixture.list_rows::<session::Entity>().await;
    assert_eq!((sessions[0].id, sessions[0].starts_at), (stored[0].id, datetime!(2027-03-18 10:15 +11)));
    assert_eq!(sessions[1..], stored[1..]);
    assert_eq!(user.get("/schedule").await.json::<Value>()[0]["sessionId"], stored[0].id.to_string());
}

#[tokio::test]
async fn import_that_moves_two_starred_sessions_enqueues_one_notice() {
    let fixture = Fixture::start().await;
    let file = format!("{HEADER}\n{CPR}\n{FINANCE}");
    fixture.import_file(Kind::Sessions, file.clone()).await;
    let user = fixture.app.create_user().await;
    for session in fixture.list_rows::<session::Entity>().await {
        user.put(&format!("/schedule/{}", session.id)).await.assert_status_success();
    }

    fixture.import_file(Kind::Sessions, file.replace(":00", ":30")).await;

    assert_eq!(fixture.app.list_enqueued_notices(user.id).await.len(), 1);
}

#[tokio::test]
async fn concurrent_imports_of_one_file_create_its_rows_once() {
    let fixture = Fixture::start().await;

    tokio::join!(
        fixture.import_file(Kind::Sessions, FILE_WITH_EVERY_COLUMN),
        fixture.import_file(Kind::Sessions, FILE_WITH_EVERY_COLUMN),
    );

    assert_eq!(fixture.list_rows::<session::Entity>().await.len(), 1);
    assert_eq!(fixture.reload_event().await.revision, fixture.event.revision + 1);
}

#[tokio::test]
async fn second_days_file_does_not_move_first_days_session() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, format!("{HEADER}\n{CPR}")).await;
    let stored = fixture.list_rows::<session::Entity>().await;

    let report =
        fixture.try_import(Kind::Sessions, format!("{HEADER}\n{}", CPR.replace("18/3", "19/3"))).await;

    assert_eq!(list_error_cells(&report), [(2, "external_id", "")]);
    assert!(report.errors[0].message.contains(&stored[0].id.to_string()));
    assert_eq!(fixture.list_rows::<session::Entity>().await, stored);
}

#[tokio::test]
async fn stored_id_as_external_id_renames_session() {
    let fixture = Fixture::start().await;
    let stored = fixture.app.create_session(&fixture.event).await;

    fixture.import_file(Kind::Sessions, format!("{HEADER},external_id\n{CPR},{}", stored.id)).await;

    let expected =
        session::Model { title: "CPR refresher".to_owned(), revision: stored.revision + 1, ..stored };
    assert_eq!(fixture.list_rows::<session::Entity>().await, [expected]);
}

#[tokio::test]
async fn errors_name_every_row_column_and_value() {
    let fixture = Fixture::start().await;
    let file = "title,date,start_time,end_time,stream,cpd_hours,room
        Implants,7/25/2027,9:30,later,Clinical,1.1

        ,21/3/2027,9:30,10:30,,,#REF!";

    let report = fixture.try_import(Kind::Sessions, file).await;

    let expected_cells = [
        (2, "date", "7/25/2027"),
        (2, "end_time", "later"),
        (2, "stream", "Clinical"),
        (2, "cpd_hours", "1.1"),
        (4, "title", ""),
        (4, "room", "#REF!"),
        (4, "date", "21/3/2027"),
    ];
    assert_eq!(list_error_cells(&report), expected_cells);
}

#[tokio::test]
async fn one_invalid_row_changes_nothing() {
    let fixture = Fixture::start().await;

    fixture.try_import(Kind::Sessions, format!("{FILE_WITH_EVERY_COLUMN}\nLunch")).await;

    assert_eq!(fixture.list_rows::<session::Entity>().await, []);
    assert_eq!(fixture.list_rows::<speaker::Entity>().await, []);
    assert_eq!(fixture.reload_event().await, fixture.event);
}

#[tokio::test]
async fn dry_run_reports_changes_without_saving_them() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, format!("{HEADER}\n{CPR}\n{FINANCE}\nLunch,18/3/27,12pm,1pm")).await;
    let stored = fixture.list_rows::<session::Entity>().await;
    let file = format!("{HEADER},capacity,Notes\n{CPR}\n{FINANCE},80\nGala,18/3/27,7pm,11pm");

    let report = fixture
        .send_request(ImportRequest { is_dry_run: true, ..fixture.create_request(Kind::Sessions, file) })
        .await;

    let expected_change = ColumnChange { column: "capacity", before: String::new(), after: "80".to_owned() };
    assert_eq!(report.created[0].label, "Gala (18 March 2027, 19:00)");
    assert_eq!(report.changed[0].columns, [expected_change]);
    assert_eq!(report.unchanged_count, 1);
    assert_eq!(report.missing, ["Lunch (18 March 2027, 12:00)"]);
    assert_eq!(report.ignored_columns, ["Notes"]);
    assert_eq!(fixture.list_rows::<session::Entity>().await, stored);
}

#[tokio::test]
async fn import_saves_more_values_than_one_statement_can_bind() {
    let fixture = Fixture::start().await;
    let rows: String = (0..4000).map(|index| format!("\n{index} {CPR}")).collect();

    fixture.import_file(Kind::Sessions, format!("{HEADER}{rows}")).await;

    assert_eq!(fixture.list_rows::<session::Entity>().await.len(), 4000);
}

#[tokio::test]
async fn report_counts_user_with_two_moved_sessions_once() {
    let fixture = Fixture::start().await;
    let file =
        "title,date,start_time,end_time,room\nKeynote,19/3/27,9am,10am,Hall 1\nPanel,19/3/27,2pm,3pm,Hall 1";
    fixture.import_file(Kind::Sessions, file).await;
    let user = fixture.app.create_user().await;
    for session in fixture.list_rows::<session::Entity>().await {
        user.put(&format!("/schedule/{}", session.id)).expect_success().await;
    }

    let report = fixture.import_file(Kind::Sessions, file.replace("Hall 1", "Hall 2")).await;

    assert_eq!(report.recipient_count, 1);
}
