//! Markup that people type stays text.

use std::collections::BTreeSet;

use cuspid_server::entities::{exhibitor, session};
use url::form_urlencoded::byte_serialize;

use super::browser::EDITOR;
use super::fixtures::BackOffice;
use super::page::Page;

/// Creates a `mark` element if it is unescaped in text, an attribute, a textarea, a select or the title.
const MARKUP: &str = "\"'></textarea></select></title><mark>";
/// Text inputs whose value has a fixed format.
const FORMATTED_FIELDS: [&str; 4] = ["slug", "venueLat", "venueLng", "cpdNumber"];
const PAGE_LINKS: &str = "a[href^='/admin']:not([href*='/export/'], [href*='/templates/'], [href*='#'])";

#[track_caller]
fn assert_no_injection(page: &Page) {
    assert!(!page.has_element("mark"), "markup became an element at {}", page.url);
}

/// Submits the form at `subpath` with `MARKUP` in each free-text field.
async fn submit_markup(office: &BackOffice, subpath: &str, other_fields: &[(&str, &str)]) -> Page {
    let page = office.open_page(subpath).await;
    let values = page.list_form_values(EDITOR);
    let is_free_text = |name: &&str| {
        !FORMATTED_FIELDS.contains(name) && page.has_element(&format!("#{name}[type=text], textarea#{name}"))
    };
    let markup_fields =
        values.iter().map(|(name, _)| name.as_str()).filter(is_free_text).map(|name| (name, MARKUP));
    let fields: Vec<_> = markup_fields.chain(other_fields.iter().copied()).collect();
    office.browser.submit_form(&page, EDITOR, &fields).await
}

async fn store_markup_in_every_field(office: &BackOffice) {
    let forms: [(&str, &[_]); 5] = [
        ("/settings", &[]),
        ("/speakers/new", &[]),
        ("/sessions/new", &[("startTime", "10:00"), ("endTime", "11:00")]),
        ("/exhibitors/new", &[("boothSize", "small")]),
        ("/sponsors/new", &[("tier", "gold")]),
    ];
    for (subpath, fields) in forms {
        submit_markup(office, subpath, fields).await.get_element("[role=status]");
    }
    let registration = office.add_attendance(&office.get_only_row::<session::Entity>().await).await;
    let subpath = format!("/registrations/{}", registration.id);
    office.submit_action(&subpath, "void-attendance", &[("reason", MARKUP)]).await;
    submit_markup(office, &format!("{subpath}/edit"), &[]).await.get_element("[role=status]");
    office.add_vote(&office.get_only_row::<exhibitor::Entity>().await).await;
}

#[tokio::test]
async fn stored_markup_is_text_on_every_linked_page() {
    let office = BackOffice::start().await;
    store_markup_in_every_field(&office).await;
    let mut visited_urls = BTreeSet::new();
    let mut pending_urls = vec!["/admin/events".to_owned()];

    while let Some(url) = pending_urls.pop() {
        let page = office.browser.open_page(&url).await;

        assert!(page.status.is_success(), "{url}");
        assert_no_injection(&page);
        let links = page.list_attributes(PAGE_LINKS, "href");
        pending_urls.extend(links.into_iter().filter(|link| visited_urls.insert(link.clone())));
    }
    assert!(visited_urls.contains(&office.get_url("/voting")));
}

#[tokio::test]
async fn markup_in_a_rejected_form_is_returned_unchanged() {
    let office = BackOffice::start().await;

    let page = submit_markup(&office, "/sessions/new", &[]).await;

    assert_no_injection(&page);
    assert_eq!(["title", "description"].map(|name| page.get_value(name)), [MARKUP, MARKUP]);
}

#[tokio::test]
async fn markup_in_a_move_confirmation_is_text() {
    let office = BackOffice::start().await;
    let session = office.app.create_session(&office.event).await;

    let page = submit_markup(&office, &format!("/sessions/{}", session.id), &[]).await;

    assert_no_injection(&page);
    page.assert_text(".comparison", MARKUP);
}

#[tokio::test]
async fn markup_in_a_search_is_text() {
    let office = BackOffice::start().await;

    let page = office
        .open_page(format!("/registrations?search={}", byte_serialize(MARKUP.as_bytes()).collect::<String>()))
        .await;

    assert_no_injection(&page);
    assert_eq!(page.get_value("search"), MARKUP);
}

#[tokio::test]
async fn markup_in_an_import_preview_is_text() {
    let office = BackOffice::start().await;
    let form_page = office.open_page("/import?kind=sponsors").await;

    for (file, section) in
        [("name,tier,<mark>\n<mark>,gold,\n", "#created"), ("name,tier\nOpal,<mark>\n", "#errors")]
    {
        let page = office.browser.upload_file(&form_page, file, &[]).await;

        assert_no_injection(&page);
        page.assert_text(section, "<mark>");
    }
}
