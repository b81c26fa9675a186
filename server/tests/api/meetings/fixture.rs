//! Meeting requests and assertions. `start` and `end` are `HH:MM` in Sydney on the event's first day.

use axum_test::TestResponse;
use cuspid_server::entities::meeting_slot;
use cuspid_server::services::notices::NoticeKind;
use sea_orm::EntityTrait;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::leads::fixture::ExhibitorFixture;
use crate::support::TestUser;

impl ExhibitorFixture {
    /// Publishes the representative's slot from 10:00 to 10:15, and returns its id.
    pub async fn create_slot(&self) -> Uuid {
        let slot: Value = self.publish_slot(&self.representative, "10:00", "10:15").await.json();
        slot["id"].as_str().unwrap().parse().unwrap()
    }

    /// Books the slot of `create_slot` for the attendee, and returns its id.
    pub async fn create_meeting(&self) -> Uuid {
        let slot_id = self.create_slot().await;
        self.book_slot(&self.attendee, slot_id).await.assert_status_ok();
        slot_id
    }

    pub async fn publish_slot(&self, user: &TestUser, start: &str, end: &str) -> TestResponse {
        self.publish_period(user, &format_instant(start), &format_instant(end)).await
    }

    /// `starts_at` and `ends_at` are RFC 3339 instants.
    pub async fn publish_period(&self, user: &TestUser, starts_at: &str, ends_at: &str) -> TestResponse {
        let body = json!({ "startsAt": starts_at, "endsAt": ends_at });
        user.post(&format!("/exhibitors/{}/meeting-slots", self.exhibitor.id)).json(&body).await
    }

    pub async fn publish_run(
        &self,
        user: &TestUser,
        start: &str,
        end: &str,
        length_minutes: i32,
    ) -> TestResponse {
        let body = json!({
            "startsAt": format_instant(start),
            "endsAt": format_instant(end),
            "lengthMinutes": length_minutes,
        });
        user.post(&format!("/exhibitors/{}/meeting-slot-runs", self.exhibitor.id)).json(&body).await
    }

    pub async fn list_slots(&self, user: &TestUser) -> Vec<Value> {
        user.get(&format!("/exhibitors/{}/meeting-slots", self.exhibitor.id)).await.json()
    }

    pub async fn delete_slot(&self, user: &TestUser, slot_id: Uuid) -> TestResponse {
        user.delete(&format!("/meeting-slots/{slot_id}")).await
    }

    pub async fn book_slot(&self, user: &TestUser, slot_id: Uuid) -> TestResponse {
        user.put(&format!("/meeting-slots/{slot_id}/booking")).await
    }

    pub async fn cancel_booking(&self, user: &TestUser, slot_id: Uuid) -> TestResponse {
        user.delete(&format!("/meeting-slots/{slot_id}/booking")).await
    }

    pub async fn list_notice_kinds(&self, user: &TestUser) -> Vec<NoticeKind> {
        self.app.list_enqueued_notices(user.id).await.iter().map(|notice| notice.kind).collect()
    }

    pub async fn assert_slot_available(&self) {
        assert_eq!(self.list_slots(&self.representative).await[0]["isAvailable"], true);
    }

    pub async fn assert_slot_deleted(&self) {
        assert_eq!(meeting_slot::Entity::find().all(&self.app.state.db).await.unwrap(), []);
    }

    /// Asserts that each party has one cancellation notice if it is in `expected_recipients`, else none.
    pub async fn assert_cancellation_recipients(&self, expected_recipients: &[&TestUser]) {
        for (party_name, party) in [("attendee", &self.attendee), ("representative", &self.representative)] {
            let kinds = self.list_notice_kinds(party).await;
            let notice_count = kinds.iter().filter(|kind| **kind == NoticeKind::MeetingCancelled).count();
            let expected_count = expected_recipients.iter().filter(|user| user.id == party.id).count();
            assert_eq!(notice_count, expected_count, "cancellation notices of the {party_name}");
        }
    }
}

fn format_instant(time: &str) -> String {
    format!("2027-03-18T{time}:00+11:00")
}
