use cuspid_server::serve::start_change_listener;
use futures_util::future::{join_all, try_join_all};
use reqwest::{Method, StatusCode};

use super::deployment::{Deployment, fetch_status};
use super::tcp_proxy::{ProxyMode, TcpProxy};
use crate::live::{connect_user, receive_message};
use crate::support::content_edits::{add_speaker, change_room};
use crate::support::{TestApp, wait_until};

async fn fetch_profile_status(deployment: &Deployment) -> StatusCode {
    fetch_status(deployment.create_staff_request(Method::GET, "/me")).await
}

async fn assert_unavailable_only_during_outage(deployment: &Deployment, outage_mode: ProxyMode) {
    deployment.database_proxy.set_mode(outage_mode);
    let outage_status = fetch_profile_status(deployment).await;
    deployment.database_proxy.set_mode(ProxyMode::Forward);

    assert_eq!(outage_status, StatusCode::SERVICE_UNAVAILABLE);
    wait_until("the same token is accepted", async || {
        let status = fetch_profile_status(deployment).await;
        assert!(matches!(status, StatusCode::OK | StatusCode::SERVICE_UNAVAILABLE), "got {status}");
        status == StatusCode::OK
    })
    .await;
}

#[tokio::test]
async fn requests_return_503_only_while_database_is_unreachable() {
    let deployment = Deployment::start().await;

    assert_unavailable_only_during_outage(&deployment, ProxyMode::Disconnect).await;
}

#[tokio::test]
async fn requests_return_503_only_while_database_is_unresponsive() {
    let deployment = Deployment::start_with_request_timeout(2).await;

    assert_unavailable_only_during_outage(&deployment, ProxyMode::Stall).await;
}

#[tokio::test]
async fn pool_recovers_after_all_its_connections_become_half_open() {
    let database_owner = TestApp::start().await;
    let proxy = TcpProxy::start(&database_owner.database.url).await;
    let builder =
        TestApp::builder().with_database_of(&database_owner).with_flag("--request-timeout-seconds=2");
    let app = builder.with_flag(format!("--database-url={}", proxy.url)).start().await;
    let pool = app.state.db.get_postgres_connection_pool();
    let pool_size = pool.options().get_max_connections() as usize;
    drop(try_join_all((0..pool_size).map(|_| pool.acquire())).await.unwrap());
    wait_until("every connection is idle", async || pool.num_idle() == pool_size).await;

    proxy.set_mode(ProxyMode::StallExisting);
    join_all((0..pool_size).map(|_| app.server.get("/health").into_future())).await;

    wait_until("a request succeeds", async || app.server.get("/health").await.status_code().is_success())
        .await;
}

#[tokio::test]
async fn connection_dropped_during_write_returns_503() {
    let deployment = Deployment::start().await;
    let (_blocking_transaction, check_in) = deployment.start_blocked_check_in().await;

    deployment.database_proxy.set_mode(ProxyMode::Disconnect);

    assert_eq!(check_in.await.unwrap(), StatusCode::SERVICE_UNAVAILABLE);
}

#[tokio::test]
async fn notice_enqueued_while_database_is_unreachable_is_sent_afterwards() {
    let deployment = Deployment::start().await;
    let (_, session) = deployment.create_starred_session().await;
    deployment.database_proxy.set_mode(ProxyMode::Disconnect);
    deployment.server.log.wait_for_record("worker failed").await;
    change_room(&deployment.app, &session, "Theatre B").await;

    deployment.database_proxy.set_mode(ProxyMode::Forward);
    deployment.app.wait_for_jobs().await;

    assert_eq!(deployment.smtp_sink.list_subjects(), ["Sydney Dental Expo: Session moved"]);
}

#[tokio::test]
async fn open_socket_resumes_after_database_was_unreachable() {
    let editor = TestApp::start().await;
    let event = editor.create_event().await;
    let proxy = TcpProxy::start(&editor.database.url).await;
    let builder = TestApp::builder().with_database_of(&editor);
    let app = builder.with_flag(format!("--database-url={}", proxy.url)).start().await;
    start_change_listener(&app.state).await.unwrap();
    let mut socket = connect_user(&app, &app.create_user().await).await;
    proxy.set_mode(ProxyMode::Disconnect);
    proxy.wait_until_disconnected().await;
    add_speaker(&editor, &event).await;

    proxy.set_mode(ProxyMode::Forward);
    let message_after_outage = receive_message(&mut socket).await;
    let speaker = add_speaker(&editor, &event).await;

    assert_eq!(message_after_outage["type"], "resync");
    assert_eq!(receive_message(&mut socket).await["revision"], speaker.revision);
}
