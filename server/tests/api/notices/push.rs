use axum::http::StatusCode;
use axum::response::Html;
use cuspid_server::entities::session;
use cuspid_server::jobs::start_workers;
use sea_orm::{ConnectionTrait, sqlx};
use serde_json::{Value, json};
use time::Duration;

use super::mock_relay::MockRelay;
use super::{create_starred_session, create_user_with_stars};
use crate::support::content_edits::{change_room, delete_session, postpone_session};
use crate::support::{TestApp, TestUser, wait_until};

async fn start_with_relay() -> (TestApp, MockRelay, TestUser, session::Model) {
    let relay = MockRelay::start().await;
    let builder = TestApp::builder().with_flag(format!("--push-relay-url={}", relay.url));
    let app = builder.with_flag("--ios-bundle-id=com.example.app").start().await;
    let (user, session) = create_starred_session(&app).await;
    (app, relay, user, session)
}

/// Returns the new push token.
pub async fn register_device(user: &TestUser, platform: &str) -> String {
    let token = hex::encode(rand::random::<[u8; 32]>());
    user.put("/settings")
        .json(&json!({ "pushToken": token, "pushPlatform": platform }))
        .expect_success()
        .await;
    token
}

#[tokio::test]
async fn ios_push_has_text_topic_and_data() {
    let (app, relay, user, session) = start_with_relay().await;
    let token = register_device(&user, "ios").await;
    postpone_session(&app, &session, Duration::hours(4)).await;

    app.run_jobs().await;

    let expected_notification = json!({
        "tokens": [token],
        "platform": 1,
        "topic": "com.example.app",
        "title": "Session moved",
        "message": "“Predictable posterior composites” is now on Thu 18 March, 2:00 pm to 3:00 pm, in Theatre A.",
        "data": { "kind": "sessionMoved", "eventId": session.event_id, "sessionId": session.id },
        "priority": "high",
        "sound": "default",
    });
    assert_eq!(relay.list_notifications(), [expected_notification]);
}

#[tokio::test]
async fn android_push_has_no_topic() {
    let (app, relay, user, session) = start_with_relay().await;
    register_device(&user, "android").await;
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    let notification = &relay.list_notifications()[0];
    assert_eq!(notification["platform"], 2);
    assert_eq!(notification.get("topic"), None);
}

#[tokio::test]
async fn push_for_deleted_session_has_no_session_id() {
    let (app, relay, user, session) = start_with_relay().await;
    register_device(&user, "android").await;
    delete_session(&app, &session).await;

    app.run_jobs().await;

    let expected_data = json!({ "kind": "sessionCancelled", "eventId": session.event_id });
    assert_eq!(relay.list_notifications()[0]["data"], expected_data);
}

#[tokio::test]
async fn each_device_of_user_gets_one_push() {
    let (app, relay, user, session) = start_with_relay().await;
    let phone_token = register_device(&user, "ios").await;
    let tablet_token = register_device(&app.sign_in_as(&user.email).await, "android").await;
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(relay.list_delivered_texts(&phone_token).len(), 1);
    assert_eq!(relay.list_delivered_texts(&tablet_token).len(), 1);
}

#[tokio::test]
async fn only_user_without_push_token_gets_email() {
    let (app, _relay, user_without_token, session) = start_with_relay().await;
    register_device(&create_user_with_stars(&app, &[&session]).await, "ios").await;
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [user_without_token.email]);
}

#[tokio::test]
async fn device_that_signed_out_after_the_change_gets_no_push() {
    let (app, relay, user, session) = start_with_relay().await;
    register_device(&user, "ios").await;
    change_room(&app, &session, "Theatre B").await;
    user.delete("/auth/session").expect_success().await;

    app.run_jobs().await;

    assert!(relay.list_notifications().is_empty());
}

#[tokio::test]
async fn large_audience_is_sent_in_batches_of_at_most_500_tokens() {
    let (app, relay, _user, session) = start_with_relay().await;
    let create_600_users_with_two_devices = "
        WITH new_users AS (
            INSERT INTO users (id, email, created_at)
            SELECT gen_random_uuid(), index || '@example.com', now() FROM generate_series(1, 600) AS index
            RETURNING id
        ), stars AS (
            INSERT INTO starred_sessions (id, user_id, session_id, created_at)
            SELECT gen_random_uuid(), new_users.id, sessions.id, now() FROM new_users, sessions
        )
        INSERT INTO auth_sessions (id, user_id, push_token, push_platform, created_at, last_used_at)
        SELECT gen_random_uuid(), id, gen_random_uuid(), 'android', '2027-03-17', '2027-03-17'
        FROM new_users, generate_series(1, 2)";
    app.state.db.execute_unprepared(create_600_users_with_two_devices).await.unwrap();
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    let notifications = relay.list_notifications();
    let batch_sizes =
        notifications.iter().map(|notification| notification["tokens"].as_array().unwrap().len());
    assert_eq!(batch_sizes.clone().max(), Some(500));
    assert_eq!(batch_sizes.sum::<usize>(), 1200);
}

