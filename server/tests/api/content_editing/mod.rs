mod events;
mod exhibitors;
mod sessions;
mod staff;

use std::fmt::Debug;

use cuspid_server::entities::{event, exhibitor, meeting_slot};
use cuspid_server::error::AppError;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, EntityTrait};
use time::OffsetDateTime;
use time::macros::datetime;
use uuid::Uuid;

pub use self::events::create_event_with_check_in;

use crate::support::{TestApp, TestUser};

const NOW: OffsetDateTime = datetime!(2027-03-18 9:00 +11);

async fn list_rows<E: EntityTrait>(app: &TestApp) -> Vec<E::Model> {
    E::find().all(&app.state.db).await.unwrap()
}

async fn get_event_revision(app: &TestApp, event: &event::Model) -> i64 {
    event::Entity::find_by_id(event.id).one(&app.state.db).await.unwrap().unwrap().revision
}

/// Returns a new representative of `exhibitor`, who has one slot on the event's last day.
async fn create_representative_with_slot(app: &TestApp, exhibitor: &exhibitor::Model) -> TestUser {
    let representative = app.create_exhibitor_staff(exhibitor).await;
    let slot = meeting_slot::ActiveModel {
        id: Set(Uuid::now_v7()),
        exhibitor_id: Set(exhibitor.id),
        publisher_user_id: Set(representative.id),
        starts_at: Set(datetime!(2027-03-20 10:00 +11)),
        ends_at: Set(datetime!(2027-03-20 10:30 +11)),
        created_at: Set(NOW),
        ..Default::default()
    };
    slot.insert(&app.state.db).await.unwrap();
    representative
}

#[track_caller]
fn assert_error_code(result: Result<impl Debug, AppError>, expected_code: &str) {
    assert_eq!(result.unwrap_err().get_status_and_code().1, expected_code);
}

#[track_caller]
fn assert_invalid_fields(result: Result<impl Debug, AppError>, expected_fields: &[&str]) {
    let Err(AppError::Validation(field_errors)) = result else {
        panic!("expected a validation error, got {result:?}");
    };
    assert_eq!(field_errors.keys().collect::<Vec<_>>(), expected_fields);
}
