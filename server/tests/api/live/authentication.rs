use axum::http::StatusCode;
use cuspid_server::entities::auth_session;
use cuspid_server::gateways::change_notifications::Update;
use sea_orm::EntityTrait;
use serde_json::json;

use super::{
    connect_user, open_socket, receive_close_code, receive_message, send_token, start_listening_app,
};
use crate::support::{TestApp, assert_error};

#[tokio::test]
async fn token_in_first_message_gives_ready() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = open_socket(&app).await;

    send_token(&mut socket, &user.token).await;

    assert_eq!(receive_message(&mut socket).await, json!({ "type": "ready", "heartbeatSeconds": 25 }));
}

#[tokio::test]
async fn token_in_header_gives_ready() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = app.server.get_websocket("/live").authorization_bearer(&user.token).await;

    assert_eq!(receive_message(&mut response.into_websocket().await).await["type"], "ready");
}

#[tokio::test]
async fn invalid_token_in_header_gives_401() {
    let app = TestApp::start().await;

    let response = app.server.get_websocket("/live").authorization_bearer("invalid").await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[tokio::test]
async fn invalid_token_in_first_message_closes_with_4401() {
    let app = TestApp::start().await;
    let mut socket = open_socket(&app).await;

    send_token(&mut socket, "invalid").await;

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}

#[tokio::test]
async fn malformed_first_message_closes_with_1008() {
    let app = TestApp::start().await;
    let mut socket = open_socket(&app).await;

    socket.send_text("hello").await;

    assert_eq!(receive_close_code(&mut socket).await, 1008);
}

#[tokio::test]
async fn socket_without_token_times_out_with_1008() {
    let app = TestApp::builder().with_flag("--request-timeout-seconds=1").start().await;

    let mut socket = open_socket(&app).await;

    assert_eq!(receive_close_code(&mut socket).await, 1008);
}

#[tokio::test]
async fn database_outage_during_authentication_closes_with_1013() {
    let app = TestApp::builder().with_flag("--request-timeout-seconds=1").start().await;
    let user = app.create_user().await;
    let mut socket = open_socket(&app).await;
    app.database.begin_outage().await;

    send_token(&mut socket, &user.token).await;

    assert_eq!(receive_close_code(&mut socket).await, 1013);
}

#[tokio::test]
async fn plain_request_without_token_gives_401() {
    let app = TestApp::start().await;

    let response = app.server.get("/live").await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[tokio::test]
async fn plain_request_with_token_gives_422() {
    let app = TestApp::start().await;

    let response = app.create_user().await.get("/live").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "websocket_required");
}

#[tokio::test]
async fn sign_out_on_another_instance_closes_socket_with_4401() {
    let app = start_listening_app().await;
    let other_instance = TestApp::builder().with_database_of(&app).start().await;
    let user = other_instance.create_user().await;
    let mut socket = connect_user(&app, &user).await;

    user.delete("/auth/session").expect_success().await;

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}

#[tokio::test]
async fn sign_out_leaves_socket_of_another_device_open() {
    let app = start_listening_app().await;
    let phone = app.create_user().await;
    let tablet = app.sign_in_as(&phone.email).await;
    let mut tablet_socket = connect_user(&app, &tablet).await;

    phone.delete("/auth/session").expect_success().await;

    assert_eq!(receive_message(&mut tablet_socket).await["type"], "userChanged");
}

#[tokio::test]
async fn account_deletion_closes_socket_with_4401() {
    let app = start_listening_app().await;
    let user = app.create_user().await;
    let mut socket = connect_user(&app, &user).await;

    user.delete("/account").expect_success().await;

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}

#[tokio::test]
async fn token_revoked_during_gap_closes_socket_with_4401() {
    let app = TestApp::start().await;
    let mut socket = connect_user(&app, &app.create_user().await).await;
    auth_session::Entity::delete_many().exec(&app.state.db).await.unwrap();

    app.state.change_hub.publish_update(Update::Gap);

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}
