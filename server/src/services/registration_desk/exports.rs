//! Complete lists of an event's registrations and attendance.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::search::order_by_name;
use super::{Attendee, select_attendees};
use crate::entities::{attendance, session};
use crate::error::AppError;

pub async fn list_attendees(db: &impl ConnectionTrait, event_id: Uuid) -> Result<Vec<Attendee>, AppError> {
    Ok(order_by_name(select_attendees(event_id)).into_model().all(db).await?)
}

/// Lists attendance in program order, voided records included.
pub async fn list_event_attendance(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<attendance::Model>, AppError> {
    Ok(attendance::Entity::find()
        .inner_join(session::Entity)
        .filter(session::Column::EventId.eq(event_id))
        .order_by_asc(session::Column::StartsAt)
        .order_by_asc(session::Column::Id)
        .order_by_asc(attendance::Column::RecordedAt)
        .all(db)
        .await?)
}
