//! Columns that name a speaker or an exhibitor.

use cuspid_server::entities::{exhibitor, session, speaker, sponsor};
use cuspid_server::import::Kind;

use super::{Fixture, list_error_cells};

const EXHIBITORS: &str = "name,booth_number,booth_size\nO'Brien Labs,A12,Small";

fn create_program(speakers: &str) -> String {
    format!(
        "title,date,start_time,end_time,speakers
        Implants,18/3/27,10:00,11:00,{speakers}
        Veneers,18/3/27,11:00,12:00,{speakers}"
    )
}

async fn list_staff_lines(fixture: &Fixture) -> Vec<String> {
    fixture.export_csv(Kind::Staff).await.lines().skip(1).map(str::to_owned).collect()
}

#[tokio::test]
async fn sessions_link_stored_speaker_and_create_new_speaker_once() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Speakers, "name\nJo Li").await;

    let report = fixture.import_file(Kind::Sessions, create_program("Al Ng; jo li")).await;

    let speakers = fixture.list_rows::<speaker::Entity>().await;
    assert_eq!(report.created_speakers, ["Al Ng"]);
    assert_eq!(fixture.list_rows::<session::Entity>().await[1].speaker_ids, [speakers[1].id, speakers[0].id]);
}

#[tokio::test]
async fn speakers_file_with_ids_completes_speaker_that_sessions_created() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Sessions, create_program("Jo Li")).await;

    fixture.import_file(Kind::Speakers, "external_id,name,title\nS7,Jo Li,Periodontist").await;

    let speakers = fixture.list_rows::<speaker::Entity>().await;
    assert_eq!(speakers.len(), 1);
    assert_eq!(
        (speakers[0].external_id.as_deref(), speakers[0].title.as_str()),
        (Some("S7"), "Periodontist")
    );
}

#[tokio::test]
async fn name_of_two_speakers_is_an_error() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Speakers, "external_id,name\nS1,Jo Li\nS2,Jo Li").await;

    let report = fixture.try_import(Kind::Sessions, create_program("Jo Li")).await;

    assert_eq!(list_error_cells(&report), [(2, "speakers", "Jo Li"), (3, "speakers", "Jo Li")]);
}

#[tokio::test]
async fn sponsor_links_exhibitor_by_name() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Exhibitors, EXHIBITORS).await;

    fixture.import_file(Kind::Sponsors, "name,tier,exhibitor\nO'Brien,GOLD,O’Brien labs").await;

    let exhibitor_id = fixture.list_rows::<exhibitor::Entity>().await[0].id;
    assert_eq!(fixture.list_rows::<sponsor::Entity>().await[0].exhibitor_id, Some(exhibitor_id));
}

#[tokio::test]
async fn staff_file_without_exhibitor_column_keeps_exhibitor_of_representatives() {
    let fixture = Fixture::start().await;
    fixture.import_file(Kind::Exhibitors, EXHIBITORS).await;
    let staff = "email,role,exhibitor
        al@example.com,exhibitorStaff,O'Brien Labs
        jo@example.com,exhibitorStaff,O'Brien Labs";
    fixture.import_file(Kind::Staff, staff).await;

    fixture
        .import_file(Kind::Staff, "email,role\nAL@example.com,Exhibitor Staff\njo@example.com,kiosk_staff")
        .await;

    assert_eq!(
        list_staff_lines(&fixture).await,
        ["al@example.com,exhibitorStaff,O'Brien Labs", "jo@example.com,kioskStaff,"]
    );
}

#[tokio::test]
async fn invalid_staff_rows_are_listed_and_grant_nothing() {
    let fixture = Fixture::start().await;
    let staff = "email,role,exhibitor
        al@example.com,kioskStaff
        Al@example.com,kioskStaff
        jo@example.com,exhibitorStaff
        bo@example.com,exhibitorStaff,Acacia
        mo@example,admin";

    let report = fixture.try_import(Kind::Staff, staff).await;

    let expected_cells = [
        (3, "email", "Al@example.com"),
        (4, "exhibitor", ""),
        (5, "exhibitor", "Acacia"),
        (6, "email", "mo@example"),
        (6, "role", "admin"),
    ];
    assert_eq!(list_error_cells(&report), expected_cells);
    assert!(list_staff_lines(&fixture).await.is_empty());
}
