use cuspid_server::entities::event;
use cuspid_server::services::meetings;
use sea_orm::TransactionTrait;
use serde_json::Value;
use time::macros::date;

use crate::leads::fixture::ExhibitorFixture;

#[tokio::test]
async fn cancelling_a_registration_frees_its_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    fixture.cancel_registration().await;

    fixture.assert_slot_available().await;
    fixture.assert_cancellation_recipients(&[&fixture.representative]).await;
}

#[tokio::test]
async fn booking_during_a_registration_cancellation_leaves_the_slot_free() {
    let fixture = ExhibitorFixture::new().await;
    let slot_id = fixture.create_slot().await;

    for _ in 0..10 {
        let (user, registration) = fixture.app.register_attendee(&fixture.event).await;
        let cancellation = user.delete(&format!("/registrations/{}", registration.id)).expect_success();
        tokio::join!(fixture.book_slot(&user, slot_id), cancellation);

        fixture.assert_slot_available().await;
    }
}

#[tokio::test]
async fn deleting_the_attendees_account_frees_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    fixture.attendee.delete("/account").expect_success().await;

    fixture.assert_slot_available().await;
    fixture.assert_cancellation_recipients(&[&fixture.representative]).await;
}

#[tokio::test]
async fn deleting_the_publishers_account_deletes_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    fixture.representative.delete("/account").expect_success().await;

    fixture.assert_slot_deleted().await;
    fixture.assert_cancellation_recipients(&[&fixture.attendee]).await;
}

#[tokio::test]
async fn revoking_the_publishers_role_deletes_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    fixture.revoke_role(&fixture.representative).await;

    fixture.assert_slot_deleted().await;
    fixture.assert_cancellation_recipients(&[&fixture.attendee, &fixture.representative]).await;
}

#[tokio::test]
async fn moving_the_publisher_to_another_exhibitor_deletes_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    fixture.grant_role(&fixture.representative, &fixture.create_other_exhibitor().await).await;

    fixture.assert_slot_deleted().await;
}

#[tokio::test]
async fn revoking_a_colleagues_role_keeps_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    fixture.revoke_role(&fixture.create_colleague().await).await;

    fixture.assert_slot_available().await;
}

#[tokio::test]
async fn publishing_during_a_role_revocation_leaves_no_slot() {
    let fixture = ExhibitorFixture::new().await;

    for _ in 0..10 {
        let user = fixture.create_colleague().await;
        tokio::join!(fixture.publish_slot(&user, "10:00", "10:15"), fixture.revoke_role(&user));

        fixture.assert_slot_deleted().await;
    }
}

#[tokio::test]
async fn withdrawing_the_exhibitor_deletes_the_slot() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;

    fixture.withdraw_exhibitor().await;

    fixture.assert_slot_deleted().await;
    fixture.assert_cancellation_recipients(&[&fixture.attendee, &fixture.representative]).await;
}

#[tokio::test]
async fn publishing_during_a_withdrawal_leaves_no_slot() {
    let fixture = ExhibitorFixture::new().await;

    tokio::join!(
        fixture.publish_slot(&fixture.representative, "10:00", "10:15"),
        fixture.withdraw_exhibitor()
    );

    fixture.assert_slot_deleted().await;
}

#[tokio::test]
async fn cancel_meetings_outside_event_keeps_only_slots_on_the_new_dates() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_meeting().await;
    let (start, end) = ("2027-03-19T09:00:00+11:00", "2027-03-19T09:15:00+11:00");
    let expected_slot: Value = fixture.publish_period(&fixture.representative, start, end).await.json();
    let moved_event = event::Model { start_date: date!(2027 - 03 - 19), ..fixture.event.clone() };
    let now = fixture.app.state.clock.now();

    let transaction = fixture.app.state.db.begin().await.unwrap();
    meetings::cancel_meetings_outside_event(&transaction, &moved_event, now).await.unwrap();
    transaction.commit().await.unwrap();

    assert_eq!(fixture.list_slots(&fixture.representative).await, [expected_slot]);
}
