//! Outages of the mail server and the push relay.

use reqwest::StatusCode;

use super::deployment::{Deployment, fetch_status};
use super::tcp_proxy::ProxyMode;
use crate::notices::push::register_device;
use crate::support::content_edits::change_room;

async fn assert_code_request_fails_only_during_outage(outage_mode: ProxyMode) {
    let deployment = Deployment::start().await;
    let request_code = || fetch_status(deployment.create_code_request("jo@example.com"));

    deployment.smtp_proxy.set_mode(outage_mode);
    let outage_status = request_code().await;
    deployment.smtp_proxy.set_mode(ProxyMode::Forward);
    let retry_status = request_code().await;

    assert_eq!([outage_status, retry_status], [StatusCode::SERVICE_UNAVAILABLE, StatusCode::NO_CONTENT]);
    assert_eq!(deployment.smtp_sink.list_subjects().len(), 1);
}

#[tokio::test]
async fn code_request_returns_503_only_while_smtp_is_unreachable() {
    assert_code_request_fails_only_during_outage(ProxyMode::Disconnect).await;
}

#[tokio::test]
async fn code_request_returns_503_only_while_smtp_is_unresponsive() {
    assert_code_request_fails_only_during_outage(ProxyMode::Stall).await;
}

#[tokio::test]
async fn notice_email_survives_smtp_outage_and_restart() {
    let mut deployment = Deployment::start().await;
    let (_, session) = deployment.create_starred_session().await;
    deployment.smtp_proxy.set_mode(ProxyMode::Disconnect);
    change_room(&deployment.app, &session, "Theatre B").await;
    deployment.server.log.wait_for_record("cannot send notice email").await;
    deployment.server.send_sigterm().await;
    deployment.server.wait_for_exit().await;

    deployment.smtp_proxy.set_mode(ProxyMode::Forward);
    deployment.restart_server().await;
    deployment.app.wait_for_jobs().await;

    assert_eq!(deployment.smtp_sink.list_subjects(), ["Sydney Dental Expo: Session moved"]);
}

#[tokio::test]
async fn push_is_delivered_once_after_relay_was_unreachable() {
    let deployment = Deployment::start().await;
    let (user, session) = deployment.create_starred_session().await;
    let push_token = register_device(&user, "ios").await;
    deployment.relay_proxy.set_mode(ProxyMode::Disconnect);
    change_room(&deployment.app, &session, "Theatre B").await;
    deployment.server.log.wait_for_record("push relay request failed").await;

    deployment.relay_proxy.set_mode(ProxyMode::Forward);
    deployment.app.wait_for_jobs().await;

    assert_eq!(deployment.relay.list_delivered_texts(&push_token).len(), 1);
}
