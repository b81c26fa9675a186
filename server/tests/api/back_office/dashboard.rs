use cuspid_server::entities::enums::{AustralianState, JobRole, RegistrationStatus};
use sea_orm::ActiveValue::Set;
use time::OffsetDateTime;
use time::macros::datetime;

use super::fixtures::BackOffice;

async fn start_with_arrivals(times: &[OffsetDateTime]) -> BackOffice {
    let office = BackOffice::start().await;
    for time in times {
        office
            .create_registration_with(|row| {
                row.status = Set(RegistrationStatus::CheckedIn);
                row.checked_in_at = Set(Some(*time));
            })
            .await;
    }
    office
}

#[tokio::test]
async fn role_and_state_charts_count_active_registrations() {
    let office = BackOffice::start().await;
    office.create_registration_with(|row| row.job_role = Set(JobRole::PracticeManager)).await;
    office.create_registration_with(|row| row.state = Set(AustralianState::Tas)).await;
    office.create_registration_with(|row| row.status = Set(RegistrationStatus::Cancelled)).await;

    let page = office.open_page("/dashboard").await;

    let mut bars = page.list_texts(".bar-chart li");
    bars.retain(|bar| !bar.ends_with(" 0%"));
    assert_eq!(bars, ["Dentist 1 50%", "Practice manager 1 50%", "TAS 1 50%", "WA 1 50%"]);
}

#[tokio::test]
async fn arrivals_are_counted_by_quarter_hour_at_the_venue() {
    let times = [
        datetime!(2027-03-18 8:00 +11),
        datetime!(2027-03-18 8:14:59 +11),
        datetime!(2027-03-18 8:15 +11),
        datetime!(2027-03-18 23:59 +11),
    ];
    let office = start_with_arrivals(&times).await;

    let page = office.open_page("/dashboard").await;

    assert_eq!(page.list_texts("#arrivals tbody tr"), ["8:00 am 2", "8:15 am 1", "11:45 pm 1"]);
}

#[tokio::test]
async fn arrivals_default_to_the_latest_day() {
    let office =
        start_with_arrivals(&[datetime!(2027-03-18 14:00 +11), datetime!(2027-03-19 9:30 +11)]).await;

    let page = office.open_page("/dashboard").await;

    assert_eq!(page.list_texts("#arrivals tbody tr"), ["9:30 am 1"]);
}

#[tokio::test]
async fn arrivals_can_show_an_earlier_day() {
    let office =
        start_with_arrivals(&[datetime!(2027-03-18 14:00 +11), datetime!(2027-03-19 9:30 +11)]).await;

    let page = office.open_page("/dashboard?day=2027-03-18").await;

    assert_eq!(page.list_texts("#arrivals tbody tr"), ["2:00 pm 1"]);
}

#[tokio::test]
async fn demand_lists_a_session_over_capacity_first() {
    let office = BackOffice::start().await;
    for capacity in [4, 1] {
        let session =
            office.app.create_session_with(&office.event, |row| row.capacity = Set(Some(capacity))).await;
        office.add_star(&session).await;
        office.add_star(&session).await;
    }

    let page = office.open_page("/demand").await;

    assert_eq!(page.list_texts("td:nth-child(3)"), ["2 Over capacity", "2 50%"]);
}

#[tokio::test]
async fn demand_excludes_voided_attendance() {
    let office = BackOffice::start().await;
    let session = office.app.create_session_with(&office.event, |row| row.capacity = Set(Some(4))).await;
    office.add_attendance(&session).await;
    office.add_voided_attendance(&session).await;

    let page = office.open_page("/demand").await;

    assert_eq!(page.list_texts("td:nth-child(4)"), ["1 25%"]);
}
