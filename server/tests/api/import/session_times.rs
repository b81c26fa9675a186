use cuspid_server::entities::session;
use cuspid_server::import::Kind;
use rust_xlsxwriter::{ExcelDateTime, Format, IntoExcelData, Workbook};
use sea_orm::ActiveValue::Set;
use time::OffsetDateTime;
use time::macros::{date, datetime};

use super::{Fixture, list_error_cells};
use crate::support::TestApp;

/// One session on a native date, 18 March 2027, that ends at 11 pm.
fn create_workbook(start_time: impl IntoExcelData, number_format: &str) -> Vec<u8> {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    sheet.write_row(0, 0, ["title", "end_time", "date", "start_time"]).unwrap();
    sheet.write_row(1, 0, ["Exhibition", "11 pm"]).unwrap();
    let date = ExcelDateTime::from_ymd(2027, 3, 18).unwrap();
    sheet.write_with_format(1, 2, date, &Format::new().set_num_format("m/d/yy")).unwrap();
    sheet.write_with_format(1, 3, start_time, &Format::new().set_num_format(number_format)).unwrap();
    workbook.save_to_buffer().unwrap()
}

fn create_workbook_with_native_start(text: &str) -> Vec<u8> {
    create_workbook(ExcelDateTime::parse_from_str(text).unwrap(), "hh:mm AM/PM")
}

async fn list_start_times(fixture: &Fixture) -> Vec<OffsetDateTime> {
    fixture.list_rows::<session::Entity>().await.iter().map(|session| session.starts_at).collect()
}

#[tokio::test]
async fn import_reads_each_native_form_of_a_time() {
    let fixture = Fixture::start().await;

    for (file, expected_start) in [
        (create_workbook_with_native_start("14:10"), datetime!(2027-03-18 14:10 +11)),
        (create_workbook_with_native_start("2027-03-18 08:20"), datetime!(2027-03-18 8:20 +11)),
        (create_workbook(9.3, "0.00"), datetime!(2027-03-18 9:30 +11)),
        (create_workbook(1400, "General"), datetime!(2027-03-18 14:00 +11)),
    ] {
        fixture.import_file(Kind::Sessions, file).await;

        assert_eq!(list_start_times(&fixture).await, [expected_start]);
    }
}

#[tokio::test]
async fn import_rejects_native_start_that_could_be_am_or_pm() {
    let fixture = Fixture::start().await;

    for start in ["02:00", "2027-03-18 02:00"] {
        let report = fixture.try_import(Kind::Sessions, create_workbook_with_native_start(start)).await;

        assert!(report.errors[0].message.contains("am or pm"), "{start}");
    }
}

#[tokio::test]
async fn import_rejects_start_on_another_day_than_date_column() {
    let fixture = Fixture::start().await;

    let report =
        fixture.try_import(Kind::Sessions, create_workbook_with_native_start("2027-03-19 09:00")).await;

    assert_eq!(list_error_cells(&report), [(2, "start_time", "2027-03-19 09:00:00")]);
}

#[tokio::test]
async fn import_applies_offset_of_each_day_across_daylight_saving_change() {
    let app = TestApp::start().await;
    let event = app.create_event_with(|event| event.end_date = Set(date!(2027 - 04 - 04))).await;
    let fixture = Fixture { app, event };
    let file = "title,date,start_time,end_time\nKeynote,3/04/2027,9:00,10:00\nKeynote,4/04/2027,9:00,10:00";

    fixture.import_file(Kind::Sessions, file).await;

    assert_eq!(
        list_start_times(&fixture).await,
        [datetime!(2027-04-02 22:00 UTC), datetime!(2027-04-03 23:00 UTC)]
    );
}

#[tokio::test]
async fn import_reads_end_before_start_as_next_day() {
    let fixture = Fixture::start().await;

    fixture.import_file(Kind::Sessions, "title,date,start_time,end_time\nGala,20/3/27,22:00,1:00").await;

    assert_eq!(fixture.list_rows::<session::Entity>().await[0].ends_at, datetime!(2027-03-21 1:00 +11));
}

#[tokio::test]
async fn import_rejects_afternoon_end_without_pm() {
    let fixture = Fixture::start().await;

    let report =
        fixture.try_import(Kind::Sessions, "title,date,start_time,end_time\nLunch,18/3/27,12:00,1:00").await;

    assert_eq!(list_error_cells(&report), [(2, "end_time", "1:00")]);
}

#[tokio::test]
async fn import_rejects_end_date_outside_event() {
    let fixture = Fixture::start().await;
    let file = "title,date,start_time,end_time\nKeynote,18/3/27,9:00,18/3/28 10:00";

    let report = fixture.try_import(Kind::Sessions, file).await;

    assert_eq!(list_error_cells(&report), [(2, "end_time", "18/3/28 10:00")]);
}
