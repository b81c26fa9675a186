use cuspid_server::services::notices::{self, Notice, NoticeKind};
use uuid::Uuid;

use crate::support::TestApp;

#[tokio::test]
async fn enqueue_notice_stores_one_job() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let notice = Notice {
        kind: NoticeKind::MeetingBooked,
        event_id: Uuid::now_v7(),
        session_id: None,
        title: "Meeting booked".to_owned(),
        body: "An attendee booked your meeting slot.".to_owned(),
    };

    notices::enqueue_notice(&app.state.db, user.id, notice).await.unwrap();

    assert_eq!(app.list_enqueued_notices(user.id).await.len(), 1);
}
