use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::leads::fixture::ExhibitorFixture;
use crate::support::{assert_error, assert_field_error};

#[tokio::test]
async fn run_is_divided_into_whole_slots() {
    let fixture = ExhibitorFixture::new().await;

    let slots: Vec<Value> = fixture.publish_run(&fixture.representative, "11:00", "11:50", 20).await.json();

    let ends: Vec<_> = slots.iter().map(|slot| &slot["endsAt"]).collect();
    assert_eq!(ends, ["2027-03-18T00:20:00Z", "2027-03-18T00:40:00Z"]);
}

#[tokio::test]
async fn run_omits_slots_that_have_started() {
    let fixture = ExhibitorFixture::new().await;

    let slots: Vec<Value> = fixture.publish_run(&fixture.representative, "08:00", "10:00", 30).await.json();

    let starts: Vec<_> = slots.iter().map(|slot| &slot["startsAt"]).collect();
    assert_eq!(starts, ["2027-03-17T22:30:00Z"]);
}

#[tokio::test]
async fn concurrent_repeats_of_a_run_return_the_same_slots() {
    let fixture = ExhibitorFixture::new().await;

    let responses =
        join_all((0..5).map(|_| fixture.publish_run(&fixture.representative, "10:00", "11:00", 15))).await;

    let stored_slots = fixture.list_slots(&fixture.representative).await;
    assert_eq!(stored_slots.len(), 4);
    for response in responses {
        response.assert_json(&stored_slots);
    }
}

#[tokio::test]
async fn longer_run_adds_only_the_missing_slots() {
    let fixture = ExhibitorFixture::new().await;
    fixture.publish_run(&fixture.representative, "10:00", "11:00", 30).await;

    fixture.publish_run(&fixture.representative, "10:00", "12:00", 30).await;

    assert_eq!(fixture.list_slots(&fixture.representative).await.len(), 4);
}

#[tokio::test]
async fn run_with_one_overlap_publishes_nothing() {
    let fixture = ExhibitorFixture::new().await;
    fixture.create_slot().await;

    let response = fixture.publish_run(&fixture.representative, "09:30", "12:00", 30).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "slot_overlap");
    assert_eq!(fixture.list_slots(&fixture.representative).await.len(), 1);
}

#[tokio::test]
async fn run_rejects_an_invalid_slot_length() {
    let fixture = ExhibitorFixture::new().await;

    for length_minutes in [i32::MIN, 0, 4, 241, i32::MAX] {
        let response = fixture.publish_run(&fixture.representative, "10:00", "17:00", length_minutes).await;

        assert_field_error(&response, "lengthMinutes");
    }
}

#[tokio::test]
async fn run_rejects_a_period_shorter_than_one_slot() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.publish_run(&fixture.representative, "10:00", "10:20", 30).await;

    assert_field_error(&response, "endsAt");
}

#[tokio::test]
async fn run_rejects_a_period_over_24_hours() {
    let fixture = ExhibitorFixture::new().await;
    let path = format!("/exhibitors/{}/meeting-slot-runs", fixture.exhibitor.id);
    let run =
        json!({ "startsAt": "2027-03-18T00:00:00Z", "endsAt": "2027-03-19T00:30:00Z", "lengthMinutes": 30 });

    let response = fixture.representative.post(&path).json(&run).await;

    assert_field_error(&response, "endsAt");
}

#[tokio::test]
async fn run_returns_403_for_an_attendee() {
    let fixture = ExhibitorFixture::new().await;

    let response = fixture.publish_run(&fixture.attendee, "10:00", "11:00", 15).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}

#[tokio::test]
async fn run_returns_403_for_staff_of_another_exhibitor() {
    let fixture = ExhibitorFixture::new().await;
    let other_staff = fixture.create_other_exhibitor_staff().await;

    let response = fixture.publish_run(&other_staff, "10:00", "11:00", 15).await;

    assert_error(&response, StatusCode::FORBIDDEN, "exhibitor_role_required");
}