#[tokio::test]
async fn invalid_token_is_cleared_and_its_user_gets_email() {
    for (platform, error) in [("ios", "Unregistered"), ("android", "Requested entity was not found.")] {
        let (app, relay, user, session) = start_with_relay().await;
        relay.fail_next_push_to(&register_device(&user, platform).await, error);
        change_room(&app, &session, "Theatre B").await;

        app.run_jobs().await;

        user.get("/settings").await.assert_json_contains(&json!({ "pushToken": Value::Null }));
        assert_eq!(app.mailer.list_recipients(), [user.email]);
    }
}

#[tokio::test]
async fn failure_in_logs_is_retried_for_that_user_only() {
    let (app, relay, user, session) = start_with_relay().await;
    let failing_token = register_device(&user, "ios").await;
    let other_token = register_device(&create_user_with_stars(&app, &[&session]).await, "ios").await;
    relay.fail_next_push_to(&failing_token, "ServiceUnavailable");
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(relay.list_delivered_texts(&failing_token).len(), 1);
    assert_eq!(relay.list_delivered_texts(&other_token).len(), 1);
}

#[tokio::test]
async fn user_reached_on_one_device_gets_no_retry_and_no_email() {
    let (app, relay, user, session) = start_with_relay().await;
    register_device(&user, "ios").await;
    let failing_token = register_device(&app.sign_in_as(&user.email).await, "ios").await;
    relay.fail_next_push_to(&failing_token, "ServiceUnavailable");
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(relay.list_notifications().len(), 1);
    assert!(app.mailer.list_recipients().is_empty());
}

#[tokio::test]
async fn error_status_and_foreign_response_are_retried() {
    let (app, relay, user, session) = start_with_relay().await;
    let token = register_device(&user, "ios").await;
    relay.enqueue_response(StatusCode::BAD_GATEWAY);
    relay.enqueue_response(Html("<h1>It works</h1>"));
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(relay.list_delivered_texts(&token).len(), 1);
}

#[tokio::test]
async fn first_retry_is_due_two_seconds_after_failure() {
    let (app, relay, user, session) = start_with_relay().await;
    let token = register_device(&user, "ios").await;
    relay.enqueue_response(StatusCode::BAD_GATEWAY);
    change_room(&app, &session, "Theatre B").await;

    start_workers(&app.state);
    wait_until("the retry is delivered", async || !relay.list_delivered_texts(&token).is_empty()).await;

    let sql =
        "SELECT date_part('epoch', max(run_at) - min(lock_at)) FROM apalis.jobs WHERE job_type = 'notices'";
    let pool = app.state.db.get_postgres_connection_pool();
    let delay_seconds: f64 = sqlx::query_scalar(sql).fetch_one(pool).await.unwrap();
    assert!(delay_seconds >= 2.0, "delay_seconds is {delay_seconds}");
}

#[tokio::test]
async fn email_takes_over_when_relay_stays_unavailable() {
    let (app, relay, user, session) = start_with_relay().await;
    register_device(&user, "ios").await;
    relay.set_unavailable(true);
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(relay.list_notifications().len(), 6);
    assert_eq!(app.mailer.list_recipients(), [user.email]);
}

#[tokio::test]
async fn retry_is_dropped_after_session_moves_again() {
    let (app, relay, user, session) = start_with_relay().await;
    let token = register_device(&user, "ios").await;
    relay.set_unavailable(true);
    start_workers(&app.state);
    let session = change_room(&app, &session, "Theatre B").await;
    wait_until("the first attempt has failed", async || !relay.list_notifications().is_empty()).await;

    change_room(&app, &session, "Theatre C").await;
    relay.set_unavailable(false);
    app.wait_for_jobs().await;

    let texts = relay.list_delivered_texts(&token);
    assert_eq!(texts.len(), 1);
    assert!(texts[0].ends_with("in Theatre C."), "{texts:?}");
}
