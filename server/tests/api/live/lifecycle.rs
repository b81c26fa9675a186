use cuspid_server::gateways::change_notifications::{Change, Update, notify_user_changed};
use serde_json::json;
use uuid::Uuid;

use super::{connect_user, open_socket, receive_close_code, receive_message, start_listening_app};
use crate::support::{TestApp, await_with_timeout, wait_until};

#[tokio::test]
async fn idle_socket_receives_heartbeat() {
    let app = TestApp::builder().with_flag("--live-heartbeat-seconds=1").start().await;

    let mut socket = connect_user(&app, &app.create_user().await).await;

    assert_eq!(receive_message(&mut socket).await, json!({ "type": "heartbeat" }));
}

#[tokio::test]
async fn gap_is_reported_as_resync() {
    let app = TestApp::start().await;
    let mut socket = connect_user(&app, &app.create_user().await).await;

    app.state.change_hub.publish_update(Update::Gap);

    assert_eq!(receive_message(&mut socket).await, json!({ "type": "resync" }));
}

#[tokio::test]
async fn socket_receives_resync_after_database_connections_are_dropped() {
    let app = start_listening_app().await;
    let mut socket = connect_user(&app, &app.create_user().await).await;

    app.database.terminate_connections().await;

    assert_eq!(receive_message(&mut socket).await, json!({ "type": "resync" }));
}

#[tokio::test]
async fn listener_forwards_changes_again_after_database_outage() {
    let app = start_listening_app().await;
    let user_id = Uuid::new_v4();
    let mut subscription = app.state.change_hub.subscribe_user(user_id);
    app.database.begin_outage().await;
    app.database.end_outage().await;
    assert_eq!(await_with_timeout("a gap", subscription.receive_update()).await, Update::Gap);

    wait_until("NOTIFY succeeds", async || notify_user_changed(&app.state.db, user_id).await.is_ok()).await;

    let update = await_with_timeout("a change", subscription.receive_update()).await;
    assert_eq!(update, Update::Change(Change::User { user_id }));
}

#[tokio::test]
async fn shutdown_closes_sockets_with_1001() {
    let app = start_listening_app().await;
    let mut unauthenticated_socket = open_socket(&app).await;
    let mut socket = connect_user(&app, &app.create_user().await).await;

    await_with_timeout("shutdown", app.state.shutdown.stop_tasks()).await;

    assert_eq!(receive_close_code(&mut unauthenticated_socket).await, 1001);
    assert_eq!(receive_close_code(&mut socket).await, 1001);
}
