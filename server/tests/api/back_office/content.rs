//! Speakers, exhibitors and sponsors, and what all content forms share.

use std::io::Cursor;

use cuspid_server::entities::enums::{BoothSize, ExhibitorStatus};
use cuspid_server::entities::{exhibitor, speaker, sponsor};
use cuspid_server::services::images::MAX_IMAGE_BYTES;
use sea_orm::ActiveValue::Set;

use super::browser::EDITOR;
use super::fixtures::BackOffice;
use super::page::Page;

fn create_png() -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    image::RgbImage::new(4, 4).write_to(&mut png, image::ImageFormat::Png).unwrap();
    png.into_inner()
}

async fn submit_speaker(office: &BackOffice, name: &str, photo: Vec<u8>) -> Page {
    office.browser.upload_file(&office.open_page("/speakers/new").await, photo, &[("name", name)]).await
}

#[tokio::test]
async fn each_kind_of_content_can_be_deleted() {
    let office = BackOffice::start().await;
    let new_rows: [(&str, &[_]); 4] = [
        ("/sessions/new", &[("title", "Gala"), ("startTime", "19:00"), ("endTime", "22:00")]),
        ("/speakers/new", &[("name", "Dr Mei Tanaka")]),
        ("/exhibitors/new", &[("name", "Opal Implants"), ("boothNumber", "A2"), ("boothSize", "large")]),
        ("/sponsors/new", &[("name", "Opal Implants"), ("tier", "gold")]),
    ];
    for (subpath, fields) in new_rows {
        let list_page = office.submit_editor(subpath, fields).await;
        let row_url = list_page.get_element(".row-link").attr("href").unwrap();

        let page = office.browser.submit_form_at(row_url, "#delete form", &[]).await;

        assert!(page.has_element(".empty-state"), "{subpath}");
    }
}

#[tokio::test]
async fn an_uploaded_photo_is_served() {
    let office = BackOffice::start().await;

    let page = submit_speaker(&office, "Dr Mei Tanaka", create_png()).await;

    office
        .app
        .server
        .get(page.get_element("img").attr("src").unwrap())
        .await
        .assert_header("content-type", "image/jpeg");
}

#[tokio::test]
async fn a_rejected_form_keeps_its_uploaded_photo() {
    let office = BackOffice::start().await;
    let rejected_page = submit_speaker(&office, "", create_png()).await;

    office.browser.submit_form(&rejected_page, EDITOR, &[("name", "Dr Mei Tanaka")]).await;

    assert!(office.get_only_row::<speaker::Entity>().await.photo_key.is_some());
}

#[tokio::test]
async fn an_edit_keeps_the_stored_photo() {
    let office = BackOffice::start().await;
    submit_speaker(&office, "Dr Mei Tanaka", create_png()).await;
    let speaker = office.get_only_row::<speaker::Entity>().await;

    let page =
        office.submit_editor(format!("/speakers/{}", speaker.id), &[("title", "Prosthodontist")]).await;

    page.assert_text("td", "Prosthodontist");
    assert_eq!(office.get_only_row::<speaker::Entity>().await.photo_key, speaker.photo_key);
}

#[tokio::test]
async fn a_photo_can_be_removed() {
    let office = BackOffice::start().await;
    submit_speaker(&office, "Dr Mei Tanaka", create_png()).await;
    let speaker = office.get_only_row::<speaker::Entity>().await;

    office.submit_editor(format!("/speakers/{}", speaker.id), &[("removeImage", "on")]).await;

    assert_eq!(office.get_only_row::<speaker::Entity>().await.photo_key, None);
}

#[tokio::test]
async fn a_rejected_photo_keeps_the_other_fields() {
    let office = BackOffice::start().await;

    for (photo, expected_message) in
        [(b"%PDF".to_vec(), "JPEG, PNG or WebP"), (vec![0; MAX_IMAGE_BYTES + 1], "25 MiB")]
    {
        let page = submit_speaker(&office, "Dr Mei Tanaka", photo).await;

        page.assert_text("#image-description.field-error", expected_message);
        assert_eq!(page.get_value("name"), "Dr Mei Tanaka");
    }
}

