//! Cancels meetings as part of a larger change, inside the transaction of that change.

use sea_orm::sea_query::{Expr, IntoCondition};
use sea_orm::{ColumnTrait, Condition, DatabaseTransaction, EntityTrait, QueryFilter, QuerySelect};
use time::OffsetDateTime;
use uuid::Uuid;

use super::announcements::{MeetingChange, announce_change};
use super::publishing::lock_exhibitor;
use crate::entities::meeting_slot::{Column, Entity};
use crate::entities::{event, exhibitor, registration};
use crate::error::AppError;
use crate::services::event_time;

/// Deletes all slots of an exhibitor. Call it on withdrawal, and before the exhibitor row is deleted.
pub async fn cancel_exhibitor_meetings(
    transaction: &DatabaseTransaction,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    lock_exhibitor(transaction, exhibitor_id).await?;
    let slots = Column::ExhibitorId.eq(exhibitor_id);
    delete_slots(transaction, slots, MeetingChange::CancelledByThirdParty, now).await
}

/// Deletes the slots of a user who no longer works for `exhibitor_id`.
pub async fn cancel_representative_meetings(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    lock_exhibitor(transaction, exhibitor_id).await?;
    let slots =
        Condition::all().add(Column::PublisherUserId.eq(user_id)).add(Column::ExhibitorId.eq(exhibitor_id));
    delete_slots(transaction, slots, MeetingChange::CancelledByThirdParty, now).await
}

/// Deletes the slots that do not start on a date of `event`. Call it after the dates change.
pub async fn cancel_meetings_outside_event(
    transaction: &DatabaseTransaction,
    event: &event::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let slots = Entity::find().inner_join(exhibitor::Entity).filter(exhibitor::Column::EventId.eq(event.id));
    let mut slot_ids = Vec::new();
    for slot in slots.all(transaction).await? {
        if !event.includes_date(event_time::to_event_time(event, slot.starts_at)?.date()) {
            slot_ids.push(slot.id);
        }
    }
    delete_slots(transaction, Column::Id.eq_any(slot_ids), MeetingChange::CancelledByThirdParty, now).await
}

/// Frees the slots that a user booked and deletes those that they published.
/// Call it before the user and their registrations are deleted.
pub async fn cancel_user_meetings(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    // Booking holds a shared lock on the registration, so no booking follows the release.
    let registrations = registration::Entity::find().filter(registration::Column::UserId.eq(user_id));
    for registration in registrations.lock_exclusive().all(transaction).await? {
        cancel_attendee_meetings(transaction, &registration, now).await?;
    }
    let slots = Column::PublisherUserId.eq(user_id);
    delete_slots(transaction, slots, MeetingChange::CancelledByPublisher, now).await
}

/// Frees the slots that `attendee` booked. The caller holds an exclusive lock on that registration.
pub async fn cancel_attendee_meetings(
    transaction: &DatabaseTransaction,
    attendee: &registration::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    release_slots(transaction, attendee, Condition::all(), now).await
}

/// Frees those of `slots` that `attendee` booked.
pub async fn release_slots(
    transaction: &DatabaseTransaction,
    attendee: &registration::Model,
    slots: impl IntoCondition,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let release = Entity::update_many()
        .col_expr(Column::BookedRegistrationId, Expr::value(None::<Uuid>))
        .filter(Column::BookedRegistrationId.eq(attendee.id))
        .filter(slots);
    for slot in release.exec_with_returning(transaction).await? {
        announce_change(transaction, &slot, attendee.user_id, MeetingChange::CancelledByAttendee, now)
            .await?;
    }
    Ok(())
}

pub async fn delete_slots(
    transaction: &DatabaseTransaction,
    slots: impl IntoCondition,
    change: MeetingChange,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let deletion = Entity::delete_many().filter(slots);
    for slot in deletion.exec_with_returning(transaction).await? {
        if let Some(registration_id) = slot.booked_registration_id
            && let Some(attendee) = registration::Entity::find_by_id(registration_id).one(transaction).await?
        {
            announce_change(transaction, &slot, attendee.user_id, change, now).await?;
        }
    }
    Ok(())
}
