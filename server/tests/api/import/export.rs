use clap::ValueEnum;
use cuspid_server::entities::{session, speaker};
use cuspid_server::import::{Kind, create_template};
use sea_orm::ActiveValue::Set;
use time::macros::datetime;

use super::Fixture;

const FILES: [(Kind, &str); 5] = [
    (
        Kind::Speakers,
        "external_id,name,title,bio,expertise
        007,Zoë Nguyễn,=1+1,\"- one, \"\"two\"\"\nthree\",@booth; +2 chairs
        S2,王伟
        S3,王伟",
    ),
    (
        Kind::Sessions,
        "title,date,start_time,end_time,room,stream,description,cpd_hours,cpd_category,speakers,capacity,status
        Webinar,18/3/27,2am,3am,Online,CPD,From London,0.25,scientific,Zoë Nguyễn; S3,500,cancelled
        Gala,20/3/27,10pm,1am",
    ),
    (
        Kind::Exhibitors,
        "name,booth_number,booth_size,description,categories,products,status
        +Dental,012,large,Chairs,Equipment; Service,Chair; Light,withdrawn",
    ),
    (Kind::Sponsors, "name,tier,blurb,exhibitor\nPlus,platinum,Since 1990,+Dental"),
    (Kind::Staff, "email,role,exhibitor\njo@example.com,exhibitorStaff,+Dental"),
];

async fn start_with_content() -> Fixture {
    let fixture = Fixture::start().await;
    for (kind, file) in FILES {
        fixture.import_file(kind, file).await;
    }
    fixture
}

#[tokio::test]
async fn importing_an_export_changes_nothing() {
    let fixture = start_with_content().await;
    let event = fixture.reload_event().await;

    for &kind in Kind::value_variants() {
        let report = fixture.import_file(kind, fixture.export_csv(kind).await).await;

        assert!(
            report.unchanged_count > 0 && report.changed.is_empty() && report.missing.is_empty(),
            "{report:?}"
        );
        assert_eq!(fixture.reload_event().await, event, "{kind}");
    }
}

#[tokio::test]
async fn export_escapes_formulas() {
    let fixture = start_with_content().await;

    let csv = fixture.export_csv(Kind::Speakers).await;

    assert!(
        csv.contains("007,Zoë Nguyễn,'=1+1,\"'- one, \"\"two\"\"\nthree\",'@booth; +2 chairs,\r\n"),
        "{csv}"
    );
}

#[tokio::test]
async fn export_imports_into_another_event_with_same_text() {
    let mut fixture = start_with_content().await;
    let csv = fixture.export_csv(Kind::Speakers).await;
    fixture.event = fixture.app.create_event().await;

    fixture.import_file(Kind::Speakers, csv).await;

    let speaker = fixture.list_rows::<speaker::Entity>().await.remove(0);
    assert_eq!([speaker.name, speaker.title, speaker.bio], ["Zoë Nguyễn", "=1+1", "- one, \"two\"\nthree"]);
}

#[tokio::test]
async fn export_preserves_times_that_a_time_of_day_cannot_express() {
    let fixture = Fixture::start().await;
    for (starts_at, ends_at) in [
        (datetime!(2027-03-18 9:00 +11), datetime!(2027-03-20 17:00 +11)),
        (datetime!(2027-04-04 2:30 +11), datetime!(2027-04-04 2:15 +10)),
    ] {
        let set_times = |session: &mut session::ActiveModel| {
            (session.starts_at, session.ends_at) = (Set(starts_at), Set(ends_at))
        };
        fixture.app.create_session_with(&fixture.event, set_times).await;
    }

    let report = fixture.import_file(Kind::Sessions, fixture.export_csv(Kind::Sessions).await).await;

    assert_eq!(report.unchanged_count, 2);
}

#[tokio::test]
async fn export_preserves_line_breaks_from_a_browser_form() {
    let fixture = Fixture::start().await;
    fixture
        .app
        .create_session_with(&fixture.event, |session| session.description = Set("One\r\nTwo".into()))
        .await;

    let report = fixture.import_file(Kind::Sessions, fixture.export_csv(Kind::Sessions).await).await;

    assert_eq!(report.unchanged_count, 1);
}

#[tokio::test]
async fn template_has_only_known_columns() {
    let fixture = Fixture::start().await;

    for &kind in Kind::value_variants() {
        let report = fixture.import_file(kind, create_template(kind)).await;

        assert!(report.ignored_columns.is_empty() && report.created.is_empty(), "{kind}");
    }
}
