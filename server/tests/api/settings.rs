use axum_test::TestResponse;
use cuspid_server::entities::auth_session;
use futures_util::future::join_all;
use sea_orm::EntityTrait;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, assert_field_error};

const PUSH_TOKEN: &str = "device-token";

async fn start_app_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    (app, user)
}

async fn put_settings(user: &TestUser, body: Value) -> TestResponse {
    user.put("/settings").json(&body).await
}

async fn register_push_token(user: &TestUser) -> TestResponse {
    put_settings(user, json!({ "pushToken": PUSH_TOKEN, "pushPlatform": "android" })).await
}

async fn get_settings(user: &TestUser) -> Value {
    user.get("/settings").expect_success().await.json()
}

#[tokio::test]
async fn new_user_has_ten_minute_lead_time_and_no_push_token() {
    let (_app, user) = start_app_with_user().await;

    let settings = get_settings(&user).await;

    let expected =
        json!({ "userId": user.id, "reminderLeadMinutes": 10, "pushToken": null, "pushPlatform": null });
    assert_eq!(settings, expected);
}

#[tokio::test]
async fn lead_time_follows_user_to_new_device() {
    let (app, user) = start_app_with_user().await;

    put_settings(&user, json!({ "reminderLeadMinutes": 30 })).await;

    assert_eq!(get_settings(&app.sign_in_as(&user.email).await).await["reminderLeadMinutes"], 30);
}

#[tokio::test]
async fn put_settings_rejects_unsupported_lead_time() {
    let (_app, user) = start_app_with_user().await;

    let response = put_settings(&user, json!({ "reminderLeadMinutes": 20 })).await;

    assert_field_error(&response, "reminderLeadMinutes");
}

#[tokio::test]
async fn absent_push_token_keeps_stored_token() {
    let (_app, user) = start_app_with_user().await;
    register_push_token(&user).await;

    let response = put_settings(&user, json!({ "reminderLeadMinutes": 5 })).await;

    response.assert_json_contains(&json!({ "pushToken": PUSH_TOKEN, "pushPlatform": "android" }));
}

#[tokio::test]
async fn null_push_token_removes_stored_token() {
    let (_app, user) = start_app_with_user().await;
    register_push_token(&user).await;

    let response = put_settings(&user, json!({ "pushToken": null })).await;

    response.assert_json_contains(&json!({ "pushToken": null, "pushPlatform": null }));
}

#[tokio::test]
async fn push_token_without_platform_changes_nothing() {
    let (_app, user) = start_app_with_user().await;

    let response = put_settings(&user, json!({ "reminderLeadMinutes": 5, "pushToken": PUSH_TOKEN })).await;

    assert_field_error(&response, "pushPlatform");
    assert_eq!(get_settings(&user).await["reminderLeadMinutes"], 10);
}

#[tokio::test]
async fn put_settings_rejects_oversized_push_token() {
    let (_app, user) = start_app_with_user().await;

    let response = put_settings(&user, json!({ "pushToken": "a".repeat(1025), "pushPlatform": "ios" })).await;

    assert_field_error(&response, "pushToken");
}

#[tokio::test]
async fn push_token_belongs_to_one_device() {
    let (app, user) = start_app_with_user().await;

    register_push_token(&user).await.assert_status_ok();

    assert_eq!(get_settings(&app.sign_in_as(&user.email).await).await["pushToken"], Value::Null);
}

#[tokio::test]
async fn registering_push_token_again_moves_it() {
    let (app, previous_user) = start_app_with_user().await;
    let next_user = app.create_user().await;
    register_push_token(&previous_user).await;

    register_push_token(&next_user).await;

    assert_eq!(get_settings(&previous_user).await["pushToken"], Value::Null);
    assert_eq!(get_settings(&next_user).await["pushToken"], PUSH_TOKEN);
}

#[tokio::test]
async fn concurrent_registrations_of_one_push_token_all_succeed() {
    let app = TestApp::start().await;
    let users = join_all((0..6).map(|_| app.create_user())).await;

    let responses = join_all(users.iter().map(register_push_token)).await;

    for response in responses {
        response.assert_status_ok();
    }
}

#[tokio::test]
async fn sign_out_removes_push_token() {
    let (app, user) = start_app_with_user().await;
    register_push_token(&user).await.assert_status_ok();

    user.delete("/auth/session").await;

    assert_eq!(auth_session::Entity::find().all(&app.state.db).await.unwrap(), []);
}
