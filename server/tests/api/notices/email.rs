use cuspid_server::services::notices::{self, Notice, NoticeKind};
use sea_orm::sqlx;

use super::{create_starred_session, create_user_with_stars};
use crate::support::TestApp;
use crate::support::content_edits::{change_room, delete_session};

#[tokio::test]
async fn notice_is_emailed_when_no_relay_is_configured() {
    let app = TestApp::start().await;
    let (user, session) = create_starred_session(&app).await;
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [user.email]);
    let message = &app.mailer.list_messages()[0];
    let expected_text = "is now on Thu 18 March, 10:00 am to 11:00 am, in Theatre B.";
    assert_eq!(message.subject, "Sydney Dental Expo: Session moved");
    assert!(message.text_body.contains(expected_text), "{}", message.text_body);
    assert!(message.html_body.contains(expected_text), "{}", message.html_body);
}

#[tokio::test]
async fn notice_for_one_user_is_emailed() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let notice = Notice {
        kind: NoticeKind::MeetingBooked,
        event_id: app.create_event().await.id,
        session_id: None,
        title: "Meeting booked".to_owned(),
        body: "An attendee booked your meeting slot.".to_owned(),
    };
    notices::enqueue_notice(&app.state.db, user.id, notice).await.unwrap();

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [user.email]);
}

#[tokio::test]
async fn markup_in_room_stays_text_in_email() {
    let app = TestApp::start().await;
    let (_, session) = create_starred_session(&app).await;
    change_room(&app, &session, "<b>Hall</b> & foyer").await;

    app.run_jobs().await;

    let document = scraper::Html::parse_document(&app.mailer.list_messages()[0].html_body);
    assert!(document.root_element().text().any(|text| text.contains("in <b>Hall</b> & foyer.")));
}

#[tokio::test]
async fn failed_email_is_retried_for_that_recipient_only() {
    let app = TestApp::start().await;
    let (failing_user, session) = create_starred_session(&app).await;
    let other_user = create_user_with_stars(&app, &[&session]).await;
    app.mailer.fail_next_message_to(&failing_user.email);
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [other_user.email, failing_user.email]);
}

#[tokio::test]
async fn account_deleted_after_the_change_gets_no_email() {
    let app = TestApp::start().await;
    let (deleted_user, session) = create_starred_session(&app).await;
    let remaining_user = create_user_with_stars(&app, &[&session]).await;
    delete_session(&app, &session).await;
    deleted_user.delete("/account").expect_success().await;

    app.run_jobs().await;

    assert_eq!(app.mailer.list_recipients(), [remaining_user.email]);
}

#[tokio::test]
async fn jobs_table_holds_no_email_address() {
    let app = TestApp::start().await;
    let (user, session) = create_starred_session(&app).await;
    app.mailer.fail_next_message_to(&user.email);
    change_room(&app, &session, "Theatre B").await;

    app.run_jobs().await;

    let sql = "SELECT string_agg(concat(convert_from(job, 'UTF8'), last_result), '') FROM apalis.jobs";
    let pool = app.state.db.get_postgres_connection_pool();
    let stored_text: String = sqlx::query_scalar(sql).fetch_one(pool).await.unwrap();
    assert!(stored_text.contains(&user.id.to_string()));
    assert!(!stored_text.contains(&user.email));
}
