use axum::http::StatusCode;
use cuspid_server::entities::enums::{BoothSize, ExhibitorStatus};
use cuspid_server::entities::exhibitor;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel};
use serde_json::{Value, json};
use time::Duration;

use crate::support::{TestApp, TestUser, assert_error};

struct Fixture {
    app: TestApp,
    exhibitor: exhibitor::Model,
    /// Signed in, but not registered.
    user: TestUser,
    path: String,
}

async fn create_fixture() -> Fixture {
    let app = TestApp::start().await;
    let exhibitor = app.create_exhibitor(&app.create_event().await, BoothSize::Small).await;
    Fixture { user: app.create_user().await, path: format!("/preferred/{}", exhibitor.id), exhibitor, app }
}

impl Fixture {
    async fn withdraw_exhibitor(&self) {
        let stored = self.exhibitor.clone().into_active_model();
        let withdrawal = exhibitor::ActiveModel { status: Set(ExhibitorStatus::Withdrawn), ..stored };
        withdrawal.update(&self.app.state.db).await.unwrap();
    }
}

#[tokio::test]
async fn preferred_exhibitor_follows_user_to_new_device() {
    let fixture = create_fixture().await;
    fixture.user.put(&fixture.path).await;
    let new_device = fixture.app.sign_in_as(&fixture.user.email).await;

    let response = new_device.get("/preferred").await;

    response.assert_json(&json!([{
        "userId": fixture.user.id,
        "eventId": fixture.exhibitor.event_id,
        "exhibitorId": fixture.exhibitor.id,
        "createdAt": "2027-03-17T22:00:00Z",
    }]));
}

#[tokio::test]
async fn put_preferred_again_returns_original_row() {
    let fixture = create_fixture().await;
    let original: Value = fixture.user.put(&fixture.path).await.json();
    fixture.app.clock.advance_time(Duration::HOUR);

    let response = fixture.user.put(&fixture.path).await;

    response.assert_status_ok();
    response.assert_json(&original);
}

#[tokio::test]
async fn put_preferred_rejects_withdrawn_exhibitor() {
    let fixture = create_fixture().await;
    fixture.withdraw_exhibitor().await;

    let response = fixture.user.put(&fixture.path).await;

    assert_error(&response, StatusCode::NOT_FOUND, "exhibitor_not_found");
}

#[tokio::test]
async fn delete_preferred_removes_only_callers_row() {
    let fixture = create_fixture().await;
    let other_user = fixture.app.create_user().await;
    fixture.user.put(&fixture.path).await;
    let other_row: Value = other_user.put(&fixture.path).await.json();

    fixture.user.delete(&fixture.path).await;

    fixture.user.get("/preferred").await.assert_json(&json!([]));
    other_user.get("/preferred").await.assert_json(&json!([other_row]));
}

#[tokio::test]
async fn delete_preferred_succeeds_without_row() {
    let fixture = create_fixture().await;

    let response = fixture.user.delete(&fixture.path).await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn get_preferred_hides_withdrawn_exhibitor() {
    let fixture = create_fixture().await;
    fixture.user.put(&fixture.path).await.assert_status_ok();
    fixture.withdraw_exhibitor().await;

    let response = fixture.user.get("/preferred").await;

    response.assert_json(&json!([]));
}

#[tokio::test]
async fn get_preferred_excludes_deleted_exhibitor() {
    let fixture = create_fixture().await;
    fixture.user.put(&fixture.path).await.assert_status_ok();
    exhibitor::Entity::delete_by_id(fixture.exhibitor.id).exec(&fixture.app.state.db).await.unwrap();

    let response = fixture.user.get("/preferred").await;

    response.assert_json(&json!([]));
}
