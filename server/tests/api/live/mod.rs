mod authentication;
mod changes;
mod lifecycle;

use axum_test::{TestWebSocket, WsMessage};
use cuspid_server::serve::start_change_listener;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, await_with_timeout};

pub async fn start_listening_app() -> TestApp {
    let app = TestApp::start().await;
    start_change_listener(&app.state).await.unwrap();
    app
}

async fn open_socket(app: &TestApp) -> TestWebSocket {
    app.server.get_websocket("/live").await.into_websocket().await
}

async fn send_token(socket: &mut TestWebSocket, token: &str) {
    socket.send_json(&json!({ "type": "authenticate", "token": token })).await;
}

/// Returns a socket that has received `ready`.
pub async fn connect_user(app: &TestApp, user: &TestUser) -> TestWebSocket {
    let mut socket = open_socket(app).await;
    send_token(&mut socket, &user.token).await;
    assert_eq!(receive_message(&mut socket).await["type"], "ready");
    socket
}

pub async fn receive_message(socket: &mut TestWebSocket) -> Value {
    await_with_timeout("a message", socket.receive_json()).await
}

async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    match await_with_timeout("a close frame", socket.receive_message()).await {
        WsMessage::Close(Some(frame)) => frame.code.into(),
        message => panic!("expected a close frame, got {message:?}"),
    }
}
