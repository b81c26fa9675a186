use serde_json::json;

use crate::leads::fixture::{ExhibitorFixture, get_connection_path};

#[tokio::test]
async fn granting_a_role_makes_leads_of_earlier_scans() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({ "occurredAt": "2027-03-17T21:00:00Z" })).await;

    fixture.grant_role(&user, &fixture.exhibitor).await;

    let expected_sources = json!([{ "kind": "scan", "occurredAt": "2027-03-17T21:00:00Z" }]);
    assert_eq!(fixture.get_only_lead().await["sources"], expected_sources);
}

#[tokio::test]
async fn converted_scan_merges_with_an_existing_lead() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({ "occurredAt": "2027-03-17T21:00:00Z" })).await;
    fixture.scan_attendee(&fixture.representative, json!({ "leadRating": "hot" })).await;

    fixture.grant_role(&user, &fixture.exhibitor).await;

    let lead = fixture.get_only_lead().await;
    assert_eq!(lead["createdAt"], "2027-03-17T21:00:00Z");
    assert_eq!(lead["leadRating"], "hot");
}

#[tokio::test]
async fn note_written_before_the_role_stays_private() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({ "note": "Private" })).await;

    fixture.grant_role(&user, &fixture.exhibitor).await;

    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}

#[tokio::test]
async fn note_written_before_the_role_stays_private_after_a_repeat_scan() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({ "note": "Private" })).await;
    fixture.grant_role(&user, &fixture.exhibitor).await;

    let response = fixture.scan_attendee(&user, json!({})).await;

    response.assert_json_contains(&json!({ "note": "Private", "isNoteShared": false }));
    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}

#[tokio::test]
async fn note_written_before_the_role_stays_private_after_an_edit() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    let path = get_connection_path(&fixture.scan_attendee(&user, json!({ "note": "Draft" })).await);
    fixture.grant_role(&user, &fixture.exhibitor).await;

    user.patch(&path).json(&json!({ "note": "Private" })).expect_success().await;

    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}

#[tokio::test]
async fn first_note_on_a_converted_scan_is_shared() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    let path = get_connection_path(&fixture.scan_attendee(&user, json!({})).await);
    fixture.grant_role(&user, &fixture.exhibitor).await;

    user.patch(&path).json(&json!({ "note": "Quote" })).await;

    assert_eq!(fixture.get_only_lead().await["notes"][0]["note"], "Quote");
}

#[tokio::test]
async fn scans_made_for_another_exhibitor_are_not_converted() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_exhibitor_staff().await;
    fixture.scan_attendee(&user, json!({})).await.assert_status_ok();

    fixture.grant_role(&user, &fixture.exhibitor).await;

    fixture.get_leads(&user).await.assert_json(&json!([]));
}

#[tokio::test]
async fn scans_of_cancelled_registrations_are_not_converted() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    fixture.scan_attendee(&user, json!({})).await.assert_status_ok();
    fixture.cancel_registration().await;

    fixture.grant_role(&user, &fixture.exhibitor).await;

    fixture.get_leads(&user).await.assert_json(&json!([]));
}

#[tokio::test]
async fn scans_at_another_event_are_not_converted() {
    let fixture = ExhibitorFixture::new().await;
    let other_event = fixture.app.create_event().await;
    let (user, _) = fixture.app.register_attendee(&other_event).await;
    let (_, scanned) = fixture.app.register_attendee(&other_event).await;
    let scan = json!({ "eventId": other_event.id, "badgeIdentifier": scanned.badge_token });
    user.post("/connections").json(&scan).expect_success().await;

    fixture.grant_role(&user, &fixture.exhibitor).await;

    fixture.get_leads(&user).await.assert_json(&json!([]));
}

#[tokio::test]
async fn note_written_for_another_exhibitor_stays_off_the_new_teams_lead() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_exhibitor_staff().await;
    fixture.scan_attendee(&user, json!({ "note": "Quoted $40,000" })).await;
    fixture.grant_role(&user, &fixture.exhibitor).await;
    let path = get_connection_path(&fixture.scan_attendee(&user, json!({})).await);

    user.patch(&path).json(&json!({ "note": "Quoted $45,000" })).expect_success().await;

    assert_eq!(fixture.get_only_lead().await["notes"], json!([]));
}
