use cuspid_server::serve::start_change_listener;
use serde_json::json;

use crate::leads::fixture::ExhibitorFixture;
use crate::live::{connect_user, receive_message};

#[tokio::test]
async fn booking_reaches_the_publishers_socket() {
    let fixture = ExhibitorFixture::new().await;
    start_change_listener(&fixture.app.state).await.unwrap();
    let mut socket = connect_user(&fixture.app, &fixture.representative).await;

    fixture.create_meeting().await;

    assert_eq!(receive_message(&mut socket).await["type"], "userChanged");
}

#[tokio::test]
async fn cancellation_by_the_publisher_reaches_the_attendees_socket() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_meeting().await;
    start_change_listener(&fixture.app.state).await.unwrap();
    let mut socket = connect_user(&fixture.app, &fixture.attendee).await;

    fixture.cancel_booking(&fixture.representative, slot_id).await;

    assert_eq!(receive_message(&mut socket).await["type"], "userChanged");
}

#[tokio::test]
async fn change_of_the_attendees_name_reaches_the_publishers_socket() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;
    start_change_listener(&fixture.app.state).await.unwrap();
    let mut socket = connect_user(&fixture.app, &fixture.representative).await;

    fixture.update_registration(json!({ "firstName": "Zoë" })).await;

    assert_eq!(receive_message(&mut socket).await["type"], "userChanged");
}
