mod adjustments;
mod door_scans;
mod logbook;

use axum_test::TestResponse;
use cuspid_server::entities::session;
use serde_json::{Value, json};

use crate::check_ins::EntranceFixture;

impl EntranceFixture {
    async fn create_with_session() -> (Self, session::Model) {
        let fixture = Self::create().await;
        let session = fixture.app.create_session(&fixture.event).await;
        (fixture, session)
    }

    async fn upload_door_scan(&self, session: &session::Model, occurred_at: Option<&str>) -> TestResponse {
        let body = json!({ "sessionId": session.id, "registrationId": self.registration.id, "occurredAt": occurred_at });
        self.staff.post("/attendance").json(&body).await
    }

    async fn list_attendance(&self) -> Vec<Value> {
        self.attendee.get("/attendance").await.json()
    }
}
