use serde_json::{Value, json};

use crate::leads::fixture::{ExhibitorFixture, get_connection_path};

fn list_field_values<'a>(notes: &'a Value, field: &str) -> Vec<&'a Value> {
    notes.as_array().unwrap().iter().map(|note| &note[field]).collect()
}

#[tokio::test]
async fn lead_has_one_note_per_representative() {
    let fixture = ExhibitorFixture::new().await;
    let colleague = fixture.create_colleague().await;

    fixture.scan_attendee(&fixture.representative, json!({ "note": "Draft" })).await;
    fixture.scan_attendee(&colleague, json!({ "note": "Call Monday" })).await;
    fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })).await;

    let notes = fixture.get_only_lead().await["notes"].take();
    assert_eq!(list_field_values(&notes, "note"), ["Quote", "Call Monday"]);
}

#[tokio::test]
async fn notes_identify_their_authors() {
    let fixture = ExhibitorFixture::new().await;
    let colleague = fixture.create_colleague().await;

    fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })).await;
    fixture.scan_attendee(&colleague, json!({ "note": "Call Monday" })).await;

    let notes = fixture.get_only_lead().await["notes"].take();
    assert_eq!(list_field_values(&notes, "authorLabel"), [&fixture.representative.email, &colleague.email]);
    assert_eq!(list_field_values(&notes, "isOwn"), [true, false]);
}

#[tokio::test]
async fn note_is_labelled_with_the_name_of_a_registered_author() {
    let fixture = ExhibitorFixture::new().await;
    let author = fixture.create_other_attendee().await;
    fixture.grant_role(&author, &fixture.exhibitor).await;
    fixture.update_registration(json!({ "firstName": "Zoë" })).await;

    fixture.scan_attendee(&author, json!({ "note": "Quote" })).await;

    assert_eq!(fixture.get_only_lead().await["notes"][0]["authorLabel"], "Priya Raman");
}

#[tokio::test]
async fn note_stays_without_its_author_after_account_deletion() {
    let fixture = ExhibitorFixture::new().await;
    let colleague = fixture.create_colleague().await;
    fixture.scan_attendee(&colleague, json!({ "note": "Quote" })).await;

    colleague.delete("/account").expect_success().await;

    let notes = fixture.get_only_lead().await["notes"].take();
    assert_eq!(list_field_values(&notes, "note"), ["Quote"]);
    assert_eq!(list_field_values(&notes, "authorLabel"), [&Value::Null]);
}

#[tokio::test]
async fn scan_with_no_note_keeps_the_shared_note() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })).await;

    let response = fixture.scan_attendee(&fixture.representative, json!({})).await;

    response.assert_json_contains(&json!({ "isNoteShared": true }));
    assert_eq!(fixture.get_only_lead().await["notes"][0]["note"], "Quote");
}

#[tokio::test]
async fn scan_keeps_a_private_note_off_the_lead() {
    let fixture = ExhibitorFixture::new().await;

    fixture.scan_attendee(&fixture.representative, json!({ "note": "Private", "isNotePrivate": true })).await;

    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}

#[tokio::test]
async fn lead_patch_adds_a_note_to_an_unscanned_lead() {
    let fixture = ExhibitorFixture::new().await;
    fixture.request_contact(&fixture.attendee).await;

    let response = fixture.patch_only_lead(&fixture.representative, json!({ "note": "Quote" })).await;

    response.assert_json_contains(&json!({ "notes": [{ "note": "Quote", "isOwn": true }] }));
}

#[tokio::test]
async fn lead_patch_with_an_empty_note_removes_only_the_callers_note() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "note": "Quote" })).await;
    fixture.scan_attendee(&fixture.create_colleague().await, json!({ "note": "Call Monday" })).await;

    let lead: Value = fixture.patch_only_lead(&fixture.representative, json!({ "note": "" })).await.json();

    assert_eq!(list_field_values(&lead["notes"], "note"), ["Call Monday"]);
}

#[tokio::test]
async fn lead_patch_updates_only_the_callers_connection() {
    let fixture = ExhibitorFixture::new().await;
    let colleague = fixture.create_colleague().await;
    fixture.scan_attendee(&fixture.representative, json!({ "note": "Draft" })).await;
    fixture.scan_attendee(&colleague, json!({ "note": "Call Monday" })).await;

    fixture.patch_only_lead(&fixture.representative, json!({ "note": "Quote" })).await;

    assert_eq!(fixture.list_connections(&fixture.representative).await[0]["note"], "Quote");
    assert_eq!(fixture.list_connections(&colleague).await[0]["note"], "Call Monday");
}

#[tokio::test]
async fn lead_patch_keeps_a_private_connection_note() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({ "note": "Private", "isNotePrivate": true })).await;

    fixture.patch_only_lead(&fixture.representative, json!({ "note": "Quote" })).await.assert_status_ok();

    assert_eq!(fixture.list_connections(&fixture.representative).await[0]["note"], "Private");
}

#[tokio::test]
async fn connection_patch_updates_the_lead_note() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);

    fixture.representative.patch(&path).json(&json!({ "note": "Quote" })).await;

    assert_eq!(fixture.get_only_lead().await["notes"][0]["note"], "Quote");
}

#[tokio::test]
async fn connection_patch_keeps_a_private_note_off_the_lead() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);
    let body = json!({ "note": "Private", "isNotePrivate": true });

    fixture.representative.patch(&path).json(&body).expect_success().await;

    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}

#[tokio::test]
async fn connection_patch_by_a_former_representative_keeps_the_lead_note() {
    let fixture = ExhibitorFixture::new().await;
    let colleague = fixture.create_colleague().await;
    let path = get_connection_path(&fixture.scan_attendee(&colleague, json!({ "note": "Quote" })).await);
    fixture.revoke_role(&colleague).await;

    colleague.patch(&path).json(&json!({ "note": "Private" })).expect_success().await;

    assert_eq!(fixture.get_only_lead().await["notes"][0]["note"], "Quote");
}
