use cuspid_server::entities::event;
use cuspid_server::import::Kind;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use time::macros::datetime;

use super::{Fixture, list_error_cells};
use crate::content_editing::create_event_with_check_in;
use crate::support::TestApp;

const HEADER: &str =
    "slug,name,city,venue_name,start_date,end_date,venue_lat,venue_lng,voting_opens_at,voting_closes_at";
const BRISBANE: &str =
    "brisbane-2027,Dental Expo,brisbane,BCEC,4/2/27,6/2/27,-27.4766,153.0186,4/2/27 9am,6/2/27 2pm";

async fn find_brisbane_event(fixture: &Fixture) -> Option<event::Model> {
    event::Entity::find()
        .filter(event::Column::Slug.eq("brisbane-2027"))
        .one(&fixture.app.state.db)
        .await
        .unwrap()
}

#[tokio::test]
async fn new_event_takes_defaults() {
    let fixture = Fixture::start().await;

    fixture.import_file(Kind::Events, format!("{HEADER}\n{BRISBANE}")).await;

    let event = find_brisbane_event(&fixture).await.unwrap();
    assert_eq!(event.timezone, "Australia/Brisbane");
    assert_eq!((event.geofence_meters, event.is_published, event.check_in_code.len()), (300, true, 8));
}

#[tokio::test]
async fn voting_times_are_local_to_timezone_column() {
    let fixture = Fixture::start().await;

    fixture.import_file(Kind::Events, format!("{HEADER},timezone\n{BRISBANE},australia/perth")).await;

    let event = find_brisbane_event(&fixture).await.unwrap();
    assert_eq!(event.timezone, "Australia/Perth");
    assert_eq!(event.voting_opens_at, datetime!(2027-02-04 9:00 +8));
}

#[tokio::test]
async fn reimport_keeps_check_in_code_and_unpublished_state() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Events, format!("{HEADER},published\n{BRISBANE},no")).await;
    let stored = find_brisbane_event(&fixture).await.unwrap();

    fixture
        .import_file(Kind::Events, format!("{HEADER},check_in_code\n{},", BRISBANE.replace("BCEC", "RICC")))
        .await;

    let expected = event::Model {
        venue_name: "RICC".to_owned(),
        is_published: false,
        revision: stored.revision + 1,
        ..stored
    };
    assert_eq!(find_brisbane_event(&fixture).await, Some(expected));
}

#[tokio::test]
async fn repeated_slug_changes_nothing() {
    let fixture = Fixture::start().await;

    let report =
        fixture.try_import(Kind::Events, format!("{HEADER}\n{BRISBANE}\n{}", BRISBANE.to_uppercase())).await;

    assert_eq!(list_error_cells(&report), [(3, "slug", "BRISBANE-2027")]);
    assert_eq!(find_brisbane_event(&fixture).await, None);
}

#[tokio::test]
async fn import_rejects_native_date_without_time_as_voting_deadline() {
    let fixture = Fixture::start().await;
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    sheet.write_row_matrix(0, 0, [HEADER.split(','), BRISBANE.split(',')]).unwrap();
    let date = ExcelDateTime::from_ymd(2027, 2, 6).unwrap();
    sheet.write_with_format(1, 9, date, &Format::new().set_num_format("d/m/yy")).unwrap();

    let report = fixture.try_import(Kind::Events, workbook.save_to_buffer().unwrap()).await;

    assert_eq!(list_error_cells(&report), [(2, "voting_closes_at", "2027-02-06 00:00:00")]);
}

#[tokio::test]
async fn import_cannot_reuse_or_unpublish_event_with_check_ins() {
    let app = TestApp::start().await;
    let fixture = Fixture { event: create_event_with_check_in(&app).await, app };
    let exported = fixture.export_csv(Kind::Events).await;

    for (file, expected_cell) in [
        (exported.replace("2027-03", "2028-03"), (2, "start_date", "2028-03-18")),
        (exported.replace(",yes", ",no"), (2, "published", "no")),
    ] {
        let report = fixture.try_import(Kind::Events, file).await;

        assert_eq!(list_error_cells(&report), [expected_cell]);
    }
}