#[tokio::test]
async fn an_image_key_that_names_no_image_is_rejected() {
    let office = BackOffice::start().await;

    let page = office
        .submit_editor("/speakers/new", &[("name", "Dr Mei Tanaka"), ("imageKey", "unknown.jpg")])
        .await;

    page.assert_text(".field-error", "This image is missing");
}

#[tokio::test]
async fn line_breaks_are_stored_without_carriage_returns() {
    let office = BackOffice::start().await;

    office.submit_editor("/speakers/new", &[("name", "Dr Mei Tanaka"), ("bio", "One\r\nTwo")]).await;

    assert_eq!(office.get_only_row::<speaker::Entity>().await.bio, "One\nTwo");
}

#[tokio::test]
async fn products_are_read_one_per_line() {
    let office = BackOffice::start().await;
    let exhibitor = office.app.create_exhibitor(&office.event, BoothSize::Small).await;

    office
        .submit_editor(format!("/exhibitors/{}", exhibitor.id), &[("products", "CBCT, 3D\r\n\r\nSensors")])
        .await;

    assert_eq!(office.get_only_row::<exhibitor::Entity>().await.products, ["CBCT, 3D", "Sensors"]);
}

#[tokio::test]
async fn editing_a_sponsor_keeps_its_link_to_a_withdrawn_exhibitor() {
    let office = BackOffice::start().await;
    let exhibitor_id = office.app.create_exhibitor(&office.event, BoothSize::Small).await.id;
    office
        .submit_editor(
            "/sponsors/new",
            &[("name", "Acacia"), ("tier", "gold"), ("exhibitorId", &exhibitor_id.to_string())],
        )
        .await;
    office.submit_action(format!("/exhibitors/{exhibitor_id}"), "withdraw", &[]).await;
    let sponsor_id = office.get_only_row::<sponsor::Entity>().await.id;

    let page = office.submit_editor(format!("/sponsors/{sponsor_id}"), &[("tier", "silver")]).await;

    page.assert_text("td", "Silver");
    assert_eq!(office.get_only_row::<sponsor::Entity>().await.exhibitor_id, Some(exhibitor_id));
}

#[tokio::test]
async fn deleting_an_exhibitor_with_leads_gives_the_reason() {
    let office = BackOffice::start().await;
    let exhibitor = office.app.create_exhibitor(&office.event, BoothSize::Small).await;
    let (attendee, _) = office.app.register_attendee(&office.event).await;
    attendee.put(&format!("/contact-requests/{}", exhibitor.id)).await.assert_status_success();

    let page = office.submit_action(format!("/exhibitors/{}", exhibitor.id), "delete", &[]).await;

    page.assert_text("[role=alert]", "has leads");
}

#[tokio::test]
async fn deleting_an_exhibitor_with_votes_offers_to_withdraw_it() {
    let office = BackOffice::start().await;
    let exhibitor = office.app.create_exhibitor(&office.event, BoothSize::Small).await;
    office.add_vote(&exhibitor).await;
    let page = office.submit_action(format!("/exhibitors/{}", exhibitor.id), "delete", &[]).await;

    office.browser.submit_form(&page, "main form", &[]).await;

    assert_eq!(office.get_only_row::<exhibitor::Entity>().await.status, ExhibitorStatus::Withdrawn);
}

#[tokio::test]
async fn an_imported_line_break_becomes_a_space_in_a_single_line_field() {
    let office = BackOffice::start().await;
    let exhibitor = office
        .app
        .create_exhibitor_with(&office.event, |row| row.name = Set("Opal\nImplants".to_owned()))
        .await;

    let page = office.open_page(format!("/exhibitors/{}", exhibitor.id)).await;

    assert_eq!(page.get_value("name"), "Opal Implants");
}
