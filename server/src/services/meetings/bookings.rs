//! Booking one slot, and cancelling it from either side.

use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, IntoActiveModel,
    QuerySelect, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::announcements::{MeetingChange, announce_change};
use super::cancellation::{delete_slots, release_slots};
use super::listing::SlotView;
use crate::entities::meeting_slot::{self, ActiveModel, Column, Entity};
use crate::entities::registration;
use crate::error::AppError;
use crate::services::leads::{self, LeadSourceKind};
use crate::services::{published_content, registrations, roles};

/// Books a free future slot and shares the user's badge details with the exhibitor as a lead.
/// Booking a slot that the user already holds changes nothing.
pub async fn book_slot(
    db: &DatabaseConnection,
    user_id: Uuid,
    slot_id: Uuid,
    now: OffsetDateTime,
) -> Result<SlotView, AppError> {
    let exhibitor_id =
        Entity::find_by_id(slot_id).one(db).await?.ok_or_else(create_not_found_error)?.exhibitor_id;
    let exhibitor = published_content::get_exhibitor(db, exhibitor_id).await?;

    // Cancelling a registration also locks the registration first and the slot second.
    let transaction = db.begin().await?;
    let attendee = registrations::lock_active_registration(&transaction, user_id, exhibitor.event_id).await?;
    let mut slot = lock_slot(&transaction, slot_id).await?.ok_or_else(create_not_found_error)?;
    if slot.booked_registration_id != Some(attendee.id) {
        require_bookable(&transaction, &slot, user_id, now).await?;
        let booking =
            ActiveModel { booked_registration_id: Set(Some(attendee.id)), ..slot.into_active_model() };
        slot = booking.update(&transaction).await?;
        leads::share_details(&transaction, attendee, exhibitor_id, LeadSourceKind::Meeting, now).await?;
        announce_change(&transaction, &slot, user_id, MeetingChange::Booked, now).await?;
    }
    transaction.commit().await?;
    Ok(SlotView { is_own_booking: true, ..SlotView::new(slot, user_id, now) })
}

/// A cancellation by the attendee frees the slot, and one by the exhibitor's staff deletes it.
/// For any other user it changes nothing, because a retry can arrive after the slot is booked again.
pub async fn cancel_booking(
    db: &DatabaseConnection,
    user_id: Uuid,
    slot_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    if let Some(slot) = lock_slot(&transaction, slot_id).await?
        && let Some(registration_id) = slot.booked_registration_id
        && let Some(attendee) = registration::Entity::find_by_id(registration_id).one(&transaction).await?
    {
        if attendee.user_id == user_id {
            release_slots(&transaction, &attendee, Column::Id.eq(slot_id), now).await?;
        } else if roles::is_exhibitor_staff(&transaction, user_id, slot.exhibitor_id).await? {
            delete_slot_as_staff(&transaction, user_id, &slot, now).await?;
        }
    }
    Ok(transaction.commit().await?)
}

/// Deletes a slot of the user's exhibitor, whoever published it, and cancels its meeting.
pub async fn delete_slot(
    db: &DatabaseConnection,
    user_id: Uuid,
    slot_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    if let Some(slot) = Entity::find_by_id(slot_id).one(&transaction).await? {
        roles::require_exhibitor_staff(&transaction, user_id, slot.exhibitor_id).await?;
        delete_slot_as_staff(&transaction, user_id, &slot, now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn delete_slot_as_staff(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    slot: &meeting_slot::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let change = if slot.publisher_user_id == user_id {
        MeetingChange::CancelledByPublisher
    } else {
        MeetingChange::CancelledByThirdParty
    };
    delete_slots(transaction, Column::Id.eq(slot.id), change, now).await
}

async fn require_bookable(
    transaction: &DatabaseTransaction,
    slot: &meeting_slot::Model,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    if slot.booked_registration_id.is_some() {
        return Err(AppError::unprocessable(
            "slot_taken",
            "Someone else has booked that time. Choose another.",
        ));
    }
    if slot.starts_at <= now {
        return Err(AppError::unprocessable("slot_started", "That time has passed. Choose a later one."));
    }
    if roles::is_exhibitor_staff(transaction, user_id, slot.exhibitor_id).await? {
        return Err(AppError::unprocessable(
            "own_exhibitor",
            "You cannot book a meeting with your own team.",
        ));
    }
    Ok(())
}

async fn lock_slot(
    transaction: &DatabaseTransaction,
    slot_id: Uuid,
) -> Result<Option<meeting_slot::Model>, AppError> {
    Ok(Entity::find_by_id(slot_id).lock_exclusive().one(transaction).await?)
}

fn create_not_found_error() -> AppError {
    AppError::not_found("slot_not_found", "That meeting time is no longer offered.")
}
