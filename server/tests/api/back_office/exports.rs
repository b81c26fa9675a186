use sea_orm::ActiveValue::Set;

use super::fixtures::BackOffice;

#[tokio::test]
async fn registrations_export_a_mobile_in_national_format() {
    let office = BackOffice::start().await;
    office.app.register_attendee(&office.event).await;

    let rows = office.browser.download_rows(&office.get_url("/export/registrations")).await;

    assert_eq!(rows[0]["mobile"], "0491 570 156");
}

#[tokio::test]
async fn registrations_export_text_unchanged() {
    let office = BackOffice::start().await;
    let company = "Zoë Nguyễn, \"王伟\"\nDental";
    office.create_registration_with(|row| row.company = Set(company.to_owned())).await;

    let rows = office.browser.download_rows(&office.get_url("/export/registrations")).await;

    assert_eq!(rows[0]["company"], company);
}

#[tokio::test]
async fn registrations_export_no_formula() {
    let office = BackOffice::start().await;
    office.create_registration_with(|row| row.company = Set("=1+1".to_owned())).await;

    let rows = office.browser.download_rows(&office.get_url("/export/registrations")).await;

    assert_eq!(rows[0]["company"], "'=1+1");
}

#[tokio::test]
async fn attendance_exports_hours_and_the_time_at_the_venue() {
    let office = BackOffice::start().await;
    office.add_attendance(&office.app.create_session(&office.event).await).await;

    let rows = office.browser.download_rows(&office.get_url("/export/attendance")).await;

    assert_eq!(
        ["last_name", "cpd_hours", "recorded_at"].map(|column| &rows[0][column]),
        ["Raman", "1", "2027-03-18 09:00"]
    );
}

#[tokio::test]
async fn voided_attendance_exports_no_hours_and_its_reason() {
    let office = BackOffice::start().await;
    office.add_voided_attendance(&office.app.create_session(&office.event).await).await;

    let rows = office.browser.download_rows(&office.get_url("/export/attendance")).await;

    assert_eq!(["cpd_hours", "reason"].map(|column| &rows[0][column]), ["0", "Left early"]);
}

#[tokio::test]
async fn exports_exclude_other_events() {
    let office = BackOffice::start().await;
    office.add_attendance(&office.app.create_session(&office.event).await).await;
    let other_event = office.app.create_event().await;

    for list in ["registrations", "attendance", "sessions"] {
        let rows =
            office.browser.download_rows(&format!("/admin/events/{}/export/{list}", other_event.id)).await;

        assert!(rows.is_empty(), "{list}");
    }
}
