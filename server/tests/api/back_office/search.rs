use cuspid_server::entities::enums::RegistrationStatus;
use cuspid_server::services::reports::listing::PAGE_SIZE;
use sea_orm::ActiveValue::Set;
use url::form_urlencoded::byte_serialize;

use super::fixtures::BackOffice;

async fn search_list(office: &BackOffice, subpath: &str, search: &str) -> Vec<String> {
    let page = office
        .open_page(format!("{subpath}?search={}", byte_serialize(search.as_bytes()).collect::<String>()))
        .await;
    assert!(page.status.is_success(), "{search}");
    page.list_texts(".row-link")
}

#[tokio::test]
async fn registration_search_ignores_case_accents_and_apostrophe_style() {
    let office = BackOffice::start().await;
    let cases = [
        ("diaz", "Díaz"),
        ("nguyen", "Nguyễn"),
        ("dang", "Đặng"),
        ("SOREN", "Søren"),
        ("o'shea", "O’Shea"),
        ("王", "王伟"),
    ];
    for (_, last_name) in cases {
        office.create_registration_with(|row| row.last_name = Set(last_name.to_owned())).await;
    }

    for (search, last_name) in cases {
        assert_eq!(search_list(&office, "/registrations", search).await, [format!("Priya {last_name}")]);
    }
}

#[tokio::test]
async fn a_registration_is_found_by_each_of_its_identifiers() {
    let office = BackOffice::start().await;
    let (user, registration) = office.app.register_attendee(&office.event).await;
    office
        .create_registration_with(|row| {
            row.last_name = Set("Walsh".to_owned());
            row.company = Set("Bayside Smiles".to_owned());
            row.mobile = Set("+61491570157".to_owned());
        })
        .await;
    let (email, badge_code) = (user.email.to_uppercase(), registration.badge_code.to_lowercase());

    for search in
        ["Raman, Priya", "swan river", "0491 570 156", &email, &badge_code, &registration.badge_token]
    {
        assert_eq!(search_list(&office, "/registrations", search).await, ["Priya Raman"], "{search}");
    }
}

#[tokio::test]
async fn a_registration_is_found_by_part_of_its_email_without_the_at_sign() {
    let office = BackOffice::start().await;
    let (user, _) = office.app.register_attendee(&office.event).await;
    office.create_registration_with(|row| row.last_name = Set("Walsh".to_owned())).await;
    let (local_part, _) = user.email.split_once('@').unwrap();

    assert_eq!(search_list(&office, "/registrations", local_part).await, ["Priya Raman"]);
}

#[tokio::test]
async fn search_gives_no_character_a_special_meaning() {
    let office = BackOffice::start().await;
    office.app.register_attendee(&office.event).await;

    for search in ["%", "_", "\\", "%@", "$1", "?"] {
        assert!(search_list(&office, "/registrations", search).await.is_empty(), "{search}");
    }
}

#[tokio::test]
async fn registration_search_excludes_other_events() {
    let office = BackOffice::start().await;
    let (_, registration) = office.app.register_attendee(&office.app.create_event().await).await;

    assert!(search_list(&office, "/registrations", &registration.badge_code).await.is_empty());
}

#[tokio::test]
async fn registrations_can_be_filtered_by_status() {
    let office = BackOffice::start().await;
    office.app.register_attendee(&office.event).await;
    office.create_registration_with(|row| row.status = Set(RegistrationStatus::Cancelled)).await;

    let page = office.open_page("/registrations?status=cancelled").await;

    assert_eq!(page.list_texts("td .pill"), ["Cancelled"]);
}

#[tokio::test]
async fn session_search_matches_words_across_title_and_room() {
    let office = BackOffice::start().await;
    office.app.create_session(&office.event).await;
    office
        .app
        .create_session_with(&office.event, |session| session.title = Set("Café chat".to_owned()))
        .await;

    assert_eq!(search_list(&office, "/sessions", "theatre cafe").await, ["Café chat"]);
}

#[tokio::test]
async fn the_next_page_keeps_the_search() {
    let office = BackOffice::start().await;
    for _ in 0..=PAGE_SIZE {
        office.app.create_session(&office.event).await;
    }
    office.app.create_session_with(&office.event, |session| session.title = Set("Gala".to_owned())).await;
    let first_page = office.open_page("/sessions?search=composites").await;

    let page = office
        .open_page(format!("/sessions{}", first_page.get_element("[rel=next]").attr("href").unwrap()))
        .await;

    page.assert_text(".pagination", "51 – 51 of 51");
}

#[tokio::test]
async fn a_page_past_the_end_shows_the_last_page() {
    let office = BackOffice::start().await;
    office.app.register_attendee(&office.event).await;

    let page = office.open_page(format!("/registrations?page={}", u64::MAX)).await;

    assert_eq!(page.list_texts(".row-link"), ["Priya Raman"]);
}
