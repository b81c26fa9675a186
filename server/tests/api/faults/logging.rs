use futures_util::{SinkExt, StreamExt};
use reqwest::{Method, RequestBuilder, Response};
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};

use super::deployment::Deployment;
use super::smtp_sink::REJECTED_RECIPIENT;
use crate::support::await_with_timeout;

/// Returns the response, and the first log record that has its request id.
async fn send_logged_request(deployment: &Deployment, request: RequestBuilder) -> (Response, Value) {
    let response = request.send().await.unwrap();
    let record = deployment.server.log.wait_for_record(get_request_id(&response)).await;
    (response, record)
}

fn get_request_id(response: &Response) -> &str {
    response.headers()["x-request-id"].to_str().unwrap()
}

#[track_caller]
fn assert_log_omits(deployment: &Deployment, secrets: &[&str]) {
    let log = deployment.server.log.read_text();
    for secret in secrets {
        assert!(!log.contains(secret), "the log contains {secret:?}");
    }
}

#[tokio::test]
async fn cause_of_failure_is_logged_with_request_id_of_response() {
    let deployment = Deployment::start().await;

    let (response, record) =
        send_logged_request(&deployment, deployment.create_code_request(REJECTED_RECIPIENT)).await;

    assert_eq!(record["span"]["request_id"], get_request_id(&response));
    assert_eq!(record["fields"]["cause"], "mail delivery failed: SMTP status 550");
}

#[tokio::test]
async fn smtp_rejection_is_logged_without_recipient() {
    let deployment = Deployment::start().await;

    send_logged_request(&deployment, deployment.create_code_request(REJECTED_RECIPIENT)).await;

    assert_log_omits(&deployment, &[REJECTED_RECIPIENT]);
}

#[tokio::test]
async fn sign_in_logs_no_email_code_or_bearer_token() {
    let deployment = Deployment::start().await;
    let email = "jo@example.com";
    send_logged_request(&deployment, deployment.create_code_request(email)).await;
    let code = deployment.smtp_sink.list_subjects()[0][..6].to_owned();
    let request = deployment.server.create_request(Method::POST, "/auth/verify");

    let (response, _) =
        send_logged_request(&deployment, request.json(&json!({ "email": email, "code": code }))).await;

    let body: Value = response.json().await.unwrap();
    assert_log_omits(&deployment, &[email, &code, body["token"].as_str().unwrap()]);
}

#[tokio::test]
async fn websocket_authentication_logs_no_bearer_token() {
    let deployment = Deployment::start().await;
    let token = &deployment.kiosk_staff.token;
    let url = format!("ws://{}/live", deployment.server.address);
    let (mut socket, _) = tokio_tungstenite::connect_async(url).await.unwrap();

    socket.send(json!({ "type": "authenticate", "token": token }).to_string().into()).await.unwrap();
    await_with_timeout("the ready message", socket.next()).await.unwrap().unwrap();

    assert_log_omits(&deployment, &[token]);
}

#[tokio::test]
async fn badge_lookup_logs_route_template_and_no_token_or_email() {
    let deployment = Deployment::start().await;
    let (attendee, registration) = deployment.app.register_attendee(&deployment.event).await;
    let request =
        deployment.create_staff_request(Method::GET, &format!("/badges/{}", registration.badge_token));

    let (response, record) = send_logged_request(&deployment, request).await;

    assert!(response.status().is_success());
    assert_eq!(record["span"]["route"], "/badges/{token}");
    assert_log_omits(
        &deployment,
        &[&registration.badge_token, &deployment.kiosk_staff.token, &attendee.email],
    );
}

#[tokio::test]
async fn constraint_violation_is_logged_without_row_values() {
    let deployment = Deployment::start().await;
    let (_, registration) = deployment.app.register_attendee(&deployment.event).await;
    let sql = "ALTER TABLE registrations ADD CONSTRAINT reject_check_ins CHECK (checked_in_at IS NULL)";
    deployment.app.state.db.execute_unprepared(sql).await.unwrap();

    let (_, record) =
        send_logged_request(&deployment, deployment.create_check_in_request(&registration)).await;

    assert!(record["fields"]["cause"].as_str().unwrap().contains("reject_check_ins"));
    assert_log_omits(&deployment, &[&registration.badge_token, &registration.badge_code]);
}
