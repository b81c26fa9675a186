use axum::http::StatusCode;
use serde_json::{Value, json};

use crate::leads::fixture::{ExhibitorFixture, get_connection_path};
use crate::support::{assert_error, assert_field_error};

#[tokio::test]
async fn list_returns_the_newest_connection_first() {
    let fixture = ExhibitorFixture::new().await;
    let (other, other_registration) = fixture.app.register_attendee(&fixture.event).await;
    fixture
        .scan_attendee(&fixture.representative, json!({ "badgeIdentifier": other_registration.badge_token }))
        .await;
    fixture.scan_attendee(&fixture.representative, json!({ "occurredAt": "2027-03-17T21:00:00Z" })).await;

    let connections = fixture.list_connections(&fixture.representative).await;

    let emails: Vec<_> = connections.iter().map(|connection| &connection["email"]).collect();
    assert_eq!(emails, [&other.email, &fixture.attendee.email]);
}

#[tokio::test]
async fn list_omits_the_connections_of_other_users() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({})).await;

    let connections = fixture.list_connections(&fixture.create_colleague().await).await;

    assert!(connections.is_empty());
}

#[tokio::test]
async fn list_omits_connections_at_other_events() {
    let fixture = ExhibitorFixture::new().await;
    let other_event = fixture.app.create_event().await;
    fixture.scan_attendee(&fixture.representative, json!({})).await;

    let response = fixture.representative.get(&format!("/connections?eventId={}", other_event.id)).await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn connection_keeps_its_details_after_the_other_account_is_deleted() {
    let fixture = ExhibitorFixture::new().await;
    fixture.scan_attendee(&fixture.representative, json!({})).await;

    fixture.attendee.delete("/account").expect_success().await;

    let connections = fixture.list_connections(&fixture.representative).await;
    assert_eq!(connections[0]["email"], fixture.attendee.email);
    assert_eq!(connections[0]["otherRegistrationId"], Value::Null);
}

#[tokio::test]
async fn patch_replaces_the_note() {
    let fixture = ExhibitorFixture::new().await;
    let user = fixture.create_other_attendee().await;
    let path = get_connection_path(&fixture.scan_attendee(&user, json!({ "note": "First" })).await);

    for note in ["Zoë said \"yes\",\ncall Monday", ""] {
        user.patch(&path).json(&json!({ "note": note })).await;

        assert_eq!(fixture.list_connections(&user).await[0]["note"], note);
    }
}

#[tokio::test]
async fn patch_rejects_a_note_over_500_characters() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);

    let response = fixture.representative.patch(&path).json(&json!({ "note": "a".repeat(501) })).await;

    assert_field_error(&response, "note");
}

#[tokio::test]
async fn patch_returns_404_for_the_connection_of_another_user() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);

    let response = fixture.attendee.patch(&path).json(&json!({ "note": "Changed" })).await;

    assert_error(&response, StatusCode::NOT_FOUND, "connection_not_found");
}

#[tokio::test]
async fn delete_is_idempotent() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);
    fixture.representative.delete(&path).await;

    let response = fixture.representative.delete(&path).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert!(fixture.list_connections(&fixture.representative).await.is_empty());
}

#[tokio::test]
async fn delete_keeps_the_connection_of_another_user() {
    let fixture = ExhibitorFixture::new().await;
    let path = get_connection_path(&fixture.scan_attendee(&fixture.representative, json!({})).await);

    fixture.attendee.delete(&path).await;

    assert_eq!(fixture.list_connections(&fixture.representative).await.len(), 1);
}
